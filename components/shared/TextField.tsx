import { useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import { AppText, MutedText } from './AppText';

export interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  hint?: string;
  error?: string | null;
  prefix?: ReactNode;
  suffix?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  prefix,
  suffix,
  ...inputProps
}: TextFieldProps) {
  const { foreground } = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  const borderClassName = error ? 'border-error' : isFocused ? 'border-primary-text' : 'border-border';
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <AppText variant="smallStrong" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        className={`flex-row items-center gap-2 rounded-control border-2 bg-surface pl-4 ${borderClassName}`}
      >
        {prefix}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="min-h-12 min-w-0 flex-1 pr-2 font-body text-[16px] placeholder:text-placeholder web:outline-none"
          style={{ color: foreground }}
          {...inputProps}
        />
        {suffix}
      </View>
      {error ? (
        <AppText role="alert" variant="small" color="error">
          {error}
        </AppText>
      ) : (
        hint !== undefined && <MutedText variant="caption">{hint}</MutedText>
      )}
    </View>
  );
}
