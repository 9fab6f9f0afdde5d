import { Pressable, View } from 'react-native';
import { AppText } from './AppText';

interface FilterChipGroupProps<Value extends string> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onSelect(value: Value): void;
}

/** A single choice among a few short labels. The chips share the width and wrap when it is too small. */
export function FilterChipGroup<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: FilterChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            className={`min-h-11 min-w-11 grow items-center justify-center rounded-full px-1.5 active:opacity-70 ${isSelected ? 'bg-primary' : 'bg-surface-muted'}`}
          >
            <AppText variant="smallStrong" color={isSelected ? 'on-primary' : 'foreground-muted'}>
              {getLabel(value)}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
