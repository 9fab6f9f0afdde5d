import { getDefaultHaveIt } from '@/domain/recipe/costs';
import { tokenizeName } from '../../pricing/ingredientName';
import type { IngredientCategory } from '../../pricing/ingredientTable';
import type { CompiledRecipe, ParsedRecipe } from '../recipeTypes';
import { collectFindings, collectStepFindings } from './findings';

export const EASY_LIMITS = { stepCount: 6, itemsToBuy: 10, activeMinutes: 30 };

/** Staples that are the dish itself when the title ends in their name: Garlic Naan, Lobster Ravioli. */
const STAPLE_DISH_PATTERN =
  /^(naan|roti|paratha|kulcha|focaccia|cornbread|pretzel|breadstick|gnocchi|ravioli|tortellini|kimchi|hummus|granola)$/;
/** Breads that are the dish itself unless they are filled: Corn Tortillas, but not Chicken Pita. */
const FILLABLE_BREAD_PATTERN = /^(pita|tortilla|bagel|biscuit|croissant|baguette|flatbread|muffin|bun|roll)$/;
const PREPARED_ITEM_PATTERN = /\b(?:store.?bought|pre-?made|ready.made|rotisserie)\b/i;
const FILLING_CATEGORIES: IngredientCategory[] = [
  'poultry',
  'beef',
  'pork',
  'lamb',
  'seafood',
  'deli',
  'tofu',
  'cheese',
  'produce',
  'canned',
  'dried',
];

const getHeadNoun = (name: string) =>
  tokenizeName(name.split(/ with | \(|,/i)[0] ?? '').findLast((word) => word !== 'bread') ?? '';

/** Returns the noun of the staple that `recipe` must make instead of buying, or null. */
function findStapleDishNoun({ title, ingredients }: ParsedRecipe): string | null {
  const noun = getHeadNoun(title);
  const hasFilling = ingredients.some(({ row }) => FILLING_CATEGORIES.includes(row.category));
  return STAPLE_DISH_PATTERN.test(noun) || (FILLABLE_BREAD_PATTERN.test(noun) && !hasFilling) ? noun : null;
}

function checkEasyStyle({ steps, ingredients, activeMinutes }: ParsedRecipe): string[] {
  const namesToBuy = ingredients.filter(({ row }) => !getDefaultHaveIt(row.group)).map(({ row }) => row.name);
  return collectFindings([
    steps.length > EASY_LIMITS.stepCount &&
      `Easy allows at most ${EASY_LIMITS.stepCount} steps, found ${steps.length}; merge or remove steps.`,
    namesToBuy.length > EASY_LIMITS.itemsToBuy &&
      `Easy allows at most ${EASY_LIMITS.itemsToBuy} items to buy, found ${namesToBuy.length}; remove some of: ${namesToBuy.join(', ')}.`,
    activeMinutes > EASY_LIMITS.activeMinutes &&
      `Easy allows at most ${EASY_LIMITS.activeMinutes} activeMinutes, found ${activeMinutes}; use more prepared items.`,
  ]);
}

function checkScratchStyle(recipe: ParsedRecipe): string[] {
  const stapleNoun = findStapleDishNoun(recipe);
  const sections = recipe.steps.map((step) => step.section);
  const sectionRuns = sections.filter((section, index) => section !== sections[index - 1]);
  const repeatedSection = sectionRuns.find((section, index) => sectionRuns.indexOf(section) < index);
  return collectFindings([
    ...collectStepFindings(recipe, (step) =>
      step.quantities.map(({ row }) => {
        if (row?.isShortcut)
          return `${row.name} is a shortcut, which From scratch forbids; make it from basic ingredients.`;
        return (
          row &&
          getHeadNoun(row.name) === stapleNoun &&
          `${row.name} is the dish itself; make it from basic ingredients.`
        );
      }),
    ),
    ...collectStepFindings(recipe, ({ prose }) => {
      const word = PREPARED_ITEM_PATTERN.exec(prose)?.[0];
      return [word && `"${word}" suggests a shortcut, which From scratch forbids; remove it.`];
    }),
    (sections.includes(null) || sectionRuns.length < 2) &&
      'From scratch needs every step in a section, such as "Make the sauce", and at least 2 sections.',
    repeatedSection &&
      `The steps of section "${repeatedSection}" must be consecutive; rename or reorder them.`,
  ]);
}

export const checkStyle = (recipe: ParsedRecipe): string[] =>
  recipe.cookingStyle === 'easy' ? checkEasyStyle(recipe) : checkScratchStyle(recipe);

/** Checks that the two styles of one catalog variant are different recipes. */
export function validateStylePair(easy: CompiledRecipe, scratch: CompiledRecipe): string[] {
  return collectFindings([
    !easy.ingredients.some(({ row }) => row.isShortcut) &&
      'Easy needs at least one shortcut: an ingredient whose row has `replaces`.',
    easy.steps.length >= scratch.steps.length &&
      `Easy needs fewer steps than From scratch, found ${easy.steps.length} and ${scratch.steps.length}.`,
    easy.totalMinutes >= scratch.totalMinutes &&
      `Easy needs fewer totalMinutes than From scratch, found ${easy.totalMinutes} and ${scratch.totalMinutes}.`,
    easy.activeMinutes > scratch.activeMinutes &&
      `Easy must not have more activeMinutes than From scratch, found ${easy.activeMinutes} and ${scratch.activeMinutes}.`,
  ]);
}
