import { createContext, type RefObject, useContext } from 'react';
import type { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { Day } from '../../../dates';
import type { Template } from '../../../templates/types';

export interface Point {
  x: number;
  y: number;
}

export interface Drag {
  /** The rows that take a drop, each with its days from left to right. */
  zones: Map<RefObject<View | null>, readonly (Day | null)[]>;
  /** In window coordinates, as are the points below. */
  finger: SharedValue<Point>;
  lift(template: Template): void;
  /** `at` is null when the system took the gesture away. */
  release(template: Template, at: Point | null, home: Point): void;
}

export const DragContext = createContext<Drag | null>(null);

export function useDrag(): Drag {
  const drag = useContext(DragContext);
  if (!drag) {
    throw new Error('useDrag needs a DragLayer above it.');
  }
  return drag;
}
