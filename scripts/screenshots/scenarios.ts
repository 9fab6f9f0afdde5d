import { IMPORT_SCENARIOS } from './importScenarios';
import { RECIPE_SCENARIOS } from './recipeScenarios';
import { TAB_SCENARIOS } from './tabScenarios';

export const SCENARIOS = { ...IMPORT_SCENARIOS, ...RECIPE_SCENARIOS, ...TAB_SCENARIOS };
