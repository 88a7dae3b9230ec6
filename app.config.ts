import type { ExpoConfig } from 'expo/config';

const APP_ID = 'pk.turpai.app';

export default function createAppConfig(): ExpoConfig {
  const androidGoogleMapsApiKey = process.env.ANDROID_MAPS_API_KEY;
  return {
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
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#765A3A' },
      // Cached chats and drafts are private, and stay out of cloud backups.
      allowBackup: false,
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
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
    extra: { apiUrl: process.env.API_URL, hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  };
}
