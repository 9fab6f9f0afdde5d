import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import {
  sendFlatError,
  sendMissingScope,
  sendNestedError,
  sendRateLimited,
  sendUnauthorized,
} from './errorReplies';
import { findAccessGrant, type FakeState } from './fakeState';
import { listLocationsNear } from './locations';
import { searchProducts } from './productCatalog';
import { serializeProduct } from './productJson';

type SearchRoute = { Querystring: Record<string, string | undefined> };

const getLimit = (query: SearchRoute['Querystring']) => Number(query['filter.limit']) || 10;

const createPage = <Item>(items: Item[], limit: number) => ({
  data: items.slice(0, limit),
  meta: { pagination: { start: 0, limit, total: items.length } },
});

function validateProductQuery(query: SearchRoute['Querystring']): [code: string, reason: string] | null {
  const { 'filter.term': term, 'filter.locationId': locationId } = query;
  if (term === undefined) return ['PRODUCT-2016', 'filter.term is required'];
  if (term.length < 3 || term.length > 128)
    return ['PRODUCT-2017', 'filter.term must have 3 to 128 characters'];
  if (term.includes('  ')) return ['PRODUCT-4101-400', 'Invalid parameters'];
  if (term.split(' ').length > 8) return ['PRODUCT-2019', 'filter.term must have at most 8 words'];
  if (getLimit(query) > 50) return ['PRODUCT-2013', 'filter.limit must be at most 50'];
  if (locationId !== undefined && locationId.length !== 8) {
    return ['PRODUCT-2011-400', 'filter.locationId must have 8 characters'];
  }
  return null;
}

export function registerSearchRoutes(server: FastifyInstance, state: FakeState): void {
  async function applySearchFault({ query }: FastifyRequest<SearchRoute>, reply: FastifyReply) {
    const { search, searchTerm } = state.faults;
    if (!(query['filter.term'] ?? '').includes(searchTerm)) return;
    if (search === 'error_503') return sendNestedError(reply, 503, 'PRODUCT-4109-500', 'Service Unavailable');
    if (search === 'error_404') return reply.status(404).send();
    if (search === 'rate_limited') return sendRateLimited(reply);
    if (search === 'hang') reply.hijack();
  }

  server.get<SearchRoute>('/v1/locations', { preHandler: applySearchFault }, async (request, reply) => {
    if (!findAccessGrant(state, request)) return sendUnauthorized(reply);
    const { 'filter.zipCode.near': zip = '', 'filter.radiusInMiles': radius } = request.query;
    if (!/^\d{5}$/.test(zip) || Number(radius) > 100 || getLimit(request.query) > 200) {
      return sendFlatError(reply, 400, 'API-4101-400', 'invalid ZIP code, radius or limit');
    }
    return createPage(listLocationsNear(zip), getLimit(request.query));
  });

  server.get<SearchRoute>('/v1/products', { preHandler: applySearchFault }, async (request, reply) => {
    state.requestCounts.productSearch += 1;
    const grant = findAccessGrant(state, request);
    if (!grant) return sendUnauthorized(reply);
    if (!grant.scope.includes('product.compact')) return sendMissingScope(reply);
    const queryError = validateProductQuery(request.query);
    if (queryError) return sendNestedError(reply, 400, ...queryError);
    const { 'filter.term': term = '', 'filter.locationId': locationId } = request.query;
    const products = searchProducts(term).map((product) =>
      serializeProduct(product, locationId !== undefined),
    );
    return createPage(products, getLimit(request.query));
  });
}
