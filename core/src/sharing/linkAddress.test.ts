import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Bytes } from '../bytes';
import { formatLinkAddress, parseLinkAddress } from './linkAddress';

const HOST = 'https://glassine.example';
const linkId = '5d0c1f0e-8a57-4c0b-9d3e-2f6a7b8c9d01';
const secret = new Uint8Array(20).fill(200);
const url = formatLinkAddress(HOST, { linkId, secret });

test('any link reads back, and its fragment is letters and digits', () => {
  const bytes = (length: number) =>
    fc.uint8Array({ minLength: length, maxLength: length }).map((some) => some as Bytes);
  const readsBack = fc.property(
    bytes(20),
    fc.option(bytes(32), { nil: undefined }),
    (secret, keyHash) => {
      const made = formatLinkAddress(HOST, { linkId, secret, keyHash });
      expect(made).toMatch(/#[A-Za-z0-9]+$/);
      expect(parseLinkAddress(made)).toEqual({ linkId, secret, keyHash, exposed: false });
    },
  );
  fc.assert(readsBack, { seed: 7 });
});

test('what messengers add is ignored', () => {
  for (const altered of [`${url}).`, url.replace('#', '?fbclid=abc#'), url.replace('#', '/#')]) {
    expect(parseLinkAddress(altered)).toMatchObject({ linkId, secret, exposed: false });
  }
});

test('a # that became %23 still opens, and is known to be exposed', () => {
  expect(parseLinkAddress(`${url.replace('#', '%23')}?utm=1`)).toMatchObject({
    secret,
    exposed: true,
  });
});

test('a link without its whole secret is incomplete', () => {
  expect([url.split('#')[0]!, url.slice(0, -5)].map(parseLinkAddress)).toEqual([null, null]);
});
