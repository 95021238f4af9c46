import { LANGUAGES } from '../../src/i18n/languages';
import { ANDROID_FOLDERS, captures, filesIn, read, readElements } from './nativeFiles';

function resourcesIn(path) {
  const [, kind, name] = path.match(/\/res\/([a-z]+)[^/]*\/(\w+)\.xml$/);
  const elements = readElements(path);
  return kind === 'values'
    ? elements.map((node) => `${node.tag}/${node.name}`)
    : [`${kind}/${name}`, ...elements.flatMap((node) => node['android:id']?.replace('@+', '') ?? [])];
}

// Code writes the dots of a style's name as underscores.
const asInCode = (resource) => resource.replaceAll('.', '_').replace('/', '.');

const definedIn = (folder) =>
  filesIn(folder, /\/res\/.*\.xml$/)
    .flatMap(resourcesIn)
    .map(asInCode);

test.each(ANDROID_FOLDERS)('every resource that %s uses exists', (folder) => {
  const used = [
    ...filesIn(folder, /\.xml$/).flatMap((path) => captures(read(path), /@([a-z]+\/[\w.]+)/g).map(asInCode)),
    ...filesIn(folder, /\.kt$/).flatMap((path) => captures(read(path), /(?<![\w.])R\.(\w+\.\w+)/g)),
  ];
  expect(used).not.toEqual([]);
  expect(definedIn(folder)).toEqual(expect.arrayContaining(used));
});

test('reminders have their status-bar icon', () => {
  expect(definedIn('android/app/src')).toContain('drawable.ic_notification');
});

test.each(['ic_launcher_foreground', 'ic_notification'])('%s draws the shapes of assets/icon.svg', (name) => {
  const shapes = captures(read(`android/app/src/main/res/drawable/${name}.xml`), /pathData="(.+?)"/g);
  expect(shapes).toEqual(captures(read('assets/icon.svg'), /\sd="(.+?)"/g));
});

describe.each(['steps', 'widget'])('the %s module', (name) => {
  const stringsIn = (folder) =>
    readElements(`modules/${name}/android/src/main/res/${folder}/strings.xml`).filter(({ tag }) => tag === 'string');

  test.each(LANGUAGES)('has every text in %s', (language) => {
    // Android's resource compiler refuses a bare apostrophe and drops bare quotation marks.
    const text = expect.stringMatching(/^[^'"]+$/);
    expect(stringsIn(language === 'en' ? 'values' : `values-${language}`)).toMatchObject(
      stringsIn('values').map((english) => ({ name: english.name, text })),
    );
  });
});
