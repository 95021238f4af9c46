import { type FC, useMemo } from 'react';
import { Circle, Path } from 'react-native-svg';
import { colors } from '../../constants/theme';
import type { DayRange } from '../../dates';
import { useMeasuredWidth } from '../../hooks';
import Line from './Line';
import { nearestIndex } from './paths';
import Plot from './Plot';
import { type DatedValue, placeValues, valueAxis } from './scales';

interface Props {
  /** Oldest first. */
  values: readonly DatedValue[];
  range: DayRange;
  summary: string;
  showTick: (value: number) => string;
  marked: DatedValue;
  onMark: (index: number) => void;
}

const HEIGHT = 190;

const LineChart: FC<Props> = ({ values, range, summary, showTick, marked, onMark }) => {
  const [width, onLayout] = useMeasuredWidth();
  const axis = useMemo(() => valueAxis(values, HEIGHT), [values]);
  const points = useMemo(() => placeValues(values, range, axis, width), [values, range, axis, width]);
  const [{ x, y }] = placeValues([marked], range, axis, width);
  return (
    <Plot
      hasGrid
      summary={summary}
      width={width}
      onLayout={onLayout}
      height={HEIGHT}
      range={range}
      levels={axis.ticks.map((tick) => ({ y: axis.yOf(tick), label: showTick(tick) }))}
      onTouch={(touch) => onMark(nearestIndex(points, touch))}
    >
      <Path d={`M${x} 0V${HEIGHT}`} stroke={colors.faintText} strokeDasharray="2 3" />
      <Line points={points} width={width} height={HEIGHT} />
      <Circle cx={x} cy={y} r={5} fill={colors.text} stroke={colors.accent} strokeWidth={2} />
    </Plot>
  );
};

export default LineChart;
