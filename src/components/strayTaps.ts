// The second tap of a double tap lands on whatever the first one brought up: a form's button, a sheet, an Undo.
import type { GestureResponderEvent, PressableProps } from 'react-native';

const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_DISTANCE = 24;

let last = { control: null as unknown, x: 0, y: 0, time: -Infinity, isStray: false };

function noteTouch({ currentTarget: control, timeStamp: time, nativeEvent }: GestureResponderEvent): void {
  const { pageX: x, pageY: y } = nativeEvent.changedTouches[0];
  const isSecondTap = time - last.time < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_DISTANCE;
  last = { control, x, y, time, isStray: isSecondTap && control !== last.control };
}

/** Props that ignore such a tap. Quick taps on one control, such as a chevron, all count. */
export const ignoringStrayTaps = (onPress: PressableProps['onPress']): PressableProps => ({
  onTouchStart: noteTouch,
  onPress(event) {
    if (!last.isStray || event.timeStamp - last.time > DOUBLE_TAP_MS) {
      onPress?.(event);
    }
  },
});
