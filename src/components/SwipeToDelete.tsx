import { type FC, type PropsWithChildren, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, layouts, radii, spacing } from '../constants/theme';
import Icon from './Icon';

interface Props extends PropsWithChildren {
  /** Should ask first. The record's form has the same action for those who cannot swipe. */
  onDelete: () => void;
}

const drawBin = () => (
  <View style={styles.bin}>
    <Icon name="trash-can-outline" size={24} />
  </View>
);

const SwipeToDelete: FC<Props> = ({ onDelete, children }) => {
  const swipeable = useRef<SwipeableMethods>(null);
  const finishSwipe = (): void => {
    swipeable.current?.close();
    onDelete();
  };
  return (
    <Swipeable ref={swipeable} overshootRight={false} renderRightActions={drawBin} onSwipeableWillOpen={finishSwipe}>
      {children}
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  bin: {
    ...layouts.centered,
    width: 80,
    marginLeft: spacing.small,
    borderRadius: radii.card,
    backgroundColor: colors.errorFill,
  },
});

export default SwipeToDelete;
