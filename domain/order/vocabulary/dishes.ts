/** Words that tell a dish from its options. Every pattern applies to the output of `normalizeText`. */
import { PROTEIN } from './food';
import { createSearchPattern, joinTerms } from './terms';

const DISH_NOUN =
  joinTerms(`\\w*burger, sandwich, sub, hoagie, hero, wrap, melt, panini, club, blt, slider, \\w*dog, cheesesteak, po ?boy,
  pizza, calzone, stromboli, flatbread, pasta, spaghetti, fettuccine, linguine, penne, rigatoni, ziti, lasagna, ravioli,
  gnocchi, risotto, parm(?:igiana)?, alfredo, carbonara, bolognese, piccata, marsala, taco, burrito, quesadilla, enchilada,
  fajita, nacho, tamale, torta, tostada, chimichanga, chalupa, gordita, empanada, arepa, pupusa, ceviche, bowl, plate,
  platter, combo, meal, box, bucket, basket, dinner, special, salad, soup, stew, chowder, gumbo, curry, masala, korma,
  vindaloo, biryani, tikka, tandoori, saag, dal, dosa, thali, pad, pho, banh mi, larb, satay, laksa, noodle, mein, chow fun,
  fried rice, stir fry, dumpling, bao, ramen, udon, soba, roll, sushi, sashimi, nigiri, teriyaki, katsu, tempura, bento, poke,
  bibimbap, shawarma, gyro, k[ae]b[ao]b, souvlaki, wing, tender, \\w*nugget, rib, omelett?e?, pancake, waffle, benedict, bagel`);

export const DISH_NOUN_PATTERN = new RegExp(`\\b${DISH_NOUN}(?:e?s)?\\b`);

/** A name that ends with its head noun is complete. */
export const DISH_ENDING_PATTERN = new RegExp(`\\b${DISH_NOUN}(?:e?s)?$`);

const TOPPING =
  joinTerms(`${PROTEIN}, lettuce, tomato, onion, pickle, jalapeno, pepper, mushroom, olive, spinach, cilantro, basil, scallion,
  cucumber, avocado, pineapple, sprout, crouton, peanut, cheese, cheddar, mozzarella, provolone, parmesan, swiss, feta, jack,
  american, bacon, ham, pepperoni, sausage, egg, patty, mayo(?:nnaise)?, ketchup, mustard, relish, aioli, ranch, buffalo, bbq,
  sauce, dressing, vinaigrette, syrup, salsa(?: \\w+)?, pico de gallo, (?:sour|whipped) cream, butter, oil, vinegar, milk, sugar,
  bun, crust, tortilla, sourdough, wheat, rye, (?:white|brown|basmati|jasmine) rice, (?:black|pinto) bean, classic, original, plain, spicy, mild, everything`);

/** Text that is more often an option of a dish than a dish. */
export const TOPPING_PATTERN = new RegExp(`^(?:\\w+ (?:and )?(?!${PROTEIN}$))?${TOPPING}(?:e?s)?$`);

/** A bowl whose name says at most its protein. Group 1 is that protein. */
export const GENERIC_BOWL_PATTERN = new RegExp(
  `^(?:(?:build|create|make) your own |byo |custom )?(?:((?:grilled )?${PROTEIN}) )?bowl$`,
);

/** Each kind of bowl, with the modifiers that indicate it. */
export const BOWL_KINDS = Object.entries({
  Burrito: `(?:black|pinto|refried) beans, ^beans$, salsa, pico, guac(?:amole)?, queso, sour cream, fajita, cilantro lime`,
  Poke: 'sushi rice, ahi, seaweed, edamame, ponzu, shoyu, masago, furikake, wasabi, spicy mayo',
  Mediterranean: 'hummus, tzatziki, tahini, feta, harissa, tabbouleh, pita, kalamata',
}).map(([name, terms]) => ({ name, pattern: createSearchPattern(terms) }));
