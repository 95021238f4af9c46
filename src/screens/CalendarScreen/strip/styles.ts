import { StyleSheet } from 'react-native';
import { colors, FLOATING_SHADOW, layouts, radii, spacing, surfaces } from '../../../constants/theme';

const WIDEST_CHIP = 220;

export const styles = StyleSheet.create({
  chips: { gap: spacing.small, paddingLeft: spacing.gutter },
  chip: {
    ...surfaces.card,
    ...layouts.row,
    gap: spacing.small,
    minHeight: 56,
    maxWidth: WIDEST_CHIP,
    paddingHorizontal: spacing.medium,
  },
  chipTexts: { flexShrink: 1 },
  invitation: {
    flex: 1,
    maxWidth: '100%',
    marginLeft: spacing.gutter,
    borderStyle: 'dashed',
    borderColor: colors.divider,
  },
  ghostLayer: { ...layouts.cover, pointerEvents: 'none' },
  // Above the finger, where it hides neither itself nor the day it is over.
  ghostAnchor: { position: 'absolute', top: -104, left: -WIDEST_CHIP / 2, width: WIDEST_CHIP, alignItems: 'center' },
  ghost: { borderColor: colors.accent, backgroundColor: colors.raised, boxShadow: FLOATING_SHADOW },
  light: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderRadius: radii.tile + 2,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.accentVeil,
  },
});
