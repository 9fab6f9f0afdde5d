import { createHash, randomFillSync, randomUUID } from 'node:crypto';
import { NativeModules } from 'react-native';
import appJson from '@/app.json';
import { filesByPath, fileSystemModule } from './fileSystemModule';
import { createRecognitionResult } from './orderScreenshot';
import { shareIntentModule } from './shareIntentModule';
import { asyncStorageModule, secureStoreModule, secureValues, storedValues } from './storageModules';
import { installSystemEvents, linkingModule, setAppState } from './systemEvents';

/** Only the native side of each library is replaced, so the library's own JavaScript runs. */

export const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export const createPermission = (status, accessPrivileges) => ({
  status,
  accessPrivileges,
  granted: status === 'granted',
  canAskAgain: status !== 'denied',
  expires: 'never',
});

export const expoModules = {
  ExponentConstants: { executionEnvironment: 'bare', manifest: JSON.stringify(appJson.expo) },
  ExponentImagePicker: {
    requestMediaLibraryPermissionsAsync: jest.fn(async () => createPermission('granted', 'all')),
    launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  },
  ExpoCrypto: {
    randomUUID: () => randomUUID(),
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm.replace('-', '')).update(text).digest(encoding),
  },
  ExpoHaptics: { notificationAsync: jest.fn(async () => {}) },
  ExpoLinking: linkingModule,
  ExpoSecureStore: secureStoreModule,
  ExpoShareIntentModule: shareIntentModule,
  ExpoSplashScreen: { preventAutoHideAsync: async () => true, hide: jest.fn() },
  ExpoUpdates: null,
  ExpoWebBrowser: { openAuthSessionAsync: jest.fn(), openBrowserAsync: jest.fn() },
  FileSystem: fileSystemModule,
};

export const bridgeModules = {
  RNCAsyncStorage: asyncStorageModule,
  RNCNetInfo: {
    getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }),
    configure() {},
    addListener() {},
    removeListeners() {},
  },
  RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics: WINDOW_METRICS }) },
  TextRecognition: { recognize: jest.fn(async () => createRecognitionResult()) },
};

export function installNativeModules() {
  installSystemEvents();
  for (const [name, value] of Object.entries(bridgeModules))
    Object.defineProperty(NativeModules, name, { value });
  const expoModulesCore = jest.requireMock('expo-modules-core');
  for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const requirePresetModule = expoModulesCore[functionName];
    expoModulesCore[functionName] = (name) =>
      name in expoModules ? expoModules[name] : requirePresetModule(name);
  }
}

export function resetNativeModules() {
  for (const values of [filesByPath, storedValues, secureValues]) values.clear();
  shareIntentModule.storedPayload = null;
  linkingModule.url = null;
  setAppState('active');
}
