import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { queueFor, scriptedTarget } from '../../../dev/testing/uploadsQueue';
import { sourceFromBytes } from '../uploads/picking/source';

const sha256 = (...pieces: (Uint8Array | string)[]) =>
  pieces.reduce((hash, piece) => hash.update(piece), createHash('sha256')).digest();

test('a content hash is made as documented, since stored ones must go on matching', async () => {
  const part = 16_776_768;
  const bytes = new Uint8Array(part + 3).fill(1, part);
  const label = '["glassine",1,"content hash"]';
  const first = sha256(label, sha256(bytes.subarray(0, part)));
  const second = sha256(label, first, sha256(bytes.subarray(part)));

  const queue = queueFor(scriptedTarget());
  expect(await queue.contentHashOf(sourceFromBytes('film', '', bytes))).toBe(
    `1:${second.toString('base64')}`,
  );
});
