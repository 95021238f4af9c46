import { StyleSheet } from 'react-native';
import { layouts, spacing, surfaces, typography } from '../../constants/theme';

export const styles = StyleSheet.create({
  // Tall enough for the longest summary, so that the weekdays below do not move between taps.
  summary: { ...layouts.row, gap: spacing.medium, minHeight: 100 },
  weekdays: { flexDirection: 'row', gap: 3 },
  commonCounts: { flexDirection: 'row', gap: spacing.small },
  evenChip: { flexGrow: 1, flexBasis: 0, paddingHorizontal: 0 },
  stepper: { ...surfaces.field, ...layouts.row, paddingHorizontal: spacing.tight },
  weekCount: { ...typography.heading, flex: 1, textAlign: 'center' },
});
