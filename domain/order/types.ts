export interface TextFrame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** One recognized line of text, with its frame in image coordinates. */
export interface TextLine {
  text: string;
  frame: TextFrame;
}

export const CURRENCY_SYMBOLS = { USD: '$', GBP: '£', EUR: '€', INR: '₹' } as const;
export type Currency = keyof typeof CURRENCY_SYMBOLS;

export interface ParsedItem {
  /** As printed, without the quantity. */
  name: string;
  quantity: number;
  /** Null when the screen shows the item without a price. */
  lineTotalCents: number | null;
  modifiers: string[];
  /** True when the name or price was repaired and the order's arithmetic does not confirm it. */
  isUncertain: boolean;
}

export interface ParsedOrder {
  restaurant: string | null;
  items: ParsedItem[];
  subtotalCents: number | null;
  totalCents: number | null;
  currency: Currency;
  uncertainFields: ('restaurant' | 'subtotal' | 'total')[];
}
