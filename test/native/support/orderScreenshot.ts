import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';

export const PNG_BYTES = readFileSync(path.join(__dirname, '../../../dev/public/samples/pad-thai.png'));

const ORDER_ROWS = [
  ['Order from Thai Basil'],
  ['1 Pad Thai', '$18.40'],
  ['Subtotal', '$18.40'],
  ['Delivery Fee', '$1.99'],
  ['Tax', '$1.71'],
  ['Tip', '$2.00'],
  ['Total', '$24.10'],
];

function createBlock(text, rowIndex, columnIndex) {
  // iOS reports fractional coordinates, and Android integers.
  const top = 300 + rowIndex * 120 + columnIndex * (Platform.OS === 'ios' ? 2.5 : 3);
  const width = text.length * 22;
  const left = columnIndex === 0 ? 48 : 1120 - width;
  const frame = { left, top, width, height: 40 };
  const recognizedLanguages = [{ languageCode: 'en' }];
  const line = {
    text,
    frame,
    recognizedLanguages,
    elements: text.split(' ').map((word) => ({ text: word })),
  };
  return { text, frame, recognizedLanguages, lines: [line] };
}

/** ML Kit's blocks for a $24.10 order of Pad Thai: every label, then every amount. */
export const ORDER_BLOCKS = [0, 1].flatMap((columnIndex) =>
  ORDER_ROWS.flatMap((row, rowIndex) =>
    row[columnIndex] ? [createBlock(row[columnIndex], rowIndex, columnIndex)] : [],
  ),
);

export const createRecognitionResult = (blocks = ORDER_BLOCKS) => ({
  text: blocks.map(({ text }) => text).join('\n'),
  blocks,
});
