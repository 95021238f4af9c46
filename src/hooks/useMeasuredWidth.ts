import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, 0 until it is laid out, and the `onLayout` to give it. */
export function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  // A covered screen reports no width; keeping the last one saves drawing it twice.
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    setWidth((previous) => layout.width || previous);
  }, []);
  return [width, onLayout];
}
