import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MAX_DISH_NAME_LENGTH,
  MAX_PRICE_CENTS,
  MIN_DISH_NAME_LENGTH,
  type PriceError,
} from '@/domain/inputRules';
import { formatDecimalAmount, formatMoneyCompact } from '@/domain/money';
import { i18n } from '@/lib/i18n';
import { MutedText } from '../shared/AppText';
import { ServingsStepper } from '../shared/NumberStepper';
import { TextField, type TextFieldProps } from '../shared/TextField';

/** The fields in this file read their value and error from the enclosing `FormProvider`. */

interface FormTextFieldProps extends TextFieldProps {
  name: string;
  describeError(issueMessage: string): string;
}

export const describePriceError = (error: PriceError) =>
  i18n.t(`fields.priceErrors.${error}`, { max: formatMoneyCompact(MAX_PRICE_CENTS) });

export const describeNameError = () =>
  i18n.t('fields.nameError', { min: MIN_DISH_NAME_LENGTH, max: MAX_DISH_NAME_LENGTH });

export const formatPriceText = (cents: number | null) => (cents ? formatDecimalAmount(cents) : '');

export function FormTextField({ name, describeError, ...fieldProps }: FormTextFieldProps) {
  const { field, fieldState } = useController({ name });
  const issueMessage = fieldState.error?.message;
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      error={issueMessage && describeError(issueMessage)}
      {...fieldProps}
    />
  );
}

export const NameField = (props: TextFieldProps) => (
  <FormTextField
    name="name"
    autoCapitalize="words"
    autoComplete="off"
    describeError={describeNameError}
    {...props}
  />
);

export function PriceField({
  currencySymbol = '$',
  ...fieldProps
}: TextFieldProps & { currencySymbol?: string }) {
  return (
    <FormTextField
      name="price"
      inputMode="decimal"
      placeholder={formatDecimalAmount(0)}
      prefix={<MutedText variant="body">{currencySymbol}</MutedText>}
      describeError={(issueMessage) => describePriceError(issueMessage as PriceError)}
      {...fieldProps}
    />
  );
}

export function ZipField(props: Partial<TextFieldProps>) {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="zip"
      label={t('fields.zip')}
      inputMode="numeric"
      autoComplete="postal-code"
      placeholder={t('fields.zipPlaceholder')}
      describeError={() => t('fields.zipError')}
      {...props}
    />
  );
}

export function ServingsField({ label }: { label: string }) {
  const { field } = useController({ name: 'servings' });
  return <ServingsStepper label={label} value={field.value} onChange={field.onChange} />;
}
