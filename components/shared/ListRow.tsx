import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText, MutedText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './tones';

interface ListRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description?: string;
  accessory?: ReactNode;
  /** Makes the row a button. */
  onPress?(): void;
}

export function ListRow({ icon, tone, title, description, accessory, onPress }: ListRowProps) {
  const content = (
    <>
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1 self-center">
        <AppText variant="bodyStrong" color={tone === 'error' ? 'error' : 'foreground'}>
          {title}
        </AppText>
        {description !== undefined && <MutedText>{description}</MutedText>}
      </View>
      {accessory ?? (onPress && <Icon name="chevron-right" color="foreground-muted" />)}
    </>
  );
  if (!onPress) return <View className="flex-row gap-3 py-3">{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-row items-center gap-3 py-3 active:opacity-60"
    >
      {content}
    </Pressable>
  );
}
