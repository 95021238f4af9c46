import type { FC } from 'react';
import { View } from 'react-native';
import { RadioRow, RowGroup, Section, SegmentedControl } from '../../components';
import type { Answers } from '../../csv/cells/types';
import type { ImportPlan } from '../../csv/types';
import { useLocale } from '../../hooks';
import { DISTANCE_UNITS } from '../../utils/distance';

interface Props {
  plan: ImportPlan;
  onAnswer: (changes: Partial<Answers>) => void;
}

const OpenQuestions: FC<Props> = ({ plan: { questions, answers }, onAnswer }) => {
  const { t, format } = useLocale();
  const { dateOrder } = questions;
  const dateQuestion = t('historyImport.whichDate', { example: dateOrder?.example });
  return (
    <>
      {questions.distanceUnit && (
        <Section title={t('historyImport.whichUnit')}>
          <SegmentedControl
            label={t('historyImport.whichUnit')}
            options={DISTANCE_UNITS.map((value) => ({ value, label: t(`settings.distanceUnits.${value}`) }))}
            value={answers.distanceUnit}
            onChange={(distanceUnit) => onAnswer({ distanceUnit })}
          />
        </Section>
      )}
      {dateOrder && (
        <Section title={dateQuestion}>
          <View role="radiogroup" aria-label={dateQuestion}>
            <RowGroup>
              {dateOrder.meanings.map(({ order, day }) => (
                <RadioRow
                  key={order}
                  label={format.day(day, 'dayMonthYear')}
                  detail={t(`historyImport.orders.${order}`)}
                  isSelected={order === dateOrder.chosen}
                  onPress={() => onAnswer({ dateOrder: order })}
                />
              ))}
            </RowGroup>
          </View>
        </Section>
      )}
    </>
  );
};

export default OpenQuestions;
