import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CookingStyle } from '@/domain/recipe/schema';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { AppText } from '../shared/AppText';
import { Icon } from '../shared/Icon';
import { TONES } from '../shared/tones';
import { APPEARANCE_BY_STYLE } from './styleAppearance';

export function StyleLabel({ cookingStyle }: { cookingStyle: CookingStyle }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { icon, tone } = APPEARANCE_BY_STYLE[cookingStyle];
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={15} color={TONES[tone].color} />
      <AppText variant={isNarrow ? 'captionStrong' : 'smallStrong'} className="shrink">
        {t(`styles.${cookingStyle}.name`)}
      </AppText>
    </View>
  );
}
