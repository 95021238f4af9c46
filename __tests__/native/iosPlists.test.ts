import { expo } from '../../app.json';
import { LANGUAGES } from '../../src/i18n/languages';
import { captures, filesIn, IOS_FOLDERS, read, readElements, readPlist } from './nativeFiles';

const info = readPlist('ios/Duskstride/Info.plist');

function readStrings(path) {
  const lines = read(path).trim().split(/\r?\n/);
  return Object.fromEntries(lines.map((line) => line.match(/^"(\w+)" = "([^"]+)";$/).slice(1)));
}

test.each(filesIn(IOS_FOLDERS, /\.(plist|entitlements|xcprivacy)$/))('%s parses', (path) => {
  expect(readElements(path).map(({ tag }) => tag)).toContain('plist');
  expect(Object.keys(readPlist(path))).not.toEqual([]);
});

test('the app is dark, upright on phones, and answers its links', () => {
  expect(info).toMatchObject({
    CFBundleDisplayName: expo.name,
    CFBundleURLTypes: [{ CFBundleURLSchemes: [expo.scheme] }],
    UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    UIUserInterfaceStyle: 'Dark',
  });
});

test('the scene delegate, launch screen and icon font that the app names exist', () => {
  const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const delegate = scene.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');
  expect(read(`ios/Duskstride/${delegate}.swift`)).toContain(`class ${delegate}: ExpoAppSceneDelegate`);
  expect(read('ios/Duskstride/AppDelegate.swift')).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');

  const assets = filesIn('ios/Duskstride/Images.xcassets', /set$/).map((path) => path.split('/').at(-1));
  expect(assets).toContain(`${info.UILaunchScreen.UIColorName}.colorset`);
  expect(assets).toContain(`${info.UILaunchScreen.UIImageName}.imageset`);

  const fonts = 'node_modules/@react-native-vector-icons/material-design-icons/fonts';
  expect(info.UIAppFonts.map((font) => `${fonts}/${font}`)).toEqual(filesIn(fonts, /\.ttf$/));
});

test('the widget is a WidgetKit extension with the app’s version', () => {
  expect(readPlist('ios/DuskstrideWidget/Info.plist')).toMatchObject({
    CFBundleShortVersionString: info.CFBundleShortVersionString,
    CFBundleVersion: info.CFBundleVersion,
    NSExtension: { NSExtensionPointIdentifier: 'com.apple.widgetkit-extension' },
  });
});

test('both targets have the App Group of the snapshot, and only the app has HealthKit', () => {
  const groups = captures(read('modules/widget/ios/SnapshotFile.swift'), /appGroup = "(.+)"/g);
  const shared = { 'com.apple.security.application-groups': groups };
  expect(groups).toEqual([`group.${expo.ios.bundleIdentifier}`]);
  expect(readPlist('ios/DuskstrideWidget/DuskstrideWidget.entitlements')).toEqual(shared);
  expect(readPlist('ios/Duskstride/Duskstride.entitlements')).toEqual({
    ...shared,
    'com.apple.developer.healthkit': true,
  });
});

test.each(['Duskstride', 'DuskstrideWidget'])('%s declares no tracking and no collected data', (target) => {
  expect(readPlist(`ios/${target}/PrivacyInfo.xcprivacy`)).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

describe.each(LANGUAGES)('in %s', (language) => {
  test('every permission has its text', () => {
    const permissions = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    expect(permissions).toContain('NSHealthShareUsageDescription');
    expect(Object.keys(readStrings(`ios/Duskstride/${language}.lproj/InfoPlist.strings`))).toEqual(permissions);
  });

  test('the widget has the texts that its code asks for', () => {
    const code = filesIn('ios/DuskstrideWidget', /\.swift$/).map(read);
    const texts = readStrings(`ios/DuskstrideWidget/${language}.lproj/Localizable.strings`);
    expect(Object.keys(texts).sort()).toEqual(captures(code.join(), /"(widget_\w+)"/g).sort());
  });
});
