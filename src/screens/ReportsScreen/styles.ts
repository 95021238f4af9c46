import { StyleSheet } from 'react-native';
import { colors, layouts, spacing, surfaces, typography } from '../../constants/theme';

export const styles = StyleSheet.create({
  units: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.small },
  tiles: { gap: spacing.small },
  tile: { ...surfaces.card, flexGrow: 1, maxWidth: '100%', gap: 2, padding: spacing.medium },
  narrowTile: { paddingHorizontal: 10 },
  change: { ...layouts.row, gap: 2 },
  legend: { ...layouts.wrappingRow, justifyContent: 'center', columnGap: spacing.medium },
  legendEntry: { ...layouts.row, gap: spacing.tight },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  finding: {
    gap: spacing.tight,
    marginTop: spacing.tight,
    paddingTop: spacing.medium,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  verdict: { ...typography.label, marginBottom: 2, fontSize: 15 },
  reading: { ...typography.caption, minHeight: 32, lineHeight: 16, textAlign: 'center' },
  touchedReading: { color: colors.text },
  footnote: { ...typography.caption, marginTop: spacing.tight },
});
