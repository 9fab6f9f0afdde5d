import type { IngredientMatch, MatchIngredient, MatchRequest } from '@/domain/api/groceryApi';
import { ApiError } from '../../apiError';
import { loadIngredientTable } from '../../pricing/ingredientTable';
import type { KrogerProduct } from '../kroger/krogerSchemas';
import { rankProducts } from './productRanking';
import { createProductScorer } from './productScoring';
import { planPurchase } from './purchasePlan';
import { createSearchTerms } from './searchTerms';

type SearchProducts = (term: string, locationId: string) => Promise<KrogerProduct[]>;

const MAX_ALTERNATIVE_COUNT = 4;

const createUnmatchedResult = (
  { ingredientId, name }: MatchIngredient,
  status: Exclude<IngredientMatch['status'], 'matched'>,
): IngredientMatch => ({
  ingredientId,
  status,
  storeProductId: null,
  name,
  price: null,
  pricePerPound: null,
  size: '',
  packageCount: 0,
  packageAmount: null,
  proratedCost: null,
  isSoldByWeight: false,
  alternatives: [],
});

export function createIngredientMatcher(searchProducts: SearchProducts) {
  const table = loadIngredientTable();
  const scoreProduct = createProductScorer(table);

  async function matchIngredient(
    ingredient: MatchIngredient,
    searchTerm: (term: string) => Promise<KrogerProduct[] | null>,
  ): Promise<IngredientMatch> {
    const { query, row, quantity } = planPurchase(table, ingredient);
    const terms = createSearchTerms(query);
    let hasSuitableProduct = false;
    for (const termBatch of [terms.slice(0, 1), terms.slice(1)]) {
      const results = await Promise.all(termBatch.map(searchTerm));
      const productsById = new Map(
        results.flatMap((products) => products ?? []).map((product) => [product.productId, product]),
      );
      const suitableProducts = [...productsById.values()].flatMap((product) => {
        const namePenalty = scoreProduct(query, product);
        return namePenalty === null ? [] : { ...product, namePenalty };
      });
      const [bestProduct, ...alternatives] = rankProducts(suitableProducts, row, quantity).slice(
        0,
        1 + MAX_ALTERNATIVE_COUNT,
      );
      if (bestProduct)
        return { ingredientId: ingredient.ingredientId, status: 'matched', ...bestProduct, alternatives };
      if (results.includes(null)) return createUnmatchedResult(ingredient, 'failed');
      hasSuitableProduct ||= suitableProducts.length > 0;
    }
    return createUnmatchedResult(ingredient, hasSuitableProduct ? 'out_of_stock' : 'not_found');
  }

  return async function matchIngredients({
    storeLocationId,
    ingredients,
  }: MatchRequest): Promise<IngredientMatch[]> {
    // Kroger's terms allow no cache, so equal terms share a search only within one request.
    const searchesByTerm = new Map<string, Promise<KrogerProduct[] | null>>();
    let searchError: ApiError | undefined;
    const recordSearchError = (error: unknown) => {
      if (!(error instanceof ApiError)) throw error;
      searchError = error;
      return null;
    };
    const searchTerm = (term: string) => {
      const search =
        searchesByTerm.get(term) ?? searchProducts(term, storeLocationId).catch(recordSearchError);
      searchesByTerm.set(term, search);
      return search;
    };
    const matches = await Promise.all(
      ingredients.map((ingredient) => matchIngredient(ingredient, searchTerm)),
    );
    if (matches.every(({ status }) => status === 'failed')) throw searchError;
    return matches;
  };
}
