import { type FC, type PropsWithChildren, useContext, useEffect, useRef } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { Day } from '../../../dates';
import { InView } from '../inView';
import { useDrag } from './dragContext';

interface Props extends PropsWithChildren {
  /** Side by side in equal widths; null where a column takes no drop. */
  days: readonly (Day | null)[];
  style: StyleProp<ViewStyle>;
}

const DropZone: FC<Props> = ({ days, style, children }) => {
  const { zones } = useDrag();
  const isInView = useContext(InView);
  const view = useRef<View>(null);
  useEffect(() => {
    if (isInView) {
      zones.set(view, days);
    }
    return () => {
      zones.delete(view);
    };
  }, [zones, days, isInView]);

  return (
    <View ref={view} collapsable={false} style={style}>
      {children}
    </View>
  );
};

export default DropZone;
