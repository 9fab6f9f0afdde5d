import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, MutedText } from '../shared/AppText';

export const ONBOARDING_STEPS = ['style', 'servings', 'zip'] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export function OnboardingQuestion({ step }: { step: OnboardingStep }) {
  const { t } = useTranslation();
  return (
    <View aria-live="polite" className="gap-1.5">
      <MutedText variant="overline">
        {t('onboarding.progress', {
          number: ONBOARDING_STEPS.indexOf(step) + 1,
          total: ONBOARDING_STEPS.length,
        })}
      </MutedText>
      <AppText role="heading" variant="title">
        {t(`onboarding.${step}.title`)}
      </AppText>
      <MutedText>{t(`onboarding.${step}.description`)}</MutedText>
    </View>
  );
}
