import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { loadShelfPrices } from '@/scripts/prices/priceSources';
import { loadIngredientTable } from '@/server/pricing/ingredientTable';
import { GRAMS_PER_POUND } from '@/server/pricing/unitConversion';

const SHELF_CSV = `store,product,size,price_usd,date
Aldi,Pork Shoulder Per LB,1 lb,2,2026-09-01
Walmart,Pork Shoulder Roast,4 lb,12,2026-10-01
Walmart,Boneless Pork Shoulder,48 oz,15,2026-09-01
Walmart,Diced Pork Shoulder,1 lb,9,2026-09-01
Walmart,Organic Pork Shoulder,4 lb,40,2026-09-01
Walmart,Seasoned Pork Shoulder,4 lb,30,2026-09-01
Whole Foods,Pork Shoulder,4 lb,35,2022-05-01
`;

describe('loadShelfPrices', () => {
  const priceDirectory = mkdtempSync(path.join(tmpdir(), 'shelf-prices-'));
  writeFileSync(path.join(priceDirectory, 'retail-shelf-prices.csv'), SHELF_CSV);
  const findPrice = loadShelfPrices(priceDirectory, () => 1.1);
  const row = { ...loadIngredientTable().getById('pork-shoulder'), packageGrams: 4 * GRAMS_PER_POUND };

  afterAll(() => rmSync(priceDirectory, { recursive: true }));

  it('returns the inflation-adjusted median of per-pound listings and packages of a similar size', () => {
    expect(findPrice(row, 'pork shoulder -seasoned')).toEqual({
      packagePrice: expect.closeTo(13.2),
      date: '2026-10',
      listings: [
        'Pork Shoulder Per LB | 1 lb | $2',
        'Pork Shoulder Roast | 4 lb | $12',
        'Boneless Pork Shoulder | 48 oz | $15',
      ],
    });
  });

  it('throws when fewer than 3 products match', () => {
    expect(() => findPrice(row, 'pork shoulder -seasoned|roast')).toThrow('needs 3 products, matched 2');
  });
});
