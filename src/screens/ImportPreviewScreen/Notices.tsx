import type { FC } from 'react';
import { Row, RowGroup, Section } from '../../components';
import { colors } from '../../constants/theme';
import { isLongWorkout, LONG_WORKOUT_MIN } from '../../csv/plan/planWorkouts';
import type { ImportPlan } from '../../csv/types';
import { useLocale } from '../../hooks';
import RowNumbers from './RowNumbers';

const LISTED = 12;

const listSome = (texts: readonly string[]): string =>
  texts.slice(0, LISTED).join(', ') + (texts.length > LISTED ? '…' : '');

interface Props {
  plan: ImportPlan;
}

const Notices: FC<Props> = ({ plan: { file, additions, longWorkoutRows, mergedRows } }) => {
  const { t, format } = useLocale();
  const created = (['activityTypes', 'indicators'] as const).filter((list) => additions[list].length > 0);
  const longDays = additions.workouts.filter(isLongWorkout).map(({ date }) => format.day(date, 'dayMonthYear'));
  if (longWorkoutRows.length + mergedRows.length + created.length === 0) {
    return null;
  }
  return (
    <Section title={t('historyImport.notices')}>
      <RowGroup>
        {longWorkoutRows.length > 0 && (
          <RowNumbers
            icon="timer-alert-outline"
            iconColor={colors.warning}
            label={t('historyImport.longWorkouts', { duration: format.duration(LONG_WORKOUT_MIN) })}
            detail={`${t('historyImport.longWorkoutsDetail')}\n${listSome(longDays)}`}
            rows={longWorkoutRows}
          />
        )}
        {created.map((list) => (
          <Row
            key={list}
            icon="plus-circle-outline"
            label={t(`historyImport.created.${list}`, { count: additions[list].length })}
            detail={listSome(additions[list].map(({ name }) => name))}
          />
        ))}
        {mergedRows.length > 0 && (
          <RowNumbers
            icon="call-merge"
            label={t(file.format.subject === 'workouts' ? 'historyImport.mergedSets' : 'historyImport.mergedSleeps')}
            rows={mergedRows}
          />
        )}
      </RowGroup>
    </Section>
  );
};

export default Notices;
