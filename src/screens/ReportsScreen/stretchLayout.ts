import { type Box, dayScale, dayWidth } from '../../components/charts';
import type { DayRange } from '../../dates';
import type { SleepAndTraining } from '../../reports/types';

const NIGHTS_HEIGHT = 96;
const TRAINING_TOP = NIGHTS_HEIGHT + 4;
const TRAINING_HEIGHT = 48;
export const CHART_HEIGHT = TRAINING_TOP + TRAINING_HEIGHT + 2;

const NIGHT_LEVELS_MIN = [240, 480, 720, 960];
const LEAST_NIGHT_SCALE_MIN = 540;

type Rise = Pick<Box, 'y' | 'height'>;

export interface StretchLayout {
  levels: { y: number; minutes: number }[];
  slotOf: (days: DayRange) => Pick<Box, 'x' | 'width'>;
  nightRise: (minutes: number) => Rise;
  trainingDrop: (minutes: number) => Rise;
}

export function layOutStretches({ range, figures, stretches }: SleepAndTraining, width: number): StretchLayout {
  const nightScaleMin = Math.max(LEAST_NIGHT_SCALE_MIN, ...stretches.map(({ night }) => night?.minutes ?? 0));
  const trainingScaleMin = 60 * Math.max(1, ...stretches.map(({ trainingMin }) => Math.ceil(trainingMin / 60)));

  const nightRise = (minutes: number): Rise => {
    const height = (minutes / nightScaleMin) * NIGHTS_HEIGHT;
    return { y: NIGHTS_HEIGHT - height, height };
  };

  return {
    levels: [
      ...NIGHT_LEVELS_MIN.filter((minutes) => minutes < nightScaleMin).map((minutes) => ({
        y: nightRise(minutes).y,
        minutes,
      })),
      { y: (NIGHTS_HEIGHT + TRAINING_TOP) / 2, minutes: 0 },
      ...(figures.minutes ? [{ y: TRAINING_TOP + TRAINING_HEIGHT, minutes: trainingScaleMin }] : []),
    ],
    slotOf({ from, to }) {
      const [left, right] = [from, to].map(dayScale(range, width));
      const step = dayWidth(range, width);
      return { x: left - step / 2, width: right - left + step };
    },
    nightRise,
    trainingDrop: (minutes) => ({
      y: TRAINING_TOP,
      height: Math.max(2, (minutes / trainingScaleMin) * TRAINING_HEIGHT),
    }),
  };
}
