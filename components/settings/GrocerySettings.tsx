import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getGroceryLocation } from '@/domain/profile';
import { useGroceryConnection } from '@/hooks/useGroceryConnection';
import { useProfile } from '@/hooks/useProfile';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { showToast } from '@/stores/toastStore';
import { Button } from '../shared/Button';
import { ListRow } from '../shared/ListRow';
import { SettingsSection } from './SettingsSection';

export function GrocerySettings() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const location = getGroceryLocation(useProfile());
  const { disconnectLocation } = useGroceryConnection();
  const openConnection = () => navigation.navigate('GroceryConnection');
  const disconnectWithToast = async () => {
    if (await disconnectLocation()) showToast(t('grocery.disconnected'), 'info');
  };
  return (
    <SettingsSection title={t('settings.store')}>
      {location ? (
        <>
          <ListRow icon="shopping-cart" title={location.name} description={location.address} />
          <View className="flex-row gap-2 pb-3">
            <Button variant="tonal" label={t('grocery.change')} onPress={openConnection} className="flex-1" />
            <Button
              variant="tonal"
              label={t('grocery.disconnect')}
              onPress={disconnectWithToast}
              className="flex-1"
            />
          </View>
        </>
      ) : (
        <ListRow
          icon="shopping-cart"
          title={t('grocery.connect')}
          description={t('grocery.connectDescription')}
          onPress={openConnection}
        />
      )}
    </SettingsSection>
  );
}
