import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney, formatSavings, toCents } from '@/domain/money';
import type { Celebration } from '@/hooks/useMarkCooked';
import { useSavingsSummary } from '@/hooks/useSavingsSummary';
import { AppText, MutedText } from '../shared/AppText';
import { BottomSheet } from '../shared/BottomSheet';
import { Button } from '../shared/Button';
import { DishPicture } from '../shared/DishPicture';
import { BadgeIcon } from './BadgeIcon';
import { ConfettiBurst } from './ConfettiBurst';
import { StatisticTile } from './StatisticTile';

function CelebrationSummary({ event, unlockedCodes }: Celebration) {
  const { t } = useTranslation();
  const { totalCents, currentStreak } = useSavingsSummary();
  return (
    <>
      <View className="items-center gap-1 pb-1">
        <DishPicture category={event.dishCategory} size={132} />
        <AppText role="heading" variant="display" color="primary-text" className="mt-2 text-center">
          {event.saved > 0
            ? t('celebration.saved', { amount: formatMoney(toCents(event.saved)) })
            : t('celebration.title')}
        </AppText>
        <MutedText className="max-w-full text-center">
          {t('celebration.message', { title: event.recipeTitle })}
        </MutedText>
      </View>
      <View className="flex-row gap-2.5">
        <StatisticTile
          icon="dollar-sign"
          tone="primary"
          value={formatSavings(totalCents)}
          label={t('savings.total')}
          className="border border-border"
        />
        <StatisticTile
          icon="fire"
          tone="secondary"
          value={t('savings.days', { count: currentStreak })}
          label={t('savings.cookingStreak')}
          className="border border-border"
        />
      </View>
      {unlockedCodes.map((code) => (
        <View
          key={code}
          accessible
          className="flex-row items-center gap-3 rounded-card bg-primary-subtle p-3"
        >
          <BadgeIcon code={code} isUnlocked size={48} />
          <View className="flex-1 gap-0.5">
            <AppText variant="overline" color="primary-text">
              {t('celebration.badgeUnlocked')}
            </AppText>
            <AppText variant="subheading">{t(`badges.${code}.name`)}</AppText>
          </View>
        </View>
      ))}
    </>
  );
}

interface CelebrationSheetProps {
  celebration: Celebration | null;
  onClose(): void;
  onUndo(): void;
}

export function CelebrationSheet({ celebration, onClose, onUndo }: CelebrationSheetProps) {
  const { t } = useTranslation();
  const isOpen = celebration !== null;
  // The sheet renders first, so that mounting the confetti does not delay the response to the tap.
  const showsConfetti = useDeferredValue(isOpen);
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('celebration.title')}
      hasHeader={false}
      requiresExplicitClose
      overlay={showsConfetti && <ConfettiBurst />}
    >
      {celebration && <CelebrationSummary {...celebration} />}
      <View className="mt-1 flex-row gap-2">
        <Button
          variant="tonal"
          icon="rotate-ccw"
          label={t('celebration.undo')}
          onPress={onUndo}
          className="min-w-24"
        />
        <Button label={t('common.done')} onPress={onClose} className="flex-1" />
      </View>
    </BottomSheet>
  );
}
