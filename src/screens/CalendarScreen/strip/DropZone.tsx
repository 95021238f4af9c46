import { type FC, type PropsWithChildren, useEffect, useRef } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { Day } from '../../../dates';
import { useDrag } from './dragContext';

interface Props extends PropsWithChildren {
  /** Side by side in equal widths; null where a column takes no drop. */
  days: readonly (Day | null)[];
  style: StyleProp<ViewStyle>;
}

const DropZone: FC<Props> = ({ days, style, children }) => {
  const { zones } = useDrag();
  const view = useRef<View>(null);
  useEffect(() => {
    if (days.length > 0) {
      zones.set(view, days);
    }
    return () => {
      zones.delete(view);
    };
  }, [zones, days]);

  return (
    <View ref={view} collapsable={false} style={style}>
      {children}
    </View>
  );
};

export default DropZone;
