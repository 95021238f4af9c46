import type { FC } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '../../components';
import { colors, COMPACT_FONT_SCALE, layouts, spacing, typography } from '../../constants/theme';
import { useLocale, useSettings, useTodaySteps } from '../../hooks';
import { NO_VALUE } from '../../i18n/createFormat';

const TodaySteps: FC = () => {
  const { t } = useLocale();
  const { stepsEnabled } = useSettings();
  const count = useTodaySteps()?.count ?? null;
  if (!stepsEnabled) {
    return null;
  }
  return (
    <View style={styles.line}>
      <Icon name="shoe-print" size={13} color={colors.secondaryText} />
      <Text testID="today-steps" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.text}>
        {count === null ? t('steps.noCount', { value: NO_VALUE }) : t('steps.count', { count })}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { ...layouts.row, gap: spacing.tight, maxWidth: '100%' },
  text: { ...typography.caption, flexShrink: 1 },
});

export default TodaySteps;
