import type { GroceryProduct } from '@/domain/api/groceryApi';
import type { IngredientRow } from '../../pricing/ingredientTable';
import type { KrogerProduct } from '../kroger/krogerSchemas';
import { describeProduct, type RequiredQuantity } from './productQuantity';

/** On the scale of the name penalties. */
const PENALTIES = { doubledCost: 1, missingPrice: 3, unknownSize: 0.5, notOrderable: 6 };

/** Returns the products in stock, best first. A lower total cost wins, and thereby the package that fits. */
export function rankProducts(
  products: (KrogerProduct & { namePenalty: number })[],
  row: IngredientRow,
  quantity: RequiredQuantity | null,
): GroceryProduct[] {
  const candidates = products
    .filter(({ isOutOfStock }) => !isOutOfStock)
    .map((krogerProduct) => {
      const product = describeProduct(krogerProduct, row, quantity);
      const penalty =
        krogerProduct.namePenalty +
        (krogerProduct.isOrderable ? 0 : PENALTIES.notOrderable) +
        (product.packageAmount === null ? PENALTIES.unknownSize : 0);
      return { product, penalty, cost: product.price && product.price * product.packageCount };
    });
  const lowestCost = Math.min(...candidates.map(({ cost }) => cost ?? Infinity));
  const calculateScore = ({ penalty, cost }: (typeof candidates)[number]) =>
    penalty + (cost === null ? PENALTIES.missingPrice : Math.log2(cost / lowestCost) * PENALTIES.doubledCost);
  // Kroger's order differs between identical requests, so the ID breaks a tie.
  return candidates
    .sort(
      (left, right) =>
        calculateScore(left) - calculateScore(right) ||
        left.product.storeProductId.localeCompare(right.product.storeProductId),
    )
    .map(({ product }) => product);
}
