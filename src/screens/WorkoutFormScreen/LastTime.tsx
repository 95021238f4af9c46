import type { FC } from 'react';
import { Text, View } from 'react-native';
import { Icon } from '../../components';
import { colors, layouts, typography } from '../../constants/theme';
import { useLocale, useToday } from '../../hooks';
import { joinDetails } from '../../utils/text';
import { describeEffort } from '../../workouts/describe';
import type { Workout } from '../../workouts/types';
import { styles } from './styles';

interface Props {
  workout: Workout | null;
}

const LastTime: FC<Props> = ({ workout }) => {
  const { t, format } = useLocale();
  const today = useToday();
  return (
    <View accessible style={styles.lastTime}>
      <Icon name={workout ? 'history' : 'flag-variant-outline'} color={colors.accentText} />
      <Text style={[typography.body, layouts.fill]}>
        {workout
          ? t('workoutForm.lastTime', {
              result: joinDetails(describeEffort(workout, format), format.shortDay(workout.date, today)),
            })
          : t('workoutForm.firstTime')}
      </Text>
    </View>
  );
};

export default LastTime;
