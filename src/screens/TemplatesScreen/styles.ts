import { StyleSheet } from 'react-native';
import { ADD_BUTTON_CLEARANCE } from '../../components';
import { layouts, spacing, TOUCH_TARGET } from '../../constants/theme';

export const styles = StyleSheet.create({
  list: { paddingBottom: ADD_BUTTON_CLEARANCE },
  row: { paddingBottom: spacing.small },
  handle: { ...layouts.centered, width: TOUCH_TARGET, height: TOUCH_TARGET },
});
