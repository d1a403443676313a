import type { Account } from '../accounts/account';
import type { Vault } from '../accounts/vault';
import type { MemberLink } from '../api/contracts/team';
import { isApiError } from '../api/errors';
import { tryEach } from '../background/scheduler';
import { newSeed, type FormSeed } from '../crypto/formSeed';
import { fulfilled } from '../fulfilled';
import { groupBy } from '../lists';
import { renewRequestLink } from '../requests/fileRequest';
import { renewLink } from '../sharing/replaceLinks';
import { renewSignerLink } from '../signatures/requests';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { owesRotation, rotateAfterLeavers } from './manageTeam';
import { linksToReplace } from './memberLinks';
import { loadTeam } from './team';

const TO_RESEND = 'team/toResend';
const REPLACING = 'team/replacing/';

export interface LinkToResend {
  title: string;
  url: string;
  linkId?: string;
  recipients?: string[];
  /** A file request's link has this in place of those two. */
  requestId?: string;
  /** A signer's link has this in place of `linkId`: their request's id, and their seat. */
  signer?: { id: string; seat: number };
  /** When the link that it replaces stopped. */
  withdrawnAt?: number | null;
}

export async function linksToResend(vault: Vault): Promise<LinkToResend[]> {
  const keys = (await vault.keys(TO_RESEND)).sort();
  const lists = await fulfilled(keys.map((key) => vault.getJson<LinkToResend[]>(key)));
  const links = lists.flatMap((list) => list ?? []);
  // Only a request's latest link works.
  return [...new Map(links.map((link) => [link.requestId ?? link.url, link])).values()];
}

export const forgetLinksToResend = (vault: Vault): Promise<void> => vault.deleteAll(TO_RESEND);

interface Replacement {
  link: MemberLink;
  seed: FormSeed;
}

async function replaceForRequest(
  open: OpenWorkspace,
  { link, seed }: Replacement,
): Promise<LinkToResend | undefined> {
  const request = (await open.rows.fetch('requests')).find(({ id }) => id === link.firstTargetId);
  if (!request) return undefined;
  const url = await renewRequestLink(open, { ...request, linkId: link.id }, seed);
  return { title: request.title, requestId: request.id, url };
}

async function replaceForSigner(
  { account, workspace, rows }: OpenWorkspace,
  { link: { id: linkId, firstTargetId: id, recipients }, seed }: Replacement,
): Promise<LinkToResend | undefined> {
  const request = (await rows.fetch('signatures')).find((one) => one.id === id);
  const signer = request?.signers.find((one) => one.linkId && recipients.includes(one.email));
  if (!request || !signer) return undefined;
  const url = await renewSignerLink(account, workspace, { request, linkId }, seed);
  return { title: request.title, recipients, signer: { id, seat: signer.seat }, url };
}

async function replace(
  open: OpenWorkspace,
  replacement: Replacement,
): Promise<LinkToResend | undefined> {
  const { id, targetType, firstTargetId, recipients } = replacement.link;
  try {
    if (targetType === 'request') return await replaceForRequest(open, replacement);
    if (targetType === 'signature') return await replaceForSigner(open, replacement);
    return { ...(await renewLink(open, id, firstTargetId, replacement.seed)), recipients };
  } catch (error) {
    // Another of the owner's devices was first, or what the link led to has been deleted.
    if (isApiError(error, 'already_replaced') || isApiError(error, 'not_found')) return undefined;
    throw error;
  }
}

async function saveToResend(
  vault: Vault,
  link: LinkToResend,
  { withdrawnAt }: MemberLink,
): Promise<void> {
  const place = String((await vault.keys(TO_RESEND)).length).padStart(6, '0');
  await vault.setJson(`${TO_RESEND}/${place}`, [{ ...link, withdrawnAt }]);
}

async function isReplaced({ rows }: OpenWorkspace, link: MemberLink): Promise<boolean> {
  await rows.sync();
  if (link.targetType === 'signature') {
    const signers = rows.get('signatures', link.firstTargetId)?.signers;
    return signers?.every(({ linkId }) => linkId !== link.id) ?? false;
  }
  const successor =
    link.targetType === 'request'
      ? rows.get('requests', link.firstTargetId)?.linkId
      : rows.get('links', link.id)?.replacedById;
  return (successor ?? link.id) !== link.id;
}

/**
 * What only the owner's device can do once someone has gone: rotate the keys that a leaver held,
 * and replace the links that were not kept. `reopen` gives a workspace with its latest key.
 */
export async function finishRemovals(
  account: Account,
  vault: Vault,
  reopen: (workspaceId: string) => Promise<OpenWorkspace | undefined>,
): Promise<void> {
  const team = await loadTeam(account);
  if (team.rosters.length === 0) return;
  if (owesRotation(team)) await rotateAfterLeavers(account);
  // The server no longer lists a link whose replacement it stored, even if its reply was lost.
  await tryEach(await vault.keys(REPLACING), async (key) => {
    const begun = await vault.getJson<Replacement>(key);
    const open = begun && (await reopen(begun.link.workspaceId));
    const fresh = open && (await isReplaced(open, begun.link)) && (await replace(open, begun));
    if (fresh) await saveToResend(vault, fresh, begun.link);
    await vault.delete(key);
  });
  const byWorkspace = groupBy(await linksToReplace(account), (link) => link.workspaceId);
  await tryEach(byWorkspace, async ([workspaceId, links]) => {
    const open = await reopen(workspaceId);
    await tryEach(links, async (link) => {
      const replacement = { link, seed: newSeed(account.primitives) };
      await vault.setJson(REPLACING + link.id, replacement);
      const fresh = open && (await replace(open, replacement));
      if (fresh) await saveToResend(vault, fresh, link);
      await vault.delete(REPLACING + link.id);
    });
  });
}
