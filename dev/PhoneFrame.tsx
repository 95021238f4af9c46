import { type FC, type MouseEvent, type PointerEvent, type PropsWithChildren, useRef } from 'react';

const TAP_SLOP = 10;

/** Makes a mouse behave as a finger does. */
const PhoneFrame: FC<PropsWithChildren> = ({ children }) => {
  const press = useRef({ x: 0, y: 0, isMouse: false, hasLeft: true });
  const clickedControl = useRef<Element | null>(null);
  const isAway = ({ clientX, clientY }: MouseEvent): boolean =>
    Math.hypot(clientX - press.current.x, clientY - press.current.y) > TAP_SLOP;

  const notePress = ({ clientX, clientY, pointerType }: PointerEvent): void => {
    press.current = { x: clientX, y: clientY, isMouse: pointerType === 'mouse', hasLeft: false };
  };

  // A pointer can leave a view in one jump, and gesture-handler's web build spends that move on noticing.
  const repeatFirstMove = (event: PointerEvent): void => {
    if (!press.current.hasLeft && event.buttons > 0 && isAway(event)) {
      press.current.hasLeft = true;
      event.target.dispatchEvent(new window.PointerEvent('pointermove', event.nativeEvent));
    }
  };

  // A swipe is never also a tap, and the second half of a double click presses nothing new.
  const dropFalseClick = (event: MouseEvent): void => {
    const control = (event.target as Element).closest('[tabindex]');
    const isStray = press.current.isMouse && event.detail > 1 && control !== clickedControl.current;
    clickedControl.current = control;
    if (isStray || (event.detail > 0 && isAway(event))) {
      event.stopPropagation();
    }
  };

  return (
    <main
      className="phone"
      onPointerDownCapture={notePress}
      onPointerMoveCapture={repeatFirstMove}
      onClickCapture={dropFalseClick}
    >
      {children}
    </main>
  );
};

export default PhoneFrame;
