import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '@/hooks/useProfile';
import { updateProfile } from '@/stores/profileStore';
import { ZipSheet } from '../forms/ZipSheet';
import { MutedText } from '../shared/AppText';
import { Divider } from '../shared/Card';
import { ListRow } from '../shared/ListRow';
import { ServingsStepper } from '../shared/NumberStepper';
import { CookingStylePicker } from '../style/CookingStylePicker';
import { SettingsSection } from './SettingsSection';

export function CookingSettings() {
  const { t } = useTranslation();
  const profile = useProfile();
  const [isEditingZip, setIsEditingZip] = useState(false);
  return (
    <SettingsSection title={t('settings.cooking')}>
      <View className="gap-3 py-3">
        <CookingStylePicker
          isCompact
          value={profile.cookingStyle}
          onChange={(cookingStyle) => updateProfile({ cookingStyle })}
        />
        <MutedText variant="caption">{t('settings.styleHint')}</MutedText>
        <Divider />
        <ServingsStepper
          label={t('settings.defaultServings')}
          value={profile.defaultServings}
          onChange={(defaultServings) => updateProfile({ defaultServings })}
        />
      </View>
      <Divider />
      <ListRow
        icon="map-pin"
        tone="tertiary"
        title={t('fields.zip')}
        description={profile.zip}
        onPress={() => setIsEditingZip(true)}
      />
      <ZipSheet
        isOpen={isEditingZip}
        onClose={() => setIsEditingZip(false)}
        zip={profile.zip}
        hint={t('settings.zipHint')}
        onSave={updateProfile}
      />
    </SettingsSection>
  );
}
