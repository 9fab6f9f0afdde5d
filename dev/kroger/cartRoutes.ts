import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { scaleCents, toCents, toDollars } from '@/domain/money';
import {
  sendFlatError,
  sendMissingScope,
  sendNestedError,
  sendRateLimited,
  sendUnauthorized,
} from './errorReplies';
import { findAccessGrant, type FakeState } from './fakeState';
import { renderCartPage } from './pages';
import { findProduct } from './productCatalog';

const cartItemSchema = z.object({
  upc: z.string().length(13),
  quantity: z.int(),
  modality: z.enum(['PICKUP', 'DELIVERY']).default('PICKUP'),
});
const cartBodySchema = z.object({ items: z.array(cartItemSchema).min(1) });

function addCartItem({ cartLines }: FakeState, item: z.infer<typeof cartItemSchema>): void {
  const existingLine = cartLines.find(({ upc, modality }) => upc === item.upc && modality === item.modality);
  if (existingLine) {
    existingLine.quantity += item.quantity;
    return;
  }
  const product = findProduct(item.upc);
  const listedPrice = product?.promoPrice || product?.regularPrice;
  const price = listedPrice ? toDollars(scaleCents(toCents(listedPrice), product.averagePounds ?? 1)) : null;
  cartLines.push({
    ...item,
    name: product?.description ?? `Item ${item.upc}`,
    size: product?.size ?? '',
    price,
  });
}

export function registerCartRoutes(server: FastifyInstance, state: FakeState): void {
  server.put('/v1/cart/add', async (request, reply) => {
    state.requestCounts.cartAdd += 1;
    const grant = findAccessGrant(state, request);
    if (!grant) return sendUnauthorized(reply);
    if (grant.owner === 'application')
      return sendFlatError(reply, 403, 'AUTH-1007', 'Invalid token on request');
    if (!grant.scope.includes('cart.basic:write')) return sendMissingScope(reply);
    const { data: body } = cartBodySchema.safeParse(request.body);
    if (!body) return sendFlatError(reply, 400, 'API-4101-400', 'invalid upc, quantity or modality');

    const fault = state.faults.cart;
    if (fault === 'error_500') return sendNestedError(reply, 500, 'CART-500', 'Internal Server Error');
    if (fault === 'rate_limited') return sendRateLimited(reply);
    for (const item of body.items) addCartItem(state, item);
    if (fault === 'none') return reply.status(204).send();
    reply.hijack();
    if (fault === 'disconnect_after_add') request.socket.destroy();
  });

  server.get('/cart', (_request, reply) => reply.type('text/html').send(renderCartPage(state.cartLines)));
}
