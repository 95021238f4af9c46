import { useNavigation } from '@react-navigation/native';
import type { FC } from 'react';
import { View } from 'react-native';
import { describeNight } from '../../../calendar/describeDay';
import { EntryCard, Star, SwipeToDelete } from '../../../components';
import { bandColors, layouts } from '../../../constants/theme';
import { useAttempt, useDeleteNight, useLocale } from '../../../hooks';
import { bandOf } from '../../../sleep/bands';
import { timesOf } from '../../../sleep/buildNight';
import { describeTimes } from '../../../sleep/describe';
import { MAX_RATING, RATINGS, type SleepEntry } from '../../../sleep/types';
import { joinDetails } from '../../../utils/text';

interface Props {
  night: SleepEntry;
  isInBadStreak: boolean;
}

const NightCard: FC<Props> = ({ night, isInBadStreak }) => {
  const { rating, note } = night;
  const { navigate } = useNavigation();
  const { t, format } = useLocale();
  const attempt = useAttempt();
  const deleteNight = useDeleteNight();
  const details = joinDetails(describeTimes(timesOf(night), format), isInBadStreak && t('calendar.badStreak'));
  const spokenRating = rating !== null && t('sleepForm.rated', { rating, highest: MAX_RATING });

  return (
    <SwipeToDelete onDelete={() => attempt(() => deleteNight(night))}>
      <EntryCard
        icon="weather-night"
        title={format.duration(night.durationMin)}
        details={details}
        note={note}
        stripe={bandColors[bandOf(night)].fill}
        spokenLabel={joinDetails(describeNight(night, { t, format }), details, spokenRating, note)}
        onPress={() => navigate('SleepForm', { date: night.nightDate })}
        accessory={
          rating !== null && (
            <View style={layouts.row}>
              {RATINGS.map((stars) => (
                <Star key={stars} isLit={stars <= rating} size={15} />
              ))}
            </View>
          )
        }
      />
    </SwipeToDelete>
  );
};

export default NightCard;
