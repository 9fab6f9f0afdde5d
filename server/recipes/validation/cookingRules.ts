import type { ParsedRecipe, ParsedStep, StepQuantity } from '../recipeTypes';
import { collectFindings, collectStepFindings } from './findings';

/** A cooking verb in the imperative. "Bring to a boil", "brown sugar" and "the grill" do not match. */
const COOKING_VERB_PATTERN =
  /(?:^|[.,;:!] |\b(?:and|then|let (?:it|them)) )(?:\w+ly )?(?:(?:stir|deep|pan|shallow|air|dry)[- ])?(bake|roast|broil|grill|fry|sear|saut[eé]|simmer|boil|parboil|steam|poach|braise|cook|toast|microwave|brown(?= (?:the|it|them|§))|blanch|scramble)(?= (?!(?:is|are|will|can|should|marks|pan|escapes?|rises?)\b))/i;
const HEAT_PATTERN =
  /\b(?:low|medium|high)(?:est)? heat|\b(?:over|on|to|at) (?:low|medium|high)\b|\b(?:2[2-9]|[3-5]\d)\d°F|\b(?:simmer|boil|parboil|broil|steam|microwav|toaster|waffle (?:iron|maker))/i;
const DURATION_PATTERN =
  /(\d+(?:\.\d+)?)[¼½¾]?(?:(?: ?[-–] ?| to | or )[\d.¼½¾]+)?[ -](?:more )?(sec|min|hour)(?:ond|ute)?s?\b/gi;
const OPTIONAL_DURATION_PATTERN = /\b(?:up to|within|as long as) [^.,;]*/gi;
const DONENESS_CUE_PATTERN = /\b(?:until|till|when|should|once|comes out|1[4-9]\d°F)\b/i;
const TEMPERATURE_PATTERN = /\b(\d{3})(?:(?: ?[-–] ?| to )\d{3})?°F/g;
/** A higher temperature describes the oven or the oil, not the food. */
const MAX_INTERNAL_TEMPERATURE_F = 210;
const MINUTES_PER_UNIT: Record<string, number> = { sec: 1 / 60, min: 1, hour: 60 };

/** Returns the lower bound of each duration in `prose`, in minutes. */
const extractDurations = (prose: string) =>
  [...prose.matchAll(DURATION_PATTERN)].map(
    ([, value, unit = '']) => Number(value) * (MINUTES_PER_UNIT[unit.toLowerCase()] ?? 0),
  );

export function checkCookingSteps(recipe: ParsedRecipe): string[] {
  return collectStepFindings(recipe, ({ prose }) => {
    const verb = COOKING_VERB_PATTERN.exec(prose)?.[1];
    if (!verb) return [];
    return [
      !HEAT_PATTERN.test(prose) &&
        `"${verb}" needs the heat in this step, such as "over medium heat" or "at 425°F".`,
      extractDurations(prose).length === 0 && `"${verb}" needs a time in digits, such as "3–4 minutes".`,
      !DONENESS_CUE_PATTERN.test(prose) && `"${verb}" needs a doneness cue, such as "until golden".`,
    ];
  });
}

/** Fish that a step calls sushi-grade needs no safe temperature; `compileRecipe` adds the raw-fish advisory. */
export const isServedRaw = ({ row, name }: StepQuantity): boolean =>
  row?.category === 'seafood' && /\b(?:sushi|sashimi)[- ]grade\b/i.test(`${name} ${row.name}`);

const statesTemperature = ({ prose }: ParsedStep, minimumF: number) =>
  [...prose.matchAll(TEMPERATURE_PATTERN)].some(
    ([, value]) => Number(value) >= minimumF && Number(value) <= MAX_INTERNAL_TEMPERATURE_F,
  );

export function checkSafeTemperatures(recipe: ParsedRecipe): string[] {
  return collectStepFindings(recipe, (step) => {
    const remainingSteps = recipe.steps.slice(recipe.steps.indexOf(step));
    return step.quantities.map((quantity) => {
      const minimumF = quantity.row?.safeTemperatureF;
      if (!minimumF || isServedRaw(quantity)) return null;
      return (
        !remainingSteps.some((candidate) => statesTemperature(candidate, minimumF)) &&
        `${quantity.name} is raw; in the step that finishes cooking it, write "until it reaches ${minimumF}°F".`
      );
    });
  });
}

export function checkDurations(recipe: ParsedRecipe): string[] {
  const { totalMinutes, activeMinutes } = recipe;
  return collectFindings([
    activeMinutes > totalMinutes &&
      `activeMinutes (${activeMinutes}) must not exceed totalMinutes (${totalMinutes}).`,
    ...collectStepFindings(recipe, ({ prose, minutes }) => {
      const statedMinutes = Math.max(0, ...extractDurations(prose.replace(OPTIONAL_DURATION_PATTERN, '')));
      return [
        statedMinutes > minutes &&
          `minutes is ${minutes} but the text needs at least ${statedMinutes}; raise minutes.`,
        Math.max(minutes, statedMinutes) > totalMinutes &&
          `the step takes longer than totalMinutes (${totalMinutes}); raise totalMinutes.`,
      ];
    }),
  ]);
}
