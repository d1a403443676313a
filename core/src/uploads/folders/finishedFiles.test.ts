import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawPhoto } from '../../../../dev/testing/pictures';
import { createManualClock } from '../../../../dev/testing/uploadsClock';
import { sourceFromBytes, type SourceFile } from '../picking/source';
import { FinishedFiles } from './finishedFiles';

/** How long a file that no longer changes takes to count as finished. */
async function verdict(bytes: Uint8Array, changes: Partial<SourceFile> = {}) {
  const clock = createManualClock();
  const files = new FinishedFiles(clock);
  const file = { ...sourceFromBytes('a', '', new Uint8Array(bytes)), ...changes };
  for (const seconds of [0, 2, 3, 29, 30, 119, 120]) {
    clock.advance(seconds * 1000 - clock.now());
    const [found] = await files.among([file]);
    if (found) return found.isCutShort ? 'cut short' : seconds;
  }
  return 'never';
}

const box = (type: string, length: number) =>
  Buffer.concat([Buffer.from([0, 0, 0, length]), Buffer.from(type)], length);

test('no beginning of a JPEG, a PNG or a film passes for the whole', async () => {
  const plain = await drawPhoto(1, { width: 16, height: 16 });
  const thumbnail = Buffer.from([0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9]);
  const jpeg = Buffer.concat([plain.subarray(0, 2), thumbnail, plain.subarray(2)]);
  const png = await sharp(plain).png().toBuffer();
  const film = Buffer.concat([box('ftyp', 24), box('mdat', 100), box('moov', 40)]);
  for (const whole of [jpeg, png, film]) {
    const beginnings = Array.from(whole, (_, length) => verdict(whole.subarray(0, length)));
    expect(new Set(await Promise.all(beginnings))).toEqual(new Set(['cut short']));
  }
  expect(await Promise.all([jpeg, png, film].map((one) => verdict(one)))).toEqual([3, 3, 30]);
  expect(await verdict(Buffer.concat([jpeg.subarray(0, -20)], jpeg.length))).toBe('cut short');
  expect(await verdict(Buffer.concat([jpeg, film]))).toBe(30);
  expect(await verdict(Buffer.from('II*\0 any other format'))).toBe(30);
  expect(await verdict(jpeg, { read: () => Promise.reject(new Error('Locked')) })).toBe('never');
});
