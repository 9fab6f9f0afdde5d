import { formatAmountWithName, type Quantity } from './amounts';
import { UNITS, type Unit } from './units';

/**
 * A step template is text with `{amount|unit|name}` placeholders at base servings, for example
 * "Boil {1.5|cup|water} and add {2|each|egg}." Only placeholders scale; times and temperatures are text.
 */
const PLACEHOLDER_PATTERN = new RegExp(`\\{(\\d+(?:\\.\\d+)?)\\|(${UNITS.join('|')})\\|([^{}|]+)\\}`, 'g');

export interface StepSegment {
  text: string;
  isQuantity: boolean;
}

export const formatPlaceholder = ({ amount, unit, name }: Quantity): string =>
  `{${Number(amount.toFixed(4))}|${unit}|${name.replace(/[{}|]/g, '')}}`;

export function renderStepSegments(template: string, scaleFactor: number): StepSegment[] {
  const segments: StepSegment[] = [];
  let textOffset = 0;
  for (const match of template.matchAll(PLACEHOLDER_PATTERN)) {
    const [placeholder, amount, unit, name = ''] = match;
    segments.push(
      { text: template.slice(textOffset, match.index), isQuantity: false },
      {
        text: formatAmountWithName({ amount: Number(amount) * scaleFactor, unit: unit as Unit, name }),
        isQuantity: true,
      },
    );
    textOffset = match.index + placeholder.length;
  }
  segments.push({ text: template.slice(textOffset), isQuantity: false });
  return segments.filter((segment) => segment.text !== '');
}

export const renderStepText = (template: string, scaleFactor = 1): string =>
  renderStepSegments(template, scaleFactor)
    .map((segment) => segment.text)
    .join('');
