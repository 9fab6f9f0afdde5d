import {
  MAX_CART_QUANTITY,
  type CartRequest,
  type GroceryProduct,
  type IngredientMatch,
} from '../api/groceryApi';
import { sumCents, toCents } from '../money';
import type { Ingredient } from '../recipe/schema';
import type { CartDraft } from './cartDraft';

export interface BasketLine {
  ingredient: Ingredient;
  product: GroceryProduct;
  /** The best match and its alternatives. */
  candidates: GroceryProduct[];
  quantity: number;
  isSkipped: boolean;
  /** Null when the store lists no price. */
  totalCents: number | null;
}

export interface UnmatchedLine {
  ingredient: Ingredient;
  status: Exclude<IngredientMatch['status'], 'matched'>;
}

export interface Basket {
  lines: BasketLine[];
  unmatchedLines: UnmatchedLine[];
  /** What to send: the lines that are not skipped, with one entry per product. */
  items: CartRequest['items'];
  totalCents: number;
  /** True when a line is sold by weight or has no price. */
  isTotalApproximate: boolean;
}

function mergeLinesByProduct(lines: readonly BasketLine[]): CartRequest['items'] {
  const quantities = new Map<string, number>();
  for (const { product, quantity } of lines) {
    quantities.set(product.storeProductId, (quantities.get(product.storeProductId) ?? 0) + quantity);
  }
  return [...quantities].map(([storeProductId, quantity]) => ({
    storeProductId,
    quantity: Math.min(quantity, MAX_CART_QUANTITY),
  }));
}

export function buildBasket(
  groceryList: readonly Ingredient[],
  matches: readonly IngredientMatch[],
  choices: CartDraft['choices'],
): Basket {
  const lines: BasketLine[] = [];
  const unmatchedLines: UnmatchedLine[] = [];
  for (const ingredient of groceryList) {
    const match = matches.find(({ ingredientId }) => ingredientId === ingredient.id);
    if (match?.status !== 'matched') {
      unmatchedLines.push({ ingredient, status: match?.status ?? 'failed' });
      continue;
    }
    const {
      storeProductId = match.storeProductId,
      quantity: chosenQuantity,
      isSkipped = false,
    } = choices[ingredient.id] ?? {};
    const candidates = [match, ...match.alternatives];
    const chosenProduct = candidates.find((candidate) => candidate.storeProductId === storeProductId);
    const product = chosenProduct ?? match;
    const quantity = (chosenProduct && chosenQuantity) ?? product.packageCount;
    const totalCents = product.price === null ? null : toCents(product.price) * quantity;
    lines.push({ ingredient, product, candidates, quantity, isSkipped, totalCents });
  }
  const includedLines = lines.filter(({ isSkipped }) => !isSkipped);
  return {
    lines,
    unmatchedLines,
    items: mergeLinesByProduct(includedLines),
    totalCents: sumCents(includedLines.map(({ totalCents }) => totalCents ?? 0)),
    isTotalApproximate: includedLines.some(({ product }) => product.isSoldByWeight || product.price === null),
  };
}
