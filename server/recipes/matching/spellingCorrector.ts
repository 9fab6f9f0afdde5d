import { distance } from 'fastest-levenshtein';
import pluralize from 'pluralize';
import { loadIngredientTable } from '../../pricing/ingredientTable';
import { isMeaningfulToken, splitWords, VOCABULARY } from './vocabulary';

const MAX_MISSPELLED_WORD_COUNT = 3;
const MAX_CANDIDATES_PER_WORD = 4;
/** A shorter word is corrected only for swapped or doubled letters: "pda" is "pad", but "pan" is not. */
const MIN_LENGTH_FOR_ONE_EDIT = 4;
/** Short words that differ in their first letter are different words: ring, king, wing. */
const MIN_LENGTH_FOR_FIRST_LETTER_EDIT = 7;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
/** A correction to a neutral word discards the word, so it must be distinctive: "beast" is not "best". */
const MIN_NEUTRAL_TARGET_LENGTH = 6;

function isTransposition(word: string, target: string): boolean {
  const index = [...word].findIndex((letter, letterIndex) => letter !== target[letterIndex]);
  return (
    word ===
    target.slice(0, index) + target.charAt(index + 1) + target.charAt(index) + target.slice(index + 2)
  );
}

const removeDoubledLetters = (word: string) => word.replace(/(.)\1+/g, '$1');

/** `form` is `target` or its plural. */
function isMisspellingOf(word: string, form: string, target: string): boolean {
  if (Math.abs(word.length - form.length) > 2) return false;
  const editCount = distance(word, form);
  if (editCount > 2) return false;
  if (isTransposition(word, form)) return true;
  if (word[0] !== form[0]) return editCount === 1 && target.length >= MIN_LENGTH_FOR_FIRST_LETTER_EDIT;
  // "fries" is long enough for an edit although "fry" is not, but "bars" is as short as "bar".
  const length = Math.max(target.length, form.length - 1);
  return (
    length >= (editCount === 1 ? MIN_LENGTH_FOR_ONE_EDIT : MIN_LENGTH_FOR_TWO_EDITS) ||
    removeDoubledLetters(word) === removeDoubledLetters(form)
  );
}

/**
 * Returns a function that lists the corrected spellings of a query. Only a word that is in neither the catalog,
 * the vocabulary nor the ingredient table is corrected, so "beet" never becomes "beef".
 */
export function createSpellingCorrector(
  catalogTokens: Iterable<string>,
): (words: readonly string[]) => string[][] {
  const synonymWords = [...VOCABULARY.synonyms.keys()].flatMap((phrase) => phrase.split(' '));
  const targetWords = new Set([
    ...catalogTokens,
    ...synonymWords,
    ...VOCABULARY.neutralWords,
    ...VOCABULARY.connectors,
  ]);
  const targetForms = [...targetWords]
    .filter((word) => isMeaningfulToken(word) || word.length >= MIN_NEUTRAL_TARGET_LENGTH)
    .map((word) => ({ word, forms: [word, pluralize.plural(word)] }));
  const ingredientWords = loadIngredientTable()
    .rows.flatMap((row) => [row.name, ...row.aliases].flatMap(splitWords))
    .map(pluralize.singular);
  const realWords = new Set([...targetWords, ...ingredientWords, ...VOCABULARY.protectedWords]);

  /** Splits "friedrice" into "fried rice". */
  const listSplits = (word: string) =>
    [...word]
      .map((_letter, index) => [word.slice(0, index), word.slice(index)])
      .filter((parts) =>
        parts.every((part) => part.length >= 3 && targetWords.has(pluralize.singular(part))),
      );

  const listCandidates = (word: string) =>
    [
      ...targetForms
        .filter((target) => target.forms.some((form) => isMisspellingOf(word, form, target.word)))
        .map((target) => [target.word]),
      ...listSplits(word),
    ].slice(0, MAX_CANDIDATES_PER_WORD);

  return (words) => {
    const unknownWords = words.filter((word) => !realWords.has(pluralize.singular(word)));
    if (unknownWords.length === 0 || unknownWords.length > MAX_MISSPELLED_WORD_COUNT) return [];
    return words
      .map((word) => (unknownWords.includes(word) ? listCandidates(word) : [[word]]))
      .reduce((prefixes, candidates) =>
        prefixes.flatMap((prefix) => candidates.map((candidate) => [...prefix, ...candidate])),
      );
  };
}
