import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { colors } from '../constants/theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
  style?: StyleProp<TextStyle>;
}

/** Always decoration: the control around it carries the label. */
const Icon = ({ name, size = 22, color = colors.text, style }: Props) => (
  <MaterialDesignIcons aria-hidden name={name} size={size} color={color} style={style} />
);

export default memo(Icon);
