import { createAnalytics } from '../../analytics/createAnalytics';
import { basicServices } from './basics';

export const phoneAnalytics = createAnalytics(basicServices.keyValueStore);
