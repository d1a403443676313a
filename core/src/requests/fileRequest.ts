import type { Account } from '../accounts/account';
import * as api from '../api/contracts/requests';
import { isApiError, notFound } from '../api/errors';
import { toBase64, type Base64 } from '../bytes';
import { idFrom, keyFrom, newSeed, nextSeed, seedFrom, type FormSeed } from '../crypto/formSeed';
import type { Cipher } from '../crypto/primitives';
import { workspaceKey, type Keyring } from '../crypto/workspaceKeys';
import { fulfilled } from '../fulfilled';
import { folderIdFrom, planFolder } from '../library/createFolder';
import { sealItem } from '../library/itemRows';
import { renameItem } from '../library/renameItem';
import { repairName } from '../rules/names';
import { OPEN_TO_ANYONE, prepareLink } from '../sharing/linkSecrets';
import { openShare, prepareShare, type Share } from '../sharing/shares';
import { purgeItems, trashItems } from '../trash/trashItems';
import { loadWorkspace, withCurrentKey } from '../workspaces/loadWorkspaces';
import type { Member, OpenWorkspace } from '../workspaces/openWorkspace';
import type { Workspace } from '../workspaces/workspace';
import { hashPublicKey, requestPage, requestSecrets, requestTitle } from './formats';
import { OWN_FOLDER, requestDraft, type RequestDraft } from './rules';

export interface FileRequest extends Omit<
  api.RequestRow,
  'titleEnc' | 'secretsEnc' | 'keyVersion'
> {
  title: string;
  instructions?: string;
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

type Contents = Pick<
  FileRequest,
  'id' | 'title' | 'instructions' | 'folderId' | 'seeds' | 'language'
>;

async function sealContents(
  cipher: Cipher,
  keyring: Keyring,
  share: Share,
  { id, title, language, ...held }: Contents,
): Promise<Pick<api.RequestKeys, 'titleEnc' | 'clientTitleEnc' | 'secretsEnc'>> {
  const key = workspaceKey(keyring);
  const page = { title, instructions: held.instructions };
  return {
    titleEnc: await requestTitle.seal(cipher, key, id, title),
    clientTitleEnc: await requestPage.seal(cipher, share.key, id, page),
    secretsEnc: await requestSecrets.seal(cipher, key, id, held),
  };
}

async function freshKeys(
  account: Account,
  workspace: Workspace,
  contents: Contents,
  formSeed: FormSeed,
): Promise<{ url: string; keys: api.RequestKeys }> {
  const { primitives } = account;
  const { id, language } = contents;
  // A member who was removed between two presses may know the first one's private key.
  const seed = seedFrom(formSeed, workspace.keyring.keyVersion);
  const pairSeed = keyFrom(seed, 'key pair');
  const { publicKey } = await primitives.keyPairFromSeed(pairSeed);
  const made = await prepareShare(
    account,
    workspace,
    { targetType: 'request', targetIds: [id] },
    seed,
  );
  const link = await prepareLink(account, workspace, made.share, seed, hashPublicKey(publicKey));
  const seeds = [toBase64(pairSeed), ...contents.seeds];
  const keys = {
    ...(await sealContents(primitives, workspace.keyring, made.share, { ...contents, seeds })),
    publicKey: toBase64(publicKey),
    share: made.row,
    link: { ...link.row, ...OPEN_TO_ANYONE, allowDownload: false, language },
  };
  return { url: link.url, keys };
}

/** An earlier press made the request a folder of its own, and a later one chose another. */
async function removeIfEmpty(open: OpenWorkspace, folderId: string): Promise<void> {
  if (open.library.children(folderId).length > 0) return;
  await trashItems(open, [folderId]);
  const deletion = (await open.sync()).deleted().find(({ item }) => item.id === folderId);
  if (deletion?.contents.length === 0) await purgeItems(open, [folderId]);
}

export async function createRequest(
  open: OpenWorkspace,
  draft: RequestDraft,
  seed = newSeed(open.account.primitives),
): Promise<{ id: string; url: string }> {
  const { account } = open;
  const { title, instructions, folderId: chosen, expiresAt, language } = requestDraft.parse(draft);
  const id = idFrom(seed, 'request');
  const params = { id: open.workspace.id };
  const name = repairName(title, 'folder');
  const folder = chosen === OWN_FOLDER ? await planFolder(open, null, name, seed) : undefined;
  const folderId = folder?.id ?? chosen;

  async function replaceEarlier(body: api.NewRequest): Promise<void> {
    const own = (await open.sync()).get(folderIdFrom(seed));
    const newFolder = own ? undefined : body.newFolder;
    // Only the folder's id can be taken now, and then it is in Recently Deleted.
    const ifTaken = (): Promise<never> => Promise.reject(notFound('folder'));
    await account.api.call(api.postRequest, {
      params,
      body: { ...body, newFolder, replace: true },
      ifTaken,
    });
    if (own && folder) await renameItem(open, own.id, name);
    else if (own && own.id !== folderId) await removeIfEmpty(open, own.id);
  }

  return withCurrentKey(account, open.workspace, async (current) => {
    const { url, keys } = await freshKeys(
      account,
      current,
      { id, title, instructions, folderId, language, seeds: [] },
      seed,
    );
    const newFolder = folder && {
      id: folder.id,
      parentId: folder.parentId,
      ...(await sealItem(account.primitives, current.keyring, folder)),
    };
    const body = { ...keys, id, folderId, newFolder, expiresAt };
    await account.api.call(api.postRequest, { params, body, ifTaken: () => replaceEarlier(body) });
    return { id, url };
  }).catch((error: unknown) => {
    if (!isApiError(error, 'already_used')) throw error;
    return createRequest(open, draft, nextSeed(seed));
  });
}

export function setInstructions(
  { account, workspace }: Member,
  id: string,
  instructions: string,
): Promise<unknown> {
  const { primitives } = account;
  const params = { id };
  return withCurrentKey(account, workspace, async ({ keyring }) => {
    const stored = await account.api.call(api.getRequest, { params, query: {} });
    const request = await openRequestRow(primitives, keyring, { ...stored.request, id });
    const share = await openShare(primitives, keyring, stored.share);
    if (share.targetIds[0] !== id) throw notFound('request');
    const contents = await sealContents(primitives, keyring, share, { ...request, instructions });
    const sealed = { ...contents, keyVersion: keyring.keyVersion, linkId: request.linkId };
    return account.api.call(api.patchRequest, { params, body: { sealed } });
  });
}

/** A removed member knows the old link and its private key, so both are replaced. */
export function renewRequestLink(
  { account, workspace }: OpenWorkspace,
  request: FileRequest,
  seed = newSeed(account.primitives),
): Promise<string> {
  return withCurrentKey(account, workspace, async (current) => {
    const { url, keys } = await freshKeys(
      account,
      current,
      request,
      seedFrom(seed, request.linkId),
    );
    await account.api.call(api.putRequestLink, { params: { id: request.id }, body: keys });
    return url;
  });
}
