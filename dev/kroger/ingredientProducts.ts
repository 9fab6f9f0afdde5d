import { createHash } from 'node:crypto';
import pluralize from 'pluralize';
import { toDollars } from '@/domain/money';
import { capitalizeFirstLetter } from '@/domain/text';
import type { IngredientCategory, IngredientRow } from '@/server/pricing/ingredientTable';
import { FLUID_OUNCES_PER_CUP, GRAMS_PER_OUNCE, GRAMS_PER_POUND } from '@/server/pricing/unitConversion';
import type { FakeProduct } from './productJson';

export type ProductDraft = Omit<FakeProduct, 'upc'>;

const STORE_BRAND = 'Fairview';
/** The department and invented name brand of each ingredient category. */
const DEPARTMENTS: [name: string, brand: string, categories: IngredientCategory[]][] = [
  ['Produce', 'Sunhollow', ['produce', 'herb', 'tofu']],
  ['Meat & Seafood', 'Tallgrass', ['poultry', 'beef', 'pork', 'lamb', 'seafood']],
  ['Deli', 'Brandt & Sons', ['deli']],
  ['Dairy', 'Cloverbrook', ['dairy', 'cheese']],
  ['Pasta, Sauces, Grain', 'Millrace', ['grain']],
  ['Bakery', 'Hearthwell', ['bakery']],
  ['Canned & Packaged', 'Orchard Lane', ['canned', 'dried', 'prepared']],
  ['Condiment & Sauces', 'Copper Ladle', ['condiment', 'sauce']],
  ['Baking Goods', 'Larkfield', ['nut', 'oil', 'baking', 'spice', 'mix']],
  ['Beverages', 'Brightwell', ['beverage']],
];
const DEPARTMENT_EXCEPTIONS: [namePattern: RegExp, department: string][] = [
  [/^frozen|ice cream/, 'Frozen'],
  [/(wine|beer|sherry|sake|vodka)$/, 'Adult Beverage'],
  [/panko|breadcrumbs|shredded coconut/, 'Baking Goods'],
  [/^bagged|slaw( mix)?$|salad (mix|kit)|matchstick/, 'Produce'],
  [/oats|grits|cornflakes/, 'Breakfast'],
  [/tortilla chips|crackers/, 'Snacks'],
];
const LIQUID_PATTERN = /(oil|vinegar|milk|sauce|dressing|juice|broth|wine|heavy cream|syrup|mayonnaise)$/;
const VOLUME_LABELS = new Map([
  [128, '1 gal'],
  [64, '1/2 gal'],
  [32, '1 qt'],
]);

/** Returns an integer below `modulus` that depends only on `text`. */
export const hashText = (text: string, modulus: number): number =>
  createHash('sha256').update(text).digest().readUIntBE(0, 6) % modulus;

const roundToShelfPrice = (dollars: number) => toDollars(Math.max(1, Math.round(dollars * 10)) * 10 - 1);

function formatSize({ name, category, gramsPerUnit }: IngredientRow, grams: number): string {
  if (gramsPerUnit.cup && LIQUID_PATTERN.test(name)) {
    const fluidOunces = Math.round((grams / gramsPerUnit.cup) * FLUID_OUNCES_PER_CUP * 2) / 2;
    return VOLUME_LABELS.get(fluidOunces) ?? `${fluidOunces} fl oz`;
  }
  const ounces = Number((grams / GRAMS_PER_OUNCE).toPrecision(grams < 280 ? 2 : 3));
  const weight =
    ounces > 16 && ounces % 8 === 0 ? `${ounces / 16} lb` : `${ounces} oz`.replace(/^0\.5 /, '.5 ');
  if (!gramsPerUnit.each || !['dairy', 'bakery', 'prepared'].includes(category)) return weight;
  const count = `${Math.max(1, Math.round(grams / gramsPerUnit.each))} ct`;
  return category === 'dairy' ? count : `${count} / ${weight}`;
}

function formatTitle({ name, category, gramsPerUnit, packageGrams }: IngredientRow): string {
  const isCounted = ['dairy', 'bakery'].includes(category) && packageGrams > (gramsPerUnit.each ?? Infinity);
  return (isCounted ? pluralize(name) : name)
    .replace(/^(fresh(?! mozzarella)|jarred|store-bought|bottled|boxed|canned) /, '')
    .replace(/(?<![\p{L}'])(?!(and|in|of|on|the|with|de)\b)\p{L}+/gu, capitalizeFirstLetter);
}

/** Returns the fields of unpackaged produce, or null when `row` is sold in a package. */
function describeLooseProduce(row: IngredientRow, title: string): Partial<ProductDraft> | null {
  const { each, head, bunch } = row.gramsPerUnit;
  if (!['produce', 'herb'].includes(row.category) || ![each, head, bunch].includes(row.packageGrams))
    return null;
  if (row.packageGrams === bunch) return { description: `Fresh ${title} Bunch`, size: 'each' };
  const isWeighed = row.packageGrams > 150 && !head;
  return {
    description: `Fresh ${title} - Each`,
    ...(isWeighed ? describeWeighedProduct(row) : { size: '1 ct' }),
  };
}

function describeWeighedProduct({ packageGrams, packagePrice }: IngredientRow): Partial<ProductDraft> {
  const pounds = packageGrams / GRAMS_PER_POUND;
  return {
    size: '1 lb',
    averagePounds: Number(pounds.toFixed(2)),
    regularPrice: roundToShelfPrice(packagePrice / pounds),
  };
}

/** Returns a standard, a name-brand and a large product. Only the last two can lack stock or a price. */
export function createIngredientProducts(row: IngredientRow): ProductDraft[] {
  const [categoryDepartment = 'Frozen', nameBrand = 'Northpeak'] =
    DEPARTMENTS.find(([, , categories]) => categories.includes(row.category)) ?? [];
  const department =
    DEPARTMENT_EXCEPTIONS.find(([pattern]) => pattern.test(row.name))?.[1] ?? categoryDepartment;
  const title = formatTitle(row);
  const looseFields = describeLooseProduce(row, title);
  const packTitle =
    looseFields && !row.gramsPerUnit.head && !row.gramsPerUnit.bunch ? pluralize(title) : title;
  const createPackage = (
    brand: string,
    label: string,
    sizeFactor: number,
    priceFactor: number,
  ): ProductDraft => ({
    description: `${brand}® ${label}`,
    brand,
    categories: [department],
    size: looseFields ? `${sizeFactor} ct` : formatSize(row, row.packageGrams * sizeFactor),
    regularPrice: roundToShelfPrice(row.packagePrice * sizeFactor * priceFactor),
    stockLevel: 'HIGH',
  });

  const standard = {
    ...createPackage(STORE_BRAND, title, 1, 0.85 + hashText(row.id, 20) / 100),
    ...(looseFields && { ...looseFields, brand: undefined }),
    ...(department === 'Meat & Seafood' &&
      !/ground|bacon|sausage|chorizo|shrimp|crab/.test(row.name) &&
      describeWeighedProduct(row)),
  };
  const organic = createPackage(nameBrand, `Organic ${packTitle}`, looseFields ? 2 : 1, 1.45);
  const large = createPackage(STORE_BRAND, `${packTitle} Value Pack`, looseFields ? 5 : 2, 0.8);
  const variantIndex = hashText(`${row.id} variant`, 10);
  return [
    {
      ...organic,
      categories: ['Natural & Organic', department],
      stockLevel: variantIndex === 0 ? 'TEMPORARILY_OUT_OF_STOCK' : 'LOW',
    },
    { ...standard, promoPrice: variantIndex > 7 ? roundToShelfPrice((standard.regularPrice ?? 0) * 0.8) : 0 },
    { ...large, stockLevel: undefined, ...(variantIndex === 1 && { regularPrice: undefined }) },
  ];
}
