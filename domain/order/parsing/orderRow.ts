import type { TextFrame } from '../types';
import type { Amount } from './amounts';
import type { FontMetrics } from './fontMetrics';

export type RowRole =
  /** A name, a modifier, or a price without a label. */
  | 'content'
  | 'subtotal'
  | 'total'
  /** A fee, tax, tip or discount. */
  | 'charge'
  | 'payment'
  | 'upsellHeading'
  /** A title, date, button, banner or selector. */
  | 'interface'
  | 'personal';

export interface Price extends Amount {
  frame: TextFrame;
  fontSize: number;
  /** True when the price directly follows the label, as a modifier's does, and is in no column. */
  isInline: boolean;
}

/** One visual row of the screen, split into quantity, label and price. */
export interface OrderRow {
  role: RowRole;
  /** Every cell of the row. */
  text: string;
  /** The main text, without quantity, price, buttons and icon debris. Can be empty. */
  label: string;
  normalizedLabel: string;
  /** The label's frame, or the price's without a label. */
  frame: TextFrame;
  font: FontMetrics;
  /** Where the row starts, including a quantity or bullet before the label. */
  left: number;
  /** Where the next cell after the label starts. */
  rightLimit: number | null;
  isBulleted: boolean;
  quantity: number | null;
  hasLeadingQuantity: boolean;
  price: Price | null;
  /** True for several prices side by side, as in a carousel or a tip selector. */
  isPriceList: boolean;
}

export type PricedRow = OrderRow & { price: Price };

export const isPriced = (row: OrderRow): row is PricedRow => row.price !== null;

/** Returns whether the row starts like "2× Pad Thai", which only an ordered item does. */
export const hasMultiplier = (row: OrderRow): boolean =>
  row.hasLeadingQuantity && /^\d+ ?[x×]/i.test(row.text);

/** Returns the distance between two baselines, in em. */
export const measureLinePitch = (upper: OrderRow, lower: OrderRow): number =>
  (lower.font.baseline - upper.font.baseline) / Math.max(upper.font.size, lower.font.size);

/** Returns how far the label of `row` starts to the right of the label of `reference`, in em. */
export const measureIndent = (reference: OrderRow, row: OrderRow): number =>
  (row.frame.left - reference.frame.left) / reference.font.size;
