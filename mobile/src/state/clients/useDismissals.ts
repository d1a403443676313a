import type { Dismissal } from '@glassine/core/api/contracts/clients';
import {
  coveredBy,
  dismissalOf,
  needsOfGallery,
  sendDismissals,
  type Dismissible,
} from '@glassine/core/clients/needs';
import type { Gallery } from '@glassine/core/galleries/gallery';
import { groupBy } from '@glassine/core/lists';
import { ignoreFailure } from '@glassine/core/pacing';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount } from '../accounts/useAccount';
import { useAppDispatch, useAppSelector } from '../store';
import { useRow, useRows } from '../workspaces/useRows';
import { useEditableWorkspaces, useWorkspaceHub } from '../workspaces/useWorkspace';
import { dismissedHere } from './slices';

export function useIsDismissed(): (need: Dismissible) => boolean {
  const shared = useRows('dismissals').data;
  const here = useAppSelector((state) => state.dismissed.here);
  return useMemo(() => coveredBy([...(shared ?? []), ...here]), [shared, here]);
}

const takenBack = (need: Dismissible): Dismissal => ({ ...dismissalOf(need), upTo: 0 });

interface Dismissing {
  /** It holds on this device at once, and with no connection on this device alone. */
  dismiss(needs: readonly Dismissible[]): void;
  bringBack(needs: readonly Dismissible[]): Promise<void>;
}

export function useDismiss(): Dismissing {
  const { api } = useAccount();
  const hub = useWorkspaceHub();
  const dispatch = useAppDispatch();
  // In turn, so that an undo cannot overtake its dismissal.
  const { mutateAsync: inTurn } = useMutation({
    scope: { id: 'dismissals' },
    mutationFn: (work: () => Promise<void>) => work(),
  });

  function record(needs: readonly Dismissible[], as: typeof dismissalOf): Promise<void> {
    dispatch(dismissedHere(needs.map(as)));
    return inTurn(async () => {
      for (const [workspaceId, some] of groupBy(needs, (need) => need.workspaceId)) {
        if (!workspaceId) continue;
        await sendDismissals(api, workspaceId, some.map(as));
        await hub.rows(workspaceId)?.sync();
        dispatch(dismissedHere(some.map(takenBack)));
      }
    });
  }

  return {
    dismiss: (needs) => void record(needs, dismissalOf).catch(ignoreFailure),
    bringBack: (needs) => record(needs, takenBack),
  };
}

/** Gives the function that says that the studio has taken a selection away to work from. */
export function useWorkedFrom(gallery: Gallery, selectionId: string | undefined): () => void {
  const { dismiss } = useDismiss();
  const canEdit = useEditableWorkspaces().some(({ id }) => id === gallery.workspaceId);
  const waiting = useRow('news', gallery.id)?.waiting.filter(({ id }) => id === selectionId) ?? [];
  return () => {
    if (canEdit && waiting.length > 0) dismiss(needsOfGallery(gallery, waiting));
  };
}
