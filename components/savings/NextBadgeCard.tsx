import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findNextBadge, type BadgeProgress } from '@/domain/savings/badges';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { AppText, MutedText } from '../shared/AppText';
import { PressableCard } from '../shared/Card';
import { ProportionBar } from '../shared/ProportionBar';
import { BadgeIcon } from './BadgeIcon';
import { describeBadgeProgress } from './badgeLabels';

export function NextBadgeCard({ badges }: { badges: readonly BadgeProgress[] }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const badge = findNextBadge(badges);
  if (!badge) return null;
  return (
    <PressableCard
      onPress={() => navigation.navigate('Tabs', { screen: 'Progress' })}
      className="flex-row items-center gap-3 p-3 pr-4"
    >
      <BadgeIcon code={badge.code} isUnlocked={false} size={48} />
      <View className="flex-1 gap-1">
        <AppText variant="smallStrong">{t('badges.next', { name: t(`badges.${badge.code}.name`) })}</AppText>
        <ProportionBar isThin ratio={badge.ratio} />
        <MutedText variant="caption">{describeBadgeProgress(badge)}</MutedText>
      </View>
    </PressableCard>
  );
}
