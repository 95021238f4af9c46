import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants/theme';

export const styles = StyleSheet.create({
  value: { gap: spacing.small },
  signKey: { paddingHorizontal: spacing.tight, borderLeftWidth: 1, borderLeftColor: colors.divider },
});
