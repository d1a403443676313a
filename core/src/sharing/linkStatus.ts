import type { Link } from '../api/contracts/sharing';
import { itemKey, itemRecord } from '../crypto/itemKeys';
import type { Cipher } from '../crypto/primitives';
import { workspaceKey, type Keyring } from '../crypto/workspaceKeys';

export interface NamedLink extends Link {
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
  return { ...link, deletedName: await openName().catch(() => null) };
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
