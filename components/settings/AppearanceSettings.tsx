import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { APPEARANCES } from '@/domain/profile';
import { useProfile } from '@/hooks/useProfile';
import { updateProfile } from '@/stores/profileStore';
import { FilterChipGroup } from '../shared/FilterChipGroup';
import { SettingsSection } from './SettingsSection';

export function AppearanceSettings() {
  const { t } = useTranslation();
  const profile = useProfile();
  return (
    <SettingsSection title={t('settings.appearance')}>
      <View className="py-3">
        <FilterChipGroup
          label={t('settings.appearance')}
          values={APPEARANCES}
          selectedValue={profile.appearance}
          getLabel={(appearance) => t(`settings.appearances.${appearance}`)}
          onSelect={(appearance) => updateProfile({ appearance })}
        />
      </View>
    </SettingsSection>
  );
}
