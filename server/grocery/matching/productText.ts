import { normalizeText } from '@/domain/text';
import { tokenizeName } from '../../pricing/ingredientName';

/** Pairs of one word in recipes and its spelling on packages. */
export const PACKAGE_SPELLINGS = new Map(
  Object.entries({
    applesauce: 'apple sauce',
    barbecue: 'bbq',
    breadcrumb: 'bread crumbs',
    chili: 'chili',
    coleslaw: 'cole slaw',
    cornflake: 'corn flakes',
    cornmeal: 'corn meal',
    cornstarch: 'corn starch',
    crabmeat: 'crab meat',
    flaxseed: 'flax seed',
    jam: 'preserves',
    lemongrass: 'lemon grass',
    mayonnaise: 'mayo',
    ribeye: 'rib eye',
    sparerib: 'spare ribs',
    portobello: 'portabella',
    wonton: 'won ton',
    microwave: '90 second',
  }),
);

/** Applied to ingredient and product names alike. A phrase whose words mislead separately becomes one word. */
const PHRASE_REPLACEMENTS = [
  ...[...PACKAGE_SPELLINGS].map(([word, spelling]) => [tokenizeName(spelling).join(' '), word]),
  ['half (and |n )?half', 'halfandhalf'],
  ['bone in', 'bonein'],
  [
    '(packed )?in (its own |spring |extra |light |heavy |tomato |pineapple |fruit )*(water|brine|juice|syrup|puree)',
    '',
  ],
  ['fired? roasted', 'fire roasted'],

  ['(almond|oat|soy|coconut|cashew)milk', '$1 milk'],
  ['(pre ?|fully )cooked', 'cooked'],
  ['microwave?able|ready to (heat|serve)', 'microwave'],
  ['lunch ?meat|cold cut', 'deli lunchmeat'],
  ['(plant based|meatless|(meat|chicken|beef|pork|turkey|fish) ?(free|less)(?! range)|vegan)', 'vegan'],
  ['dairy free|non ?dairy', 'nondairy'],
  ['no sugar added|no added sugar', 'unsweetened'],
  ['no salt', 'unsalted'],
  ['(reduced|less|low|lower) (sodium|salt)', 'lowsodium'],
  ['lowfat|nonfat|lite', 'light'],
  ['(zero|no) sugar', 'sugarfree'],
  ['(gluten|sugar|lactose|cage|grain|caffeine|salt|soy|nut|egg) free', '$1free'],
  ['non? stick', 'nonstick'],
  ['(?:no|not|without) (bean|boil|butter|milk|chicken|beef|meat|pulp|msg|nut|yolk)', 'no$1'],
  ['egg white', 'eggwhite'],
  ['stir in', ''],
  ['semi sweet', 'semisweet'],
  ['sugar cured', 'cured'],
  ['stone ground', 'stoneground'],
  ['cream of coconut', 'coconut syrup'],
  ['hot house', 'hothouse'],
  ['mac n', 'mac and'],
].map(([pattern, replacement = '']) => [new RegExp(`\\b(?:${pattern})\\b`, 'g'), replacement] as const);

/** Claims whose food words do not describe the product. */
const CLAIM_PATTERN = new RegExp(
  `\\b(${[
    '(made with )?no artificial.*',
    '(great |perfect |ideal )?for .*',
    '(order by|sold (by|in)|limit) .*',
    '(never|previously) frozen',
    '(not )?from concentrate',
    'made in store',
    'with (rib meat|sea salt|(the )?mother|(added )?(calcium|vitamin).*)',

    '(grass|grain|vegetarian) fed',
    '(mesh|steam in|microwave in) bag',
  ].join('|')})\\b`,
  'g',
);

/** Kroger's own brands and brands that contain a food word, since a product's `brand` can be absent. */
const KNOWN_BRANDS =
  `Kroger, Simple Truth, Private Selection, Smart Way, Heritage Farm, Bakery Fresh Goodness,
  King Soopers, City Market, Fred Meyer, Ralphs, Harris Teeter, Roundy's, Mercado, Recipe Beginnings,
  Chicken of the Sea, Better Than Bouillon, Spice World, Spice Islands, Ken's Steak House, Taco Bell,
  Sweet Baby Ray's, Bob's Red Mill, Green Giant, Red Gold, Red Star, Gold Medal, Birds Eye, Gotham Greens,
  Thai Kitchen, A Taste of Thai, Old El Paso, Sun-Maid, Honeysuckle White, White Lily, Blue Diamond,
  Ocean Spray, Christopher Ranch, Olive Garden, Cracker Barrel, Boar's Head, Tree Top, Minute Maid, Frank's RedHot,
  Bay Bridge, Red Boat, Blue Plate, Soy Vay, Canada Dry, Ball Park, Snow Cap, Meal-Ready Sides, Napa Valley,
  Pepperidge Farm, Land O Lakes, Hidden Valley, Panda Express, Lea & Perrins, Grey Poupon, Sun Luck`
    .split(',')
    .map((brand) => tokenizeName(brand).join(' '));

export const replacePhrases = (words: readonly string[]): string[] =>
  PHRASE_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    words.join(' '),
  )
    .split(' ')
    .filter(Boolean);

/** Returns the canonical form of each word of a whitespace-separated list. */
export const parseWordList = (list = ''): string[] => list.split(/\s+/).flatMap(tokenizeName);

export interface ProductText {
  brandWords: string[];
  /** The name's punctuation-separated parts, without the brand and `additionWords`. */
  clauses: string[][];
  /** Words after "with" or "in". */
  additionWords: string[];
}

export function parseProductText(description: string, brand: string): ProductText {
  // Loose produce has a generic `brand`, such as "Fresh Limes".
  const listedBrands = /^fresh\b/.test(normalizeText(brand)) ? [] : [tokenizeName(brand).join(' ')];
  const text: ProductText = { brandWords: [], clauses: [], additionWords: [] };
  for (const part of description.split(/[,:;|()]|\s[-–—]\s/)) {
    let clause = ` ${tokenizeName(part).join(' ')} `;
    for (const name of [...KNOWN_BRANDS, ...listedBrands].filter(
      (name) => name && clause.includes(` ${name} `),
    )) {
      clause = clause.replace(` ${name} `, ' ');
      text.brandWords.push(...name.split(' '));
    }
    const words = replacePhrases([clause.replace(CLAIM_PATTERN, ' ')]);
    const additionIndex = words.findIndex((word) => word === 'with' || word === 'in');
    if (additionIndex >= 0) text.additionWords.push(...words.splice(additionIndex));
    if (words.length > 0) text.clauses.push(words);
  }
  return text;
}
