import { ActivityIndicator, Pressable } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { activateDoubleTapGuard } from '@/stores/doubleTapGuardStore';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONES } from './tones';

const VARIANTS = {
  filled: { tone: TONES.solidPrimary, sizeClassName: 'min-h-14 px-4', textVariant: 'label' },
  tonal: { tone: TONES.primary, sizeClassName: 'min-h-12 px-2', textVariant: 'smallLabel' },
  text: { tone: TONES.transparent, sizeClassName: 'min-h-11 min-w-11', textVariant: 'smallStrong' },
  destructive: { tone: TONES.error, sizeClassName: 'min-h-14 px-4', textVariant: 'label' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button(props: ButtonProps) {
  const {
    label,
    onPress,
    variant = 'filled',
    icon,
    trailingIcon,
    isDisabled = false,
    isLoading = false,
    className = '',
  } = props;
  const { tone, sizeClassName, textVariant } = VARIANTS[variant];
  const palette = usePalette();
  const iconSize = textVariant === 'label' ? 20 : 16;
  return (
    <Pressable
      role="button"
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => {
        activateDoubleTapGuard();
        onPress();
      }}
      className={`flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-70 ${sizeClassName} ${tone.className} ${isDisabled ? 'opacity-50' : ''} ${className}`}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={palette[tone.color]} />
      ) : (
        icon && <Icon name={icon} size={iconSize} color={tone.color} />
      )}
      <AppText
        variant={textVariant}
        color={tone.color}
        className={`shrink text-center ${variant === 'text' ? '' : 'pt-0.5'}`}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={tone.color} />}
    </Pressable>
  );
}
