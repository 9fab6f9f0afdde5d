import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { BadgeProgress } from '@/domain/savings/badges';
import { formatDate } from '@/lib/i18n';
import { AppText, MutedText } from '../shared/AppText';
import { BottomSheet } from '../shared/BottomSheet';
import { Card } from '../shared/Card';
import { Pill } from '../shared/Pill';
import { ProportionBar } from '../shared/ProportionBar';
import { BadgeIcon } from './BadgeIcon';
import { describeBadgeProgress } from './badgeLabels';

function BadgeDetails({ badge }: { badge: BadgeProgress }) {
  const { t } = useTranslation();
  const isUnlocked = badge.unlockedAt !== null;
  return (
    <View className="items-center gap-4 px-4 pb-4 pt-2">
      <BadgeIcon code={badge.code} isUnlocked={isUnlocked} size={104} />
      <AppText className="text-center">{t(`badges.${badge.code}.description`)}</AppText>
      {!isUnlocked && <ProportionBar ratio={badge.ratio} />}
      <Pill
        icon={isUnlocked ? 'check' : 'lock'}
        tone={isUnlocked ? 'primary' : 'neutral'}
        label={describeBadgeProgress(badge)}
      />
    </View>
  );
}

function BadgeButton({ badge, onPress }: { badge: BadgeProgress; onPress(): void }) {
  const { t } = useTranslation();
  const { code, unlockedAt, ratio } = badge;
  const name = t(`badges.${code}.name`);
  return (
    <Pressable
      role="button"
      aria-label={t(unlockedAt ? 'badges.unlockedLabel' : 'badges.lockedLabel', {
        name,
        progress: describeBadgeProgress(badge),
      })}
      onPress={onPress}
      className="w-1/3 items-center pt-3 active:opacity-60"
    >
      <BadgeIcon code={code} isUnlocked={unlockedAt !== null} size={58} />
      <AppText
        variant="captionStrong"
        color={unlockedAt ? 'foreground' : 'foreground-muted'}
        className="mt-1.5 text-center"
      >
        {name}
      </AppText>
      {unlockedAt ? (
        <MutedText variant="caption" className="text-center">
          {formatDate(unlockedAt)}
        </MutedText>
      ) : (
        <View className="w-14 py-1.5">
          <ProportionBar isThin ratio={ratio} />
        </View>
      )}
    </Pressable>
  );
}

export function BadgeGrid({ badges }: { badges: readonly BadgeProgress[] }) {
  const { t } = useTranslation();
  const [selectedBadge, setSelectedBadge] = useState<BadgeProgress | null>(null);
  const unlockedCount = badges.filter(({ unlockedAt }) => unlockedAt).length;
  return (
    <Card className="p-4">
      <View className="flex-row items-center justify-between">
        <AppText role="heading" variant="subheading">
          {t('badges.title')}
        </AppText>
        <MutedText variant="caption">{t('badges.count', { unlockedCount, total: badges.length })}</MutedText>
      </View>
      <View className="-mx-2 flex-row flex-wrap">
        {badges.map((badge) => (
          <BadgeButton key={badge.code} badge={badge} onPress={() => setSelectedBadge(badge)} />
        ))}
      </View>
      <BottomSheet
        isOpen={selectedBadge !== null}
        onClose={() => setSelectedBadge(null)}
        title={selectedBadge ? t(`badges.${selectedBadge.code}.name`) : ''}
      >
        {selectedBadge && <BadgeDetails badge={selectedBadge} />}
      </BottomSheet>
    </Card>
  );
}
