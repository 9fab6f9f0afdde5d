/** Interface text of delivery apps. Every pattern applies to the output of `normalizeText`. */
import { createExactPattern, createSearchPattern, createWordSet, joinTerms } from './terms';

/** Text that consists only of these words and numbers is a title, status, label or button. */
export const INTERFACE_WORDS =
  createWordSet(`a about accepted almost appetit bon congrats congratulations finalize good great heading hooray near nearby news set shop soon success there welcome what account active activity add added address again ago all am
  amount an and another app apply are arrival arrive arrived arrives arriving as asap at back bag basket been being bill
  breakdown browse by call cancel canceled cancelled carryout cart carts change chat check checkout clear close code
  collection com complete completed confirm confirmation confirmed contact continue cooking copy coupon curbside current
  customer customise customize cutlery date delete deliver delivered delivering delivery description detail details dine
  directions done door download drop dropoff duplicate each edit email empty enjoy enjoyed est estimated eta faq fee fees
  final food for forward free from get gift go group guest guests has help here heres history home how id in inbox
  include info information instructions invite invoice is it item items its just km leave list bestseller fulfilled popular sales secure location lte proceed me meal meet menu
  message method mi miles min mins minutes modify more my n name napkins new next no not note notes now number of off
  offers ok on online open option options or order ordered ordering orders out overview paid participants past pay
  payment pdf people pick picked pickup place placed pm prepared preparing price print priority profile progress promo
  purchase qty quantity rate rating ratings ready receipt receipts received recent remove reorder repeat reply report
  request requests resend restaurant restaurants review reviews save schedule scheduled search see selected send server
  share shopping show special standard start status store submit subtotal successful summary support table takeaway
  takeout tax thank thanks the this time tip to today together tomorrow total track tracker tracking transaction type up
  upcoming update utensils view was way wifi with work yesterday you your
  approved drive express hand hide issue our rapid thru unit
  caviar chownow dashpass deliveroo doordash eat eats ezcater foodpanda gmail grab grabfood grubhub postmates seamless skipthedishes swiggy
  uber ubereats wolt zomato`);

/** A button or link that shares a row with a name. */
export const CONTROL_PATTERN =
  createExactPattern(`(?:(?:edit|modify|remove|delete|duplicate|customi[sz]e|change)(?: items?)? ?)+,
  add(?: more)?(?: items?)?, (?:view|see) \\w+, reorder, order again, (?:get )?help, close, back, done, cancel, share,
  call, rate(?: \\w+)?, clear(?: \\w+)?`);

/** The source of a pattern for a badge beside a price. */
export const PRICE_BADGE = joinTerms('popular, new, best ?seller, deal, \\d+% off');

export const UPSELL_HEADING_PATTERN =
  createSearchPattern(`^(?:complement|complete|round out|finish|upgrade) your,
  (?:may|might|youll|youd) (?:also )?(?:like|love|enjoy|want), also (?:ordered|bought|added|liked?|order|got|try),
  (?:frequently|often|usually) (?:bought|ordered|paired|added), (?:goes|go|pairs?) (?:well|great|best|it|nicely|perfectly)(?: with|$),
  ^recommend(?:ed|ations), ^suggest(?:ed|ions)(?! tip), ^(?:popular|add) (?:add ons|additions|extras|with|items? from),
  ^popular items, ^bundle items, (?:anything|something) (?:else|sweet|extra|to drink), forg[eo]t(?:ting)? (?:some|any)thing,
  ^dont (?:forget|miss), ^have you (?:seen|tried), ^try (?:something|these|our), ^add (?:a little|something), ^hungry for, ^(?:customers|others|people) (?:love|like), ^popular with, ^top picks, ^before you (?:go|check ?out), ^last minute, ^more from, ^still hungry, ^craving, ^how about, ^why not,
  ^make it a meal$, ^add (?:a|some) (?:drink|side|dessert)s?(?: or \\w+)?$, ^(?:offers|picked|deals|just) for you,
  ^savings corner, ^treat yourself, (?:want|like) to add, ^add to your order`);

export const ITEMS_HEADING_PATTERN =
  createExactPattern(`(?:your |order |ordered )?items(?: ordered| you ordered)?(?: \\d+)?,
  (?:your )?order (?:summary|details), your (?:order|receipt), what you ordered`);

/** Names of carriers, browsers and ordering services that can head a screen. */
export const PLATFORM_PATTERN =
  createExactPattern(`(?:verizon|t mobile|at and t|vodafone)(?: \\w+)*, safari, chrome, mail, messages,
  photos, slice, toast, square, clover, yelp`);

export const ITEM_COUNT_PATTERN = createSearchPattern('\\d+ ?items?, ^items \\d+');

/** Applies to printed text: what apps show beside or under a restaurant's name, and never under a person's. */
export const STORE_DETAIL_PATTERN =
  /\b(?:view (?:store|menu)|add items|dashpass$|open (?:until|now)|closes at|ratings|mins? to (?:home|work))|(?:^| )\${2,4}(?: |$)/i;

/** Text that appears on a menu, item or search page. */
export const MENU_PAGE_PATTERN =
  createSearchPattern(`^most (?:ordered|popular|liked), ^featured(?: items)?$, menu items,
  ^full menu, ^popular (?:items|dishes), ^best ?sellers, ^picked for you, (?<!if )required, (?:select|choose) (?:up to )?\\d$,
  ^add (?:\\d )?(?:item )?to (?:cart|order|bag|basket), ^view (?:cart|basket|bag), ^sponsored, ^search, \\d+ results,
  \\d mi \\d+(?: \\d+)? min, \\d+ (?:ratings|reviews)`);

/** Text that appears only once there is an order. */
export const ORDER_PAGE_PATTERN =
  createSearchPattern(`^(?:your|my) (?:\\w+ )?(?:cart|order|bag|basket|items), receipt,
  ^(?:cart|basket|bag)$, checkout, ^order (?:complete|summary|details|confirm\\w+|placed), add (?:more )?items, reorder`);

const MONTH = joinTerms(`jan(?:uary)?, feb(?:ruary)?, mar(?:ch)?, apr(?:il)?, may, june?, july?, aug(?:ust)?,
  sep(?:t|tember)?, oct(?:ober)?, nov(?:ember)?, dec(?:ember)?`);

export const DATE_PATTERN =
  createSearchPattern(`${MONTH} \\d{1,4}(?:st|nd|rd|th)?, \\d{1,2}(?:st|nd|rd|th)? ${MONTH},
  \\d{1,2} \\d{1,2} (?:20)?\\d\\d, 20\\d\\d \\d\\d \\d\\d, \\d{1,2} ?[ap] ?m, \\d+ ?min(?:ute)?s?$,
  ^(?:mon|tues|wednes|thurs|fri|satur|sun|to|yester)day(?= \\d| at|$)`);

/** Words of a message to the customer, which a name seldom has. */
export const SENTENCE_PATTERN =
  createSearchPattern(`(?<!build |create |make )your(?! own| way), you(?! pick), youre, youve, youll, we, weve, thanks?,
  please, ^this (?:is|order|email|receipt|item|store), (?:is|are|was|will be|has been) \\w+, ^e ?g, terms, policy, www, https?, ^tap, ^how (?:was|did), powered by, \\w+ (?:id|number)$,
  ^(?:order|check|ticket|invoice|receipt|confirmation|ref) (?:id|no|number|code|\\w*\\d\\w*)`);

/** Applies to printed text: a customer's note, which can hold anything and is never stored. */
export const NOTE_PATTERN =
  /^"(?![^"]+" \w)|^(?:(?:special|item|cooking|kitchen) )?(?:notes?|instructions?|requests?|comments?)\b/i;

/** A menu section, which some receipts print in parentheses after each name. */
export const MENU_CATEGORY_PATTERN =
  createSearchPattern(`items, entrees?, mains?, appetizers?, starters?, sides, drinks,
  beverages, desserts?, specials?, specialties, favou?rites, popular, most ordered, dishes, plates, combos, meals, menu,
  condiments, from the, signatures?, classics, featured, lunch, dinner, breakfast, a la carte, snacks, salads, soups, sandwiches, burgers, pizzas?, noodles, curries, tacos, burritos, bowls, rolls, breads`);
