import { create } from 'zustand';
import type { ImportSource } from '@/domain/order/orderImport';
import { createReviewDraft, type ReviewDraft } from '@/domain/order/reviewDraft';
import { readOrder, type ReadFailure } from '@/lib/import/readOrder';
import type { IncomingContent, Services } from '@/lib/services';

export interface ImportFailure {
  status: 'failed';
  reason: ReadFailure | 'noItems';
  /** A total in US dollars that was read although no item was. */
  totalCents: number | null;
}

type ImportSession = { status: 'reading' } | { status: 'review'; draft: ReviewDraft } | ImportFailure;

interface ImportState {
  session: ImportSession | null;
  /** Identifies the content of `session`, so that a second delivery of it is ignored. */
  contentKey: string | null;
  /** True until Import Review has opened. It stays true during Onboarding. */
  isNavigationPending: boolean;
}

const CLOSED_STATE: ImportState = { session: null, contentKey: null, isNavigationPending: false };

export const useImportStore = create<ImportState>(() => CLOSED_STATE);

async function createSession(
  services: Services,
  content: IncomingContent,
  source: ImportSource,
): Promise<ImportSession> {
  const order = await readOrder(services, content);
  if (typeof order === 'string') return { status: 'failed', reason: order, totalCents: null };
  if (order.items.length > 0) return { status: 'review', draft: createReviewDraft(order, source) };
  return {
    status: 'failed',
    reason: 'noItems',
    totalCents: order.currency === 'USD' ? order.totalCents : null,
  };
}

export async function startImport(services: Services, content: IncomingContent, source: ImportSource) {
  const contentKey = JSON.stringify(content);
  const current = useImportStore.getState();
  if (current.contentKey === contentKey) {
    if (content.type === 'image' && current.session?.status !== 'reading')
      services.imageFiles.deleteCopies(content);
    return;
  }
  useImportStore.setState({ session: { status: 'reading' }, contentKey, isNavigationPending: true });
  const session = await createSession(services, content, source);
  if (useImportStore.getState().contentKey === contentKey) useImportStore.setState({ session });
}

export const openReviewDraft = (draft: ReviewDraft) =>
  useImportStore.setState({
    session: { status: 'review', draft },
    contentKey: null,
    isNavigationPending: true,
  });

export const updateReviewDraft = (applyChange: (draft: ReviewDraft) => ReviewDraft) =>
  useImportStore.setState(({ session }) =>
    session?.status === 'review' ? { session: { status: 'review', draft: applyChange(session.draft) } } : {},
  );

/** Applies a typed correction. Leaving Import Review then needs a confirmation. */
export const correctReviewDraft: typeof updateReviewDraft = (applyChange) =>
  updateReviewDraft((draft) => ({ ...applyChange(draft), hasCorrections: true }));

export const closeImport = () => useImportStore.setState(CLOSED_STATE);

export const acknowledgeImportNavigation = () => useImportStore.setState({ isNavigationPending: false });

export const isReadingImport = () => useImportStore.getState().session?.status === 'reading';
