import * as fc from 'fast-check';
import { parsePackageSize } from '@/server/grocery/matching/packageSize';
import { GRAMS_PER_OUNCE } from '@/server/pricing/unitConversion';

test.each([
  ['16 oz', { ounces: 16 }],
  ['.5 oz', { ounces: 0.5 }],
  ['10.800 oz', { ounces: 10.8 }],
  ['5.3 OZ.', { ounces: 5.3 }],
  ['16 ounces', { ounces: 16 }],
  ['4.5 lbs', { ounces: 72 }],
  ['6 lb 8 oz', { ounces: 104 }],
  ['bag/ 5 pounds', { ounces: 80 }],
  ['1 1/2 lb', { ounces: 24 }],
  ['16oz (454 g)', { ounces: 16 }],
  ['per lb', { ounces: 16 }],
  ['1,000 g', { ounces: 35.27 }],
  ['6.76 fl oz', { cups: 0.845 }],
  ['750 ml', { cups: 3.17 }],
  ['1 pt', { cups: 2 }],
  ['1 qt', { cups: 4 }],
  ['1/2 gal.', { cups: 8 }],
  ['.5 gal', { cups: 8 }],
  ['half gallon', { cups: 8 }],
  ['18 ct', { count: 18 }],
  ['1 each', { count: 1 }],
  ['each', { count: 1 }],
  ['1 dozen', { count: 12 }],
  ['24 packs', { count: 24 }],
  ['8 ct / 12 oz', { count: 8, ounces: 12 }],
  ['12.95 oz / 4 ct', { count: 4, ounces: 12.95 }],
  ['16 slices / 12 oz', { count: 16, ounces: 12 }],
  ['48 ct / 1 oz each', { count: 48, ounces: 1 }],
  ['3.1 fl. oz., 12 pack', { count: 12, cups: 0.3875 }],
  ['2 x 8 oz', { count: 2, ounces: 8 }],
  ['', {}],
  ['0 oz', {}],
  ['family size', {}],
  ['12 inch', {}],
  ['1 large', {}],
])('parsePackageSize reads %p as %j', (text, { ounces, cups, count }) => {
  const size = parsePackageSize(text);
  expect([size.grams && size.grams / GRAMS_PER_OUNCE, size.cups, size.count]).toEqual(
    [ounces, cups, count].map((value) => value && expect.closeTo(value)),
  );
});

test('parsePackageSize returns only positive finite values', () => {
  const tokens = fc.constantFrom('0', '1', '12', '.', '/', ' ', 'oz', 'lb', 'ct', 'fl', 'gal', 'x', ',', '-');
  fc.assert(
    fc.property(fc.array(tokens), (parts) =>
      Object.values(parsePackageSize(parts.join(''))).every((value) => value > 0 && Number.isFinite(value)),
    ),
  );
});
