import { useTranslation } from 'react-i18next';
import type { GenerationPrompt } from '@/hooks/useGenerationStart';
import { HighPriceSheet } from '../forms/HighPriceSheet';
import { ConfirmationSheet } from '../shared/ConfirmationSheet';

export function GenerationPromptSheets({ prompt }: { prompt: GenerationPrompt | null }) {
  const { t } = useTranslation();
  const highPrice = prompt?.type === 'highPrice' ? prompt : null;
  const duplicate = prompt?.type === 'duplicate' ? prompt : null;
  const dismissPrompt = () => prompt?.dismiss();
  const confirmPrompt = () => prompt?.confirm();
  return (
    <>
      <HighPriceSheet priceCents={highPrice?.priceCents} onConfirm={confirmPrompt} onClose={dismissPrompt} />
      <ConfirmationSheet
        isOpen={duplicate !== null}
        onClose={dismissPrompt}
        title={t('generation.duplicateTitle')}
        message={t('generation.duplicateMessage', { title: duplicate?.recipe.title })}
        confirmButton={{ label: t('generation.openSaved'), onPress: () => duplicate?.openRecipe() }}
        alternativeButton={{ variant: 'tonal', label: t('generation.generateAgain'), onPress: confirmPrompt }}
      />
    </>
  );
}
