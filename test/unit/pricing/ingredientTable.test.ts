import { UNITS } from '@/domain/recipe/units';
import { ingredientFileSchema } from '@/server/pricing/ingredientFileSchema';
import {
  createIngredientTable,
  loadIngredientTable,
  type IngredientCategory,
  type IngredientRow,
} from '@/server/pricing/ingredientTable';
import { convertToGrams, GRAMS_PER_POUND } from '@/server/pricing/unitConversion';

const table = loadIngredientTable();
const selectIds = (predicate: (row: IngredientRow) => boolean) =>
  table.rows.filter(predicate).map(({ id }) => id);
const splitNames = (names: string) => names.split(/,\s+/);

const DOLLARS_PER_POUND_RANGES: Record<IngredientCategory, [number, number]> = {
  produce: [0.5, 16],
  herb: [5, 120],
  poultry: [1.2, 18],
  beef: [3, 32],
  pork: [2, 10],
  lamb: [6, 22],
  seafood: [3.5, 40],
  deli: [3, 28],
  tofu: [2, 10],
  dairy: [0.4, 16],
  cheese: [2, 22],
  grain: [0.35, 10],
  bakery: [1.2, 10],
  canned: [0.7, 22],
  dried: [3.5, 90],
  nut: [2.3, 36],
  condiment: [0.7, 32],
  oil: [1.2, 16],
  baking: [0.4, 60],
  spice: [0.5, 350],
  beverage: [0.4, 14],
  frozen: [1.5, 6],
  sauce: [1.4, 22],
  mix: [1.2, 50],
  prepared: [1, 32],
};

describe('ingredient table', () => {
  it('has at least 350 rows and uses every price source', () => {
    expect(table.rows.length).toBeGreaterThanOrEqual(350);
    expect(new Set(table.rows.map((row) => row.priceSource))).toEqual(
      new Set(['bls', 'usda', 'shelf', 'estimate']),
    );
  });

  it('keeps each price per pound within the range of its category, except tap water and saffron', () => {
    const outlierIds = selectIds(({ category, packagePrice, packageGrams }) => {
      const [minimum, maximum] = DOLLARS_PER_POUND_RANGES[category];
      const dollarsPerPound = (packagePrice / packageGrams) * GRAMS_PER_POUND;
      return dollarsPerPound < minimum || dollarsPerPound > maximum;
    });
    expect(outlierIds).toEqual(['water', 'saffron']);
  });

  it('keeps each package under $30 and each cup between 10 and 400 grams', () => {
    expect(
      selectIds(
        ({ packagePrice, gramsPerUnit: { cup = 100 } }) => packagePrice > 30 || cup < 10 || cup > 400,
      ),
    ).toEqual([]);
  });

  it('has a cup weight for every row in a category that recipes measure by volume', () => {
    const categories = ['herb', 'dairy', 'canned', 'nut', 'condiment', 'oil', 'baking', 'beverage', 'sauce'];
    expect(selectIds((row) => categories.includes(row.category) && !row.gramsPerUnit.cup)).toEqual([]);
  });

  it.each(UNITS)('has a weight for unit %s, so that its median exists', (unit) => {
    expect(selectIds((row) => convertToGrams(row, 1, unit) !== null)).not.toEqual([]);
  });

  // Edible grams and refuse percentages are from USDA's Standard Reference, Release 28.
  it.each([
    ['lime', 'each', 67, 16],
    ['jalapeno', 'each', 14, 8],
    ['mango', 'each', 336, 29],
    ['avocado', 'each', 136, 33],
    ['basil', 'cup', 24, 36],
    ['flour', 'cup', 125, 0],
  ] as const)('gives %s the purchased weight of one %s', (id, unit, edibleGrams, refusePercent) => {
    const expectedGrams = edibleGrams / (1 - refusePercent / 100);
    expect(table.getById(id).gramsPerUnit[unit] / expectedGrams).toBeCloseTo(1, 1);
  });

  it('gives 165°F for poultry and a safe temperature for other raw meat except bacon', () => {
    expect(selectIds((row) => row.category === 'poultry' && row.safeTemperatureF !== 165)).toEqual([]);
    expect(
      selectIds((row) => ['beef', 'pork', 'lamb'].includes(row.category) && !row.safeTemperatureF),
    ).toEqual(['bacon']);
  });

  it.each([
    ['ground-beef', 160],
    ['italian-sausage', 160],
    ['flank-steak', 145],
    ['salmon', 145],
    ['rotisserie-chicken', null],
  ])('gives %s the safe temperature %s', (id, expectedTemperature) =>
    expect(table.getById(id).safeTemperatureF).toBe(expectedTemperature),
  );

  it.each([
    ['milk', /\b(cheese|yogurt|buttermilk|parmesan|alfredo|ranch dressing)\b/i],
    ['egg', /\b(eggs?|mayo|mayonnaise|aioli)\b/i],
    ['fish', /\b(salmon|tuna|cod|anchovy|fish sauce|worcestershire|caesar|dashi)\b/i],
    ['shellfish', /\b(shrimp|crab|oyster sauce)\b/i],
    ['tree_nuts', /\b(cashews?|almonds?|walnuts|pecans|pesto)\b/i],
    ['peanuts', /\bpeanut/i],
    ['wheat', /\b(bread|breaded|breadcrumbs|battered|bun|dough|flour tortilla|soy sauce|teriyaki)\b/i],
    ['soy', /\b(soy|tofu|miso|edamame|hoisin|teriyaki)\b/i],
    ['sesame', /\b(sesame|tahini|hummus)\b/i],
  ] as const)('lists %s for every row whose name implies it', (allergen, pattern) => {
    expect(selectIds((row) => pattern.test(row.name) && !row.allergens.includes(allergen))).toEqual([]);
  });

  it.each([
    ['korean-rice-cakes', 'wheat'],
    ['spring-roll-wrapper', 'milk'],
    ['japanese-curry-roux', 'peanuts'],
    ['ramen-noodles', 'egg'],
    ['canned-tuna', 'soy'],
    ['frozen-potstickers', 'shellfish'],
    ['breadcrumbs', 'sesame'],
  ] as const)('gives %s the allergen %s, which its name does not imply', (id, expectedAllergen) =>
    expect(table.getById(id).allergens).toContain(expectedAllergen),
  );

  it.each(
    splitNames(`soy sauce, fish sauce, oyster sauce, hoisin, miso, gochujang, hot sauce, ketchup, mustard,
    mayonnaise, tomato paste, tahini, chicken broth, spaghetti, cheddar, canned tomatoes, black beans,
    hamburger buns, corn tortillas, wonton wrappers, frozen peas`),
  )('marks %s as a staple', (name) => {
    expect(table.findByName(name)).toMatchObject({ isShortcut: false, replaces: null });
  });

  it.each(
    splitNames(`marinara, Pad Thai sauce, red curry paste, salsa, taco seasoning, pancake mix, pizza dough,
    naan, ranch dressing, rotisserie chicken, microwave rice, frozen potstickers, cooked shrimp,
    Italian breadcrumbs`),
  )('marks %s as a shortcut', (name) => {
    expect(table.findByName(name)).toMatchObject({ isShortcut: true, group: 'grab' });
  });

  it('starts each `replaces` with a gerund, so that it completes "instead of"', () => {
    expect(selectIds((row) => row.isShortcut && !/^[a-z-]+ing\b/.test(row.replaces))).toEqual([]);
  });

  it.each([
    ['salt', 'pantry'],
    ['soy-sauce', 'pantry'],
    ['ground-cumin', 'spice'],
    ['fish-sauce', 'buy'],
    ['tamarind-paste', 'buy'],
  ])('puts %s in group %s', (id, expectedGroup) => expect(table.getById(id).group).toBe(expectedGroup));
});

describe('table validation', () => {
  const egg = table.getById('egg');

  it('rejects a duplicate id', () => {
    expect(() => createIngredientTable([egg, egg])).toThrow('Duplicate ingredient id "egg"');
  });

  it('rejects an alias that names two rows', () => {
    const duckEgg = { ...egg, id: 'duck-egg', name: 'duck egg', aliases: ['Eggs'] };
    expect(() => createIngredientTable([egg, duckEgg])).toThrow('"Eggs" belongs to both egg and duck-egg');
  });

  it.each([
    [{}, '8 oz', 'category is required'],
    [{ category: 'oil' }, '8 fl oz', 'grams.cup'],
    [{ category: 'oil' }, '1 bottle', 'size must be a number and a unit'],
    [{ category: 'sauce' }, '8 oz', 'replaces is required'],
    [{ category: 'oil', alergens: [] }, '8 oz', 'alergens'],
  ])('rejects the entry %j with size %s', (fields, size, expectedMessage) => {
    const entry = { ...fields, package: { size, price: 3, source: 'estimate', date: '2026-11' } };
    expect(() => ingredientFileSchema.parse({ ingredients: { example: entry } })).toThrow(expectedMessage);
  });
});
