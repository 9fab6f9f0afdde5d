import { DISH_CATEGORIES, type DishCategory } from '@/domain/recipe/dishCategories';

// Metro bundles only assets that a literal require() names.
const DISH_PICTURES: Partial<Record<DishCategory, number>> = {
  'burrito-bowl': require('@/assets/dishes/burrito-bowl.webp'),
  'glazed-chicken': require('@/assets/dishes/glazed-chicken.webp'),
  'pad-thai': require('@/assets/dishes/pad-thai.webp'),
  'poke-bowl': require('@/assets/dishes/poke-bowl.webp'),
  other: require('@/assets/dishes/other.webp'),
};

/** Returns the asset id for `dishCategory`, or that of `other` for an unknown category. */
export function getDishPicture(dishCategory: string): number {
  return (
    DISH_PICTURES[DISH_CATEGORIES.find((category) => category === dishCategory) ?? 'other'] ??
    DISH_PICTURES.other!
  );
}
