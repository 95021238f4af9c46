import { type FC, useContext } from 'react';
import type { CalendarMode, CalendarView } from '../../calendar/types';
import { type Day, periodRange, shiftPeriod } from '../../dates';
import DayPage from './day/DayPage';
import { InView } from './inView';
import Legend from './month/Legend';
import MonthPage from './month/MonthPage';
import WeekdayNames from './month/WeekdayNames';
import Pager from './Pager';
import type { CalendarContext, Room } from './types';
import WeekPage from './week/WeekPage';

interface Props {
  view: CalendarView;
  day: Day;
  mode: CalendarMode;
  context: CalendarContext;
  onChange: (day: Day) => void;
}

const PAGES = { month: MonthPage, week: WeekPage, day: DayPage };

/** Beyond this height, a month's tiles would look stretched. */
const TALLEST_MONTH: Record<Room, number> = { narrow: 440, regular: 470, wide: 680 };

/** The period in view, with the one before and the one after ready to be swiped in. */
const PeriodView: FC<Props> = ({ view, day, mode, context, onChange }) => {
  const isScreenInView = useContext(InView);
  const Page = PAGES[view];
  const { from } = periodRange(view, day, context.format.weekStart);
  return (
    <>
      {view === 'month' && <WeekdayNames />}
      <Pager
        pages={[shiftPeriod(view, from, -1), from, shiftPeriod(view, from, 1)]}
        maxHeight={view === 'month' ? TALLEST_MONTH[context.room] : undefined}
        onSwipe={(step) => onChange(shiftPeriod(view, day, step))}
        renderPage={(start, isSwiping) => (
          <Page
            start={start}
            mode={mode}
            context={context}
            isInView={isScreenInView && start === from}
            // A month takes too long to draw once a swipe has begun.
            isDrawn={view === 'month' || start === from || isSwiping}
          />
        )}
      />
      {view === 'month' && <Legend mode={mode} />}
    </>
  );
};

export default PeriodView;
