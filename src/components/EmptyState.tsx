import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { bandColors, colors, layouts, spacing, typography } from '../constants/theme';
import Icon, { type IconName } from './Icon';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
  testID?: string;
}

/** A picture, a line and, as children, the way to begin. */
const EmptyState: FC<Props> = ({ icon, title, message, testID, children }) => (
  <View style={styles.state}>
    <View aria-hidden style={styles.picture}>
      <Svg width={144} height={88}>
        <Circle cx={72} cy={44} r={42} fill={colors.accentTint} />
        <Path d="M16 14l2 6 6 2-6 2-2 6-2-6-6-2 6-2z" fill={bandColors.amber.fill} />
        <Path d="M130 52l1.5 4.5 4.5 1.5-4.5 1.5-1.5 4.5-1.5-4.5-4.5-1.5 4.5-1.5z" fill={bandColors.teal.fill} />
        <Circle cx={124} cy={14} r={2.5} fill={bandColors.light.fill} />
        <Circle cx={20} cy={68} r={2} fill={colors.accentText} />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={40} color={colors.accentText} />
      </View>
    </View>
    <Text role="heading" style={styles.title}>
      {title}
    </Text>
    <Text testID={testID} style={styles.message}>
      {message}
    </Text>
    <View style={styles.actions}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  state: { ...layouts.centered, flexGrow: 1, gap: spacing.small, paddingVertical: spacing.gutter },
  picture: { marginBottom: spacing.tight },
  icon: { ...layouts.cover, ...layouts.centered },
  title: { ...typography.title, textAlign: 'center' },
  message: { ...typography.detail, maxWidth: 320, lineHeight: 20, textAlign: 'center' },
  actions: { ...layouts.wrappingRow, justifyContent: 'center', maxWidth: '100%', marginTop: spacing.small },
});

export default EmptyState;
