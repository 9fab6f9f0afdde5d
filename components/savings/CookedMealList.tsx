import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { formatSavings, toCents } from '@/domain/money';
import type { CookEvent } from '@/domain/savings/cookEvent';
import type { MonthlySavings } from '@/domain/savings/totals';
import { formatDate } from '@/lib/i18n';
import { removeCookEvent } from '@/stores/savingsStore';
import { showToast } from '@/stores/toastStore';
import { AppText, MutedText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { ConfirmationSheet } from '../shared/ConfirmationSheet';
import { DishThumbnail } from '../shared/DishPicture';
import { useTabListProps } from '../shared/FloatingTabBar';
import { IconButton } from '../shared/IconButton';
import { SectionHeading } from '../shared/SectionHeading';

const MonthHeading = ({ month, savedCents }: MonthlySavings) => (
  <View accessible className="flex-row justify-between px-1 pt-2">
    <MutedText variant="overline">{formatDate(month, 'month')}</MutedText>
    <AppText variant="overline" color="primary-text">
      {formatSavings(savedCents)}
    </AppText>
  </View>
);

function CookedMealRow({ event, onRemove }: { event: CookEvent; onRemove(event: CookEvent): void }) {
  const { t } = useTranslation();
  const date = formatDate(event.localDate, 'weekday');
  return (
    <Card className="flex-row items-center py-2.5 pl-2.5 pr-1">
      <View accessible className="flex-1 flex-row items-center gap-3">
        <DishThumbnail category={event.dishCategory} size={48} />
        <View className="flex-1">
          <AppText variant="smallStrong" numberOfLines={2}>
            {event.recipeTitle}
          </AppText>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <MutedText variant="caption">{date}</MutedText>
            <AppText variant="smallStrong" color="primary-text">
              {formatSavings(toCents(event.saved))}
            </AppText>
          </View>
        </View>
      </View>
      <IconButton
        variant="plain"
        icon="trash-2"
        label={t('meals.removeLabel', { title: event.recipeTitle, date })}
        onPress={() => onRemove(event)}
      />
    </Card>
  );
}

export function CookedMealList({ months, header }: { months: readonly MonthlySavings[]; header: ReactNode }) {
  const { t } = useTranslation();
  const listProps = useTabListProps();
  const [eventToRemove, setEventToRemove] = useState<CookEvent | null>(null);
  const confirmRemoval = async () => {
    setEventToRemove(null);
    if (eventToRemove && (await removeCookEvent(eventToRemove))) showToast(t('meals.removed'), 'info');
  };
  return (
    <>
      <FlatList
        {...listProps}
        initialNumToRender={2}
        data={months.flatMap((month) => [month, ...month.events])}
        keyExtractor={(item) => ('month' in item ? item.month : item.id)}
        renderItem={({ item }) =>
          'month' in item ? (
            <MonthHeading {...item} />
          ) : (
            <CookedMealRow event={item} onRemove={setEventToRemove} />
          )
        }
        ListHeaderComponent={
          <View className="gap-3">
            {header}
            <SectionHeading title={t('meals.title')} />
          </View>
        }
        ListEmptyComponent={
          <Card className="flex-row items-center gap-3 p-2.5">
            <DishThumbnail category="other" size={56} />
            <MutedText className="flex-1">{t('meals.empty')}</MutedText>
          </Card>
        }
      />
      <ConfirmationSheet
        isOpen={eventToRemove !== null}
        onClose={() => setEventToRemove(null)}
        title={t('meals.removeTitle')}
        message={t('meals.removeMessage', {
          title: eventToRemove?.recipeTitle,
          amount: formatSavings(toCents(eventToRemove?.saved ?? 0)),
        })}
        confirmButton={{
          variant: 'destructive',
          icon: 'trash-2',
          label: t('meals.remove'),
          onPress: confirmRemoval,
        }}
      />
    </>
  );
}
