import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, MutedText } from '../shared/AppText';
import { BrandMark } from '../shared/BrandLogo';
import { DishPicture } from '../shared/DishPicture';
import { IconTile } from '../shared/IconTile';
import { ReceiptIllustration } from './ReceiptIllustration';

const shareIllustration = (
  <View>
    <View className="pr-6">
      <IconTile icon="share" tone="surface" size={38} />
    </View>
    <View className="-mt-3 items-end">
      <BrandMark size={38} />
    </View>
  </View>
);

const STEPS = [
  { id: 'capture', className: 'bg-primary-subtle', illustration: <ReceiptIllustration height={72} /> },
  { id: 'share', className: 'bg-tertiary-subtle', illustration: shareIllustration },
  {
    id: 'cook',
    className: 'bg-secondary-subtle',
    illustration: <DishPicture category="pad-thai" size={74} />,
  },
] as const;

export function ShareInstructions() {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2.5">
      {STEPS.map(({ id, className, illustration }) => (
        <View key={id} className="flex-1">
          <View className={`mb-2 h-24 items-center justify-center rounded-control ${className}`}>
            {illustration}
          </View>
          <AppText variant="smallStrong" className="text-center" maxFontSizeMultiplier={1.3}>
            {t(`entry.steps.${id}.title`)}
          </AppText>
          <MutedText variant="caption" className="text-center" maxFontSizeMultiplier={1.3}>
            {t(`entry.steps.${id}.description`)}
          </MutedText>
        </View>
      ))}
    </View>
  );
}
