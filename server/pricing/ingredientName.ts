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
const FORM_ADJECTIVE_PATTERN = /^(fresh|dried|ground|canned|frozen|breaded|battered|pickled|smoked|candied)$/;
const FORM_NOUN_PATTERN = /^(powder|paste|sauce|mix|dough)$/;
const NOTE_SEPARATOR_PATTERN =
  /[,;:]|\s[-–—]\s|\s(?=(?:for|plus|to taste|to serve|as needed|such as|at room)\b)/i;
const PARENTHESES_PATTERN = /\([^()]*\)/g;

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

/** Returns the words that name the food, without notes such as ", cut into strips" or "(optional)". */
export function extractFoodWords(name: string): string[] {
  const segments = name.replace(PARENTHESES_PATTERN, ' ').split(NOTE_SEPARATOR_PATTERN).map(tokenizeName);
  // In "boneless, skinless chicken thighs" the food is in the second segment.
  const noteIndex = segments.findIndex((words) => !words.every(isModifier)) + 1;
  const notes = [...segments.slice(noteIndex), ...(name.match(PARENTHESES_PATTERN) ?? []).map(tokenizeName)];
  // A note with any other word is a remark or an alternative: "(or 1 tsp dried)", "for the sauce".
  const noteWords = notes
    .filter((words) =>
      words.every(
        (word) => isModifier(word) || FORM_ADJECTIVE_PATTERN.test(word) || FORM_NOUN_PATTERN.test(word),
      ),
    )
    .flat();
  return [
    ...noteWords.filter((word) => FORM_ADJECTIVE_PATTERN.test(word)),
    ...segments.slice(0, noteIndex).flat(),
    ...noteWords.filter((word) => FORM_NOUN_PATTERN.test(word)),
  ];
}
