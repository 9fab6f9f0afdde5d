import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DishPicture } from '../shared/DishPicture';
import { ServingsStepper } from '../shared/NumberStepper';

const getPlateSize = (plateCount: number) =>
  plateCount <= 2 ? 104 : plateCount <= 3 ? 76 : plateCount <= 8 ? 56 : 38;

export function HouseholdSizePicker({
  value,
  onChange,
}: {
  value: number;
  onChange(servings: number): void;
}) {
  const { t } = useTranslation();
  return (
    <View className="flex-col-reverse gap-3 rounded-card border-2 border-border p-3">
      <View className="h-36 items-center rounded-control bg-primary-subtle">
        <View className="w-60 flex-1 flex-row flex-wrap content-center justify-center gap-0.5">
          {Array.from({ length: value }, (_, index) => (
            <DishPicture key={index} category="tomato-pasta" size={getPlateSize(value)} />
          ))}
        </View>
      </View>
      <View className="pl-1">
        <ServingsStepper label={t('recipe.servings')} value={value} onChange={onChange} />
      </View>
    </View>
  );
}
