import { createStore } from 'zustand';
import type { CookingStyle } from '@/domain/recipe/schema';

type TypedDishFields = Partial<{ name: string; price: string; servings: number; cookingStyle: CookingStyle }>;

/** The Type dish fields. They outlive the screen, so leaving it loses nothing. */
const typedDishStore = createStore<TypedDishFields>(() => ({}));

export const getTypedDishFields = typedDishStore.getState;

export const setTypedDishFields = (fields: TypedDishFields) => typedDishStore.setState(fields);

export const clearTypedDishFields = () => typedDishStore.setState({}, true);
