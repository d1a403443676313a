import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { firstDateIn, serveFile } from '../../../dev/testing/downloads';
import { testFile, treeOf } from '../../../dev/testing/libraryItems';
import { DecryptionError } from '../crypto/DecryptionError';
import { planArchives } from './archives';
import { archivesOf } from './libraryFiles';

async function entry(path: string, size: number) {
  const bytes = randomBytes(size);
  const folders = path.split('/');
  return { path, bytes, name: folders.pop()!, folders, ...(await serveFile(bytes)) };
}

test('a ZIP holds the tree, and is exactly as long as promised', async () => {
  const files = await Promise.all([
    entry('Día 1/写真 📷.jpg', 2_500_000),
    entry('Día 1/Raw/empty.txt', 0),
    entry('notes.txt', 10),
  ]);
  const [zip, ...others] = planArchives('Zoë: the wedding', files);
  let doneBytes = 0;
  const bytes = await buffer(zip!.stream({ onProgress: (done) => (doneBytes = done) }));
  const unpacked = unzipSync(bytes);

  expect([zip!.name, others]).toEqual(['Zoë_ the wedding.zip', []]);
  expect([bytes.length, doneBytes]).toEqual([zip!.size, zip!.size]);
  expect(Object.keys(unpacked)).toEqual(files.map(({ path }) => path));
  for (const file of files) expect(file.bytes.equals(unpacked[file.path]!)).toBe(true);
});

test('a size limit gives numbered ZIPs whose names do not collide', async () => {
  const files = await Promise.all([40, 40, 300, 40].map((size) => entry('a.jpg', size)));
  const listings = planArchives('Shoot', files, 100).map(async (zip) => [
    zip.name,
    ...Object.keys(unzipSync(await buffer(zip.stream()))),
  ]);
  expect(await Promise.all(listings)).toEqual([
    ['Shoot (1 of 3).zip', 'a.jpg', 'a (2).jpg'],
    ['Shoot (2 of 3).zip', 'a (3).jpg'],
    ['Shoot (3 of 3).zip', 'a (4).jpg'],
  ]);
});

test('a damaged file stops the ZIP before its directory is written', async () => {
  const damaged = {
    folders: [],
    name: 'b.jpg',
    ...(await serveFile(randomBytes(99), (answer) => answer.reverse())),
  };
  const [zip] = planArchives('Shoot', [await entry('a.jpg', 99), damaged]);
  const written: Uint8Array[] = [];
  const saving = async () => {
    for await (const bytes of zip!.stream()) written.push(bytes);
  };
  await expect(saving()).rejects.toThrow(DecryptionError);
  expect(() => unzipSync(Buffer.concat(written))).toThrow('invalid zip');
});

const OWN_DATE = new Date(2025, 2, 4, 8, 30).getTime();

test.each([
  [{ capturedAt: '2026-06-13T21:00:06.25-04:00', modifiedAt: OWN_DATE }, '2026 6 13 21 0 6'],
  [{ modifiedAt: OWN_DATE }, '2025 3 4 8 30 0'],
  [{ capturedAt: '1970-01-01T00:00:09', modifiedAt: OWN_DATE }, '2025 3 4 8 30 0'],
  [{}, '2027 1 8 10 0 0'],
])('a file with %o is dated %s', async (record, expected) => {
  const createdAt = new Date(2027, 0, 8, 10).getTime();
  const item = testFile('a.jpg', { createdAt, record: { name: 'a.jpg', ...record } });
  const library = Object.assign(treeOf([item]), { isComplete: true });
  const { file } = await entry('a.jpg', 9);
  const [zip] = await archivesOf({ library }, [item], Infinity, () => file);
  expect(firstDateIn(await buffer(zip!.stream()))).toBe(expected);
});
