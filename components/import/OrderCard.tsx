import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney } from '@/domain/money';
import { checkItemsAddUp } from '@/domain/order/orderArithmetic';
import { selectItem, type ReviewDraft } from '@/domain/order/reviewDraft';
import { CURRENCY_SYMBOLS } from '@/domain/order/types';
import { updateReviewDraft } from '@/stores/importStore';
import { Button } from '../shared/Button';
import { Card, Divider } from '../shared/Card';
import { Pill } from '../shared/Pill';
import { EditableValue } from './EditableValue';
import { OrderItemRow } from './OrderItemRow';
import type { EditTarget } from './ReviewEditSheets';

export function OrderCard({ draft, onEdit }: { draft: ReviewDraft; onEdit(target: EditTarget): void }) {
  const { t } = useTranslation();
  const { items, uncertainFields } = draft;
  const currencySymbol = CURRENCY_SYMBOLS[draft.currency];
  const addsUp = checkItemsAddUp(items, draft.subtotalCents);
  return (
    <Card className="gap-2 px-5 py-3">
      <EditableValue
        label={t('review.fields.restaurant')}
        value={draft.restaurant}
        variant="heading"
        isUncertain={uncertainFields.includes('restaurant')}
        onEdit={() => onEdit('restaurant')}
      />
      <View role="radiogroup" aria-label={t('review.itemsLabel')}>
        {items.map((item, index) => (
          <OrderItemRow
            key={index}
            item={item}
            currencySymbol={currencySymbol}
            isSelected={index === draft.selectedIndex}
            onSelect={() => updateReviewDraft((current) => selectItem(current, index))}
            onEdit={() => onEdit(index)}
          />
        ))}
      </View>
      <View className="-my-2 flex-row flex-wrap items-center justify-between">
        <Button variant="text" icon="plus" label={t('review.addItem')} onPress={() => onEdit(items.length)} />
        {addsUp === true && <Pill icon="check" label={t('review.addsUp')} />}
        {addsUp === false && <Pill icon="alert-circle" tone="secondary" label={t('review.doesNotAddUp')} />}
      </View>
      <Divider />
      <View className="flex-row gap-8">
        {(['subtotal', 'total'] as const).map((field) => {
          const cents = draft[`${field}Cents`];
          return (
            <View key={field} className="flex-1">
              <EditableValue
                label={t(`review.fields.${field}`)}
                value={cents === null ? null : formatMoney(cents, currencySymbol)}
                isUncertain={uncertainFields.includes(field)}
                onEdit={() => onEdit(field)}
              />
            </View>
          );
        })}
      </View>
    </Card>
  );
}
