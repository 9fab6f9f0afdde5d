import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { NameField, PriceField, ServingsField } from '@/components/forms/FormFields';
import { GenerationPromptSheets } from '@/components/generation/GenerationPromptSheets';
import { PopularDishChips } from '@/components/import/PopularDishChips';
import { FreeRecipeFootnote } from '@/components/membership/FreeRecipeFootnote';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ActionBar, ScreenLayout, ScrollContent } from '@/components/shared/ScreenLayout';
import { CookingStylePicker } from '@/components/style/CookingStylePicker';
import { dishNameSchema, typedPriceSchema } from '@/domain/inputRules';
import { createTypedDishChoice, getPresetDeliveryServings } from '@/domain/order/orderImport';
import { servingsSchema } from '@/domain/recipe/schema';
import { useGenerationStart } from '@/hooks/useGenerationStart';
import { useProfile } from '@/hooks/useProfile';
import { clearTypedDishFields, getTypedDishFields, setTypedDishFields } from '@/stores/typedDishStore';

const typedDishFormSchema = z.object({
  name: dishNameSchema,
  price: typedPriceSchema,
  servings: servingsSchema,
});

export function TypeDishScreen() {
  const { t } = useTranslation();
  const profile = useProfile();
  const { prompt, submitDish } = useGenerationStart();
  const [cookingStyle, setCookingStyle] = useState(getTypedDishFields().cookingStyle ?? profile.cookingStyle);
  const form = useForm({
    resolver: zodResolver(typedDishFormSchema),
    defaultValues: {
      name: '',
      price: '',
      servings: getPresetDeliveryServings(1, profile.defaultServings),
      ...getTypedDishFields(),
    },
  });
  const [nameText, priceText, deliveryServings] = useWatch({
    control: form.control,
    name: ['name', 'price', 'servings'],
  });
  useEffect(() => {
    // An empty form is not retained, so that it follows later changes to the profile.
    if (nameText === '' && priceText === '') clearTypedDishFields();
    else setTypedDishFields({ name: nameText, price: priceText, servings: deliveryServings, cookingStyle });
  }, [nameText, priceText, deliveryServings, cookingStyle]);

  const submitForm = form.handleSubmit(({ name, price }) =>
    submitDish(createTypedDishChoice(name, price), { cookingStyle, deliveryServings }),
  );

  return (
    <ScreenLayout>
      <ScreenHeader title={t('typeDish.title')} />
      <ScrollContent bottomInset={0}>
        <FormProvider {...form}>
          <Card className="gap-3 p-4">
            <NameField
              label={t('fields.dishName')}
              placeholder={t('typeDish.placeholder')}
              enterKeyHint="go"
              onSubmitEditing={() => submitForm()}
            />
            <PriceField
              label={t('typeDish.price')}
              hint={t('fields.optionalPriceHint')}
              onSubmitEditing={() => submitForm()}
            />
            {priceText.trim() !== '' && <ServingsField label={t('fields.deliveryServings')} />}
          </Card>
        </FormProvider>
        <CookingStylePicker isCompact value={cookingStyle} onChange={setCookingStyle} />
        <PopularDishChips
          dishName={nameText}
          onSelect={(name) => form.setValue('name', name, { shouldValidate: true })}
        />
      </ScrollContent>
      <ActionBar>
        <FreeRecipeFootnote />
        <Button label={t('generation.start')} trailingIcon="arrow-right" onPress={submitForm} />
      </ActionBar>
      <GenerationPromptSheets prompt={prompt} />
    </ScreenLayout>
  );
}
