import type { FC } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { HEADER_HEIGHT, spacing, typography } from '../../constants/theme';

interface Props {
  title: string;
}

const TabHeader: FC<Props> = ({ title }) => (
  <View style={styles.header}>
    <Text role="heading" style={typography.screenTitle}>
      {title}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  header: { justifyContent: 'center', minHeight: HEADER_HEIGHT, paddingHorizontal: spacing.gutter },
});

export default TabHeader;
