import path from 'node:path';
import { z } from 'zod';
import { DATA_DIRECTORY } from '../dataDirectory';
import { readDataFile } from './readDataFile';

interface PriceRegion {
  /** State or territory name. Null when national prices apply. */
  name: string | null;
  factor: number;
}

const NATIONAL_REGION: PriceRegion = { name: null, factor: 1 };

const regionFileSchema = z.record(
  z.string(),
  z.strictObject({
    factor: z.number().positive(),
    zips: z.array(z.string().regex(/^(\d{3}(-\d{3})?|\d{5})$/)),
  }),
);

/** Expands "010-012" to "010", "011" and "012". Any other entry is returned unchanged. */
function expandPrefixRange(range: string): string[] {
  const [first = 0, last] = range.split('-').map(Number);
  if (last === undefined) return [range];
  return Array.from({ length: last - first + 1 }, (_, offset) => String(first + offset).padStart(3, '0'));
}

function loadRegions(): Map<string, PriceRegion> {
  const regions = readDataFile(path.join(DATA_DIRECTORY, 'regions.yaml'), regionFileSchema);
  return new Map(
    Object.entries(regions).flatMap(([name, { factor, zips }]) =>
      zips.flatMap(expandPrefixRange).map((prefix) => [prefix, { name, factor }] as const),
    ),
  );
}

let regionsByPrefix: Map<string, PriceRegion> | undefined;

/** Returns the region of a five-digit `zip`. An unassigned or military prefix has national prices. */
export function getPriceRegion(zip: string): PriceRegion {
  regionsByPrefix ??= loadRegions();
  return regionsByPrefix.get(zip.slice(0, 5)) ?? regionsByPrefix.get(zip.slice(0, 3)) ?? NATIONAL_REGION;
}
