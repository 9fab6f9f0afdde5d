import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { COOKING_STYLES, type CookingStyle } from '@/domain/recipe/schema';
import { AppText, MutedText } from '../shared/AppText';
import { IconTile } from '../shared/IconTile';
import { OptionCard, SelectionIndicator } from '../shared/Selection';
import { APPEARANCE_BY_STYLE } from './styleAppearance';
import { StyleLabel } from './StyleLabel';

interface StyleOptionProps {
  cookingStyle: CookingStyle;
  isSelected: boolean;
  onSelect(): void;
}

function DetailedStyleOption({ cookingStyle, ...optionProps }: StyleOptionProps) {
  const { t } = useTranslation();
  const { icon, solidTone } = APPEARANCE_BY_STYLE[cookingStyle];
  return (
    <OptionCard {...optionProps} className="gap-2.5 p-3.5">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={solidTone} size={52} />
        <View className="flex-1">
          <AppText variant="subheading">{t(`styles.${cookingStyle}.name`)}</AppText>
          <MutedText>{t(`styles.${cookingStyle}.description`)}</MutedText>
        </View>
        <SelectionIndicator isSelected={optionProps.isSelected} />
      </View>
      <AppText variant="caption">
        {t(`styles.${cookingStyle}.example`)} ·{' '}
        <AppText variant="captionStrong">{t(`styles.${cookingStyle}.exampleEffort`)}</AppText>
      </AppText>
    </OptionCard>
  );
}

function CompactStyleOption({ cookingStyle, ...optionProps }: StyleOptionProps) {
  const { t } = useTranslation();
  return (
    <OptionCard {...optionProps} className="flex-1 gap-0.5 py-2.5 pl-3 pr-1">
      <StyleLabel cookingStyle={cookingStyle} />
      <MutedText variant="caption" className="pr-2">
        {t(`styles.${cookingStyle}.description`)}
      </MutedText>
    </OptionCard>
  );
}

interface CookingStylePickerProps {
  value: CookingStyle;
  onChange(cookingStyle: CookingStyle): void;
  isCompact?: boolean;
}

export function CookingStylePicker({ value, onChange, isCompact = false }: CookingStylePickerProps) {
  const { t } = useTranslation();
  const StyleOption = isCompact ? CompactStyleOption : DetailedStyleOption;
  return (
    <View
      role="radiogroup"
      aria-label={t('styles.label')}
      className={isCompact ? 'flex-row gap-2.5' : 'gap-3'}
    >
      {COOKING_STYLES.map((cookingStyle) => (
        <StyleOption
          key={cookingStyle}
          cookingStyle={cookingStyle}
          isSelected={cookingStyle === value}
          onSelect={() => onChange(cookingStyle)}
        />
      ))}
    </View>
  );
}
