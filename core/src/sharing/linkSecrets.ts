import { concatBytes } from '@noble/hashes/utils.js';
import type { Account } from '../accounts/account';
import {
  getLinkShare,
  takeLinkSecret,
  type LinkSettings,
  type NewLinkKeys,
} from '../api/contracts/sharing';
import { findBrandKey } from '../brand/brandKey';
import { wrappedBrandKey } from '../brand/formats';
import { linkBrandKey } from '../brand/linkBrandKey';
import { toBase64, type Base64, type Bytes } from '../bytes';
import { DecryptionError } from '../crypto/DecryptionError';
import { idFrom, keyFrom, type FormSeed } from '../crypto/formSeed';
import { LINK_SECRET_BYTES, deriveLinkKeys } from '../crypto/linkKeys';
import type { Cipher } from '../crypto/primitives';
import { linkedShareKey, storedLinkSecret } from '../crypto/shareKeys';
import { workspaceKey, type Keyring } from '../crypto/workspaceKeys';
import type { Workspace } from '../workspaces/workspace';
import { formatLinkAddress, type LinkAddress } from './linkAddress';
import { openShare, type Share } from './shares';

export const OPEN_TO_ANYONE: LinkSettings = {
  recipients: [],
  expiresAt: null,
  allowDownload: true,
  passcode: null,
};

/** With the target in it, a server cannot list one client's link under another's gallery. */
const placeOf = (linkId: string, firstTargetId: string | undefined): string =>
  `${linkId}/${firstTargetId}`;

export const sealLinkedBrandKey = (
  cipher: Cipher,
  { linkId, secret }: LinkAddress,
  brandKey: Bytes,
): Promise<Base64> => wrappedBrandKey.seal(cipher, linkBrandKey(linkId, secret), linkId, brandKey);

/** Makes a link's secret. `row` is what the server stores, and `url` never reaches it. */
export async function prepareLink(
  account: Account,
  workspace: Workspace,
  share: Share,
  seed: FormSeed,
  keyHash: Bytes = new Uint8Array(),
): Promise<{ url: string; row: NewLinkKeys }> {
  const { api, primitives: cipher } = account;
  const { keyring } = workspace;
  const id = idFrom(seed, 'link');
  const secret = keyFrom(seed, 'link').slice(0, LINK_SECRET_BYTES);
  const { accessToken, linkKey } = deriveLinkKeys(id, secret);
  const fragment = concatBytes(secret, keyHash);
  const place = placeOf(id, share.targetIds[0]);
  const address = { linkId: id, secret, keyHash };
  const brandKey = await findBrandKey(account, workspace);
  return {
    url: formatLinkAddress(api.baseUrl, address),
    row: {
      id,
      shareId: share.id,
      accessToken,
      linkedShareKey: await linkedShareKey.seal(cipher, linkKey, id, share.key),
      ...(brandKey && { linkedBrandKey: await sealLinkedBrandKey(cipher, address, brandKey) }),
      secretWrapped: await storedLinkSecret.seal(cipher, workspaceKey(keyring), place, fragment),
    },
  };
}

interface StoredSecret {
  id: string;
  firstTargetId: string | undefined;
  secretWrapped: Base64;
  keyVersion: number;
}

export async function openAddress(
  cipher: Cipher,
  keyring: Keyring,
  { id: linkId, firstTargetId, secretWrapped, keyVersion }: StoredSecret,
): Promise<LinkAddress> {
  const key = workspaceKey(keyring, keyVersion);
  const place = placeOf(linkId, firstTargetId);
  const fragment = await storedLinkSecret.open(cipher, key, place, secretWrapped);
  return {
    linkId,
    secret: fragment.slice(0, LINK_SECRET_BYTES),
    keyHash: fragment.slice(LINK_SECRET_BYTES),
  };
}

export async function fetchAddress(
  { api, primitives }: Account,
  { keyring }: Workspace,
  id: string,
  firstTargetId: string | undefined,
): Promise<LinkAddress> {
  const stored = await api.call(takeLinkSecret, { params: { id } });
  return openAddress(primitives, keyring, { ...stored, id, firstTargetId });
}

/** The whole link again. The server notes who asked, so ask only when a person wants it. */
export async function fetchLinkUrl(
  account: Account,
  workspace: Workspace,
  linkId: string,
  firstTargetId: string,
): Promise<string> {
  const address = await fetchAddress(account, workspace, linkId, firstTargetId);
  return formatLinkAddress(account.api.baseUrl, address);
}

/** Checked against the link's own key, or a server could have a link replaced by one to elsewhere. */
export async function fetchLinkShare(
  account: Account,
  workspace: Workspace,
  id: string,
  shownTargetId?: string,
): Promise<Share> {
  const cipher = account.primitives;
  const row = await account.api.call(getLinkShare, { params: { id } });
  const share = await openShare(cipher, workspace.keyring, row);
  const { secret } = await fetchAddress(
    account,
    workspace,
    id,
    shownTargetId ?? share.targetIds[0],
  );
  const { linkKey } = deriveLinkKeys(id, secret);
  const linked = await linkedShareKey.open(cipher, linkKey, id, row.linkedShareKey);
  if (toBase64(linked) !== toBase64(share.key)) throw new DecryptionError('linked share key');
  return { ...share, sectionIds: row.rights.sectionIds };
}
