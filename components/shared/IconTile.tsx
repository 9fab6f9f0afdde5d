import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps) {
  return (
    <View
      className={`items-center justify-center ${TONES[tone].className}`}
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={TONES[tone].color} />
    </View>
  );
}
