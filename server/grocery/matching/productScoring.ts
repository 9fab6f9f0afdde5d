import type { IngredientTable } from '../../pricing/ingredientTable';
import type { KrogerProduct } from '../kroger/krogerSchemas';
import { createRowPhrases, isProperSubset, type IngredientQuery, type QueryPhrase } from './ingredientQuery';
import { DEPARTMENT_NAMES } from './matchingRules';
import { parseProductText, parseWordList, type ProductText } from './productText';
import { DISTINGUISHING_WORDS, NEUTRAL_WORDS, VARIETY_WORDS } from './productVocabulary';

type ProductIdentity = Pick<KrogerProduct, 'description' | 'brand' | 'categories' | 'isFrozen'>;

const PENALTIES = {
  substituteName: 1.5,
  missingPreferredWord: 2,
  unconfirmedDepartment: 1.5,
  unknownWord: 1.5,
  varietyWord: 0.75,
  allowedWord: 0.25,
};
/** A name without a recognized brand can have 2 more. */
const MAX_UNKNOWN_WORD_COUNT = 2;
/** These hold every kind of product, so they neither confirm nor exclude a match. */
const GENERIC_DEPARTMENTS = ['Natural & Organic', 'International'];
const NON_FOOD_DEPARTMENTS = ['Baby', 'Beauty', 'Personal Care', 'Pet Care'];
/** A product cannot state a different word of a group than the ingredient does. */
const EXCLUSIVE_WORD_GROUPS = [
  'white yellow red green black brown orange',
  'salted unsalted',
  'sweetened unsweetened',
  'boneless bonein',
  'ground whole skim',
  'raw cooked',
  'firm silken soft',
  'sweet hot',
].map(parseWordList);

function hasConflictingWord({ requestedWords, rejectedWords }: IngredientQuery, words: string[]): boolean {
  const isConflict = (group: string[]) => {
    const statedWords = group.filter((word) => words.includes(word));
    const requestedGroupWords = group.filter((word) => requestedWords.includes(word));
    return (
      statedWords.length > 0 &&
      requestedGroupWords.length > 0 &&
      !statedWords.some((word) => requestedGroupWords.includes(word))
    );
  };
  return rejectedWords.some((word) => words.includes(word)) || EXCLUSIVE_WORD_GROUPS.some(isConflict);
}

/** "Tomatoes in Sauce" does not state "tomato sauce", nor does "Crunchies, Sea Salt" state "salt". */
function statesPhrase(
  { requiredWords }: QueryPhrase,
  { clauses, additionWords, brandWords }: ProductText,
): boolean {
  if (
    requiredWords.every((word) => brandWords.includes(word)) &&
    brandWords.every((word) => requiredWords.includes(word))
  )
    return true;
  const hasAddition = requiredWords.includes('with') || requiredWords.includes('in');
  const isBrandRequested = brandWords.every((word) => requiredWords.includes(word));
  const words = [
    ...clauses.flat(),
    ...(hasAddition ? additionWords : []),
    ...(isBrandRequested ? brandWords : []),
  ];
  const nameClause =
    clauses.find((clause) => clause.some((word) => !NEUTRAL_WORDS.has(word) && !VARIETY_WORDS.has(word))) ??
    words;
  return (
    requiredWords.every((word) => words.includes(word)) &&
    requiredWords.some((word) => nameClause.includes(word))
  );
}

/**
 * Returns a function that gives a product's penalty as a match for a query, or null when the product is a
 * different food. Containing the ingredient's name is not enough: every other word must be accounted for.
 */
export function createProductScorer(table: IngredientTable) {
  const tablePhrases = table.rows.flatMap((row) =>
    createRowPhrases(table, row).map((phrase) => ({ ...phrase, row })),
  );
  const foodWords = new Set([
    ...DISTINGUISHING_WORDS,
    ...tablePhrases.flatMap(({ requiredWords }) => requiredWords),
  ]);

  /** "Sweet Potatoes" and "Brown Sugar" name other rows than "potato" and "sugar" do. */
  const namesOtherRow = (query: IngredientQuery, phrase: QueryPhrase, words: string[]) =>
    tablePhrases.some(
      ({ row, requiredWords }) =>
        row !== query.row &&
        isProperSubset(phrase.requiredWords, requiredWords) &&
        requiredWords.every((word) => words.includes(word)) &&
        requiredWords.some(
          (word) => !query.allowedWords.includes(word) && !query.requestedWords.includes(word),
        ),
    );

  function classifyWord(query: IngredientQuery, phrase: QueryPhrase, word: string) {
    if (phrase.requiredWords.includes(word) || query.requestedWords.includes(word) || NEUTRAL_WORDS.has(word))
      return 'neutralWord';
    if (query.allowedWords.includes(word)) return 'allowedWord';
    if (VARIETY_WORDS.has(word)) return 'varietyWord';
    return foodWords.has(word) ? 'foodWord' : 'unknownWord';
  }

  function scorePhrase(
    query: IngredientQuery,
    phrase: QueryPhrase,
    text: ProductText,
    words: string[],
  ): number | null {
    if (!statesPhrase(phrase, text)) return null;
    const classifyWords = (list: string[]) => list.map((word) => classifyWord(query, phrase, word));
    if (classifyWords(words).includes('foodWord')) return null;
    if (query.isListed && namesOtherRow(query, phrase, words)) return null;

    // Later clauses are advertising copy, in which only a food word matters.
    const isRequired = (word: string) => phrase.requiredWords.includes(word);
    const nameClause = text.clauses.find((clause) => clause.some(isRequired)) ?? [];
    const wordClasses = classifyWords(nameClause);
    // English puts the head noun last, so an unknown word there names the product: "Chicken Breast Zingers".
    if (wordClasses.slice(nameClause.findLastIndex(isRequired)).includes('unknownWord')) return null;
    const unknownWordCount = wordClasses.filter((wordClass) => wordClass === 'unknownWord').length;
    if (unknownWordCount > MAX_UNKNOWN_WORD_COUNT + (text.brandWords.length > 0 ? 0 : 2)) return null;
    return [...wordClasses, ...classifyWords(text.additionWords)].reduce(
      (penalty, wordClass) =>
        penalty + (wordClass === 'neutralWord' || wordClass === 'foodWord' ? 0 : PENALTIES[wordClass]),
      phrase === query.phrases[0] ? 0 : PENALTIES.substituteName,
    );
  }

  return function scoreProduct(query: IngredientQuery, product: ProductIdentity): number | null {
    const departments = product.categories.filter((name) => !GENERIC_DEPARTMENTS.includes(name));
    const isDepartmentConfirmed = departments.some((name) => query.departmentNames.includes(name));
    if (departments.some((name) => !isDepartmentConfirmed || NON_FOOD_DEPARTMENTS.includes(name)))
      return null;

    const text = parseProductText(product.description, product.brand);
    const isFrozen = product.isFrozen || departments.includes(DEPARTMENT_NAMES.frozen);
    const words = [...text.clauses.flat(), ...text.additionWords, ...(isFrozen ? ['frozen'] : [])];
    if (hasConflictingWord(query, words)) return null;
    const namePenalty = Math.min(
      ...query.phrases.map((phrase) => scorePhrase(query, phrase, text, words) ?? Infinity),
    );
    if (namePenalty === Infinity) return null;

    if (!isDepartmentConfirmed) {
      // Without a department, only the name separates fresh jalapeños from canned and fresh basil from dried.
      const isNamedAsFresh =
        words.includes('fresh') || (text.brandWords.length === 0 && namePenalty < PENALTIES.unknownWord);
      if (['produce', 'herb'].includes(query.category) && !isNamedAsFresh) return null;
      if (['canned', 'spice', 'condiment'].includes(query.category) && words.includes('fresh')) return null;
      if (query.category === 'frozen' && !words.includes('frozen')) return null;
    }
    const missingWordCount = query.preferredWords.filter((word) => !words.includes(word)).length;
    return (
      namePenalty +
      missingWordCount * PENALTIES.missingPreferredWord +
      (isDepartmentConfirmed ? 0 : PENALTIES.unconfirmedDepartment)
    );
  };
}
