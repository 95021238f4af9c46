import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, layouts } from '../../constants/theme';
import { useMeasuredWidth } from '../../hooks';
import { groupBy } from '../../utils/collections';
import Tappable from '../Tappable';
import ChartLabel, { CHART_FONT_SIZE, chartFontScale } from './ChartLabel';
import { type Box, boxesPath } from './paths';

interface Column {
  /** Null leaves a gap. */
  value: number | null;
  color: string;
  figure: string;
  label: string;
  spokenLabel: string;
  onPress: () => void;
}

interface Props {
  columns: readonly Column[];
  summary: string;
}

const TRACK_HEIGHT = 72;
const TEXT_HEIGHT = 18;
const SECOND_ROW_HEIGHT = 13;
const SHORTEST_BAR = 4;
const WIDEST_BAR = 24;
const NARROW_COLUMN = 32;
const CHARACTER_WIDTH_EM = 0.6;

/** Figures above rounded bars on faint tracks. Figures too long to sit side by side take turns on two rows. */
const ColumnChart: FC<Props> = ({ columns, summary }) => {
  const [width, onLayout] = useMeasuredWidth();
  const columnWidth = width / columns.length;
  const barWidth = Math.min(WIDEST_BAR, columnWidth * 0.6);
  const highest = Math.max(...columns.map(({ value }) => value ?? 0));

  const fontSize = CHART_FONT_SIZE - (columnWidth < NARROW_COLUMN ? 1 : 0);
  const characterWidth = fontSize * CHARACTER_WIDTH_EM * chartFontScale();
  const isCrowded = width > 0 && columns.some(({ figure }) => figure.length * characterWidth > columnWidth);

  const bar = (index: number, height: number): Box => ({
    x: (index + 0.5) * columnWidth - barWidth / 2,
    y: TRACK_HEIGHT - height,
    width: barWidth,
    height,
  });
  const tracks = columns.map((_, index) => bar(index, TRACK_HEIGHT));
  const bars = columns.flatMap(({ value, color }, index) =>
    value ? { color, ...bar(index, Math.max(SHORTEST_BAR, (value / highest) * TRACK_HEIGHT)) } : [],
  );

  return (
    <View onLayout={onLayout} style={[styles.chart, isCrowded && styles.crowded]}>
      <View accessible role="img" aria-label={summary} style={styles.bars}>
        <Svg width={width} height={TRACK_HEIGHT}>
          <Path d={boxesPath(tracks, barWidth)} fill={colors.raised} />
          {Array.from(
            groupBy(bars, ({ color }) => color),
            ([color, boxes]) => (
              <Path key={color} d={boxesPath(boxes, barWidth)} fill={color} />
            ),
          )}
        </Svg>
      </View>
      {columns.map(({ figure, label, spokenLabel, onPress }, index) => (
        <Tappable key={index} aria-label={spokenLabel} onPress={onPress} style={styles.column}>
          <ChartLabel
            style={[styles.figure, { fontSize, width: columnWidth * 2 }, isCrowded && index % 2 === 1 && styles.raised]}
          >
            {figure}
          </ChartLabel>
          <ChartLabel>{label}</ChartLabel>
        </Tappable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', height: TRACK_HEIGHT + 2 * TEXT_HEIGHT, marginHorizontal: -6 },
  crowded: { marginTop: SECOND_ROW_HEIGHT },
  bars: { ...layouts.cover, paddingTop: TEXT_HEIGHT },
  column: { flex: 1, alignItems: 'center', justifyContent: 'space-between' },
  figure: { textAlign: 'center', pointerEvents: 'none' },
  raised: { top: -SECOND_ROW_HEIGHT },
});

export default ColumnChart;
