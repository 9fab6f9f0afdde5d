import type { GroceryProduct } from '@/domain/api/groceryApi';
import { formatMoney, toCents } from '@/domain/money';
import { i18n } from '@/lib/i18n';

export function describeSizeAndPrice({ size, price, pricePerPound }: GroceryProduct): string {
  if (pricePerPound) return i18n.t('cart.pricePerPound', { amount: formatMoney(toCents(pricePerPound)) });
  return [size, price === null ? i18n.t('cart.noPrice') : formatMoney(toCents(price))]
    .filter(Boolean)
    .join(' · ');
}
