import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deriveLinkKeys, deriveLinkKeysWith, LINK_SECRET_BYTES } from './linkKeys';

test('a browser’s own HKDF gives a link the keys that the app made it with', () => {
  const secrets = fc.uint8Array({ minLength: LINK_SECRET_BYTES, maxLength: LINK_SECRET_BYTES });
  return fc.assert(
    fc.asyncProperty(fc.uuid(), secrets, async (linkId, secret) => {
      expect(await deriveLinkKeysWith(crypto, linkId, secret)).toEqual(
        deriveLinkKeys(linkId, secret),
      );
    }),
    { seed: 1 },
  );
});
