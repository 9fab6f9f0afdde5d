import type { IngredientRow, IngredientTable } from '../../pricing/ingredientTable';
import { CATEGORIES_BY_MODIFIER } from '../../pricing/nameModifiers';
import { resolveIngredientRow } from '../../pricing/unlistedIngredients';
import { getMatchingRule, type MatchCategory, type MatchingRule } from './matchingRules';
import { extractFoodWords, parseWordList, replacePhrases } from './productText';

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
  'boneless skinless unsalted salted unsweetened lowsodium light lean ground frozen',
);
/** For other categories these describe the cook's preparation. */
const PREFERRED_CUT_WORDS = parseWordList(
  'whole shredded grated sliced crumbled diced crushed toasted roasted',
);
const PRECUT_CATEGORIES: MatchCategory[] = ['cheese', 'dairy', 'canned', 'nut', 'deli', 'oil'];

function createPhrase(table: IngredientTable, row: IngredientRow, text: string): QueryPhrase {
  const words = extractFoodWords(text);
  const isOptional = (word: string) => {
    if (IMPLIED_WORDS.includes(word)) return !(word === 'fresh' && row.category === 'cheese');
    if (!CATEGORIES_BY_MODIFIER.get(word)?.includes(row.category)) return false;
    if (word === 'dried' || word === 'dry') return row.category !== 'dried';
    // "whole" is required in "whole chicken", because "chicken" is another row.
    return (table.findByName(words.filter((other) => other !== word).join(' ')) ?? row) === row;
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
  const aliasPhrases = row.aliases.map((alias) => createPhrase(table, row, alias));
  const isGeneric = ({ requiredWords }: QueryPhrase) =>
    [namePhrase, ...(requiredWords.length === 1 ? aliasPhrases : [])].some((other) =>
      isProperSubset(requiredWords, other.requiredWords),
    );
  return [namePhrase, ...aliasPhrases.filter((phrase) => !isGeneric(phrase))];
}

function selectCategory({ category }: IngredientRow, isListed: boolean, words: string[]): MatchCategory {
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
  // Two aliases need not substitute for each other: "turkey gravy" and "beef gravy" are both gravy.
  const isAliasRequest = requestedPhrase.requiredWords.some((word) => !rowNameWords.includes(word));
  const phrases = [requestedPhrase, ...rowPhrases.slice(0, isAliasRequest ? 1 : undefined)];
  const rule = getMatchingRule(category, [...requestedWords, ...rowNameWords]);
  const rowWords = [row.name, ...row.aliases].flatMap((text) => replacePhrases(extractFoodWords(text)));
  const isPreferred = (word: string) =>
    PREFERRED_WORDS.includes(word) ||
    (PREFERRED_CUT_WORDS.includes(word) && PRECUT_CATEGORIES.includes(category));
  return {
    ...rule,
    allowedWords: [...rule.allowedWords, ...rowWords],
    row,
    isListed,
    category,
    requestedWords,
    preferredWords: requestedWords.filter(isPreferred),
    phrases: phrases.filter(({ requiredWords }) => requiredWords.length > 0),
  };
}
