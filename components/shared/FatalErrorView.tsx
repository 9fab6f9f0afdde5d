import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { ScrollContent } from './ScreenLayout';
import { StatusView } from './StatusView';

interface FatalErrorViewProps {
  reason: 'readFailed' | 'newerVersion' | 'renderFailed';
  onRetry(): void;
}

export function FatalErrorView({ reason, onRetry }: FatalErrorViewProps) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <StatusView
        illustration={
          <IconTile
            icon={reason === 'newerVersion' ? 'download' : 'alert-triangle'}
            tone="secondary"
            size={88}
          />
        }
        title={t(`fatal.${reason}.title`)}
        message={t(`fatal.${reason}.message`)}
      >
        {reason !== 'newerVersion' && (
          <Button label={t('common.retry')} icon="refresh-cw" onPress={onRetry} />
        )}
      </StatusView>
    </ScrollContent>
  );
}
