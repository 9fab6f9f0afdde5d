import path from 'node:path';
import { z } from 'zod';
import type { Unit } from '@/domain/recipe/units';
import { calculateMedian } from '@/domain/statistics';
import type { IngredientRow } from '@/server/pricing/ingredientTable';
import { convertToGrams, FLUID_OUNCES_PER_CUP } from '@/server/pricing/unitConversion';
import type { GetInflationFactor } from './inflation';
import { readCsv } from './readCsv';

export interface PriceObservation {
  /** Price of `row.packageGrams` at the latest CPI. */
  packagePrice: number;
  date: string;
  /** The listings behind a shelf median, for checking that a query matches only its own food. */
  listings?: string[];
}

export type FindPrice = (row: IngredientRow, query: string) => PriceObservation;

const MIN_SHELF_PRODUCT_COUNT = 3;
/** Bulk and single-serving sizes have other unit prices, so a product must be within this ratio of the package. */
const MAX_SIZE_RATIO = 2.05;
/** A listing priced by the pound has the size "1 lb" whatever its package weighs, so MAX_SIZE_RATIO does not apply. */
const PER_POUND_PATTERN = /per lb$/i;
const SPECIALTY_PRODUCT_PATTERN =
  /organic|(gluten|sugar|fat|dairy).free|no sugar|zero sugar|vegan|plant.based|daiya|keto\b/i;

const MEASURES_BY_NAME: Record<string, [amount: number, unit: Unit]> = {
  lb: [1, 'lb'],
  pound: [1, 'lb'],
  oz: [1, 'oz'],
  'fl oz': [1 / FLUID_OUNCES_PER_CUP, 'cup'],
  pint: [2, 'cup'],
  gal: [16, 'cup'],
  '1/2 gal': [8, 'cup'],
  liter: [4.227, 'cup'],
  liters: [4.227, 'cup'],
  ct: [1, 'each'],
  doz: [12, 'each'],
};

/** Converts a source's size, such as "lb" or "12 fl oz", to grams of `row`. Returns null for any other size. */
function convertSizeToGrams(row: IngredientRow, size: string): number | null {
  const [, count = '1', measureName = ''] = /^(?:([\d.]+) )?(.+?)(?: \(.*)?$/.exec(size) ?? [];
  const measure = MEASURES_BY_NAME[measureName];
  return measure ? convertToGrams(row, Number(count) * measure[0], measure[1]) : null;
}

function scaleToPackage(row: IngredientRow, price: number, size: string): number {
  const grams = convertSizeToGrams(row, size);
  if (!grams) throw new Error(`Cannot convert size "${size}" to grams of ${row.id}`);
  return (price * row.packageGrams) / grams;
}

export function loadBlsPrices(priceDirectory: string): FindPrice {
  const allSeries = readCsv(path.join(priceDirectory, 'bls-average-prices.csv'), {
    item: z.string(),
    unit: z.string(),
    area: z.string(),
    period: z.string(),
    mean_12_month_usd: z.coerce.number(),
  });
  return (row, query) => {
    const series = allSeries.find(({ item, area }) => item === query && area === 'US');
    if (!series?.mean_12_month_usd)
      throw new Error(`No current national BLS series "${query}" for ${row.id}`);
    return { packagePrice: scaleToPackage(row, series.mean_12_month_usd, series.unit), date: series.period };
  };
}

export function loadUsdaPrices(priceDirectory: string, getInflationFactor: GetInflationFactor): FindPrice {
  const records = readCsv(path.join(priceDirectory, 'usda-produce-prices.csv'), {
    item: z.string(),
    form: z.string(),
    unit: z.string(),
    year: z.string(),
    price_usd: z.coerce.number(),
  });
  return (row, query) => {
    const record = records.find(({ item, form }) => `${item} / ${form}` === query);
    if (!record) throw new Error(`No USDA price "${query}" for ${row.id}`);
    const price = record.price_usd * getInflationFactor(record.year);
    return { packagePrice: scaleToPackage(row, price, record.unit), date: record.year };
  };
}

/** The returned prices are medians at the discounters, before the supermarket factor. */
export function loadShelfPrices(priceDirectory: string, getInflationFactor: GetInflationFactor): FindPrice {
  const products = readCsv(path.join(priceDirectory, 'retail-shelf-prices.csv'), {
    store: z.string(),
    product: z.string(),
    size: z.string(),
    date: z.string().transform((date) => date.slice(0, 'YYYY-MM'.length)),
    price_usd: z.coerce.number(),
  }).filter(
    ({ store, product }) => ['Walmart', 'Aldi'].includes(store) && !SPECIALTY_PRODUCT_PATTERN.test(product),
  );

  return (row, query) => {
    const [includedPattern, excludedPattern] = query.split(' -').map((source) => new RegExp(source, 'i'));
    const matches = products.filter(({ product, size }) => {
      if (!includedPattern?.test(product) || excludedPattern?.test(product)) return false;
      if (size === '1 lb' && PER_POUND_PATTERN.test(product)) return true;
      const sizeRatio = (convertSizeToGrams(row, size) ?? 0) / row.packageGrams;
      return sizeRatio >= 1 / MAX_SIZE_RATIO && sizeRatio <= MAX_SIZE_RATIO;
    });
    if (matches.length < MIN_SHELF_PRODUCT_COUNT) {
      throw new Error(
        `Shelf query for ${row.id} needs ${MIN_SHELF_PRODUCT_COUNT} products, matched ${matches.length}`,
      );
    }
    return {
      packagePrice: calculateMedian(
        matches.map(({ price_usd, date, size }) =>
          scaleToPackage(row, price_usd * getInflationFactor(date), size),
        ),
      ),
      date: matches.map(({ date }) => date).reduce((latest, date) => (date > latest ? date : latest)),
      listings: matches.map(({ product, size, price_usd }) => `${product} | ${size} | $${price_usd}`),
    };
  };
}
