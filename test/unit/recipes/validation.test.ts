import { loadIngredientTable } from '@/server/pricing/ingredientTable';
import { compileRecipe } from '@/server/recipes/compileRecipe';
import { priceRecipe } from '@/server/recipes/priceRecipe';
import type { RecipeDraft } from '@/server/recipes/recipeTypes';
import { validateStylePair } from '@/server/recipes/validation/styleRules';

/** Compiles a recipe for 2 that has `stepTexts` followed by one valid step. */
function compileSteps(stepTexts: string[], fields: Partial<RecipeDraft> = {}) {
  const texts = [...stepTexts, 'Boil {4 oz spaghetti} for 9 minutes, until tender.'];
  const draft: RecipeDraft = {
    title: 'Test Dish',
    dishCategory: 'other',
    cookingStyle: 'easy',
    origin: 'catalog',
    servings: 2,
    totalMinutes: 40,
    activeMinutes: 20,
    makes: [],
    steps: texts.map((text, index) => ({ section: `Part ${index}`, minutes: 20, text })),
    ...fields,
  };
  return compileRecipe(draft, loadIngredientTable().findByName);
}

describe('step markup', () => {
  test('amounts of one ingredient are summed across steps and units, and unbought amounts are not listed', () => {
    const { recipe, findings } = compileSteps([
      'Mix {1 1/2 tsp sugar}, {2 eggs}, {½ cup warm water} and {1 tsp garlic|minced garlic}.',
      'Add {1½ tablespoons sugar} and {2 cloves garlic}, and shape into {4 ~ball}.',
    ]);
    expect(findings).toEqual([]);
    const response = priceRecipe(recipe, { servings: 4, zip: '00000' });
    expect(response.ingredients).toMatchObject([
      { name: 'sugar', amount: 12, unit: 'tsp' },
      { name: 'egg', amount: 4, unit: 'each' },
      { name: 'garlic', amount: expect.closeTo(6, 0), unit: 'clove' },
      { name: 'spaghetti' },
    ]);
    expect(response.recipe.steps.slice(0, 2)).toEqual([
      'Mix 1 tbsp sugar, 4 eggs, 1 cup warm water and 2 tsp minced garlic.',
      'Add 3 tbsp sugar and 4 cloves garlic, and shape into 8 balls.',
    ]);
  });
});

test.each([
  ['Add {salt}.', 'write a positive amount'],
  ['Add {0 tsp salt}.', 'write a positive amount'],
  ['Add {1/0 tsp salt}.', 'write a positive amount'],
  ['Add {1-2 tsp salt}.', 'write a positive amount'],
  ['Add {1 can black beans}.', 'a unit from'],
  ['Add {200 g flour}.', 'a unit from'],
  ['Add {2 slice flour}.', 'has no weight for the unit "slice"'],
  ['Add {1 cup moon-dust}.', 'not in the ingredient table'],
  ['Stir well}.', 'stray'],
  ['Garnish with cilantro.', '"cilantro" is mentioned but not listed'],
  ['Season with salt.', '"salt" is mentioned but not listed'],
  ['Mix {1 tsp sesame-seeds}, {1 tbsp vegetable-oil} and the sesame oil.', '"sesame oil" is mentioned'],
  ['Add {2 tbsp ~teriyaki sauce}.', '"teriyaki sauce" is mentioned'],
  ['Add {2 tbsp soy-sauce|hoisin sauce}.', '"hoisin sauce" is mentioned'],
  ['Add 2 cups water.', '"2 cups" would not scale'],
  ['Add ½ cup water.', '"½ cup" would not scale'],
  ['Shape into 4 equal patties.', 'would not scale'],
  ['Cook {1 onion} for 5 minutes, until soft.', 'needs the heat'],
  ['Heat a pan over medium heat, then gently sauté {1 onion} until soft.', 'needs a time'],
  ['Roast {1 onion} at 425°F for 15 minutes.', 'needs a doneness cue'],
  ['Bake {8 oz chicken-breast} at 425°F for 18 minutes, until golden.', 'reaches 165°F'],
  ['Cook {8 oz ground-beef} over high heat for 5 minutes, until 145°F.', 'reaches 160°F'],
  ['Slice {8 oz salmon} and serve it raw.', 'reaches 145°F'],
  ['Chill for 30 minutes.', 'minutes is 20 but the text needs at least 30'],
])('step %j has the finding %j', (text, expectedFinding) => {
  const { findings } = compileSteps([text]);
  expect(findings).toEqual([expect.stringContaining(expectedFinding)]);
  expect(findings[0]).toMatch(/^Step 1: /);
});

test.each([
  'Bring a large pot of salted water to a boil.',
  'Bring {8 cup water} and {2 tbsp salt} to a boil; you will drain it later.',
  'Stir {1 tbsp brown-sugar} into {2 tbsp soy-sauce}, then pour the sauce over the pasta.',
  'Rub {2 tbsp butter} into {1 cup flour} until the pieces are pea-size and the dough is as smooth as cream cheese.',
  'Squeeze {1 lime} and keep the lime juice. Roll up, wrap tightly and chop.',
  'Cut {2 tomato} into 8 wedges each. Put 1 tablespoon of the mixture on each plate.',
  'Heat {4 cup vegetable-oil} to 350°F. Deep-fry {1 onion} for 3 minutes, until orange at the edges.',
  'Grill {8 oz chicken-thighs} over medium-high heat for 10 to 12 minutes, until the chicken reads 175°F.',
  'Bake {8 oz ground-turkey} at 350 F for 15 mins, to an internal temperature of 165 degrees F.',
  'Simmer {1 cup coconut-milk} for 5 minutes, until the oil starts to separate.',
  'Leave space so that the pieces do not steam and the grill stays hot.',
])('step %j has no finding', (text) => {
  expect(compileSteps([text]).findings).toEqual([]);
});

test.each([
  ['Add {2 tbsp salt}.', 'tsp of salt per serving'],
  ['Add {1 tsp salt}, {4 tbsp soy-sauce} and {3 tbsp fish-sauce}.', 'tsp of salt per serving'],
  ['Add {3 tbsp cayenne}.', 'cayenne pepper totals 3 tbsp'],
  ['Add {2 cup olive-oil}.', 'olive oil totals 2 cups'],
  ['Add {2 lb cheddar}.', 'cheddar cheese totals 2 lb'],
])('%j is implausible for 2 servings', (text, expectedFinding) => {
  expect(compileSteps([text]).findings).toEqual([expect.stringContaining(expectedFinding)]);
});

test('a food in makes may be mentioned without an amount', () => {
  const stepTexts = ['Mash {1 avocado}. Serve the guacamole.'];
  expect(compileSteps(stepTexts).findings).toHaveLength(1);
  expect(compileSteps(stepTexts, { makes: ['guacamole'] }).findings).toEqual([]);
});

test('a protein in the title still needs an amount', () => {
  expect(compileSteps(['Add the shrimp.'], { title: 'Shrimp Pasta' }).findings).toEqual([
    expect.stringContaining('"shrimp"'),
  ]);
});

test('sushi-grade fish may be served raw and gets the advisory', () => {
  const { recipe, findings } = compileSteps(['Dice {4 oz sushi-tuna} and {4 oz salmon|sushi-grade salmon}.']);
  expect(findings).toEqual([]);
  expect(recipe.steps[0].segments.at(-1)).toContain('fish sold for eating raw');
});

describe('Easy', () => {
  const vegetables =
    'onion carrot tomato cucumber zucchini radish lime lemon shallot scallion jalapeno'.split(' ');
  const createStepWithItems = (itemCount: number) =>
    `Slice ${vegetables
      .slice(0, itemCount)
      .map((id) => `{1 ${id}}`)
      .join(', ')}.`;

  test('6 steps, 10 items to buy and 30 active minutes are accepted; pantry items do not count', () => {
    const stepTexts = [createStepWithItems(9), ...Array(4).fill('Add {1/8 tsp salt}.')];
    expect(compileSteps(stepTexts, { activeMinutes: 30 }).findings).toEqual([]);
  });

  test('7 steps, 11 items to buy and 31 active minutes are each reported', () => {
    const stepTexts = [createStepWithItems(10), ...Array(5).fill('Stir.')];
    expect(compileSteps(stepTexts, { activeMinutes: 31 }).findings).toEqual(
      ['found 7', 'found 11', 'found 31'].map((text) => expect.stringContaining(text)),
    );
  });
});

describe('From scratch', () => {
  const getFindings = (text: string, fields = {}) =>
    compileSteps([text], { cookingStyle: 'scratch', ...fields }).findings;

  test.each([
    'marinara-sauce',
    'red-curry-paste',
    'taco-seasoning',
    'pizza-dough',
    'ranch-dressing',
    'rotisserie-chicken',
    'frozen-fries',
  ])('%s is a shortcut', (id) =>
    expect(getFindings(`Add {1 oz ${id}}.`)).toEqual([expect.stringContaining('is a shortcut')]),
  );

  test.each([
    'soy-sauce',
    'mayonnaise',
    'cheddar',
    'crushed-tomatoes',
    'hamburger-bun',
    'corn-tortilla',
    'wonton-wrapper',
  ])('%s is an allowed staple', (id) => expect(getFindings(`Add {1 oz ${id}}.`)).toEqual([]));

  test('a store-bought item in prose is reported although makes names it', () => {
    expect(getFindings('Add store-bought pesto.', { makes: ['pesto'] })).toEqual([
      expect.stringContaining('suggests a shortcut'),
    ]);
  });

  test.each([
    ['Pita Bread', 'Warm {2 pita}.', 1],
    ['Handmade Corn Tortillas', 'Warm {6 corn-tortilla}.', 1],
    ['Kimchi', 'Chop {1 cup kimchi} and {1 scallion}.', 1],
    ['Hummus with Pita', 'Warm {2 pita}.', 0],
    ['Turkey Pita', 'Fill {2 pita} with {4 oz deli-turkey}.', 0],
  ])(
    'title %j with step %j has %i findings about a staple that is the dish',
    (title, text, expectedCount) => {
      expect(getFindings(text, { title })).toEqual(
        Array(expectedCount).fill(expect.stringContaining('is the dish itself')),
      );
    },
  );

  test.each([
    [[null, 'B', 'C'], 'every step in a section'],
    [['A', 'A'], 'at least 2 sections'],
    [['A', 'B', 'A'], 'must be consecutive'],
  ])('sections %j are reported', (sections, expectedFinding) => {
    const steps = sections.map((section) => ({ section, minutes: 1, text: 'Slice {1 tomato}.' }));
    expect(getFindings('', { steps })).toEqual([expect.stringContaining(expectedFinding)]);
  });
});

test('validateStylePair requires a shortcut, fewer steps and less time in Easy', () => {
  const scratch = compileSteps(['Crush {2 tomato}.', 'Stir.']).recipe;
  expect(
    validateStylePair(compileSteps(['Add {1 cup marinara-sauce}.'], { totalMinutes: 25 }).recipe, scratch),
  ).toEqual([]);
  expect(validateStylePair(scratch, scratch)).toEqual(
    ['one shortcut', 'fewer steps', 'fewer totalMinutes'].map((text) => expect.stringContaining(text)),
  );
});
