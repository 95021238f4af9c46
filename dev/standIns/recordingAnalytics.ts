import type { Analytics } from '../../src/analytics/types';

export const createRecordingAnalytics = (): Analytics => ({ track: () => undefined });
