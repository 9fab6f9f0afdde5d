import { useTranslation } from 'react-i18next';
import { CartContent } from '@/components/grocery/CartContent';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ScreenLayout } from '@/components/shared/ScreenLayout';
import { getGroceryLocation } from '@/domain/profile';
import { useProfile } from '@/hooks/useProfile';
import { useSavedRecipe } from '@/hooks/useSavedRecipe';
import type { ScreenProps } from '@/lib/navigation';

export function SendToCartScreen({ route }: ScreenProps<'SendToCart'>) {
  const { t } = useTranslation();
  const saved = useSavedRecipe(route.params.recipeId);
  const location = getGroceryLocation(useProfile());
  return (
    <ScreenLayout>
      <ScreenHeader title={t('cart.title')} />
      {saved && location && <CartContent saved={saved} location={location} />}
    </ScreenLayout>
  );
}
