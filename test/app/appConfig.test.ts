import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';
import { EXPO_CLI_PATH, EXPO_PROCESS_OPTIONS } from '../../dev/expoCommand';
import { LINKS } from '../../src/navigation/links';

const SETTINGS = { API_URL: 'https://api.turpai.test', ANDROID_MAPS_API_KEY: 'maps-key' };

let config;
let infoPlist;
let manifest;

// Introspection runs the config plugins, and gives the native files that a build would write.
beforeAll(async () => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'],
    { env: { ...EXPO_PROCESS_OPTIONS.env, ...SETTINGS } },
  );
  config = JSON.parse(stdout);
  infoPlist = config.ios.infoPlist;
  manifest = config._internal.modResults.android.manifest.manifest;
});

test('iOS explains location and photos in the app’s words, and asks for nothing else', () => {
  const usageEntries = Object.entries(infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(usageEntries)).toEqual({
    NSLocationWhenInUseUsageDescription: expect.stringContaining('Turpai uses your location'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('Turpai uses the photos'),
  });
});

test.each(['RECORD_AUDIO', 'CAMERA', 'SYSTEM_ALERT_WINDOW'])(
  'Android blocks the %s permission',
  (permission) => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': `android.permission.${permission}`, 'tools:node': 'remove' },
    });
  },
);

test('the registered scheme is the one that links use', () => {
  expect(LINKS.prefixes).toEqual([`${config.scheme}://`]);
});

test('the map key goes into the Android manifest', () => {
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
  });
});

test('the app learns the server’s address and whether a map key is set', () => {
  expect(config.extra).toEqual({ apiUrl: SETTINGS.API_URL, hasAndroidMapsKey: true });
});
