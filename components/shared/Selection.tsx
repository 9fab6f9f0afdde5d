import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';

export function SelectionIndicator({
  isSelected,
  shape = 'radio',
}: {
  isSelected: boolean;
  shape?: 'radio' | 'checkbox';
}) {
  const shapeClassName = shape === 'radio' ? 'rounded-full' : 'rounded-lg';
  return (
    <View
      className={`h-6 w-6 items-center justify-center border-2 ${shapeClassName} ${isSelected ? 'border-primary-text bg-primary-text' : 'border-outline'}`}
    >
      {isSelected && <Icon name="check" size={15} color="surface" />}
    </View>
  );
}

interface OptionCardProps {
  isSelected: boolean;
  onSelect(): void;
  className?: string;
}

export const SELECTED_OPTION_CLASS_NAME = 'border-primary-text bg-primary-subtle';

/** One option of a radio group. */
export const OptionCard = ({
  isSelected,
  onSelect,
  className = '',
  children,
}: PropsWithChildren<OptionCardProps>) => (
  <Pressable
    role="radio"
    aria-checked={isSelected}
    onPress={onSelect}
    className={`rounded-card border-2 active:opacity-70 ${isSelected ? SELECTED_OPTION_CLASS_NAME : 'border-border bg-surface'} ${className}`}
  >
    {children}
  </Pressable>
);
