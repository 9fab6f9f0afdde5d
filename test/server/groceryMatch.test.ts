import { OUT_OF_STOCK_INGREDIENT_NAMES, UNLISTED_INGREDIENT_NAMES } from '@/dev/kroger/productCatalog';
import { DECOY_PRODUCTS } from '@/dev/kroger/specialProducts';
import { matchResponseSchema, MAX_MATCH_INGREDIENT_COUNT } from '@/domain/api/groceryApi';
import { loadIngredientTable } from '@/server/pricing/ingredientTable';
import {
  createMatchRequest,
  expectApiError,
  registerSharedServer,
  startServerWithKrogerStub,
  startTemporaryServer,
  STORE_LOCATION_ID,
} from './serverFixtures';

const server = registerSharedServer();
const postMatch = (...names: string[]) => server.postToBackend('/store/match', createMatchRequest(...names));
const getMatches = async (...names: string[]) =>
  matchResponseSchema.parse((await postMatch(...names)).body).matches;
const getStatuses = async (...names: string[]) => (await getMatches(...names)).map(({ status }) => status);

test('returns the product, package count, prorated cost and alternatives', async () => {
  const ingredients = [{ ingredientId: 'eggs', name: 'egg', amount: 4, unit: 'each' }];
  const { body } = await server.postToBackend('/store/match', {
    storeLocationId: STORE_LOCATION_ID,
    ingredients,
  });
  const [match] = matchResponseSchema.parse(body).matches;
  expect(match).toMatchObject({
    ingredientId: 'eggs',
    name: 'Fairview® Eggs',
    size: '12 ct',
    packageCount: 1,
    packageAmount: 12,
  });
  expect(match.proratedCost).toBeCloseTo(match.price / 3);
  expect(match.alternatives.map(({ name }) => name)).toContain('Fairview® Eggs Value Pack');
});

test('distinguishes matched, not found, out of stock and failed, in request order', async () => {
  await server.postControl('faults', { search: 'error_503', searchTerm: 'tofu' });
  expect(await getStatuses('rice noodles', 'bean sprouts', 'Thai basil', 'firm tofu')).toEqual([
    'matched',
    'not_found',
    'out_of_stock',
    'failed',
  ]);
});

test('every ingredient that the fake stocks is matched, and never to a decoy', async () => {
  const names = loadIngredientTable().rows.map(({ name }) => name);
  const matches = [];
  while (names.length > 0)
    matches.push(...(await getMatches(...names.splice(0, MAX_MATCH_INGREDIENT_COUNT))));
  const unmatchedNames = matches.filter(({ status }) => status !== 'matched').map(({ name }) => name);
  expect(unmatchedNames.sort()).toEqual(
    [...UNLISTED_INGREDIENT_NAMES, ...OUT_OF_STOCK_INGREDIENT_NAMES].sort(),
  );
  const offeredNames = matches.flatMap((match) => [match, ...match.alternatives]).map(({ name }) => name);
  expect(DECOY_PRODUCTS.filter(({ description }) => offeredNames.includes(description))).toEqual([]);
});

test('case, accents, spacing and preparation notes give the same product', async () => {
  const matches = await getMatches(
    'jalapeno',
    '  JALAPEÑOS ',
    'finely  chopped jalapen\u0303o',
    'jalapeños, seeded (optional)',
  );
  expect([...new Set(matches.map(({ name }) => name))]).toEqual(['Fresh Jalapeño - Each']);
});

test("a name outside Kroger's term limits is not_found, not a failure", async () => {
  const names = [
    'x',
    '🍕',
    '豆腐',
    'one two three four five six seven eight nine ten',
    'kumquat&filter.limit=99',
    'constructor',
    'chopped',
  ];
  expect(await getStatuses(...names)).toEqual(names.map(() => 'not_found'));
});

test('equal terms share one search, and an expired application token is replaced once', async () => {
  await getMatches('lime');
  await server.postControl('reset');
  expect(await getStatuses('lime', 'lime juice', 'garlic')).toEqual(['matched', 'matched', 'matched']);
  await getMatches('lime');
  expect(await server.getControl('request-counts')).toMatchObject({ applicationToken: 1, productSearch: 5 });
});

test.each(['error_503', 'error_404', 'rate_limited'])(
  '%s on every search is store_unavailable',
  async (search) => {
    await server.postControl('faults', { search });
    expectApiError(await postMatch('lime', 'garlic'), 'store_unavailable');
  },
);

test('a search timeout is store_unavailable', async () => {
  const { postToBackend, postControl } = await startTemporaryServer({
    groceryOverrides: { searchTimeoutMs: 50 },
  });
  await postControl('faults', { search: 'hang' });
  expectApiError(
    await postToBackend('/store/match', createMatchRequest('lime')),
    'store_unavailable',
    'Timeout',
  );
});

test.each(['<html></html>', '{}', '{"data":[{"id":1}]}'])(
  'the search body %s is store_unavailable',
  async (body) => {
    const { postToBackend } = await startServerWithKrogerStub(({ method }, response) =>
      response.end(method === 'POST' ? '{"access_token":"a","expires_in":1800}' : body),
    );
    expectApiError(
      await postToBackend('/store/match', createMatchRequest('lime')),
      'store_unavailable',
      'product search',
    );
  },
);

test.each([
  ['storeLocationId', { storeLocationId: '123' }],
  ['ingredients', { ingredients: [] }],
  ['40', createMatchRequest(...Array(41).fill('lime'))],
  ['amount and unit', { ingredients: [{ ingredientId: 'a', name: 'lime', amount: 1 }] }],
  ['amount', { ingredients: [{ ingredientId: 'a', name: 'lime', amount: 0, unit: 'each' }] }],
])('an invalid request names "%s" and causes no search', async (messagePart, fields) => {
  expectApiError(
    await server.postToBackend('/store/match', { ...createMatchRequest('lime'), ...fields }),
    'invalid_request',
    messagePart,
  );
  expect((await server.getControl('request-counts')).productSearch).toBe(0);
});
