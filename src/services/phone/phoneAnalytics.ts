import type { Analytics } from '../../analytics/types';

export const phoneAnalytics = {} as Analytics;
