import type { TFunction } from 'i18next';
import type { Language } from './languages';
import de from './locales/de';
import en from './locales/en';
import es from './locales/es';
import fr from './locales/fr';
import it from './locales/it';
import pt from './locales/pt';
import ru from './locales/ru';

export const TRANSLATIONS = { en, ru, es, fr, de, it, pt } satisfies Record<Language, object>;

export type Translate = TFunction;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
