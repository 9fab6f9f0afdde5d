import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { BottomSheet, type SheetControlProps } from '../shared/BottomSheet';
import { Button } from '../shared/Button';

interface FormSheetProps<Input extends FieldValues, Output extends FieldValues> extends SheetControlProps {
  title: string;
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  /** The sheet stays open when this resolves to false. */
  onSave(values: Output): void | Promise<boolean>;
  renderFields(submitForm: () => void): ReactNode;
  secondaryAction?: ReactNode;
}

function SheetForm<Input extends FieldValues, Output extends FieldValues>(
  props: FormSheetProps<Input, Output>,
) {
  const { schema, defaultValues, onSave, onClose, renderFields, secondaryAction } = props;
  const { t } = useTranslation();
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const submitForm = form.handleSubmit(async (values) => {
    if ((await onSave(values)) !== false) onClose();
  });
  return (
    <FormProvider {...form}>
      {renderFields(() => void submitForm())}
      <Button label={t('common.save')} onPress={submitForm} className="mt-2" />
      {secondaryAction}
    </FormProvider>
  );
}

export function FormSheet<Input extends FieldValues, Output extends FieldValues>(
  props: FormSheetProps<Input, Output>,
) {
  return (
    <BottomSheet isOpen={props.isOpen} onClose={props.onClose} title={props.title} requiresExplicitClose>
      <SheetForm {...props} />
    </BottomSheet>
  );
}
