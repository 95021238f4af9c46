import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { layouts, spacing } from '../../constants/theme';
import { useLocale } from '../../hooks';
import Button from '../Button';
import Sheet from './Sheet';

interface Props extends PropsWithChildren {
  title: string;
  onDone: () => void;
  onCancel: () => void;
}

/** Puts Cancel and Done around a date or time picker. */
const PickerSheet: FC<Props> = ({ title, onDone, onCancel, children }) => {
  const { t } = useLocale();
  return (
    <Sheet title={title} onClose={onCancel}>
      <View style={layouts.centered}>{children}</View>
      <View style={styles.buttons}>
        <Button kind="secondary" label={t('common.cancel')} onPress={onCancel} style={layouts.fill} />
        <Button label={t('common.done')} onPress={onDone} style={layouts.fill} />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.medium, paddingHorizontal: spacing.gutter, paddingTop: spacing.medium },
});

export default PickerSheet;
