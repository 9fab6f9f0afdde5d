import { MAX_CART_QUANTITY, type GroceryProduct } from '@/domain/api/groceryApi';
import { scaleCents, toCents, toDollars } from '@/domain/money';
import { calculatePackageCount } from '@/domain/recipe/costs';
import { isVolumeUnit, TEASPOONS_PER_UNIT, type Unit } from '@/domain/recipe/units';
import type { IngredientRow } from '../../pricing/ingredientTable';
import {
  convertToGrams,
  FLUID_OUNCES_PER_CUP,
  GRAMS_PER_OUNCE,
  GRAMS_PER_POUND,
} from '../../pricing/unitConversion';
import type { KrogerProduct } from '../kroger/krogerSchemas';
import { parsePackageSize, type PackageSize } from './packageSize';

export interface RequiredQuantity {
  amount: number;
  unit: Unit;
  /** Grams of the purchased food for one `unit`. Null when unknown. */
  unitGrams: number | null;
}

const MULTIPACK_PATTERN = /\b(twin|pk|packs?|cans|bottles|each)\b/i;
/** A multipack word makes the per-piece reading this many times as plausible. */
const MULTIPACK_PLAUSIBILITY_FACTOR = 2;
/** Anything heavier than this multiple of the table's piece weight is several pieces. */
const MAX_PIECE_WEIGHT_RATIO = 3;

/** Resolves "N ct / X oz" to the total, by the reading that is nearer to the table's piece weight or price. */
function resolveTotalSize(product: KrogerProduct, row: IngredientRow): PackageSize {
  const size = parsePackageSize(product.size);
  const { grams, cups, count } = size;
  if (!count) return size;
  const statedGrams = grams ?? (cups ?? 0) * FLUID_OUNCES_PER_CUP * GRAMS_PER_OUNCE;
  const pieceGrams = row.gramsPerUnit.each ?? row.gramsPerUnit.slice;
  const expectedGrams = pieceGrams
    ? pieceGrams * count
    : (row.packageGrams * (product.price ?? row.packagePrice)) / row.packagePrice;
  const calculateErrorRatio = (totalGrams: number) =>
    Math.max(totalGrams / expectedGrams, expectedGrams / totalGrams);
  const plausibility = MULTIPACK_PATTERN.test(`${product.size} ${product.description}`)
    ? MULTIPACK_PLAUSIBILITY_FACTOR
    : 1;
  const isPerPiece =
    calculateErrorRatio(statedGrams * count) <= calculateErrorRatio(statedGrams) * plausibility;
  return isPerPiece ? { count, grams: grams && grams * count, cups: cups && cups * count } : size;
}

/** The cart counts pieces of a product sold by weight, whose `size` is only the pricing unit. */
function estimatePieceGrams({ averagePoundsPerPiece }: KrogerProduct, row: IngredientRow): number {
  if (averagePoundsPerPiece) return averagePoundsPerPiece * GRAMS_PER_POUND;
  return row.category === 'produce' && row.gramsPerUnit.each ? row.packageGrams : GRAMS_PER_POUND;
}

/** False when the count is of containers: "1 ct" of strawberries, "2 pk / 16 oz" of meatballs. */
function countsPieces(
  { grams, count = 1 }: PackageSize,
  { gramsPerUnit: { each = 0 }, packageGrams }: IngredientRow,
): boolean {
  const countedGrams = grams ? grams / count : count === 1 ? packageGrams : each;
  return countedGrams <= each * MAX_PIECE_WEIGHT_RATIO;
}

function convertPackageToUnit(
  size: PackageSize,
  row: IngredientRow,
  { unit, unitGrams }: RequiredQuantity,
): number | null {
  const { grams, cups } = size;
  if (cups && isVolumeUnit(unit)) return (cups * TEASPOONS_PER_UNIT.cup) / TEASPOONS_PER_UNIT[unit];
  // "1 ct" is a head of garlic and a bunch of scallions, but one lime.
  const pieceUnit = (['bunch', 'head', 'each', 'slice', 'sheet'] as const).find(
    (name) => row.gramsPerUnit[name],
  );
  const pieceCount = pieceUnit === 'each' && !countsPieces(size, row) ? undefined : size.count;
  if (pieceCount && (pieceUnit ? unit === pieceUnit : ['each', 'bunch', 'head'].includes(unit)))
    return pieceCount;
  const packageGrams =
    grams ??
    (cups
      ? convertToGrams(row, cups, 'cup')
      : pieceCount && pieceUnit && convertToGrams(row, pieceCount, pieceUnit));
  return packageGrams && unitGrams ? packageGrams / unitGrams : null;
}

/** Calculates how many packages of `product` cover `quantity`, and their cost. Null stands for one package. */
export function describeProduct(
  product: KrogerProduct,
  row: IngredientRow,
  quantity: RequiredQuantity | null,
): GroceryProduct {
  const { isSoldByWeight } = product;
  const pieceGrams = estimatePieceGrams(product, row);
  // A recipe's 2 onions are 2 loose onions, whatever their weight.
  const isLoosePiece = row.packageGrams === row.gramsPerUnit.each;
  const size = isSoldByWeight
    ? { grams: pieceGrams, count: isLoosePiece ? 1 : undefined }
    : resolveTotalSize(product, row);
  const packageAmount = quantity && convertPackageToUnit(size, row, quantity);
  const calculateCost = (packageFraction: number) => {
    const pricingUnitCount = packageFraction * (isSoldByWeight ? pieceGrams / GRAMS_PER_POUND : 1);
    return product.price && toDollars(Math.max(1, scaleCents(toCents(product.price), pricingUnitCount)));
  };
  const isMeasured = quantity && packageAmount;
  return {
    storeProductId: product.productId,
    name: product.description,
    price: calculateCost(1),
    pricePerPound: isSoldByWeight ? product.price : null,
    size: product.size,
    packageCount: isMeasured
      ? Math.min(MAX_CART_QUANTITY, calculatePackageCount(quantity.amount, packageAmount))
      : 1,
    packageAmount: packageAmount && Number(packageAmount.toPrecision(6)),
    proratedCost: isMeasured
      ? calculateCost(quantity.amount / packageAmount)
      : quantity
        ? null
        : calculateCost(1),
    isSoldByWeight,
  };
}
