import { distance } from 'fastest-levenshtein';
import pluralize from 'pluralize';
import { loadIngredientTable } from '../../pricing/ingredientTable';
import { splitWords, VOCABULARY } from './vocabulary';

const MAX_MISSPELLED_WORD_COUNT = 3;
const MAX_CANDIDATES_PER_WORD = 4;
const MIN_TARGET_LENGTH = 4;
/** Short words that differ in their first letter are different words: ring, king, wing. */
const MIN_LENGTH_FOR_FIRST_LETTER_EDIT = 7;
const MIN_LENGTH_FOR_TWO_EDITS = 9;

function isTransposition(word: string, target: string): boolean {
  const index = [...word].findIndex((letter, letterIndex) => letter !== target[letterIndex]);
  return (
    word ===
    target.slice(0, index) + target.charAt(index + 1) + target.charAt(index) + target.slice(index + 2)
  );
}

const removeDoubledLetters = (word: string) => word.replace(/(.)\1+/g, '$1');

function isMisspellingOf(word: string, target: string): boolean {
  if (target.length < MIN_TARGET_LENGTH || Math.abs(word.length - target.length) > 2) return false;
  if (word[0] !== target[0] && target.length < MIN_LENGTH_FOR_FIRST_LETTER_EDIT) return false;
  const editCount = distance(word, target);
  if (editCount !== 2) return editCount < 2;
  return (
    (target.length >= MIN_LENGTH_FOR_TWO_EDITS && word[0] === target[0]) ||
    isTransposition(word, target) ||
    removeDoubledLetters(word) === removeDoubledLetters(target)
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
  const targetWords = new Set([...catalogTokens, ...synonymWords, ...VOCABULARY.neutralWords]);
  const targetForms = [...targetWords].map((word) => ({ word, forms: [word, pluralize.plural(word)] }));
  const ingredientWords = loadIngredientTable()
    .rows.flatMap((row) => [row.name, ...row.aliases].flatMap(splitWords))
    .map(pluralize.singular);
  const realWords = new Set([
    ...targetWords,
    ...ingredientWords,
    ...VOCABULARY.protectedWords,
    ...VOCABULARY.connectors,
  ]);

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
        .filter(({ forms }) => forms.some((form) => isMisspellingOf(word, form)))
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
