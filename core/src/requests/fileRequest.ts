import type { Account } from '../accounts/account';
import * as api from '../api/contracts/requests';
import { toBase64, type Base64 } from '../bytes';
import type { Cipher } from '../crypto/primitives';
import { newId, newKey } from '../crypto/random';
import { workspaceKey, type Keyring } from '../crypto/workspaceKeys';
import { fulfilled } from '../fulfilled';
import { planFolder } from '../library/createFolder';
import { sealItem } from '../library/itemRows';
import { repairName } from '../rules/names';
import { OPEN_TO_ANYONE, prepareLink } from '../sharing/linkSecrets';
import { prepareShare } from '../sharing/shares';
import { loadWorkspace, withCurrentKey } from '../workspaces/loadWorkspaces';
import type { Member, OpenWorkspace } from '../workspaces/openWorkspace';
import type { Workspace } from '../workspaces/workspace';
import { hashPublicKey, requestSecrets, requestTitle } from './formats';
import { OWN_FOLDER, requestDraft, statusAt, type RequestDraft } from './rules';

export interface FileRequest extends Omit<
  api.RequestRow,
  'titleEnc' | 'secretsEnc' | 'keyVersion'
> {
  title: string;
  folderId: string | null;
  seeds: Base64[];
}

export async function openRequestRow(
  cipher: Cipher,
  keyring: Keyring,
  row: api.RequestRow,
): Promise<FileRequest> {
  const { titleEnc, secretsEnc, keyVersion, ...facts } = row;
  const key = workspaceKey(keyring, keyVersion);
  const title = await requestTitle.open(cipher, key, row.id, titleEnc);
  return { ...facts, title, ...(await requestSecrets.open(cipher, key, row.id, secretsEnc)) };
}

/** Leaves out a row that cannot be opened, so that it does not hide the others. */
export async function openRequests(
  { account, workspace }: Member,
  rows: api.RequestRow[],
): Promise<FileRequest[]> {
  const isBehind = rows.some(({ keyVersion }) => keyVersion > workspace.keyring.keyVersion);
  const current = isBehind ? await loadWorkspace(account, workspace.id) : workspace;
  return fulfilled(rows.map((row) => openRequestRow(account.primitives, current.keyring, row)));
}

type Contents = Pick<FileRequest, 'id' | 'title' | 'folderId' | 'seeds'>;

async function freshKeys(
  account: Account,
  workspace: Workspace,
  { id, title, ...held }: Contents,
): Promise<{ url: string; keys: api.RequestKeys }> {
  const { primitives } = account;
  const seed = newKey(primitives);
  const { publicKey } = await primitives.keyPairFromSeed(seed);
  const made = await prepareShare(account, workspace, { targetType: 'request', targetIds: [id] });
  const link = await prepareLink(account, workspace, made.share, hashPublicKey(publicKey));
  const key = workspaceKey(workspace.keyring);
  const secrets = { ...held, seeds: [toBase64(seed), ...held.seeds] };
  const keys = {
    titleEnc: await requestTitle.seal(primitives, key, id, title),
    clientTitleEnc: await requestTitle.seal(primitives, made.share.key, id, title),
    secretsEnc: await requestSecrets.seal(primitives, key, id, secrets),
    publicKey: toBase64(publicKey),
    share: made.row,
    link: { ...link.row, ...OPEN_TO_ANYONE, allowDownload: false },
  };
  return { url: link.url, keys };
}

export async function createRequest(
  open: OpenWorkspace,
  draft: RequestDraft,
): Promise<{ id: string; url: string }> {
  const { account } = open;
  const { title, folderId: chosen, expiresAt } = requestDraft.parse(draft);
  const id = newId(account.primitives);
  const folder =
    chosen === OWN_FOLDER ? await planFolder(open, null, repairName(title, 'folder')) : undefined;
  const folderId = folder?.id ?? chosen;
  return withCurrentKey(account, open.workspace, async (current) => {
    const { url, keys } = await freshKeys(account, current, { id, title, folderId, seeds: [] });
    const newFolder = folder && {
      id: folder.id,
      parentId: folder.parentId,
      ...(await sealItem(account.primitives, current.keyring, folder)),
    };
    const body = { ...keys, id, folderId, newFolder, expiresAt };
    await account.api.call(api.postRequest, { params: { id: current.id }, body });
    return { id, url };
  });
}

/** A removed member knows the old link and its private key, so both are replaced. */
export function renewRequestLink(
  { account, workspace }: OpenWorkspace,
  request: FileRequest,
): Promise<string> {
  return withCurrentKey(account, workspace, async (current) => {
    const { url, keys } = await freshKeys(account, current, request);
    await account.api.call(api.putRequestLink, { params: { id: request.id }, body: keys });
    return url;
  });
}

/** After a member's removal: the open requests whose new links have to be sent again. */
export async function renewWithdrawnRequests(
  open: OpenWorkspace,
  keep: (link: { title: string; url: string }) => unknown,
): Promise<void> {
  const withdrawn = (await open.rows.fetch('requests')).filter(
    (request) => request.isLinkRevoked && statusAt(request, open.clock.now()) !== 'expired',
  );
  for (const request of withdrawn) {
    await keep({ title: request.title, url: await renewRequestLink(open, request) });
  }
}
