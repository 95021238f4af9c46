import type { Day } from '../dates';

export const LINK_PREFIX = 'duskstride://';

/** "today" is resolved when the link is opened. */
export const dayLink = (day: Day | 'today'): string => `${LINK_PREFIX}day/${day}`;

export const sleepLink = (nightDate: Day): string => `${LINK_PREFIX}sleep/${nightDate}`;
