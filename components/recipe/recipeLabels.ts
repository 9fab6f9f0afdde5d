import { countEstimatedIngredients } from '@/domain/grocery/livePrices';
import type { Recipe, SavedRecipe } from '@/domain/recipe/savedRecipe';
import { i18n } from '@/lib/i18n';

export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = Math.ceil(totalMinutes % 60);
  return [
    hours > 0 && i18n.t('recipe.hours', { hours }),
    minutes > 0 && i18n.t('recipe.minutes', { minutes }),
  ]
    .filter(Boolean)
    .join(' ');
}

export const describeStyleAndTime = ({ cookingStyle, totalMinutes }: Recipe) =>
  `${i18n.t(`styles.${cookingStyle}.name`)} · ${formatDuration(totalMinutes)}`;

export const describeTimeAndSteps = ({ totalMinutes, steps }: Recipe) =>
  `${formatDuration(totalMinutes)} · ${i18n.t('recipe.stepCount', { count: steps.length })}`;

/** Never states that a recipe is free of an allergen. */
export function describeAllergens({ recipe, ingredients }: SavedRecipe): string {
  const allergens = recipe.allergens.map((allergen) => i18n.t(`recipe.allergens.${allergen}`)).join(', ');
  const names = ingredients
    .filter(({ hasKnownAllergens }) => !hasKnownAllergens)
    .map(({ name }) => name)
    .join(', ');
  const statements = [
    allergens && i18n.t('recipe.contains', { allergens }),
    names && i18n.t('recipe.unknownAllergens', { names }),
  ];
  return statements.filter(Boolean).join('. ') || i18n.t('recipe.checkLabels');
}

export function describePriceSource({ recipe, ingredients }: SavedRecipe): string {
  if (recipe.priceStoreName)
    return i18n.t('prices.live', {
      store: recipe.priceStoreName,
      count: countEstimatedIngredients(ingredients),
    });
  return recipe.priceRegion
    ? i18n.t('prices.regional', { region: recipe.priceRegion })
    : i18n.t('prices.national');
}
