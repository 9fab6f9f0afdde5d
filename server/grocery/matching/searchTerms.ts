import pluralize from 'pluralize';
import { normalizeText } from '@/domain/text';
import { extractFoodWords, tokenizeName } from '../../pricing/ingredientName';
import { isProperSubset, type IngredientQuery, type QueryPhrase } from './ingredientQuery';
import { PACKAGE_SPELLINGS } from './productText';

/** Every search uses one of the 10,000 daily calls that all users share. */
const MAX_TERM_COUNT = 3;
const MAX_TERM_WORD_COUNT = 8;
const VALID_TERM_PATTERN = /^[a-z0-9 ]{3,128}$/;
/** In the singular these mostly find flavored products: "banana" finds pudding, "bananas" the fruit. */
const FLAVOR_NOUN_PATTERN =
  /\b(lime|lemon|orange|banana|apple|mango|peach|pear|avocado|tomato|potato|onion|egg)$/;

function formatTerm(
  { text, optionalWords }: QueryPhrase,
  retainedWords: string[],
  spellings?: Map<string, string>,
): string {
  const typedSpellings = new Map(
    normalizeText(text.replace(/['’]s\b/g, ''))
      .split(' ')
      .map((word) => [tokenizeName(word)[0], word]),
  );
  return extractFoodWords(text)
    .filter((word) => !optionalWords.includes(word) || retainedWords.includes(word))
    .map((word) => spellings?.get(word) ?? typedSpellings.get(word) ?? word)
    .join(' ')
    .split(' ', MAX_TERM_WORD_COUNT)
    .join(' ');
}

/** Returns terms within Kroger's limits. The terms after the first are for use when it finds nothing. */
export function createSearchTerms({ phrases, preferredWords, category }: IngredientQuery): string[] {
  const [requestedPhrase, ...substitutes] = phrases;
  if (!requestedPhrase) return [];
  const broadTerm = formatTerm(requestedPhrase, []);
  const terms = [
    formatTerm(
      requestedPhrase,
      preferredWords.filter((word) => word !== 'fresh'),
    ).replace(FLAVOR_NOUN_PATTERN, (noun) => pluralize(noun)),
    broadTerm,
    formatTerm(requestedPhrase, [], PACKAGE_SPELLINGS),
    ...substitutes
      // Each extra word narrows Kroger's result, so a longer name finds nothing new.
      .filter(({ requiredWords }) => !isProperSubset(requestedPhrase.requiredWords, requiredWords))
      .map((phrase) => formatTerm(phrase, [])),
    ...(category === 'produce' || category === 'herb'
      ? [formatTerm({ ...requestedPhrase, text: `fresh ${broadTerm}` }, ['fresh'])]
      : []),
  ];
  return [...new Set(terms)].filter((term) => VALID_TERM_PATTERN.test(term)).slice(0, MAX_TERM_COUNT);
}
