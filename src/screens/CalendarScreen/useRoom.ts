import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useMeasuredWidth } from '../../hooks';
import type { Room } from './types';

const USUAL_WIDTH = 390;

const roomIn = (width: number): Room => (width < 360 ? 'narrow' : width < 640 ? 'regular' : 'wide');

/** The room in the view that gets this `onLayout`. Large system text leaves as little as a small phone does. */
export function useRoom(): [Room, (event: LayoutChangeEvent) => void] {
  const [width, onLayout] = useMeasuredWidth();
  return [roomIn((width || USUAL_WIDTH) / useWindowDimensions().fontScale), onLayout];
}
