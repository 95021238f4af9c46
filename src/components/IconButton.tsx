import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { layouts, TOUCH_TARGET } from '../constants/theme';
import Icon, { type IconName } from './Icon';
import Tappable from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  size?: number;
  disabled?: boolean;
  testID?: string;
}

const IconButton: FC<Props> = ({ icon, label, onPress, color, size = 24, ...rest }) => (
  <Tappable {...rest} aria-label={label} onPress={() => onPress()} style={styles.button}>
    <Icon name={icon} size={size} color={color} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: { ...layouts.centered, width: TOUCH_TARGET, height: TOUCH_TARGET },
});

export default IconButton;
