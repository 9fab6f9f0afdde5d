import { estimateTextWidth } from '@/domain/order/parsing/fontMetrics';
import type { ParsedOrder, TextLine } from '@/domain/order/types';

/** A negative `x` is the right edge of right-aligned text. */
type Cell = [text: string, x: number, fontSize?: number];
type Row = [top: number, ...cells: Cell[]];

/** Builds lines in ML Kit's shape: one per cell, with a frame that is taller than its ink. */
export const createLines = (...rows: Row[]): TextLine[] =>
  rows.flatMap(([top, ...cells]) =>
    cells.map(([text, x, fontSize = 16]) => {
      const width = estimateTextWidth(text) * fontSize;
      return { text, frame: { left: x < 0 ? -x - width : x, top, width, height: 1.15 * fontSize } };
    }),
  );

export const createPricedRow = (top: number, label: string, amount: string, left = 20): Row => [
  top,
  [label, left],
  [amount, -370],
];

export const summarizeItems = ({ items }: ParsedOrder) =>
  items.map(({ quantity, name, lineTotalCents, modifiers }) => [
    quantity,
    name,
    lineTotalCents,
    ...modifiers,
  ]);

export const RECEIPT_LINES = createLines(
  [10, ['7:58', 20], ['5G 82%', -370]],
  [50, ['Order Complete', 20, 26]],
  [90, ['Tuesday, Dec 15 at 7:42 PM', 20, 13]],
  [130, ['Thai Basil Kitchen', 70, 18]],
  [155, ['3 items', 70, 13]],
  [200, ['1 ×', 20], ['Pad Thai', 60], ['$18.40', -370]],
  [222, ['Shrimp · Medium spicy', 60, 13]],
  [265, ['2 ×', 20], ['Crying Tiger Steak with Sticky', 60], ['$22.00', -370]],
  [286, ['Rice and Jaew Sauce', 60]],
  [308, ['Extra sauce $1.00', 60, 13]],
  createPricedRow(360, 'Subtotal', '$40.40'),
  [390, ['Delivery Fee', 20], ['$2.99 $0.00', -370]],
  createPricedRow(420, 'Fees & Estimated Tax', '$9.52'),
  createPricedRow(450, 'Promotion', '-$2.00'),
  createPricedRow(480, 'Driver Tip', '$5.00'),
  createPricedRow(510, 'Total', '$52.92'),
  createPricedRow(570, 'Visa ....4242', '$52.92'),
);

export const CART_LINES = createLines(
  [50, ['Your cart from', 20, 13]],
  [72, ['Forno Piccolo', 20, 22]],
  [130, ['14" Pepperoni Pizza', 90], ['-', 290], ['2', 320], ['+', 350]],
  [152, ['Thin crust', 90, 13]],
  [172, ['$39.00', 90]],
  [220, ['3 Cheese Calzone', 90], ['- 1 +', 300]],
  [243, ['$12.00', 90]],
  [300, ['Complement your cart', 20, 19]],
  [400, ['Brownie', 20], ['Side Salad', 150]],
  [422, ['$3.50', 20], ['$4.25', 150]],
  [500, ['Continue', 160]],
);
