import { storeTokenSchema, type StoreToken } from '@/domain/api/groceryApi';
import type { SecureStorage } from '../services';
import { parseJson } from '../storage/parseJson';

/** The pair is one value, so that a rotation replaces both tokens or neither. */
const TOKEN_KEY = 'cookback.storeToken';

export const readToken = async (secureStorage: SecureStorage): Promise<StoreToken | undefined> =>
  parseJson(storeTokenSchema, (await secureStorage.getItem(TOKEN_KEY)) ?? '');

export const writeToken = (secureStorage: SecureStorage, token: StoreToken) =>
  secureStorage.setItem(TOKEN_KEY, JSON.stringify(token));

export const removeToken = (secureStorage: SecureStorage) => secureStorage.removeItem(TOKEN_KEY);
