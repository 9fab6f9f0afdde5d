import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { BrandMark } from '@/components/shared/BrandLogo';
import { ListRow } from '@/components/shared/ListRow';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ScreenLayout, ScrollContent } from '@/components/shared/ScreenLayout';
import { StatusView } from '@/components/shared/StatusView';

const CREDITS = [
  ['prices', 'tag'],
  ['recipes', 'chef-hat'],
  ['pictures', 'image'],
  ['stores', 'shopping-cart'],
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <ScreenLayout>
      <ScreenHeader title={t('about.title')} />
      <ScrollContent tabIndex={0}>
        <StatusView
          illustration={<BrandMark size={72} />}
          title={t('common.appName')}
          message={t('about.version', { version: Constants.expoConfig?.version })}
        />
        <SettingsSection title={t('about.credits')}>
          {CREDITS.map(([topic, icon]) => (
            <ListRow
              key={topic}
              icon={icon}
              title={t(`about.${topic}.title`)}
              description={t(`about.${topic}.description`)}
            />
          ))}
        </SettingsSection>
      </ScrollContent>
    </ScreenLayout>
  );
}
