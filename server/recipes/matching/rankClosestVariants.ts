import type { CatalogDish, CatalogVariant } from '../catalog/dishFiles';
import type { NameEntry } from './nameEntries';
import { convertToTokens, isMeaningfulToken } from './vocabulary';

const MIN_SIMILARITY = 0.1;
/** The head noun says what kind of dish it is: Duck Fried Rice is closer to any rice than to any duck. */
const HEAD_NOUN_WEIGHT = 2.5;

/** Returns the variant most similar to the query `words` from each dish that is close, most similar first. */
export function rankClosestVariants(
  words: readonly string[],
  entriesByToken: ReadonlyMap<string, readonly NameEntry[]>,
  entryCount: number,
): CatalogVariant[] {
  const tokens = [...new Set(convertToTokens(words).filter(isMeaningfulToken))];
  const mainWords = words.includes('with') ? words.slice(0, words.indexOf('with')) : words;
  const headNoun = convertToTokens(mainWords).findLast(isMeaningfulToken);
  // Inverse document frequency: "vindaloo" says more about a dish than "chicken".
  const getWeight = (token: string) =>
    Math.log(1 + entryCount / (entriesByToken.get(token)?.length ?? Math.sqrt(entryCount))) *
    (token === headNoun ? HEAD_NOUN_WEIGHT : 1);
  const sumWeights = (values: readonly string[]) =>
    values.reduce((total, token) => total + getWeight(token), 0);
  const calculateOverlap = (nameTokens: readonly string[]) =>
    sumWeights(tokens.filter((token) => nameTokens.includes(token))) /
    sumWeights([...new Set([...tokens, ...nameTokens])]);
  // The title counts too because it is what the user sees: "Garlic Rolls" is an alias of Garlic Knots.
  const calculateSimilarity = (entry: NameEntry) =>
    (calculateOverlap(entry.tokens) + calculateOverlap(entry.titleTokens)) / 2;

  const rankedEntries = [...new Set(tokens.flatMap((token) => entriesByToken.get(token) ?? []))]
    .map((entry) => ({ entry, similarity: calculateSimilarity(entry) }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
    .sort((left, right) => right.similarity - left.similarity);
  const variantsByDish = new Map<CatalogDish, CatalogVariant>();
  for (const { entry } of rankedEntries) {
    if (!variantsByDish.has(entry.dish)) variantsByDish.set(entry.dish, entry.variant);
  }
  return [...variantsByDish.values()];
}
