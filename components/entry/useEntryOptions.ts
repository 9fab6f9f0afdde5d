import { useTranslation } from 'react-i18next';
import { useOrderImport } from '@/hooks/useOrderImport';

/** The three ways to add a dish, as Home and the tab bar's sheet list them. */
export function useEntryOptions() {
  const { t } = useTranslation();
  const { showScreenshotHelp, importFromLibrary, openTypeDish } = useOrderImport();
  const options = [
    { id: 'screenshot', icon: 'share', tone: 'primary', onPress: showScreenshotHelp },
    { id: 'library', icon: 'image', tone: 'secondary', onPress: importFromLibrary },
    { id: 'typed', icon: 'type', tone: 'tertiary', onPress: openTypeDish },
  ] as const;
  return options.map((option) => ({
    ...option,
    title: t(`entry.${option.id}.title`),
    description: t(`entry.${option.id}.description`),
  }));
}
