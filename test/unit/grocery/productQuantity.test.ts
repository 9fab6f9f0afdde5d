import { matchProducts } from './matchProducts';

const SPAGHETTI = { description: 'Alder Spaghetti', department: 'pasta' };
const matchSpaghetti = (...variants) =>
  matchProducts(
    { name: 'spaghetti', amount: 8, unit: 'oz' },
    variants.map((fields) => ({ ...SPAGHETTI, ...fields })),
  );

test.each`
  name              | amount | unit       | description         | department   | size                   | price  | packageCount | proratedCost
  ${'egg'}          | ${4}   | ${'each'}  | ${'Large Eggs'}     | ${'dairy'}   | ${'12 ct'}             | ${3}   | ${1}         | ${1}
  ${'egg'}          | ${13}  | ${'each'}  | ${'Large Eggs'}     | ${'dairy'}   | ${'12 ct'}             | ${3}   | ${2}         | ${3.25}
  ${'egg yolk'}     | ${4}   | ${'each'}  | ${'Large Eggs'}     | ${'dairy'}   | ${'12 ct'}             | ${3}   | ${1}         | ${1}
  ${'garlic'}       | ${5}   | ${'clove'} | ${'Garlic'}         | ${'produce'} | ${'1 ct'}              | ${0.5} | ${1}         | ${0.17}
  ${'scallion'}     | ${4}   | ${'each'}  | ${'Green Onions'}   | ${'produce'} | ${'each'}              | ${1.1} | ${1}         | ${0.6}
  ${'lime'}         | ${2.5} | ${'each'}  | ${'Fresh Limes'}    | ${'produce'} | ${'1 ct'}              | ${0.4} | ${3}         | ${1}
  ${'lime'}         | ${500} | ${'each'}  | ${'Fresh Limes'}    | ${'produce'} | ${'1 ct'}              | ${0.4} | ${99}        | ${200}
  ${'onion'}        | ${2}   | ${'each'}  | ${'Yellow Onions'}  | ${'produce'} | ${'3 lb'}              | ${3.4} | ${1}         | ${0.83}
  ${'strawberries'} | ${6}   | ${'each'}  | ${'Strawberries'}   | ${'produce'} | ${'1 ct'}              | ${4}   | ${1}         | ${null}
  ${'hot dog'}      | ${4}   | ${'each'}  | ${'Hot Dogs'}       | ${'meat'}    | ${'2 pk / 16 oz'}      | ${8}   | ${1}         | ${expect.any(Number)}
  ${'milk'}         | ${2}   | ${'cup'}   | ${'Whole Milk'}     | ${'dairy'}   | ${'1/2 gal'}           | ${2}   | ${1}         | ${0.5}
  ${'ground beef'}  | ${1.5} | ${'lb'}    | ${'Ground Beef'}    | ${'meat'}    | ${'1 lb'}              | ${6}   | ${2}         | ${9}
  ${'bun'}          | ${10}  | ${'each'}  | ${'Hamburger Buns'} | ${'bakery'}  | ${'8 ct / 12 oz'}      | ${2}   | ${2}         | ${2.5}
  ${'bun'}          | ${6}   | ${'oz'}    | ${'Hamburger Buns'} | ${'bakery'}  | ${'8 ct / 12 oz'}      | ${2}   | ${1}         | ${1}
  ${'butter'}       | ${8}   | ${'oz'}    | ${'Butter Sticks'}  | ${'dairy'}   | ${'4 ct / 4 oz'}       | ${3.3} | ${1}         | ${1.65}
  ${'butter'}       | ${8}   | ${'oz'}    | ${'Butter Sticks'}  | ${'dairy'}   | ${'4 ct / 16 oz'}      | ${5}   | ${1}         | ${2.5}
  ${'butter'}       | ${8}   | ${'oz'}    | ${'Butter Sticks'}  | ${'dairy'}   | ${'2 pk / 16 oz'}      | ${8}   | ${1}         | ${2}
  ${'pork chop'}    | ${1}   | ${'lb'}    | ${'Pork Chops'}     | ${'meat'}    | ${'10 ct / 2 lb'}      | ${10}  | ${1}         | ${5}
  ${'provolone'}    | ${4}   | ${'slice'} | ${'Provolone'}      | ${'dairy'}   | ${'16 slices / 12 oz'} | ${4}   | ${1}         | ${1}
  ${'kumquat'}      | ${4}   | ${'oz'}    | ${'Kumquats'}       | ${'produce'} | ${'8 oz'}              | ${4}   | ${1}         | ${2}
  ${'kumquat'}      | ${20}  | ${'each'}  | ${'Kumquats'}       | ${'produce'} | ${'8 oz'}              | ${4}   | ${1}         | ${null}
  ${'spaghetti'}    | ${40}  | ${'oz'}    | ${'Spaghetti'}      | ${'pasta'}   | ${'family size'}       | ${4}   | ${1}         | ${null}
`(
  '$amount $unit $name from "$size" is $packageCount packages and costs $proratedCost',
  async ({ name, amount, unit, price, packageCount, proratedCost, ...product }) => {
    const match = await matchProducts({ name, amount, unit }, [{ ...product, price: { regular: price } }]);
    expect(match).toMatchObject({ price, packageCount, proratedCost });
  },
);

test('lime juice is bought as the limes that yield it', async () => {
  const limes = { description: 'Fresh Limes', department: 'produce', size: '1 ct' };
  expect((await matchProducts({ name: 'lime juice', amount: 5, unit: 'tbsp' }, [limes])).packageCount).toBe(
    3,
  );
});

test.each([
  [{ regular: 2, promo: 0 }, 2],
  [{ regular: 2, promo: 1.5 }, 1.5],
  [{ regular: 2, promo: 3 }, 2],
  [{ regular: 0, promo: 0 }, null],
  [undefined, null],
  [null, null],
])('the price %j is %p', async (price, expectedPrice) => {
  expect(await matchSpaghetti({ price })).toMatchObject({
    status: 'matched',
    price: expectedPrice,
    proratedCost: expectedPrice && expectedPrice / 2,
  });
});

describe.each(['WEIGHT', 'weight'])('soldBy %s', (soldBy) => {
  const weighedFields = { soldBy, size: '1 lb', price: { regular: 2.5 } };

  test('the package is one piece of the average weight', async () => {
    const itemInformation = { averageWeightPerUnit: '7.4 [lb_av]' };
    const product = { ...weighedFields, description: 'Pork Loin', department: 'meat', itemInformation };
    expect(await matchProducts({ name: 'pork loin', amount: 2, unit: 'lb' }, [product])).toMatchObject({
      isSoldByWeight: true,
      pricePerPound: 2.5,
      price: 18.5,
      packageCount: 1,
      proratedCost: 5,
    });
  });

  test('loose produce is counted in pieces', async () => {
    const product = { ...weighedFields, description: 'Fresh Banana - Each', department: 'produce' };
    expect((await matchProducts({ name: 'banana', amount: 3, unit: 'each' }, [product])).packageCount).toBe(
      3,
    );
  });
});

test('an ingredient without an amount is one package', async () => {
  expect(await matchProducts({ name: 'spaghetti' }, [SPAGHETTI])).toMatchObject({
    packageCount: 1,
    packageAmount: null,
    proratedCost: 4,
  });
});

test.each([
  ['a bulk package', { size: '10 lb', price: { regular: 12 } }],
  ['many small packages', { size: '2 oz', price: { regular: 1.5 } }],
  ['an unpriced product', { price: undefined }],
  ['an in-store-only product', { price: { regular: 1 }, fulfillment: { curbside: false, delivery: false } }],
])('%s ranks second', async (_title, fields) => {
  expect(await matchSpaghetti(fields, {})).toMatchObject({
    storeProductId: '0000000000001',
    alternatives: [{ storeProductId: '0000000000000' }],
  });
});

test('a product that is out of stock is never offered', async () => {
  const outOfStock = { inventory: { stockLevel: 'TEMPORARILY_OUT_OF_STOCK' } };
  expect(await matchSpaghetti(outOfStock, {})).toMatchObject({
    storeProductId: '0000000000001',
    alternatives: [],
  });
  expect(await matchSpaghetti(outOfStock)).toMatchObject({ status: 'out_of_stock', storeProductId: null });
});
