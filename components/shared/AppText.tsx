import { Text, type TextProps } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import type { ColorToken } from '@/lib/theme/tokens';

const CLASS_NAME_BY_VARIANT = {
  total: 'font-display text-5xl',
  display: 'font-display text-3xl',
  title: 'font-display text-2xl',
  heading: 'font-heading text-xl',
  subheading: 'font-heading text-lg',
  label: 'font-heading text-base',
  smallLabel: 'font-heading text-sm',
  body: 'font-body text-base',
  bodyStrong: 'font-strong text-base',
  small: 'font-body text-sm',
  smallStrong: 'font-strong text-sm',
  caption: 'font-body text-xs',
  captionStrong: 'font-strong text-xs',
  overline: 'font-strong text-2xs uppercase tracking-wider',
};

/** Large type reaches a readable size sooner, so it follows the system text size less far. */
const LARGE_VARIANTS = ['total', 'display', 'title'];

export interface AppTextProps extends Omit<TextProps, 'style'> {
  variant?: keyof typeof CLASS_NAME_BY_VARIANT;
  color?: ColorToken;
}

export function AppText({
  variant = 'body',
  color = 'foreground',
  className = '',
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={LARGE_VARIANTS.includes(variant) ? 1.3 : 2}
      className={`${CLASS_NAME_BY_VARIANT[variant]} ${className}`}
      style={{ color: palette[color] }}
      {...textProps}
    />
  );
}

/** Secondary text: small and muted unless the props say otherwise. */
export const MutedText = (props: AppTextProps) => (
  <AppText variant="small" color="foreground-muted" {...props} />
);
