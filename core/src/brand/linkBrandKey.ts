import type { Bytes } from '../bytes';
import { deriveKey } from '../crypto/derive';

/** Wraps the brand key and nothing else, so that what it opens can be served before any gate. */
export const linkBrandKey = (linkId: string, secret: Bytes): Bytes =>
  deriveKey(secret, 'link brand key', linkId);
