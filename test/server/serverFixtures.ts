import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { DevBackendOptions } from '@/dev/server/startDevBackend';
import { HTTP_STATUS_BY_ERROR_CODE, type ApiErrorCode } from '@/domain/api/errors';
import { startTestServer, type TestServer } from '../support/startTestServer';

export const STORE_LOCATION_ID = '45200101';

const cleanupFunctions: (() => unknown)[] = [];
afterEach(() => Promise.all(cleanupFunctions.splice(0).map((runCleanup) => runCleanup())));

/** Starts one server for the test file, and resets the fake Kroger before each test. */
export function registerSharedServer(options?: Partial<DevBackendOptions>): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  beforeEach(() => server.postControl('reset'));
  afterAll(() => server.close());
  return server;
}

/** Starts a server that closes after the current test. */
export async function startTemporaryServer(options?: Partial<DevBackendOptions>): Promise<TestServer> {
  const server = await startTestServer(options);
  cleanupFunctions.push(server.close);
  return server;
}

/** Starts a server whose Kroger is `handleRequest`, for responses that the fake never sends. */
export async function startServerWithKrogerStub(handleRequest: RequestListener) {
  const stub = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(stub, 'listening');
  const closeStub = () => new Promise((resolve) => stub.close(resolve).closeAllConnections());
  cleanupFunctions.push(closeStub);
  const baseUrl = `http://127.0.0.1:${stub.address().port}`;
  return { ...(await startTemporaryServer({ groceryOverrides: { baseUrl } })), closeStub };
}

export function expectApiError(response, code: ApiErrorCode, messagePart = '') {
  expect({ status: response.status, body: response.body }).toEqual({
    status: HTTP_STATUS_BY_ERROR_CODE[code],
    body: { error: { code, message: expect.stringContaining(messagePart) } },
  });
}

export const createMatchRequest = (...names: string[]) => ({
  storeLocationId: STORE_LOCATION_ID,
  ingredients: names.map((name, index) => ({ ingredientId: `id-${index}`, name })),
});
