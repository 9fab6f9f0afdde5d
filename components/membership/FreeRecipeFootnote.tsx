import { useTranslation } from 'react-i18next';
import { useMembership } from '@/hooks/useMembership';
import { Footnote } from '../shared/Footnote';

export function FreeRecipeFootnote() {
  const { t } = useTranslation();
  const { status, remainingFreeRecipeCount: count } = useMembership();
  return status === 'active' ? null : <Footnote icon="gift" text={t('membership.freeLeft', { count })} />;
}
