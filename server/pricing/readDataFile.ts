import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { z } from 'zod';

/** Reads the YAML file at `filePath`. Throws an error that names the file and each invalid field. */
export function readDataFile<Schema extends z.ZodType>(filePath: string, schema: Schema): z.output<Schema> {
  try {
    return schema.parse(parse(readFileSync(filePath, 'utf8')));
  } catch (error) {
    const details = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Invalid data file ${filePath}:\n${details}`);
  }
}
