import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidManifest,
  withAndroidStyles,
} from 'expo/config-plugins.js';

const APP_ID = 'pk.turpai.app';
const BRAND_COLOR = { light: '#765A3A', dark: '#D8B88F' };

function readApiUrl(): string {
  const apiUrl = process.env.API_URL?.trim() ?? '';
  if (!/^https?:\/\//.test(apiUrl) || !URL.canParse(apiUrl)) {
    // Expo would bury a thrown error in a stack trace.
    console.error('Set API_URL to the server’s address, such as https://api.example.com.');
    process.exit(1);
  }
  return apiUrl.replace(/\/+$/, '');
}

/** The interface is English, so a phone that is set to Urdu must not mirror it. */
function withLeftToRightLayout(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:supportsRtl'] = 'false';
    return mod;
  });
}

/** Replaces Android's default teal in the date and time pickers and the text selection. */
function withAccentColor(config: ExpoConfig): ExpoConfig {
  const name = 'colorAccent';
  const createColorMod =
    (value: string): Parameters<typeof withAndroidColors>[1] =>
    (mod) => {
      mod.modResults = AndroidConfig.Colors.assignColorValue(mod.modResults, { name, value });
      return mod;
    };
  config = withAndroidColors(config, createColorMod(BRAND_COLOR.light));
  config = withAndroidColorsNight(config, createColorMod(BRAND_COLOR.dark));
  return withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name,
      value: `@color/${name}`,
    });
    return mod;
  });
}

export default function createAppConfig(): ExpoConfig {
  const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_API_KEY;
  const config: ExpoConfig = {
    name: 'Turpai',
    slug: 'turpai',
    version: '1.0.0',
    scheme: 'turpai',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
    android: {
      package: APP_ID,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        backgroundColor: BRAND_COLOR.light,
      },
      // Cached chats and drafts are private, and stay out of cloud backups.
      allowBackup: false,
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.VIBRATE'],
    },
    plugins: [
      'expo-font',
      '@react-native-community/datetimepicker',
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 120,
          backgroundColor: '#F8F3EC',
          dark: { backgroundColor: '#1B1713' },
        },
      ],
      [
        'expo-image-picker',
        {
          photosPermission:
            'Turpai uses the photos you choose for your orders, chats, profile and shop.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Turpai uses your location to find tailors near you, or to place your shop on the map.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey }],
    ],
    extra: { apiUrl: readApiUrl(), hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  };
  return withAccentColor(withLeftToRightLayout(config));
}
