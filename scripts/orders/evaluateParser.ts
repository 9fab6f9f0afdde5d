// Usage: evaluateParser.ts DIRECTORY
// Counts the exact results on a directory that generateScreenshots.ts wrote. It names no failing file,
// so it is safe to run on the held-out set.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createNodeTextRecognizer } from '@/dev/recognition/nodeTextRecognizer';
import { parseTypedAmountCents } from '@/domain/money';
import { parseOrder } from '@/domain/order/parseOrder';
import { groupLinesIntoRows } from '@/domain/order/parsing/rowGrouping';
import type { ParsedItem, ParsedOrder, TextLine } from '@/domain/order/types';
import { normalizeText } from '@/domain/text';

type Label = Pick<ParsedOrder, 'restaurant' | 'subtotalCents' | 'totalCents'> & {
  items: Pick<ParsedItem, 'name' | 'lineTotalCents'>[];
};

const normalizeName = (name: string | null) => normalizeText(name ?? '').replace(/ /g, '');

function isExact(actual: Label, expected: Label): boolean {
  const serializeLabel = ({ restaurant, items, subtotalCents, totalCents }: Label) =>
    JSON.stringify([
      normalizeName(restaurant),
      items.map((item) => [normalizeName(item.name), item.lineTotalCents]),
      subtotalCents,
      totalCents,
    ]);
  return serializeLabel(actual) === serializeLabel(expected);
}

/** The baseline: any text followed by a price is an item, and the amount after "Total" is the total. */
function applyMinimalRule(lines: readonly TextLine[]): Pick<Label, 'items' | 'totalCents'> {
  const text = groupLinesIntoRows(lines)
    .map((row) => row.map((line) => line.text).join(' '))
    .join('\n');
  const entries = Array.from(
    text.matchAll(/^(?:\d+ ?[x×]? )?(.+?)\s[$£€]([\d,]+\.\d\d)$/gm),
    ([, name = '', amount = '']) => ({
      name,
      lineTotalCents: parseTypedAmountCents(amount),
    }),
  );
  return {
    items: entries.filter(({ name }) => !/total/i.test(name)),
    totalCents: entries.find(({ name }) => /^total\b/i.test(name))?.lineTotalCents ?? null,
  };
}

async function evaluateParser(directory: string | undefined): Promise<void> {
  if (!directory) throw new Error('DIRECTORY is required');
  const fileNames = readdirSync(directory).filter((name) => name.endsWith('.png'));
  const recognizer = createNodeTextRecognizer();
  const exactCounts = { recognizedText: 0, errorFreeText: 0, minimalRule: 0 };
  for (const fileName of fileNames) {
    const readJson = (suffix: string): unknown =>
      JSON.parse(readFileSync(join(directory, fileName.replace(/png$/, suffix)), 'utf8'));
    const expected = readJson('expected.json') as Label;
    const errorFreeLines = readJson('lines.json') as TextLine[];
    const recognizedLines = await recognizer.recognizeText(join(directory, fileName));
    exactCounts.recognizedText += Number(isExact(parseOrder(recognizedLines), expected));
    exactCounts.errorFreeText += Number(isExact(parseOrder(errorFreeLines), expected));
    // The baseline reads no restaurant or subtotal, so it is given both.
    exactCounts.minimalRule += Number(
      isExact({ ...expected, ...applyMinimalRule(errorFreeLines) }, expected),
    );
  }
  await recognizer.terminate();
  console.log(JSON.stringify({ screenshotCount: fileNames.length, exactCounts }));
}

void evaluateParser(process.argv[2]);
