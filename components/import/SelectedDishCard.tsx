import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { formatMoney } from '@/domain/money';
import type { DeliveredPrice } from '@/domain/order/deliveredPrice';
import { setOverrides } from '@/domain/order/reviewDraft';
import { updateReviewDraft } from '@/stores/importStore';
import { AppText, MutedText } from '../shared/AppText';
import { Card, Divider } from '../shared/Card';
import { Icon } from '../shared/Icon';
import { ServingsStepper } from '../shared/NumberStepper';
import { EditableValue } from './EditableValue';
import type { EditTarget } from './ReviewEditSheets';

function describePriceBasis(t: TFunction, price: DeliveredPrice): string {
  if (price.basis !== 'shareOfTotal') return t(`review.priceBasis.${price.basis}`);
  const shareCents = price.cents - price.lineTotalCents;
  const amounts = { price: formatMoney(price.lineTotalCents), share: formatMoney(Math.abs(shareCents)) };
  return t(shareCents < 0 ? 'review.priceBasis.withDiscount' : 'review.priceBasis.withFees', amounts);
}

interface SelectedDishCardProps {
  dishName: string;
  price: DeliveredPrice;
  deliveryServings: number;
  onEdit(target: EditTarget): void;
}

export function SelectedDishCard({ dishName, price, deliveryServings, onEdit }: SelectedDishCardProps) {
  const { t } = useTranslation();
  return (
    <Card className="gap-2 px-5 py-3">
      <EditableValue label={t('review.fields.dishName')} value={dishName} onEdit={() => onEdit('dishName')} />
      <Divider />
      <Pressable
        role="button"
        onPress={() => onEdit('deliveredPrice')}
        className="min-h-11 flex-row items-center gap-3 active:opacity-60"
      >
        <View className="flex-1">
          <AppText variant="smallStrong">{t('review.fields.deliveredPrice')}</AppText>
          <MutedText variant="caption">{describePriceBasis(t, price)}</MutedText>
        </View>
        {price.cents !== null && (
          <AppText variant="heading" color="secondary-text" className="pt-1">
            {formatMoney(price.cents)}
          </AppText>
        )}
        <Icon name="edit-2" size={17} color="foreground-muted" />
      </Pressable>
      {price.cents !== null && (
        <>
          <Divider />
          <ServingsStepper
            label={t('fields.deliveryServings')}
            value={deliveryServings}
            onChange={(value) =>
              updateReviewDraft((draft) => setOverrides(draft, { deliveryServings: value }))
            }
          />
        </>
      )}
    </Card>
  );
}
