import type { ParsedRecipe } from '../recipeTypes';
import { checkAmounts, checkLiteralAmounts } from './amountRules';
import { checkCookingSteps, checkDurations, checkSafeTemperatures } from './cookingRules';
import { collectStepFindings } from './findings';
import { checkFoodMentions } from './foodMentionRules';
import { checkStyle } from './styleRules';

const RULES = [
  checkStyle,
  checkFoodMentions,
  checkAmounts,
  checkLiteralAmounts,
  checkCookingSteps,
  checkSafeTemperatures,
  checkDurations,
];

/** Checks a catalog or model recipe against the style contract. Each finding names its location and its fix. */
export const validateRecipe = (recipe: ParsedRecipe): string[] => [
  ...collectStepFindings(recipe, (step) => step.markupFindings),
  ...RULES.flatMap((checkRule) => checkRule(recipe)),
];
