import { StyleSheet } from 'react-native';
import { colors, layouts, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  list: { gap: spacing.small, paddingHorizontal: spacing.gutter, paddingVertical: spacing.tight },
  header: { gap: spacing.medium },
  // As tall as with a chart in it, so that the list stays put when the range changes.
  chart: { minHeight: 352 },
  figures: { ...layouts.wrappingRow, paddingTop: spacing.medium, borderTopWidth: 1, borderTopColor: colors.hairline },
  figure: { flexGrow: 1, alignItems: 'center', gap: 2 },
});
