import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import { createHttpClient } from '../api/httpClient';
import type { NetworkMonitor, SecureStorage, Services } from '../services';
import { deviceImageFiles } from './deviceImageFiles';
import { mlKitTextRecognizer } from './mlKitTextRecognizer';
import { ShareIntentReceiver } from './ShareIntentReceiver';
import { createClock } from './systemClock';
import { systemPhotoPicker } from './systemPhotoPicker';
import { unavailableBilling } from './unavailableBilling';

const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) =>
    SecureStore.setItemAsync(key, value, { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};

function createNetworkMonitor(): NetworkMonitor {
  // The default reachability check polls a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

export function createDeviceServices(apiUrl = process.env.EXPO_PUBLIC_API_URL): Services {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the backend URL when the app is bundled');
  return {
    httpClient: createHttpClient(apiUrl),
    textRecognizer: mlKitTextRecognizer,
    ShareReceiver: ShareIntentReceiver,
    photoPicker: systemPhotoPicker,
    imageFiles: deviceImageFiles,
    secureStorage,
    billing: unavailableBilling,
    clock: createClock(),
    networkMonitor: createNetworkMonitor(),
  };
}
