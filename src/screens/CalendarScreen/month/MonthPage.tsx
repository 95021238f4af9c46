import { memo, useDeferredValue } from 'react';
import { gridRange, monthOfGrid } from '../../../calendar/monthGrid';
import { InView } from '../inView';
import type { PageProps } from '../types';
import { useCalendarDays } from '../useCalendarDays';
import MonthGrid from './MonthGrid';

const MonthPage = ({ start, mode, context, isInView }: PageProps) => {
  const days = useCalendarDays(gridRange(start, context.format.weekStart), mode);
  // What cannot be seen is drawn when React has time, so that it never holds up the month in view.
  const unhurried = { days: useDeferredValue(days), mode: useDeferredValue(mode), context: useDeferredValue(context) };
  const shown = isInView ? { days, mode, context } : unhurried;

  return (
    shown.days && (
      <InView value={isInView && monthOfGrid(shown.days).from === start}>
        <MonthGrid days={shown.days} mode={shown.mode} context={shown.context} />
      </InView>
    )
  );
};

export default memo(MonthPage);
