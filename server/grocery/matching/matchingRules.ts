import type { IngredientCategory } from '../../pricing/ingredientRow';
import { parseWordList } from './productText';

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

type Department = keyof typeof DEPARTMENT_NAMES;
/** `unknown` is an unlisted ingredient whose name implies no category. */
export type MatchCategory = IngredientCategory | 'unknown';

const FOOD_DEPARTMENTS: Department[] = [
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
const PANTRY_DEPARTMENTS: Department[] = ['baking', 'canned', 'pasta', 'condiments'];
const MEAT_WORDS = 'frozen meat fillet filet portion center';

/** The departments that stock a category, and the words that its products can add to an ingredient's name. */
const CATEGORY_RULES: Record<MatchCategory, [departments: Department[], allowedWords: string]> = {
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
  grain: [['pasta', 'breakfast', 'canned', 'baking'], 'dry dried grain'],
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

interface WordRule {
  /** The rule applies when the ingredient has one word of each list. */
  when: string[];
  category?: MatchCategory;
  allow?: string;
  reject?: string;
  /** Replaces the category's departments. */
  departments?: Department[];
}

const WORD_RULES: WordRule[] = [
  { when: ['onion'], category: 'produce', allow: 'white sweet vidalia', reject: 'pearl' },
  { when: ['tomato'], category: 'produce', allow: 'roma plum medley', reject: 'green' },
  { when: ['potato'], category: 'produce', allow: 'gold yukon red yellow baking' },
  { when: ['cucumber'], allow: 'english mini persian' },
  { when: ['garlic ginger'], category: 'produce', reject: 'minced chopped squeeze black jar tube' },
  { when: ['lemon lime'], category: 'produce', reject: 'squeeze bottle' },
  { when: ['apple'], category: 'produce', allow: 'honey' },
  { when: ['pepper chili jalapeno'], category: 'produce', allow: 'pepper chili' },
  {
    when: ['spinach kale arugula lettuce romaine green coleslaw slaw mix'],
    allow: 'salad lettuce mix blend',
  },
  { when: ['coleslaw slaw', 'mix broccoli'], departments: ['produce'], reject: 'creamy' },
  { when: ['ground', 'beef chuck pork turkey'], allow: 'lean chuck sirloin round roll' },
  { when: ['chuck shoulder loin brisket round tenderloin'], allow: 'roast butt flat' },
  { when: ['chop steak rib'], allow: 'loin' },
  { when: ['bacon'], allow: 'smoked smoke cured hickory' },
  { when: ['sausage chorizo'], allow: 'sausage link ground roll' },
  { when: ['ham turkey'], category: 'deli', allow: 'honey' },
  {
    when: ['smoked imitation crabmeat'],
    category: 'seafood',
    allow: 'flake leg',
    departments: ['meat', 'frozen', 'deli', 'canned'],
  },
  { when: ['egg'], category: 'dairy', allow: 'white', reject: 'peeled' },
  { when: ['butter'], category: 'dairy', allow: 'stick cream sea salt quarter' },
  { when: ['yogurt buttermilk'], allow: 'milk' },
  { when: ['crema'], allow: 'cream sour table' },
  { when: ['ghee'], departments: ['dairy', 'baking'] },
  { when: ['ice'], allow: 'frozen bean', departments: ['frozen'] },
  { when: ['cream'], category: 'cheese', allow: 'spread' },
  { when: ['mexican italian'], category: 'cheese', allow: 'blend' },
  { when: ['provolone'], allow: 'smoke flavor flavored' },
  {
    when: ['spaghetti fettuccine linguine penne ziti rigatoni rotini macaroni orzo lasagna noodle pasta'],
    allow: 'pasta noodle',
  },
  { when: ['ramen'], allow: 'noodle soup instant flavor chicken' },
  { when: ['udon yakisoba mein'], category: 'grain', allow: 'stir fry', departments: FOOD_DEPARTMENTS },
  {
    when: ['rice'],
    category: 'grain',
    reject: 'yellow black red wild spanish mexican ready cup creamy spicy',
  },
  { when: ['rice', 'long'], category: 'grain', allow: 'jasmine' },
  { when: ['oat grit'], allow: 'minute oatmeal cereal' },
  { when: ['bean chickpea lentil'], category: 'grain', allow: 'bean', departments: ['pasta'] },
  { when: ['bean chickpea lentil'], category: 'canned', departments: ['canned'] },
  { when: ['tortilla'], category: 'bakery', allow: 'taco fajita burrito small large' },
  { when: ['wrapper'], allow: 'frozen', departments: FOOD_DEPARTMENTS },
  { when: ['breadcrumb panko'], allow: 'crispy', departments: ['baking', 'bakery'] },
  {
    when: ['cracker chip pretzel popcorn wafer cookie applesauce'],
    departments: [...FOOD_DEPARTMENTS, 'snacks'],
  },
  {
    when: ['coconut', 'milk cream'],
    reject: 'gallon quart refrigerated carton',
    departments: ['canned', 'baking', 'dairy'],
  },
  {
    when: ['olive pepper artichoke'],
    category: 'canned',
    allow: 'bell fire',
    departments: [...PANTRY_DEPARTMENTS, 'deli'],
  },
  { when: ['anchovy tuna sun'], allow: 'olive oil flat' },
  {
    when: ['kimchi miso sauerkraut pickle pickled horseradish'],
    allow: 'hamburger',
    departments: FOOD_DEPARTMENTS,
  },
  { when: ['sriracha sambal gochujang harissa'], allow: 'chili pepper paste' },
  {
    when: ['honey mustard ketchup mayonnaise vinegar tamarind horseradish wasabi miso'],
    category: 'condiment',
    reject: 'sauce',
  },
  { when: ['honey'], reject: 'hot spicy' },
  { when: ['flour'], reject: 'rising' },
  { when: ['yeast'], allow: 'bread machine' },
  { when: ['chocolate'], category: 'baking', allow: 'morsel bar cocoa', reject: 'white' },
  { when: ['masala seasoning powder'], category: 'spice', allow: 'blend' },
  { when: ['wine sherry sake'], allow: 'wine blend', departments: ['alcohol', 'baking', 'condiments'] },
  { when: ['beer lager'], allow: 'beer lager', departments: ['alcohol'] },
  {
    when: ['juice'],
    category: 'beverage',
    allow: 'pulp',
    departments: ['beverages', 'dairy', 'breakfast', 'canned'],
  },
  { when: ['dressing vinaigrette ranch'], allow: 'salad dressing' },
  { when: ['ranch', 'dressing'], reject: 'packet' },
  { when: ['marinara alfredo vodka pesto bolognese'], category: 'sauce', allow: 'pasta' },
  { when: ['hummus guacamole tzatziki salsa queso'], category: 'sauce', allow: 'dip' },
  { when: ['fry tot hash'], category: 'prepared', allow: 'potato' },
  { when: ['nugget tender strip popcorn rotisserie', 'chicken'], allow: 'breast breaded meat' },
];

export interface MatchingRule {
  departmentNames: string[];
  allowedWords: string[];
  rejectedWords: string[];
}

const PARSED_WORD_RULES = WORD_RULES.map((rule) => ({
  ...rule,
  when: rule.when.map(parseWordList),
  allow: parseWordList(rule.allow),
  reject: parseWordList(rule.reject),
}));

/** Merges the rules that apply to an ingredient of `category` whose name has `words`. */
export function getMatchingRule(category: MatchCategory, words: readonly string[]): MatchingRule {
  const [categoryDepartments, categoryWords] = CATEGORY_RULES[category];
  const rules = PARSED_WORD_RULES.filter(
    (rule) =>
      (rule.category ?? category) === category &&
      rule.when.every((list) => list.some((word) => words.includes(word))),
  );
  const departments = rules.findLast((rule) => rule.departments)?.departments ?? categoryDepartments;
  return {
    departmentNames: departments.map((department) => DEPARTMENT_NAMES[department]),
    allowedWords: [...parseWordList(categoryWords), ...rules.flatMap((rule) => rule.allow)],
    rejectedWords: rules.flatMap((rule) => rule.reject).filter((word) => !words.includes(word)),
  };
}
