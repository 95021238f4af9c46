import { StyleSheet } from 'react-native';
import { colors, layouts, spacing, typography } from '../../constants/theme';

export const styles = StyleSheet.create({
  source: { ...layouts.row, gap: spacing.medium },
  texts: { flex: 1, gap: 2 },
  outcome: {
    gap: 2,
    marginTop: spacing.tight,
    paddingTop: spacing.medium,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  explanation: { ...typography.detail, lineHeight: 20 },
  group: { flexDirection: 'row', gap: spacing.medium, paddingHorizontal: 14, paddingVertical: spacing.medium },
  groupTitle: { flexDirection: 'row', gap: spacing.small },
  groupLabel: { ...typography.body, flex: 1 },
  more: { ...typography.label, color: colors.accentText },
});
