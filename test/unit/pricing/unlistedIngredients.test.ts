import * as fc from 'fast-check';
import { UNITS } from '@/domain/recipe/units';
import { INGREDIENT_CATEGORIES, loadIngredientTable } from '@/server/pricing/ingredientTable';
import { priceIngredient } from '@/server/pricing/priceIngredient';
import { resolveIngredientRow } from '@/server/pricing/unlistedIngredients';

const table = loadIngredientTable();

describe('resolveIngredientRow', () => {
  it('returns the listed row regardless of categoryHint', () => {
    expect(resolveIngredientRow(table, 'Fish Sauce', 'sauce')).toBe(table.getById('fish-sauce'));
  });

  it('synthesizes a row from the medians of the category', () => {
    const rows = [2, 4, 30].map((packagePrice) => ({
      ...table.getById('carrot'),
      packagePrice,
      packageGrams: 500,
      gramsPerUnit: { cup: 100 + packagePrice, each: 50 },
    }));
    expect(
      resolveIngredientRow({ ...table, rows: [...rows, table.getById('saffron')] }, ' lotus  root '),
    ).toMatchObject({
      name: 'lotus root',
      group: 'buy',
      priceSource: 'category_median',
      hasKnownAllergens: false,
      packagePrice: 4,
      packageGrams: 500,
      gramsPerUnit: { cup: 104, each: 50 },
    });
  });

  it.each(
    `XO sauce; laksa paste; green goddess dressing; jerk seasoning packet; dosa batter; cake mix; salsa macha;
    empanada dough rounds; frozen pierogi; frozen lasagna; frozen breaded oysters; microwave quinoa; mole negro;
    store-bought focaccia; jerk marinade (such as Walkerswood); peri-peri sauce, for serving`.split(/;\s+/),
  )('marks "%s" as a shortcut despite a staple categoryHint', (name) => {
    expect(resolveIngredientRow(table, name, 'condiment')).toMatchObject({
      isShortcut: true,
      group: 'grab',
      replaces: expect.any(String),
    });
  });

  it.each([
    ['pastry flour', 'baking', null],
    ['duck fat', 'oil', null],
    ['duck legs', 'poultry', 165],
    ['turkey stock', 'canned', null],
    ['ground venison', 'beef', 160],
    ['swordfish steak', 'seafood', 145],
    ['Manchego cheese', 'cheese', null],
    ['berbere powder', 'spice', null],
    ['kohlrabi', 'produce', null],
  ])('classifies "%s" as a staple in %s', (name, category, safeTemperatureF) => {
    expect(resolveIngredientRow(table, name)).toMatchObject({
      category,
      safeTemperatureF,
      isShortcut: false,
    });
  });

  it('gives any name, category and unit a positive finite price', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'grapheme' }),
        fc.constantFrom(undefined, ...INGREDIENT_CATEGORIES),
        fc.constantFrom(...UNITS),
        (name, category, unit) => {
          const { unitCost, packageAmount, packagePrice } = priceIngredient(
            resolveIngredientRow(table, name, category),
            1,
            unit,
            1,
          );
          return [unitCost, packageAmount, packagePrice].every(
            (value) => value > 0 && Number.isFinite(value),
          );
        },
      ),
    );
  });
});
