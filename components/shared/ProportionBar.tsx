import { View } from 'react-native';

interface ProportionBarProps {
  /** From 0 to 1. */
  ratio: number;
  tone?: 'primary' | 'secondary';
  isThin?: boolean;
}

/** A decorative bar. The figure that it draws must also appear as text. */
export const ProportionBar = ({ ratio, tone = 'primary', isThin = false }: ProportionBarProps) => (
  <View
    aria-hidden
    className={`w-full overflow-hidden rounded-full bg-surface-muted ${isThin ? 'h-1.5' : 'h-2.5'}`}
  >
    <View
      className={`h-full rounded-full ${tone === 'primary' ? 'bg-primary-bar' : 'bg-secondary-bar'}`}
      style={{ width: `${ratio * 100}%` }}
    />
  </View>
);
