import { hex } from '@scure/base';
import { bytesToText, fromBase64, type Bytes } from '@glassine/core/bytes';
import {
  answerChallenge,
  deriveAccountKeys,
  recoverAccountSecret,
  storedPhrase,
} from '@glassine/core/crypto/accountKeys';
import { decryptWhole } from '@glassine/core/crypto/content';
import { itemKey, itemRecord } from '@glassine/core/crypto/itemKeys';
import { deriveLinkKeys, encodeLinkSecret } from '@glassine/core/crypto/linkKeys';
import type { Primitives } from '@glassine/core/crypto/primitives';
import { grant, linkedShareKey, shareKey, storedLinkSecret } from '@glassine/core/crypto/shareKeys';
import { openWorkspaceKey, workspaceName } from '@glassine/core/crypto/workspaceKeys';
import vectors from './vectors.json' with { type: 'json' };

const { ids, sealed } = vectors;

export const expectedFromVectors: object = vectors.opened;

async function openAsOwner(primitives: Primitives): Promise<{ key: Bytes; opened: object }> {
  const entropy = hex.decode(vectors.opened.phraseEntropy) as Bytes;
  const secret = await recoverAccountSecret(primitives, entropy, ids.user, sealed.accountSecret);
  const { pair, personalKey } = await deriveAccountKeys(primitives, secret);
  const address = { workspaceId: ids.workspace, keyVersion: 1, memberId: ids.user };
  const parties = { member: pair, ownerPublicKey: pair.publicKey };
  const key = await openWorkspaceKey(primitives, parties, address, sealed.workspaceKey);
  const file = await itemKey.open(primitives, key, ids.file, sealed.itemKey);
  const { key: _key, ...target } = await shareKey.open(primitives, key, ids.share, sealed.shareKey);
  const opened = {
    phraseEntropy: hex.encode(
      await storedPhrase.open(primitives, personalKey, ids.user, sealed.phrase),
    ),
    publicKey: hex.encode(pair.publicKey),
    challengeAnswer: await answerChallenge(primitives, pair, sealed.challenge),
    workspaceName: await workspaceName.open(primitives, key, ids.workspace, sealed.workspaceName),
    parentId: file.parentId,
    record: await itemRecord.open(primitives, file.key, ids.file, sealed.itemRecord),
    target,
  };
  return { key, opened };
}

async function openAsClient(primitives: Primitives, secret: Bytes): Promise<object> {
  const { accessToken, linkKey } = deriveLinkKeys(ids.link, secret);
  const shared = await linkedShareKey.open(primitives, linkKey, ids.link, sealed.linkedShareKey);
  const key = await grant.open(primitives, shared, ids.file, sealed.grant);
  const content = { fileId: ids.file, rendition: 'original', key } as const;
  const bytes = await decryptWhole(primitives, content, fromBase64(sealed.content));
  return { linkFragment: encodeLinkSecret(secret), accessToken, content: bytesToText(bytes) };
}

/** Walks the committed key tree from the recovery phrase to a client's download. */
export async function openVectors(primitives: Primitives): Promise<object> {
  const { key, opened } = await openAsOwner(primitives);
  const place = `${ids.link}/${ids.folder}`;
  const secret = await storedLinkSecret.open(primitives, key, place, sealed.linkSecret);
  return { ...opened, ...(await openAsClient(primitives, secret)) };
}
