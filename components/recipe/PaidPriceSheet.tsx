import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PRICE_CONFIRMATION_THRESHOLD_CENTS, requiredPriceSchema } from '@/domain/inputRules';
import { toCents } from '@/domain/money';
import { setDeliveredPrice, type SavedRecipe } from '@/domain/recipe/savedRecipe';
import { servingsSchema } from '@/domain/recipe/schema';
import { updateImportRecipes } from '@/stores/recipeStore';
import { formatPriceText, PriceField, ServingsField } from '../forms/FormFields';
import { FormSheet } from '../forms/FormSheet';
import { HighPriceSheet } from '../forms/HighPriceSheet';
import type { SheetControlProps } from '../shared/BottomSheet';

const paidPriceFormSchema = z.object({ price: requiredPriceSchema, servings: servingsSchema });
type PaidPrice = z.output<typeof paidPriceFormSchema>;

export function PaidPriceSheet({
  saved: { recipe, orderImport },
  isOpen,
  onClose,
}: SheetControlProps & { saved: SavedRecipe }) {
  const { t } = useTranslation();
  const [unconfirmedValues, setUnconfirmedValues] = useState<PaidPrice | null>(null);

  const savePrice = async (values: PaidPrice) => {
    const needsConfirmation =
      values.price > PRICE_CONFIRMATION_THRESHOLD_CENTS && values !== unconfirmedValues;
    setUnconfirmedValues(needsConfirmation ? values : null);
    return (
      !needsConfirmation &&
      updateImportRecipes(recipe.importId, (saved) => setDeliveredPrice(saved, values.price, values.servings))
    );
  };
  const confirmPrice = async () => {
    if (unconfirmedValues && (await savePrice(unconfirmedValues))) onClose();
  };

  return (
    <>
      <FormSheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('comparison.enterPrice')}
        schema={paidPriceFormSchema}
        defaultValues={{
          price: formatPriceText(toCents(orderImport.deliveredPrice ?? 0)),
          servings: recipe.deliveryServings,
        }}
        onSave={savePrice}
        renderFields={(submitForm) => (
          <>
            <PriceField
              label={t('fields.paidPrice')}
              hint={t('fields.priceHint')}
              onSubmitEditing={submitForm}
            />
            <ServingsField label={t('fields.deliveryServings')} />
          </>
        )}
      />
      <HighPriceSheet
        priceCents={unconfirmedValues?.price}
        onConfirm={confirmPrice}
        onClose={() => setUnconfirmedValues(null)}
      />
    </>
  );
}
