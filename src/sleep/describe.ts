import type { Format } from '../i18n/createFormat';
import type { Translate } from '../i18n/translations';
import { type Band, BAND_FLOORS, BANDS } from './bands';
import type { SleepTimes } from './types';

/** "23:15 – 06:45" */
export const describeTimes = ({ bedtime, wakeTime }: SleepTimes, format: Format): string =>
  `${format.time(bedtime)} – ${format.time(wakeTime)}`;

/** "< 5 h", "5–6 h" or "8 h +" */
export function describeBand(band: Band, t: Translate): string {
  const next = BANDS.at(BANDS.indexOf(band) + 1);
  const from = BAND_FLOORS[band] / 60;
  if (!next) {
    return `${t('units.hours', { value: from })} +`;
  }
  return t('units.hours', { value: `${from === 0 ? '< ' : `${from}–`}${BAND_FLOORS[next] / 60}` });
}
