import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { colors, layouts, spacing } from '../constants/theme';
import Icon from './Icon';
import Tappable from './Tappable';

const SIZE = 56;

/** The space a list leaves at its end, so that a floating + button covers none of it. */
export const ADD_BUTTON_CLEARANCE = SIZE + spacing.large;

interface Props {
  label: string;
  onPress: () => void;
  isFloating?: boolean;
}

const AddButton: FC<Props> = ({ label, onPress, isFloating }) => (
  <Tappable aria-label={label} onPress={() => onPress()} style={[styles.button, isFloating && styles.floating]}>
    <Icon name="plus" size={30} />
  </Tappable>
);

const styles = StyleSheet.create({
  button: { ...layouts.centered, width: SIZE, height: SIZE, borderRadius: SIZE / 2, backgroundColor: colors.accent },
  floating: { position: 'absolute', right: spacing.gutter, bottom: spacing.tight },
});

export default AddButton;
