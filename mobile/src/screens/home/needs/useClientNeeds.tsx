import {
  needsOfGallery,
  needsOfLateSigners,
  needsOfLink,
  needsOfRequest,
  needsOfSignature,
  outlastsArchive,
  type StudioNeed,
} from '@glassine/core/clients/needs';
import { isAtLeast } from '@glassine/core/rules/roles';
import { useMemo } from 'react';
import { useAccount } from '../../../state/accounts/useAccount';
import { useArchivedAt } from '../../../state/clients/useClientIndex';
import { useIsDismissed } from '../../../state/clients/useDismissals';
import { useRows } from '../../../state/workspaces/useRows';
import { useWorkspaceHub, useWorkspaces } from '../../../state/workspaces/useWorkspace';
import { ClientNeedRow } from './ClientNeedRow';
import type { Need } from './need';

const stillWaiting = (needs: StudioNeed[], archivedAt?: number | null): StudioNeed[] =>
  needs.filter((need) => outlastsArchive(need, archivedAt));

/** What clients are waiting for, leaving out what is archived or dismissed. There may be thousands. */
export function useClientNeeds(): Need[] {
  const { userId } = useAccount();
  const hub = useWorkspaceHub();
  const workspaces = useWorkspaces();
  const archivedAt = useArchivedAt();
  const isDismissed = useIsDismissed();
  const news = useRows('news').data;
  const links = useRows('links').data;
  const requests = useRows('requests').data;
  const signatures = useRows('signatures').data;
  // Until then, what was dismissed or archived could show for a moment.
  const { isComplete, error } = useRows('dismissals');
  const isKnown = isComplete || error !== null;

  return useMemo(() => {
    if (!isKnown) return [];
    const now = Date.now();
    const editable = workspaces.flatMap(({ id, role }) => (isAtLeast(role, 'editor') ? id : []));
    const ofGalleries = (news ?? []).flatMap(({ id, workspaceId, waiting }) => {
      const gallery = waiting.length > 0 && hub.rows(workspaceId)?.get('galleries', id);
      return gallery ? stillWaiting(needsOfGallery(gallery, waiting), gallery.archivedAt) : [];
    });
    const ofLinks = (links ?? []).flatMap((link) => {
      const needs = needsOfLink(link, now);
      if (needs.length === 0) return [];
      const gallery = hub.rows(link.workspaceId)?.get('galleries', link.firstTargetId);
      return gallery?.publishedAt === null ? [] : stillWaiting(needs, archivedAt(link));
    });
    const ofSignatures = (signatures ?? []).flatMap((request, _, all) =>
      stillWaiting(
        [...needsOfSignature(request, userId, now), ...needsOfLateSigners(request, all)],
        archivedAt(request),
      ),
    );
    const ofRequests = (requests ?? []).flatMap((request) =>
      stillWaiting(needsOfRequest(request), archivedAt(request)),
    );
    return [...ofGalleries, ...ofLinks, ...ofRequests, ...ofSignatures]
      .filter((need) => editable.includes(need.workspaceId) && !isDismissed(need))
      .map((need) => ({ ...need, row: <ClientNeedRow need={need} /> }));
  }, [
    isKnown,
    hub,
    workspaces,
    userId,
    archivedAt,
    isDismissed,
    news,
    links,
    requests,
    signatures,
  ]);
}
