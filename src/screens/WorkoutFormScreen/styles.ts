import { StyleSheet } from 'react-native';
import { colors, layouts, radii, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  lastTime: {
    ...layouts.row,
    gap: spacing.small,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
});
