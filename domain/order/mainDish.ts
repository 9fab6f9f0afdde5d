import { MAX_DISH_NAME_LENGTH } from '../inputRules';
import { cleanDishName } from '../recipe/dishName';
import { capitalizeFirstLetter, normalizeText } from '../text';
import type { ParsedItem } from './types';
import { BOWL_KINDS, GENERIC_BOWL_PATTERN } from './vocabulary/dishes';
import {
  COURSE_PATTERNS,
  MAIN_WITH_SIDE_PATTERN,
  PROTEIN_CHOICE_PATTERN,
  PROTEIN_PATTERN,
  type Course,
} from './vocabulary/food';
import { NOTE_PATTERN } from './vocabulary/screen';

const COURSE_RANKS: Record<Course, number> = { main: 4, side: 3, dessert: 2, drink: 1, extra: 0 };

/** Classifies by the head noun, which is last in "Beer Battered Fish" and precedes "with" in "Ribs with Fries". */
function classifyCourse(printedName: string): Course {
  const name = normalizeText(cleanDishName(printedName).replace(/\(.*\)/, ''));
  if (/^(?:extra|add) (?!crispy|spicy)/.test(name)) return 'extra';
  if (/^side\b|\bside$/.test(name)) return 'side';
  const headPhrase = name.split(/ (?:with|w|in|over|on|con|de) /)[0] ?? name;
  const course = COURSE_PATTERNS.find(([, pattern]) => pattern.test(headPhrase))?.[0] ?? 'main';
  return course === 'side' && MAIN_WITH_SIDE_PATTERN.test(headPhrase) ? 'main' : course;
}

/** Returns the index of the item to preselect: the best course, then the highest unit price. -1 without items. */
export function selectMainItemIndex(items: readonly ParsedItem[]): number {
  const rankedItems = items
    .map((item, index) => ({
      index,
      rank: COURSE_RANKS[classifyCourse(item.name)],
      unitPriceCents: (item.lineTotalCents ?? 0) / Math.max(1, item.quantity),
    }))
    .sort((left, right) => right.rank - left.rank || right.unitPriceCents - left.unitPriceCents);
  return rankedItems[0]?.index ?? -1;
}

/** Returns the normalized options that were chosen, without notes, removals and side orders. */
function listChosenOptions(modifiers: readonly string[]): string[] {
  const isChosen = (modifier: string) =>
    !NOTE_PATTERN.test(modifier) &&
    !/^ ?(?:allerg|remov|no\b|without|exclu|hold|side|extra|add)/i.test(modifier);
  return modifiers
    .filter(isChosen)
    .flatMap((modifier) => modifier.split(/[,·•]/))
    .filter(isChosen)
    .map((modifier) => normalizeText(modifier.replace(/^.*:|\(.*\)|[+$£€]+ ?[\d.]+/g, '')));
}

const findProteinChoice = (options: readonly string[]) =>
  options.map((option) => PROTEIN_CHOICE_PATTERN.exec(option)?.[1]).find(Boolean);

const capitalizeWords = (text: string) => text.replace(/\w+/g, capitalizeFirstLetter);

/** Adds the kind to a name such as "Steak Bowl" when at least two options, one of which can be rice, indicate it. */
function addBowlKind(name: string, options: readonly string[]): string {
  const match = GENERIC_BOWL_PATTERN.exec(normalizeText(name));
  if (!match) return name;
  const minOptionCount = options.some((option) => /^(?:white |brown )?rice$/.test(option)) ? 1 : 2;
  const [kind] = BOWL_KINDS.map(({ name: kindName, pattern }) => ({
    kindName,
    optionCount: options.filter((option) => pattern.test(option)).length,
  })).sort((first, second) => second.optionCount - first.optionCount);
  if (!kind || kind.optionCount < minOptionCount) return name;
  return capitalizeWords(`${match[1] ?? ''} ${kind.kindName} Bowl`).trim();
}

/** Returns the name to request a recipe for: "Pad Thai" with the modifier "Tofu" becomes "Tofu Pad Thai". */
export function buildDishName(item: Pick<ParsedItem, 'name' | 'modifiers'>): string {
  const options = listChosenOptions(item.modifiers);
  const cleanName = addBowlKind(cleanDishName(item.name), options);
  const acceptsProtein =
    cleanName !== '' &&
    !PROTEIN_PATTERN.test(normalizeText(cleanName)) &&
    COURSE_RANKS[classifyCourse(item.name)] >= COURSE_RANKS.side;
  const protein = acceptsProtein ? findProteinChoice(options) : undefined;
  const dishName = protein ? `${capitalizeWords(protein)} ${cleanName}` : cleanName;
  if (dishName.length <= MAX_DISH_NAME_LENGTH) return dishName;
  const wordEndIndex = dishName.lastIndexOf(' ', MAX_DISH_NAME_LENGTH);
  return dishName.slice(0, wordEndIndex > 0 ? wordEndIndex : MAX_DISH_NAME_LENGTH);
}
