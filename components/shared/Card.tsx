import { Pressable, View, type PressableProps, type ViewProps } from 'react-native';
import { SHADOWS } from '@/lib/theme/tokens';

export const Card = ({ className = '', ...viewProps }: ViewProps) => (
  <View className={`rounded-card bg-surface ${className}`} style={SHADOWS.card} {...viewProps} />
);

export const PressableCard = ({ className = '', ...pressableProps }: PressableProps) => (
  <Pressable
    role="button"
    className={`rounded-card bg-surface active:opacity-70 ${className}`}
    style={SHADOWS.card}
    {...pressableProps}
  />
);

export const Divider = () => <View className="h-px bg-border" />;
