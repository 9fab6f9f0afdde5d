import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { DISH_CATEGORIES, type DishCategory } from '@/domain/recipe/dishCategories';
import { loadCatalog } from '@/server/recipes/catalog/loadCatalog';

const PICTURE_DIRECTORY = path.join(__dirname, '../../assets/dishes');

// Metro resolves an image to an asset id. The mocks resolve it to its file name.
for (const category of DISH_CATEGORIES) {
  jest.doMock(`@/assets/dishes/${category}.webp`, () => `${category}.webp`);
}
const { getDishPicture } = jest.requireActual('@/lib/dishPictures');

test.each(DISH_CATEGORIES)('getDishPicture returns the file of %s', (category) => {
  expect(getDishPicture(category)).toBe(`${category}.webp`);
});

test.each(['paella', '', 'constructor', '__proto__'])(
  'getDishPicture returns other.webp for the unknown category "%s"',
  (category) => {
    expect(getDishPicture(category)).toBe('other.webp');
  },
);

test('assets/dishes contains exactly one WebP file per category', () => {
  const fileNames = readdirSync(PICTURE_DIRECTORY).filter((fileName) => fileName.endsWith('.webp'));
  expect(fileNames.sort()).toEqual(DISH_CATEGORIES.map((category) => `${category}.webp`).sort());
});

test.each(DISH_CATEGORIES)(
  '%s.webp is under 100 kB and 768×768 with a transparent border',
  async (category) => {
    const filePath = path.join(PICTURE_DIRECTORY, `${category}.webp`);
    expect(statSync(filePath).size).toBeLessThan(100_000);

    const { data: alpha, info } = await sharp(filePath)
      .extractChannel('alpha')
      .raw()
      .toBuffer({ resolveWithObject: true });
    expect([info.width, info.height]).toEqual([768, 768]);
    const getAlpha = (x, y) => alpha[y * 768 + x];
    const borderAlphas = Array.from({ length: 768 }, (_, index) => [
      getAlpha(index, 0),
      getAlpha(index, 767),
      getAlpha(0, index),
      getAlpha(767, index),
    ]);
    expect(Math.max(...borderAlphas.flat())).toBe(0);
  },
);

const MEAT_INGREDIENT_CATEGORIES = ['poultry', 'beef', 'pork', 'lamb', 'seafood', 'deli'];

/** The categories whose picture shows meat or seafood. */
const MEAT_DISH_CATEGORIES: DishCategory[] = [
  'burger',
  'chicken-sandwich',
  'sandwich',
  'sub',
  'wrap',
  'hot-dog',
  'fried-chicken',
  'wings',
  'ribs',
  'grilled-plate',
  'salmon',
  'fish-and-chips',
  'fried-shrimp',
  'eggs',
  'breakfast-sandwich',
  'pepperoni-pizza',
  'tomato-pasta',
  'cream-pasta',
  'lasagna',
  'cutlet',
  'tacos',
  'burrito',
  'burrito-bowl',
  'nachos',
  'fajitas',
  'fried-rice',
  'lo-mein',
  'glazed-chicken',
  'stir-fry',
  'summer-rolls',
  'clear-soup',
  'red-soup',
  'pad-thai',
  'green-curry',
  'curry',
  'biryani',
  'sushi-roll',
  'ramen',
  'pho',
  'poke-bowl',
  'rice-bowl',
  'bibimbap',
  'kebab',
  'chicken-pad-thai',
  'beef-pad-thai',
  'chicken-stir-fry',
  'shrimp-stir-fry',
  'chicken-lo-mein',
  'shrimp-lo-mein',
  'shrimp-pasta',
  'supreme-pizza',
  'hawaiian-pizza',
  'chicken-pizza',
  'calamari',
  'grilled-chicken',
  'fish-tacos',
];

const catalogVariants = loadCatalog()
  .dishes.flatMap((dish) => dish.variants)
  .map(({ id, recipes: { easy, scratch } }) => ({
    id,
    dishCategory: easy.dishCategory,
    hasMeat: [...easy.ingredients, ...scratch.ingredients].some(({ row }) =>
      MEAT_INGREDIENT_CATEGORIES.includes(row.category),
    ),
  }));

test('no catalog variant has the dishCategory other', () => {
  expect(catalogVariants).not.toHaveLength(0);
  expect(catalogVariants.filter(({ dishCategory }) => dishCategory === 'other')).toEqual([]);
});

test('no catalog variant without meat or seafood has a picture that shows either', () => {
  const meatlessVariants = catalogVariants.filter(({ hasMeat }) => !hasMeat);
  expect(meatlessVariants).not.toHaveLength(0);
  expect(meatlessVariants.filter(({ dishCategory }) => MEAT_DISH_CATEGORIES.includes(dishCategory))).toEqual(
    [],
  );
});
