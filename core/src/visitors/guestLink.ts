import { readGuestLink } from '../api/contracts/audiences';
import { guestLinkSecret } from '../crypto/shareKeys';
import { formatLinkAddress } from '../sharing/linkAddress';
import type { LinkAccess } from './sharedItems';

export interface GuestLink {
  url: string;
  hasPasscode: boolean;
}

/** The guests' link that the studio attached to this one, while that works. */
export async function openGuestLink({
  api,
  cipher,
  shareKey,
}: LinkAccess): Promise<GuestLink | null> {
  const { guestLink } = await api.call(readGuestLink);
  if (!guestLink) return null;
  const { id: linkId, secretEnc, hasPasscode } = guestLink;
  const secret = await guestLinkSecret.open(cipher, shareKey, linkId, secretEnc);
  return { url: formatLinkAddress(api.baseUrl, { linkId, secret }), hasPasscode };
}
