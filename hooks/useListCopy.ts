import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { formatGroceryList } from '@/domain/grocery/groceryList';
import type { Ingredient } from '@/domain/recipe/schema';
import { showToast } from '@/stores/toastStore';

export function useListCopy() {
  const { t } = useTranslation();
  return async (groceryList: readonly Ingredient[]) => {
    if (groceryList.length === 0) return showToast(t('grocery.nothingToBuy'), 'info');
    const isCopied = await setStringAsync(formatGroceryList(groceryList)).catch(() => false);
    if (isCopied) showToast(t('grocery.copied', { count: groceryList.length }));
    else showToast(t('grocery.copyFailed'), 'error');
  };
}
