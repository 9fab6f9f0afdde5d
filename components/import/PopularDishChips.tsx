import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { POPULAR_DISHES } from '@/domain/recipe/popularDishes';
import { AppText, MutedText } from '../shared/AppText';
import { DishPicture } from '../shared/DishPicture';
import { SELECTED_OPTION_CLASS_NAME } from '../shared/Selection';

interface DishChipProps {
  dish: (typeof POPULAR_DISHES)[number];
  isSelected: boolean;
  onSelect(dishName: string): void;
}

const DishChip = ({ dish, isSelected, onSelect }: DishChipProps) => (
  <Pressable
    role="radio"
    aria-checked={isSelected}
    onPress={() => onSelect(dish.name)}
    className={`min-h-11 grow basis-2/5 flex-row items-center gap-2 rounded-full border-2 pl-1 pr-2 active:opacity-60 ${isSelected ? SELECTED_OPTION_CLASS_NAME : 'border-border bg-surface'}`}
  >
    <DishPicture category={dish.category} size={34} />
    <AppText variant="captionStrong" className="shrink">
      {dish.name}
    </AppText>
  </Pressable>
);

export function PopularDishChips({
  dishName,
  onSelect,
}: {
  dishName: string;
  onSelect(dishName: string): void;
}) {
  const { t } = useTranslation();
  return (
    <View className="mt-1 gap-2">
      <MutedText variant="overline">{t('typeDish.popular')}</MutedText>
      <View role="radiogroup" aria-label={t('typeDish.popular')} className="flex-row flex-wrap gap-2">
        {POPULAR_DISHES.map((dish) => (
          <DishChip key={dish.name} dish={dish} isSelected={dish.name === dishName} onSelect={onSelect} />
        ))}
      </View>
    </View>
  );
}
