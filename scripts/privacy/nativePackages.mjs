import { execSync } from 'node:child_process';

import { APP } from '../lib/expo.mjs';

const autolink = (command) =>
  JSON.parse(execSync(`npx expo-modules-autolinking ${command} --json`, { cwd: APP }));

/** Name → folder of each package whose native code is linked into the app, however it got there. */
export function nativePackages(platform) {
  const expoModules = autolink(`search --platform ${platform === 'ios' ? 'apple' : platform}`);
  const { dependencies, reactNativePath } = autolink(`react-native-config --platform ${platform}`);
  return Object.fromEntries([
    ['react-native', reactNativePath],
    ...Object.values(expoModules).map(({ name, path }) => [name, path]),
    ...Object.values(dependencies).map(({ name, root }) => [name, root]),
  ]);
}
