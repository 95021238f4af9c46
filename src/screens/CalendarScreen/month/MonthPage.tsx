import { memo, useDeferredValue } from 'react';
import { monthRange } from '../../../dates';
import type { PageProps } from '../types';
import { useCalendarDays } from '../useCalendarDays';
import MonthGrid from './MonthGrid';

const MonthPage = ({ start, mode, context, isInView }: PageProps) => {
  const days = useCalendarDays(monthRange(start), mode);
  // A waiting month is drawn when React has time, so that it never holds up the one in view.
  const unhurriedDays = useDeferredValue(days);
  const unhurriedContext = useDeferredValue(context);
  const shownDays = isInView ? days : unhurriedDays;
  return shownDays ? (
    <MonthGrid
      days={shownDays}
      mode={mode}
      context={isInView ? context : unhurriedContext}
      isInView={isInView && shownDays[0].date === start}
    />
  ) : null;
};

export default memo(MonthPage);
