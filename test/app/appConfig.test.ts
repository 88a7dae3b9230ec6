import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';
import { EXPO_CLI_PATH, EXPO_PROCESS_OPTIONS } from '../../dev/expoCommand';
import { LINKS } from '../../src/navigation/links';
import { darkColors, lightColors } from '../../src/utils/colors';

const SETTINGS = { API_URL: 'https://api.turpai.test/', ANDROID_MAPS_API_KEY: 'maps-key' };

let config;
let infoPlist;
let manifest;

function runExpoConfig(settings, options = []) {
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, 'config', ...options], {
    env: { ...EXPO_PROCESS_OPTIONS.env, ...settings },
  });
}

// Introspection runs the config plugins, and gives the native files that a build would write.
beforeAll(async () => {
  const { stdout } = await runExpoConfig(SETTINGS, ['--type', 'introspect', '--json']);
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

test.each(['RECORD_AUDIO', 'CAMERA', 'SYSTEM_ALERT_WINDOW', 'VIBRATE'])(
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
  expect(config.extra).toEqual({ apiUrl: 'https://api.turpai.test', hasAndroidMapsKey: true });
});

test.each(['', '192.168.1.5:3000'])(
  'the server address "%s" is refused in one line',
  async (apiUrl) => {
    await expect(runExpoConfig({ API_URL: apiUrl })).rejects.toMatchObject({
      stderr: expect.stringMatching(/^Set API_URL .*\n$/),
    });
  },
);

test('an Android phone that is set to Urdu does not mirror the layout', () => {
  expect(manifest.application[0].$['android:supportsRtl']).toBe('false');
});

test('Android’s pickers use the brand colour of each theme', () => {
  const { colors, colorsNight } = config._internal.modResults.android;
  const getAccent = ({ resources }) => resources.color.find(({ $ }) => $.name === 'colorAccent')._;
  expect([colors, colorsNight].map(getAccent)).toEqual([lightColors.brand, darkColors.brand]);
});
