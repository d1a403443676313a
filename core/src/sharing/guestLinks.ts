import { putGuestLink } from '../api/contracts/audiences';
import { guestLinkSecret } from '../crypto/shareKeys';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import { fetchAddress, fetchLinkShare } from './linkSecrets';
import type { Share } from './shares';

/** Both secrets are bound to the gallery, so a server cannot have another gallery's link handed out. */
export async function attachGuestLink(
  { account, workspace }: OpenWorkspace,
  galleryId: string,
  linkId: string,
  guestLinkId: string | null,
  /** The link's share, if it is at hand. */
  share?: Share,
): Promise<void> {
  async function seal(id: string): Promise<{ id: string; secretEnc: string }> {
    const { key } = share ?? (await fetchLinkShare(account, workspace, linkId, galleryId));
    const { secret } = await fetchAddress(account, workspace, id, galleryId);
    return { id, secretEnc: await guestLinkSecret.seal(account.primitives, key, id, secret) };
  }
  const guestLink = guestLinkId ? await seal(guestLinkId) : null;
  await account.api.call(putGuestLink, { params: { id: linkId }, body: { guestLink } });
}
