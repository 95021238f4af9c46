import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import type { CalendarMode } from '../../../calendar/types';
import { Icon } from '../../../components';
import { bandColors, colors, COMPACT_FONT_SCALE, typography } from '../../../constants/theme';
import { useLocale } from '../../../hooks';
import { BANDS } from '../../../sleep/bands';
import { describeBand } from '../../../sleep/describe';
import WorkoutMark from '../tile/WorkoutMark';
import { styles } from './styles';

interface Props {
  mode: CalendarMode;
}

type Key = [label: string, sample: ReactElement];

const Legend = ({ mode }: Props) => {
  const { t } = useLocale();
  const sleepKeys: Key[] = [
    ...BANDS.map((band): Key => [
      describeBand(band, t),
      <View style={[styles.swatch, { backgroundColor: bandColors[band].fill }]} />,
    ]),
    [t('calendar.badStreak'), <View style={[styles.swatch, styles.streakSwatch]} />],
    [t('calendar.lowRating'), <Icon name="arrow-down-bold" size={13} color={colors.secondaryText} />],
  ];
  const states = { sleep: [], combined: ['planned', 'missed'], workouts: ['done', 'planned', 'missed'] } as const;
  const workoutKeys = states[mode].map((state): Key => [
    t(`workoutStates.${state}`),
    <WorkoutMark icon="run" state={state} style={styles.markSwatch} />,
  ]);

  return (
    <View aria-hidden style={styles.legend}>
      {[...(mode === 'workouts' ? [] : sleepKeys), ...workoutKeys].map(([label, sample]) => (
        <View key={label} style={styles.key}>
          {sample}
          <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={typography.caption}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
};

export default memo(Legend);
