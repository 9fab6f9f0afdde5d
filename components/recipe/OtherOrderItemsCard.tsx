import { useTranslation } from 'react-i18next';
import type { OrderImport } from '@/domain/order/orderImport';
import { useNextDishDraft } from '@/hooks/useNextDishDraft';
import { openReviewDraft } from '@/stores/importStore';
import { Card } from '../shared/Card';
import { ListRow } from '../shared/ListRow';

export function OtherOrderItemsCard({ orderImport }: { orderImport: OrderImport }) {
  const { t } = useTranslation();
  const draft = useNextDishDraft(orderImport);
  if (!draft) return null;
  const description = t('recipe.otherItems', {
    count: draft.items.length - 1,
    restaurant: draft.restaurant ?? t('recipe.sameOrder'),
  });
  return (
    <Card className="px-4 py-1">
      <ListRow
        icon="shopping-bag"
        tone="tertiary"
        title={t('recipe.cookAnother')}
        description={description}
        onPress={() => openReviewDraft(draft)}
      />
    </Card>
  );
}
