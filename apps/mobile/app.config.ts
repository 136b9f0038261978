import type { ExpoConfig } from 'expo/config';

const APP_ID = 'org.djvupdfreader.app';

const config: ExpoConfig = {
  name: 'DjVu PDF Reader',
  slug: 'djvu-pdf-reader',
  version: '0.1.0',
  // Google ends a sign-in only at a scheme that is the app's id.
  scheme: ['djvupdfreader', APP_ID],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Imports books from shared folders on your network, and lets a computer there send and fetch books.',
      // Plain HTTP only to IP addresses and local names.
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: '#A85A3A' },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  extra: {
    backendUrl: process.env['BACKEND_URL'],
    googleClientIds: {
      ios: process.env['GOOGLE_IOS_CLIENT_ID'],
      android: process.env['GOOGLE_ANDROID_CLIENT_ID'],
      web: process.env['GOOGLE_WEB_CLIENT_ID'],
    },
    yandexClientId: process.env['YANDEX_CLIENT_ID'],
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-asset',
    'expo-sqlite',
    // Home servers speak plain HTTP, and Android can't allow that for the local network alone.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    './plugins/with-library',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#111827' },
      },
    ],
  ],
};

export default config;
