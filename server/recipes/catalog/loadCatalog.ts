import { createDishMatcher, type DishMatcher } from '../matching/dishMatcher';
import { listDishFiles, loadDishFile, type CatalogDish } from './dishFiles';

interface Catalog {
  dishes: readonly CatalogDish[];
  /** Matches only the dishes that have no findings. */
  matcher: DishMatcher;
}

let cachedCatalog: Catalog | undefined;

export function loadCatalog(): Catalog {
  if (!cachedCatalog) {
    const dishes = listDishFiles().map(loadDishFile);
    cachedCatalog = {
      dishes,
      matcher: createDishMatcher(dishes.filter((dish) => dish.findings.length === 0)),
    };
  }
  return cachedCatalog;
}
