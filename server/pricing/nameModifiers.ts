import { INGREDIENT_CATEGORIES, type IngredientCategory } from './ingredientRow';

const MEAT_CATEGORIES: IngredientCategory[] = ['poultry', 'beef', 'pork', 'lamb', 'seafood'];

const excludeCategories = (...excluded: IngredientCategory[]) =>
  INGREDIENT_CATEGORIES.filter((category) => !excluded.includes(category));

const UNIVERSAL_MODIFIERS = `
  grated shredded crumbled cubed julienned halved quartered torn smashed peeled
  unpeeled deveined shelled seeded deseeded stemmed cored pitted trimmed rinsed drained undrained washed
  beaten whisked melted softened sifted packed divided squeezed thawed shaved soaked cut finely thinly roughly
  coarsely freshly lightly firmly loosely very large medium small big jumbo extra thin thick fine coarse size
  sized boneless skinless seedless lean ripe raw uncooked plain regular organic natural pure good quality
  mini cooled cold chilled warm warmed lukewarm room temperature optional mild sharp low reduced less lower sodium
  fullfat lowfat nonfat lite unsalted unsweetened unseasoned store bought storebought prepared style
  your favorite any of a the piece inch pinch dash handful bunch package packet bag box block bottle jar`;

/** Each word leaves the food unchanged only in its categories: dried oregano is oregano, unlike dried shrimp. */
const MODIFIER_GROUPS: [words: string, categories: readonly IngredientCategory[]][] = [
  [UNIVERSAL_MODIFIERS, INGREDIENT_CATEGORIES],
  ['chopped minced diced sliced', excludeCategories('spice')],
  ['fresh', excludeCategories('spice', 'canned', 'dried', 'frozen')],
  ['frozen', [...MEAT_CATEGORIES, 'produce', 'frozen', 'prepared', 'bakery']],
  ['dried dry', ['spice', 'dried', 'grain', 'baking', 'beverage', 'mix']],
  ['ground cracked', ['spice', 'nut']],
  ['crushed', ['spice', 'nut', 'produce', 'canned', 'bakery']],
  ['whole', excludeCategories('bakery')],
  ['toasted', ['spice', 'nut', 'bakery', 'oil', 'dried']],
  ['roasted', ['nut', 'dried']],
  ['canned can jarred bottled', ['canned', 'condiment', 'sauce', 'prepared', 'beverage']],
  ['refrigerated premade ready made', ['sauce', 'prepared', 'bakery']],
  ['cooked precooked fully', ['deli', 'prepared', 'canned']],
  ['light', ['dairy', 'cheese', 'canned', 'condiment', 'oil', 'baking', 'beverage', 'sauce']],
  ['baby floret wedge stalk head sprig stem knob', ['produce', 'herb']],
  ['leaf', ['herb', 'spice']],
  ['salted', ['dairy', 'nut']],
  ['fillet filet', MEAT_CATEGORIES],
  ['slice', ['produce', 'cheese', 'deli', 'bakery', 'canned', 'condiment']],
];

export const CATEGORIES_BY_MODIFIER: ReadonlyMap<string, readonly IngredientCategory[]> = new Map(
  MODIFIER_GROUPS.flatMap(([words, categories]) =>
    words
      .trim()
      .split(/\s+/)
      .map((word) => [word, categories] as const),
  ),
);
