import { useTranslation } from 'react-i18next';
import { readClipboard } from '@/lib/import/readClipboard';
import { openAboveTabs } from '@/lib/navigation';
import { startImport } from '@/stores/importStore';
import { closeEntrySheet, openEntrySheet } from '@/stores/sheetStore';
import { showToast } from '@/stores/toastStore';
import { useServices } from './useServices';
import { useStackNavigation } from './useStackNavigation';

/** The ways to add a dish from inside the app. */
export function useOrderImport() {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useStackNavigation();

  return {
    showScreenshotHelp: () => openEntrySheet('screenshotHelp'),

    importFromLibrary: async () => {
      closeEntrySheet();
      const result = await services.photoPicker.pickImage().catch(() => null);
      if (result === null) showToast(t('entry.pickerFailed'), 'error');
      else if (result === 'denied') openEntrySheet('photoAccessDenied');
      else if (result !== 'canceled') await startImport(services, result, 'library');
    },

    importFromClipboard: async () => {
      const content = await readClipboard(services.imageFiles).catch(() => null);
      if (content) await startImport(services, content, 'share');
      else showToast(t('entry.clipboardEmpty'), 'info');
    },

    openTypeDish: () => {
      closeEntrySheet();
      openAboveTabs(navigation, 'TypeDish');
    },
  };
}
