import type { FC, ReactNode } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, spacing } from '../../constants/theme';
import type { DayRange } from '../../dates';
import LevelLabels, { type Level } from './LevelLabels';
import type { Point } from './paths';
import TimeLabels from './TimeLabels';
import TouchArea from './TouchArea';

interface Props {
  /** What a screen reader says in place of the picture. */
  summary: string;
  /** From `useMeasuredWidth`: the room that the labels leave for the marks. */
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
  height: number;
  levels: readonly Level[];
  hasGrid?: boolean;
  /** The days along the bottom. */
  range?: DayRange;
  onTouch?: (point: Point) => void;
  /** The marks, as SVG. */
  children: ReactNode;
}

/** The frame of a chart: its labels, grid lines, touch and spoken summary. */
const Plot: FC<Props> = ({ summary, width, onLayout, height, levels, hasGrid, range, onTouch, children }) => (
  <View accessible role="img" aria-label={summary} style={styles.plot}>
    <LevelLabels levels={levels} />
    <View onLayout={onLayout} style={styles.marks}>
      <View style={{ height }}>
        {width > 0 && (
          <Svg width={width} height={height}>
            {hasGrid && <Path d={levels.map(({ y }) => `M0 ${y}H${width}`).join('')} stroke={colors.raised} />}
            {children}
          </Svg>
        )}
        {onTouch && width > 0 && <TouchArea onTouch={onTouch} />}
      </View>
      {range && <TimeLabels range={range} width={width} />}
    </View>
  </View>
);

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', gap: 6, marginTop: spacing.tight },
  marks: { flex: 1, minWidth: 0 },
});

export default Plot;
