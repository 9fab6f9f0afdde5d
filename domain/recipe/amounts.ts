import pluralize from 'pluralize';
import {
  isVolumeUnit,
  isWeightUnit,
  OUNCES_PER_UNIT,
  TEASPOONS_PER_UNIT,
  type Unit,
  type WeightUnit,
} from './units';

export interface Quantity {
  amount: number;
  unit: Unit;
  name: string;
}

type DisplayQuantity = { value: number; unit: Unit; extraTablespoons?: number } | 'pinch';

pluralize.addUncountableRule(/(shrimp|bok choy|pepperoncini|naan|squash|okra|gyoza|ravioli)$/i);
pluralize.addIrregularRule('chili', 'chilies');

const FRACTION_GLYPHS = new Map([
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [1 / 2, '½'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
]);
const HALVES = [1 / 2];
const QUARTERS = [1 / 4, 1 / 2, 3 / 4];
const CUP_FRACTIONS = [...QUARTERS, 1 / 3, 2 / 3];
/** A larger unit is used only when rounding to its fractions changes the amount by at most this ratio. */
const MAX_ROUNDING_ERROR = 0.05;
const INDIVISIBLE_ITEM_PATTERN =
  /\b(egg|yolk|white|tortilla|shell|bun|roll|wrapper|pita|naan|muffin|biscuit|bagel|wing|drumstick|patty|patties|meatball|hot dog|pod|anise|bag|lea(f|ves))s?$/i;

function roundToFractions(value: number, fractions: readonly number[]): number {
  const integerPart = Math.floor(value);
  return [1, ...fractions, 0]
    .map((fraction) => integerPart + fraction)
    .filter((candidate) => candidate > 0)
    .reduce((nearest, candidate) =>
      Math.abs(candidate - value) < Math.abs(nearest - value) ? candidate : nearest,
    );
}

const isWithinRoundingError = (rounded: number, exact: number) =>
  Math.abs(rounded - exact) / exact <= MAX_ROUNDING_ERROR;

function roundVolume(teaspoons: number): DisplayQuantity {
  const cups = teaspoons / TEASPOONS_PER_UNIT.cup;
  const roundedCups = roundToFractions(cups, cups < 6 ? CUP_FRACTIONS : HALVES);
  if (isWithinRoundingError(roundedCups, cups)) return { value: roundedCups, unit: 'cup' };
  if (cups > 1 / 2) {
    const flooredCups = Math.floor(cups * 4) / 4;
    const extraTeaspoons = teaspoons - flooredCups * TEASPOONS_PER_UNIT.cup;
    return {
      value: flooredCups,
      unit: 'cup',
      extraTablespoons: Math.round(extraTeaspoons / TEASPOONS_PER_UNIT.tbsp),
    };
  }

  const tablespoons = teaspoons / TEASPOONS_PER_UNIT.tbsp;
  const roundedTablespoons = roundToFractions(tablespoons, tablespoons < 5 ? HALVES : []);
  if (
    tablespoons >= 2 ||
    (roundedTablespoons >= 1 && isWithinRoundingError(roundedTablespoons, tablespoons))
  ) {
    return { value: roundedTablespoons, unit: 'tbsp' };
  }
  if (teaspoons < 0.1) return 'pinch';
  return { value: roundToFractions(teaspoons, teaspoons < 1 ? [1 / 8, ...QUARTERS] : QUARTERS), unit: 'tsp' };
}

function roundWeight(amount: number, unit: WeightUnit): DisplayQuantity {
  const ounces = amount * OUNCES_PER_UNIT[unit];
  const pounds = ounces / OUNCES_PER_UNIT.lb;
  const roundedPounds = roundToFractions(pounds, QUARTERS);
  // A can or jar size, such as 28 oz, stays as its label states it.
  const suitsPounds = unit === 'lb' || pounds >= 3 || Number.isInteger(pounds * 2);
  if (pounds >= 1 && suitsPounds && isWithinRoundingError(roundedPounds, pounds))
    return { value: roundedPounds, unit: 'lb' };
  return { value: roundToFractions(ounces, ounces < 2 ? QUARTERS : ounces < 8 ? HALVES : []), unit: 'oz' };
}

const getHeadNoun = (name: string) => name.replace(/(\s*[,(]| (in|with|of|on) ).*$/, '');

function roundForDisplay({ amount, unit, name }: Quantity): DisplayQuantity {
  if (isVolumeUnit(unit)) return roundVolume(amount * TEASPOONS_PER_UNIT[unit]);
  if (isWeightUnit(unit)) return roundWeight(amount, unit);
  const isDivisible =
    unit === 'each'
      ? !INDIVISIBLE_ITEM_PATTERN.test(getHeadNoun(name))
      : ['head', 'bunch', 'stalk', 'sheet'].includes(unit);
  const fractions = !isDivisible || amount >= 4 ? [] : amount < 1 ? QUARTERS : HALVES;
  return { value: roundToFractions(amount, fractions), unit };
}

function formatMixedNumber(value: number): string {
  const integerPart = Math.floor(value);
  const glyph = [...FRACTION_GLYPHS].find(
    ([fraction]) => Math.abs(value - integerPart - fraction) < 1e-6,
  )?.[1];
  return `${integerPart || ''}${glyph ?? ''}`;
}

function formatDisplayQuantity(quantity: DisplayQuantity): string {
  if (quantity === 'pinch') return 'a pinch';
  const { value, unit, extraTablespoons } = quantity;
  if (extraTablespoons) return `${formatDisplayQuantity({ value, unit })} + ${extraTablespoons} tbsp`;
  if (unit === 'each') return formatMixedNumber(value);
  const isAbbreviation = unit !== 'cup' && (isVolumeUnit(unit) || isWeightUnit(unit));
  return `${formatMixedNumber(value)} ${value > 1 && !isAbbreviation ? pluralize(unit) : unit}`;
}

/** Formats the amount alone: "1½ cups", "a pinch", or "2" for the unit `each`. */
export const formatAmount = (quantity: Quantity): string => formatDisplayQuantity(roundForDisplay(quantity));

/** Returns the name of a counted item in the grammatical number of its displayed amount. */
export function inflectName(quantity: Quantity): string {
  const rounded = roundForDisplay(quantity);
  if (rounded === 'pinch' || rounded.unit !== 'each') return quantity.name;
  const headNoun = getHeadNoun(quantity.name);
  return pluralize(headNoun, rounded.value > 1 ? 2 : 1) + quantity.name.slice(headNoun.length);
}

/** Formats the amount and name with matching plurals: "2 eggs", "1 clove garlic", "a pinch of salt". */
export function formatAmountWithName(quantity: Quantity): string {
  const rounded = roundForDisplay(quantity);
  if (rounded !== 'pinch' && rounded.unit === 'leaf') {
    return formatAmountWithName({
      ...quantity,
      unit: 'each',
      name: quantity.name.replace(/( lea(f|ves))?$/, ' leaf'),
    });
  }
  return `${formatDisplayQuantity(rounded)}${rounded === 'pinch' ? ' of' : ''} ${inflectName(quantity)}`;
}
