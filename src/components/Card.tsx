import type { FC, PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { spacing, surfaces, typography } from '../constants/theme';

interface Props extends PropsWithChildren {
  title?: string;
  style?: StyleProp<ViewStyle>;
}

const Card: FC<Props> = ({ title, style, children }) => (
  <View style={[styles.card, style]}>
    {title !== undefined && (
      <Text role="heading" style={typography.heading}>
        {title}
      </Text>
    )}
    {children}
  </View>
);

const styles = StyleSheet.create({
  card: { ...surfaces.card, padding: 14, gap: spacing.small },
});

export default Card;
