import { View } from 'react-native';
import { AppText, MutedText } from './AppText';
import { OptionCard, SelectionIndicator } from './Selection';

interface OptionListProps {
  label: string;
  options: readonly { id: string; title: string; description: string }[];
  selectedId: string;
  onSelect(id: string): void;
}

export const OptionList = ({ label, options, selectedId, onSelect }: OptionListProps) => (
  <View role="radiogroup" aria-label={label} className="gap-2.5">
    {options.map(({ id, title, description }) => (
      <OptionCard
        key={id}
        isSelected={id === selectedId}
        onSelect={() => onSelect(id)}
        className="flex-row items-center gap-3 px-4 py-3"
      >
        <SelectionIndicator isSelected={id === selectedId} />
        <View className="flex-1">
          <AppText variant="bodyStrong">{title}</AppText>
          <MutedText variant="caption">{description}</MutedText>
        </View>
      </OptionCard>
    ))}
  </View>
);
