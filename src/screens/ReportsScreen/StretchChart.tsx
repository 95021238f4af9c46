import { type FC, useMemo, useState } from 'react';
import { Text } from 'react-native';
import { Rect } from 'react-native-svg';
import { nearestIndex, Plot, type Point } from '../../components/charts';
import { colors } from '../../constants/theme';
import type { Day, DayRange } from '../../dates';
import { useLocale, useMeasuredWidth } from '../../hooks';
import { NO_VALUE } from '../../i18n/createFormat';
import type { Report, SleepAndTraining } from '../../reports/types';
import { joinDetails } from '../../utils/text';
import StretchBars from './StretchBars';
import { CHART_HEIGHT, layOutStretches } from './stretchLayout';
import { styles } from './styles';

interface Props {
  unit: Report['unit'];
  relation: SleepAndTraining;
}

/** Nights rise from a line and training hangs beneath it. A touch reads out a day or a week. */
const StretchChart: FC<Props> = ({ unit, relation }) => {
  const { range, figures, stretches } = relation;
  const { t, format } = useLocale();
  const [touchedDay, setTouchedDay] = useState<Day>();
  const touched = stretches.find(({ from }) => from === touchedDay);
  const [width, onLayout] = useMeasuredWidth();
  const layout = useMemo(() => layOutStretches(relation, width), [relation, width]);
  const caption = t(`sleepAndTraining.chart.${unit}`);

  const describe = (days: DayRange, nightMin?: number | null, trainingMin?: number | null): string =>
    `${format.range(days)}\n` +
    joinDetails(
      `${t('common.sleep')} ${nightMin ? format.duration(nightMin) : NO_VALUE}`,
      `${t('common.workouts')} ${trainingMin ? format.duration(trainingMin) : NO_VALUE}`,
    );

  const readAt = (touch: Point): void => {
    const middles = stretches.map(layout.slotOf).map((slot) => ({ x: slot.x + slot.width / 2, y: 0 }));
    setTouchedDay(stretches[nearestIndex(middles, touch)].from);
  };

  return (
    <>
      <Plot
        hasGrid
        summary={`${caption}. ${describe(range, figures.averageNightMin, figures.minutes)}`}
        width={width}
        onLayout={onLayout}
        height={CHART_HEIGHT}
        range={range}
        levels={layout.levels.map(({ y, minutes }) => ({ y, label: minutes > 0 ? format.hours(minutes) : '' }))}
        onTouch={readAt}
      >
        {touched && <Rect {...layout.slotOf(touched)} height={CHART_HEIGHT} rx={2} fill={colors.faintText} />}
        <StretchBars stretches={stretches} layout={layout} />
      </Plot>
      <Text role="status" accessibilityLiveRegion="polite" style={[styles.reading, touched && styles.touchedReading]}>
        {touched ? describe(touched, touched.night?.minutes, touched.trainingMin) : caption}
      </Text>
    </>
  );
};

export default StretchChart;
