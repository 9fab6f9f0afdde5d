import pluralize from 'pluralize';
import { loadIngredientTable } from '@/server/pricing/ingredientTable';

const { rows, findByName } = loadIngredientTable();
const MASS_NOUN_PATTERN = /([iu]|brioche|Kewpie|shoga|^pepper)$/;

describe('findByName', () => {
  it.each([
    ['as listed', (name: string) => name],
    ['in upper case', (name: string) => name.toUpperCase()],
    ['in the plural', (name: string) => (MASS_NOUN_PATTERN.test(name) ? name : pluralize(name))],
    ['with notes', (name: string) => ` ${name} (about 8 oz), plus more for serving`],
  ])('resolves every name and alias %s to its own row', (_, transformName) => {
    const unresolvedNames = rows.flatMap((row) =>
      [row.name, ...row.aliases].map(transformName).filter((name) => findByName(name) !== row),
    );
    expect(unresolvedNames).toEqual([]);
  });

  it.each(
    Object.entries({
      'Large Eggs, lightly beaten': 'egg',
      'finely chopped yellow onion': 'onion',
      'boneless, skinless chicken thighs, cut into 1-inch pieces': 'chicken-thighs',
      'peeled and deveined tail-on shrimp (21/25 count)': 'shrimp',
      'JALAPENOS (seeded)': 'jalapeno',
      '3 cloves garlic, minced': 'garlic',
      '1½ cups low-sodium chicken stock': 'chicken-broth',
      'freshly ground black pepper, to taste': 'black-pepper',
      'vegetable oil for frying': 'vegetable-oil',
      'corn starch': 'cornstarch',
      'panko bread crumbs': 'panko',
      'Thai chillies': 'thai-chile',
      pitas: 'pita',
      '15oz. can chickpeas, rinsed and drained': 'chickpeas',
      'dried chickpeas': 'dried-chickpeas',
      'full-fat coconut milk': 'coconut-milk',
      'chicken or vegetable broth': 'chicken-broth',
      'soy sauce or tamari': 'soy-sauce',
      'fresh or frozen peas': 'frozen-peas',
      'garlic powder': 'garlic-powder',
      'peanut sauce': 'peanut-sauce',
      'frozen shrimp': 'shrimp',
      'frozen breaded shrimp': 'frozen-breaded-shrimp',
      'shrimp (frozen, breaded)': 'frozen-breaded-shrimp',
      'grated ginger': 'ginger',
      'ginger, ground': 'ground-ginger',
      'fresh thyme leaves (or 1 tsp dried)': 'fresh-thyme',
      'fresh coriander': 'cilantro',
      coriander: 'ground-coriander',
      'tomatoes, diced': 'tomato',
      'tomatoes, canned': 'diced-tomatoes',
      'red pepper': 'red-bell-pepper',
      'crushed red pepper': 'red-pepper-flakes',
      'onions, green': 'scallion',
      'chicken (thighs)': 'chicken-thighs',
      'potatoes, mashed': 'russet-potato',
      'eggs, hard-boiled': 'egg',
      'peppers, sliced': 'green-bell-pepper',
      'chopped coriander': 'cilantro',
      'oil, sesame': 'sesame-oil',
      'minced pork': 'ground-pork',
      'cold cooked rice': 'cooked-rice',
      'bone-in, skin-on chicken thighs': 'bone-in-chicken-thighs',
      'chicken thighs, skin-on': 'chicken-thighs',
    }),
  )('resolves "%s" to %s', (name, expectedId) => expect(findByName(name)?.id).toBe(expectedId));

  it.each(
    `almond milk; almond flour; apple butter; banana leaves; duck fat; chicken fat; chicken feet; butter chicken;
    cream of tartar; dried apples; dry milk; frozen yogurt; mushroom sauce; mushroom powder; mushroom (powder);
    pickled okra; okra, pickled; shrimp chips; turkey bacon; vegan cheddar; cauliflower rice; canned chicken;
    gluten-free spaghetti; walnut oil; diced peppers; salt and pepper; almond or oat milk; finely chopped; constructor; ()`.split(
      /;\s+/,
    ),
  )('returns undefined for the unlisted food "%s"', (name) => expect(findByName(name)?.id).toBeUndefined());
});
