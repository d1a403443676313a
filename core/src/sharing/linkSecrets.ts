import { concatBytes } from '@noble/hashes/utils.js';
import type { Account } from '../accounts/account';
import { takeLinkSecret, type LinkSettings, type NewLinkKeys } from '../api/sharing';
import type { Bytes } from '../bytes';
import { newId } from '../crypto/random';
import {
  LINK_SECRET_BYTES,
  deriveLinkKeys,
  linkedShareKey,
  newLinkSecret,
  storedLinkSecret,
} from '../crypto/shareKeys';
import { workspaceKey } from '../crypto/workspaceKeys';
import type { Workspace } from '../workspaces/workspace';
import { formatLinkAddress } from './linkAddress';
import type { Keyed } from './shares';

export const OPEN_TO_ANYONE: LinkSettings = {
  recipients: [],
  expiresAt: null,
  allowDownload: true,
  passcode: null,
};

/** Makes a link's secret. `row` is what the server stores, and `url` never reaches it. */
export async function prepareLink(
  { api, primitives: cipher }: Account,
  { keyring }: Workspace,
  share: Keyed,
  keyHash: Bytes = new Uint8Array(),
): Promise<{ url: string; row: NewLinkKeys }> {
  const id = newId(cipher);
  const secret = newLinkSecret(cipher);
  const { accessToken, linkKey } = deriveLinkKeys(id, secret);
  const fragment = concatBytes(secret, keyHash);
  return {
    url: formatLinkAddress(api.baseUrl, { linkId: id, secret, keyHash }),
    row: {
      id,
      shareId: share.id,
      accessToken,
      linkedShareKey: await linkedShareKey.seal(cipher, linkKey, id, share.key),
      secretWrapped: await storedLinkSecret.seal(cipher, workspaceKey(keyring), id, fragment),
    },
  };
}

/** The whole link again. The server notes who asked, so ask only when a person wants it. */
export async function fetchLinkUrl(
  { api, primitives }: Account,
  { keyring }: Workspace,
  linkId: string,
): Promise<string> {
  const { secretWrapped, keyVersion } = await api.call(takeLinkSecret, { params: { id: linkId } });
  const key = workspaceKey(keyring, keyVersion);
  const fragment = await storedLinkSecret.open(primitives, key, linkId, secretWrapped);
  return formatLinkAddress(api.baseUrl, {
    linkId,
    secret: fragment.slice(0, LINK_SECRET_BYTES),
    keyHash: fragment.slice(LINK_SECRET_BYTES),
  });
}
