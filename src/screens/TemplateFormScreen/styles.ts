import { StyleSheet } from 'react-native';
import { spacing, typography } from '../../constants/theme';

export const styles = StyleSheet.create({
  help: { ...typography.detail, marginTop: -spacing.small },
});
