import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AxiosInstance } from 'axios';
import { eraseRecords } from '@/lib/storage/records';
import { createDemoRecords } from '../demoHistory';
import { adjustableClock } from '../standIns/adjustableClock';
import { chooseImageFile } from '../standIns/browserServices';
import { shareFile } from '../standIns/BrowserShareReceiver';

export const shareSample = async (url: string) => shareFile(await (await fetch(url)).blob());

export async function shareChosenImage() {
  const file = await chooseImageFile();
  if (file) await shareFile(file);
}

const requestKrogerUrl = async (httpClient: AxiosInstance) =>
  (await httpClient.get<{ url: string }>('/dev/kroger')).data.url;

export const controlKroger = async (
  httpClient: AxiosInstance,
  action: 'expire-access-tokens' | 'revoke-sessions',
) => httpClient.post(`${await requestKrogerUrl(httpClient)}/control/${action}`, {});

export const openKrogerCart = async (httpClient: AxiosInstance) =>
  window.open(`${await requestKrogerUrl(httpClient)}/cart`);

export async function loadDemoHistory(httpClient: AxiosInstance) {
  const records = await createDemoRecords(
    httpClient,

    adjustableClock.now(),
  );
  await eraseRecords();
  await AsyncStorage.multiSet(Object.entries(records).map(([key, record]) => [key, JSON.stringify(record)]));
  location.reload();
}

export function resetPreview() {
  localStorage.clear();
  sessionStorage.clear();
  location.reload();
}
