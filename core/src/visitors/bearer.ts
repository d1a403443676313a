import { hex } from '@scure/base';
import type { LinkKeys } from '../crypto/linkKeys';
import type { Cipher } from '../crypto/primitives';
import type { LinkAddress } from '../sharing/linkAddress';

export interface KeyedAddress extends LinkAddress, LinkKeys {
  /** What the app left in this browser, if it belongs to a studio. */
  marker?: string | null;
}

/** Made once per browser and kept there. It is what makes a visitor the same one tomorrow. */
export const newBrowserToken = (cipher: Cipher): string => hex.encode(cipher.randomBytes(32));

/** The bearer token of every request made through a link. */
export function visitorBearer({ linkId, accessToken }: KeyedAddress, browserToken: string): string {
  return [linkId, accessToken, browserToken].join('.');
}
