import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOrderImport } from '@/hooks/useOrderImport';
import { useServices } from '@/hooks/useServices';
import { closeEntrySheet, useSheetStore } from '@/stores/sheetStore';
import { BottomSheet } from '../shared/BottomSheet';
import { Button } from '../shared/Button';
import { ConfirmationSheet } from '../shared/ConfirmationSheet';
import { Footnote } from '../shared/Footnote';
import { ListRow } from '../shared/ListRow';
import { ShareInstructions } from './ShareInstructions';
import { useEntryOptions } from './useEntryOptions';

export function EntrySheets() {
  const { t } = useTranslation();
  const { photoPicker } = useServices();
  const { importFromClipboard, importFromLibrary, openTypeDish } = useOrderImport();
  const options = useEntryOptions();
  const entrySheet = useSheetStore((state) => state.entrySheet);
  const openSystemSettings = () => {
    closeEntrySheet();
    void photoPicker.openSettings();
  };

  return (
    <>
      <BottomSheet isOpen={entrySheet === 'addDish'} onClose={closeEntrySheet} title={t('entry.title')}>
        {options.map(({ id, ...rowProps }) => (
          <View key={id} className="rounded-card border-2 border-border px-4 py-1">
            <ListRow {...rowProps} />
          </View>
        ))}
      </BottomSheet>
      <BottomSheet
        isOpen={entrySheet === 'screenshotHelp'}
        onClose={closeEntrySheet}
        title={t('entry.helpTitle')}
      >
        <ShareInstructions />
        <Button label={t('entry.paste')} icon="clipboard" onPress={importFromClipboard} className="mt-2" />
        <Button
          variant="tonal"
          label={t('entry.chooseFromLibrary')}
          icon="image"
          onPress={importFromLibrary}
        />
        <Footnote icon="lock" text={t('entry.privacy')} />
      </BottomSheet>
      <ConfirmationSheet
        isOpen={entrySheet === 'photoAccessDenied'}
        onClose={closeEntrySheet}
        title={t('entry.deniedTitle')}
        message={t('entry.deniedMessage')}
        confirmButton={{ label: t('entry.openSettings'), icon: 'settings', onPress: openSystemSettings }}
        alternativeButton={{ label: t('entry.typeInstead'), onPress: openTypeDish }}
      />
    </>
  );
}
