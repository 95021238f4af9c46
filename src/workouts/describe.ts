import type { Format } from '../i18n/createFormat';
import { joinDetails } from '../utils/text';
import type { Effort } from './types';

/** "30 min · 5 km" */
export const describeEffort = ({ durationMin, distanceKm }: Effort, format: Format): string =>
  joinDetails(format.duration(durationMin), distanceKm !== null && format.distance(distanceKm));
