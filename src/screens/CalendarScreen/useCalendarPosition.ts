import { useCallback, useState } from 'react';
import { positionOfLink } from '../../calendar/position';
import type { CalendarView } from '../../calendar/types';
import { type Day, isWithin, nearestSupportedDay, periodRange } from '../../dates';
import { useLocale, useToday } from '../../hooks';
import type { TabParams } from '../../navigation/types';

interface Position {
  view: CalendarView;
  day: Day;
  showView(view: CalendarView): void;
  /** Shows the period around a day, in the same view. */
  showDay(day: Day): void;
  openDay(day: Day): void;
}

/** Kept in the screen, where a change costs less than in the navigator. Each arriving link sets it anew. */
export function useCalendarPosition(link: TabParams['Calendar']): Position {
  const today = useToday();
  const { weekStart } = useLocale().format;
  const [position, setPosition] = useState(() => positionOfLink(link));
  const [followedLink, setFollowedLink] = useState(link);
  if (link && link !== followedLink) {
    setFollowedLink(link);
    setPosition(positionOfLink(link));
  }

  const showDay = useCallback(
    (day: Day) => setPosition(({ view }) => ({ view, day: day === today ? null : nearestSupportedDay(day) })),
    [today],
  );
  const showView = useCallback(
    (view: CalendarView) =>
      setPosition(({ view: left, day }) => ({
        view,
        day: day && !isWithin(today, periodRange(left, day, weekStart)) ? day : null,
      })),
    [today, weekStart],
  );
  const openDay = useCallback(
    (day: Day) => {
      showView('day');
      showDay(day);
    },
    [showView, showDay],
  );

  return { view: position.view, day: position.day ?? today, showView, showDay, openDay };
}
