import type { IngredientTable } from '../../pricing/ingredientTable';
import { createRowPhrases, isProperSubset, type IngredientQuery, type QueryPhrase } from './ingredientQuery';
import { parseWordList, type ProductText } from './productText';
import { DISTINGUISHING_WORDS, NEUTRAL_WORDS, VARIETY_WORDS } from './productVocabulary';

const PENALTY_BY_WORD_CLASS = { neutral: 0, allowed: 0.25, variety: 0.75, unknown: 1.5, food: Infinity };
const SUBSTITUTE_PENALTY = 2;
/** Text after a comma is mostly advertising copy. */
const OTHER_CLAUSE_WEIGHT = 0.3;
const MAX_UNKNOWN_WORD_COUNT = 2;
/** Further unknown words that a name without a recognized brand can have. */
const UNRECOGNIZED_BRAND_WORD_COUNT = 2;
/** These can follow a name that the vocabulary lacks: "Orecchiette Pasta", "Brie Cheese". */
const FOOD_CLASS_WORDS = parseWordList('cheese pasta noodle pepper bean mushroom squash lettuce fish fillet');

/** "Tomatoes in Sauce" does not state "tomato sauce", nor does "Puffles, Sea Salt" state "salt". */
function statesPhrase(
  { requiredWords }: QueryPhrase,
  { clauses, additionWords, brandWords }: ProductText,
): boolean {
  // The brand counts only when the ingredient names all of it: "Old Bay seasoning", but not "green beans".
  const requestedBrandWords = brandWords.every((word) => requiredWords.includes(word)) ? brandWords : [];
  const hasAddition = requiredWords.includes('with') || requiredWords.includes('in');
  const words = [...requestedBrandWords, ...clauses.flat(), ...(hasAddition ? additionWords : [])];
  const isNoun = (word: string) => !NEUTRAL_WORDS.has(word) && !VARIETY_WORDS.has(word);
  const leadingWords = [...requestedBrandWords, ...(clauses.find((clause) => clause.some(isNoun)) ?? words)];
  return (
    requiredWords.every((word) => words.includes(word)) &&
    requiredWords.some((word) => leadingWords.includes(word))
  );
}

/**
 * Returns a function that gives the penalty of a product's name, which is Infinity for a different food.
 * Containing the ingredient's name is not enough: every other word must be accounted for.
 */
export function createNameScorer(table: IngredientTable) {
  const tablePhrases = table.rows.flatMap((row) =>
    createRowPhrases(table, row).map((phrase) => ({ ...phrase, row })),
  );
  const foodWords = new Set([
    ...DISTINGUISHING_WORDS,
    ...tablePhrases.flatMap(({ requiredWords }) => requiredWords),
  ]);

  const foodNames = new Set(tablePhrases.map(({ requiredWords }) => requiredWords.join(' ')));
  const phrasesByHeadNoun = new Map<string | undefined, typeof tablePhrases>();
  // A frozen row's name is the plain vegetable's, so only the department can select it.
  for (const phrase of tablePhrases.filter(({ row }) => row.category !== 'frozen')) {
    const headNoun = phrase.requiredWords.at(-1);
    phrasesByHeadNoun.set(headNoun, [...(phrasesByHeadNoun.get(headNoun) ?? []), phrase]);
  }

  /** A name can denote another row: "Sweet Potatoes" is a different food, "Roma Tomatoes" a substitute. */
  function scoreOtherRows(query: IngredientQuery, phrase: QueryPhrase, words: string[]): number {
    const extendsPhrase = (otherWords: string[]) =>
      phrase === query.phrases[0]
        ? isProperSubset(phrase.requiredWords, otherWords)
        : otherWords.length > 1 && otherWords.at(-1) === phrase.requiredWords.at(-1);
    const extraWords = words
      .flatMap((word) => phrasesByHeadNoun.get(word) ?? [])
      .filter(({ row }) => row !== query.row)
      .filter(
        ({ requiredWords }) =>
          extendsPhrase(requiredWords) && requiredWords.every((word) => words.includes(word)),
      )
      .flatMap(({ requiredWords }) => requiredWords)
      .filter((word) => !phrase.requiredWords.includes(word) && !query.requestedWords.includes(word));
    if (extraWords.length === 0) return 0;
    return extraWords.every((word) => query.allowedWords.includes(word)) ? SUBSTITUTE_PENALTY : Infinity;
  }

  function classifyWord(query: IngredientQuery, { requiredWords }: QueryPhrase, word: string) {
    if (requiredWords.includes(word) || query.requestedWords.includes(word) || NEUTRAL_WORDS.has(word))
      return 'neutral';
    if (query.allowedWords.includes(word)) return 'allowed';
    if (VARIETY_WORDS.has(word)) return 'variety';
    if (FOOD_CLASS_WORDS.includes(word) && !requiredWords.some((required) => foodWords.has(required)))
      return 'variety';
    return foodWords.has(word) ? 'food' : 'unknown';
  }

  function scorePhrase(
    query: IngredientQuery,
    phrase: QueryPhrase,
    text: ProductText,
    words: string[],
  ): number {
    const classifyWords = (list: string[]) => list.map((word) => classifyWord(query, phrase, word));
    if (!statesPhrase(phrase, text) || classifyWords(words).includes('food')) return Infinity;

    const isRequired = (word: string) => phrase.requiredWords.includes(word);
    const nameClause = text.clauses.find((clause) => clause.some(isRequired)) ?? text.clauses[0] ?? [];
    const wordClasses = classifyWords(nameClause);
    // English puts the head noun last, so an unknown word there names the product: "Chicken Breast Zingers".
    const lastRequiredIndex = nameClause.findLastIndex(isRequired);
    if (wordClasses.includes('unknown', lastRequiredIndex + 1)) return Infinity;
    // So does another food of the phrase: "Bean Chili" is not "chili beans".
    const followsHeadNoun =
      phrase.requiredWords.length > 1 && nameClause[lastRequiredIndex - 1] === phrase.requiredWords.at(-1);
    if (followsHeadNoun && foodNames.has(nameClause[lastRequiredIndex] ?? '')) return Infinity;

    const unknownWordCount = wordClasses.filter((wordClass) => wordClass === 'unknown').length;
    // In a dairy product an unknown word is usually a flavor.
    const unknownWordLimit =
      (query.category === 'dairy' ? 0 : MAX_UNKNOWN_WORD_COUNT) +
      (text.brandWords.length > 0 ? 0 : UNRECOGNIZED_BRAND_WORD_COUNT);
    if (unknownWordCount > unknownWordLimit) return Infinity;

    const sumPenalties = (list: string[]) =>
      classifyWords(list).reduce((penalty, wordClass) => penalty + PENALTY_BY_WORD_CLASS[wordClass], 0);
    return (
      sumPenalties([...nameClause, ...text.additionWords]) +
      sumPenalties(text.clauses.filter((clause) => clause !== nameClause).flat()) * OTHER_CLAUSE_WEIGHT +
      (phrase === query.phrases[0] ? 0 : SUBSTITUTE_PENALTY) +
      scoreOtherRows(query, phrase, words)
    );
  }

  return (query: IngredientQuery, text: ProductText, words: string[]): number =>
    Math.min(...query.phrases.map((phrase) => scorePhrase(query, phrase, text, words)));
}
