import pluralize from 'pluralize';
import { normalizeText } from '@/domain/text';
import { CATEGORIES_BY_MODIFIER } from './nameModifiers';

const SPELLING_VARIANTS: [pattern: RegExp, replacement: string][] = [
  [/\bchil+(?:is?|es?|y|ies)\b/g, 'chili'],
  [/\b(?:bbq|barbeque)\b/g, 'barbecue'],
  [/\byoghurt\b/g, 'yogurt'],
  [/\bbread crumb/g, 'breadcrumb'],
  [/\b5 spice\b/g, 'five spice'],
  // "fat" alone is a food: duck fat is not duck.
  [/\b(?:(?:low|reduced|non) fat|fat free)\b/g, 'lowfat'],
  [/\bfull fat\b/g, 'fullfat'],
  [/\bno salt added\b/g, 'unsalted'],
  [/\b(?:skin|tail|shell) (?:on|off)\b/g, ''],
];
/** Words that select a different product even when they appear in a note: "ginger, ground", "garlic (powder)". */
const FORM_ADJECTIVE_PATTERN =
  /^(fresh|dried|ground|canned|frozen|breaded|battered|pickled|smoked|candied|rotisserie)$/;
const FORM_NOUN_PATTERN = /^(powder|paste|sauce|mix|dough)$/;
/** Marks a note as an alternative or an instruction: "potatoes, mashed" are not bought as mashed potatoes. */
const INSTRUCTION_WORD_PATTERN = /^(or|\w{2,}[^e]ed)$/;
const NOTE_SEPARATOR_PATTERN =
  /[,;:]|\s[-–—]\s|\s(?=(?:for|plus|to taste|to serve|as needed|such as|at room)\b)/i;
const PARENTHESES_PATTERN = /\([^()]*\)/g;
const LEADING_VOLUME_PATTERN = /^[\p{N}\s./–-]+(?:tsp|teaspoon|tbsp|tablespoon|cup)s?\b/iu;

/** Splits `text` into normalized singular words. */
export function tokenizeName(text: string): string[] {
  const normalizedText = SPELLING_VARIANTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    normalizeText(text),
  );
  return normalizedText
    .replace(/\b\d+ ?(?:oz|ounces?|lbs?|pounds?|g|ml)?\b/g, ' ')
    .split(' ')
    .filter(Boolean)
    .map((word) => pluralize.singular(word));
}

export const isModifier = (word: string): boolean => CATEGORIES_BY_MODIFIER.has(word);

/** Tokenizes `text` without the conjunction in "peeled and deveined", but with that in "sweet and sour". */
const tokenizeSegment = (text: string): string[] =>
  tokenizeName(text).filter(
    (word, index, words) =>
      !(word === 'and' && isModifier(words[index - 1] ?? '') && isModifier(words[index + 1] ?? '')),
  );

const isFormWord = (word: string) => FORM_ADJECTIVE_PATTERN.test(word) || FORM_NOUN_PATTERN.test(word);

interface ParsedIngredientName {
  /** The words that name the food, without notes such as ", cut into strips" or "(optional)". */
  foodWords: string[];
  /** Notes that may be part of the name: "green" in "onions, green", "thigh" in "chicken (thighs)". */
  qualifiers: string[][];
}

export function parseIngredientName(name: string): ParsedIngredientName {
  const segments = name
    .replace(LEADING_VOLUME_PATTERN, '')
    // The singular "pepper" is black pepper.
    .replace(/^\s*peppers\b/i, 'bell peppers')
    .replace(PARENTHESES_PATTERN, ' ')
    .split(NOTE_SEPARATOR_PATTERN);
  // In "boneless, skinless chicken thighs" the food is in the second segment.
  const noteIndex = segments.findIndex((segment) => !tokenizeSegment(segment).every(isModifier)) + 1;
  // A note with a number is an equivalent amount: "(1 tbsp juice)", "(1 tsp dried)".
  const notes = [...segments.slice(noteIndex), ...(name.match(PARENTHESES_PATTERN) ?? [])]
    .filter((note) => !/\p{N}/u.test(note))
    .map(tokenizeSegment);
  const formWords = notes
    .filter((words) => words.every((word) => isModifier(word) || isFormWord(word)))
    .flat();
  return {
    foodWords: [
      ...formWords.filter((word) => FORM_ADJECTIVE_PATTERN.test(word)),
      ...segments.slice(0, noteIndex).flatMap(tokenizeSegment),
      ...formWords.filter((word) => FORM_NOUN_PATTERN.test(word)),
    ],
    qualifiers: notes.filter(
      (words) => !words.every(isModifier) && !words.some((word) => INSTRUCTION_WORD_PATTERN.test(word)),
    ),
  };
}

export const extractFoodWords = (name: string): string[] => parseIngredientName(name).foodWords;
