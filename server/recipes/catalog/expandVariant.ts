import type { CookingStyle } from '@/domain/recipe/schema';
import { collapseWhitespace } from '@/domain/text';
import type { DraftStep, RecipeDraft } from '../recipeTypes';
import type { DishFile, VariantDefinition } from './dishFileSchema';

/** Replaces each `<name>` in `text`, recursively. Throws for an undefined or circular reference. */
function expandFragments(text: string, fragments: Map<string, string>, ancestors: string[] = []): string {
  const expandedText = text.replace(/<(\w+)>/g, (reference, name: string) => {
    const fragment = fragments.get(name);
    if (fragment === undefined)
      throw new Error(`fragment ${reference} is not defined in the variant or the dish`);
    if (ancestors.includes(name)) throw new Error(`fragment ${reference} refers to itself`);
    return expandFragments(fragment, fragments, [...ancestors, name]);
  });
  // An empty fragment can leave a space before punctuation.
  return collapseWhitespace(expandedText).replace(/ (?=[.,;](?: |$))/g, '');
}

/** Builds the draft of one variant in one style. Throws when `dish` has an invalid reference. */
export function expandVariant(
  dish: DishFile,
  variantId: string,
  variant: VariantDefinition,
  cookingStyle: CookingStyle,
): RecipeDraft {
  const {
    steps: stepDefinitions,
    makes = [],
    ...durations
  } = { ...dish[cookingStyle], ...variant[cookingStyle] };
  const fragments = new Map(Object.entries({ ...dish.fragments, ...variant.fragments }));
  const steps: DraftStep[] = [];
  let section: string | null = null;
  for (const { only, except = [], ...step } of stepDefinitions) {
    const unknownId = [...(only ?? []), ...except].find((id) => !Object.hasOwn(dish.variants, id));
    if (unknownId) throw new Error(`only or except names the unknown variant "${unknownId}"`);
    // A section continues until the next one, also when the step that opens it is skipped.
    section = step.section ?? section;
    if (except.includes(variantId) || (only && !only.includes(variantId))) continue;
    const text = expandFragments(step.text, fragments);
    if (!text) continue;
    const minutes = Number(expandFragments(String(step.minutes), fragments));
    if (!(minutes > 0)) throw new Error(`minutes ${step.minutes} must expand to a positive number`);
    steps.push({ section: section && expandFragments(section, fragments), minutes, text });
  }
  return {
    ...durations,
    title: variant.title,
    dishCategory: variant.dishCategory ?? dish.dishCategory,
    servings: variant.servings ?? dish.servings,
    origin: 'catalog',
    cookingStyle,
    makes,
    steps,
  };
}
