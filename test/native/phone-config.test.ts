import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { PROJECT_DIRECTORY } from '@vanity/dev/start-dev-server';
import { afterAll, beforeAll, expect, test } from 'vitest';

const STORE_SETTINGS = {
  STORE_BUILD: '1',
  EXPO_PUBLIC_SERVER_URL: 'https://numbers.example.test',
  IOS_BUNDLE_ID: 'test.example.ios',
  ANDROID_PACKAGE: 'test.example.numbers',
  EAS_PROJECT_ID: '00000000-0000-4000-8000-000000000000',
};

let entryDirectory;

function runExpo(commandArguments, settings) {
  const cliPath = path.join(PROJECT_DIRECTORY, 'node_modules/expo/bin/cli');
  return promisify(execFile)(process.execPath, [cliPath, ...commandArguments], {
    cwd: path.join(entryDirectory, 'phone'),
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings },
  });
}

function readProjectFile(relativePath) {
  return readFile(path.join(entryDirectory, 'phone', relativePath), 'utf8');
}

beforeAll(async () => {
  // Prebuild edits its project, so it runs on a copy from which node_modules is still reachable.
  await mkdir(path.join(PROJECT_DIRECTORY, '.data'), { recursive: true });
  entryDirectory = await mkdtemp(path.join(PROJECT_DIRECTORY, '.data/prebuild-'));
  for (const name of [
    'phone/app.config.ts',
    'phone/package.json',
    'phone/locales',
    'common/assets',
  ])
    await cp(path.join(PROJECT_DIRECTORY, 'entry', name), path.join(entryDirectory, name), {
      recursive: true,
    });
  await runExpo(['prebuild', '--no-install'], STORE_SETTINGS);
}, 180_000);

afterAll(() => rm(entryDirectory, { recursive: true }));

test('iOS asks only for the photo library, in both languages', async () => {
  const propertyList = await readProjectFile('ios/VanityNumbers/Info.plist');
  const arabicStrings = await readProjectFile(
    'ios/VanityNumbers/Supporting/ar.lproj/InfoPlist.strings',
  );

  // The development client needs the local network, and removes that key from a release build.
  expect(propertyList.match(/NS(?!LocalNetwork)\w+UsageDescription/g)).toEqual([
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(await readProjectFile('ios/VanityNumbers.xcodeproj/project.pbxproj')).toContain(
    'Delete :NSLocalNetworkUsageDescription',
  );
  expect(propertyList).toMatch(
    /CFBundleLocalizations<\/key>\s*<array>\s*<string>en<\/string>\s*<string>ar</,
  );
  expect(arabicStrings).toMatch(/NSPhotoLibraryUsageDescription"? = "\p{Script=Arabic}/u);
});

test("Android asks only for the network, vibration and the crop picker's storage", async () => {
  const manifest = await readProjectFile('android/app/src/main/AndroidManifest.xml');

  const keptPermissions = [...manifest.matchAll(/<uses-permission android:name="([\w.]+)"[^>]*>/g)]
    .filter(([element]) => !element.includes('tools:node="remove"'))
    .map(([, name]) => name);

  expect(keptPermissions).toEqual([
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android allows a right-to-left layout', async () => {
  expect(await readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain(
    'android:supportsRtl="true"',
  );
});

test("links to the server's host open the app", async () => {
  expect(await readProjectFile('ios/VanityNumbers/VanityNumbers.entitlements')).toContain(
    'applinks:numbers.example.test',
  );
  expect(await readProjectFile('android/app/src/main/AndroidManifest.xml')).toContain(
    'android:host="numbers.example.test"',
  );
});

test('the identifiers come from the settings', async () => {
  expect(await readProjectFile('ios/VanityNumbers.xcodeproj/project.pbxproj')).toContain(
    STORE_SETTINGS.IOS_BUNDLE_ID,
  );
  expect(await readProjectFile('android/app/build.gradle')).toContain(
    STORE_SETTINGS.ANDROID_PACKAGE,
  );
});

test('a store build names its missing setting', async () => {
  await expect(runExpo(['config'], { ...STORE_SETTINGS, IOS_BUNDLE_ID: '' })).rejects.toThrow(
    'A store build needs IOS_BUNDLE_ID',
  );
});
