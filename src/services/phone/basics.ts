import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { momentIn, type Weekday } from '../../dates';
import { type Language, LANGUAGES } from '../../i18n/languages';
import type { Services } from '../types';

type Basics = Pick<Services, 'connectDatabase' | 'keyValueStore' | 'readClock' | 'readPhoneConventions' | 'createId'>;

const isOurLanguage = (code: string | null): code is Language => LANGUAGES.includes(code as Language);

/** The services whose libraries need nothing that only a phone has, so the preview runs on them too. */
export const basicServices: Basics = {
  connectDatabase: () => openDatabaseAsync('duskstride.db'),
  keyValueStore: AsyncStorage,
  createId: randomUUID,
  readClock: () => momentIn(getCalendars()[0].timeZone, Date.now()),
  readPhoneConventions() {
    const locales = getLocales();
    const [{ firstWeekday, uses24hourClock }] = getCalendars();
    return {
      language: locales.map((locale) => locale.languageCode).find(isOurLanguage) ?? 'en',
      // The library counts from Sunday as 1.
      weekStart: ((firstWeekday ?? 2) - 1) as Weekday,
      uses24Hours: uses24hourClock ?? true,
      distanceUnit: ['us', 'uk'].includes(locales[0].measurementSystem ?? 'metric') ? 'mi' : 'km',
    };
  },
};
