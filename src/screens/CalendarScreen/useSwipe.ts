import { useEffect, useMemo, useRef, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// Further than a card's own swipe needs, so that swipe to delete wins on a card.
const START_DISTANCE = 18;
const TURN_SHARE = 0.25;
const FLICK_SECONDS = 0.15;
const SPRING = { duration: 260, dampingRatio: 1, overshootClamping: true };

interface Swipe {
  gesture: PanGesture;
  slideStyle: ReturnType<typeof useAnimatedStyle>;
  /**
   * How many widths along the page in view lies. Only a swipe changes it, so the slide never has to jump back in the
   * same frame as React swaps the pages.
   */
  restingPlace: number;
  isSwiping: boolean;
}

export function useSwipe(pageWidth: number, onSwipe: (step: number) => void): Swipe {
  const [restingPlace, setRestingPlace] = useState(0);
  const [isSwiping, setIsSwiping] = useState(false);
  const place = useSharedValue(0);
  const target = useSharedValue(0);
  const latestOnSwipe = useRef(onSwipe);
  useEffect(() => {
    latestOnSwipe.current = onSwipe;
  });

  const gesture = useMemo(() => {
    const turn = (step: number): void => {
      setRestingPlace((previous) => previous + step);
      latestOnSwipe.current(step);
    };
    return Gesture.Pan()
      .enabled(pageWidth > 0)
      .activeOffsetX([-START_DISTANCE, START_DISTANCE])
      .failOffsetY([-START_DISTANCE, START_DISTANCE])
      .onStart(() => scheduleOnRN(setIsSwiping, true))
      .onChange(({ changeX }) => {
        place.set(clamp(place.get() - changeX / pageWidth, target.get() - 1, target.get() + 1));
      })
      .onEnd(({ translationX, velocityX }, isReleased) => {
        const pull = -(translationX + velocityX * FLICK_SECONDS) / pageWidth;
        if (isReleased && Math.abs(pull) > TURN_SHARE) {
          target.set(target.get() + Math.sign(pull));
          scheduleOnRN(turn, Math.sign(pull));
        }
        place.set(withSpring(target.get(), SPRING, (isAtRest) => isAtRest && scheduleOnRN(setIsSwiping, false)));
      });
  }, [pageWidth, place, target]);

  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -place.get() * pageWidth }] }));

  return { gesture, slideStyle, restingPlace, isSwiping };
}
