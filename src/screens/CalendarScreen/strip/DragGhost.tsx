import type { FC } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useLocale } from '../../../hooks';
import type { Template } from '../../../templates/types';
import type { Catalog } from '../../../workouts/naming';
import ChipFace, { faceOf } from './ChipFace';
import type { Point } from './dragContext';
import { type DropLayout, targetAt } from './dropTargets';
import { styles } from './styles';

interface Props {
  template: Template;
  catalog: Catalog;
  finger: SharedValue<Point>;
  layout: SharedValue<DropLayout | null>;
}

/** The lifted chip and the light on the day beneath it. Both move on the UI thread. */
const DragGhost: FC<Props> = ({ template, catalog, finger, layout }) => {
  const { format } = useLocale();
  const chipStyle = useAnimatedStyle(() => {
    const { x, y } = finger.get();
    const origin = layout.get()?.origin;
    return origin
      ? { opacity: 1, transform: [{ translateX: x - origin.x }, { translateY: y - origin.y }] }
      : { opacity: 0 };
  });

  const lightStyle = useAnimatedStyle(() => {
    const measured = layout.get();
    const target = measured && targetAt(measured.targets, finger.get().x, finger.get().y);
    if (!target) {
      return { opacity: 0 };
    }
    const { x, y, width, height } = target;
    return {
      opacity: 1,
      width,
      height,
      transform: [{ translateX: x - measured.origin.x }, { translateY: y - measured.origin.y }],
    };
  });

  return (
    <View aria-hidden style={styles.ghostLayer}>
      <Animated.View testID="drop-light" style={[styles.light, lightStyle]} />
      <Animated.View style={[styles.ghostAnchor, chipStyle]}>
        <View style={[styles.chip, styles.ghost]}>
          <ChipFace {...faceOf(template, catalog, format)} />
        </View>
      </Animated.View>
    </View>
  );
};

export default DragGhost;
