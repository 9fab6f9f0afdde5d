import { create } from 'zustand';
import { activateDoubleTapGuard } from './doubleTapGuardStore';

/** The sheets that start an import. They are global because Home, the tab bar and Import Review open them. */
export type EntrySheet = 'addDish' | 'screenshotHelp' | 'photoAccessDenied';

interface SheetState {
  entrySheet: EntrySheet | null;
  /** One close callback for each open sheet. */
  closeCallbacks: (() => void)[];
}

export const useSheetStore = create<SheetState>(() => ({ entrySheet: null, closeCallbacks: [] }));

export const openEntrySheet = (entrySheet: EntrySheet) => useSheetStore.setState({ entrySheet });

export const closeEntrySheet = () => useSheetStore.setState({ entrySheet: null });

/** Records an open sheet and returns the function that removes the record. */
export function registerOpenSheet(closeSheet: () => void) {
  const setIsOpen = (isOpen: boolean) => {
    activateDoubleTapGuard();
    useSheetStore.setState(({ closeCallbacks }) => ({
      closeCallbacks: isOpen
        ? [...closeCallbacks, closeSheet]
        : closeCallbacks.filter((callback) => callback !== closeSheet),
    }));
  };
  setIsOpen(true);
  return () => setIsOpen(false);
}

export const closeAllSheets = () =>
  useSheetStore.getState().closeCallbacks.forEach((closeSheet) => closeSheet());
