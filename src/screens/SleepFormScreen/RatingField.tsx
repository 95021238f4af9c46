import type { FC } from 'react';
import { View } from 'react-native';
import { Field, Star, Tappable } from '../../components';
import { useLocale } from '../../hooks';
import { MAX_RATING, RATINGS } from '../../sleep/types';
import { styles } from './styles';

interface Props {
  rating: number | null;
  onChange: (rating: number | null) => void;
}

/** Tapping the chosen star again clears the rating. */
const RatingField: FC<Props> = ({ rating, onChange }) => {
  const { t } = useLocale();
  return (
    <Field label={t('sleepForm.rating')}>
      <View role="radiogroup" aria-label={t('sleepForm.rating')} style={styles.stars}>
        {RATINGS.map((stars) => (
          <Tappable
            key={stars}
            role="radio"
            aria-checked={stars === rating}
            aria-label={t('sleepForm.rated', { rating: stars, highest: MAX_RATING })}
            onPress={() => onChange(stars === rating ? null : stars)}
            style={styles.star}
          >
            <Star isLit={stars <= (rating ?? 0)} size={32} />
          </Tappable>
        ))}
      </View>
    </Field>
  );
};

export default RatingField;
