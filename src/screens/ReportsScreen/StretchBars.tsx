import { memo } from 'react';
import { Path } from 'react-native-svg';
import { boxesPath } from '../../components/charts';
import { colors } from '../../constants/theme';
import type { Stretch } from '../../reports/types';
import BandMarks from './BandMarks';
import type { StretchLayout } from './stretchLayout';

interface Props {
  stretches: readonly Stretch[];
  layout: StretchLayout;
}

const RADIUS = 4;
const SIDE_GAP_SHARE = 0.15;

const StretchBars = ({ stretches, layout }: Props) => {
  const columns = stretches.map((stretch) => {
    const slot = layout.slotOf(stretch);
    const gap = slot.width * SIDE_GAP_SHARE;
    return { ...stretch, sides: { x: slot.x + gap, width: slot.width - 2 * gap } };
  });
  const training = columns.flatMap(({ sides, trainingMin }) =>
    trainingMin > 0 ? { ...sides, ...layout.trainingDrop(trainingMin) } : [],
  );
  return (
    <>
      <BandMarks
        radius={RADIUS}
        boxesOf={(band) =>
          columns.flatMap(({ sides, night }) =>
            night?.band === band ? { ...sides, ...layout.nightRise(night.minutes) } : [],
          )
        }
      />
      <Path d={boxesPath(training, RADIUS)} fill={colors.accent} />
    </>
  );
};

export default memo(StretchBars);
