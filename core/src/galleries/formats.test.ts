import { expect, test } from 'vitest';
import { primitives } from '../../../dev/testing/primitives';
import type { Account } from '../accounts/account';
import { ownBrandKey } from '../brand/brandKey';
import { brandLogo, brandRecord, wrappedBrandKey } from '../brand/formats';
import { fromBase64, toBase64 } from '../bytes';
import { galleryDetails } from './details';
import { galleryContents, galleryKey } from './gallery';
import vectors from './vectors.json' with { type: 'json' };

const { id, sealed, opened } = vectors;
const key = new Uint8Array(32).fill(7);
const inner = new Uint8Array(32).fill(9);

test('a stored gallery stays readable', async () => {
  expect(await galleryKey.open(primitives, key, id, sealed.galleryKey)).toEqual(inner);
  expect(await galleryContents.open(primitives, key, id, sealed.contents)).toEqual(opened.contents);
  expect(await galleryDetails.open(primitives, key, id, sealed.details)).toEqual(opened.details);
});

test('a stored brand stays readable', async () => {
  expect(toBase64(ownBrandKey({ keys: { personalKey: key } } as Account))).toBe(
    vectors.ownBrandKey,
  );
  expect(await wrappedBrandKey.open(primitives, key, id, sealed.brandKey)).toEqual(inner);
  expect(await brandRecord.open(primitives, key, id, sealed.brand)).toEqual(opened.brand);
  expect(await brandLogo.open(primitives, key, id, fromBase64(sealed.logo))).toEqual(inner);
});
