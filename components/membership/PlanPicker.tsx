import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  calculateDiscountPercent,
  calculateMonthlyPriceCents,
  PLAN_IDS,
  PLANS,
  type PlanId,
} from '@/domain/membership';
import { formatMoney } from '@/domain/money';
import { AppText, MutedText } from '../shared/AppText';
import { Pill } from '../shared/Pill';
import { OptionCard, SelectionIndicator } from '../shared/Selection';

export function PlanPicker({ value, onChange }: { value: PlanId; onChange(planId: PlanId): void }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('paywall.plansLabel')} className="gap-2.5">
      {PLAN_IDS.map((planId) => {
        const percent = calculateDiscountPercent(planId);
        return (
          <OptionCard
            key={planId}
            isSelected={planId === value}
            onSelect={() => onChange(planId)}
            className="min-h-16 flex-row items-center gap-3 px-4 py-2.5"
          >
            <SelectionIndicator isSelected={planId === value} />
            <View className="flex-1">
              <View className="flex-row flex-wrap items-center gap-x-2">
                <AppText variant="subheading" className="pt-0.5">
                  {t(`membership.plans.${planId}.name`)}
                </AppText>
                {percent > 0 && <Pill tone="solidSecondary" label={t('paywall.discount', { percent })} />}
              </View>
              {percent > 0 && (
                <MutedText variant="caption">
                  {t('paywall.perMonth', { amount: formatMoney(calculateMonthlyPriceCents(planId)) })}
                </MutedText>
              )}
            </View>
            <AppText variant="bodyStrong">{formatMoney(PLANS[planId].priceCents)}</AppText>
          </OptionCard>
        );
      })}
    </View>
  );
}
