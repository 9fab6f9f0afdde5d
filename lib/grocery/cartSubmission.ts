import type { CartRequest, StoreToken } from '@/domain/api/groceryApi';
import { requestCartAddition, requestTokenRefresh } from '../api/groceryApi';
import { ApiFailure, hasFailureCode } from '../api/httpClient';
import type { Services } from '../services';
import { readToken, removeToken, writeToken } from './tokenStorage';

type CartServices = Pick<Services, 'httpClient' | 'secureStorage'>;

/** After `unconfirmed` the items may be in the cart. After every other failure they are not. */
export type CartOutcome = 'sent' | 'unconfirmed' | 'sessionExpired' | 'offline' | 'unavailable';

let activeRefresh: Promise<StoreToken> | undefined;

async function rotateToken({ httpClient, secureStorage }: CartServices, rejectedToken: StoreToken) {
  const storedToken = await readToken(secureStorage);
  if (storedToken && storedToken.accessToken !== rejectedToken.accessToken) return storedToken;
  try {
    const token = await requestTokenRefresh(httpClient, rejectedToken.refreshToken);
    // The user can disconnect or erase all data while the refresh is in flight.
    if (!(await readToken(secureStorage))) throw new ApiFailure('store_session_expired');
    await writeToken(secureStorage, token);
    return token;
  } catch (error) {
    if (hasFailureCode(error, 'store_session_expired')) await removeToken(secureStorage);
    throw error;
  }
}

/** A refresh token is single-use, so concurrent callers share one refresh. */
const refreshAccessToken = (services: CartServices, rejectedToken: StoreToken) =>
  (activeRefresh ??= rotateToken(services, rejectedToken).finally(() => (activeRefresh = undefined)));

async function attemptAddition(
  { httpClient }: CartServices,
  token: StoreToken,
  request: CartRequest,
): Promise<CartOutcome> {
  try {
    await requestCartAddition(httpClient, token.accessToken, request);
    return 'sent';
  } catch (error) {
    if (hasFailureCode(error, 'store_session_expired')) return 'sessionExpired';
    return hasFailureCode(error, 'store_unavailable', 'rate_limited', 'invalid_request')
      ? 'unavailable'
      : 'unconfirmed';
  }
}

/** Adds items to the cart. The addition is not idempotent, so only a rejected token causes a second attempt. */
export async function submitCart(services: CartServices, request: CartRequest): Promise<CartOutcome> {
  try {
    const token = await readToken(services.secureStorage);
    if (!token) return 'sessionExpired';
    const outcome = await attemptAddition(services, token, request);
    if (outcome !== 'sessionExpired') return outcome;
    return await attemptAddition(services, await refreshAccessToken(services, token), request);
  } catch (error) {
    if (hasFailureCode(error, 'store_session_expired')) return 'sessionExpired';
    return hasFailureCode(error, 'offline') ? 'offline' : 'unavailable';
  }
}
