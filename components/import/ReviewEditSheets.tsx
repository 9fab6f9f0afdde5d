import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { dishNameSchema, typedPriceSchema } from '@/domain/inputRules';
import {
  getDraftDeliveredPrice,
  getDraftDishName,
  setOrderAmount,
  setOverrides,
  setRestaurant,
  type ReviewDraft,
} from '@/domain/order/reviewDraft';
import { CURRENCY_SYMBOLS } from '@/domain/order/types';
import { collapseWhitespace } from '@/domain/text';
import { correctReviewDraft } from '@/stores/importStore';
import { formatPriceText, FormTextField, NameField, PriceField } from '../forms/FormFields';
import { FormSheet } from '../forms/FormSheet';
import { ItemEditSheet } from './ItemEditSheet';

type EditableField = 'restaurant' | 'subtotal' | 'total' | 'dishName' | 'deliveredPrice';
/** A field name or an item index. */
export type EditTarget = EditableField | number;

const MAX_RESTAURANT_LENGTH = 120;
const restaurantFormSchema = z.object({
  name: z.string().overwrite(collapseWhitespace).max(MAX_RESTAURANT_LENGTH),
});
const dishNameFormSchema = z.object({ name: dishNameSchema });
const priceFormSchema = z.object({ price: typedPriceSchema });

interface ReviewEditSheetsProps {
  draft: ReviewDraft;
  target: EditTarget | null;
  onClose(): void;
}

export function ReviewEditSheets({ draft, target, onClose }: ReviewEditSheetsProps) {
  const { t } = useTranslation();
  const getSheetProps = (field: EditableField) => ({
    isOpen: target === field,
    onClose,
    title: t(`review.fields.${field}`),
  });
  return (
    <>
      <ItemEditSheet draft={draft} itemIndex={typeof target === 'number' ? target : -1} onClose={onClose} />
      <FormSheet
        {...getSheetProps('restaurant')}
        schema={restaurantFormSchema}
        defaultValues={{ name: draft.restaurant ?? '' }}
        onSave={({ name }) => correctReviewDraft((current) => setRestaurant(current, name || null))}
        renderFields={(submitForm) => (
          <FormTextField
            name="name"
            label={t('review.restaurantName')}
            autoCapitalize="words"
            describeError={() => t('fields.lengthError', { max: MAX_RESTAURANT_LENGTH })}
            onSubmitEditing={submitForm}
          />
        )}
      />
      {(['subtotal', 'total'] as const).map((field) => (
        <FormSheet
          key={field}
          {...getSheetProps(field)}
          schema={priceFormSchema}
          defaultValues={{ price: formatPriceText(draft[`${field}Cents`]) }}
          onSave={({ price }) => correctReviewDraft((current) => setOrderAmount(current, field, price))}
          renderFields={(submitForm) => (
            <PriceField
              label={t('review.amount')}
              hint={t(`review.${field}Hint`)}
              currencySymbol={CURRENCY_SYMBOLS[draft.currency]}
              onSubmitEditing={submitForm}
            />
          )}
        />
      ))}
      <FormSheet
        {...getSheetProps('dishName')}
        schema={dishNameFormSchema}
        defaultValues={{ name: getDraftDishName(draft) }}
        onSave={({ name }) => correctReviewDraft((current) => setOverrides(current, { dishName: name }))}
        renderFields={(submitForm) => (
          <NameField
            label={t('fields.dishName')}
            hint={t('review.dishNameHint')}
            onSubmitEditing={submitForm}
          />
        )}
      />
      <FormSheet
        {...getSheetProps('deliveredPrice')}
        schema={priceFormSchema}
        defaultValues={{ price: formatPriceText(getDraftDeliveredPrice(draft).cents) }}
        onSave={({ price }) =>
          correctReviewDraft((current) => setOverrides(current, { deliveredPriceCents: price }))
        }
        renderFields={(submitForm) => (
          <PriceField
            label={t('fields.paidPrice')}
            hint={t('fields.optionalPriceHint')}
            onSubmitEditing={submitForm}
          />
        )}
      />
    </>
  );
}
