import { memo } from 'react';
import { activityName } from '../../activities/activityName';
import { Row, RowGroup, Section } from '../../components';
import { countAdded, dayOfRecord } from '../../csv/summary';
import type { ImportPlan } from '../../csv/types';
import { type Day, timeOf } from '../../dates';
import { useCatalog, useLocale, useStoredData } from '../../hooks';
import { showValue } from '../../indicators/showValue';
import { indicatorTable } from '../../indicators/storage';
import { joinDetails } from '../../utils/text';

const SHOWN = 3;

const latestOf = <Item extends Parameters<typeof dayOfRecord>[0]>(records: readonly Item[]): Item[] =>
  [...records].sort((one, other) => Date.parse(dayOfRecord(other)) - Date.parse(dayOfRecord(one))).slice(0, SHOWN);

interface Props {
  plan: ImportPlan;
}

/** A few records as they will be stored, so that a wrong unit or date order shows before it is confirmed. */
const LatestRecords = ({ plan }: Props) => {
  const { t, format } = useLocale();
  const { additions } = plan;
  const types = [...(useCatalog()?.activityTypes.values() ?? []), ...additions.activityTypes];
  const indicators = [...(useStoredData(['indicators'], indicatorTable.select) ?? []), ...additions.indicators];
  const showDay = (day: Day): string => format.day(day, 'dayMonthYear');
  if (countAdded(plan) === 0) {
    return null;
  }
  return (
    <Section title={t('historyImport.latest')}>
      <RowGroup>
        {latestOf(additions.sleepEntries).map(({ id, nightDate, bedtime, wakeTime, durationMin }) => (
          <Row
            key={id}
            label={format.duration(durationMin)}
            value={showDay(nightDate)}
            detail={`${format.time(timeOf(bedtime))} – ${format.time(timeOf(wakeTime))}`}
          />
        ))}
        {latestOf(additions.workouts).map(({ id, activityTypeId, date, startTime, durationMin, distanceKm }) => {
          const type = types.find((candidate) => candidate.id === activityTypeId);
          const distance = distanceKm !== null && format.distance(distanceKm);
          return (
            <Row
              key={id}
              label={type ? activityName(type, t) : t('common.workout')}
              value={showDay(date)}
              detail={joinDetails(startTime && format.time(startTime), format.duration(durationMin), distance)}
            />
          );
        })}
        {latestOf(additions.indicatorValues).map(({ id, indicatorId, date, value }) => {
          const { name, unit = '' } = indicators.find((candidate) => candidate.id === indicatorId) ?? {};
          return <Row key={id} label={showValue(value, unit, format)} value={showDay(date)} detail={name} />;
        })}
      </RowGroup>
    </Section>
  );
};

export default memo(LatestRecords);
