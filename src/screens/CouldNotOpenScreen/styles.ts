import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  retry: { minWidth: 200 },
});
