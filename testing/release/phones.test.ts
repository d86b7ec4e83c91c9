import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expect, test } from 'vitest';
import { expo } from '../../scripts/expo';
import { scratchFolder } from '../scratch';

const APP_ID = 'org.you.flights';
const TEN_MINUTES = 600_000;

/** Prebuild writes into the project, so it gets a copy. */
function prebuild(platform) {
  const root = scratchFolder();
  for (const part of ['frontend', 'domain', 'package.json', 'tsconfig.base.json'])
    cpSync(part, join(root, part), { recursive: true });
  writeFileSync(join(root, 'frontend/.env'), `APP_ID=${APP_ID}\nBUILD_NUMBER=77\n`);
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'));
  expo(
    ['prebuild', '--no-install', '--platform', platform, '--template', resolve('node_modules/expo/template.tgz')],
    join(root, 'frontend'),
  );
  const files = readdirSync(join(root, 'frontend'), { recursive: true });
  return (pattern) =>
    files.filter((file) => pattern.test(file)).map((file) => readFileSync(join(root, 'frontend', file), 'utf8'));
}

test('the iOS and Android bundles export', { timeout: TEN_MINUTES }, () => {
  const output = scratchFolder();
  expo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--output-dir',
    output,
    ...(process.arch === 'x64' ? [] : ['--no-bytecode']),
  ]);
  expect(Object.keys(JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8')).fileMetadata).sort()).toEqual([
    'android',
    'ios',
  ]);
});

test('iOS gets both extensions, in one group with the app, and may wake for a push', { timeout: TEN_MINUTES }, () => {
  const read = prebuild('ios');
  const [project] = read(/project\.pbxproj$/);
  expect(project.match(/productType = "com.apple.product-type.app-extension"/g)).toHaveLength(2);
  for (const extension of ['widgets', 'alert-switches']) expect(project).toContain(`${APP_ID}.${extension}`);
  expect(read(/\.entitlements$/)).toEqual(Array(3).fill(expect.stringContaining(`<string>group.${APP_ID}</string>`)));
  const plists = read(/Info\.plist$/).join();
  for (const part of [
    'NSSupportsLiveActivities',
    'remote-notification',
    'com.apple.usernotifications.service',
    'com.apple.widgetkit-extension',
  ])
    expect(plists).toContain(part);
  // The App Store wants the app and both extensions to have one build number.
  expect(plists.match(/CFBundleVersion<\/key>\s*<string>77</g)).toHaveLength(2);
  expect(project).toMatch(/CURRENT_PROJECT_VERSION = "?77"?;[^}]*alert-switches/);
  // Without it a live activity has no push token.
  expect(plists).toMatch(/ExpoWidgets_EnablePushNotifications<\/key>\s*<true\/>/);
  // The App Store rejects this activation rule.
  expect(plists).not.toContain('TRUEPREDICATE');
  // An app built with Xcode 27 stops at launch without the scene life cycle.
  expect(plists).toContain('EXExpoAppSceneDelegate');
  expect(read(/AppDelegate\.swift$/)).toEqual([expect.stringContaining('ExpoReactNativeFactoryProvider')]);
});

test('expo-widgets is linked on iOS only, since its WorkManager clashes with the Android widget’s', () => {
  const linked = (platform, command = 'resolve') =>
    execFileSync(resolve('node_modules/.bin/expo-modules-autolinking'), [command, '--platform', platform, '--json'], {
      cwd: 'frontend',
      encoding: 'utf8',
    });
  const modules = (platform) => JSON.parse(linked(platform)).modules.map(({ packageName }) => packageName);
  expect(modules('apple')).toContain('expo-widgets');
  expect(modules('android')).toContain('expo-notifications');
  expect(modules('android')).not.toContain('expo-widgets');
  const libraries = Object.keys(JSON.parse(linked('android', 'react-native-config')).dependencies);
  expect(libraries.filter((name) => name.includes('widget'))).toEqual(['react-native-android-widget']);
});

test(
  'Android gets the widget, a Firebase that waits, and no permission that we do not use',
  { timeout: TEN_MINUTES },
  () => {
    const read = prebuild('android');
    expect(read(/app\/build\.gradle$/)).toEqual([expect.stringContaining('versionCode 77')]);
    const [manifest] = read(/app\/src\/main\/AndroidManifest\.xml$/);
    expect(manifest).toMatch(/<receiver android:name="[^"]*NextFlight"/);
    for (const flag of ['firebase_messaging_auto_init_enabled', 'firebase_analytics_collection_enabled'])
      expect(manifest).toContain(`<meta-data android:name="${flag}" android:value="false"/>`);

    // Gradle merges in the libraries' manifests.
    const libraries = readdirSync('node_modules').flatMap((name) =>
      name.startsWith('@') ? readdirSync(join('node_modules', name)).map((it) => join(name, it)) : name,
    );
    const manifests = libraries
      .map((name) => join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map((path) => readFileSync(path, 'utf8'));
    const tags = [manifest, ...manifests].join().match(/<uses-permission[^>]+>/g);
    const nameOf = (tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];
    const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
    expect([...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      // The background task is a persisted job, which Android grants only with this.
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  },
);
