import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dishNameSchema, MAX_PRICE_CENTS } from '@/domain/inputRules';
import { getPresetDeliveryServings } from '@/domain/order/orderImport';
import {
  createReviewedDishChoice,
  getDraftDeliveredPrice,
  getDraftDishName,
  type ReviewDraft,
} from '@/domain/order/reviewDraft';
import { useGenerationStart } from '@/hooks/useGenerationStart';
import { useProfile } from '@/hooks/useProfile';
import { updateReviewDraft } from '@/stores/importStore';
import { describeNameError, describePriceError } from '../forms/FormFields';
import { GenerationPromptSheets } from '../generation/GenerationPromptSheets';
import { FreeRecipeFootnote } from '../membership/FreeRecipeFootnote';
import { Button } from '../shared/Button';
import { Footnote } from '../shared/Footnote';
import { Notice } from '../shared/Notice';
import { ActionBar, ScrollContent } from '../shared/ScreenLayout';
import { CookingStylePicker } from '../style/CookingStylePicker';
import { DiscardCorrectionsSheet } from './DiscardCorrectionsSheet';
import { OrderCard } from './OrderCard';
import { ReviewEditSheets, type EditTarget } from './ReviewEditSheets';
import { SelectedDishCard } from './SelectedDishCard';

export function ReviewForm({ draft }: { draft: ReviewDraft }) {
  const { t } = useTranslation();
  const profile = useProfile();
  const { prompt, submitDish } = useGenerationStart();
  const [editTarget, setEditTarget] = useState<EditTarget | null>(null);

  const selectedItem = draft.items[draft.selectedIndex];
  const dishName = getDraftDishName(draft);
  const price = getDraftDeliveredPrice(draft);
  const cookingStyle = draft.cookingStyle ?? profile.cookingStyle;
  const deliveryServings =
    selectedItem?.overrides?.deliveryServings ??
    getPresetDeliveryServings(selectedItem?.quantity ?? 1, profile.defaultServings);
  const findValidationError = () => {
    if (!selectedItem) return t('review.noItemSelected');
    if (!dishNameSchema.safeParse(dishName).success) return describeNameError();
    return (price.cents ?? 0) > MAX_PRICE_CENTS ? describePriceError('tooLarge') : null;
  };
  const validationError = findValidationError();

  return (
    <>
      <ScrollContent bottomInset={0}>
        <OrderCard draft={draft} onEdit={setEditTarget} />
        {selectedItem && (
          <SelectedDishCard
            dishName={dishName}
            price={price}
            deliveryServings={deliveryServings}
            onEdit={setEditTarget}
          />
        )}
        <CookingStylePicker
          isCompact
          value={cookingStyle}
          onChange={(value) => updateReviewDraft((current) => ({ ...current, cookingStyle: value }))}
        />
        <FreeRecipeFootnote />
      </ScrollContent>
      <ActionBar>
        {validationError ? (
          <Notice tone="error" message={validationError} />
        ) : (
          <Footnote icon="lock" text={t('review.privacy')} />
        )}
        <Button
          label={t('generation.start')}
          trailingIcon="arrow-right"
          isDisabled={validationError !== null}
          onPress={() => submitDish(createReviewedDishChoice(draft), { cookingStyle, deliveryServings })}
        />
      </ActionBar>
      <ReviewEditSheets draft={draft} target={editTarget} onClose={() => setEditTarget(null)} />
      <GenerationPromptSheets prompt={prompt} />
      <DiscardCorrectionsSheet hasCorrections={draft.hasCorrections} />
    </>
  );
}
