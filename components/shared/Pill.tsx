import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isProminent?: boolean;
}

export function Pill({ label, tone = 'primary', icon, isProminent = false }: PillProps) {
  const { className, color } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full ${isProminent ? 'px-3 py-1.5' : 'px-2.5 py-0.5'} ${className}`}
    >
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText
        variant={isProminent ? 'overline' : 'captionStrong'}
        color={color}
        className="shrink"
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </AppText>
    </View>
  );
}
