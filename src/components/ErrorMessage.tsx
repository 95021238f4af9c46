import { type FC, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, Text, View } from 'react-native';
import { colors, typography } from '../constants/theme';
import Icon from './Icon';

interface Props {
  message: string;
}

const ErrorMessage: FC<Props> = ({ message }) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={styles.line}>
      <Icon name="alert-circle" size={17} color={colors.error} />
      <Text role="alert" testID="error-message" style={styles.message}>
        {message}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6 },
  message: { ...typography.detail, flex: 1, color: colors.error },
});

export default ErrorMessage;
