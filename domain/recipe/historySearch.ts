import pluralize from 'pluralize';
import { normalizeText } from '../text';
import type { SavedRecipe } from './savedRecipe';
import { COOKING_STYLES } from './schema';

export const HISTORY_FILTERS = ['all', ...COOKING_STYLES, 'cooked'] as const;
export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

const searchTextCache = new WeakMap<SavedRecipe, string>();

function getSearchText(saved: SavedRecipe): string {
  const { recipe, orderImport, ingredients } = saved;
  const searchText =
    searchTextCache.get(saved) ??
    normalizeText(
      [
        recipe.title,
        orderImport.dishName,
        orderImport.restaurant,
        ...ingredients.map(({ name }) => name),
      ].join(' '),
    );
  searchTextCache.set(saved, searchText);
  return searchText;
}

/** Returns the recipes that pass `filter` and whose dish, restaurant or ingredients contain every word of `query`. */
export function searchRecipes(
  recipes: readonly SavedRecipe[],
  {
    query,
    filter,
    cookedRecipeIds,
  }: { query: string; filter: HistoryFilter; cookedRecipeIds: Pick<Set<string>, 'has'> },
): SavedRecipe[] {
  // Counted ingredients are stored in the singular and displayed in the plural.
  const queryWordForms = normalizeText(query)
    .split(' ')
    .filter(Boolean)
    .map((word) => [word, pluralize.singular(word) || word]);
  const passesFilter = ({ recipe }: SavedRecipe) =>
    filter === 'all' ||
    (filter === 'cooked' ? cookedRecipeIds.has(recipe.id) : recipe.cookingStyle === filter);
  return recipes.filter(
    (saved) =>
      passesFilter(saved) &&
      queryWordForms.every((forms) => forms.some((form) => getSearchText(saved).includes(form))),
  );
}
