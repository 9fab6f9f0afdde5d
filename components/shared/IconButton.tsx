import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';

const CLASS_NAME_BY_VARIANT = { muted: 'bg-surface-muted', surface: 'bg-surface', plain: 'bg-transparent' };

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof CLASS_NAME_BY_VARIANT;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, variant = 'muted', isDisabled = false }: IconButtonProps) {
  const isPlain = variant === 'plain';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${CLASS_NAME_BY_VARIANT[variant]} ${isDisabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} size={isPlain ? 17 : 20} color={isPlain ? 'foreground-muted' : 'foreground'} />
    </Pressable>
  );
}
