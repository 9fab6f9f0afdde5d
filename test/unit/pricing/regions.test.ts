import { getPriceRegion } from '@/server/pricing/regions';

describe('getPriceRegion', () => {
  it.each([
    ['10001', 'New York', 1.073],
    ['02134', 'Massachusetts', 0.988],
    ['94103', 'California', 1.061],
    ['77002', 'Texas', 0.981],
    ['99501', 'Alaska', 1.3],
    ['96813', 'Hawaii', 1.3],
    ['00901', 'Puerto Rico', 1.1],
    ['06389', 'Connecticut', 0.973],
    ['06390', 'New York', 1.073],
  ])('maps %s to %s', (zip, name, factor) => expect(getPriceRegion(zip)).toEqual({ name, factor }));

  it.each(['00000', '21300', '09012', '34001', '96201', ''])(
    'returns national prices for the unassigned or military ZIP "%s"',
    (zip) => {
      expect(getPriceRegion(zip)).toEqual({ name: null, factor: 1 });
    },
  );

  it('maps 916 prefixes to the 50 states, DC and 3 territories, with factors from 0.9 to 1.5', () => {
    const regions = Array.from({ length: 1000 }, (_, prefix) =>
      getPriceRegion(`${String(prefix).padStart(3, '0')}01`),
    ).filter(({ name }) => name);
    expect(regions).toHaveLength(916);
    expect(new Set(regions.map(({ name }) => name)).size).toBe(54);
    expect(regions.filter(({ factor }) => factor < 0.9 || factor > 1.5)).toEqual([]);
  });
});
