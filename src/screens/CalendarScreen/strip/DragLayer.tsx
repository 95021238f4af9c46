import { type FC, type PropsWithChildren, type RefObject, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { layouts } from '../../../constants/theme';
import { useCore } from '../../../hooks';
import type { Template } from '../../../templates/types';
import type { Catalog } from '../../../workouts/naming';
import { useApplyTemplate } from '../useApplyTemplate';
import { type Drag, DragContext } from './dragContext';
import DragGhost from './DragGhost';
import { type Box, type DropLayout, targetAt, targetsIn } from './dropTargets';

interface Props extends PropsWithChildren {
  /** The view that the days scroll inside. */
  viewport: RefObject<View | null>;
  catalog: Catalog;
}

const RETURN_SPRING = { duration: 220, dampingRatio: 0.85 };

const measure = ({ current: view }: RefObject<View | null>): Promise<Box> =>
  new Promise((resolve) => view?.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })));

/** Carries a template from the strip to a day. React draws once as it lifts and once as it lands. */
const DragLayer: FC<Props> = ({ viewport, catalog, children }) => {
  const { hapticTick } = useCore().services;
  const applyTemplate = useApplyTemplate();
  const layer = useRef<View>(null);
  const [lifted, setLifted] = useState<Template | null>(null);
  const finger = useSharedValue({ x: 0, y: 0 });
  const layout = useSharedValue<DropLayout | null>(null);

  const drag = useMemo((): Drag => {
    const zones: Drag['zones'] = new Map();
    const measureLayout = async (): Promise<DropLayout> => {
      const rows = [...zones];
      const [origin, visible, ...boxes] = await Promise.all([layer, viewport, ...zones.keys()].map(measure));
      return { origin, targets: rows.flatMap(([, days], index) => targetsIn(boxes[index], days, visible)) };
    };

    return {
      zones,
      finger,
      async lift(template) {
        hapticTick();
        setLifted(template);
        layout.set(await measureLayout());
      },
      async release(template, at, home) {
        const { origin, targets } = await measureLayout();
        const target = at && targetAt(targets, at.x, at.y);
        layout.set({ origin, targets: [] });
        if (target) {
          setLifted(null);
          applyTemplate(template, target.day);
        } else {
          finger.set(withSpring({ ...home }, RETURN_SPRING, (isHome) => isHome && scheduleOnRN(setLifted, null)));
        }
      },
    };
  }, [viewport, finger, layout, hapticTick, applyTemplate]);

  return (
    <View ref={layer} collapsable={false} style={layouts.fill}>
      <DragContext value={drag}>{children}</DragContext>
      {lifted && <DragGhost template={lifted} catalog={catalog} finger={finger} layout={layout} />}
    </View>
  );
};

export default DragLayer;
