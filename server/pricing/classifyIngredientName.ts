import { extractFoodWords, isModifier, tokenizeName } from './ingredientName';
import { SHORTCUT_CATEGORIES, type IngredientCategory, type IngredientRow } from './ingredientRow';

type Classification = Pick<IngredientRow, 'category' | 'replaces' | 'safeTemperatureF'>;

const matchAnyWord = (words: string) =>
  new RegExp(`\\b(?:${words.trim().split(/\s+/).join('|').replaceAll('_', ' ?')})\\b`);

/** Matched against the head noun, so that "pizza sauce" is a sauce and "curry leaf" is not. */
const SHORTCUT_NOUN_RULES: [pattern: RegExp, category: IngredientCategory, replaces: string][] = [
  [matchAnyWord('paste'), 'sauce', 'making the paste'],
  [matchAnyWord('dressing vinaigrette'), 'sauce', 'making the dressing'],
  [matchAnyWord('marinade'), 'sauce', 'making the marinade'],
  [
    matchAnyWord(`sauce salsa gravy glaze pesto chutney dip spread aioli remoulade mole chimichurri hollandaise
      bechamel ragu romesco tapenade frosting icing`),
    'sauce',
    'making the sauce',
  ],
  [matchAnyWord('seasoning rub masala'), 'mix', 'mixing the spices'],
  [matchAnyWord('mix kit batter breading roux base'), 'mix', 'making it from scratch'],
  [matchAnyWord('dough crust pastry'), 'prepared', 'making the dough'],
  [
    matchAnyWord(`soup stew filling dumpling nugget meatball fry tot pizza burrito tamale empanada pierogi
      ravioli tortellini paratha roti waffle pancake crepe pudding pie lasagna salad slaw curry entree bao`),
    'prepared',
    'making it from scratch',
  ],
];
/** These are the head noun in any position: "salsa macha", "dressing of your choice". */
const LEADING_HEAD_NOUN_PATTERN = matchAnyWord('salsa mole pesto sauce paste dressing marinade dough');
const PREPARED_FOOD_PATTERN = matchAnyWord(`breaded battered rotisserie microwave microwavable microwaveable
  pre_made pre_cooked fully_cooked ready_made ready_to marinated stuffed store_bought boxed`);

/** Matched against the head noun first, then the whole name: "duck fat" is an oil, "duck leg" is poultry. */
const CATEGORY_RULES: [pattern: RegExp, category: IngredientCategory][] = [
  [matchAnyWord('oil fat tallow'), 'oil'],
  [matchAnyWord('broth stock canned'), 'canned'],
  [matchAnyWord('powder spice salt peppercorn'), 'spice'],
  [matchAnyWord('dried'), 'dried'],
  [matchAnyWord('vinegar syrup jam jelly mustard pickle pickled'), 'condiment'],
  [matchAnyWord('cheese'), 'cheese'],
  [matchAnyWord('milk cream yogurt butter egg'), 'dairy'],
  [matchAnyWord('flour sugar starch extract chocolate'), 'baking'],
  [matchAnyWord('rice noodle pasta lentil dal'), 'grain'],
  [matchAnyWord('bread bun roll tortilla wrapper cracker'), 'bakery'],
  [matchAnyWord('nut seed'), 'nut'],
  [matchAnyWord('wine beer juice soda liqueur tea'), 'beverage'],
  [matchAnyWord('ham bacon salami smoked cured cooked'), 'deli'],
  [matchAnyWord('chicken turkey duck hen quail goose'), 'poultry'],
  [
    matchAnyWord(
      '\\w*fish bass trout snapper mackerel grouper sole eel tuna salmon shrimp crab octopus oyster',
    ),
    'seafood',
  ],
  [matchAnyWord('pork sausage'), 'pork'],
  [matchAnyWord('lamb goat mutton'), 'lamb'],
  [matchAnyWord('beef veal bison venison'), 'beef'],
];

function inferCategory(words: string[]): IngredientCategory {
  const findCategory = (text: string) => CATEGORY_RULES.find(([pattern]) => pattern.test(text))?.[1];
  return findCategory(words.at(-1) ?? '') ?? findCategory(words.join(' ')) ?? 'produce';
}

function inferSafeTemperatureF(words: string[], category: IngredientCategory): number | null {
  const text = words.join(' ');
  if (/\b(cooked|smoked|cured|dried|canned)\b/.test(text)) return null;
  if (category === 'poultry') return 165;
  if (category === 'seafood')
    return /\b(shrimp|prawn|crab|lobster|crawfish|octopus|squid|oyster|clam|mussel|roe)\b/.test(text)
      ? null
      : 145;
  if (!['beef', 'pork', 'lamb'].includes(category)) return null;
  return /\b(ground|minced|sausage|patty)\b/.test(text) ? 160 : 145;
}

/** Classifies a name that the table lacks. A name that denotes a prepared food overrides `categoryHint`. */
export function classifyIngredientName(name: string, categoryHint?: IngredientCategory): Classification {
  const words = extractFoodWords(name);
  const headNoun =
    words.find((word) => LEADING_HEAD_NOUN_PATTERN.test(word)) ??
    words.findLast((word) => !isModifier(word)) ??
    '';
  const [, shortcutCategory, replaces = 'making it from scratch'] =
    SHORTCUT_NOUN_RULES.find(([pattern]) => pattern.test(headNoun)) ?? [];
  const isPrepared = PREPARED_FOOD_PATTERN.test(tokenizeName(name).join(' '));
  const category = shortcutCategory ?? (isPrepared ? 'prepared' : (categoryHint ?? inferCategory(words)));
  return {
    category,
    replaces: SHORTCUT_CATEGORIES.includes(category) ? replaces : null,
    safeTemperatureF: inferSafeTemperatureF(words, category),
  };
}
