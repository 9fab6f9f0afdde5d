import type { DishCategory } from '@/domain/recipe/dishCategories';
import { drawBibimbap, drawBurritoBowl, drawPokeBowl, drawRiceBowl } from './dishes/bowls';
import { drawEggs, drawPancakes, drawWaffle } from './dishes/breakfasts';
import { drawBreakfastSandwich, drawBurger, drawChickenSandwich } from './dishes/burgers';
import { drawBiryani, drawCurry, drawGreenCurry, drawNaan, drawSamosa } from './dishes/curries';
import { drawFalafel, drawGuacamoleDish, drawHummus, drawNachos, drawQueso } from './dishes/dips';
import {
  drawCutlet,
  drawFishAndChips,
  drawFriedChicken,
  drawFriedShrimp,
  drawWings,
} from './dishes/friedDishes';
import { drawFriedBites, drawFries, drawOnionRings } from './dishes/friedSides';
import { drawGrilledPlate, drawKebab, drawRibs, drawSalmon } from './dishes/grilledDishes';
import { drawOtherDish } from './dishes/neutralPlate';
import { drawPho, drawRamen } from './dishes/noodleSoups';
import { drawCreamPasta, drawLasagna, drawTomatoPasta } from './dishes/pastas';
import { drawCheesePizza, drawGarlicBread, drawPepperoniPizza } from './dishes/pizzas';
import { drawDumplings, drawEggRolls, drawSummerRolls, drawSushiRoll } from './dishes/rolls';
import { drawHotDog, drawSandwich, drawSub } from './dishes/sandwiches';
import { drawBeans, drawMacAndCheese, drawMashedPotatoes, drawSalad, drawSlaw } from './dishes/sides';
import { drawClearSoup, drawRedSoup } from './dishes/soups';
import { drawEnchiladas, drawFajitas, drawQuesadilla, drawTacos } from './dishes/tortillaDishes';
import { drawFriedRice, drawGlazedChicken, drawLoMein, drawPadThai, drawStirFry } from './dishes/wokDishes';
import { drawBurrito, drawWrap } from './dishes/wraps';
import type { Shape } from './primitives';

export const DISH_DRAWINGS: Record<DishCategory, () => Shape> = {
  burger: drawBurger,
  'chicken-sandwich': drawChickenSandwich,
  sandwich: drawSandwich,
  sub: drawSub,
  wrap: drawWrap,
  'hot-dog': drawHotDog,
  'fried-chicken': drawFriedChicken,
  wings: drawWings,
  ribs: drawRibs,
  'grilled-plate': drawGrilledPlate,
  salmon: drawSalmon,
  'fish-and-chips': drawFishAndChips,
  'fried-shrimp': drawFriedShrimp,
  salad: drawSalad,
  slaw: drawSlaw,
  pancakes: drawPancakes,
  waffle: drawWaffle,
  eggs: drawEggs,
  'breakfast-sandwich': drawBreakfastSandwich,
  fries: drawFries,
  'onion-rings': drawOnionRings,
  'fried-bites': drawFriedBites,
  'mac-and-cheese': drawMacAndCheese,
  'mashed-potatoes': drawMashedPotatoes,
  'pepperoni-pizza': drawPepperoniPizza,
  'cheese-pizza': drawCheesePizza,
  'tomato-pasta': drawTomatoPasta,
  'cream-pasta': drawCreamPasta,
  lasagna: drawLasagna,
  cutlet: drawCutlet,
  'garlic-bread': drawGarlicBread,
  tacos: drawTacos,
  burrito: drawBurrito,
  'burrito-bowl': drawBurritoBowl,
  quesadilla: drawQuesadilla,
  nachos: drawNachos,
  enchiladas: drawEnchiladas,
  fajitas: drawFajitas,
  guacamole: drawGuacamoleDish,
  queso: drawQueso,
  beans: drawBeans,
  'fried-rice': drawFriedRice,
  'lo-mein': drawLoMein,
  'glazed-chicken': drawGlazedChicken,
  'stir-fry': drawStirFry,
  dumplings: drawDumplings,
  'egg-rolls': drawEggRolls,
  'summer-rolls': drawSummerRolls,
  'clear-soup': drawClearSoup,
  'red-soup': drawRedSoup,
  'pad-thai': drawPadThai,
  'green-curry': drawGreenCurry,
  curry: drawCurry,
  biryani: drawBiryani,
  naan: drawNaan,
  samosa: drawSamosa,
  'sushi-roll': drawSushiRoll,
  ramen: drawRamen,
  pho: drawPho,
  'poke-bowl': drawPokeBowl,
  'rice-bowl': drawRiceBowl,
  bibimbap: drawBibimbap,
  falafel: drawFalafel,
  kebab: drawKebab,
  hummus: drawHummus,
  other: drawOtherDish,
};
