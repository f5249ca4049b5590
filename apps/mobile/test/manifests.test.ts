import plist from '@expo/plist';
import { NEW_JOB_SOUND } from '@taxi/domain/jobs/alert-sounds';
import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { AndroidConfig } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import english from '../assets/native-texts/en.json';
import spanish from '../assets/native-texts/es.json';

const app = join(import.meta.dirname, '..');
const modules = join(app, '../../node_modules');
const project = mkdtempSync(join(tmpdir(), 'taxi-prebuild-'));

const expo = (args: string[], settings: Record<string, string>) =>
  promisify(execFile)(process.execPath, [join(modules, 'expo/bin/cli'), ...args], {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...settings },
  });
const read = (path: string) => readFileSync(join(project, path), 'utf8');

beforeAll(async () => {
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(join(app, name), join(project, name), { recursive: true });
  }
  symlinkSync(modules, join(project, 'node_modules'));
  const settings = readFileSync(join(app, 'example.env'), 'utf8')
    .replace(/SERVER_URL=.*/, 'SERVER_URL=https://taxi.example.com/')
    .replace('GOOGLE_MAPS_API_KEY=', '$&maps-key');
  writeFileSync(join(project, '.env'), settings);
  await expo(['prebuild', '--no-install'], {});
});
afterAll(() => rmSync(project, { recursive: true }));

describe('the iOS project', () => {
  const info = () => plist.parse(read('ios/TaxiDispatch/Info.plist'));

  test('asks for the position, the camera, photos and nothing else, in both languages', () => {
    const asked = Object.entries(info()).filter(([key]) => key.includes('UsageDescription'));
    expect(Object.fromEntries(asked)).toEqual(english.ios);
    expect(Object.keys(spanish.ios)).toEqual(Object.keys(english.ios));
    for (const text of Object.values(spanish.ios)) {
      expect(read('ios/TaxiDispatch/Supporting/es.lproj/InfoPlist.strings')).toContain(text);
    }
  });

  test('follows the position in the background, and does nothing else there', () => {
    expect(info().UIBackgroundModes).toEqual(['location']);
  });

  test('keeps what it stores out of backups, before any of it is written', () => {
    expect(read('ios/TaxiDispatch/AppDelegate.swift')).toMatch(
      /didFinishLaunching.*isExcludedFromBackup = true.*ExpoReactNativeFactory\(/s,
    );
  });

  test('receives pushes, and opens its own links and those of the server', () => {
    expect(plist.parse(read('ios/TaxiDispatch/TaxiDispatch.entitlements'))).toMatchObject({
      'aps-environment': 'development',
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.developer.associated-domains': ['applinks:taxi.example.com'],
    });
    expect(info().CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['taxidispatch', 'com.example.taxi']);
  });

  test('has its icon', () => {
    const icons = 'ios/TaxiDispatch/Images.xcassets/AppIcon.appiconset';
    const [{ filename }] = JSON.parse(read(`${icons}/Contents.json`)).images;
    expect(existsSync(join(project, icons, filename))).toBe(true);
  });
});

describe('the Android project', () => {
  const { Manifest } = AndroidConfig;
  const manifest = () =>
    Manifest.readAndroidManifestAsync(join(project, 'android/app/src/main/AndroidManifest.xml'));

  test('tracks from a foreground service, with no background location, microphone or storage', async () => {
    const asked = (await manifest()).manifest['uses-permission']
      ?.filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(asked?.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
    ]);
  });

  test('carries the maps key and the channel for pushes, and stays out of cloud backups', async () => {
    const application = Manifest.getMainApplicationOrThrow(await manifest());
    const values = application['meta-data']?.map(({ $ }) => [$['android:name'], $['android:value']]);
    expect(Object.fromEntries(values ?? [])).toMatchObject({
      'com.google.android.geo.API_KEY': 'maps-key',
      'com.google.firebase.messaging.default_notification_channel_id': 'jobs',
    });
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('opens its own links and those of the server', async () => {
    const filters = Manifest.getMainActivityOrThrow(await manifest())['intent-filter'];
    expect(filters?.flatMap(({ data = [] }) => data.map(({ $ }) => $))).toEqual([
      { 'android:scheme': 'taxidispatch' },
      { 'android:scheme': 'https', 'android:host': 'taxi.example.com', 'android:pathPrefix': '/app/' },
    ]);
  });

  test.each(['mipmap-xxxhdpi/ic_launcher_foreground.webp', 'drawable-xxxhdpi/notification_icon.png'])(
    'has the icon %s',
    (icon) => expect(existsSync(join(project, 'android/app/src/main/res', icon))).toBe(true),
  );
});

test("both projects hold the sound that a new job's push names", () => {
  expect(existsSync(join(project, 'android/app/src/main/res/raw', NEW_JOB_SOUND))).toBe(true);
  expect(read('ios/TaxiDispatch.xcodeproj/project.pbxproj')).toContain(`${NEW_JOB_SOUND} in Resources`);
});

test('Xcode and Android Studio, which get no variables, build in the server and the map', async () => {
  const script = join(modules, 'expo-constants/scripts/getAppConfig.js');
  await promisify(execFile)(
    process.execPath,
    [script, project, join(project, 'android'), 'android', 'false', 'production'],
    {
      env: { NODE_ENV: 'production' },
    },
  );
  expect(JSON.parse(read('android/app.config')).extra).toMatchObject({
    serverUrl: 'https://taxi.example.com',
    hasGoogleMapsKey: true,
  });
});

test('a server address without its scheme stops the build, and says why', async () => {
  await expect(expo(['config'], { SERVER_URL: 'taxi.example.com' })).rejects.toThrow(
    'SERVER_URL must be an address',
  );
});
