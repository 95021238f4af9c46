import type { FC } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { Text, View } from 'react-native';
import { Icon } from '../../components';
import { bandColors, colors } from '../../constants/theme';
import { useCore, useLocale } from '../../hooks';
import { NO_VALUE } from '../../i18n/createFormat';
import { bandOf, hasRatingStep } from '../../sleep/bands';
import { previewNight } from '../../sleep/nightForm';
import type { NightDraft, SleepEntry } from '../../sleep/types';
import { explainProblem } from '../../validation/problems';
import { styles } from './styles';

interface Props {
  control: Control<NightDraft, unknown, NightDraft>;
  edited: SleepEntry | null;
}

const IMPOSSIBLE = { fill: colors.card, text: colors.error };

const NightPreview: FC<Props> = ({ control, edited }) => {
  const { zone } = useCore().services.readClock();
  const { t, format } = useLocale();
  const [nightDate, bedtime, wakeTime, rating] = useWatch({
    control,
    name: ['nightDate', 'bedtime', 'wakeTime', 'rating'],
  });
  const { night, timesProblem } = previewNight({ nightDate, bedtime, wakeTime, rating }, zone, edited);

  const { fill, text: color } = timesProblem ? IMPOSSIBLE : bandColors[bandOf(night)];
  const isStepped = !timesProblem && hasRatingStep(night);
  const caption = timesProblem
    ? explainProblem(timesProblem, t, format)
    : t(isStepped ? 'sleepForm.ratingStep' : `bands.${bandOf(night)}`);

  return (
    <View accessible role="status" aria-live="polite" style={[styles.preview, { backgroundColor: fill }]}>
      <Text style={[styles.duration, { color }]}>
        {night.durationMin > 0 ? format.duration(night.durationMin) : NO_VALUE}
      </Text>
      <Text style={[styles.caption, { color }]}>
        {isStepped && <Icon name="arrow-down-bold" size={14} color={color} />} {caption}
      </Text>
    </View>
  );
};

export default NightPreview;
