import { extractFoodWords } from '../../pricing/ingredientName';
import type { IngredientRow, IngredientTable } from '../../pricing/ingredientTable';
import { CATEGORIES_BY_MODIFIER } from '../../pricing/nameModifiers';
import { resolveIngredientRow } from '../../pricing/unlistedIngredients';
import type { MatchCategory } from './categoryRules';
import { getMatchingRule, type MatchingRule } from './matchingRules';
import { parseWordList, replacePhrases } from './productText';

/** One name under which the ingredient can be sold. */
export interface QueryPhrase {
  text: string;
  /** Words that the product's name must contain. */
  requiredWords: string[];
  /** The words of `text` that `requiredWords` omits. */
  optionalWords: string[];
}

export interface IngredientQuery extends MatchingRule {
  row: IngredientRow;
  isListed: boolean;
  category: MatchCategory;
  requestedWords: string[];
  /** Optional words of the requested name that select a variety: "boneless", "unsalted". */
  preferredWords: string[];
  /** The requested name, then its substitutes. */
  phrases: QueryPhrase[];
}

/** Packages rarely state these; the product's department implies them. */
const IMPLIED_WORDS = parseWordList(
  'fresh frozen canned jarred bottled bagged boxed refrigerated simmer and of on the',
);
const PREFERRED_WORDS = parseWordList(
  'boneless skinless unsalted salted unsweetened lowsodium light lean ground frozen fresh sharp mild baby thin thick',
);
/** For other categories these describe the cook's preparation. */
const PREFERRED_CUT_WORDS = parseWordList(
  'whole shredded grated sliced crumbled diced crushed toasted roasted',
);
const PRECUT_CATEGORIES: MatchCategory[] = ['cheese', 'dairy', 'canned', 'nut', 'deli', 'oil'];

/** An alias keeps its modifiers, which are there for a reason: "medium-grain rice" is not any grain of rice. */
function createPhrase(
  table: IngredientTable,
  row: IngredientRow,
  text: string,
  isAlias = false,
): QueryPhrase {
  const words = extractFoodWords(text);
  const isOptional = (word: string) => {
    if (IMPLIED_WORDS.includes(word))
      return !(word === 'fresh' && ['cheese', 'sauce'].includes(row.category));
    if (!CATEGORIES_BY_MODIFIER.get(word)?.includes(row.category)) return false;
    if (word === 'dried' || word === 'dry') return row.category !== 'dried';
    if (isAlias) return false;
    // "whole" is required in "whole chicken" and "minced" in "jarred minced garlic": the rest is another row.
    const otherWords = words.filter(
      (other) => other !== word && !(row.isShortcut && IMPLIED_WORDS.includes(other)),
    );
    return table.findByName(otherWords.join(' ')) === table.getById(row.id);
  };
  const optionalWords = words.filter(isOptional);
  const requiredWords = replacePhrases(words.filter((word) => !optionalWords.includes(word)));
  return { text, requiredWords: [...new Set(requiredWords)], optionalWords };
}

export const isProperSubset = (words: readonly string[], superset: readonly string[]): boolean =>
  words.length < superset.length && words.every((word) => superset.includes(word));

/** Returns the row's name and aliases, without aliases such as "chicken" or "oil" that also name other foods. */
export function createRowPhrases(table: IngredientTable, row: IngredientRow): QueryPhrase[] {
  const namePhrase = createPhrase(table, row, row.name);
  const aliasPhrases = row.aliases.map((alias) => createPhrase(table, row, alias, true));
  const isGeneric = ({ requiredWords }: QueryPhrase) =>
    [namePhrase, ...(requiredWords.length === 1 ? aliasPhrases : [])].some((other) =>
      isProperSubset(requiredWords, other.requiredWords),
    );
  return [namePhrase, ...aliasPhrases.filter((phrase) => !isGeneric(phrase))];
}

function selectCategory({ category }: IngredientRow, isListed: boolean, words: string[]): MatchCategory {
  if (!isListed && words.includes('canned')) return 'canned';
  if (category !== 'produce') return category;
  if (words.includes('frozen')) return 'frozen';
  // `produce` is also the classifier's default.
  return isListed || words.includes('fresh') ? 'produce' : 'unknown';
}

export function createIngredientQuery(table: IngredientTable, ingredientName: string): IngredientQuery {
  const row = resolveIngredientRow(table, ingredientName);
  const isListed = table.getById(row.id) !== undefined;
  // In "onions, green" and "chicken or beef broth", the food words alone do not name the row.
  const foodWords = extractFoodWords(ingredientName);
  const isIndirectName =
    isListed && (foodWords.includes('or') || table.findByName(foodWords.join(' ')) !== row);
  const name = isIndirectName ? row.name : ingredientName;
  const requestedWords = replacePhrases(extractFoodWords(name));
  const category = selectCategory(row, isListed, requestedWords);
  const requestedPhrase = createPhrase(table, row, name);
  const rowPhrases = isListed ? createRowPhrases(table, row) : [];
  const rowNameWords = rowPhrases[0]?.requiredWords ?? [];
  const rule = getMatchingRule(category, [
    ...requestedWords,
    ...(isListed ? replacePhrases(extractFoodWords(row.name)) : []),
  ]);
  // Two aliases need not substitute for each other: "turkey gravy" and "beef gravy" are both gravy.
  const isAliasRequest = requestedPhrase.requiredWords.some(
    (word) => !rowNameWords.includes(word) && !rule.allowedWords.includes(word),
  );
  const shortPhrase = {
    text: name,
    requiredWords: requestedPhrase.requiredWords.filter((word) => !rule.omissibleWords.includes(word)),
    optionalWords: [...requestedPhrase.optionalWords, ...rule.omissibleWords],
  };
  const phrases = [requestedPhrase, shortPhrase, ...rowPhrases.slice(0, isAliasRequest ? 1 : undefined)];

  const rowWords = [row.name, ...(isAliasRequest ? [] : row.aliases)].flatMap((text) =>
    replacePhrases(extractFoodWords(text)),
  );
  const phraseKeys = phrases.map(({ requiredWords }) => requiredWords.join());
  const isPreferred = (word: string) =>
    PREFERRED_WORDS.includes(word) ||
    (PREFERRED_CUT_WORDS.includes(word) && PRECUT_CATEGORIES.includes(category));
  return {
    ...rule,
    // The category of an unlisted name is a guess: cream of tartar is not dairy.
    ...(!isListed &&
      ['dairy', 'condiment', 'beverage'].includes(category) && {
        departmentNames: [...rule.departmentNames, ...getMatchingRule('unknown', []).departmentNames],
      }),
    allowedWords: [...rule.allowedWords, ...rowWords],
    row,
    isListed,
    category,
    requestedWords,
    preferredWords: requestedWords.filter(isPreferred),
    phrases: phrases.filter(
      (_phrase, index) => phraseKeys[index] && phraseKeys.indexOf(phraseKeys[index]) === index,
    ),
  };
}
