import { StyleSheet } from 'react-native';
import { layouts, radii, spacing, surfaces } from '../../constants/theme';

export const styles = StyleSheet.create({
  preview: {
    ...layouts.centered,
    gap: spacing.tight,
    minHeight: 116,
    padding: spacing.gutter,
    borderRadius: radii.sheet,
  },
  duration: { fontSize: 34, fontWeight: '700', textAlign: 'center' },
  caption: { fontSize: 14, textAlign: 'center' },
  stars: { ...surfaces.field, flexDirection: 'row', paddingHorizontal: spacing.gutter },
  star: { ...layouts.centered, flex: 1 },
});
