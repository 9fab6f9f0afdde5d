import type { IngredientCategory } from '../../pricing/ingredientRow';

/** Values of a Kroger product's `categories`. */
export const DEPARTMENT_NAMES = {
  produce: 'Produce',
  meat: 'Meat & Seafood',
  dairy: 'Dairy',
  deli: 'Deli',
  bakery: 'Bakery',
  baking: 'Baking Goods',
  canned: 'Canned & Packaged',
  pasta: 'Pasta, Sauces, Grain',
  condiments: 'Condiment & Sauces',
  frozen: 'Frozen',
  snacks: 'Snacks',
  breakfast: 'Breakfast',
  beverages: 'Beverages',
  alcohol: 'Adult Beverage',
  candy: 'Candy',
};

export type Department = keyof typeof DEPARTMENT_NAMES;
/** `unknown` is an unlisted ingredient whose name implies no category. */
export type MatchCategory = IngredientCategory | 'unknown';

export const FOOD_DEPARTMENTS: Department[] = [
  'produce',
  'meat',
  'dairy',
  'deli',
  'bakery',
  'baking',
  'canned',
  'pasta',
  'condiments',
  'frozen',
  'breakfast',
];
export const PANTRY_DEPARTMENTS: Department[] = ['baking', 'canned', 'pasta', 'condiments'];
const MEAT_WORDS = 'frozen meat fillet filet portion center';

/** The departments that stock a category, and the words that its products can add to an ingredient's name. */
export const CATEGORY_RULES: Record<MatchCategory, [departments: Department[], allowedWords: string]> = {
  produce: [
    ['produce'],
    'root stalk floret heart leaf bulb vine spear snacking vegetable fruit chunk hothouse citrus',
  ],
  herb: [['produce'], 'herb leaf sprig flat curly living'],
  poultry: [['meat', 'frozen'], MEAT_WORDS],
  beef: [['meat', 'frozen'], `${MEAT_WORDS} beef`],
  pork: [['meat', 'frozen', 'breakfast'], `${MEAT_WORDS} pork`],
  lamb: [['meat', 'frozen'], MEAT_WORDS],
  seafood: [['meat', 'frozen'], `${MEAT_WORDS} fish seafood peel loin`],
  deli: [
    ['meat', 'deli'],
    'deli lunchmeat meat cooked smoked cured dry roasted oven hickory pork beef sausage link rope',
  ],
  tofu: [['produce', 'dairy', 'meat', 'deli', 'canned'], 'vegan soy protein'],
  dairy: [['dairy', 'breakfast'], 'dairy'],
  cheese: [
    ['dairy', 'deli', 'pasta'],
    'cheese milk part skim moisture block bar chunk wedge wheel ball log crumble shred single deli curd',
  ],
  grain: [['pasta', 'baking'], 'dry dried grain'],
  bakery: [['bakery', 'breakfast', 'deli'], 'bakery bread baked sandwich deli'],
  canned: [PANTRY_DEPARTMENTS, 'canned can cooked chunk solid kernel'],
  dried: [
    [...PANTRY_DEPARTMENTS, 'snacks', 'produce'],
    'dried dry sun roasted sweetened fruit pod pepper chili seaweed',
  ],
  nut: [['snacks', 'baking', 'condiments', 'produce'], 'nut dry roasted sea salt kernel'],
  condiment: [[...PANTRY_DEPARTMENTS, 'deli', 'breakfast'], 'sauce condiment cooking purpose'],
  oil: [['baking', 'condiments'], 'cooking'],
  baking: [['baking'], 'baking can dry purpose'],
  spice: [['baking'], 'spice seasoning herb dried dry ground crushed cracked leaf seed'],
  beverage: [['beverages', 'alcohol'], 'can soda dry cooking'],
  frozen: [['frozen'], 'frozen vegetable floret kernel leaf'],
  sauce: [[...FOOD_DEPARTMENTS, 'snacks'], 'sauce simmer cooking dipping marinade glaze can canned'],
  mix: [FOOD_DEPARTMENTS, 'mix seasoning blend spice rub dry instant complete purpose'],
  prepared: [[...FOOD_DEPARTMENTS, 'snacks'], 'frozen canned can cooked seasoned crispy baked appetizer'],
  unknown: [FOOD_DEPARTMENTS, 'root leaf'],
};
