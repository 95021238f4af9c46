// The library's own parts announce themselves in English, so a sheet uses these silent ones.
import { type BottomSheetBackdropProps, type BottomSheetBackgroundProps, useBottomSheet } from '@gorhom/bottom-sheet';
import type { FC } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors, layouts, radii } from '../../constants/theme';
import { ignoringStrayTaps } from '../strayTaps';

export const SheetBackdrop: FC<BottomSheetBackdropProps> = ({ animatedIndex }) => {
  const { close } = useBottomSheet();
  const fade = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  return (
    <Animated.View style={[styles.backdrop, fade]}>
      <Pressable accessible={false} tabIndex={-1} {...ignoringStrayTaps(() => close())} style={layouts.cover} />
    </Animated.View>
  );
};

export const SheetBackground: FC<BottomSheetBackgroundProps> = ({ style }) => (
  <View style={[style, styles.background]} />
);

export const SheetHandle: FC = () => (
  <View style={styles.handle}>
    <View style={styles.grip} />
  </View>
);

const styles = StyleSheet.create({
  backdrop: { ...layouts.cover, backgroundColor: colors.scrim },
  background: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet, backgroundColor: colors.card },
  handle: { ...layouts.centered, height: 22 },
  grip: { width: 40, height: 5, borderRadius: 3, backgroundColor: colors.divider },
});
