import { useEffect } from 'react';
import { replaceRoutes } from '@/lib/navigation';
import { acknowledgeImportNavigation, useImportStore } from '@/stores/importStore';
import { closeAllSheets } from '@/stores/sheetStore';
import { useStackNavigation } from './useStackNavigation';

/** Opens Import Review above the current screen when an import starts. This cancels a running generation. */
export function useImportNavigation() {
  const navigation = useStackNavigation();
  const isNavigationPending = useImportStore((state) => state.isNavigationPending);

  useEffect(() => {
    if (!isNavigationPending) return;
    acknowledgeImportNavigation();
    closeAllSheets();
    replaceRoutes(navigation, (routes) => {
      const reviewIndex = routes.findIndex(({ name }) => name === 'ImportReview');
      if (reviewIndex >= 0) return routes.slice(0, reviewIndex + 1);
      return [
        ...routes.filter(({ name }) => name !== 'Generating' && name !== 'Paywall'),
        { name: 'ImportReview' },
      ];
    });
  }, [isNavigationPending, navigation]);
}
