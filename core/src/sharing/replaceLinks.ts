import { replaceLink } from '../api/contracts/sharing';
import { newSeed, seedFrom } from '../crypto/formSeed';
import { loadContents } from '../galleries/loadGalleries';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { fetchLinkShare } from './linkSecrets';
import { issueLink, type MadeLink } from './makeLink';
import type { Target } from './shares';

interface FreshLink extends MadeLink {
  title: string;
}

async function titleOf(open: OpenWorkspace, { targetType, targetIds }: Target): Promise<string> {
  const [firstId = ''] = targetIds;
  if (targetType === 'gallery') return (await loadContents(open, firstId)).gallery.title;
  const [name = '', ...others] = targetIds.flatMap((id) => open.library.get(id)?.name ?? []);
  return others.length > 0 ? `${name} +${others.length}` : name;
}

/** Revokes a link and makes another to the same target, with the same settings and new keys. */
export async function renewLink(
  open: OpenWorkspace,
  id: string,
  shownTargetId?: string,
  seed = newSeed(open.account.primitives),
): Promise<FreshLink> {
  const { api } = open.account;
  const target = await fetchLinkShare(open.account, open.workspace, id, shownTargetId);
  const link = await issueLink(
    open,
    target,
    (body) => api.call(replaceLink, { params: { id }, body }),
    seedFrom(seed, id),
  );
  return { ...link, title: await titleOf(open, target) };
}
