import { createDecipheriv, randomBytes } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { primitives } from '../../../dev/testing/primitives';
import { decryptSegments, decryptWhole, encryptWhole } from './content';
import {
  PART_BYTES,
  SEGMENT_BYTES,
  SEGMENT_PLAIN_BYTES,
  decryptedSize,
  encryptedPartSize,
  encryptedSize,
  encryptedSpan,
  partCount,
  plainSpan,
  segmentsHolding,
} from './contentSizes';
import { DecryptionError } from './DecryptionError';
import { newKey } from './random';

fc.configureGlobal({ seed: 1, numRuns: 30 });

const file = { fileId: 'file', rendition: 'original', key: newKey(primitives) } as const;
const source = new Uint8Array(randomBytes(4 * SEGMENT_PLAIN_BYTES));
const encrypted = await encryptWhole(primitives, file, source);

const segment = (index) => encrypted.subarray(index * SEGMENT_BYTES, (index + 1) * SEGMENT_BYTES);
const join = (pieces) => new Uint8Array(Buffer.concat(pieces));
const expectRefusal = (bytes, as = file) =>
  expect(decryptWhole(primitives, as, bytes).then(() => 'opened')).rejects.toThrow(DecryptionError);

const offsets = fc.oneof(
  fc.nat(source.length),
  fc
    .tuple(fc.nat(3), fc.integer({ min: -1, max: 1 }))
    .map(([segments, extra]) => Math.max(0, segments * SEGMENT_PLAIN_BYTES + extra)),
);

test('any size round-trips, at the predicted length', () =>
  fc.assert(
    fc.asyncProperty(offsets, async (size) => {
      const bytes = await encryptWhole(primitives, file, source.subarray(0, size));
      expect(bytes.length).toBe(encryptedSize(size));
      const opened = await decryptWhole(primitives, file, bytes);
      expect(Buffer.compare(opened, source.subarray(0, size))).toBe(0);
    }),
    { examples: [[0]] },
  ));

test('any range reads from its own segments alone', () =>
  fc.assert(
    fc.asyncProperty(offsets, offsets, async (a, b) => {
      fc.pre(a !== b);
      const [start, end] = [Math.min(a, b), Math.max(a, b)];
      const segments = segmentsHolding({ start, end });
      const stored = encryptedSpan(source.length, segments);
      const content = { ...file, plainSize: source.length };
      const pieces = await decryptSegments(
        primitives,
        content,
        segments,
        encrypted.subarray(stored.start, stored.end),
      );
      const skip = plainSpan(source.length, segments).start;
      expect(
        Buffer.compare(
          join(pieces).subarray(start - skip, end - skip),
          source.subarray(start, end),
        ),
      ).toBe(0);
    }),
  ));

test('any flipped bit fails', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(encrypted.length - 1), fc.nat(7), async (at, bit) => {
      const flipped = encrypted.slice();
      flipped[at] ^= 1 << bit;
      await expectRefusal(flipped);
    }),
  ));

test('any dropped, repeated or reordered segment fails', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.nat(3), { maxLength: 5 }), async (order) => {
      fc.pre(order.join() !== '0,1,2,3');
      await expectRefusal(join(order.map(segment)));
    }),
    { examples: [[[]], [[0]], [[3]], [[0, 1, 2]], [[0, 2, 1, 3]], [[0, 1, 2, 3, 3]]] },
  ));

test('any truncation fails', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(encrypted.length - 1), async (length) => {
      await expectRefusal(encrypted.subarray(0, length));
    }),
  ));

test('content moved to another file or rendition fails', async () => {
  await expectRefusal(encrypted, { ...file, fileId: 'another' });
  await expectRefusal(encrypted, { ...file, rendition: 'preview' });
});

test('a segment is what the docs say: nonce, AES-256-GCM ciphertext, tag', () => {
  const decipher = createDecipheriv('aes-256-gcm', file.key, segment(1).subarray(0, 12))
    .setAAD(Buffer.from('["glassine",1,"segment","file","original",1,"more"]'))
    .setAuthTag(segment(1).subarray(-16));
  const opened = Buffer.concat([decipher.update(segment(1).subarray(12, -16)), decipher.final()]);
  expect(opened.equals(source.subarray(1_048_548, 2 * 1_048_548))).toBe(true);
});

test('the parts of a file up to 50 GB are full but for the last, and add up', () =>
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 50e9 }), (size) => {
      const last = encryptedPartSize(size, partCount(size));
      expect(last).toBeGreaterThan(0);
      expect(last).toBeLessThanOrEqual(PART_BYTES);
      expect((partCount(size) - 1) * PART_BYTES + last).toBe(encryptedSize(size));
      expect(decryptedSize(encryptedSize(size))).toBe(size);
    }),
    { numRuns: 500 },
  ));
