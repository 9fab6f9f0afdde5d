/**
 * Rewrites the price, source and date of every ingredient that has a query, and prints the shelf listings of each ID.
 * Usage: derivePrices.ts PRICE_DIRECTORY [ID…]
 */
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';
import { parseDocument } from 'yaml';
import { z } from 'zod';
import { toCents, toDollars } from '@/domain/money';
import { calculateMedian } from '@/domain/statistics';
import {
  listIngredientFiles,
  loadIngredientTable,
  type IngredientRow,
} from '@/server/pricing/ingredientTable';
import { readDataFile } from '@/server/pricing/readDataFile';
import { loadInflationFactors } from './inflation';
import {
  loadBlsPrices,
  loadShelfPrices,
  loadUsdaPrices,
  type FindPrice,
  type PriceObservation,
} from './priceSources';

type DerivedPrice = PriceObservation & Pick<IngredientRow, 'id' | 'priceSource'>;

const queriesSchema = z.record(z.string(), z.string());

function runQueries(
  queries: Record<string, string>,
  priceSource: DerivedPrice['priceSource'],
  findPrice: FindPrice,
): DerivedPrice[] {
  return Object.entries(queries).map(([id, query]) => {
    const row = loadIngredientTable().getById(id);
    if (!row) throw new Error(`The ${priceSource} query "${query}" has the unknown ingredient id ${id}`);
    return { id, priceSource, ...findPrice(row, query) };
  });
}

function derivePrices(priceDirectory: string, printedIds: string[]): DerivedPrice[] {
  const queries = readDataFile(
    path.join(__dirname, 'priceQueries.yaml'),
    z.strictObject({ bls: queriesSchema, usda: queriesSchema }),
  );
  const shelfQueries = readDataFile(path.join(__dirname, 'shelfQueries.yaml'), queriesSchema);
  const getInflationFactor = loadInflationFactors(path.join(priceDirectory, 'cpi-food-at-home.csv'));
  const blsPrices = runQueries(queries.bls, 'bls', loadBlsPrices(priceDirectory));
  const usdaPrices = runQueries(queries.usda, 'usda', loadUsdaPrices(priceDirectory, getInflationFactor));
  const discounterPrices = runQueries(
    shelfQueries,
    'shelf',
    loadShelfPrices(priceDirectory, getInflationFactor),
  );
  for (const { id, listings = [] } of discounterPrices)
    if (printedIds.includes(id)) console.log([id, ...listings].join('\n  '));

  const blsPricesById = new Map(blsPrices.map(({ id, packagePrice }) => [id, packagePrice]));
  const priceRatios = discounterPrices.flatMap(({ id, packagePrice }) => {
    const blsPrice = blsPricesById.get(id);
    return blsPrice ? blsPrice / packagePrice : [];
  });
  const supermarketFactor = calculateMedian(priceRatios);
  const shelfPrices = discounterPrices
    .filter(({ id }) => !blsPricesById.has(id))
    .map((price) => ({ ...price, packagePrice: price.packagePrice * supermarketFactor }));

  console.log(
    `Supermarket factor: ${supermarketFactor.toFixed(3)}, the median of ${priceRatios.length} foods`,
  );
  console.log(`Rows: ${blsPrices.length} bls, ${usdaPrices.length} usda, ${shelfPrices.length} shelf`);
  return [...blsPrices, ...usdaPrices, ...shelfPrices];
}

async function writePrices(filePath: string, prices: DerivedPrice[]): Promise<void> {
  const yamlDocument = parseDocument(readFileSync(filePath, 'utf8'));
  const filePrices = prices.filter(({ id }) => yamlDocument.hasIn(['ingredients', id]));
  if (filePrices.length === 0) return;
  for (const { id, packagePrice, priceSource, date } of filePrices) {
    const fields = { price: toDollars(toCents(packagePrice)), source: priceSource, date };
    for (const [key, value] of Object.entries(fields))
      yamlDocument.setIn(['ingredients', id, 'package', key], value);
  }
  const prettierOptions = { ...(await resolveConfig(filePath)), filepath: filePath };
  writeFileSync(filePath, await format(yamlDocument.toString({ lineWidth: 0 }), prettierOptions));
}

const [priceDirectory, ...printedIds] = process.argv.slice(2);
if (!priceDirectory) {
  console.error('Usage: derivePrices.ts PRICE_DIRECTORY [ID…]');
  process.exit(2);
}
const prices = derivePrices(priceDirectory, printedIds);
for (const filePath of listIngredientFiles()) void writePrices(filePath, prices);
