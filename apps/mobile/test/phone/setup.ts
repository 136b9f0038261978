import { afterEach, expect, jest } from '@jest/globals';
import 'react-native-gesture-handler/jestSetup';
import { NativeModules } from 'react-native';
import './hermes';

// jest-expo fakes the other native modules.
jest.mock('expo-file-system/src/ExpoFileSystem', () => require('./disk').fileSystemModule);
jest.mock('expo-file-system/legacy', () => require('./disk').legacyFileSystem);
jest.mock('@/platform/content-names', () => ({ contentNames: require('./disk').contentNamesModule }));
jest.mock('expo-asset/build/ExpoAsset', () => require('./disk').assetModule);
jest.mock('expo-sqlite', () => {
  const { DatabaseSync } = process.getBuiltinModule('node:sqlite');
  return { openDatabaseAsync: async () => require('./sqlite').asExpoDatabase(new DatabaseSync(':memory:')) };
});
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-constants', () => ({
  ...jest.requireActual<object>('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: require('../../app.config').default },
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-secure-store', () => {
  const kept = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => kept.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void kept.set(key, value),
    deleteItemAsync: async (key: string) => void kept.delete(key),
  };
});
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  // On iOS it is the last `en*` interface that counts.
  getIpAddressAsync: async () => require('./sockets').lastAddress(),
  useNetworkState: () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-print', () => ({
  async printToFileAsync({ html }: { html: string }) {
    const file = new (require('expo-file-system').File)('file:///mock/cache/printed.pdf');
    file.write(`%PDF ${html}`);
    return { uri: file.uri };
  },
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: async () => {} }));
jest.mock('expo-linking/build/ExpoLinking', () => ({ getLinkingURL: jest.fn(() => null), clearInitialURL: jest.fn() }));
jest.mock('react-native-webview/lib/RNCWebViewNativeComponent', () => require('./web-view').webViewComponent);
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({}));
jest.mock('react-native-quick-base64', () => require('./sockets').nativeBase64);
jest.mock('react-native-blob-util', () => require('./disk').blobUtil);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
// Installed for the router's drawer, which the app doesn't use, and slow to load.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
NativeModules['TcpSockets'] = require('./sockets').socketsModule;

// The app runs on real timers and changes by itself, as on a phone, so tests wait for what they expect.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

// The app is never closed, so its last timers would keep Jest waiting.
for (const name of ['setTimeout', 'setInterval'] as const) {
  const start = globalThis[name];
  Object.assign(globalThis, { [name]: (...given: Parameters<typeof setTimeout>) => start(...given).unref() });
}

// React Native reports a prop, style or call that a phone can't take as a warning.
const complaints: unknown[][] = [];
for (const level of ['warn', 'error'] as const) {
  jest.spyOn(console, level).mockImplementation((...words) => void complaints.push(words));
}
afterEach(() => expect(complaints.splice(0)).toEqual([]));
