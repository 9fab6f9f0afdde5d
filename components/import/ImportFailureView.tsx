import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMoney } from '@/domain/money';
import { useOrderImport } from '@/hooks/useOrderImport';
import { IMPORT_LIMITS } from '@/lib/import/readOrder';
import type { ImportFailure } from '@/stores/importStore';
import { setTypedDishFields } from '@/stores/typedDishStore';
import { ReceiptIllustration } from '../entry/ReceiptIllustration';
import { formatPriceText } from '../forms/FormFields';
import { Button } from '../shared/Button';
import { IconTile } from '../shared/IconTile';
import { Notice } from '../shared/Notice';
import { ActionBar, ScrollContent } from '../shared/ScreenLayout';
import { StatusView } from '../shared/StatusView';

const illustration = (
  <View>
    <ReceiptIllustration height={160} />
    <View className="absolute -bottom-2 -right-6">
      <IconTile icon="help-circle" tone="solidSecondary" size={48} />
    </View>
  </View>
);

export function ImportFailureView({ reason, totalCents }: ImportFailure) {
  const { t } = useTranslation();
  const { showScreenshotHelp, openTypeDish } = useOrderImport();
  const typeDishWithTotal = () => {
    setTypedDishFields({ price: formatPriceText(totalCents) });
    openTypeDish();
  };
  return (
    <>
      <ScrollContent>
        <StatusView
          illustration={illustration}
          title={t('review.failedTitle')}
          message={t(`review.failures.${reason}`, IMPORT_LIMITS)}
        >
          {totalCents ? (
            <Notice tone="primary" message={t('review.totalRetained', { amount: formatMoney(totalCents) })} />
          ) : null}
        </StatusView>
      </ScrollContent>
      <ActionBar>
        <Button variant="tonal" icon="image" label={t('review.tryAnother')} onPress={showScreenshotHelp} />
        <Button icon="type" label={t('entry.typeInstead')} onPress={typeDishWithTotal} />
      </ActionBar>
    </>
  );
}
