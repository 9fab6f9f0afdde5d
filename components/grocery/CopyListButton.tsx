import { useTranslation } from 'react-i18next';
import type { Ingredient } from '@/domain/recipe/schema';
import { useListCopy } from '@/hooks/useListCopy';
import { Button, type ButtonProps } from '../shared/Button';

export function CopyListButton({
  groceryList,
  ...buttonProps
}: Partial<ButtonProps> & { groceryList: readonly Ingredient[] }) {
  const { t } = useTranslation();
  const copyList = useListCopy();
  return (
    <Button
      variant="tonal"
      icon="copy"
      label={t('grocery.copyList')}
      onPress={() => copyList(groceryList)}
      {...buttonProps}
    />
  );
}
