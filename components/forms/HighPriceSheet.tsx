import { useTranslation } from 'react-i18next';
import { formatMoney } from '@/domain/money';
import { ConfirmationSheet } from '../shared/ConfirmationSheet';

interface HighPriceSheetProps {
  /** The price to confirm. The sheet is closed while it is undefined. */
  priceCents: number | undefined;
  onConfirm(): void;
  onClose(): void;
}

export function HighPriceSheet({ priceCents, onConfirm, onClose }: HighPriceSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      isOpen={priceCents !== undefined}
      onClose={onClose}
      title={t('fields.highPriceTitle', { amount: formatMoney(priceCents ?? 0) })}
      message={t('fields.highPriceMessage')}
      confirmButton={{ label: t('fields.confirmPrice'), onPress: onConfirm }}
      alternativeButton={{ label: t('fields.changePrice'), onPress: onClose }}
    />
  );
}
