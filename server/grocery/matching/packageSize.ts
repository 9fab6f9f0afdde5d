import { FLUID_OUNCES_PER_CUP, GRAMS_PER_OUNCE, GRAMS_PER_POUND } from '../../pricing/unitConversion';

export interface PackageSize {
  /** With `count`, either the total or the weight of one piece: Kroger writes both alike. */
  grams?: number;
  /** With `count`, ambiguous like `grams`. */
  cups?: number;
  count?: number;
}

const MILLILITERS_PER_CUP = 236.588;
const SIZE_UNITS = (
  [
    ['fl ?oz|fluid ounce|fo|fz', 'cups', 1 / FLUID_OUNCES_PER_CUP],
    ['pt|pint', 'cups', 2],
    ['qt|quart', 'cups', 4],
    ['gal|gallon', 'cups', 16],
    ['ml', 'cups', 1 / MILLILITERS_PER_CUP],
    ['l|lt|ltr|liter|litre', 'cups', 1000 / MILLILITERS_PER_CUP],
    ['oz|ounce', 'grams', GRAMS_PER_OUNCE],
    ['lb|pound', 'grams', GRAMS_PER_POUND],
    ['g|gram', 'grams', 1],
    ['kg', 'grams', 1000],
    ['dozen|doz|dz', 'count', 12],
    ['ct|count|each|ea|pk|pack|pc|piece|slice|sheet|stick|can|bottle|bar|bunch|head', 'count', 1],
  ] as const
).map(([pattern, dimension, factor]) => ({ pattern: new RegExp(`^(?:${pattern})s?\\b`), dimension, factor }));

/** Matches "1 1/2", "1/2", "1.5" and ".5". */
const NUMBER_PATTERN = /(?:(?:(\d+) )?(\d)\/([2348])(?![\d.])|(\d*\.?\d+))[ -]*/g;

/** Parses Kroger's free-text `size`. Unrecognized text gives an empty object. */
export function parsePackageSize(sizeText: string): PackageSize {
  const text = sizeText
    .toLowerCase()
    .replace(/(?<=[a-z])\.|(?<=\d),(?=\d{3})/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^half /, '1/2 ')
    .replace(/^(?:per )?(?=[a-z]+$)/, '1 ')
    .replace(/^(\d+) ?x ?/, '$1 ct ')
    .replace(/(\d+) ?lbs? ([\d.]+) ?oz/, (_match, pounds, ounces) => `${pounds * 16 + Number(ounces)} oz`);
  const size: PackageSize = {};
  for (const match of text.matchAll(NUMBER_PATTERN)) {
    const [matchedText, integerPart = 0, numerator, denominator, decimal] = match;
    const value = decimal ? Number(decimal) : Number(integerPart) + Number(numerator) / Number(denominator);
    const unit = SIZE_UNITS.find(({ pattern }) => pattern.test(text.slice(match.index + matchedText.length)));
    // A second value of one dimension restates the first: "16 oz (454 g)".
    if (unit && value > 0) size[unit.dimension] ??= value * unit.factor;
  }
  return size;
}
