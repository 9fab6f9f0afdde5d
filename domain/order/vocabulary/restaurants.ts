/** Words of restaurant names. Every pattern applies to the output of `normalizeText`. */
import { createExactPattern, createSearchPattern, joinTerms } from './terms';

const VENUE =
  joinTerms(`kitchen, grille?, cafe, restaurante?, ristorante, bistro, diner, deli, pub, tavern, \\w*house$,
  pizzeria, taqueria, cantina, trattoria, osteria, bakery, eatery, garden$, palace, express, shack, hut, cuisine, co$,
  company, bros, brothers, shop, market, joint, factory`);

/** A word for a kind of venue, which a dish's name seldom has. */
export const VENUE_PATTERN = createSearchPattern(VENUE);

/** Words that are common in restaurant names and rare in people's. */
export const BRAND_WORD_PATTERN =
  createSearchPattern(`the, and, of, n, el, la, le, los, las, casa, chez, \\d+, golden, lucky, royal,
  little, big, happy, new, old, blue, red, ^green, urban, fresh, spice, spicy, taste, bites?, eats, foods?, bowls?, table,
  corner, street, town, city, village, spot, place, station, oven, dragon, panda, lotus, bamboo, orchid, saffron, basil,
  china, chinese, india, indian, asia, asian, mexican, italian, greek, tokyo, bangkok, siam, saigon, seoul, bombay, delhi,
  mama, papa, nonna, mr, uncle, halal, vegan, salads?, sandwich(?:es)?, burritos?, dumplings?, kebab, seafood, steak, juice`);

export const RESTAURANT_WORD_PATTERN =
  createSearchPattern(`${VENUE}, bar, pizza, bbq, barbecue, sushi, ramen, noodles?, pho,
  thai, wok, burgers?, tacos?, wings?, curry, tandoor, poke, chicken, coffee, tea, bagels?, subs`);

/** Chains whose names have no word that marks a restaurant. */
export const CHAIN_PATTERN =
  createExactPattern(`7 eleven, applebees, arbys, auntie annes, baskin robbins, benihana, bojangles, bonchon,
  carls jr, cava, checkers, chick fil a, chilis, chipotle, chopt, cinnabon, cracker barrel, crumbl, culvers, dairy queen,
  dennys, dig, din tai fung, dishoom, dominos, dunkin, fatburger, first watch, five guys, greggs, hardees, hooters, ihop,
  in n out, itsu, jack in the box, jamba, jimmy johns, jollibee, kfc, krispy kreme, leon, little caesars, mcdonalds,
  mendocino farms, nandos, outback, panera(?: bread)?, papa johns, pei wei, p ?f changs, pollo tropical, popeyes,
  portillos, potbelly, pret(?: a manger)?, qdoba, quiznos, raising canes, red lobster, red robin, sbarro, smashburger,
  smoothie king, sonic(?: drive in)?, starbucks, subway, sweetgreen, texas roadhouse, tgi fridays, tim hortons, wagamama,
  wawa, wendys, whataburger, white castle, wienerschnitzel, wingstop, yoshinoya, zaxbys`);
