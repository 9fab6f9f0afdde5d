// Usage: npm run -s parse-order -- FILE...
// Prints one JSON line per screenshot or .txt file.
import { readFile } from 'node:fs/promises';
import { createNodeTextRecognizer } from '@/dev/recognition/nodeTextRecognizer';
import { parseOrder, parseOrderText } from '@/domain/order/parseOrder';
import type { ParsedOrder } from '@/domain/order/types';

const recognizer = createNodeTextRecognizer();

async function parseFile(file: string): Promise<ParsedOrder> {
  if (!/\.txt$/i.test(file)) return parseOrder(await recognizer.recognizeText(file));
  return parseOrderText(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file)));
}

async function printOrders(files: readonly string[]): Promise<void> {
  if (files.length === 0) {
    console.error('Usage: parse-order FILE...\nEach FILE is an image or a UTF-8 .txt file.');
    process.exitCode = 2;
  }
  for (const file of files) {
    try {
      const { restaurant, items, subtotalCents, totalCents, currency } = await parseFile(file);
      const printedItems = items.map(({ name, quantity, lineTotalCents }) => ({
        name,
        quantity,
        lineTotalCents,
      }));
      console.log(
        JSON.stringify({ file, restaurant, items: printedItems, subtotalCents, totalCents, currency }),
      );
    } catch (error) {
      console.error(`${file}: ${error instanceof Error ? error.message : String(error)}`);
      process.exitCode = 1;
    }
  }
  await recognizer.terminate();
}

void printOrders(process.argv.slice(2));
