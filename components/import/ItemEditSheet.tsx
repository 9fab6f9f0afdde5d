import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { dishNameSchema, typedPriceSchema } from '@/domain/inputRules';
import { removeItem, saveItem, type ReviewDraft } from '@/domain/order/reviewDraft';
import { CURRENCY_SYMBOLS } from '@/domain/order/types';
import { collapseWhitespace } from '@/domain/text';
import { correctReviewDraft } from '@/stores/importStore';
import { formatPriceText, FormTextField, NameField, PriceField } from '../forms/FormFields';
import { FormSheet } from '../forms/FormSheet';
import { Button } from '../shared/Button';
import { LabeledStepper } from '../shared/NumberStepper';

const MAX_QUANTITY = 99;
const MAX_MODIFIERS_LENGTH = 1000;

const itemFormSchema = z.object({
  name: dishNameSchema,
  price: typedPriceSchema,
  quantity: z.number(),
  modifiers: z
    .string()
    .max(MAX_MODIFIERS_LENGTH)
    .transform((text) => text.split(',').map(collapseWhitespace).filter(Boolean)),
});

function QuantityField() {
  const { t } = useTranslation();
  const { field } = useController({ name: 'quantity' });
  return (
    <LabeledStepper
      label={t('review.quantity')}
      name={t('common.quantityName')}
      min={1}
      max={MAX_QUANTITY}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

interface ItemEditSheetProps {
  draft: ReviewDraft;
  /** The item count adds an item, and -1 closes the sheet. */
  itemIndex: number;
  onClose(): void;
}

export function ItemEditSheet({ draft, itemIndex, onClose }: ItemEditSheetProps) {
  const { t } = useTranslation();
  const item = draft.items[itemIndex];
  const removeEditedItem = () => {
    correctReviewDraft((current) => removeItem(current, itemIndex));
    onClose();
  };
  return (
    <FormSheet
      isOpen={itemIndex >= 0}
      onClose={onClose}
      title={t(item ? 'review.editItem' : 'review.addItem')}
      schema={itemFormSchema}
      defaultValues={{
        name: item?.name ?? '',
        price: formatPriceText(item?.lineTotalCents ?? null),
        quantity: item?.quantity ?? 1,
        modifiers: item?.modifiers.join(', ') ?? '',
      }}
      onSave={({ price, ...fields }) =>
        correctReviewDraft((current) => saveItem(current, itemIndex, { ...fields, lineTotalCents: price }))
      }
      renderFields={(submitForm) => (
        <>
          <NameField label={t('review.itemName')} />
          <FormTextField
            name="modifiers"
            label={t('review.modifiers')}
            placeholder={t('review.modifiersPlaceholder')}
            describeError={() => t('fields.lengthError', { max: MAX_MODIFIERS_LENGTH })}
          />
          <PriceField
            label={t('review.itemPrice')}
            hint={t('review.itemPriceHint')}
            currencySymbol={CURRENCY_SYMBOLS[draft.currency]}
            onSubmitEditing={submitForm}
          />
          <QuantityField />
        </>
      )}
      secondaryAction={
        item && (
          <Button
            variant="destructive"
            icon="trash-2"
            label={t('review.removeItem')}
            onPress={removeEditedItem}
          />
        )
      }
    />
  );
}
