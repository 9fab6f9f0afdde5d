import { buildBasket } from '@/domain/grocery/basket';
import { resolveCartDraft, setCartChoice } from '@/domain/grocery/cartDraft';
import { buildGroceryList, formatGroceryList } from '@/domain/grocery/groceryList';
import { applyLivePrices, countEstimatedIngredients } from '@/domain/grocery/livePrices';
import { toggleHaveIt } from '@/domain/recipe/savedRecipe';
import { createFixedSavedRecipe } from '../../support/fixedRecipe';

const SAVED = createFixedSavedRecipe(null);
const [shrimp, noodles, eggs, , , spice] = SAVED.ingredients;
const createProduct = (storeProductId, price) => ({
  storeProductId,
  price,
  packageCount: 1,
  packageAmount: 12,
  proratedCost: price && price / 2,
  isSoldByWeight: false,
});
const createMatch = ({ id }, product, alternatives = []) => ({
  ingredientId: id,
  status: 'matched',
  ...product,
  alternatives,
});

test('the grocery list is at the current servings and includes an unticked spice', () => {
  const { ingredients } = toggleHaveIt(toggleHaveIt(SAVED, spice.id), shrimp.id);
  expect(formatGroceryList(buildGroceryList(ingredients, { servings: 1, baseServings: 2 }))).toBe(
    '3 oz rice noodles\n1 egg\n¼ cup Pad Thai sauce\na pinch of red pepper flakes',
  );
});

test('buildBasket applies swaps, counts and skips, and leaves out unmatched items', () => {
  const matches = [
    createMatch(shrimp, createProduct('A', 9), [createProduct('B', 7.49)]),
    createMatch(noodles, createProduct('C', 3)),
    { ingredientId: eggs.id, status: 'not_found' },
  ];
  const choices = { [shrimp.id]: { storeProductId: 'B', quantity: 3 }, [noodles.id]: { isSkipped: true } };
  expect(buildBasket([shrimp, noodles, eggs], matches, choices)).toMatchObject({
    items: [{ storeProductId: 'B', quantity: 3 }],
    totalCents: 22_47,
    unmatchedLines: [{ ingredient: eggs, status: 'not_found' }],
  });
});

test('buildBasket drops the count of a product that is no longer offered, and merges equal products', () => {
  const matches = [shrimp, noodles].map((ingredient) => createMatch(ingredient, createProduct('A', null)));
  expect(
    buildBasket([shrimp, noodles], matches, { [shrimp.id]: { storeProductId: 'B', quantity: 5 } }),
  ).toMatchObject({
    items: [{ storeProductId: 'A', quantity: 2 }],
    isTotalApproximate: true,
  });
});

test('resolveCartDraft keeps swaps and discards counts after a change of servings', () => {
  const draft = setCartChoice(resolveCartDraft(null, 2), shrimp.id, { storeProductId: 'B', quantity: 3 });
  expect(resolveCartDraft(draft, 4).choices).toEqual({ [shrimp.id]: { storeProductId: 'B' } });
});

test('applyLivePrices prorates matched items and keeps the delivery range', () => {
  const { recipe, ingredients } = applyLivePrices(
    SAVED,
    [createMatch(shrimp, createProduct('A', 9)), createMatch(eggs, createProduct('E', null))],
    'Store One',
  );
  expect(recipe).toMatchObject({ priceSource: 'live', priceStoreName: 'Store One', deliveryLow: 28 });
  expect(ingredients[0]).toMatchObject({ unitCost: 4.5, packagePrice: 9, storeProductId: 'A' });
  expect(countEstimatedIngredients(ingredients)).toBe(3);
});

test('applyLivePrices restores the estimate of an item that the next store lacks', () => {
  const live = applyLivePrices(SAVED, [createMatch(shrimp, createProduct('A', 9))], 'Store One');
  expect(applyLivePrices(live, [], 'Store Two')).toEqual(SAVED);
});

test('applyLivePrices keeps a live price whose search failed at the same store', () => {
  const live = applyLivePrices(SAVED, [createMatch(shrimp, createProduct('A', 9))], 'Store One');
  expect(applyLivePrices(live, [{ ingredientId: shrimp.id, status: 'failed' }], 'Store One')).toEqual(live);
});
