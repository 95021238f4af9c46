import { type FC, useMemo } from 'react';
import { Circle, Path } from 'react-native-svg';
import { colors } from '../../constants/theme';
import type { DayRange } from '../../dates';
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
  const axis = useMemo(() => valueAxis(values, HEIGHT), [values]);
  return (
    <Plot
      hasGrid
      summary={summary}
      height={HEIGHT}
      range={range}
      levels={axis.ticks.map((tick) => ({ y: axis.yOf(tick), label: showTick(tick) }))}
      onTouch={(touch, width) => onMark(nearestIndex(placeValues(values, range, axis, width), touch))}
    >
      {(width) => {
        const [{ x, y }] = placeValues([marked], range, axis, width);
        return (
          <>
            <Path d={`M${x} 0V${HEIGHT}`} stroke={colors.faintText} strokeDasharray="2 3" />
            <Line values={values} range={range} axis={axis} width={width} height={HEIGHT} />
            <Circle cx={x} cy={y} r={5} fill={colors.text} stroke={colors.accent} strokeWidth={2} />
          </>
        );
      }}
    </Plot>
  );
};

export default LineChart;
