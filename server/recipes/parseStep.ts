import pluralize from 'pluralize';
import { UNITS, type Unit } from '@/domain/recipe/units';
import { collapseWhitespace } from '@/domain/text';
import { loadIngredientTable } from '../pricing/ingredientTable';
import { convertToGrams } from '../pricing/unitConversion';
import type { DraftStep, IngredientResolver, ParsedStep, StepQuantity } from './recipeTypes';

const QUANTITY_PATTERN = /\{([^{}]*)\}/g;
const AMOUNT_PATTERN = /^(?:(?:(\d+) )?(\d+)\/(\d+)|(\d*\.?\d+)) (.+)$/;
/** Water and ice scale with the servings but are not on the grocery list. */
export const WATER_PATTERN =
  /^(?:(?:very|cold|cool|warm|lukewarm|hot|boiling|iced?|tap|filtered|more|fresh|reserved|pasta|cooking|room|temperature)[ -])*(?:water|ice|ice[ -]cubes?)$/i;
const FAHRENHEIT_PATTERN = /(?<=\d{3}) ?(?:(?:[°º˚] ?|deg(?:rees|\.)? )?F(?:ahrenheit)?\b|℉)/g;
const UNSUPPORTED_UNIT_PATTERN =
  /^(?:g|gram|kg|ml|l|liter|fl|fluid|quart|pint|gallon|pinch|dash|can|jar|bottle|package|packet|bag|box|block|stick|inch|handful|to)(?:e?s)? /i;
const UNITS_BY_NAME = new Map<string, Unit>([
  ...UNITS.map((unit) => [unit, unit] as const),
  ['ounce', 'oz'],
  ['pound', 'lb'],
  ['teaspoon', 'tsp'],
  ['tablespoon', 'tbsp'],
]);
/** `formatPlaceholder` keeps four decimals, so a smaller amount could scale to zero. */
const MIN_AMOUNT = 0.01;

/** Rewrites "1½" as "1 1/2". */
const expandFractionGlyphs = (text: string) =>
  collapseWhitespace(text.replace(/[¼-¾⅐-⅞]/g, (glyph) => ` ${glyph.normalize('NFKD').replace('⁄', '/')}`));

function splitUnit(text: string): { unit: Unit; reference: string } {
  const [firstWord = '', ...otherWords] = text.split(' ');
  const unit = otherWords.length > 0 && UNITS_BY_NAME.get(pluralize.singular(firstWord.toLowerCase()));
  return unit ? { unit, reference: otherWords.join(' ') } : { unit: 'each', reference: text };
}

/** Parses the text between braces. Returns the fix as a string when the text is invalid. */
function parseQuantity(markup: string, resolveIngredient: IngredientResolver): StepQuantity | string {
  const [expression = '', label] = markup.split('|').map(collapseWhitespace);
  const [, whole = 0, numerator, denominator, decimal, remainder] =
    AMOUNT_PATTERN.exec(expandFractionGlyphs(expression)) ?? [];
  const amount = decimal ? Number(decimal) : Number(whole) + Number(numerator) / Number(denominator);
  if (!remainder || !Number.isFinite(amount) || amount < MIN_AMOUNT) {
    return 'write a positive amount, a unit and an ingredient, such as {1 1/2 cup flour} or {2 egg}';
  }
  if (UNSUPPORTED_UNIT_PATTERN.test(remainder)) return `use one amount and a unit from: ${UNITS.join(', ')}`;

  const { unit, reference } = splitUnit(remainder);
  if (reference.startsWith('~') || WATER_PATTERN.test(reference)) {
    const name = label || reference.replace(/^~ ?/, '');
    return name ? { amount, unit, name, row: null } : 'write a name after ~';
  }
  const rowById = loadIngredientTable().getById(reference);
  const row = rowById ?? resolveIngredient(reference);
  if (!row) return `"${reference}" is not in the ingredient table; use the id, name or alias of a row`;
  if (convertToGrams(row, amount, unit) === null) {
    const supportedUnits = UNITS.filter((candidate) => convertToGrams(row, 1, candidate) !== null);
    return `${row.name} has no weight for the unit "${unit}"; use one of: ${supportedUnits.join(', ')}`;
  }
  const writtenName = reference.includes(' ') ? reference : reference.replaceAll('-', ' ');
  return {
    amount,
    unit,
    name: label || (rowById?.name ?? writtenName),
    row: WATER_PATTERN.test(row.name) ? null : row,
  };
}

/**
 * Parses the amounts in a step: `{6 oz rice-noodles}`, `{2 egg}`, `{1/2 cup cheddar|shredded cheddar}`, and
 * `{2 tbsp ~of the sauce}` for an amount that scales but is not bought. docs/catalog.md has the full syntax.
 */
export function parseStep(step: DraftStep, resolveIngredient: IngredientResolver): ParsedStep {
  const text = collapseWhitespace(step.text).replace(FAHRENHEIT_PATTERN, '°F');
  const markupFindings: string[] = [];
  // Splitting on a pattern with one capture group puts the text between braces at the odd indexes.
  const segments = text.split(QUANTITY_PATTERN).map((part, partIndex) => {
    if (partIndex % 2 === 0) return part;
    const quantity = parseQuantity(part, resolveIngredient);
    if (typeof quantity !== 'string') return quantity;
    markupFindings.push(`{${part}}: ${quantity}.`);
    return part;
  });
  const quantities = segments.filter((segment) => typeof segment !== 'string');
  const prose = text.replace(QUANTITY_PATTERN, '§');
  if (/[{}<>|~]/.test(prose)) markupFindings.push('remove the stray { } < > | or ~ outside the amounts.');
  return { ...step, text, quantities, prose, segments, markupFindings };
}
