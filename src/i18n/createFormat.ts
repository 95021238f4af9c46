import { format as formatDate } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { ptBR } from 'date-fns/locale/pt-BR';
import { ru } from 'date-fns/locale/ru';
import { type Day, type DayRange, dayToDate, isWithin, monthRange, type TimeOfDay, yearOf } from '../dates';
import { fromKm } from '../utils/distance';
import type { DecimalMark } from '../utils/readNumber';
import type { Conventions, Language } from './languages';
import { type Translate, TRANSLATIONS } from './translations';

const DATE_LOCALES: Record<Language, Locale> = { en: enUS, ru, es, fr, de, it, pt: ptBR };

export type DayStyle = keyof typeof TRANSLATIONS.en.datePatterns;

/** Shown where there is no data, so that it never reads as zero. */
export const NO_VALUE = '—';

/** Every date, number and duration that the user sees comes from here. */
export interface Format extends Conventions {
  decimalMark: DecimalMark;
  /** "1,204.5" */
  number(value: number, maxFractionDigits?: number): string;
  /** For a field: every digit and no grouping, so it reads back as the same number. */
  editableNumber(value: number): string;
  /** 0.55 gives "55%". */
  percent(share: number): string;
  /** "7 h 30 min" */
  duration(minutes: number): string;
  /** ["7 h", "30 min"]; a part that is zero is left out. */
  durationParts(minutes: number): string[];
  /** 90 gives "1.5 h". */
  hours(minutes: number): string;
  /** In the user's unit. */
  distance(km: number, maxFractionDigits?: number): string;
  time(time: TimeOfDay): string;
  /** For the middle of a sentence. */
  day(day: Day, style: DayStyle): string;
  /** Starts with a capital in every language. */
  heading(day: Day, style: DayStyle): string;
  /** "23 Mar", with the year when it is not today's. */
  shortDay(day: Day, today: Day): string;
  /** "22–28 Mar 2027", "29 Mar – 4 Apr 2027" */
  range(range: DayRange): string;
}

function remember<Value>(compute: (key: number) => Value): (key: number) => Value {
  const values: Value[] = [];
  return (key) => (values[key] ??= compute(key));
}

export function createFormat(conventions: Conventions, t: Translate): Format {
  const { language, uses24Hours, distanceUnit } = conventions;
  const numberFormat = remember((digits) => new Intl.NumberFormat(language, { maximumFractionDigits: digits }));
  // Units come from the translations: Intl's unit style converts the value on iOS.
  const number: Format['number'] = (value, maxFractionDigits = 2) => numberFormat(maxFractionDigits).format(value);
  const decimalMark = number(0.5).includes(',') ? ',' : '.';

  // A month of tiles asks for the same few strings at every switch.
  const hoursPart = remember((hours) => t('units.hours', { value: number(hours) }));
  const minutesPart = remember((minutes) => t('units.minutes', { value: number(minutes) }));
  const durationParts: Format['durationParts'] = (exactMinutes) => {
    const total = Math.round(exactMinutes);
    const [hours, minutes] = [Math.floor(total / 60), total % 60];
    if (hours === 0) {
      return [minutesPart(minutes)];
    }
    return minutes === 0 ? [hoursPart(hours)] : [hoursPart(hours), minutesPart(minutes)];
  };

  const day: Format['day'] = (date, style) =>
    formatDate(dayToDate(date), TRANSLATIONS[language].datePatterns[style], { locale: DATE_LOCALES[language] });
  const shortDay: Format['shortDay'] = (date, today) =>
    day(date, yearOf(date) === yearOf(today) ? 'dayMonth' : 'dayMonthYear');

  return {
    ...conventions,
    decimalMark,
    number,
    editableNumber: (value) => String(value).replace('.', decimalMark),
    percent: (share) => t('units.percent', { value: number(share * 100, 0) }),
    durationParts,
    duration: (minutes) => durationParts(minutes).join(' '),
    // Two digits under an hour, so that a few minutes never read as "0 h".
    hours: (minutes) => t('units.hours', { value: number(minutes / 60, minutes < 60 ? 2 : 1) }),
    distance: (km, maxFractionDigits) =>
      t(`units.${distanceUnit}`, { value: number(fromKm(km, distanceUnit), maxFractionDigits) }),
    time(time) {
      if (uses24Hours) {
        return time;
      }
      const hour = Number(time.slice(0, 2));
      return t(hour < 12 ? 'units.beforeNoon' : 'units.afterNoon', { time: `${hour % 12 || 12}${time.slice(2)}` });
    },
    day,
    heading: (date, style) => day(date, style).replace(/^./, (letter) => letter.toUpperCase()),
    shortDay,
    range({ from, to }) {
      const start = isWithin(from, monthRange(to)) ? `${day(from, 'dayOfMonth')}–` : `${shortDay(from, to)} – `;
      return (from === to ? '' : start) + day(to, 'dayMonthYear');
    },
  };
}
