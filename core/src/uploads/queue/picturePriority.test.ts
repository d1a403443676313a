import pLimit from 'p-limit';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import {
  addBatch,
  blankSource,
  instantCipher,
  queueFor,
  scriptedTarget,
  uploadsIn,
} from '../../../../dev/testing/uploadsQueue';
import { pause } from '../../cancelling';
import { systemClock } from '../../clock';
import { MB } from '../../rules/sizes';
import type { Payload } from '../sending/transfer';
import type { Upload } from './upload';

const PHOTOS = 300;
const [ORIGINAL_BYTES, PICTURE_BYTES] = [8 * MB, 0.4 * MB];
const [TICK_MS, REPLY_MS, DECODE_MS] = [20, 100, 400];

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

/** A link that its requests share equally, as TCP's do. */
function sharedLink(megabits: number) {
  const flows = new Set<{ left: number; done(): void; onProgress: Payload['onProgress'] }>();
  setInterval(() => {
    let bytes = megabits * 125 * TICK_MS;
    [...flows]
      .sort((a, b) => a.left - b.left)
      .forEach((flow, index, all) => {
        const sent = Math.min(flow.left, bytes / (all.length - index));
        bytes -= sent;
        flow.onProgress(Date.now());
        if ((flow.left -= sent) <= 0 && flows.delete(flow)) setTimeout(flow.done, REPLY_MS);
      });
  }, TICK_MS);
  return (_file: unknown, _sizes: unknown, { pieces, onProgress }: Payload) =>
    new Promise<void>((done) =>
      flows.add({ left: pieces.reduce((sum, { length }) => sum + length, 0), done, onProgress }),
    );
}

/** On a device that makes five photos' pictures a second. */
async function dropShoot(megabits: number) {
  const send = sharedLink(megabits);
  const decoders = pLimit(2);
  const pictures = { thumbnail: new Uint8Array(1), preview: new Uint8Array(PICTURE_BYTES) };
  const make = () =>
    decoders(() => pause(systemClock, DECODE_MS)).then(() => ({ facts: {}, pictures }));
  const target = { ...scriptedTarget(), sendWhole: send, sendPicturesFirst: send };
  const queue = queueFor(target, { cipher: instantCipher, previews: { make } });
  const entries = Array.from({ length: PHOTOS }, (_, index) => {
    const source = {
      ...blankSource(`${index}.jpg`),
      size: ORIGINAL_BYTES + Math.round(Math.sin(index ** 2) * 0.4 * MB),
    };
    return { source, name: source.name, folderId: null, galleryPlace: {} };
  });
  await queue.add(
    { targetId: 'studio', label: 'Shoot', gallery: { id: 'g', sections: [] } },
    entries,
  );
  async function secondsUntil(isDone: (upload: Upload) => boolean) {
    while (!uploadsIn(queue).every(isDone)) await vi.advanceTimersByTimeAsync(500);
    return Date.now() / 1000;
  }
  return {
    queue,
    secondsUntil,
    secondsFor: (bytes: number) => (PHOTOS * bytes * 8) / (megabits * 1e6),
  };
}

const hasPictures = ({ stage }: Upload) => stage !== 'pictures';

test('on a simulated 20 Mbit/s link, originals hardly hold the pictures up', async () => {
  const { secondsUntil, secondsFor } = await dropShoot(20);
  expect(secondsFor(ORIGINAL_BYTES) / (await secondsUntil(hasPictures))).toBeGreaterThan(15);
});

test('on a simulated 100 Mbit/s link, originals fill what the pictures leave', async () => {
  const { secondsUntil, secondsFor } = await dropShoot(100);
  expect(await secondsUntil(hasPictures)).toBeLessThan(63);
  const seconds = await secondsUntil(({ status }) => status === 'done');
  expect(secondsFor(ORIGINAL_BYTES + PICTURE_BYTES) / seconds).toBeGreaterThan(0.98);
});

test('on a link that pictures fill, no original starts, and another batch goes on', async () => {
  const { queue, secondsUntil } = await dropShoot(5);
  await addBatch(queue, [blankSource('contract.pdf')]);
  await secondsUntil(({ name, status }) => name !== 'contract.pdf' || status === 'done');
  await vi.advanceTimersByTimeAsync(60_000);
  expect(uploadsIn(queue).filter(({ sentBytes }) => sentBytes > 0)).toMatchObject([
    { name: 'contract.pdf' },
  ]);
});
