import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';
import { memoryVault, signUp } from '../../../dev/testing/accounts';
import { openWorkspace } from '../../../dev/testing/library';
import { sharpPreviews } from '../../../dev/testing/pictures';
import { startTestServer } from '../../../dev/testing/server';
import { CREDITS, MARKS, corners, movieAt, tagged, xmpOf } from '../../../dev/testing/taggedFiles';
import { readBack, uploadFiles } from '../../../dev/testing/uploads';
import { ApiError } from '../api/errors';
import { marksOf } from '../library/photoMarks';
import { createLateFacts, lacksFacts } from './lateFacts';

const server = await startTestServer();
afterAll(() => server.close());

const ALL_WHITE = '00TSUA';

/** As release 1.0 stored it. */
const old = (name: string, bytes: Uint8Array, record = {}) => ({
  name,
  bytes,
  thumbnail: Buffer.from('old'),
  preview: Buffer.from('old'),
  record: { width: 300, height: 200, ...record },
  studio: { originalName: `first ${name}` },
});

async function setUp(files) {
  const open = await openWorkspace(await signUp(server));
  const ids = (await uploadFiles(open, files)).map(({ id }) => id);
  const addLateFacts = createLateFacts({
    previews: sharpPreviews,
    vault: memoryVault(open.account),
    playsRanges: () => false,
    fetchSource: async ({ name }, original) => ({ ...original, name, release() {} }),
  });
  const download = vi.spyOn(open.account.api, 'download');
  const run = async () => {
    await addLateFacts(open, null);
    return ids.map((await open.sync()).get);
  };
  return { open, download, run };
}

test('older files gain their facts from a segment or two each, once', async () => {
  const movie = movieAt('2026-06-13T10:05:00Z');
  const frames = Buffer.alloc(5_000_000);
  frames.writeUInt32BE(frames.length);
  const { open, download, run } = await setUp([
    old('a.jpg', Buffer.concat([await tagged().jpeg().toBuffer(), frames]), {
      camera: { iso: 50 },
    }),
    old('b.mp4', Buffer.concat([movie.subarray(0, 16), frames, movie.subarray(16)])),
    old('c.NEF', frames, { capturedAt: '2026-06-13T09:00:00' }),
    { name: 'c.xmp', bytes: Buffer.from(xmpOf('xmp:Rating="5"')) },
  ]);
  const [photo, video, raw] = await run();
  await run();

  expect(download).toHaveBeenCalledTimes(5);
  expect(photo.record).toEqual({
    name: 'a.jpg',
    width: 300,
    height: 200,
    capturedAt: '2026-06-13T12:00:06.25+02:00',
    credits: CREDITS,
  });
  expect(photo).toMatchObject({
    studio: {
      originalName: 'first a.jpg',
      marks: MARKS,
      camera: { iso: 50, serial: '083021000417' },
    },
    pictures: { preview: { revision: 1 } },
  });
  expect(video.record.capturedAt).toBe('2026-06-13T10:05:00Z');
  expect([raw.record.capturedAt, marksOf(open.library, raw)]).toEqual([
    '2026-06-13T09:00:00',
    { stars: 5 },
  ]);
});

test('a panorama, a white logo and a WebP on its side are drawn again', async () => {
  const logo = Buffer.from(
    '<svg width="90" height="90"><circle cx="45" cy="45" r="30" fill="white"/></svg>',
  );
  const { open, run } = await setUp([
    old('a.jpg', await corners(3000, 300).jpeg().toBuffer(), { width: 3000, height: 300 }),
    old('b.png', await sharp(logo).png().toBuffer(), { blurhash: ALL_WHITE }),
    old('c.webp', await corners().withMetadata({ orientation: 6 }).webp().toBuffer()),
  ]);
  const files = await run();
  const [wide, white, turned] = await Promise.all(
    files.map(async (file) => sharp(await readBack(open, file, 'preview.2'))),
  );
  expect(await wide.metadata()).toMatchObject({ width: 3000 });
  expect((await white.raw().toBuffer())[0]).toBeLessThan(60);
  expect(await turned.metadata()).toMatchObject({ width: 200, height: 300 });
  expect(files[2].record).toMatchObject({ width: 200, height: 300, needsTurning: true });
});

test('a file that cannot be fetched holds up no other, and is not taken to have been read', async () => {
  const bytes = await tagged().jpeg().toBuffer();
  const { download, run } = await setUp([old('a.jpg', bytes), old('b.jpg', bytes)]);
  download.mockRejectedValueOnce(new ApiError(404, 'not_found', ''));
  await run();
  expect((await run()).filter(lacksFacts)).toHaveLength(1);
  expect(download).toHaveBeenCalledTimes(2);
});
