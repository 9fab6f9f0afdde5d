import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/hooks/useServices';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { eraseAllData } from '@/stores/hydrationStore';
import { Divider } from '../shared/Card';
import { ConfirmationSheet } from '../shared/ConfirmationSheet';
import { ListRow } from '../shared/ListRow';
import { SettingsSection } from './SettingsSection';

export function DataSettings() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { secureStorage } = useServices();
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  return (
    <SettingsSection title={t('settings.data')}>
      <ListRow
        icon="lock"
        title={t('privacy.title')}
        description={t('settings.privacyDescription')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <Divider />
      <ListRow
        icon="info"
        tone="tertiary"
        title={t('about.title')}
        description={t('about.version', { version: Constants.expoConfig?.version })}
        onPress={() => navigation.navigate('About')}
      />
      <Divider />
      <ListRow
        icon="trash-2"
        tone="error"
        title={t('settings.erase')}
        onPress={() => setIsConfirmingErase(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirmingErase}
        onClose={() => setIsConfirmingErase(false)}
        title={t('settings.eraseTitle')}
        message={t('settings.eraseMessage')}
        confirmButton={{
          variant: 'destructive',
          icon: 'trash-2',
          label: t('settings.eraseConfirm'),
          onPress: () => eraseAllData(secureStorage),
        }}
      />
    </SettingsSection>
  );
}
