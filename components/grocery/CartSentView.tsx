import { useTranslation } from 'react-i18next';
import type { GroceryLocation } from '@/domain/api/groceryApi';
import type { Basket } from '@/domain/grocery/basket';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { Button } from '../shared/Button';
import { IconTile } from '../shared/IconTile';
import { ActionBar, ScrollContent } from '../shared/ScreenLayout';
import { StatusView } from '../shared/StatusView';
import { OpenCartButton } from './OpenCartButton';
import { UnmatchedItemsCard } from './UnmatchedItemsCard';

export function CartSentView({ basket, location }: { basket: Basket; location: GroceryLocation }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <>
      <ScrollContent bottomInset={0}>
        <StatusView
          illustration={<IconTile icon="shopping-cart" tone="accent" size={96} />}
          title={t('cart.outcomes.sent')}
          message={t('cart.sentMessage', { count: basket.items.length, chain: location.chainName })}
        />
        <UnmatchedItemsCard lines={basket.unmatchedLines} />
      </ScrollContent>
      <ActionBar>
        <OpenCartButton location={location} />
        <Button variant="text" label={t('cart.backToRecipe')} onPress={navigation.goBack} />
      </ActionBar>
    </>
  );
}
