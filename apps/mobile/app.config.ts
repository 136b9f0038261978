import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'DjVu PDF Reader',
  slug: 'djvu-pdf-reader',
  version: '0.1.0',
  scheme: 'djvupdfreader',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'org.djvupdfreader.app',
    supportsTablet: true,
  },
  android: {
    package: 'org.djvupdfreader.app',
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: '#A85A3A' },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  extra: { backendUrl: process.env['BACKEND_URL'] },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-asset',
    'expo-sqlite',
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
