// Picked files are only in memory until they are queued, so they go with a session that ends first.
import { isApiError } from '@glassine/core/api/errors';
import type { UploadQueue } from '@glassine/core/uploads/queue/queue';
import { useEffect } from 'react';
import { toast } from '../../components/feedback/toast';
import { createSharedList, useSharedList } from '../../components/sheet/sharedList';
import { i18n } from '../../locales/i18n';

const dropped = createSharedList<'dropped'>();
let forget: (() => void) | undefined;

function noteDropped(): void {
  forget ??= dropped.add('dropped');
}

/** Runs a step on picked files' way to the queue. Null if the session ended before it was done. */
export async function unlessDropped<Result>(
  { closing }: UploadQueue,
  step: () => Result | Promise<Result>,
): Promise<Result | null> {
  if (closing.aborted) {
    noteDropped();
    return null;
  }
  // A question that is open when the session ends is never answered, so the step may never end.
  const note = (): void => noteDropped();
  closing.addEventListener('abort', note);
  try {
    const result = await step();
    closing.removeEventListener('abort', note);
    return closing.aborted ? null : result;
  } catch (error) {
    // After this refusal the queue is about to close.
    if (closing.aborted || isApiError(error, 'signed_out')) return null;
    closing.removeEventListener('abort', note);
    throw error;
  }
}

/** Says so at once, and again when the app is open and the files can be chosen. */
export function useTellOfDropped(isAppOpen: boolean): void {
  const isDropped = useSharedList(dropped).length > 0;
  useEffect(() => {
    if (!isDropped) return;
    toast.error(i18n.t('accounts:dropped.title'), {
      description: i18n.t(isAppOpen ? 'accounts:dropped.chooseAgain' : 'accounts:dropped.later'),
      id: 'dropped',
    });
    if (!isAppOpen) return;
    forget?.();
    forget = undefined;
  }, [isDropped, isAppOpen]);
}
