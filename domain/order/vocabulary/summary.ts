/** Labels of an order's summary. Every pattern applies to the output of `normalizeText`. */
import { createExactPattern, createSearchPattern, createWordSet, joinTerms } from './terms';

const GOODS = joinTerms(
  'items?, bag, food, bev, beverages?, drinks?, menu, meals?, dish(?:es)?, products?, merchandise',
);
const GOODS_LIST = `${GOODS}(?: and)?(?: ${GOODS})?`;

export const SUBTOTAL_PATTERN = createExactPattern(`(?:\\w+ ){0,3}sub ?total(?: \\w+){0,3},
  ${GOODS_LIST} (?:total|bill|cost|amount), total (?:for |of )?${GOODS_LIST}, items, food(?: and ${GOODS})?`);

/** From the label that is surest to name the amount charged to the least sure. */
export const TOTAL_PATTERNS = [
  createExactPattern(`(?:total |amount )?to pay, (?:final )?(?:total amount|total|amount) (?:charged|paid|billed|payable),
    (?:final|new|adjusted|updated) total, (?:total )?you (?:paid|pay), total (?:with|including|incl|after) tip`),
  createExactPattern('grand total'),
  createExactPattern(`(?:(?:your|order|estimated|est|bill|payment|net) ){0,2}total(?: (?:amount|due|charge|spent|today|now|for|this|your|price|cost|bill|order|payment|items?|usd|cad|aud|gbp|eur))*,
    total (?:incl?|including|with)(?: \\w+){1,4}`),
  createExactPattern(`(?:amount|balance) due, (?:cart|basket) total, order amount, amount, charged, paid`),
  createExactPattern(`(?:place|submit|confirm)(?: your| my)?(?: delivery| pickup)? order(?: total)?,
    (?:confirm and |slide to )?pay(?: now)?`),
];

/** The sum of one kind of charge, as in "Total fees". */
export const PARTIAL_TOTAL_PATTERN = createSearchPattern(
  'fees?, tax(?:es)?, tips?, discounts?, savings, refund(?:ed)?, points',
);

/** A label that consists only of these words is a charge or a discount. "Tri Tip" and "Steak Tips" are not. */
export const CHARGE_WORDS =
  createWordSet(`add added additional adjusted adjustment and applied bag bags before benefit
  benefits bottle ca carrier change charge charges charity city code convenience county coupon coupons courier credit
  credits crew dasher dashpass deal deals delivery deposit discount discounts distance donate donation driver est
  estimated expanded express fee fees for free gift govt gratuity gst handling hst incl included late limited local long
  loyalty member membership monthly night of offer offers one operating order other packaging packing partner platform
  points premium priority processing promo promos promotion promotions pst qst range refund regulatory response
  restaurant reward rewards rider round rounding sales savings service shipping small special staff standard state
  support surcharge tax taxes team the time tip tips to total uber up vat voucher your`);

/** Marks a charge whatever its other words are. */
export const CHARGE_PATTERN =
  createSearchPattern(`(?:fees?|(?:sur)?charges?|tax(?:es)?|vat|gst|hst|gratuity|discounts?)$,
  (?:promo|promotion|coupon|voucher|credits?|benefits?|donation|deposit)$, ^(?:promo|promotion|coupon|voucher|discount),
  ^tip (?:for|to|your|the), ^(?:donate|round up)`);

export const DISCOUNT_PATTERN =
  createSearchPattern(`discounts?, promos?, promotions?, coupons?, voucher, credits?, offers?,
  savings, refund, rewards?, membership benefit`);

export const PAYMENT_PATTERN = createSearchPattern(`visa, master ?card, amex, american express, ^discover,
  (?:apple|google|samsung|g) ?pay, paypal, venmo, ^cash(?: app| on delivery| tendered|$), uber cash, (?:credit|debit|gift) card, ^card, ^debit, ending in,
  ^(?:paid|pay|paying|charged) (?:with|by|via|to|using), ^payments?, ^upi,
  (?:chase|citi|capital one|wells fargo|bank|checking|card)(?: \\w+){0,3} \\d{4}`);

/** A sentence that mentions an amount without being an item or a charge. */
export const BANNER_PATTERN =
  createSearchPattern(`sav(?:e|ed|ing), (?:total|your) savings, away from, earn(?:ed)?, unlock(?:ed)?, members? get,
  spend, more (?:to|for), on orders?, orders? (?:over|above), orders of, cash ?back, remaining, balance, minimum, free trial,
  (?:per|a) month, sign up, join, eligible, total before, \\d off`);
