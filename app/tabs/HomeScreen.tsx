import { EntryButtonRow } from '@/components/entry/EntryButtonRow';
import { GettingStartedCard } from '@/components/home/GettingStartedCard';
import { HomeHeader } from '@/components/home/HomeHeader';
import { RecentRecipeGrid } from '@/components/home/RecentRecipeGrid';
import { SavingsSummaryCard } from '@/components/home/SavingsSummaryCard';
import { UnreadableRecordNotice } from '@/components/home/UnreadableRecordNotice';
import { NextBadgeCard } from '@/components/savings/NextBadgeCard';
import { useTabBarInset } from '@/components/shared/FloatingTabBar';
import { ScreenLayout, ScrollContent } from '@/components/shared/ScreenLayout';
import { useSavingsSummary } from '@/hooks/useSavingsSummary';
import { useRecipeStore } from '@/stores/recipeStore';

export function HomeScreen() {
  const tabBarInset = useTabBarInset();
  const recipes = useRecipeStore((state) => state.recipes);
  const { totalCents, thisMonthCents, currentStreak, badgeProgress, months } = useSavingsSummary();
  return (
    <ScreenLayout>
      <HomeHeader />
      <ScrollContent bottomInset={tabBarInset}>
        <UnreadableRecordNotice />
        <SavingsSummaryCard
          totalCents={totalCents}
          thisMonthCents={thisMonthCents}
          currentStreak={currentStreak}
          dishCategory={months[0]?.events[0]?.dishCategory}
        />
        <EntryButtonRow />
        {recipes.length === 0 ? (
          <GettingStartedCard />
        ) : (
          <>
            <NextBadgeCard badges={badgeProgress} />
            <RecentRecipeGrid recipes={recipes} />
          </>
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
