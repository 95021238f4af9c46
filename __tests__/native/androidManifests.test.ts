import { expo } from '../../app.json';
import { ANDROID_FOLDERS, captures, filesIn, read, readElements } from './nativeFiles';

const elements = filesIn(ANDROID_FOLDERS, /AndroidManifest\.xml$/).flatMap(readElements);
const namesOf = (nodes) => nodes.flatMap((node) => node['android:name'] ?? []);
const named = (name) => elements.find((node) => node['android:name'] === name);
const shortNamesOf = (permissions) => namesOf(permissions).map((name) => name.replace('android.permission.', ''));

test('the release removes network, storage and overlay access, whichever library asks for it', () => {
  const release = readElements('android/app/src/release/AndroidManifest.xml');
  expect(shortNamesOf(release.filter((node) => node['tools:node'] === 'remove'))).toEqual([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('we ask only for reminders, reading steps and the development server', () => {
  const asked = elements.filter((node) => node.tag === 'uses-permission' && !node['tools:node']);
  expect(new Set(shortNamesOf(asked))).toEqual(
    new Set(['INTERNET', 'POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM', 'health.READ_STEPS']),
  );
});

test('nothing goes to cloud backup', () => {
  const application = named('.MainApplication');
  const rules = readElements(`android/app/src/main/res/${application['android:dataExtractionRules'].slice(1)}.xml`);
  expect(application['android:allowBackup']).toBe('false');
  expect(rules.find(({ tag }) => tag === 'cloud-backup').inside).toMatchObject(
    ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({ tag: 'exclude', domain, path: '.' })),
  );
});

test('links reach the one running activity', () => {
  const activity = named('.MainActivity');
  expect(activity['android:launchMode']).toBe('singleTask');
  expect(activity.inside.flatMap((node) => node['android:scheme'] ?? [])).toEqual([expo.scheme]);
});

test('Health Connect finds the privacy page before and after Android 14', () => {
  const alias = elements.find(({ tag }) => tag === 'activity-alias');
  const page = named(alias['android:targetActivity']);
  expect(namesOf(page.inside)).toEqual(['androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE']);
  expect(alias).toMatchObject({
    'android:exported': 'true',
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  });
  expect(namesOf(alias.inside)).toEqual([
    'android.intent.action.VIEW_PERMISSION_USAGE',
    'android.intent.category.HEALTH_PERMISSIONS',
  ]);
  expect(named('com.google.android.apps.healthdata').tag).toBe('package');
  expect(read('android/gradle.properties')).toContain('android.minSdkVersion=26');
});

test('the widget hears of a restart and of a changed clock or zone', () => {
  expect(namesOf(named('.TodayWidgetProvider').inside)).toEqual([
    'android.appwidget.action.APPWIDGET_UPDATE',
    'android.intent.action.BOOT_COMPLETED',
    'android.intent.action.TIME_SET',
    'android.intent.action.TIMEZONE_CHANGED',
    'android.appwidget.provider',
  ]);
});

test.each(ANDROID_FOLDERS)('every class that the manifest in %s names exists', (folder) => {
  const [namespace] = captures(read(`${folder}/../build.gradle`), /namespace '(.+)'/g);
  const components = readElements(`${folder}/main/AndroidManifest.xml`).filter(({ tag }) =>
    ['application', 'activity', 'receiver'].includes(tag),
  );
  expect.hasAssertions();
  for (const name of namesOf(components)) {
    const code = read(`${folder}/main/java/${(namespace + name).replaceAll('.', '/')}.kt`);
    expect(captures(code, /^package (\S+)/gm)).toEqual([namespace]);
    expect(code).toContain(`class ${name.slice(1)} :`);
  }
});

test('the build has the app’s identifier, and takes passwords from the builder', () => {
  const gradle = read('android/app/build.gradle');
  expect(gradle).toContain(`applicationId '${expo.android.package}'`);
  expect(captures(gradle, /Password ([\w.]*)/g)).toEqual(['project.property', 'project.property']);
  expect(read('android/gradle.properties')).not.toMatch(/password/i);
});
