import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_SERVINGS, MIN_SERVINGS } from '@/domain/recipe/schema';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface NumberStepperProps {
  /** What the number counts, for screen readers: "servings". */
  name: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function NumberStepper({ name, value, min, max, onChange }: NumberStepperProps) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={name} className="flex-row items-center rounded-control bg-surface-muted">
      <IconButton
        icon="minus"
        label={t('common.decrease', { name })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="subheading" aria-live="polite" className="min-w-7 pt-0.5 text-center">
        {value}
      </AppText>
      <IconButton
        icon="plus"
        label={t('common.increase', { name })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

export const LabeledStepper = ({ label, ...stepperProps }: NumberStepperProps & { label: string }) => (
  <View className="flex-row items-center gap-3">
    <AppText variant="smallStrong" className="flex-1">
      {label}
    </AppText>
    <NumberStepper {...stepperProps} />
  </View>
);

export function ServingsStepper(props: Pick<NumberStepperProps, 'value' | 'onChange'> & { label: string }) {
  const { t } = useTranslation();
  return <LabeledStepper name={t('common.servingsName')} min={MIN_SERVINGS} max={MAX_SERVINGS} {...props} />;
}
