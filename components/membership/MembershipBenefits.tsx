import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney } from '@/domain/money';
import { useMembership } from '@/hooks/useMembership';
import { useSavingsSummary } from '@/hooks/useSavingsSummary';
import { AppText, MutedText } from '../shared/AppText';
import { Icon } from '../shared/Icon';
import { Notice } from '../shared/Notice';

export function MembershipBenefits() {
  const { t } = useTranslation();
  const { totalCents } = useSavingsSummary();
  const { status, remainingFreeRecipeCount: count } = useMembership();
  return (
    <View className="gap-2 pb-1">
      <AppText role="heading" variant="display">
        {t('paywall.title')}
      </AppText>
      {status === 'expired' && <Notice message={t('paywall.expired')} />}
      <MutedText>
        {totalCents > 0
          ? t('paywall.savedSoFar', { amount: formatMoney(totalCents) })
          : t('paywall.freeStatus', { count })}
      </MutedText>
      {(['unlimited', 'bothStyles'] as const).map((benefit) => (
        <View key={benefit} className="flex-row gap-2">
          <Icon name="check" color="primary-text" />
          <AppText variant="small" className="flex-1">
            {t(`paywall.benefits.${benefit}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
