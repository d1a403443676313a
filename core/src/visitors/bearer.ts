import { hex } from '@scure/base';
import { deriveLinkKeys } from '../crypto/linkKeys';
import type { Cipher } from '../crypto/primitives';
import type { LinkAddress } from '../sharing/linkAddress';

/** Made once per browser and kept there. It is what makes a visitor the same one tomorrow. */
export const newBrowserToken = (cipher: Cipher): string => hex.encode(cipher.randomBytes(32));

/** The bearer token of every request made through a link. */
export function visitorBearer({ linkId, secret }: LinkAddress, browserToken: string): string {
  return [linkId, deriveLinkKeys(linkId, secret).accessToken, browserToken].join('.');
}
