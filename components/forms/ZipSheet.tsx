import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { zipSchema } from '@/domain/inputRules';
import type { SheetControlProps } from '../shared/BottomSheet';
import { ZipField } from './FormFields';
import { FormSheet } from './FormSheet';

export const zipFormSchema = z.object({ zip: zipSchema });

interface ZipSheetProps extends SheetControlProps {
  zip: string;
  hint: string;
  onSave(values: { zip: string }): void | Promise<boolean>;
}

export function ZipSheet({ zip, hint, ...sheetProps }: ZipSheetProps) {
  const { t } = useTranslation();
  return (
    <FormSheet
      {...sheetProps}
      title={t('fields.changeZip')}
      schema={zipFormSchema}
      defaultValues={{ zip }}
      renderFields={(submitForm) => <ZipField hint={hint} onSubmitEditing={submitForm} />}
    />
  );
}
