import { StyleSheet } from 'react-native';
import { colors, layouts, spacing, surfaces, typography } from '../../constants/theme';

export const styles = StyleSheet.create({
  card: { ...surfaces.card, ...layouts.row, paddingRight: spacing.small },
  body: { ...layouts.row, flex: 1, gap: spacing.small, padding: 14, paddingRight: spacing.tight },
  texts: { flex: 1, gap: 2 },
  name: { ...typography.label, color: colors.secondaryText },
  line: { width: '38%' },
});
