import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, test } from 'vitest';

const APP = join(import.meta.dirname, '..');
const copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (pattern) => readFileSync(join(copy, globSync(pattern, { cwd: copy })[0]), 'utf8');

// In a copy, because prebuild also rewrites package.json.
beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins', 'src'])
    cpSync(join(APP, name), join(copy, name), { recursive: true });
  symlinkSync(join(APP, 'node_modules'), join(copy, 'node_modules'));
  execFileSync(process.execPath, [join(APP, 'node_modules/expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});
afterAll(() => rmSync(copy, { recursive: true }));

test('Android asks only for the permissions that the app uses', () => {
  const asked = read('android/app/src/main/AndroidManifest.xml')
    .match(/<uses-permission [^>]+>/g)
    .filter((tag) => !tag.includes('tools:node="remove"'))
    .map((tag) => tag.match(/permission\.(\w+)/)[1]);
  expect(asked.sort()).toEqual(['ACCESS_NETWORK_STATE', 'INTERNET', 'POST_NOTIFICATIONS', 'VIBRATE']);
});

test("Android keeps the user's data on the device, with room for it", () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).toContain('android:dataExtractionRules="@xml/no_backup"');
  expect(read('android/app/src/main/res/xml/no_backup.xml')).toContain('<device-transfer><exclude');
  expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
});

test('Android has what Notifee and the PDF viewer need, an icon and a splash', () => {
  expect(read('android/build.gradle')).toContain('@notifee/react-native');
  expect(read('android/app/src/main/res/drawable/notification_icon.xml')).toContain('<vector');
  expect(read('android/app/build.gradle')).toContain('libc++_shared.so');
  expect(
    globSync('android/app/src/main/res/*-xxhdpi/{ic_launcher_foreground,splashscreen_logo}.*', { cwd: copy }),
  ).toHaveLength(2);
});

test('iOS declares Spanish and the background check, and has no permission text in English', () => {
  const plist = read('ios/*/Info.plist');
  expect(plist).toMatch(/CFBundleDevelopmentRegion<\/key>\s*<string>es</);
  expect(plist).toMatch(/UIBackgroundModes<\/key>\s*<array>[^]*processing/);
  expect(
    plist.match(/UsageDescription<\/key>\s*<string>[^<]*/g)?.filter((text) => !/[áéíóúñ]/.test(text)) ?? [],
  ).toEqual([]);
});
