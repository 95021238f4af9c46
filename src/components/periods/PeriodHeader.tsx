import { useIsFocused } from '@react-navigation/native';
import { type FC, type ReactNode, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import {
  colors,
  COMPACT_FONT_SCALE,
  HEADER_HEIGHT,
  layouts,
  spacing,
  TOUCH_TARGET,
  typography,
} from '../../constants/theme';
import {
  type Day,
  isWithin,
  nearestSupportedDay,
  periodRange,
  type PeriodUnit,
  shiftPeriod,
  SUPPORTED_DAYS,
  yearOf,
} from '../../dates';
import { useCore, useLocale, useToday } from '../../hooks';
import IconButton from '../IconButton';
import Tappable from '../Tappable';
import JumpSheet from './JumpSheet';

interface Props {
  unit: PeriodUnit;
  /** Any day of the period. */
  day: Day;
  onChange: (day: Day) => void;
  subtitle?: ReactNode;
}

/** Chevrons around a title that opens a jump-to picker, and the way back to today. */
const PeriodHeader: FC<Props> = ({ unit, day, onChange, subtitle }) => {
  const { SystemPicker } = useCore().services;
  const { t, format } = useLocale();
  const today = useToday();
  const isFocused = useIsFocused();
  const [isJumping, setIsJumping] = useState(false);
  const range = periodRange(unit, day, format.weekStart);
  const isAway = !isWithin(today, range);

  const dayStyle = yearOf(day) === yearOf(today) ? 'weekdayDayMonth' : 'weekdayDayMonthYear';
  const titleStyles = { day: dayStyle, month: 'monthYear', year: 'year' } as const;
  const title = unit === 'week' ? format.range(range) : format.heading(day, titleStyles[unit]);

  const stopJumping = (): void => setIsJumping(false);
  const goTo = (target: Day): void => {
    stopJumping();
    onChange(nearestSupportedDay(target));
  };

  return (
    <View style={styles.header}>
      <IconButton
        testID={isFocused ? 'period-previous' : undefined}
        disabled={range.from <= SUPPORTED_DAYS.from}
        icon="chevron-left"
        size={28}
        label={t(`periods.previous.${unit}`)}
        onPress={() => goTo(shiftPeriod(unit, day, -1))}
      />
      {isAway && <View style={styles.counterweight} />}
      <Tappable accessibilityHint={t('periods.jumpTo')} onPress={() => setIsJumping(true)} style={styles.titles}>
        <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.title}>
          {title}
        </Text>
        {subtitle}
      </Tappable>
      {isAway && (
        <IconButton
          icon="calendar-today"
          color={colors.accentText}
          label={t('periods.backToToday')}
          onPress={() => goTo(today)}
        />
      )}
      <IconButton
        testID={isFocused ? 'period-next' : undefined}
        disabled={range.to >= SUPPORTED_DAYS.to}
        icon="chevron-right"
        size={28}
        label={t(`periods.next.${unit}`)}
        onPress={() => goTo(shiftPeriod(unit, day, 1))}
      />
      {isJumping &&
        (unit === 'month' || unit === 'year' ? (
          <JumpSheet unit={unit} day={day} onPick={goTo} onClose={stopJumping} />
        ) : (
          <SystemPicker mode="date" title={t('periods.jumpTo')} value={day} onPick={goTo} onCancel={stopJumping} />
        ))}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { ...layouts.row, minHeight: HEADER_HEIGHT, paddingHorizontal: spacing.small },
  // Keeps the title centred opposite the Today button, and gives way first to a long title.
  counterweight: { flexGrow: 1000, maxWidth: TOUCH_TARGET },
  titles: { ...layouts.centered, flexGrow: 1, flexShrink: 1, minHeight: TOUCH_TARGET },
  title: { ...typography.title, textAlign: 'center' },
});

export default PeriodHeader;
