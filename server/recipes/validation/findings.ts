import type { ParsedRecipe, ParsedStep } from '../recipeTypes';

/** A finding's message, or a falsy value when the rule holds. */
export type RuleResult = string | false | null | undefined;

export const collectFindings = (results: readonly RuleResult[]): string[] =>
  results.flatMap((result) => result || []);

/** Applies `checkStep` to every step and prefixes each finding with the step number. */
export const collectStepFindings = (
  recipe: ParsedRecipe,
  checkStep: (step: ParsedStep) => readonly RuleResult[],
): string[] =>
  recipe.steps.flatMap((step, stepIndex) =>
    collectFindings(checkStep(step)).map((finding) => `Step ${stepIndex + 1}: ${finding}`),
  );
