import { View } from 'react-native';
import { MutedText } from './AppText';
import { Icon, type IconName } from './Icon';

export const Footnote = ({ icon, text }: { icon: IconName; text: string }) => (
  <View className="flex-row items-center justify-center gap-1.5">
    <Icon name={icon} size={13} color="foreground-muted" />
    <MutedText variant="caption" className="shrink">
      {text}
    </MutedText>
  </View>
);
