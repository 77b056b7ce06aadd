import type { ExpoConfig } from 'expo/config';

if (process.env.EAS_BUILD && !process.env.EXPO_PUBLIC_API_URL) {
  throw new Error("Set EXPO_PUBLIC_API_URL to the server's address before building for phones.");
}

const APP_ID = process.env.APP_ID || 'app.servicebusinessmessaging';
const GRAPHITE = '#1B2027';
const SAFETY_ORANGE = '#FF7A1F';

const config: ExpoConfig = {
  name: 'Service Business Messaging',
  slug: 'service-business-messaging',
  scheme: 'sbm',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: GRAPHITE,
    },
    // expo-audio's manifest asks for it, but the app only plays sounds.
    blockedPermissions: ['android.permission.RECORD_AUDIO'],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: GRAPHITE },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: GRAPHITE },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: SAFETY_ORANGE }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take photos to text to a customer or add to a job.',
        photosPermission: 'Choose photos to text to a customer or add to a job.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location lets a customer follow you on a map while you are on the way to their job.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
  ],
};

export default config;
