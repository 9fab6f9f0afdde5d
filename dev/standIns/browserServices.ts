import { AxiosError } from 'axios';
import { createHttpClient } from '@/lib/api/httpClient';
import type { ImageFiles, NetworkMonitor, PhotoPicker, SecureStorage, Services } from '@/lib/services';
import { showToast } from '@/stores/toastStore';
import { createBrowserTextRecognizer } from '../recognition/browserTextRecognizer';
import { adjustableClock } from './adjustableClock';
import { BrowserShareReceiver, createIncomingImage } from './BrowserShareReceiver';
import { getDevSettings, setDevSettings, subscribeToDevSetting } from './devSettings';
import { fakeBilling } from './fakeBilling';

/** The recognizer's workers start after the first screen has rendered. */
const RECOGNIZER_PRELOAD_DELAY_MS = 1500;

export const chooseImageFile = () =>
  new Promise<File | undefined>((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

const photoPicker: PhotoPicker = {
  async pickImage() {
    if (getDevSettings().isPhotoAccessDenied) return 'denied';
    const file = await chooseImageFile();
    return file ? createIncomingImage(file) : 'canceled';
  },
  async openSettings() {
    setDevSettings({ isPhotoAccessDenied: false });
    showToast('A phone opens its Settings app here. Photo access is now allowed.', 'info');
  },
};

const imageFiles: ImageFiles = {
  openImage: async (uri) => (await fetch(uri)).blob(),
  saveDataUri: (dataUri) => dataUri,
  deleteCopies: ({ uri }) => URL.revokeObjectURL(uri),
  // Object URLs end with the page, so no copy outlives a run.
  deleteStaleCopies: () => {},
};

const secureStorage: SecureStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

const networkMonitor: NetworkMonitor = {
  onChange(listener) {
    const notifyListener = () => listener(!getDevSettings().isOffline);
    notifyListener();
    return subscribeToDevSetting('isOffline', notifyListener);
  },
};

export function createBrowserServices(apiUrl: string): Services {
  const httpClient = createHttpClient(apiUrl);
  httpClient.interceptors.request.use((config) => {
    if (getDevSettings().isOffline) throw new AxiosError('isOffline is true', AxiosError.ERR_NETWORK);
    return config;
  });
  // Only changes are followed: `navigator.onLine` is false on a computer without a network, where localhost works.
  window.addEventListener('offline', () => setDevSettings({ isOffline: true }));
  window.addEventListener('online', () => setDevSettings({ isOffline: false }));

  const textRecognizer = createBrowserTextRecognizer();
  setTimeout(() => textRecognizer.preload(), RECOGNIZER_PRELOAD_DELAY_MS);
  return {
    httpClient,
    textRecognizer,
    ShareReceiver: BrowserShareReceiver,
    photoPicker,
    imageFiles,
    secureStorage,
    billing: fakeBilling,
    clock: adjustableClock,
    networkMonitor,
  };
}
