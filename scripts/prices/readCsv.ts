import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

/** Reads the CSV file at `filePath` and validates the columns that `shape` names. */
export const readCsv = <Shape extends z.ZodRawShape>(filePath: string, shape: Shape) =>
  z.array(z.object(shape)).parse(parse(readFileSync(filePath), { columns: true }));
