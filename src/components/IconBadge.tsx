import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layouts } from '../constants/theme';
import Icon, { type IconName } from './Icon';

interface Props {
  icon: IconName;
  color?: string;
}

const IconBadge: FC<Props> = ({ icon, color }) => (
  <View style={styles.badge}>
    <Icon name={icon} color={color} />
  </View>
);

const styles = StyleSheet.create({
  badge: { ...layouts.centered, width: 40, height: 40, borderRadius: 20, backgroundColor: colors.raised },
});

export default IconBadge;
