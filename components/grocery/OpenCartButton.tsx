import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { GroceryLocation } from '@/domain/api/groceryApi';
import { Button, type ButtonProps } from '../shared/Button';

export function OpenCartButton({
  location,
  variant,
}: Pick<ButtonProps, 'variant'> & { location: GroceryLocation }) {
  const { t } = useTranslation();
  return (
    <Button
      variant={variant}
      trailingIcon="external-link"
      label={t('cart.open', { chain: location.chainName })}
      onPress={() => Linking.openURL(location.cartUrl)}
    />
  );
}
