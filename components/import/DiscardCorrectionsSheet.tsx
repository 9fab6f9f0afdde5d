import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { ConfirmationSheet } from '../shared/ConfirmationSheet';

/** Asks before a back action discards typed corrections. The app's own stack replacements pass. */
export function DiscardCorrectionsSheet({ hasCorrections = false }: { hasCorrections?: boolean }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const [backAction, setBackAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasCorrections, ({ data: { action } }) =>
    action.type === 'RESET' ? navigation.dispatch(action) : setBackAction(action),
  );
  const closeSheet = () => setBackAction(null);
  return (
    <ConfirmationSheet
      isOpen={backAction !== null}
      onClose={closeSheet}
      title={t('review.discardTitle')}
      message={t('review.discardMessage')}
      confirmButton={{
        variant: 'destructive',
        label: t('review.discard'),
        onPress: () => backAction && navigation.dispatch(backAction),
      }}
      alternativeButton={{ label: t('review.keepEditing'), onPress: closeSheet }}
    />
  );
}
