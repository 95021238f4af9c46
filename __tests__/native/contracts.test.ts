import { expo } from '../../app.json';
import { LINK_PREFIX } from '../../src/constants/links';
import { colors } from '../../src/constants/theme';
import { workoutTable } from '../../src/workouts/storage';
import { aWorkout } from '../../test/records';
import { launchTestPhone } from '../../test/testPhone';
import { ANDROID_FOLDERS, captures, filesIn, IOS_FOLDERS, read, readElements } from './nativeFiles';

const code = (fileName) => read(filesIn([...IOS_FOLDERS, ...ANDROID_FOLDERS], new RegExp(`/${fileName}$`))[0]);

test('links use the scheme that both projects register', () => {
  expect(LINK_PREFIX).toBe(`${expo.scheme}://`);
});

describe.each([
  ['StepsModule', 'stepsSource', 'phoneSteps'],
  ['WidgetBridgeModule', 'widgetBridge', 'phoneWidget'],
])('%s', (className, contract, service) => {
  test.each(['swift', 'kt'])('has the name and the methods that TypeScript calls, in its .%s file', (extension) => {
    const native = code(`${className}.${extension}`);
    const [name] = captures(read(`src/services/phone/${service}.ts`), /requireNativeModule<\w+>\('(\w+)'\)/g);
    const methods = captures(read(`src/services/${contract}.ts`), /^ {2}(\w+)\(/gm);
    expect(native).toMatch(new RegExp(`class ${className} ?: Module`));
    expect(native).toContain(`Name("${name}")`);
    expect(methods).not.toEqual([]);
    expect(captures(native, /AsyncFunction(?:<\w+>)?\("(\w+)"\)/g)).toEqual(methods);
  });
});

test('HealthKit is asked to read steps and to write nothing', () => {
  expect(captures(code('StepsModule.swift'), /requestAuthorization\((.+)\)/g)).toEqual([
    'toShare: [], read: [stepType]',
  ]);
});

describe.each([
  ['WidgetSnapshot', (snapshot) => snapshot],
  ['WidgetDay', (snapshot) => snapshot.expired],
  ['WidgetFace', (snapshot) => snapshot.expired.small],
  ['WidgetRow', (snapshot) => snapshot.days['2027-03-23'].small.rows[0]],
])('%s', (type, pick) => {
  const KINDS = { String: 'string', Bool: 'boolean', Boolean: 'boolean', JSONArray: 'array', '[WidgetRow]': 'array' };
  const kindOf = (value) => (Array.isArray(value) ? 'array' : typeof value);

  test.each([
    ['swift', /let (?<field>\w+): (?<kind>\S+)/g],
    ['kt', /json\.get(?<kind>\w+)\("(?<field>\w+)"\)/g],
  ])('has the fields of a published snapshot, in its .%s file', async (extension, fieldPattern) => {
    const { core, services } = await launchTestPhone();
    await core.database.write((sql) => workoutTable.insert(sql, [aWorkout('2027-03-23')]));
    await core.changes.settled();
    const published = Object.entries(pick(services.widget.snapshot.getState()));

    const [body] = captures(
      code(`WidgetSnapshot.${extension}`),
      new RegExp(`(?:struct|class) ${type}\\b(.+?)^}`, 'gms'),
    );
    const decoded = [...body.matchAll(fieldPattern)].map(({ groups }) => [
      groups.field,
      KINDS[groups.kind] ?? 'object',
    ]);
    expect(decoded).toEqual(published.map(([field, value]) => [field, kindOf(value)]));
  });
});

test('native colours are those of the theme', () => {
  const themeName = (resource) =>
    resource.replace(/^(widget|steps)_/, '').replace(/_(.)/g, (_, letter) => letter.toUpperCase());
  const android = filesIn(ANDROID_FOLDERS, /colors\.xml$/)
    .flatMap(readElements)
    .filter(({ tag }) => tag === 'color')
    .map(({ name, text }) => [themeName(name), text]);
  const ios = [...code('Palette.swift').matchAll(/(\w+) = color\(0x(\w+)\)/g)].map(([, name, hex]) => [
    name,
    `#${hex}`,
  ]);

  for (const palette of [android, ios]) {
    expect(palette).toContainEqual(['card', colors.card]);
    expect(Object.entries(colors)).toEqual(expect.arrayContaining(palette));
  }
});
