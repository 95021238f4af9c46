import { StyleSheet } from 'react-native';
import { colors, layouts, spacing, typography } from '../../constants/theme';

const COUNT_WIDTH = '25%';

export const styles = StyleSheet.create({
  origin: { ...layouts.row, gap: spacing.medium },
  originTexts: { flex: 1, gap: 2 },
  line: { ...layouts.row, gap: spacing.tight, paddingHorizontal: 14, paddingVertical: 10 },
  listName: { ...typography.body, flex: 1 },
  columnTitle: { ...typography.caption, minWidth: COUNT_WIDTH, textAlign: 'right' },
  present: { ...typography.body, minWidth: COUNT_WIDTH, textAlign: 'right', color: colors.secondaryText },
  incoming: { ...layouts.row, minWidth: COUNT_WIDTH, justifyContent: 'flex-end', gap: spacing.tight },
  falling: { color: colors.warning },
});
