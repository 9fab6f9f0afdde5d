import Feather from '@expo/vector-icons/Feather';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import type { ColorToken } from '@/lib/theme/tokens';

export type IconName = keyof typeof Feather.glyphMap | 'fire' | 'chef-hat';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. The control that contains it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps) {
  const glyphProps = { size, color: usePalette()[color] };
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      {name === 'fire' || name === 'chef-hat' ? (
        <MaterialCommunityIcons name={name} {...glyphProps} />
      ) : (
        <Feather name={name} {...glyphProps} />
      )}
    </View>
  );
}
