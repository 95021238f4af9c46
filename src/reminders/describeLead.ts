import type { Format } from '../i18n/createFormat';
import type { Translate } from '../i18n/translations';

/** "30 min before" */
export const describeLead = (minutes: number, t: Translate, format: Format): string =>
  minutes === 0 ? t('reminders.atStart') : t('reminders.before', { duration: format.duration(minutes) });
