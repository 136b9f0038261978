import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env['APP_ID'] || 'org.djvupdfreader.app';

const config: ExpoConfig = {
  name: 'DjVu PDF Reader',
  slug: 'djvu-pdf-reader',
  version: '0.1.0',
  scheme: 'djvupdfreader',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Imports books from shared folders on your network, and lets a computer there send and fetch books.',
      // Plain HTTP only to IP addresses and local names, and for pages in the in-app browser.
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true, NSAllowsArbitraryLoadsInWebContent: true },
      // The system's own menus offer these, and it ends an app that has no text for the one chosen.
      NSCameraUsageDescription: 'Takes a picture when you choose to upload one to a web page.',
      NSMicrophoneUsageDescription: 'Records sound when you choose to upload a video to a web page.',
      NSPhotoLibraryAddUsageDescription: 'Saves a picture when you choose to keep one from a web page.',
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: '#A85A3A' },
    // The template and the libraries ask for these, for features that the app doesn't use.
    blockedPermissions: [
      'CHANGE_NETWORK_STATE',
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  extra: {
    backendUrl: process.env['BACKEND_URL'],
    // None for Android, where Google has withdrawn the redirect to an app's own scheme.
    googleClientIds: {
      ios: process.env['GOOGLE_IOS_CLIENT_ID'],
      web: process.env['GOOGLE_WEB_CLIENT_ID'],
    },
    yandexClientId: process.env['YANDEX_CLIENT_ID'],
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-asset',
    'expo-sqlite',
    [
      'expo-build-properties',
      {
        // Home servers speak plain HTTP, and Android can't allow that for the local network alone.
        android: { usesCleartextTraffic: true },
        // Built with Xcode 27, an app without scenes stops at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    './plugins/with-library',
    './plugins/with-single-opening',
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
