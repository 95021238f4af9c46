import type { Conventions } from '../i18n/languages';
import { type Settings, SETTINGS_VERSION, settingsSchema } from './types';

export const defaultSettings = (phone: Conventions): Settings => ({
  schemaVersion: SETTINGS_VERSION,
  language: phone.language,
  bedtimeReminder: null,
  workoutLeadMin: 30,
  stepsEnabled: false,
  analyticsEnabled: true,
  weekStart: null,
  uses24Hours: null,
  distanceUnit: null,
});

/** One unreadable setting falls back to its default without losing the others. */
export function salvageSettings(stored: unknown, defaults: Settings): Settings {
  const entries = Object.entries(settingsSchema.shape).map(([name, field]) => {
    const parsed = field.safeParse(Object(stored)[name]);
    return [name, parsed.success ? parsed.data : defaults[name as keyof Settings]];
  });
  return Object.fromEntries(entries);
}

export const conventionsOf = (settings: Settings, phone: Conventions): Conventions => ({
  language: settings.language,
  weekStart: settings.weekStart ?? phone.weekStart,
  uses24Hours: settings.uses24Hours ?? phone.uses24Hours,
  distanceUnit: settings.distanceUnit ?? phone.distanceUnit,
});
