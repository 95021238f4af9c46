import type { Language } from '../i18n/languages';
import type { Translate } from '../i18n/translations';
import { foldText } from '../utils/text';
import { activityName } from './activityName';
import type { ActivityType } from './types';

/** The types whose name holds the query, each under its shown name: those that start with it first, then A to Z. */
export function searchActivityTypes(
  types: Iterable<ActivityType>,
  query: string,
  t: Translate,
  language: Language,
): ActivityType[] {
  const wanted = foldText(query);
  const alphabet = new Intl.Collator(language);
  return Array.from(types, (type) => ({ ...type, name: activityName(type, t) }))
    .map((type) => ({ type, place: Math.sign(foldText(type.name).indexOf(wanted)) }))
    .filter(({ place }) => place >= 0)
    .sort((one, other) => one.place - other.place || alphabet.compare(one.type.name, other.type.name))
    .map(({ type }) => type);
}
