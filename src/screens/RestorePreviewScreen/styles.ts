import { StyleSheet } from 'react-native';
import { colors, layouts, spacing, typography } from '../../constants/theme';

export const styles = StyleSheet.create({
  origin: { ...layouts.row, gap: spacing.medium },
  originTexts: { flex: 1, gap: 2 },
  line: { ...layouts.row, gap: spacing.tight, paddingHorizontal: 14, paddingVertical: 10 },
  listName: { ...typography.body, flex: 1 },
  column: { minWidth: '24%', textAlign: 'right', fontVariant: ['tabular-nums'] },
  present: { ...typography.body, color: colors.secondaryText },
  falling: { color: colors.warning },
});
