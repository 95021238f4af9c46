import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../../package.json';
import { ROOT } from './nativeFiles';

function autolink(command, platform) {
  const program = [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, program, { cwd: ROOT, encoding: 'utf8' }));
}

const nativeLibraries = Object.keys(dependencies).filter((name) =>
  ['android', 'ios', 'apple'].some((folder) => existsSync(join(ROOT, 'node_modules', name, folder))),
);

test.each([
  ['ios', 'apple', ['StepsModule', 'WidgetBridgeModule']],
  ['android', 'android', ['app.duskstride.steps.StepsModule', 'app.duskstride.widget.WidgetBridgeModule']],
])('autolinking finds our modules and every native library on %s', (platform, expoPlatform, ourClasses) => {
  const { modules } = autolink('resolve', expoPlatform);
  const others = Object.values(autolink('react-native-config', platform).dependencies);
  const linked = [
    ...modules.map(({ packageName }) => packageName),
    ...others.filter(({ platforms }) => platforms[platform]).map(({ name }) => name),
  ];
  const classes = modules.flatMap((found) => found.projects ?? found).flatMap((project) => project.modules);

  expect(nativeLibraries).toContain('@notifee/react-native');
  expect(linked).toEqual(expect.arrayContaining(nativeLibraries));
  expect(classes.map((found) => found.class ?? found.classifier)).toEqual(expect.arrayContaining(ourClasses));
});
