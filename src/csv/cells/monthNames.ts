import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { nl } from 'date-fns/locale/nl';
import { pl } from 'date-fns/locale/pl';
import { ptBR } from 'date-fns/locale/pt-BR';
import { ru } from 'date-fns/locale/ru';
import { tr } from 'date-fns/locale/tr';
import { format } from 'date-fns/format';
import { nameKey } from '../nameKey';

let months: Map<string, number | null> | undefined;

/** Systems shorten names in their own ways ("Sep", "Sept."), so any start that fits one month alone counts. */
function listMonths(): Map<string, number | null> {
  const found = new Map<string, number | null>([['mrz', 3]]);
  for (const locale of [enUS, ru, es, fr, de, it, ptBR, nl, pl, tr]) {
    for (let month = 1; month <= 12; month++) {
      const names = format(new Date(2000, month - 1, 15), 'MMM MMMM LLLL', { locale });
      for (const name of names.split(' ').map(nameKey)) {
        for (let length = 3; length <= name.length; length++) {
          const start = name.slice(0, length);
          found.set(start, found.has(start) && found.get(start) !== month ? null : month);
        }
      }
    }
  }
  return found;
}

/** 1 to 12, or null for another word. */
export function monthOfName(word: string): number | null {
  months ??= listMonths();
  return months.get(word.toLowerCase()) ?? months.get(nameKey(word)) ?? null;
}
