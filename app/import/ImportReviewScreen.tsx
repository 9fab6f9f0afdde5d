import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportFailureView } from '@/components/import/ImportFailureView';
import { ReadingView } from '@/components/import/ReadingView';
import { ReviewForm } from '@/components/import/ReviewForm';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ScreenLayout } from '@/components/shared/ScreenLayout';
import { closeImport, useImportStore } from '@/stores/importStore';

export function ImportReviewScreen() {
  const { t } = useTranslation();
  const session = useImportStore((state) => state.session);
  useEffect(() => closeImport, []);
  return (
    <ScreenLayout>
      <ScreenHeader title={t('review.title')} />
      {session?.status === 'reading' && <ReadingView />}
      {session?.status === 'failed' && <ImportFailureView {...session} />}
      {session?.status === 'review' && <ReviewForm draft={session.draft} />}
    </ScreenLayout>
  );
}
