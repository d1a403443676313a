import type { Account } from '../accounts/account';
import type { Vault } from '../accounts/vault';
import { fulfilled } from '../fulfilled';
import { renewWithdrawnRequests } from '../requests/fileRequest';
import { replaceWithdrawnLinks } from '../sharing/replaceLinks';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { owesRotation, rotateAfterLeavers } from './manageTeam';
import { loadTeam } from './team';

const TO_RESEND = 'team/toResend';

export interface LinkToResend {
  title: string;
  url: string;
}

export async function linksToResend(vault: Vault): Promise<LinkToResend[]> {
  const keys = (await vault.keys(TO_RESEND)).sort();
  const lists = await fulfilled(keys.map((key) => vault.getJson<LinkToResend[]>(key)));
  return lists.flatMap((links) => links ?? []);
}

export const forgetLinksToResend = (vault: Vault): Promise<void> => vault.deleteAll(TO_RESEND);

async function replaceLinks(open: OpenWorkspace, vault: Vault): Promise<void> {
  // Each is saved at once, since the server stops listing a link as soon as it is replaced.
  async function keep(link: LinkToResend): Promise<void> {
    const place = String((await vault.keys(TO_RESEND)).length).padStart(6, '0');
    await vault.setJson(`${TO_RESEND}/${place}`, [link]);
  }
  await open.sync();
  await replaceWithdrawnLinks(open, keep);
  await renewWithdrawnRequests(open, keep);
}

/**
 * What only the owner's device can do once someone has gone: rotate the keys that a leaver held,
 * and replace the links that were ended. `reopen` gives a workspace with its latest key.
 */
export async function finishRemovals(
  account: Account,
  vault: Vault,
  reopen: (workspaceId: string) => Promise<OpenWorkspace | undefined>,
): Promise<void> {
  let team = await loadTeam(account);
  if (owesRotation(team)) team = await rotateAfterLeavers(account).then(() => loadTeam(account));
  for (const { workspaceId, keyVersion } of team.rosters.map(({ keyring }) => keyring)) {
    const finishedUpTo = `team/finishedUpTo/${workspaceId}`;
    const finished = await vault.getJson<number>(finishedUpTo).catch(() => undefined);
    if (keyVersion <= (finished ?? 1)) continue;
    const open = await reopen(workspaceId);
    if (open) await replaceLinks(open, vault);
    await vault.setJson(finishedUpTo, keyVersion);
  }
}
