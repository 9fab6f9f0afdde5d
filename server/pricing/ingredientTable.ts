import { readdirSync } from 'node:fs';
import path from 'node:path';
import { DATA_DIRECTORY } from '../dataDirectory';
import { ingredientFileSchema } from './ingredientFileSchema';
import { createNameLookup } from './ingredientNameIndex';
import type { IngredientRow } from './ingredientRow';
import { readDataFile } from './readDataFile';

export { INGREDIENT_CATEGORIES, type IngredientCategory, type IngredientRow } from './ingredientRow';

export interface IngredientTable {
  rows: readonly IngredientRow[];
  getById(id: string): IngredientRow | undefined;
  /** Ignores case, accents, plurals, preparation words and notes. Returns undefined for any other difference. */
  findByName(name: string): IngredientRow | undefined;
}

const INGREDIENT_DIRECTORY = path.join(DATA_DIRECTORY, 'ingredients');

export const listIngredientFiles = (): string[] =>
  readdirSync(INGREDIENT_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.yaml'))
    .sort()
    .map((fileName) => path.join(INGREDIENT_DIRECTORY, fileName));

export function createIngredientTable(rows: readonly IngredientRow[]): IngredientTable {
  const rowsById = new Map<string, IngredientRow>();
  for (const row of rows) {
    if (rowsById.has(row.id)) throw new Error(`Duplicate ingredient id "${row.id}"`);
    rowsById.set(row.id, row);
  }
  return { rows, getById: (id) => rowsById.get(id), findByName: createNameLookup(rows) };
}

let cachedTable: IngredientTable | undefined;

export function loadIngredientTable(): IngredientTable {
  cachedTable ??= createIngredientTable(
    listIngredientFiles().flatMap((filePath) => readDataFile(filePath, ingredientFileSchema)),
  );
  return cachedTable;
}
