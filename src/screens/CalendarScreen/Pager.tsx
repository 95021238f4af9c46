import { type FC, type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useMeasuredWidth } from '../../hooks';
import { useSwipe } from './useSwipe';

interface Props {
  /** The page before, the page in view and the page after. */
  pages: [string, string, string];
  renderPage: (page: string, isSwiping: boolean) => ReactNode;
  onSwipe: (step: number) => void;
  maxHeight?: number;
}

/** A page that is still wanted stays in its slot, already drawn; a new one takes over a slot that has come free. */
function useSlots(pages: string[]): string[] {
  const [slots, setSlots] = useState(pages);
  const arriving = pages.filter((page) => !slots.includes(page));
  if (arriving.length === 0) {
    return slots;
  }
  const leaving = slots.filter((page) => !pages.includes(page)).sort();
  const refilled = slots.map((page) => arriving[leaving.indexOf(page)] ?? page);
  setSlots(refilled);
  return refilled;
}

const Pager: FC<Props> = ({ pages, renderPage, onSwipe, maxHeight }) => {
  const [width, onLayout] = useMeasuredWidth();
  const { gesture, slideStyle, restingPlace, isSwiping } = useSwipe(width, onSwipe);
  const slots = useSlots(pages);
  // Closing a page to the keyboard restyles all of it, which can wait until the turn is shown.
  const focusablePage = useDeferredValue(pages[1]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View onLayout={onLayout} collapsable={false} style={[styles.window, { maxHeight }]}>
        {slots.map((page, slot) => {
          const offset = pages.indexOf(page) - 1;
          return (
            <Animated.View
              key={slot}
              aria-hidden={offset !== 0}
              {...{ inert: page !== focusablePage }}
              style={[styles.page, { left: `${(restingPlace + offset) * 100}%` }, slideStyle]}
            >
              {renderPage(page, isSwiping)}
            </Animated.View>
          );
        })}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  window: { flexGrow: 1, flexDirection: 'row', overflow: 'hidden' },
  // All three share one place. Each slides by itself, since Android can miss a touch outside a view's parent.
  page: { width: '100%', marginRight: '-100%' },
});

export default Pager;
