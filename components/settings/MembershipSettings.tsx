import { useTranslation } from 'react-i18next';
import { useBillingRequest } from '@/hooks/useBillingRequest';
import { useMembership } from '@/hooks/useMembership';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatDate } from '@/lib/i18n';
import { showToast } from '@/stores/toastStore';
import { Divider } from '../shared/Card';
import { ListRow } from '../shared/ListRow';
import { SettingsSection } from './SettingsSection';

function MembershipStatusRow() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { status, entitlement, remainingFreeRecipeCount: count } = useMembership();
  const openPaywall = () => navigation.navigate('Paywall');
  if (status === 'free') {
    return (
      <ListRow
        icon="gift"
        tone="secondary"
        title={t('membership.freePlan')}
        description={`${t('membership.freeLeft', { count })} · ${t('membership.seePlans')}`}
        onPress={openPaywall}
      />
    );
  }
  return (
    <ListRow
      icon="star"
      tone={status === 'active' ? 'accent' : 'secondary'}
      title={entitlement?.plan ? t(`membership.plans.${entitlement.plan}.title`) : t('membership.member')}
      description={
        entitlement?.expiresAt
          ? t(`membership.${status}`, { date: formatDate(entitlement.expiresAt) })
          : undefined
      }
      onPress={status === 'expired' ? openPaywall : undefined}
    />
  );
}

export function MembershipSettings() {
  const { t } = useTranslation();
  const { mutateAsync: sendBillingRequest, isPending } = useBillingRequest();
  const restorePurchases = async () => {
    if (isPending) return;
    const outcome = await sendBillingRequest('restore');
    showToast(t(`paywall.outcomes.${outcome}`), outcome === 'granted' ? 'success' : 'info');
  };
  return (
    <SettingsSection title={t('settings.membership')}>
      <MembershipStatusRow />
      <Divider />
      <ListRow
        icon="refresh-cw"
        title={t(isPending ? 'paywall.restoring' : 'paywall.restore')}
        onPress={restorePurchases}
      />
    </SettingsSection>
  );
}
