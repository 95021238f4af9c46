import type { FC } from 'react';
import { type StyleProp, StyleSheet, Text, type ViewStyle } from 'react-native';
import { colors, COMPACT_FONT_SCALE, layouts, spacing, TOUCH_TARGET, typography } from '../constants/theme';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';

interface Props {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** `checkbox` where several can be on. */
  role?: 'radio' | 'checkbox';
  icon?: IconName;
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const Chip: FC<Props> = ({ label, isSelected, onPress, role = 'radio', icon, spokenLabel, style }) => {
  const color = isSelected ? colors.text : colors.secondaryText;
  return (
    <Tappable
      role={role}
      aria-checked={isSelected}
      aria-label={spokenLabel}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={[styles.label, { color }]}>
        {label}
      </Text>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  chip: {
    ...layouts.row,
    justifyContent: 'center',
    flexShrink: 1,
    gap: spacing.tight,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.medium,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.raised,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { ...typography.detail, flexShrink: 1 },
});

export default Chip;
