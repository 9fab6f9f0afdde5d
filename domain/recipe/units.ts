export const OUNCES_PER_UNIT = { oz: 1, lb: 16 } as const;
export const TEASPOONS_PER_UNIT = { tsp: 1, tbsp: 3, cup: 48 } as const;

export const UNITS = [
  'oz',
  'lb',
  'tsp',
  'tbsp',
  'cup',
  'each',
  'clove',
  'slice',
  'stalk',
  'sprig',
  'leaf',
  'sheet',
  'head',
  'bunch',
] as const;

export type Unit = (typeof UNITS)[number];
export type WeightUnit = keyof typeof OUNCES_PER_UNIT;
export type VolumeUnit = keyof typeof TEASPOONS_PER_UNIT;

export const isWeightUnit = (unit: Unit): unit is WeightUnit => unit in OUNCES_PER_UNIT;
export const isVolumeUnit = (unit: Unit): unit is VolumeUnit => unit in TEASPOONS_PER_UNIT;
