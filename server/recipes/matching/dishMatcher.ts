import { cleanDishName } from '@/domain/recipe/dishName';
import { POPULAR_DISHES } from '@/domain/recipe/popularDishes';
import type { CatalogDish, CatalogVariant } from '../catalog/dishFiles';
import { listNameEntries, type NameEntry } from './nameEntries';
import { rankClosestVariants } from './rankClosestVariants';
import { createSpellingCorrector } from './spellingCorrector';
import { convertToTokens, isMeaningfulToken, splitWords, tokenizeDishName, VOCABULARY } from './vocabulary';

export interface DishMatcher {
  /** Returns the variant that accounts for every meaningful word of `dishName`, or undefined. */
  findVariant(dishName: string): CatalogVariant | undefined;
  /** Returns the closest catalog dishes, or popular ones when none is close. Each name resolves. */
  suggestDishNames(dishName: string): string[];
  /** One message for each name that two variants claim. */
  nameConflicts: readonly string[];
}

const SUGGESTION_COUNT = 4;
/** Bilingual menus repeat the name in a second script: "Kung Pao Chicken 宫保鸡丁". */
const NON_LATIN_TEXT_PATTERN = /(?:(?!\p{Script=Latin})\p{L}\p{M}*)+/gu;

/** Menus omit the noun after a size: 18" Chicken Teriyaki is a pizza. */
const INCH_SIZE_PATTERN = /\d[\s-]*(?:["”″]|''|inch)/i;
const SOLD_BY_INCH_PATTERN =
  /\b(?:pizza|calzone|sub|sandwich|cheesesteak|po' boy|banh mi|blt|dip|dog|wrap|burrito|quesadilla|tacos)\b/i;

const splitQueryWords = (dishName: string) =>
  splitWords(cleanDishName(dishName.normalize('NFKC').replace(NON_LATIN_TEXT_PATTERN, ' ')));

/** True for "Fried Chicken with Special Rice", whose "fried" and "rice" describe different foods. */
function splitsCompound(words: readonly string[]): boolean {
  const clauses = words.join(' ').split(/ (?:with|w|and|n|on|over) /);
  if (clauses.length === 1) return false;
  const clauseTokens = clauses.map(tokenizeDishName);
  return VOCABULARY.compounds.some((compound) => {
    const containsCompound = (tokens: string[]) => compound.every((token) => tokens.includes(token));
    return containsCompound(clauseTokens.flat()) && !clauseTokens.some(containsCompound);
  });
}

const countMeaningfulTokens = (entry: NameEntry) => entry.tokens.filter(isMeaningfulToken).length;

const compareBySpecificity = (left: NameEntry, right: NameEntry) =>
  countMeaningfulTokens(right) - countMeaningfulTokens(left) || right.tokens.length - left.tokens.length;

export function createDishMatcher(dishes: readonly CatalogDish[]): DishMatcher {
  const { entries, conflicts } = listNameEntries(dishes);
  const entriesByToken = new Map<string, NameEntry[]>();
  for (const entry of entries) {
    for (const token of entry.tokens)
      entriesByToken.set(token, [...(entriesByToken.get(token) ?? []), entry]);
  }
  const listCorrections = createSpellingCorrector(
    new Set([...entriesByToken.keys(), ...entries.flatMap((entry) => entry.impliedPhrases.flat())]),
  );

  function findByWords(words: readonly string[]): CatalogVariant | undefined {
    const tokens = convertToTokens(words);
    const meaningfulTokens = tokens.filter(isMeaningfulToken);
    if (VOCABULARY.excludedNames.has(meaningfulTokens.join(' ')) || splitsCompound(words)) return undefined;
    const isImplied = (token: string, { impliedPhrases }: NameEntry) =>
      impliedPhrases.some((phrase) => phrase.includes(token) && tokens.includes(phrase.at(-1) ?? ''));
    const matchesQuery = (entry: NameEntry) =>
      entry.tokens.every((token) => tokens.includes(token)) &&
      meaningfulTokens.every((token) => entry.tokens.includes(token) || isImplied(token, entry));
    return [...new Set(meaningfulTokens)]
      .flatMap((token) => entriesByToken.get(token)?.filter(matchesQuery) ?? [])
      .sort(compareBySpecificity)[0]?.variant;
  }

  function findWithCorrections(words: string[]): CatalogVariant | undefined {
    const exactMatch = findByWords(words);
    if (exactMatch) return exactMatch;
    // A typo that could stand for two dishes matches neither.
    const [correctedMatch, ...otherMatches] = new Set(
      listCorrections(words).flatMap((spelling) => findByWords(spelling) ?? []),
    );
    return otherMatches.length === 0 ? correctedMatch : undefined;
  }

  function findVariant(dishName: string): CatalogVariant | undefined {
    const variant = findWithCorrections(splitQueryWords(dishName));
    const isUnnamedPizzaOrSub =
      INCH_SIZE_PATTERN.test(dishName) && !SOLD_BY_INCH_PATTERN.test(variant?.title ?? '');
    return isUnnamedPizzaOrSub ? undefined : variant;
  }

  function suggestDishNames(dishName: string): string[] {
    const words = splitQueryWords(dishName);
    const [correctedWords = words] = listCorrections(words);
    const closestNames = rankClosestVariants(correctedWords, entriesByToken, entries.length).map(
      ({ title }) => title,
    );
    const names = closestNames.length > 0 ? closestNames : POPULAR_DISHES.map(({ name }) => name);
    return names
      .slice(0, 3 * SUGGESTION_COUNT)
      .filter(findVariant)
      .slice(0, SUGGESTION_COUNT);
  }

  return { findVariant, suggestDishNames, nameConflicts: conflicts };
}
