import type { DishCategory } from '@/domain/recipe/dishCategories';
import { drawBurritoBowl, drawPokeBowl } from './dishes/bowls';
import { drawOtherDish } from './dishes/neutralPlate';
import { drawGlazedChicken, drawPadThai } from './dishes/wokDishes';
import type { Shape } from './primitives';

export const DISH_DRAWINGS: Partial<Record<DishCategory, () => Shape>> = {
  'burrito-bowl': drawBurritoBowl,
  'glazed-chicken': drawGlazedChicken,
  'pad-thai': drawPadThai,
  'poke-bowl': drawPokeBowl,
  other: drawOtherDish,
};
