import {
  authorizationResponseSchema,
  locationsResponseSchema,
  storeTokenSchema,
} from '@/domain/api/groceryApi';
import { requestJson, RETURN_URL } from '../support/startTestServer';
import {
  createMatchRequest,
  expectApiError,
  registerSharedServer,
  startServerWithKrogerStub,
  startTemporaryServer,
} from './serverFixtures';

const server = registerSharedServer();
const refreshTokens = (refreshToken: string) =>
  server.postToBackend('/store/token/refresh', { refreshToken });

describe('POST /store/locations', () => {
  const listLocations = async (zip: string) =>
    locationsResponseSchema.parse((await server.postToBackend('/store/locations', { zip })).body).locations;

  test('returns only supermarkets, those with pickup first', async () => {
    const locations = await listLocations('45202-1234');
    expect(locations.map(({ name }) => name)).toEqual([
      'Kroger - Maple Street',
      'Kroger - Riverside Plaza',
      'Kroger - Old Town',
    ]);
    expect(locations[0]).toMatchObject({
      storeLocationId: '45200101',
      address: '120 Maple St, Fairview, OH 45202',
      cartUrl: `${server.krogerUrl}/cart`,
    });
  });

  test.each([
    ['97202', 'Fred Meyer', 'fredmeyer'],
    ['20009', 'Harris Teeter', 'harristeeter'],
  ])('names the chain near %s', async (zip, chainName, banner) => {
    expect((await listLocations(zip))[0]).toMatchObject({ chainName, banner });
  });

  test.each(['10001', '02134', '96813', '00000'])('returns an empty list for %s', async (zip) => {
    expect(await listLocations(zip)).toEqual([]);
  });

  test('a failed search is store_unavailable, not an empty list', async () => {
    await server.postControl('faults', { search: 'error_503' });
    expectApiError(await server.postToBackend('/store/locations', { zip: '45202' }), 'store_unavailable');
  });
});

describe('sign-in', () => {
  test('the authorization configuration has the cart scope and no secret', async () => {
    const { body } = await server.postToBackend('/store/authorization', {
      returnUrl: RETURN_URL,
      banner: 'ralphs',
    });
    expect(authorizationResponseSchema.strict().parse(body)).toEqual({
      authorizationEndpoint: `${server.krogerUrl}/v1/connect/oauth2/authorize`,
      clientId: 'cookback-dev',
      redirectUri: `${server.url}/store/callback`,
      scopes: ['cart.basic:write'],
      extraParams: { banner: 'ralphs' },
    });
  });

  test('another returnUrl is rejected with both values', async () => {
    const response = await server.postToBackend('/store/authorization', {
      returnUrl: 'other://callback',
      banner: 'kroger',
    });
    expectApiError(response, 'invalid_request', `${RETURN_URL}, received other://callback`);
  });

  test('the callback forwards only code, state and error, to the configured URL', async () => {
    const forwardedFields = { code: 'a&b=c#d\r\ne', state: 'é /' };
    const query = new URLSearchParams({ ...forwardedFields, returnUrl: 'other://callback' });
    const { status, headers } = await requestJson(`${server.url}/store/callback?${query}`);
    expect([status, headers.get('location')]).toEqual([
      302,
      `${RETURN_URL}?${new URLSearchParams(forwardedFields)}`,
    ]);
  });

  test.each(['', '?state=a', '?code=a&code=b'])('the callback rejects the query %p', async (query) => {
    expectApiError(await requestJson(`${server.url}/store/callback${query}`), 'invalid_request');
  });

  test('a refusal returns access_denied and the state to the app', async () => {
    const { returnUrl } = await server.submitSignIn({ decision: 'deny' });
    expect(Object.fromEntries(returnUrl.searchParams)).toEqual({
      error: 'access_denied',
      state: 'test-state',
    });
  });

  test('a code gives a StoreToken once', async () => {
    const { code, codeVerifier } = await server.submitSignIn();
    const { expiresAt } = storeTokenSchema.parse(
      (await server.postToBackend('/store/token', { code, codeVerifier })).body,
    );
    expect(Math.round((Date.parse(expiresAt) - Date.now()) / 60_000)).toBe(30);
    expectApiError(
      await server.postToBackend('/store/token', { code, codeVerifier }),
      'store_sign_in_failed',
    );
  });

  test('a wrong PKCE verifier is store_sign_in_failed', async () => {
    const { code } = await server.submitSignIn();
    expectApiError(
      await server.postToBackend('/store/token', { code, codeVerifier: 'x'.repeat(43) }),
      'store_sign_in_failed',
    );
  });
});

describe('POST /store/token/refresh', () => {
  test('rotates the pair and rejects the used refresh token', async () => {
    const { refreshToken } = await server.connectCustomer();
    const rotatedToken = storeTokenSchema.parse((await refreshTokens(refreshToken)).body);
    expectApiError(await refreshTokens(refreshToken), 'store_session_expired');
    expect((await refreshTokens(rotatedToken.refreshToken)).status).toBe(200);
  });

  test('a revoked session is store_session_expired', async () => {
    const { refreshToken } = await server.connectCustomer();
    await server.postControl('revoke-sessions');
    expectApiError(await refreshTokens(refreshToken), 'store_session_expired');
  });

  test.each([
    [400, '{"error":"invalid_request","error_description":"invalid credentials"}', 'store_unavailable'],
    [400, '{"errors":{"error":"unauthorized"}}', 'store_unavailable'],
    [400, '<html>Bad Request</html>', 'store_unavailable'],
    [400, '{"errors":{"error":"invalid_grant"}}', 'store_session_expired'],
    [500, '', 'store_unavailable'],
    [200, '{"access_token":"a"}', 'store_unavailable'],
  ])('status %d with %p is %s, without a retry', async (status, body, expectedCode) => {
    const handleRequest = jest.fn((_request, response) => response.writeHead(status).end(body));
    const { postToBackend } = await startServerWithKrogerStub(handleRequest);
    expectApiError(await postToBackend('/store/token/refresh', { refreshToken: 'token' }), expectedCode);
    expect(handleRequest).toHaveBeenCalledTimes(1);
  });
});

test("a fault in the server's credentials is store_unavailable and keeps the customer's session", async () => {
  const { refreshToken } = await server.connectCustomer();
  const { code, codeVerifier } = await server.submitSignIn();
  await server.postControl('faults', { badClientCredentials: true });
  expectApiError(await refreshTokens(refreshToken), 'store_unavailable');
  expectApiError(await server.postToBackend('/store/token', { code, codeVerifier }), 'store_unavailable');
  expectApiError(await server.postToBackend('/store/locations', { zip: '45202' }), 'store_unavailable');
  expectApiError(await server.postToBackend('/store/match', createMatchRequest('lime')), 'store_unavailable');
  await server.postControl('faults', { badClientCredentials: false });
  expect((await refreshTokens(refreshToken)).status).toBe(200);
});

test('without Kroger configuration every store route is store_unavailable', async () => {
  const { postToBackend } = await startTemporaryServer({ grocery: null });
  for (const path of ['locations', 'authorization', 'token', 'token/refresh', 'match', 'cart']) {
    expectApiError(await postToBackend(`/store/${path}`), 'store_unavailable', 'KROGER_CLIENT_ID');
  }
});
