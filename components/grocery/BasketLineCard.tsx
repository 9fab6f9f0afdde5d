import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_CART_QUANTITY } from '@/domain/api/groceryApi';
import type { BasketLine } from '@/domain/grocery/basket';
import type { CartChoice } from '@/domain/grocery/cartDraft';
import { formatMoney } from '@/domain/money';
import { formatAmountWithName } from '@/domain/recipe/amounts';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { AppText, MutedText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { NumberStepper } from '../shared/NumberStepper';
import { Pill } from '../shared/Pill';
import { describeSizeAndPrice } from './productLabels';

interface BasketLineCardProps {
  line: BasketLine;
  onChange(choice: CartChoice): void;
  onSwap(): void;
}

export function BasketLineCard({ line, onChange, onSwap }: BasketLineCardProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { ingredient, product, candidates, quantity, isSkipped, totalCents } = line;
  const { name } = ingredient;
  return (
    <Card testID="basket-line" className="gap-1 px-4 pb-2.5 pt-3">
      <View accessible className="flex-row items-start gap-3">
        <View className="flex-1">
          <AppText variant="captionStrong" color={isSkipped ? 'foreground-muted' : 'primary-text'}>
            {t('cart.needed', { ingredient: formatAmountWithName(ingredient) })}
          </AppText>
          <AppText
            testID="product-name"
            variant="smallStrong"
            color={isSkipped ? 'foreground-muted' : 'foreground'}
            className={isSkipped ? 'line-through' : ''}
          >
            {product.name}
          </AppText>
          <MutedText variant="caption">{describeSizeAndPrice(product)}</MutedText>
        </View>
        {isSkipped ? (
          <Pill tone="neutral" label={t('cart.skipped')} />
        ) : (
          totalCents !== null && <AppText variant="bodyStrong">{formatMoney(totalCents)}</AppText>
        )}
      </View>
      {isSkipped ? (
        <Button
          variant="text"
          icon="plus"
          label={t('cart.addBack')}
          accessibilityLabel={t('cart.addBackLabel', { name })}
          onPress={() => onChange({ isSkipped: false })}
          className="self-start"
        />
      ) : (
        <View className="flex-row flex-wrap items-center justify-between">
          <View className="flex-row gap-5">
            {candidates.length > 1 && (
              <Button
                variant="text"
                icon={isNarrow ? undefined : 'repeat'}
                label={t('cart.swap')}
                accessibilityLabel={t('cart.swapLabel', { name })}
                onPress={onSwap}
              />
            )}
            <Button
              variant="text"
              icon={isNarrow ? undefined : 'x'}
              label={t('cart.skip')}
              accessibilityLabel={t('cart.skipLabel', { name })}
              onPress={() => onChange({ isSkipped: true })}
            />
          </View>
          <NumberStepper
            name={t('cart.quantityName', { name })}
            value={quantity}
            min={1}
            max={MAX_CART_QUANTITY}
            onChange={(value) => onChange({ storeProductId: product.storeProductId, quantity: value })}
          />
        </View>
      )}
    </Card>
  );
}
