import type { FC } from 'react';
import { Text } from 'react-native';
import { Card } from '../../components';
import { typography } from '../../constants/theme';
import { useLocale } from '../../hooks';
import { WIDENED_DAYS } from '../../reports/periods';
import { QUESTIONS, type Report, type SleepAndTraining } from '../../reports/types';
import Finding from './Finding';
import StretchChart from './StretchChart';
import { styles } from './styles';

interface Props {
  unit: Report['unit'];
  relation: SleepAndTraining;
}

const SleepAndTrainingCard: FC<Props> = ({ unit, relation }) => {
  const { t, format } = useLocale();
  return (
    <Card title={t('sleepAndTraining.title')}>
      {relation.isWidened && (
        <Text style={typography.detail}>
          {t('sleepAndTraining.widened', { days: WIDENED_DAYS, end: format.day(relation.range.to, 'dayMonthYear') })}
        </Text>
      )}
      <StretchChart unit={unit} relation={relation} />
      {QUESTIONS.map((question) => (
        <Finding key={question} question={question} comparison={relation.comparisons[question]} />
      ))}
      <Text style={styles.footnote}>{t('sleepAndTraining.caveat')}</Text>
    </Card>
  );
};

export default SleepAndTrainingCard;
