import { useTranslation } from 'react-i18next';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { IconTile } from '@/components/shared/IconTile';
import { ListRow } from '@/components/shared/ListRow';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ScreenLayout, ScrollContent } from '@/components/shared/ScreenLayout';
import { StatusView } from '@/components/shared/StatusView';

const SECTIONS = [
  {
    id: 'stays',
    tone: 'primary',
    topics: [
      ['screenshots', 'image'],
      ['recipes', 'book-open'],
    ],
  },
  {
    id: 'leaves',
    tone: 'secondary',
    topics: [
      ['request', 'send'],
      ['store', 'shopping-cart'],
      ['diagnostics', 'activity'],
    ],
  },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <ScreenLayout>
      <ScreenHeader title={t('privacy.title')} />
      <ScrollContent tabIndex={0}>
        <StatusView
          illustration={<IconTile icon="lock" size={72} />}
          title={t('privacy.headline')}
          message={t('privacy.summary')}
        />
        {SECTIONS.map(({ id, tone, topics }) => (
          <SettingsSection key={id} title={t(`privacy.${id}`)}>
            {topics.map(([topic, icon]) => (
              <ListRow
                key={topic}
                icon={icon}
                tone={tone}
                title={t(`privacy.${topic}.title`)}
                description={t(`privacy.${topic}.description`)}
              />
            ))}
          </SettingsSection>
        ))}
      </ScrollContent>
    </ScreenLayout>
  );
}
