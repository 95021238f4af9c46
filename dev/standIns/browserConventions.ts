import type { Weekday } from '../../src/dates';
import type { Conventions } from '../../src/i18n/languages';
import { basicServices } from '../../src/services/phone/basics';

type LocaleWithWeeks = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** A browser has no settings for the week and the clock, so they follow its locale. Distances stay in km. */
export function readBrowserConventions(): Conventions {
  const locale: LocaleWithWeeks = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale);
  return {
    ...basicServices.readPhoneConventions(),
    weekStart: ((locale.getWeekInfo?.().firstDay ?? 1) % 7) as Weekday,
    uses24Hours: !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12,
  };
}
