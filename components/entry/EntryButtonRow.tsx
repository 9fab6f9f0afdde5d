import { View } from 'react-native';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { AppText } from '../shared/AppText';
import { PressableCard } from '../shared/Card';
import { IconTile } from '../shared/IconTile';
import { useEntryOptions } from './useEntryOptions';

export function EntryButtonRow() {
  const isNarrow = useIsNarrowScreen();
  const options = useEntryOptions();
  return (
    <View className="flex-row gap-2.5">
      {options.map(({ id, icon, tone, title, onPress }) => (
        <PressableCard key={id} onPress={onPress} className="flex-1 items-center gap-2 px-1 py-3">
          <IconTile icon={icon} tone={tone} />
          <AppText
            variant={isNarrow ? 'captionStrong' : 'smallStrong'}
            className="text-center"
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </AppText>
        </PressableCard>
      ))}
    </View>
  );
}
