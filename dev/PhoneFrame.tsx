import { type FC, type MouseEvent, type PropsWithChildren, useRef } from 'react';

const TAP_SLOP = 10;

const PhoneFrame: FC<PropsWithChildren> = ({ children }) => {
  const pressedAt = useRef({ x: 0, y: 0 });

  // A browser ends a mouse drag with a click. On a phone, a swipe is never also a tap.
  const dropClickAfterDrag = (event: MouseEvent): void => {
    const travel = Math.hypot(event.clientX - pressedAt.current.x, event.clientY - pressedAt.current.y);
    if (event.detail > 0 && travel > TAP_SLOP) {
      event.stopPropagation();
    }
  };

  return (
    <main
      className="phone"
      onPointerDownCapture={({ clientX, clientY }) => (pressedAt.current = { x: clientX, y: clientY })}
      onClickCapture={dropClickAfterDrag}
    >
      {children}
    </main>
  );
};

export default PhoneFrame;
