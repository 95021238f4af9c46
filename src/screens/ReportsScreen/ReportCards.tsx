import { memo } from 'react';
import type { Report, ReportPeriod } from '../../reports/types';
import ActivityShares from './ActivityShares';
import BandShares from './BandShares';
import MonthTrend, { TREND_NAMES } from './MonthTrend';
import SleepAndTrainingCard from './SleepAndTrainingCard';
import YearPicture from './YearPicture';

interface Props {
  report: Report;
  onOpen: (period: ReportPeriod) => void;
}

const ReportCards = ({ report, onOpen }: Props) => {
  const { unit, figures, months, activities, nightsByBand, sleepAndTraining } = report;
  const hasNights = figures.averageNightMin !== null;
  return (
    <>
      {unit === 'year' && hasNights && <YearPicture report={report} />}
      {unit === 'year' &&
        TREND_NAMES.map((name) => (
          <MonthTrend key={name} name={name} months={months} onOpen={(day) => onOpen({ unit: 'month', day })} />
        ))}
      {sleepAndTraining && <SleepAndTrainingCard unit={unit} relation={sleepAndTraining} />}
      {activities.length > 0 && <ActivityShares activities={activities} />}
      {hasNights && <BandShares nightsByBand={nightsByBand} />}
    </>
  );
};

export default memo(ReportCards);
