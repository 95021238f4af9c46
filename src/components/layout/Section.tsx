import type { FC, PropsWithChildren } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { colors, spacing, typography } from '../../constants/theme';

interface Props extends PropsWithChildren {
  title: string;
}

const Section: FC<Props> = ({ title, children }) => (
  <View style={styles.section}>
    <Text role="heading" style={styles.title}>
      {title}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.small, marginTop: spacing.tight },
  title: { ...typography.label, color: colors.secondaryText },
});

export default Section;
