import { i18n } from '@/lib/i18n';
import { showToast } from './toastStore';

let lastWrite: Promise<unknown> = Promise.resolve();

/**
 * Runs `write` after all earlier writes. `write` updates its store only after storage has accepted the
 * change, so no screen shows unsaved data. On failure this shows a message and resolves to false.
 */
export function enqueueWrite(write: () => Promise<void>): Promise<boolean> {
  const result = lastWrite.then(write).then(
    () => true,
    () => {
      showToast(i18n.t('storage.writeFailed'), 'error');
      return false;
    },
  );
  lastWrite = result;
  return result;
}
