import type { CatalogDish } from '@/server/recipes/catalog/dishFiles';
import type { DishMatcher } from '@/server/recipes/matching/dishMatcher';
import { listStatedNames } from '@/server/recipes/matching/nameEntries';

/** Reports each name that two variants claim, and each title or alias that does not resolve to its own variant. */
export function checkDishNames(dishes: readonly CatalogDish[], matcher: DishMatcher): string[] {
  const findings = [...matcher.nameConflicts];
  for (const dish of dishes) {
    for (const variant of dish.variants) {
      for (const name of listStatedNames(dish, variant)) {
        const match = matcher.findVariant(name);
        if (match !== variant)
          findings.push(
            `"${name}" of ${variant.id} resolves to ${match?.id ?? 'nothing'}; reword or remove it.`,
          );
      }
    }
  }
  return findings;
}
