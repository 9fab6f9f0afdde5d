/** Food vocabulary. Every pattern applies to the output of `normalizeText`. */
import { createSearchPattern, joinTerms } from './terms';

export type Course = 'main' | 'side' | 'dessert' | 'drink' | 'extra';

const createHeadNounPattern = (terms: string) => new RegExp(`\\b${joinTerms(terms)}(?:e?s)?$`);

/** The first match decides, so the main dishes that end like another course come first. */
export const COURSE_PATTERNS: readonly (readonly [Course, RegExp])[] = [
  [
    'main',
    createHeadNounPattern(`fried rice, chicken rice, curry rice, crab cake, fish cake, pot pie, shepherds pie,
      cottage pie, meat pie, pizza pie, stir fry, asada fries, rice cake, (?:steak|chicken|fish|pork|cheese|tomato|grandma|frito) pie,
      (?:french|avocado) toast, french dip, biscuits and gravy, (?:jollof|claypot|broken) rice, chicken and waffle`),
  ],
  [
    'drink',
    createHeadNounPattern(`tea, coffee, latte, espresso, cappuccino, americano, mocha, macchiato, frappe,
      frappuccino, cold brew, chai, matcha, boba, soda, pop, cola, (?:coke|pepsi|sprite|fanta|gatorade)(?: \\w+){0,2},
      dr pepper, (?:mountain|mtn) dew, 7 ?up, jarritos?(?: \\w+)?, red bull, snapple, powerade, zero sugar, water,
      topo chico, pellegrino, perrier, dasani, juice, \\w*(?:lemon|lime)ade, smoothie, (?:milk)?shake, malt, float,
      lassi, horchata, agua(?: fresca)?, jamaica, refresco, refresher, slush(?:ie|y)?, punch, kombucha, milk,
      hot chocolate, drink, beverage, beer, ale, ipa, lager, cider, wine, sake, soju, margarita, mojito, sangria,
      arnold palmer, bottle, can, (?:baja blast|sunkist|crush|starry|sierra mist|hi c|minute maid|monster|celsius|la ?croix|spindrift|izze|poppi|olipop|agua|aguas)(?: \\w+){0,2},
      freeze, icee, slurpee, coolatta, cooler, fizz, spritz(?:er)?, seltzer, tonic, nectar, oj, cortado, flat white, au lait, cocoa,
      cafe(?: \\w+)?, ca phe(?: \\w+){0,2}, cha yen, ramune, calpico, yakult, ayran, chaas, thums up, irn bru, sidral, squirt, tamarindo,
      champurrado, licuado, mangonada, colada, daiquiri, martini, mimosa, michelada, mocktail, prosecco, stout, pilsner, modelo, corona`),
  ],
  [
    'dessert',
    createHeadNounPattern(`\\w*(?:cheese|cup|short)cake, cake, cookie, brownie, pie, \\w*(?:cake|pie) slice, soft serve, ice cream,
      gelato, sorbet, sundae, mcflurry, frosty, blizzard, pudding, custard, flan, churro, tiramisu, cannoli, baklava,
      mochi, do(?:ugh)?nut, cobbler, tart, mousse, brulee, gulab jamun, kheer, ras ?malai, tres leche, sopapilla,
      mango sticky rice, cinnamon (?:roll|twist), muffin, macaroo?n, dessert, blondie, concrete, parfait, froyo, frozen yogurt, shaved ice, italian ice, bingsu,
      halo halo, affogato, panna cotta, zeppole, beignet, eclair, cream puff, profiterole, strudel, turnover, crumble, (?:apple|berry) crisp,
      danish, scone, pastry, (?:cinnamon|sticky|honey) bun, cinnabon(?: \\w+)?, cake pop, fudge, smore, trifle, (?:lemon|candy|chocolate) bar,
      kulfi, jalebi, halwa, halva, rasgulla, ladd?(?:oo|u), falooda, k[au]?naf[ae]h?, loukoumade, sesame ball, taiyaki, bunuelo, concha, paleta, alfajor`),
  ],
  [
    'extra',
    createHeadNounPattern(`sauce, dressing, ranch, ketchup, mayo, mustard, aioli, salsa, chutney, raita, gravy, syrup,
      sour cream, dip, (?:sauce|dipping) (?:cup|tub), packet, utensil, cutlery, napkin, chopstick, straw, bag, vinaigrette, marinara, tzatziki,
      tahini, toum, wasabi, sriracha, chil[il]+ (?:oil|crisp), pico, crema, relish, ^(?:blue|bleu|cream) cheese, condiment, fork, spoon`),
  ],
  [
    'side',
    createHeadNounPattern(`fries, chip, tot, wedge, onion ring, hash ?brown, rice, bean, naan, roti, paratha,
      papp?add?[ou]m, poppadom, pita, tortilla, \\w*bread, breadstick, toast, biscuit, knot, \\w*slaw, guac(?:amole)?,
      queso, hummus, edamame, grits, greens, cabbage, yam, mac (?:and|n) cheese, fruit (?:cup|salad), kimchi, pickle, corn, elote, potato, (?:egg|spring|summer) ?roll, rangoon, samosa,
      pakora, bhaji, gyoza, pot ?sticker, (?:mozzarella|cheese) stick, hush ?pupp(?:y|ie),
      (?:miso|egg drop|sour|wonton) soup, (?:house|garden|green|seaweed|potato|cucumber|macaroni|pasta|kani|^caesar) salad,
      fry, frite, tater, cheese curd, popper, pretzel(?: bite)?, (?:bread|cheese|potato) (?:bite|twist), (?:halloumi|bread|zucchini) stick,
      focaccia, bruschetta, baguette, dinner roll, croissant, kulcha, chapati, puri, papad, pilaf, pilau, couscous, plantain, maduro, tostone,
      yuc+a, esquite, frijole, baba gh?an\\w+, tabb?oul\\w+, labneh, dolma, grape leave, scallion pancake, (?:fried|cheese) wonton, shumai,
      takoyaki, (?:prawn|shrimp) cracker, banchan, mash, okra, asparagus, brussels? sprout, (?:creamed|sauteed) spinach, apple ?sauce, apple slice,
      ^(?:(?:steamed|roasted|grilled|mixed|seasonal) )?(?:broccoli|vegetable|veggie)`),
  ],
];

export const PROTEIN =
  joinTerms(`chicken, beef, steak, pork belly, pork, shrimp, prawns?, tofu, lamb, goat, duck, turkey, fish,
  salmon, tuna, crab, lobster, squid, scallops?, seafood, paneer, tempeh, falafel, brisket, carnitas, barbacoa,
  carne asada, al pastor, chorizo, sofritas, vegetables?, veggies?, vegetarian, vegan`);

/** A name that already says what its protein is. */
export const PROTEIN_PATTERN = createSearchPattern(
  `${PROTEIN}, pepperoni, sausage, bacon, ham, meatballs?, ribs, wings, blt`,
);

/** "Fish and Chips" and "Burger and Fries" end like a side. */
export const MAIN_WITH_SIDE_PATTERN = createSearchPattern(
  `(?:${PROTEIN}|\\w*burger|sandwich|wings|ribs|tenders|nuggets|curry|gyro|red beans) (?:and|n) (?:\\w+ fries|\\w+)$`,
);

/** A whole modifier that selects the dish's protein, which is group 1. */
export const PROTEIN_CHOICE_PATTERN = new RegExp(
  `^(?:(?:with|w|sub|substitute|choice of (?:protein|meat)|protein) )?` +
    `(?:(?:grilled|fried|crispy|steamed|roast(?:ed)?|shredded|ground|sliced|soft|organic|mixed|jumbo|king) )?(${PROTEIN})$`,
);

const OPTION_WORD =
  joinTerms(`${PROTEIN}, small, medium, large, regular, half, full, mild, hot, spicy, spice, sweet,
  thin, thick, crust, hand, tossed, white, brown, steamed, grilled, rice, corn, flour, tortillas?, rare, well, done,
  iced?, pint, quart, pt, qt, lbs?, pack, level, size, \\d+, fl, oz, floz, pieces?, pcs?`);

/** Text that reads as an option of a dish more than as a dish. */
export const OPTION_PATTERN = new RegExp(`^(?:${OPTION_WORD}(?: |$)){1,4}$`);

/** Text that can only be an instruction about a dish. */
export const INSTRUCTION_PATTERN =
  createSearchPattern(`^no(?! \\d| bake), ^add, ^extra(?! large| crispy), ^without, ^with,
  ^sub(?! sandwich| combo|$), ^substitute, ^less, ^easy, ^hold, ^make it, ^choice, ^choose, ^select, ^notes?,
  ^special (?:instructions?|requests?), on (?:the )?side, please, (?:choice|mods|options?|level)$, ^\\d+(?: \\d+)? ?k?cal\\w*$, ^\\d+ \\d\\d (?:each|ea)$`);
