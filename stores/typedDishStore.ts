import { createStore } from 'zustand';

const EMPTY_FIELDS = { name: '', price: '' };

/** The Type dish fields. They outlive the screen, so leaving it loses no typed text. */
const typedDishStore = createStore(() => EMPTY_FIELDS);

export const getTypedDishFields = typedDishStore.getState;

export const setTypedDishFields = (fields: Partial<typeof EMPTY_FIELDS>) => typedDishStore.setState(fields);

export const clearTypedDishFields = () => setTypedDishFields(EMPTY_FIELDS);
