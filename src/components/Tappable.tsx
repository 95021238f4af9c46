import type { FC } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { PRESSED_OPACITY } from '../constants/theme';
import { ignoringStrayTaps } from './strayTaps';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** A button that shows when it is pressed or disabled. */
const Tappable: FC<Props> = ({ style, onPress, ...pressable }) => (
  <Pressable
    role="button"
    {...pressable}
    {...ignoringStrayTaps(onPress)}
    style={({ pressed }) => [style, pressed && styles.pressed, pressable.disabled && styles.disabled]}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.4 },
});

export default Tappable;
