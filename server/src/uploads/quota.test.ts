import { randomBytes } from 'node:crypto';
import { getAllowance } from '@glassine/core/api/contracts/uploads';
import { encryptedSize } from '@glassine/core/crypto/contentSizes';
import { createFolder } from '@glassine/core/library/createFolder';
import { renameItem } from '@glassine/core/library/renameItem';
import { adoptArrivals } from '@glassine/core/requests/adopt';
import { GB, MB } from '@glassine/core/rules/sizes';
import { chargeFor } from '@glassine/core/rules/storageCharge';
import { purgeItems, trashItems } from '@glassine/core/trash/trashItems';
import { bufferTransfer } from '@glassine/core/uploads/sending/transfer';
import { savePictures, storeFile } from '@glassine/core/uploads/sending/storeFile';
import { libraryTarget } from '@glassine/core/uploads/sending/workspaceTarget';
import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { withPreviews } from '../../../dev/testing/media';
import { drawPhoto } from '../../../dev/testing/pictures';
import { openDrop, requestFiles } from '../../../dev/testing/requests';
import { startTestServer } from '../../../dev/testing/server';
import { newStudio } from '../../../dev/testing/sharingStudio';
import { requestSignatures, settleAndRead, signAs } from '../../../dev/testing/signatures';
import { outgoingFile, sendFiles, uploadFiles } from '../../../dev/testing/uploads';

const server = await startTestServer();
afterAll(() => server.close());

const FULL = { status: 413, code: 'storage_full' };
const empty = { name: 'a.jpg', bytes: new Uint8Array() };
const preview = randomBytes(4 * MB);

const used = async ({ account, workspace: { id } }) =>
  (await account.api.call(getAllowance, { params: { id } })).storageUsed;

const leaveRoom = ({ account }, bytes: number) =>
  server.pool.query('update users set storage_used = $2 where id = $1', [
    account.userId,
    5 * GB - bytes,
  ]);

async function bytesInStore() {
  await server.jobsDone();
  return [...server.objects.held.values()].reduce((sum, { length }) => sum + length, 0);
}

const dropInto = async (studio) =>
  openDrop(server, (await requestFiles(studio, 'Files')).url, 'Cleo');

const inParts = (target) => sendFiles(target, [{ ...empty, preview }]);

function inOneRequest(target) {
  const pieces = [0, preview.length].map((size) => randomBytes(encryptedSize(size)));
  const payload = { pieces, signal: new AbortController().signal, onProgress() {} };
  return target.sendWhole(outgoingFile('a.jpg', 0), { preview: pieces[1].length }, payload);
}

describe.each([
  ['a member', async (studio) => libraryTarget(studio, bufferTransfer)],
  ['a client on a file request', async (studio) => (await dropInto(studio)).target],
])('an empty file from %s', (_who, targetFor) => {
  test.each([inParts, inOneRequest])(
    'pays for a large preview, or is refused (%#)',
    async (send) => {
      const studio = await newStudio(server);
      const target = await targetFor(studio);
      await send(target);
      expect(await used(studio)).toBe(1000 + encryptedSize(preview.length) - 12_000);

      await leaveRoom(studio, MB);
      const before = await bytesInStore();
      await expect(send(target)).rejects.toMatchObject(FULL);
      expect(await bytesInStore()).toBe(before);
    },
  );

  test('pays for its records, so a full account takes none', async () => {
    const studio = await newStudio(server);
    const target = await targetFor(studio);
    await leaveRoom(studio, 1999);
    await sendFiles(target, [empty]);
    await expect(sendFiles(target, [empty])).rejects.toMatchObject(FULL);
  });
});

test('a charge follows the pictures as they are added, replaced and purged', async () => {
  const studio = await newStudio(server);
  const [{ id }] = await uploadFiles(studio, [{ name: 'a.jpg', bytes: randomBytes(MB) }]);
  async function usedWith(pictures) {
    await savePictures(studio, (await studio.sync()).get(id), pictures);
    return used(studio);
  }
  expect(await usedWith({ a: preview, b: preview })).toBe(MB);
  expect(await usedWith({ c: preview })).toBe(MB + 3 * encryptedSize(preview.length) - 10 * MB);
  expect(await usedWith({ c: randomBytes(9) })).toBe(MB);

  await usedWith({ c: preview });
  await trashItems(studio, [id]);
  await purgeItems(studio, [id]);
  expect(await used(studio)).toBe(0);
});

test.each([
  ['jpeg', 1200, 60],
  ['jpeg', 480, 60],
  ['webp', 1200, 75],
])(
  'a %s of %i px has a clean and a marked pair free, in a full account',
  async (format, width, quality) => {
    const studio = await newStudio(server);
    const drawn = await drawPhoto(3, { width, height: (width * 2) / 3 });
    const bytes = await sharp(drawn).toFormat(format, { quality }).toBuffer();
    const photo = await withPreviews({ name: `a.${format}`, bytes });
    await leaveRoom(studio, bytes.length);
    const [file] = await uploadFiles(studio, [photo]);
    await savePictures(studio, file, {
      'marked-thumbnail': photo.thumbnail,
      'marked-preview': photo.preview,
    });
    expect(Object.keys((await studio.sync()).get(file.id).pictures)).toHaveLength(4);
    expect(await used(studio)).toBe(5 * GB);
  },
);

test('a file and its pictures never take more than thirteen times their charge', () => {
  const sizes = fc.oneof(fc.nat(2000), fc.nat(40 * MB));
  const isBounded = (size: number, pictures: number) =>
    size + pictures <= 13 * chargeFor(size, pictures);
  fc.assert(fc.property(sizes, sizes, isBounded), { seed: 1 });
});

test('a signed PDF is free, and a file that only claims to be one is not', async () => {
  const studio = await newStudio(server);
  const claim = (bytes) =>
    storeFile(studio.account, studio.workspace, {
      name: 'a.pdf',
      mimeType: 'application/pdf',
      bytes,
      purpose: 'signed',
    });
  const requested = await requestSignatures(studio);
  await leaveRoom(studio, 0);
  await expect(claim(empty.bytes)).rejects.toMatchObject(FULL);

  await signAs(server, requested, 'Zoë Marin');
  // As a second device does when it has built the same PDF at the same time.
  await claim(await settleAndRead(studio, requested));
  await expect(claim(preview)).rejects.toMatchObject(FULL);
  expect(await used(studio)).toBe(5 * GB);
});

test('folders are bounded by the storage used, and hold up no received file', async () => {
  const studio = await newStudio(server);
  const sender = await dropInto(studio);
  await server.pool.query(
    `insert into folders (id, workspace_id, name_enc, folder_key_wrapped, key_version, depth, change_number, created_at)
     select gen_random_uuid(), $1, '', '', 1, 1, 0, now() from generate_series(1, 10000)`,
    [studio.workspace.id],
  );
  await expect(createFolder(studio, null, 'More')).rejects.toMatchObject({
    code: 'too_many_folders',
  });
  const [id] = await sender.send([{ ...empty, folders: ['Logos'] }]);
  await adoptArrivals(studio);

  await leaveRoom(studio, 0);
  await createFolder(studio, null, 'More');
  expect(await renameItem(studio, id, 'A much longer name.jpg')).toBe('A much longer name.jpg');
});
