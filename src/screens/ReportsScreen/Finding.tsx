import type { FC } from 'react';
import { Text, View } from 'react-native';
import { BarRow } from '../../components/charts';
import { colors, typography } from '../../constants/theme';
import { useLocale } from '../../hooks';
import { NO_VALUE } from '../../i18n/createFormat';
import { LATE_WORKOUT_MIN, SHORT_NIGHT_MIN } from '../../reports/comparisons';
import { MIN_GROUP_SIZE } from '../../reports/statistics';
import type { Comparison, Question } from '../../reports/types';
import { joinDetails } from '../../utils/text';
import { styles } from './styles';

interface Props {
  question: Question;
  comparison: Comparison;
}

const GROUP_NAMES = {
  trainingRate: ['shortNight', 'otherNight'],
  trainingLength: ['shortNight', 'otherNight'],
  sleepAfterTraining: ['trainingDay', 'restDay'],
  sleepAfterLateTraining: ['lateWorkout', 'earlyWorkout'],
} as const;

/** A sentence above a pair of bars. Only a clear difference gets colour. */
const Finding: FC<Props> = ({ question, comparison: { groups, verdict } }) => {
  const { t, format } = useLocale();
  const isClear = verdict === 'more' || verdict === 'less';
  const isRate = question === 'trainingRate';
  const fullBar = isRate ? 1 : Math.max(...groups.map(({ mean }) => mean ?? 0));
  const show = isRate ? format.percent : format.duration;
  const limits = { short: format.duration(SHORT_NIGHT_MIN), late: format.duration(LATE_WORKOUT_MIN) };

  return (
    <View style={styles.finding}>
      <Text role="heading" style={typography.caption}>
        {t(`sleepAndTraining.${question}.title`)}
      </Text>
      <Text style={styles.verdict}>
        {isClear ? t(`sleepAndTraining.${question}.${verdict}`) : t(`sleepAndTraining.${verdict}`)}
      </Text>
      {groups.map(({ count, mean }, index) => (
        <BarRow
          key={index}
          label={t(`sleepAndTraining.groups.${GROUP_NAMES[question][index]}`, limits)}
          detail={joinDetails(
            t(question === 'trainingLength' ? 'sleepAndTraining.trainingDayCount' : 'common.nightCount', { count }),
            mean === null && t('sleepAndTraining.moreNeeded', { count: MIN_GROUP_SIZE - count }),
          )}
          figure={mean === null ? NO_VALUE : show(mean)}
          share={mean === null ? 0 : mean / fullBar}
          color={isClear ? colors.accent : colors.faintText}
        />
      ))}
    </View>
  );
};

export default Finding;
