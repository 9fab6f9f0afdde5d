import { APP_URL, requestJson } from '../support/startTestServer';
import { registerSharedServer, STORE_LOCATION_ID } from './serverFixtures';

const server = registerSharedServer();

async function getApplicationToken(): Promise<string> {
  const { body } = await requestJson(`${server.krogerUrl}/v1/connect/oauth2/token`, {
    method: 'POST',
    headers: { authorization: `Basic ${btoa('cookback-dev:fake-client-secret')}` },
    body: new URLSearchParams({ grant_type: 'client_credentials', scope: 'product.compact' }),
  });
  return body.access_token;
}

const searchProducts = async (query: string) =>
  requestJson(`${server.krogerUrl}/v1/products?${query}`, {
    headers: { authorization: `Bearer ${await getApplicationToken()}` },
  });

const addToCart = (accessToken: string, upc = '0000000004048') =>
  requestJson(`${server.krogerUrl}/v1/cart/add`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
    body: JSON.stringify({ items: [{ upc, quantity: 1 }] }),
  });

test.each([
  ['', 'PRODUCT-2016'],
  ['filter.term=ab', 'PRODUCT-2017'],
  ['filter.term=a+b+c+d+e+f+g+h+i', 'PRODUCT-2019'],
  ['filter.term=milk&filter.limit=60', 'PRODUCT-2013'],
  ['filter.term=milk&filter.locationId=123', 'PRODUCT-2011-400'],
])('the product query %p fails with %s', async (query, code) => {
  expect(await searchProducts(query)).toMatchObject({ status: 400, body: { errors: { code } } });
});

test('a decoy ranks first, and prices need a location', async () => {
  const [product] = (await searchProducts(`filter.term=cornstarch&filter.locationId=${STORE_LOCATION_ID}`))
    .body.data;
  expect(product).toMatchObject({ categories: ['Baby'], items: [{ price: { regular: 1.49 } }] });
  expect((await searchProducts('filter.term=cornstarch')).body.data[0].items[0]).not.toHaveProperty('price');
});

test('the cart rejects an application token and an unknown token', async () => {
  expect(await addToCart(await getApplicationToken())).toMatchObject({
    status: 403,
    body: { code: 'AUTH-1007' },
  });
  expect(await addToCart('unknown')).toMatchObject({ status: 401, body: { message: 'Unauthorized' } });
});

test('cart quantities accumulate', async () => {
  const { accessToken } = await server.connectCustomer();
  await addToCart(accessToken);
  await addToCart(accessToken);
  expect((await server.getControl('cart')).items).toMatchObject([{ quantity: 2, modality: 'PICKUP' }]);
});

test('an unregistered redirect_uri is rejected without a redirect', async () => {
  const query =
    'client_id=cookback-dev&response_type=code&scope=cart.basic:write&redirect_uri=other://callback';
  expect((await requestJson(`${server.krogerUrl}/v1/connect/oauth2/authorize?${query}`)).status).toBe(400);
});

test('the sign-in and cart pages escape submitted text', async () => {
  const { pageHtml, code } = await server.submitSignIn({ email: '"><i>' });
  expect(code).toBeUndefined();
  expect(pageHtml).toContain('value="&quot;&gt;&lt;i&gt;"');
  await addToCart((await server.connectCustomer()).accessToken, '<i>0000000000');
  expect(await (await fetch(`${server.krogerUrl}/cart`)).text()).toContain('&lt;i&gt;0000000000');
});

test("control routes allow the app's origin, merge faults and reject an unknown fault", async () => {
  const { headers } = await requestJson(`${server.krogerUrl}/control/cart`, { headers: { origin: APP_URL } });
  expect(headers.get('access-control-allow-origin')).toBe(APP_URL);
  await server.postControl('faults', { cart: 'error_500' });
  expect((await server.postControl('faults', { latencyMs: 5 })).body).toMatchObject({
    cart: 'error_500',
    latencyMs: 5,
  });
  expect((await server.postControl('faults', { cartError: true })).status).toBe(400);
});
