import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { signInToGroceryAccount } from '@/lib/grocery/signIn';
import { readToken } from '@/lib/grocery/tokenStorage';
import { expoModules } from './support/nativeModules';
import { openAppLink, setAppState } from './support/systemEvents';
import { createTestServices, STORE_TOKEN } from './support/testServices';

const RETURN_URL = 'cookback://store-callback';
const handleAuthorizationRequest = jest.fn(() => ({
  authorizationEndpoint: 'https://store.cookback.test/authorize',
  clientId: 'cookback',
  redirectUri: 'https://api.cookback.test/store/callback',
  scopes: ['cart.basic:write'],
  extraParams: { banner: 'kroger' },
}));
const handleTokenRequest = jest.fn(() => STORE_TOKEN);
const services = createTestServices({
  '/store/authorization': handleAuthorizationRequest,
  '/store/token': handleTokenRequest,
});
const openNativeBrowser =
  expoModules.ExpoWebBrowser[Platform.OS === 'ios' ? 'openAuthSessionAsync' : 'openBrowserAsync'];

beforeEach(() => jest.useFakeTimers());

/**
 * Runs a sign-in whose page redirects with `params` and the request's `state`, or is closed when `params` is null.
 * On Android, the link arrives `linkDelayMs` after the app becomes active.
 */
async function runSignIn(params, linkDelayMs = -10) {
  openNativeBrowser.mockImplementationOnce(async (authorizationUrl) => {
    const state = new URL(authorizationUrl).searchParams.get('state');
    const url = params && `${RETURN_URL}?${new URLSearchParams({ state, ...params })}`;
    if (Platform.OS === 'ios') return { type: url ? 'success' : 'cancel', url };
    setTimeout(() => setAppState('active'), 1000);
    if (url) setTimeout(() => openAppLink(url), 1000 + linkDelayMs);
    return { type: 'opened' };
  });
  const [isSignedIn] = await Promise.all([
    signInToGroceryAccount(services, 'kroger'),
    jest.runAllTimersAsync(),
  ]).finally(jest.runAllTimersAsync);
  return isSignedIn;
}

test('a completed sign-in exchanges the code with the PKCE verifier and stores the token', async () => {
  expect(await runSignIn({ code: 'code-1' })).toBe(true);
  expect(handleAuthorizationRequest).toHaveBeenCalledWith({ returnUrl: RETURN_URL, banner: 'kroger' });
  const [{ code, codeVerifier }] = handleTokenRequest.mock.calls[0];
  expect(code).toBe('code-1');
  expect(Object.fromEntries(new URL(openNativeBrowser.mock.calls[0][0]).searchParams)).toMatchObject({
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    redirect_uri: 'https://api.cookback.test/store/callback',
    banner: 'kroger',
  });
  expect(await readToken(services.secureStorage)).toEqual(STORE_TOKEN);
});

test.each([
  ['a wrong state', { code: 'code-1', state: 'other' }],
  ['no code', {}],
  ['server_error', { error: 'server_error' }],
])('a redirect with %s rejects without a token request', async (_, params) => {
  await expect(runSignIn(params)).rejects.toThrow('Sign-in redirect');
  expect(handleTokenRequest).not.toHaveBeenCalled();
});

test.each([
  ['denies access', { error: 'access_denied' }],
  ['closes the page', null],
])('the result is false when the user %s, and a second attempt succeeds', async (_, params) => {
  expect(await runSignIn(params)).toBe(false);
  expect(await readToken(services.secureStorage)).toBeUndefined();
  expect(await runSignIn({ code: 'code-2' })).toBe(true);
});

if (Platform.OS === 'android') {
  test('a dismiss followed by the link completes the sign-in', async () => {
    expect(await runSignIn({ code: 'code-1' }, 300)).toBe(true);
  });

  test('a dismiss followed by a link with a wrong state rejects', async () => {
    await expect(runSignIn({ code: 'code-1', state: 'other' }, 300)).rejects.toThrow('wrong state');
  });
}
