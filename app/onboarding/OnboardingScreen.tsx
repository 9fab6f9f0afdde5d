import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ZipField } from '@/components/forms/FormFields';
import { zipFormSchema } from '@/components/forms/ZipSheet';
import { HouseholdSizePicker } from '@/components/onboarding/HouseholdSizePicker';
import { ONBOARDING_STEPS, OnboardingQuestion } from '@/components/onboarding/OnboardingQuestion';
import { BrandLogo } from '@/components/shared/BrandLogo';
import { Button } from '@/components/shared/Button';
import { Footnote } from '@/components/shared/Footnote';
import { GradientLayout } from '@/components/shared/GradientLayout';
import { IconButton } from '@/components/shared/IconButton';
import { ListRow } from '@/components/shared/ListRow';
import { CookingStylePicker } from '@/components/style/CookingStylePicker';
import { INITIAL_DEFAULT_SERVINGS } from '@/domain/profile';
import type { CookingStyle } from '@/domain/recipe/schema';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useOnboardingCompletion } from '@/hooks/useOnboardingCompletion';
import { useImportStore } from '@/stores/importStore';

const PICTURES_BY_STEP = {
  style: ['burrito-bowl', 'pad-thai', 'poke-bowl'],
  servings: ['tacos', 'pepperoni-pizza', 'salad'],
  zip: ['sushi-roll', 'ramen', 'curry'],
} as const;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const completeOnboarding = useOnboardingCompletion();
  const hasPendingImport = useImportStore((state) => state.isNavigationPending);
  const [stepIndex, setStepIndex] = useState(0);
  const [cookingStyle, setCookingStyle] = useState<CookingStyle>('easy');
  const [defaultServings, setDefaultServings] = useState(INITIAL_DEFAULT_SERVINGS);
  const zipForm = useForm({ resolver: zodResolver(zipFormSchema), defaultValues: { zip: '' } });

  const step = ONBOARDING_STEPS[stepIndex] ?? 'zip';
  const submitAnswers = zipForm.handleSubmit(({ zip }) =>
    completeOnboarding({ cookingStyle, defaultServings, zip }),
  );
  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  useHardwareBack(stepIndex > 0, showPreviousStep);

  const header = (
    <>
      <View className="w-11">
        {stepIndex > 0 && (
          <IconButton
            variant="surface"
            icon="arrow-left"
            label={t('common.back')}
            onPress={showPreviousStep}
          />
        )}
      </View>
      <BrandLogo color="accent-text" />
      <View className="w-11" />
    </>
  );
  const actions = (
    <>
      {hasPendingImport && <Footnote icon="image" text={t('onboarding.pendingShare')} />}
      <Button
        label={t(step === 'zip' ? 'onboarding.finish' : 'onboarding.continue')}
        onPress={step === 'zip' ? submitAnswers : () => setStepIndex(stepIndex + 1)}
      />
    </>
  );
  return (
    <GradientLayout header={header} pictures={PICTURES_BY_STEP[step]} actions={actions}>
      <OnboardingQuestion step={step} />
      {step === 'style' && <CookingStylePicker value={cookingStyle} onChange={setCookingStyle} />}
      {step === 'servings' && <HouseholdSizePicker value={defaultServings} onChange={setDefaultServings} />}
      {step === 'zip' && (
        <FormProvider {...zipForm}>
          <ZipField onSubmitEditing={() => submitAnswers()} />
          <ListRow icon="lock" title={t('privacy.headline')} description={t('privacy.summary')} />
        </FormProvider>
      )}
    </GradientLayout>
  );
}
