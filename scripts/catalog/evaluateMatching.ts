import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { normalizeText } from '@/domain/text';
import { loadCatalog } from '@/server/recipes/catalog/loadCatalog';

const USAGE = 'Usage: evaluateMatching.ts MENU_ITEMS_CSV [SEED]';
const TOP_NAME_COUNT = 100;
const SAMPLE_SIZE = 200;

const DRINK_OR_DESSERT_PATTERN =
  /\b(?:coffee|tea|soda|juice|lemonade|shake|(?<!crab )cake|cheesecake|tiramisu|flan|baklava|churros?|pie|brownie|cookies?|pudding|cobbler|ice cream|banana split|donuts?|tres leches|cinnamon roll)\b/;
const PLAIN_SIDE_PATTERN =
  /^(?:(?:white |brown |steamed )?rice|chips|edamame|corn|beans|green beans|toast|tortillas)$/;

const menuItemsSchema = z.array(z.object({ restaurant: z.string(), name: z.string() }));

const [csvPath, seed = '1'] = process.argv.slice(2);
if (!csvPath) throw new Error(USAGE);
const menuItems = menuItemsSchema.parse(parse(readFileSync(csvPath), { columns: true, bom: true }));
const { matcher } = loadCatalog();

const menusByKey = new Map<string, { name: string; restaurants: Set<string> }>();
for (const { restaurant, name } of menuItems) {
  const menus = menusByKey.get(normalizeText(name)) ?? { name, restaurants: new Set() };
  menus.restaurants.add(restaurant);
  menusByKey.set(normalizeText(name), menus);
}
const results = [...menusByKey]
  .map(([key, { name, restaurants }]) => ({
    name,
    menuCount: restaurants.size,
    isExcluded: DRINK_OR_DESSERT_PATTERN.test(key) || PLAIN_SIDE_PATTERN.test(key),
    variant: matcher.findVariant(name),
    sampleKey: createHash('sha256').update(`${seed}:${key}`).digest('hex'),
  }))
  .sort((left, right) => right.menuCount - left.menuCount || left.name.localeCompare(right.name));

const topResults = results.filter(({ isExcluded }) => !isExcluded).slice(0, TOP_NAME_COUNT);
const minMenuCount = topResults.at(-1)?.menuCount ?? 0;
const unresolvedResults = topResults.filter(({ variant }) => !variant);
const matches = results.filter(({ variant }) => variant);
const joinNames = (items: typeof results) => items.map(({ name }) => name).join('; ');

console.log(`Sample of matches, seed ${seed}:`);
for (const { name, variant } of matches
  .sort((left, right) => left.sampleKey.localeCompare(right.sampleKey))
  .slice(0, SAMPLE_SIZE)) {
  console.log(`  ${name} → ${variant?.title}`);
}
console.log(
  `\nResolved ${topResults.length - unresolvedResults.length} of the ${topResults.length} names on most menus.`,
);
console.log(`Unresolved: ${joinNames(unresolvedResults)}`);
console.log(
  `Excluded: ${joinNames(results.filter((result) => result.isExcluded && result.menuCount >= minMenuCount))}`,
);
console.log(`Resolved ${matches.length} of all ${results.length} distinct names.`);
