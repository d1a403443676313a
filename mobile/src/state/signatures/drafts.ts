import {
  draftId,
  forgetDraft,
  listDrafts,
  loadDraft,
  saveDraft,
  type DraftSource,
  type ListedDraft,
  type SavedDraft,
} from '@glassine/core/signatures/savedDrafts';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useId, useState } from 'react';
import { useAccount, useVault } from '../accounts/useAccount';
import { useWorkspace } from '../workspaces/useWorkspace';

/** The current workspace's, read again each time the screen comes to the front. */
export function useDrafts(): ListedDraft[] {
  const vault = useVault();
  const { id } = useWorkspace();
  const { data: drafts = [] } = useQuery({
    queryKey: ['signatureDrafts'],
    queryFn: () => listDrafts(vault),
    enabled: useIsFocused(),
  });
  return drafts.filter(({ source }) => source.workspaceId === id);
}

/** What was saved when the caller mounted. */
export function useSavedDraft(source: DraftSource): UseQueryResult<SavedDraft | null> {
  const vault = useVault();
  return useQuery({
    queryKey: ['signatureDraft', draftId(source), useId()],
    queryFn: () => loadDraft(vault, source),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Saves the draft at each change, and forgets it while it is null. Tells whether saving failed. */
export function useDraftSaving(
  source: DraftSource,
  draft: Omit<SavedDraft, 'source'> | null,
): boolean {
  const vault = useVault();
  const { primitives } = useAccount();
  const [hasFailed, setFailed] = useState(false);
  const write = useEffectEvent(() =>
    draft ? saveDraft(vault, primitives, { ...draft, source }) : forgetDraft(vault, source),
  );
  const typed = JSON.stringify(draft?.values);
  useEffect(() => {
    write().then(
      () => setFailed(false),
      () => setFailed(true),
    );
  }, [typed, draft?.document, draft?.fields]);
  return hasFailed;
}
