import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import {
  productListSchema,
  type KrogerLocation,
  type KrogerProduct,
} from '@/server/grocery/kroger/krogerSchemas';

/** A name and the product that the recording's author selected for it. Some selections are wrong. */
export interface SamplePair {
  name: string;
  product: KrogerProduct;
}

const readCsvFile = <Column extends string>(directory: string, fileName: string): Record<Column, string>[] =>
  parse(readFileSync(path.join(directory, fileName)), { columns: true });

const createPairs = (name: string, productJson: object): SamplePair[] =>
  productListSchema.parse({ data: [productJson] }).map((product) => ({ name, product }));

/** Reads third-party recordings of Kroger's API. Their products have no brand, and some only a URL slug as name. */
export function readSamples(directory: string) {
  const ingredientPairs = readCsvFile<
    'ingredient' | 'upc' | 'product_slug' | 'size' | 'regular_price' | 'categories'
  >(directory, 'ingredient-products-2024.csv').flatMap((row) =>
    createPairs(row.ingredient, {
      productId: row.upc,
      description: row.product_slug.replaceAll('-', ' '),
      categories: row.categories.split(/, ?(?! ?(?:Sauces|Grain))/),
      items: [{ size: row.size, price: { regular: Number(row.regular_price) } }],
    }),
  );
  const termPairs = readCsvFile<'term' | 'product_id' | 'description' | 'first_category'>(
    directory,
    'term-matches-2026.csv',
  ).flatMap((row) =>
    createPairs(row.term, {
      productId: row.product_id,
      description: row.description,
      categories: [row.first_category],
    }),
  );
  const locations = readCsvFile<'location_id' | 'chain' | 'name' | 'city' | 'state' | 'zip_code'>(
    directory,
    'locations-subset-2026.csv',
  ).map(({ location_id: locationId, chain, name, city, state, zip_code: zipCode }): KrogerLocation => ({
    locationId,
    chain,
    name,
    address: { addressLine1: '', city, state, zipCode },
    departments: [],
  }));
  return { ingredientPairs, termPairs, locations };
}
