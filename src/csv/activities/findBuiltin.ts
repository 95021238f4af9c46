import { TRANSLATIONS } from '../../i18n/translations';
import { nameKey } from '../nameKey';
import { OTHER_NAMES } from './otherNames';

let idsByName: Map<string, string> | undefined;

/** Where two types share a name, English wins, then the other apps' names, then the remaining languages. */
function listNames(): Map<string, string> {
  const [english, ...translated] = Object.values(TRANSLATIONS).map(({ activityNames }) =>
    Object.entries(activityNames),
  );
  const foreign = Object.entries(OTHER_NAMES).flatMap(([id, names]) =>
    names.split(',').map((name) => [id, name.trim()]),
  );
  const names = [...english, ...foreign, ...translated.flat()].reverse();
  const byKey = new Map(names.map(([id, name]) => [nameKey(name), id]));
  // The usual spellings are listed too, which saves folding one for every row.
  return new Map([...byKey, ...names.map(([id, name]): [string, string] => [name, byKey.get(nameKey(name)) ?? id])]);
}

/** The id of the built-in type that goes by this name. */
export function findBuiltin(name: string): string | undefined {
  idsByName ??= listNames();
  return idsByName.get(name) ?? idsByName.get(nameKey(name));
}
