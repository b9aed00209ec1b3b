import type { ExpoConfig } from 'expo/config';

const APP_ID = 'com.tallyhoop.app';
const BRAND_BACKGROUND_COLOR = '#1D1D1D';
const SHARED_LINK_PREFIXES = ['/g/', '/e/', '/t/', '/claim/', '/join/'];

// Shared links are served by the API, so its host is also the universal link host.
const apiUrl = process.env.TALLYHOOP_API_URL;
const linkHosts = apiUrl?.startsWith('https://') ? [new URL(apiUrl).host] : [];

const config: ExpoConfig = {
  name: 'Tallyhoop',
  slug: 'tallyhoop',
  version: '0.1.0',
  scheme: APP_ID,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_BACKGROUND_COLOR,
    },
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: SHARED_LINK_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-notifications',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Tallyhoop opens your photos so that you can choose a team logo.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 200,
        backgroundColor: BRAND_BACKGROUND_COLOR,
      },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { apiUrl },
};

export default config;
