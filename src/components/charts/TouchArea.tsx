import type { FC } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { layouts } from '../../constants/theme';
import type { Point } from './paths';

interface Props {
  onTouch: (point: Point) => void;
}

const SLOP: [number, number] = [-8, 8];

/** Reports a tap or a sideways drag. A drag up or down is left to scroll the screen. */
const TouchArea: FC<Props> = ({ onTouch }) => {
  const drag = Gesture.Pan().runOnJS(true).activeOffsetX(SLOP).failOffsetY(SLOP).onStart(onTouch).onUpdate(onTouch);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(SLOP[1]).onStart(onTouch);
  const hold = Gesture.LongPress().runOnJS(true).minDuration(200).onStart(onTouch);
  return (
    <GestureDetector gesture={Gesture.Simultaneous(drag, tap, hold)} touchAction="pan-y">
      <View collapsable={false} style={layouts.cover} />
    </GestureDetector>
  );
};

export default TouchArea;
