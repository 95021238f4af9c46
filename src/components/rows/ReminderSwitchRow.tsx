import type { ComponentProps, FC } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, layouts, typography } from '../../constants/theme';
import { useCore, useLocale, useNotificationTrouble } from '../../hooks';
import Icon from '../Icon';
import Tappable from '../Tappable';
import { rowStyles } from './RowContent';
import SwitchRow from './SwitchRow';

/** A reminder's toggle, and the way to the system's settings when they would keep it from arriving. */
const ReminderSwitchRow: FC<ComponentProps<typeof SwitchRow>> = (row) => {
  const { notifier } = useCore().services;
  const { t } = useLocale();
  const trouble = useNotificationTrouble();
  return (
    <>
      <SwitchRow {...row} />
      {trouble && (trouble === 'notifications' || row.isOn) && (
        <Tappable onPress={() => notifier.openSettings(trouble)} style={rowStyles.row}>
          <Icon name={trouble === 'alarms' ? 'clock-alert-outline' : 'bell-off-outline'} color={colors.warning} />
          <View style={layouts.fill}>
            <Text style={styles.trouble}>{t(`reminders.trouble.${trouble}`)}</Text>
            <Text style={styles.link}>{t('reminders.openSettings')}</Text>
          </View>
          <Icon name="open-in-new" size={18} color={colors.accentText} />
        </Tappable>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  trouble: { ...typography.label, color: colors.warning },
  link: { ...typography.detail, color: colors.accentText },
});

export default ReminderSwitchRow;
