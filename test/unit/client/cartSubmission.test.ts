import { AxiosError } from 'axios';
import { submitCart } from '@/lib/grocery/cartSubmission';

const createToken = (name) => ({
  accessToken: name,
  refreshToken: `${name}-refresh`,
  expiresAt: '2027-01-08T12:00:00.000Z',
});
const createHttpError = (code) =>
  new AxiosError('Request failed', undefined, undefined, undefined, {
    data: { error: { code, message: code } },
  });
const REQUEST = { modality: 'pickup', items: [{ storeProductId: '0000000004048', quantity: 1 }] };

/** The stored token is `stale`, which the backend rejects. */
function createServices({ refreshError, cartError } = {}) {
  const state = { storedValue: JSON.stringify(createToken('stale')), calls: [] };
  const secureStorage = {
    getItem: async () => state.storedValue,
    setItem: async (_, value) => {
      state.calls.push('save token');
      state.storedValue = value;
    },
    removeItem: async () => (state.storedValue = null),
  };
  const request = async ({ url, headers }) => {
    state.calls.push(headers?.Authorization ?? url);
    if (headers?.Authorization === 'Bearer stale') throw createHttpError('store_session_expired');
    const [error, data] =
      url === '/store/cart' ? [cartError, { addedItemCount: 1 }] : [refreshError, createToken('fresh')];
    if (error) throw error;
    return { data };
  };
  return { state, secureStorage, httpClient: { request } };
}

test('concurrent submissions share one refresh and save the pair before using it', async () => {
  const services = createServices();
  expect(await Promise.all([submitCart(services, REQUEST), submitCart(services, REQUEST)])).toEqual([
    'sent',
    'sent',
  ]);
  expect(services.state.calls).toEqual([
    'Bearer stale',
    'Bearer stale',
    '/store/token/refresh',
    'save token',
    'Bearer fresh',
    'Bearer fresh',
  ]);
});

test.each([
  ['sessionExpired', false, createHttpError('store_session_expired')],
  ['unavailable', true, createHttpError('store_unavailable')],
  ['offline', true, new AxiosError('Network Error', 'ERR_NETWORK')],
])(
  'a failed refresh gives %s, with the token retained: %p',
  async (expectedOutcome, isTokenRetained, refreshError) => {
    const services = createServices({ refreshError });
    expect(await submitCart(services, REQUEST)).toBe(expectedOutcome);
    expect(services.state.storedValue !== null).toBe(isTokenRetained);
  },
);

test.each([
  ['a timeout', 'unconfirmed', new AxiosError('Timeout', 'ETIMEDOUT')],
  ['a lost connection', 'unconfirmed', new AxiosError('Network Error', 'ERR_NETWORK')],
  ['a backend fault', 'unconfirmed', createHttpError('internal_error')],
  ['a rate limit', 'unavailable', createHttpError('rate_limited')],
  ['a second 401', 'sessionExpired', createHttpError('store_session_expired')],
])('%s gives %s and is not resent', async (_, expectedOutcome, cartError) => {
  const services = createServices({ cartError });
  expect(await submitCart(services, REQUEST)).toBe(expectedOutcome);
  expect(services.state.calls.slice(2)).toEqual(['save token', 'Bearer fresh']);
});

test('a refresh does not restore a token that was removed while it was in flight', async () => {
  const services = createServices();
  const { request } = services.httpClient;
  services.httpClient.request = async (config) => {
    if (config.url === '/store/token/refresh') await services.secureStorage.removeItem();
    return request(config);
  };
  expect(await submitCart(services, REQUEST)).toBe('sessionExpired');
  expect(services.state.storedValue).toBeNull();
});
