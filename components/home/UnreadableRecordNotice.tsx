import { useTranslation } from 'react-i18next';
import { dismissUnreadableRecordNotice, useHydrationStore } from '@/stores/hydrationStore';
import { Button } from '../shared/Button';
import { Notice } from '../shared/Notice';

export function UnreadableRecordNotice() {
  const { t } = useTranslation();
  const count = useHydrationStore((state) => state.unreadableRecordCount);
  if (count === 0) return null;
  return (
    <Notice message={t('storage.unreadable', { count })}>
      <Button variant="text" label={t('common.dismiss')} onPress={dismissUnreadableRecordNotice} />
    </Notice>
  );
}
