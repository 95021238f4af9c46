import { type FC, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Tappable } from '../../../components';
import { useLocale } from '../../../hooks';
import type { Template } from '../../../templates/types';
import type { Catalog } from '../../../workouts/naming';
import ChipFace, { faceOf } from './ChipFace';
import { useDrag } from './dragContext';
import { styles } from './styles';

interface Props {
  template: Template;
  catalog: Catalog;
  onTap: (template: Template) => void;
}

const PULL_DISTANCE = 10;
const HOLD_MS = 300;

/** It lifts when pulled out of the strip or held still. A sideways move scrolls the strip. */
const TemplateChip: FC<Props> = ({ template, catalog, onTap }) => {
  const { t, format } = useLocale();
  const { finger, lift, release } = useDrag();
  const home = useSharedValue({ x: 0, y: 0 });

  const gesture = useMemo(() => {
    const carry = (): PanGesture =>
      Gesture.Pan()
        .onBegin(({ absoluteX: x, absoluteY: y }) => home.set({ x, y }))
        .onStart(({ absoluteX: x, absoluteY: y }) => {
          finger.set({ x, y });
          scheduleOnRN(lift, template);
        })
        .onUpdate(({ absoluteX: x, absoluteY: y }) => finger.set({ x, y }))
        .onEnd(({ absoluteX: x, absoluteY: y }, isDropped) =>
          scheduleOnRN(release, template, isDropped ? { x, y } : null, home.get()),
        );
    return Gesture.Race(
      carry().activeOffsetY([-PULL_DISTANCE, PULL_DISTANCE]),
      carry().activateAfterLongPress(HOLD_MS),
    );
  }, [template, finger, home, lift, release]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-x">
      <View collapsable={false}>
        <Tappable
          testID={`template-${template.id}`}
          accessibilityHint={t('templates.chipHint')}
          onPress={() => onTap(template)}
          // A hold has lifted the chip, so letting go of it is no tap.
          delayLongPress={HOLD_MS}
          onLongPress={() => undefined}
          style={styles.chip}
        >
          <ChipFace {...faceOf(template, catalog, format)} />
        </Tappable>
      </View>
    </GestureDetector>
  );
};

export default TemplateChip;
