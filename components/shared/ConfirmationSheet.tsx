import { useTranslation } from 'react-i18next';
import { MutedText } from './AppText';
import { BottomSheet, type SheetControlProps } from './BottomSheet';
import { Button, type ButtonProps } from './Button';

interface ConfirmationSheetProps extends SheetControlProps {
  title: string;
  message: string;
  confirmButton: ButtonProps;
  /** Replaces Cancel. */
  alternativeButton?: ButtonProps;
}

export function ConfirmationSheet({
  message,
  confirmButton,
  alternativeButton,
  ...sheetProps
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheetProps}>
      <MutedText variant="body" className="mb-2">
        {message}
      </MutedText>
      <Button {...confirmButton} />
      <Button variant="text" label={t('common.cancel')} onPress={sheetProps.onClose} {...alternativeButton} />
    </BottomSheet>
  );
}
