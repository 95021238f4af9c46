import type { FC } from 'react';
import { PixelRatio, StyleSheet, Text, type TextProps } from 'react-native';
import { colors, COMPACT_FONT_SCALE } from '../../constants/theme';

export const CHART_FONT_SIZE = 11;

/** How much system text size enlarges a label. */
export const chartFontScale = (): number => Math.min(PixelRatio.getFontScale(), COMPACT_FONT_SCALE);

const ChartLabel: FC<TextProps> = ({ style, ...text }) => (
  <Text numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE} {...text} style={[styles.label, style]} />
);

const styles = StyleSheet.create({
  label: { color: colors.secondaryText, fontSize: CHART_FONT_SIZE },
});

export default ChartLabel;
