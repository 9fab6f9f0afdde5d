import type { GroceryProduct } from '@/domain/api/groceryApi';
import { formatMoney, toCents } from '@/domain/money';
import { i18n } from '@/lib/i18n';

export function describeSizeAndPrice({ size, price, isSoldByWeight }: GroceryProduct): string {
  const amount = price === null ? i18n.t('cart.noPrice') : formatMoney(toCents(price));
  return isSoldByWeight && price !== null
    ? i18n.t('cart.pricePerPound', { amount })
    : [size, amount].filter(Boolean).join(' · ');
}
