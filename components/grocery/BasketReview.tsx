import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CART_MODALITIES, type GroceryLocation } from '@/domain/api/groceryApi';
import type { Basket } from '@/domain/grocery/basket';
import type { CartDraft } from '@/domain/grocery/cartDraft';
import { formatMoney } from '@/domain/money';
import { useCartSubmission } from '@/hooks/useCartSubmission';
import { useGroceryConnection } from '@/hooks/useGroceryConnection';
import { updateCartDraft } from '@/stores/recipeStore';
import { AppText, MutedText } from '../shared/AppText';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { FilterChipGroup } from '../shared/FilterChipGroup';
import { ListRow } from '../shared/ListRow';
import { Notice } from '../shared/Notice';
import { ActionBar, ScrollContent } from '../shared/ScreenLayout';
import { BasketLineList } from './BasketLineList';
import { CartSentView } from './CartSentView';
import { OpenCartButton } from './OpenCartButton';
import { UnmatchedItemsCard } from './UnmatchedItemsCard';

interface BasketReviewProps {
  recipeId: string;
  basket: Basket;
  draft: CartDraft;
  location: GroceryLocation;
  onRetryMatching(): void;
}

export function BasketReview({ recipeId, basket, draft, location, onRetryMatching }: BasketReviewProps) {
  const { t } = useTranslation();
  const { outcome, isSending, sendItems } = useCartSubmission(recipeId, draft);
  const { signIn, isSigningIn } = useGroceryConnection();
  if (outcome === 'sent') return <CartSentView basket={basket} location={location} />;

  const count = basket.items.length;
  const earlierSubmission = isSending || draft.submission === 'unsent' ? null : draft.submission;
  const needsSignIn = outcome === 'sessionExpired';
  const submitBasket = async () => {
    if (!needsSignIn || (await signIn(location.banner))) await sendItems(basket.items);
  };
  return (
    <>
      <ScrollContent bottomInset={0} isDisabled={isSending}>
        <Card className="px-4 pb-4 pt-1">
          <ListRow icon="map-pin" title={location.name} description={location.address} />
          <FilterChipGroup
            label={t('cart.modalityLabel')}
            values={CART_MODALITIES}
            selectedValue={draft.modality}
            getLabel={(modality) => t(`cart.modalities.${modality}`)}
            onSelect={(modality) => updateCartDraft(recipeId, (current) => ({ ...current, modality }))}
          />
        </Card>
        {basket.unmatchedLines.some(({ status }) => status === 'failed') && (
          <Notice message={t('cart.searchFailed')}>
            <Button variant="text" label={t('cart.searchAgain')} onPress={onRetryMatching} />
          </Notice>
        )}
        <BasketLineList lines={basket.lines} />
        <UnmatchedItemsCard lines={basket.unmatchedLines} />
      </ScrollContent>
      <ActionBar>
        {outcome && outcome !== 'unconfirmed' ? (
          <Notice tone="error" message={t(`cart.outcomes.${outcome}`)} />
        ) : (
          earlierSubmission && (
            <Notice message={t(`cart.submissions.${earlierSubmission}`)}>
              <OpenCartButton variant="text" location={location} />
            </Notice>
          )
        )}
        <View accessible className="flex-row items-center justify-between gap-3">
          <MutedText className="shrink">
            {t(basket.isTotalApproximate ? 'cart.approximateTotal' : 'cart.total')}
            {basket.unmatchedLines.length > 0 &&
              ` · ${t('cart.leftOut', { count: basket.unmatchedLines.length })}`}
          </MutedText>
          <AppText testID="basket-total" variant="heading">
            {formatMoney(basket.totalCents)}
          </AppText>
        </View>
        <Button
          icon={needsSignIn ? 'log-in' : 'shopping-cart'}
          label={
            needsSignIn
              ? t('cart.reconnect')
              : t(earlierSubmission ? 'cart.sendAgain' : 'cart.send', { count })
          }
          isDisabled={count === 0}
          isLoading={isSending || isSigningIn}
          onPress={submitBasket}
        />
      </ActionBar>
    </>
  );
}
