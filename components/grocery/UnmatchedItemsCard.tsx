import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { UnmatchedLine } from '@/domain/grocery/basket';
import { formatAmountWithName } from '@/domain/recipe/amounts';
import { AppText, MutedText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { Pill } from '../shared/Pill';
import { CopyListButton } from './CopyListButton';

export function UnmatchedItemsCard({ lines }: { lines: readonly UnmatchedLine[] }) {
  const { t } = useTranslation();
  if (lines.length === 0) return null;
  return (
    <Card testID="unmatched-items" className="gap-3 p-4">
      <MutedText role="heading" variant="overline">
        {t('cart.unmatchedTitle')}
      </MutedText>
      {lines.map(({ ingredient, status }) => (
        <View key={ingredient.id} accessible className="flex-row items-center gap-3">
          <AppText variant="smallStrong" className="flex-1">
            {formatAmountWithName(ingredient)}
          </AppText>
          <Pill tone="secondary" label={t(`cart.statuses.${status}`)} />
        </View>
      ))}
      <CopyListButton
        label={t('cart.copyUnmatched', { count: lines.length })}
        groceryList={lines.map(({ ingredient }) => ingredient)}
      />
    </Card>
  );
}
