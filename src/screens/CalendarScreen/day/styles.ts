import { StyleSheet } from 'react-native';
import { colors, layouts, radii, spacing, typography } from '../../../constants/theme';

export const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: 6, marginVertical: spacing.tight },
  stripDay: { ...layouts.centered, flex: 1, gap: 2, paddingVertical: 7, borderRadius: radii.field },
  chosenStripDay: { backgroundColor: colors.raised },
  today: { color: colors.accentText },
  dots: { flexDirection: 'row', gap: 3, height: 6 },
  nightDot: { width: 6, borderRadius: 3 },
  workoutDot: { width: 10, borderRadius: 3, borderWidth: 1, borderColor: colors.accentText },
  doneDot: { backgroundColor: colors.accentText },
  page: { flexGrow: 1, gap: spacing.medium, paddingHorizontal: spacing.gutter, paddingBottom: spacing.small },
  missed: { ...typography.label, color: colors.warning },
  add: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.divider },
  grow: { flexGrow: 1 },
});
