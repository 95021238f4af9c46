import { StyleSheet } from 'react-native';
import { colors, layouts, spacing, surfaces, typography } from '../../constants/theme';

export const styles = StyleSheet.create({
  switches: { gap: 6, paddingHorizontal: spacing.gutter, paddingBottom: spacing.tight },
  modes: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  mode: { flexGrow: 1, paddingHorizontal: 5 },
  period: { flexGrow: 1 },
  dock: { ...layouts.row, gap: spacing.small, paddingTop: 6, paddingRight: spacing.gutter },

  hint: { paddingHorizontal: spacing.gutter, paddingTop: 2 },
  hintText: { ...typography.detail, fontSize: 13, textAlign: 'center' },
  hintActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },

  prompt: { marginHorizontal: spacing.gutter, marginTop: spacing.tight },
  usualNight: { ...surfaces.card, ...layouts.row, padding: 3, backgroundColor: colors.accentTint },
  usualNightTexts: { flex: 1, paddingLeft: 11 },
});
