import type { LayoutChangeEvent } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { useCore } from '../../hooks';

export interface RowDrag {
  from: number;
  to: number;
  offset: number;
}

/** What the rows of one list share. */
export interface DraggableList {
  heights: SharedValue<number[]>;
  drag: SharedValue<RowDrag | null>;
  move: (from: number, to: number) => void;
}

/** A row passes a neighbour once it covers half of it. */
function placeAfter(heights: number[], from: number, offset: number): number {
  'worklet';
  const step = offset < 0 ? -1 : 1;
  let place = from;
  for (let left = Math.abs(offset); left > (heights[place + step] ?? Infinity) / 2; left -= heights[place]) {
    place += step;
  }
  return place;
}

interface RowHandlers {
  gesture: PanGesture;
  style: ReturnType<typeof useAnimatedStyle>;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useRowDrag({ heights, drag, move }: DraggableList, index: number): RowHandlers {
  const { hapticTick } = useCore().services;

  const gesture = Gesture.Pan()
    .minDistance(6)
    .onStart(() => scheduleOnRN(hapticTick))
    .onUpdate(({ translationY }) => {
      drag.set({ from: index, to: placeAfter(heights.get(), index, translationY), offset: translationY });
    })
    .onEnd(({ translationY }, isDropped) => {
      const to = placeAfter(heights.get(), index, translationY);
      if (isDropped && to !== index) {
        scheduleOnRN(move, index, to);
      } else {
        drag.set(null);
      }
    });

  const style = useAnimatedStyle(() => {
    const { from, to, offset } = drag.get() ?? { from: -1, to: -1, offset: 0 };
    const direction = Number(to <= index && index < from) - Number(from < index && index <= to);
    const translateY = from === index ? offset : withTiming(direction * (heights.get()[from] ?? 0), { duration: 140 });
    return { zIndex: from === index ? 1 : 0, transform: [{ translateY }] };
  });

  const noteHeight = (height: number): void => {
    'worklet';
    heights.set(heights.get().map((known, place) => (place === index ? height : known)));
  };

  return { gesture, style, onLayout: ({ nativeEvent }) => scheduleOnUI(noteHeight, nativeEvent.layout.height) };
}
