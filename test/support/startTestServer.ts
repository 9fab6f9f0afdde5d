import { createHash, randomBytes } from 'node:crypto';
import { TEST_LOGIN } from '@/dev/kroger/pages';
import { startDevBackend, type DevBackendOptions } from '@/dev/server/startDevBackend';

export const APP_URL = 'http://localhost:8081';
export const RETURN_URL = `${APP_URL}/store-callback`;

export async function requestJson(url: string, init?: RequestInit) {
  const response = await fetch(url, { redirect: 'manual', ...init });
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : null };
}

export const postJson = (url: string, body: unknown = {}, headers = {}) =>
  requestJson(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });

/** Starts the backend and the fake Kroger on ephemeral ports, with helpers that call them over HTTP. */
export async function startTestServer(options: Partial<DevBackendOptions> = {}) {
  const backend = await startDevBackend({ appUrl: APP_URL, publicHost: '127.0.0.1', ...options });
  const postToBackend = (path: string, body?: unknown, headers = {}) =>
    postJson(backend.url + path, body, headers);

  /** Does what the app and the customer do, up to the redirect back to the app. */
  async function submitSignIn(formFields = {}) {
    const { body: config } = await postToBackend('/store/authorization', {
      returnUrl: RETURN_URL,
      banner: 'kroger',
    });
    const codeVerifier = randomBytes(48).toString('base64url');
    const query = new URLSearchParams({
      ...config.extraParams,
      client_id: config.clientId,
      redirect_uri: config.redirectUri,
      scope: config.scopes.join(' '),
      response_type: 'code',
      state: 'test-state',
      code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
      code_challenge_method: 'S256',
    });
    const response = await fetch(`${config.authorizationEndpoint}?${query}`, {
      method: 'POST',
      body: new URLSearchParams({ ...TEST_LOGIN, decision: 'allow', ...formFields }),
      redirect: 'manual',
    });
    const callbackUrl = response.headers.get('location');
    const returnUrl = callbackUrl && new URL((await requestJson(callbackUrl)).headers.get('location'));
    return {
      pageHtml: await response.text(),
      returnUrl,
      code: returnUrl?.searchParams.get('code'),
      codeVerifier,
    };
  }

  return {
    ...backend,
    postToBackend,
    submitSignIn,
    async connectCustomer() {
      const { code, codeVerifier } = await submitSignIn();
      return (await postToBackend('/store/token', { code, codeVerifier })).body;
    },
    postControl: (name: string, body?: unknown) => postJson(`${backend.krogerUrl}/control/${name}`, body),
    getControl: async (name: string) => (await requestJson(`${backend.krogerUrl}/control/${name}`)).body,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
