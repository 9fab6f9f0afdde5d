import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { CookingAnimation } from '@/components/generation/CookingAnimation';
import { GenerationFailureView } from '@/components/generation/GenerationFailureView';
import { Button } from '@/components/shared/Button';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ActionBar, ScreenLayout, ScrollContent } from '@/components/shared/ScreenLayout';
import { StatusView } from '@/components/shared/StatusView';
import { replaceRequestedDish } from '@/domain/recipe/generationRequest';
import { useProfile } from '@/hooks/useProfile';
import { useRecipeGeneration } from '@/hooks/useRecipeGeneration';
import type { ScreenProps } from '@/lib/navigation';

export function GeneratingScreen({ route, navigation }: ScreenProps<'Generating'>) {
  const { t } = useTranslation();
  const { storeDetails } = useProfile();
  const { request, failure, isPricingLive, retryGeneration } = useRecipeGeneration(route.params.request);
  const { dishName } = request.orderImport;
  return (
    <ScreenLayout>
      <ScreenHeader title={dishName} />
      <ScrollContent bottomInset={0}>
        {failure ? (
          <GenerationFailureView
            {...failure}
            dishName={dishName}
            onSelectSuggestion={(suggestion) =>
              retryGeneration(replaceRequestedDish(request, suggestion, randomUUID()))
            }
          />
        ) : (
          <StatusView
            illustration={<CookingAnimation />}
            title={t('generation.title')}
            message={
              isPricingLive
                ? t('generation.pricingLive', { store: storeDetails?.name })
                : t(`generation.progress.${request.cookingStyle}`)
            }
          />
        )}
      </ScrollContent>
      <ActionBar>
        {!failure && <Button variant="tonal" label={t('common.cancel')} onPress={navigation.goBack} />}
        {failure?.reason === 'notFood' && (
          <Button icon="edit-2" label={t('generation.changeDish')} onPress={navigation.goBack} />
        )}
        {failure && failure.reason !== 'notFood' && (
          <Button icon="refresh-cw" label={t('common.retry')} onPress={() => retryGeneration(request)} />
        )}
      </ActionBar>
    </ScreenLayout>
  );
}
