import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDeviceStatusStore } from '@/stores/deviceStatusStore';
import { Footnote } from './Footnote';

export function OfflineStrip() {
  const { t } = useTranslation();
  const isOnline = useDeviceStatusStore((state) => state.isOnline);
  if (isOnline) return null;
  return (
    <View aria-live="polite" className="bg-surface-muted px-5 py-1.5">
      <Footnote icon="wifi-off" text={t('common.offline')} />
    </View>
  );
}
