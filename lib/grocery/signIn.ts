import { AuthRequest } from 'expo-auth-session';
import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { requestAuthorizationConfig, requestToken } from '../api/groceryApi';
import type { Services } from '../services';
import { writeToken } from './tokenStorage';

export const SIGN_IN_RETURN_PATH = 'store-callback';
const LATE_REDIRECT_TIMEOUT_MS = 750;

/** Returns the redirect URL, or null when the user closed the page. */
async function openSignInPage(authorizationUrl: string, returnUrl: string): Promise<string | null> {
  let linkedUrl: string | null = null;
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (url.startsWith(returnUrl)) linkedUrl = url;
  });
  try {
    const result = await openAuthSessionAsync(authorizationUrl, returnUrl);
    if (result.type === 'success') return result.url;
    // Android can report `dismiss` for a completed sign-in and deliver the redirect as a link afterward.
    if (result.type === 'dismiss')
      await new Promise((resolve) => setTimeout(resolve, LATE_REDIRECT_TIMEOUT_MS));
    return linkedUrl;
  } finally {
    subscription.remove();
  }
}

/** Runs the authorization code flow with PKCE and saves the token. Returns false when the user declines. */
export async function signInToGroceryAccount(
  { httpClient, secureStorage }: Pick<Services, 'httpClient' | 'secureStorage'>,
  banner: string,
): Promise<boolean> {
  const returnUrl = Linking.createURL(SIGN_IN_RETURN_PATH);
  const { authorizationEndpoint, ...config } = await requestAuthorizationConfig(httpClient, {
    returnUrl,
    banner,
  });
  const authRequest = new AuthRequest({ ...config, usePKCE: true });
  const redirectUrl = await openSignInPage(
    await authRequest.makeAuthUrlAsync({ authorizationEndpoint }),
    returnUrl,
  );
  if (redirectUrl === null) return false;

  const result = authRequest.parseReturnUrl(redirectUrl);
  if (result.type === 'error' && result.error?.code === 'access_denied') return false;
  const code = result.type === 'success' ? result.params.code : undefined;
  if (!code || !authRequest.codeVerifier)
    throw new Error('Sign-in redirect has an error, a wrong state or no code');
  await writeToken(
    secureStorage,
    await requestToken(httpClient, { code, codeVerifier: authRequest.codeVerifier }),
  );
  return true;
}
