import { APP_URL, requestJson } from '../support/startTestServer';
import {
  createMatchRequest,
  expectApiError,
  registerSharedServer,
  startTemporaryServer,
  STORE_LOCATION_ID,
} from './serverFixtures';

const server = registerSharedServer();
const postRawBody = (body: string, contentType = 'application/json') =>
  requestJson(`${server.url}/store/locations`, {
    method: 'POST',
    headers: { 'content-type': contentType },
    body,
  });

test('GET /health returns 200', async () => {
  expect(await requestJson(`${server.url}/health`)).toMatchObject({ status: 200, body: { status: 'ok' } });
});

test("GET /dev/kroger returns the fake's URL", async () => {
  expect((await requestJson(`${server.url}/dev/kroger`)).body).toEqual({ url: server.krogerUrl });
});

describe('error shape', () => {
  test.each(['{"zip":', '', 'null', '[]', '{"zip":45202}', '{"zip":"45202","__proto__":{}}'])(
    'body %p is invalid_request',
    async (body) => {
      expectApiError(await postRawBody(body), 'invalid_request');
    },
  );

  test.each(['text/plain', 'application/x-www-form-urlencoded', 'invalid'])(
    'content type %s is invalid_request',
    async (contentType) => {
      expectApiError(await postRawBody('{"zip":"45202"}', contentType), 'invalid_request', 'Content-Type');
    },
  );

  test('the body limit is 32 kB', async () => {
    expect((await postRawBody('{"zip":"45202"}'.padEnd(32_768))).status).toBe(200);
    expectApiError(await postRawBody('{"zip":"45202"}'.padEnd(32_769)), 'body_too_large', '32768');
  });

  test.each(['/unknown', '/store/match', '/v1/products'])('GET %s is not_found', async (path) => {
    expectApiError(await requestJson(server.url + path), 'not_found');
  });

  test('a malformed URL or an oversized header is invalid_request', async () => {
    expectApiError(await requestJson(`${server.url}/%zz`), 'invalid_request');
    expectApiError(
      await requestJson(`${server.url}/health`, { headers: { cookie: 'a'.repeat(20_000) } }),
      'invalid_request',
      'HEADER_OVERFLOW',
    );
  });
});

test('CORS allows only the configured origin', async () => {
  const getAllowedOrigin = async (origin: string) =>
    (await requestJson(`${server.url}/health`, { headers: { origin } })).headers.get(
      'access-control-allow-origin',
    );
  expect(await getAllowedOrigin(APP_URL)).toBe(APP_URL);
  expect(await getAllowedOrigin('http://other.example')).toBeNull();
});

describe('rate limit', () => {
  async function collectStatuses(trustedProxies: string[], forwardedForHeaders: string[]) {
    const { postToBackend } = await startTemporaryServer({ rateLimitPerMinute: 1, trustedProxies });
    const statuses = [];
    for (const header of forwardedForHeaders) {
      statuses.push(
        (await postToBackend('/store/locations', { zip: '45202' }, { 'x-forwarded-for': header })).status,
      );
    }
    return statuses;
  }

  test('one limit covers all routes except /health, and a browser can read the 429', async () => {
    const { url, postToBackend } = await startTemporaryServer({ rateLimitPerMinute: 1 });
    await postToBackend('/store/locations', { zip: '45202' });
    const response = await postToBackend('/recipes', {}, { origin: APP_URL });
    expectApiError(response, 'rate_limited');
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
    expect(response.headers.get('access-control-allow-origin')).toBe(APP_URL);
    expect((await requestJson(`${url}/health`)).status).toBe(200);
  });

  test.each([[[]], [['10.0.0.0/8']]])(
    'X-Forwarded-For is ignored when trustedProxies is %j',
    async (trustedProxies) => {
      expect(await collectStatuses(trustedProxies, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
    },
  );

  test('behind a trusted proxy, the client is the address that the proxy appended', async () => {
    const headers = ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1', '2001:db8::1', '2001:db8::2'];
    expect(await collectStatuses(['127.0.0.1'], headers)).toEqual([200, 200, 429, 200, 429]);
  });
});

describe('logs', () => {
  async function startLoggingServer(options = {}) {
    const lines: string[] = [];
    const loggingServer = await startTemporaryServer({
      ...options,
      logStream: { write: (line) => lines.push(line) },
    });
    lines.length = 0;
    const readLog = () =>
      lines.map((line) => JSON.stringify({ ...JSON.parse(line), time: 0, pid: 0, hostname: '' })).join('\n');
    return { ...loggingServer, readLog };
  }

  test('contain routes and statuses, but no request data, tokens or addresses', async () => {
    const { url, postToBackend, postControl, submitSignIn, readLog } = await startLoggingServer();
    const { code, codeVerifier } = await submitSignIn();
    const { accessToken, refreshToken } = (await postToBackend('/store/token', { code, codeVerifier })).body;
    const cartRequest = { modality: 'pickup', items: [{ storeProductId: '0001234567890', quantity: 1 }] };
    await postToBackend('/store/cart', cartRequest, { authorization: `Bearer ${accessToken}` });
    await postToBackend('/store/token/refresh', { refreshToken });
    await postToBackend('/store/locations', { zip: '45202' }, { 'x-forwarded-for': '192.0.2.9' });
    await postToBackend('/recipes', {
      dishName: 'private dish',
      cookingStyle: 'easy',
      servings: 2,
      zip: '45202',
    });
    await postControl('faults', { search: 'error_503' });
    await postToBackend('/store/match?private=query', createMatchRequest('private ingredient'));
    await requestJson(`${url}/private-path?zip=45202`);
    await requestJson(`${url}/private%zz`);

    const log = readLog();
    expect(log).toContain('"route":"/store/callback"},"statusCode":302');
    expect(log).toContain('"endpoint":"/v1/products","status":503');
    const privateValues = [
      code,
      codeVerifier,
      accessToken,
      refreshToken,
      STORE_LOCATION_ID,
      'test-state',
      '0001234567890',
      '45202',
      'private',
      '127.0.0.1',
      '192.0.2.9',
      'fake-client-secret',
    ];
    expect(privateValues.filter((value) => log.includes(value))).toEqual([]);
  });

  test('an unexpected error is logged without its message or properties, and returns internal_error', async () => {
    const { url, readLog } = await startLoggingServer({ returnUrl: 'private invalid URL' });
    expectApiError(await requestJson(`${url}/store/callback?code=private`), 'internal_error');
    expect(readLog()).toContain('groceryRoutes.ts');
    expect(readLog()).not.toContain('private');
  });
});
