import { replaceLink, type Link } from '../api/contracts/sharing';
import { newSeed, seedFrom, type FormSeed } from '../crypto/formSeed';
import { loadContents } from '../galleries/loadGalleries';
import { mayHandOut } from '../rules/linkRights';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { attachGuestLink } from './guestLinks';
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

/** The link, or whichever has taken its place since. Undefined if that one is revoked. */
function successorOf(open: OpenWorkspace, id: string | null): Link | undefined {
  const seen = new Set<string>();
  let link = id ? open.rows.get('links', id) : undefined;
  while (link?.replacedById && !seen.has(link.id)) {
    seen.add(link.id);
    link = open.rows.get('links', link.replacedById);
  }
  return link?.revokedAt === null ? link : undefined;
}

async function swap(
  open: OpenWorkspace,
  id: string,
  shownTargetId: string | undefined,
  seed: FormSeed,
): Promise<MadeLink & { target: Target }> {
  const { api } = open.account;
  const target = await fetchLinkShare(open.account, open.workspace, id, shownTargetId);
  const link = await issueLink(
    open,
    { ...target, name: open.rows.get('links', id)?.name },
    (body) => api.call(replaceLink, { params: { id }, body }),
    seedFrom(seed, id),
  );
  return { ...link, target };
}

/** Attaches the successors of each pair, where both halves have one. */
async function attachAgain(open: OpenWorkspace, pairs: readonly Link[]): Promise<void> {
  if (pairs.length > 0) await open.rows.sync();
  for (const { id, guestLinkId, firstTargetId } of pairs) {
    const [link, guests] = [id, guestLinkId].map((old) => successorOf(open, old));
    if (!link || !guests || !mayHandOut(link.rights, guests.rights)) continue;
    // A successor that has been given another link since keeps it.
    if (link.guestLinkId === null || link.guestLinkId === guestLinkId)
      await attachGuestLink(open, firstTargetId, link.id, guests.id);
  }
}

/**
 * Revokes a link and makes another to the same target, with the same settings and new keys. The
 * guests' link that it hands out is replaced too, unless `keepsGuestLink`.
 */
export async function renewLink(
  open: OpenWorkspace,
  id: string,
  shownTargetId?: string,
  seed = newSeed(open.account.primitives),
  { keepsGuestLink = false } = {},
): Promise<FreshLink> {
  const links = await open.rows.fetch('links');
  const old = open.rows.get('links', id);
  const replacedIds = [id];
  if (old?.guestLinkId && old.revokedAt === null) {
    const { guestLinkId, firstTargetId } = old;
    if (keepsGuestLink) await attachGuestLink(open, firstTargetId, id, null);
    else {
      replacedIds.push(guestLinkId);
      if (successorOf(open, guestLinkId)?.id === guestLinkId)
        await swap(open, guestLinkId, shownTargetId, seed);
    }
  }
  const { target, ...link } = await swap(open, id, shownTargetId, seed);
  await attachAgain(
    open,
    links.filter(
      (one) => one.guestLinkId && (one.id === id || replacedIds.includes(one.guestLinkId)),
    ),
  );
  return { ...link, title: await titleOf(open, target) };
}
