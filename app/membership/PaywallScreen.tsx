import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MembershipBenefits } from '@/components/membership/MembershipBenefits';
import { PlanPicker } from '@/components/membership/PlanPicker';
import { MutedText } from '@/components/shared/AppText';
import { BrandLogo } from '@/components/shared/BrandLogo';
import { Button } from '@/components/shared/Button';
import { GradientLayout } from '@/components/shared/GradientLayout';
import { IconButton } from '@/components/shared/IconButton';
import { Notice } from '@/components/shared/Notice';
import { PLANS, type PlanId } from '@/domain/membership';
import { formatMoney } from '@/domain/money';
import { useBillingRequest } from '@/hooks/useBillingRequest';
import { useMembership } from '@/hooks/useMembership';
import type { ScreenProps } from '@/lib/navigation';
import { showToast } from '@/stores/toastStore';

export function PaywallScreen({ route, navigation }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const [planId, setPlanId] = useState<PlanId>('annual');
  const { mutate: sendBillingRequest, data: outcome, isPending, variables: action } = useBillingRequest();
  const isActive = useMembership().status === 'active';

  // A purchase, a restore and a pending purchase that is approved later all end here.
  useEffect(() => {
    if (!isActive) return;
    showToast(t('paywall.outcomes.granted'));
    if (route.params) navigation.replace('Generating', route.params);
    else navigation.goBack();
  }, [isActive, navigation, route.params, t]);

  const header = (
    <>
      <BrandLogo color="accent-text" />
      <IconButton variant="surface" icon="x" label={t('common.close')} onPress={navigation.goBack} />
    </>
  );
  const getRequestProps = (buttonAction: PlanId | 'restore') => ({
    isLoading: isPending && action === buttonAction,
    isDisabled: isPending && action !== buttonAction,
    onPress: () => sendBillingRequest(buttonAction),
  });
  const actions = (
    <>
      {outcome && outcome !== 'granted' && (
        <Notice
          tone={outcome === 'pending' ? 'primary' : 'secondary'}
          message={t(`paywall.outcomes.${outcome}`)}
        />
      )}
      <MutedText variant="caption" className="text-center">
        {t(`membership.plans.${planId}.terms`, { amount: formatMoney(PLANS[planId].priceCents) })}
      </MutedText>
      <Button label={t(`membership.plans.${planId}.start`)} {...getRequestProps(planId)} />
      <Button variant="text" label={t('paywall.restore')} className="-my-1" {...getRequestProps('restore')} />
    </>
  );
  return (
    <GradientLayout header={header} pictures={['sushi-roll', 'glazed-chicken', 'tacos']} actions={actions}>
      <MembershipBenefits />
      <PlanPicker value={planId} onChange={setPlanId} />
      <MutedText variant="caption" className="text-center">
        {t('paywall.alwaysFree')}
      </MutedText>
    </GradientLayout>
  );
}
