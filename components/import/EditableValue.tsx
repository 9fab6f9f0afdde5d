import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AppText, MutedText, type AppTextProps } from '../shared/AppText';
import { Icon } from '../shared/Icon';
import { Pill } from '../shared/Pill';

export function UncertaintyPill() {
  const { t } = useTranslation();
  return (
    <View className="items-start py-0.5">
      <Pill tone="secondary" icon="alert-circle" label={t('review.uncertain')} />
    </View>
  );
}

interface EditableValueProps {
  label: string;
  /** Null when the screenshot does not show the value. */
  value: string | null;
  variant?: AppTextProps['variant'];
  isUncertain?: boolean;
  onEdit(): void;
}

export function EditableValue({
  label,
  value,
  variant = 'bodyStrong',
  isUncertain = false,
  onEdit,
}: EditableValueProps) {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('review.editValue', { label, value: value ?? t('review.notShown') })}
      accessibilityHint={isUncertain ? t('review.uncertain') : undefined}
      onPress={onEdit}
      className="min-h-11 flex-row items-center justify-between gap-2 active:opacity-60"
    >
      <View className="shrink gap-0.5">
        <MutedText variant="overline">{label}</MutedText>
        {value === null ? (
          <MutedText className="py-0.5">{t('review.notShown')}</MutedText>
        ) : (
          <AppText variant={variant}>{value}</AppText>
        )}
        {isUncertain && <UncertaintyPill />}
      </View>
      <Icon name="edit-2" size={17} color="foreground-muted" />
    </Pressable>
  );
}
