import {
  createMatchRequest,
  expectApiError,
  registerSharedServer,
  startServerWithKrogerStub,
  startTemporaryServer,
} from './serverFixtures';

const server = registerSharedServer();
const CART_REQUEST = { modality: 'pickup', items: [{ storeProductId: '0000000004048', quantity: 2 }] };

const addToCart = (accessToken: string, fields = {}, backend = server) =>
  backend.postToBackend(
    '/store/cart',
    { ...CART_REQUEST, ...fields },
    { authorization: `Bearer ${accessToken}` },
  );
const getCartQuantities = async () => (await server.getControl('cart')).items.map(({ quantity }) => quantity);

test("matched products reach the store's cart with their quantity and modality", async () => {
  const { accessToken } = await server.connectCustomer();
  const { matches } = (await server.postToBackend('/store/match', createMatchRequest('lime', 'milk'))).body;
  const items = matches.map(({ storeProductId }, index) => ({ storeProductId, quantity: index + 1 }));
  expect(await addToCart(accessToken, { modality: 'delivery', items })).toMatchObject({
    status: 200,
    body: { addedItemCount: 2 },
  });
  expect((await server.getControl('cart')).items).toMatchObject([
    { name: 'Fresh Lime - Each', quantity: 1, modality: 'DELIVERY' },
    { name: 'Fairview® Whole Milk', quantity: 2, modality: 'DELIVERY' },
  ]);
  expect(await (await fetch(`${server.krogerUrl}/cart`)).text()).toContain('Fresh Lime - Each');
});

test('an expired access token adds nothing, and the refreshed token adds once', async () => {
  const { accessToken, refreshToken } = await server.connectCustomer();
  await server.postControl('expire-access-tokens');
  expectApiError(await addToCart(accessToken), 'store_session_expired');
  await addToCart((await server.postToBackend('/store/token/refresh', { refreshToken })).body.accessToken);
  expect(await getCartQuantities()).toEqual([2]);
});

test.each([
  ['error_500', 'cart_state_unknown', []],
  ['disconnect_after_add', 'cart_state_unknown', [2]],
  ['rate_limited', 'store_unavailable', []],
])('%s is %s and is not resent', async (cart, expectedCode, expectedQuantities) => {
  const { accessToken } = await server.connectCustomer();
  await server.postControl('faults', { cart });
  expectApiError(await addToCart(accessToken), expectedCode);
  expect(await getCartQuantities()).toEqual(expectedQuantities);
  expect((await server.getControl('request-counts')).cartAdd).toBe(1);
});

test('a timeout after the addition is cart_state_unknown and is not resent', async () => {
  const { accessToken } = await server.connectCustomer();
  const backend = await startTemporaryServer({
    groceryOverrides: { baseUrl: server.krogerUrl, writeTimeoutMs: 1000 },
  });
  await server.postControl('faults', { cart: 'hang_after_add' });
  expectApiError(await addToCart(accessToken, {}, backend), 'cart_state_unknown', 'Timeout');
  expect(await getCartQuantities()).toEqual([2]);
});

test.each([
  [307, 'cart_state_unknown'],
  [408, 'cart_state_unknown'],
  [403, 'store_unavailable'],
  [400, 'store_unavailable'],
])('status %d is %s and is not resent', async (status, expectedCode) => {
  const handleRequest = jest.fn(({ url }, response) => response.writeHead(status, { location: url }).end());
  expectApiError(await addToCart('token', {}, await startServerWithKrogerStub(handleRequest)), expectedCode);
  expect(handleRequest).toHaveBeenCalledTimes(1);
});

test('a refused connection is store_unavailable, because nothing was sent', async () => {
  const backend = await startServerWithKrogerStub(jest.fn());
  await backend.closeStub();
  expectApiError(await addToCart('token', {}, backend), 'store_unavailable', 'ECONNREFUSED');
});

test.each([
  ['modality', { modality: 'ship' }],
  ['items', { items: [] }],
  ['storeProductId', { items: [{ storeProductId: '4048', quantity: 1 }] }],
  ...[0, -1, 1.5, 100].map((quantity) => ['quantity', { items: [{ ...CART_REQUEST.items[0], quantity }] }]),
])('an invalid %s is rejected before it reaches Kroger', async (fieldName, fields) => {
  expectApiError(await addToCart('token', fields), 'invalid_request', fieldName);
  expect((await server.getControl('request-counts')).cartAdd).toBe(0);
});

test.each([{}, { authorization: 'Basic abc' }, { authorization: 'Bearer' }])(
  'headers %j are invalid_request',
  async (headers) => {
    expectApiError(
      await server.postToBackend('/store/cart', CART_REQUEST, headers),
      'invalid_request',
      'Bearer',
    );
  },
);
