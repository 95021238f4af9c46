import type { FC } from 'react';
import { type StyleProp, StyleSheet, Text, type ViewStyle } from 'react-native';
import { colors, layouts, radii, spacing, TOUCH_TARGET, typography } from '../constants/theme';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';

const KINDS = {
  primary: { fill: colors.accentFill, text: colors.text },
  secondary: { fill: colors.raised, text: colors.text },
  destructive: { fill: colors.errorFill, text: colors.text },
  plain: { fill: colors.clear, text: colors.accentText },
};

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** For a button inside a card or a row. */
  isCompact?: boolean;
  disabled?: boolean;
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

const Button: FC<Props> = ({ label, kind = 'primary', icon, isCompact, spokenLabel, style, onPress, ...rest }) => {
  const { fill, text } = KINDS[kind];
  return (
    <Tappable
      {...rest}
      aria-label={spokenLabel}
      onPress={() => onPress()}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: fill }, style]}
    >
      {icon && <Icon name={icon} size={isCompact ? 18 : 20} color={text} />}
      <Text style={[isCompact ? typography.label : typography.heading, styles.label, { color: text }]}>{label}</Text>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    ...layouts.row,
    justifyContent: 'center',
    gap: 6,
    minHeight: 52,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.tight,
    borderRadius: radii.field,
  },
  compact: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: spacing.medium },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
