import type { DishCategory } from './dishCategories';

/** Catalog dishes that Type dish offers, and that the server suggests when no catalog dish is close. */
export const POPULAR_DISHES: readonly { name: string; category: DishCategory }[] = [
  { name: 'Pad Thai', category: 'chicken-pad-thai' },
  { name: 'Cheeseburger', category: 'burger' },
  { name: 'Burrito Bowl', category: 'burrito-bowl' },
  { name: 'Pepperoni Pizza', category: 'pepperoni-pizza' },
  { name: 'Orange Chicken', category: 'glazed-chicken' },
  { name: 'Poke Bowl', category: 'poke-bowl' },
  { name: 'Butter Chicken', category: 'curry' },
  { name: 'Buffalo Wings', category: 'wings' },
  { name: 'Fried Rice', category: 'egg-fried-rice' },
  { name: 'Mac and Cheese', category: 'mac-and-cheese' },
];
