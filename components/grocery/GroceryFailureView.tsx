import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { hasFailureCode } from '@/lib/api/httpClient';
import { Button } from '../shared/Button';
import { IconTile } from '../shared/IconTile';
import { StatusView } from '../shared/StatusView';

export function GroceryFailureView({
  error,
  onRetry,
  children,
}: PropsWithChildren<{ error: unknown; onRetry(): void }>) {
  const { t } = useTranslation();
  const isOffline = hasFailureCode(error, 'offline');
  return (
    <StatusView
      illustration={<IconTile icon={isOffline ? 'wifi-off' : 'alert-triangle'} tone="secondary" size={88} />}
      title={t(isOffline ? 'common.noConnection' : 'grocery.unavailable')}
      message={t('grocery.failureMessage')}
    >
      <Button icon="refresh-cw" label={t('common.retry')} onPress={onRetry} />
      {children}
    </StatusView>
  );
}
