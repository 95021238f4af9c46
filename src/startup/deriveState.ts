import { shallow } from 'zustand/vanilla/shallow';
import { todayAt } from '../dates';
import { createFormat } from '../i18n/createFormat';
import { createTranslator } from '../i18n/createTranslator';
import type { Services } from '../services/types';
import { conventionsOf } from '../settings/rules';
import type { Settings } from '../settings/types';
import type { CoreState } from './types';

/** Keeps the previous translator and format while they still apply, since new ones redraw every screen. */
export function deriveState(services: Services, settings: Settings, previous?: CoreState): CoreState {
  const conventions = conventionsOf(settings, services.readPhoneConventions());
  const today = todayAt(services.readClock());
  if (previous && shallow(previous.format, { ...previous.format, ...conventions })) {
    return { ...previous, settings, today };
  }
  const t = createTranslator(conventions.language);
  return { settings, today, t, format: createFormat(conventions, t) };
}
