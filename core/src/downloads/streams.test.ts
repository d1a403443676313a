import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serveFile } from '../../../dev/testing/downloads';
import { ApiError, notFound, offline, transportFailure } from '../api/errors';
import { isCancellation } from '../cancelling';
import { SEGMENT_PLAIN_BYTES } from '../crypto/contentSizes';
import { DecryptionError } from '../crypto/DecryptionError';
import { readWhole, streamFile } from './streams';

const plain = randomBytes(4 * SEGMENT_PLAIN_BYTES + 500);

const fail = (error: Error) => () => Promise.reject(error);

test('any range gives exactly its bytes', async () => {
  const { file } = await serveFile(plain);
  const nearBoundary = fc
    .tuple(fc.nat(5), fc.integer({ min: -2, max: 2 }))
    .map(([segment, off]) =>
      Math.max(0, Math.min(plain.length - 1, segment * SEGMENT_PLAIN_BYTES + off)),
    );
  await fc.assert(
    fc.asyncProperty(nearBoundary, nearBoundary, async (a, b) => {
      const range = { start: Math.min(a, b), end: Math.max(a, b) + 1 };
      return (await buffer(streamFile(file, { range }))).equals(
        plain.subarray(range.start, range.end),
      );
    }),
    { seed: 7, numRuns: 30 },
  );
});

test('an empty file is still checked against its tag', async () => {
  expect(await readWhole((await serveFile(new Uint8Array())).file)).toHaveLength(0);
  const forged = await serveFile(new Uint8Array(), (answer) => answer.fill(0));
  await expect(readWhole(forged.file)).rejects.toThrow(DecryptionError);
});

test('only the range that failed is fetched again', async () => {
  const { file, requests, waitsMs } = await serveFile(plain, (answer, number) => {
    if (number === 2) throw offline();
    if (number === 4) return Buffer.from('<html>Sign in to the hotel wifi</html>');
    if (number === 5) throw new ApiError(429, 'rate_limited', 'Wait.', 20);
    return answer;
  });
  expect(plain.equals(await readWhole(file))).toBe(true);
  expect(requests.map(({ start }) => start / 2 ** 21)).toEqual([0, 1, 2, 1, 1, 1]);
  expect(waitsMs).toEqual([500, 1000, 20_000]);
});

test('a fault that outlasts one try is named while it is waited out', async () => {
  const { file } = await serveFile(plain.subarray(0, 100), (answer, number) => {
    if (number <= 2) throw transportFailure('unavailable');
    return number === 3 ? answer.subarray(1) : answer;
  });
  const faults = [];
  await readWhole(file, { onFault: (error) => faults.push(error?.code ?? null) });
  expect(faults).toEqual(['unavailable', 'cut_short', null]);
});

test('a refusal ends it at once, and a lasting outage in the end', async () => {
  const revoked = await serveFile(plain, fail(notFound('file')));
  await expect(readWhole(revoked.file)).rejects.toThrow('no longer available');
  expect(revoked.requests).toHaveLength(1);
  await expect(readWhole((await serveFile(plain, fail(offline()))).file)).rejects.toThrow(
    'offline',
  );
});

test('a slow reader holds back the fetching', async () => {
  const { file, requests } = await serveFile(new Uint8Array(20 * SEGMENT_PLAIN_BYTES));
  await streamFile(file).next();
  await expect.poll(() => requests).toHaveLength(6);
  // Time for a seventh, which must not come.
  await new Promise((resolve) => setTimeout(resolve, 50));
  expect(requests).toHaveLength(6);
});

test('cancelling throws, and asks for nothing more', async () => {
  const controller = new AbortController();
  const { file, requests } = await serveFile(plain, (answer) => {
    controller.abort();
    return answer;
  });
  await expect(readWhole(file, { signal: controller.signal })).rejects.toSatisfy(isCancellation);
  expect(requests).toHaveLength(1);
});
