import { createHash } from 'node:crypto';
import { parseArgs } from 'node:util';
import { selectGroceryLocations } from '@/server/grocery/groceryLocations';
import { createIngredientMatcher } from '@/server/grocery/matching/ingredientMatcher';
import { parsePackageSize } from '@/server/grocery/matching/packageSize';
import { createProductSearch } from '@/dev/kroger/productSearch';
import { readSamples, type SamplePair } from './readSamples';

/** A fixed split, so that a rule change made from one half can be measured on the other. */
const getSplit = (name: string) =>
  createHash('sha256').update(name).digest().readUInt8(0) % 2 === 0 ? 'development' : 'held-out';

/** Treats all recorded products as one store, and compares each match with the recorded selection. */
async function evaluateMatching(sampleDirectory: string, shouldListResults: boolean): Promise<void> {
  const { ingredientPairs, termPairs, locations } = readSamples(sampleDirectory);
  // The later record wins, and `ingredientPairs` has the complete categories.
  const productsById = new Map(
    [...termPairs, ...ingredientPairs].map(({ product }) => [product.productId, product]),
  );
  const searchProducts = createProductSearch([...productsById.values()]);
  const matchIngredients = createIngredientMatcher(async (term) => searchProducts(term));

  async function evaluatePair({ name, product }: SamplePair) {
    const [match] = await matchIngredients({
      storeLocationId: '00000000',
      ingredients: [{ ingredientId: name, name }],
    });
    if (match?.status !== 'matched') return { outcome: 'notFound', matchedName: '' };
    const rank = [match, ...match.alternatives].findIndex(
      ({ storeProductId }) => storeProductId === product.productId,
    );
    return { outcome: rank === 0 ? 'same' : rank > 0 ? 'alternative' : 'different', matchedName: match.name };
  }

  const countsByGroup: Record<string, Record<string, number>> = {};
  for (const [sampleName, pairs] of Object.entries({ ingredients: ingredientPairs, terms: termPairs })) {
    for (const pair of pairs) {
      const { outcome, matchedName } = await evaluatePair(pair);
      const group = `${sampleName} ${getSplit(pair.name)}`;
      const counts = (countsByGroup[group] ??= {});
      for (const key of ['total', outcome]) counts[key] = (counts[key] ?? 0) + 1;
      if (shouldListResults)
        console.log([group, outcome, pair.name, matchedName, pair.product.description].join('\t'));
    }
  }
  console.table(countsByGroup, ['total', 'same', 'alternative', 'different', 'notFound']);

  const sizes = [...new Set(ingredientPairs.map(({ product }) => product.size))];
  const parsedSizes = sizes.filter((size) => Object.keys(parsePackageSize(size)).length > 0);
  console.log(`Size strings parsed: ${parsedSizes.length} of ${sizes.length}`);
  const excludedLocations = locations.filter(
    (location) => selectGroceryLocations([location], '').length === 0,
  );
  console.log(`Locations excluded: ${excludedLocations.length} of ${locations.length}`);
  if (shouldListResults) for (const { name } of excludedLocations) console.log(`  ${name}`);
}

const { values, positionals } = parseArgs({
  options: { list: { type: 'boolean', default: false } },
  allowPositionals: true,
});
if (positionals[0]) {
  void evaluateMatching(positionals[0], values.list);
} else {
  console.error('Usage: evaluateMatching.ts SAMPLE_DIRECTORY [--list]');
  process.exitCode = 1;
}
