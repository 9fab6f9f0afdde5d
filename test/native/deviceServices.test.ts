import { DeviceEventEmitter } from 'react-native';
import { getMembershipStatus } from '@/domain/membership';
import { createDeviceServices } from '@/lib/device/deviceServices';
import { readToken, removeToken, writeToken } from '@/lib/grocery/tokenStorage';
import { secureStoreModule, storedValues } from './support/storageModules';
import { setAppState } from './support/systemEvents';
import { createTestServices, STORE_TOKEN } from './support/testServices';

const { billing, clock, networkMonitor, secureStorage } = createTestServices();

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 23, 59) }));

test('createDeviceServices names EXPO_PUBLIC_API_URL when it is missing', () => {
  delete process.env.EXPO_PUBLIC_API_URL;
  expect(() => createDeviceServices()).toThrow('EXPO_PUBLIC_API_URL must be set');
});

test('createDeviceServices reads the backend URL from EXPO_PUBLIC_API_URL', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://backend.cookback.test';
  expect(createDeviceServices().httpClient.getUri({ url: '/recipes' })).toBe(
    'https://backend.cookback.test/recipes',
  );
});

test('the token is stored for this device only, outside AsyncStorage, until it is removed', async () => {
  await writeToken(secureStorage, STORE_TOKEN);
  expect(secureStoreModule.setValueWithKeyAsync.mock.calls[0][2]).toEqual({
    keychainAccessible: secureStoreModule.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
  expect(await readToken(secureStorage)).toEqual(STORE_TOKEN);
  expect(storedValues.size).toBe(0);
  await removeToken(secureStorage);
  expect(await readToken(secureStorage)).toBeUndefined();
});

test('the clock reports each local midnight until the listener unsubscribes', () => {
  const listener = jest.fn(() => clock.now());
  const unsubscribe = clock.onChange(listener);
  jest.advanceTimersByTime(25 * 3_600_000);
  unsubscribe();
  jest.advanceTimersByTime(48 * 3_600_000);
  setAppState('active');
  expect(listener.mock.results.map(({ value }) => value)).toEqual([
    new Date(2027, 0, 9),
    new Date(2027, 0, 10),
  ]);
});

test('the clock reports a return to the foreground and reschedules midnight', () => {
  const listener = jest.fn();
  const unsubscribe = clock.onChange(listener);
  setAppState('background');
  jest.setSystemTime(new Date(2027, 0, 11, 23, 0));
  setAppState('active');
  jest.advanceTimersByTime(3_599_999);
  expect(listener).toHaveBeenCalledTimes(1);
  jest.advanceTimersByTime(1);
  expect(listener).toHaveBeenCalledTimes(2);
  unsubscribe();
});

test('billing is unavailable and grants no membership', async () => {
  expect(await billing.purchase('annual')).toEqual({ status: 'unavailable' });
  expect(await billing.restore()).toEqual({ status: 'unavailable' });
  expect(getMembershipStatus(await billing.getEntitlement(), new Date())).toBe('free');
});

test('the network monitor follows the connection and sends no reachability request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  const listener = jest.fn();
  const unsubscribe = networkMonitor.onChange(listener);
  await jest.advanceTimersByTimeAsync(0);
  for (const [type, isConnected, expectedIsOnline] of [
    ['none', false, false],
    ['unknown', null, true],
    ['wifi', true, true],
  ]) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type, isConnected, details: null });
    await jest.advanceTimersByTimeAsync(60_000);
    expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
  }
  expect(fetchSpy).not.toHaveBeenCalled();
  unsubscribe();
});
