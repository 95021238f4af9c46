import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path/posix';
import swift from '@ast-grep/lang-swift';
import { parse as parseCode, registerDynamicLanguage } from '@ast-grep/napi';
import { parse } from '@bacons/xcode/json';
import { expo } from '../../app.json';
import { version } from '../../package.json';
import { captures, filesIn, IOS_FOLDERS, read, readElements, ROOT } from './nativeFiles';

registerDynamicLanguage({ swift });

const source = read('ios/Duskstride.xcodeproj/project.pbxproj');
const { objects, rootObject } = parse(source);
const project = objects[rootObject];
const [app, widget] = project.targets.map((id) => objects[id]);
const exists = (path) => existsSync(join(ROOT, path));

function pathOf(id) {
  const { path = '', sourceTree } = objects[id];
  const parent = Object.keys(objects).find((other) => objects[other].children?.includes(id));
  return join(parent && sourceTree === '<group>' ? pathOf(parent) : 'ios', path);
}

const phaseOf = (target, isa) => target.buildPhases.map((id) => objects[id]).find((phase) => phase.isa === isa);

// A translated file is a group of one per language. `pod install` adds generated files of its own.
const filesOf = (target, isa) =>
  phaseOf(target, isa)
    .files.map((id) => objects[id].fileRef)
    .flatMap((id) => objects[id].children ?? id)
    .map(pathOf)
    .filter((path) => !path.startsWith('ios/Pods/'))
    .sort();

const settingsOf = (owner, name) =>
  objects[owner.buildConfigurationList].buildConfigurations
    .map((id) => objects[id])
    .find((configuration) => configuration.name === name).buildSettings;

test('every object that the project and its scheme refer to exists', () => {
  const scheme = readElements('ios/Duskstride.xcodeproj/xcshareddata/xcschemes/Duskstride.xcscheme');
  const ids = [...captures(source, /\b([0-9A-F]{24})\b/g), ...scheme.flatMap((node) => node.BlueprintIdentifier ?? [])];
  expect(new Set(ids)).toEqual(new Set(Object.keys(objects)));
});

test('each target compiles exactly its Swift files', () => {
  expect(filesOf(app, 'PBXSourcesBuildPhase')).toEqual(filesIn('ios/Duskstride', /\.swift$/));
  expect(filesOf(widget, 'PBXSourcesBuildPhase')).toEqual([
    ...filesIn('ios/DuskstrideWidget', /\.swift$/),
    ...filesIn('modules/widget/ios', /SnapshotFile\.swift$/),
  ]);
});

test.each([app, widget])('$name ships its assets, texts and privacy manifest', (target) => {
  const resources = filesIn(`ios/${target.name}`, /\.(xcassets|xcprivacy|strings)$/);
  expect(filesOf(target, 'PBXResourcesBuildPhase')).toEqual(resources);
});

test('the app builds the widget and embeds it among its plug-ins', () => {
  const embed = phaseOf(app, 'PBXCopyFilesBuildPhase');
  expect(widget.productType).toBe('com.apple.product-type.app-extension');
  expect(app.dependencies.map((id) => objects[objects[id].target])).toEqual([widget]);
  expect(embed.dstSubfolderSpec).toBe(13);
  expect(embed.files.map((id) => objects[id].fileRef)).toEqual([widget.productReference]);
});

describe.each(['Debug', 'Release'])('%s', (configuration) => {
  test.each([
    [app.name, app, expo.ios.bundleIdentifier],
    [widget.name, widget, `${expo.ios.bundleIdentifier}.widget`],
  ])('%s has its identifier, its files and the version of package.json', (name, target, identifier) => {
    expect({ ...settingsOf(project, configuration), ...settingsOf(target, configuration) }).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: identifier,
      MARKETING_VERSION: version,
      INFOPLIST_FILE: `${name}/Info.plist`,
      CODE_SIGN_ENTITLEMENTS: `${name}/${name}.entitlements`,
    });
  });
});

test('every image in the asset catalogue exists', () => {
  const images = filesIn('ios/Duskstride', /Contents\.json$/).flatMap((path) =>
    (JSON.parse(read(path)).images ?? []).map(({ filename }) => join(dirname(path), filename)),
  );
  expect(images).toContain('ios/Duskstride/Images.xcassets/AppIcon.appiconset/icon.png');
  expect(images.filter((path) => !exists(path))).toEqual([]);
});

describe('Swift syntax', () => {
  // The parser marks what it cannot read as an error, and fills in what is missing with an empty node.
  const faultsIn = (node) =>
    node.kind() === 'ERROR' || node.text() === ''
      ? [`line ${node.range().start.line + 1}`]
      : node.children().flatMap(faultsIn);
  const check = (code) => faultsIn(parseCode('swift', code).root());

  test.each(['struct A {', 'let a = f(1, 2', 'func (a: Int) {}'])('"%s" is refused', (code) => {
    expect(check(code)).not.toEqual([]);
  });

  test.each(filesIn(IOS_FOLDERS, /\.swift$/))('%s parses', (path) => {
    expect(check(read(path))).toEqual([]);
  });
});
