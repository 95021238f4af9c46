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

  const show = useCallback(
    (view: CalendarView, day: Day) =>
      setPosition({ view, day: isWithin(today, periodRange(view, day, weekStart)) ? null : nearestSupportedDay(day) }),
    [today, weekStart],
  );
  const showDay = (day: Day): void => show(position.view, day);
  const showView = (view: CalendarView): void => setPosition({ ...position, view });
  const openDay = useCallback((day: Day) => show('day', day), [show]);

  return { view: position.view, day: position.day ?? today, showView, showDay, openDay };
}
