import { useTranslation } from 'react-i18next';
import { ShareInstructions } from '../entry/ShareInstructions';
import { AppText, MutedText } from '../shared/AppText';
import { Card } from '../shared/Card';

export function GettingStartedCard() {
  const { t } = useTranslation();
  return (
    <Card className="gap-1 p-4 pt-5">
      <AppText role="heading" variant="heading" className="max-w-60 self-center text-center">
        {t('home.emptyTitle')}
      </AppText>
      <MutedText className="mb-3 max-w-64 self-center text-center">{t('home.emptyMessage')}</MutedText>
      <ShareInstructions />
    </Card>
  );
}
