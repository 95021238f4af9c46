import { deleteActivityType, setArchived } from '../../src/activities/actions';
import { activityName } from '../../src/activities/activityName';
import { BUILTIN_TYPES } from '../../src/activities/builtins';
import { drawableIcon } from '../../src/activities/icons';
import { searchActivityTypes } from '../../src/activities/search';
import { typeFormSchema } from '../../src/activities/typeForm';
import { readLikeliestTypeId, readRecentTypeIds } from '../../src/activities/usage';
import { createTranslator } from '../../src/i18n/createTranslator';
import { LANGUAGES } from '../../src/i18n/languages';
import { aPlan, aTemplate, aWorkout } from '../../test/records';
import { launchWith } from '../../test/launchWith';

test('there are at least 80 built-in types, and the font has each one’s icon', () => {
  expect(BUILTIN_TYPES.length).toBeGreaterThanOrEqual(80);
  expect(BUILTIN_TYPES.filter((type) => drawableIcon(type.icon) !== type.icon)).toEqual([]);
  expect(drawableIcon('constructor')).toBe('star-outline');
});

test.each(LANGUAGES)('no two built-in types share a name in %s', (language) => {
  const t = createTranslator(language);
  expect(new Set(BUILTIN_TYPES.map((type) => activityName(type, t))).size).toBe(BUILTIN_TYPES.length);
});

test.each([
  ['fr', 'EQUIT', ['Équitation']],
  ['de', 'fussb', ['Fußball']],
  ['ru', 'керл', ['Кёрлинг']],
  ['en', ' tennis', ['Tennis', 'Table tennis']],
])('in %s, a search for "%s" ignores case and accents', (language, query, names) => {
  const found = searchActivityTypes(BUILTIN_TYPES, query, createTranslator(language), language);
  expect(found.map((type) => type.name)).toEqual(names);
});

test('recent types leave out archived ones and plans ahead', async () => {
  const workouts = ['yoga', 'golf', 'tennis', 'yoga'].map((activityTypeId, day) =>
    aWorkout(`2027-03-1${day}`, { activityTypeId }),
  );
  const { core } = await launchWith({ workouts: [...workouts, aPlan('2027-04-01')] });
  await setArchived(core, 'tennis', true);
  expect(await core.database.read((sql) => readRecentTypeIds(sql, '2027-03-23'))).toEqual(['yoga', 'golf']);
});

test('a first workout does not start with an archived type', async () => {
  const { core } = await launchWith();
  await setArchived(core, 'running', true);
  expect(await core.database.read((sql) => readLikeliestTypeId(sql, '2027-03-23'))).toBe('walking');
});

test.each([
  ['workout', { workouts: [aWorkout('2027-03-01', { activityTypeId: 'sled' })] }],
  ['template', { templates: [aTemplate({ activityTypeId: 'sled' })] }],
])('a type that a %s uses cannot be deleted', async (_user, records) => {
  const sled = { id: 'sled', name: 'Sledding', icon: 'sledding', builtin: false, archived: false };
  const { core, stored } = await launchWith({ ...records, activityTypes: [sled] });
  await expect(deleteActivityType(core, 'sled')).rejects.toBeDefined();
  expect((await stored()).activityTypes).toContainEqual(sled);
});

test('a name that is taken is refused, whatever its case', () => {
  const problemWith = (name) => typeFormSchema(['Running']).safeParse({ name, icon: 'run' }).error?.issues[0].message;
  expect([' RUNNING ', ' ', 'x'.repeat(41), 'Runs'].map(problemWith)).toEqual([
    'nameTaken',
    'nameMissing',
    'tooLong|40',
    undefined,
  ]);
});
