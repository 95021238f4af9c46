import type { FC, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, spacing } from '../../constants/theme';
import type { DayRange } from '../../dates';
import { useMeasuredWidth } from '../../hooks';
import LevelLabels, { type Level } from './LevelLabels';
import type { Point } from './paths';
import TimeLabels from './TimeLabels';
import TouchArea from './TouchArea';

interface Props {
  /** What a screen reader says in place of the picture. */
  summary: string;
  height: number;
  levels: readonly Level[];
  hasGrid?: boolean;
  /** The days along the bottom. */
  range?: DayRange;
  onTouch?: (point: Point, width: number) => void;
  /** The marks, as SVG. */
  children: (width: number) => ReactNode;
}

/** The frame of a chart: its labels, grid lines, touch and spoken summary. */
const Plot: FC<Props> = ({ summary, height, levels, hasGrid, range, onTouch, children }) => {
  const [width, onLayout] = useMeasuredWidth();
  return (
    <View accessible role="img" aria-label={summary} style={styles.plot}>
      <LevelLabels levels={levels} />
      <View onLayout={onLayout} style={styles.marks}>
        <View style={{ height }}>
          {width > 0 && (
            <Svg width={width} height={height}>
              {hasGrid && <Path d={levels.map(({ y }) => `M0 ${y}H${width}`).join('')} stroke={colors.raised} />}
              {children(width)}
            </Svg>
          )}
          {onTouch && <TouchArea onTouch={(point) => onTouch(point, width)} />}
        </View>
        {range && <TimeLabels range={range} width={width} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', gap: 6, marginTop: spacing.tight },
  marks: { flex: 1, minWidth: 0 },
});

export default Plot;
