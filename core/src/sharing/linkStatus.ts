import * as z from 'zod/mini';
import type { Link } from '../api/contracts/sharing';
import { DAY } from '../clock';
import { itemKey, itemRecord } from '../crypto/itemKeys';
import type { Cipher } from '../crypto/primitives';
import { sealedJson } from '../crypto/sealed';
import { workspaceKey, type Keyring } from '../crypto/workspaceKeys';

export const MAX_LINK_NAME_LENGTH = 60;

/** Under the workspace key, bound to the link's id. */
const linkName = sealedJson('link name', z.object({ name: z.string() }));

export async function sealLinkName(
  cipher: Cipher,
  keyring: Keyring,
  linkId: string,
  name: string | undefined,
): Promise<Link['sealedName']> {
  if (!name) return null;
  const nameEnc = await linkName.seal(cipher, workspaceKey(keyring), linkId, { name });
  return { nameEnc, keyVersion: keyring.keyVersion };
}

async function openLinkName(cipher: Cipher, keyring: Keyring, link: Link): Promise<string> {
  if (!link.sealedName) return '';
  const { nameEnc, keyVersion } = link.sealedName;
  return (await linkName.open(cipher, workspaceKey(keyring, keyVersion), link.id, nameEnc)).name;
}

export interface NamedLink extends Link {
  /** Only the studio sees it. Empty if it was given none. */
  name: string;
  /** What its first item was called when that was deleted. */
  deletedName: string | null;
}

export async function openLinkRow(
  cipher: Cipher,
  keyring: Keyring,
  link: Link,
): Promise<NamedLink> {
  const { keptName } = link;
  async function openName(): Promise<string | null> {
    if (!keptName) return null;
    const wrappingKey = workspaceKey(keyring, keptName.keyVersion);
    const { key } = await itemKey.open(
      cipher,
      wrappingKey,
      link.firstTargetId,
      keptName.keyWrapped,
    );
    return (await itemRecord.open(cipher, key, link.firstTargetId, keptName.nameEnc)).name;
  }
  // A link whose name cannot be read must still be there to revoke.
  const name = await openLinkName(cipher, keyring, link).catch(() => '');
  return { ...link, name, deletedName: await openName().catch(() => null) };
}

export type LinkStatus = 'unopened' | 'opened' | 'ended' | 'expired' | 'revoked';

type Standing = Pick<Link, 'revokedAt' | 'expiresAt' | 'isEnded' | 'lastOpenedAt'>;

export function linkStatus(
  { revokedAt, expiresAt, isEnded, lastOpenedAt }: Standing,
  now: number,
): LinkStatus {
  if (revokedAt !== null) return 'revoked';
  if (isEnded) return 'ended';
  if (expiresAt !== null && expiresAt <= now) return 'expired';
  return lastOpenedAt === null ? 'unopened' : 'opened';
}

export const isWorking = (link: Standing, now: number): boolean =>
  ['unopened', 'opened'].includes(linkStatus(link, now));

/** When wrong passcodes last slowed its new visitors. Guessing that goes on is noted again each day. */
export function recentGuessing(
  link: Standing & Pick<Link, 'guessedAt'>,
  now: number,
): number | null {
  const { guessedAt } = link;
  return guessedAt && guessedAt > now - 2 * DAY && isWorking(link, now) ? guessedAt : null;
}
