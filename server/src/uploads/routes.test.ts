import { randomBytes } from 'node:crypto';
import { signOut } from '@glassine/core/api/contracts/accounts';
import * as api from '@glassine/core/api/contracts/uploads';
import { DAY, HOUR } from '@glassine/core/clock';
import { PART_BYTES, PART_PLAIN_BYTES, encryptedSize } from '@glassine/core/crypto/contentSizes';
import { createFolder } from '@glassine/core/library/createFolder';
import { updateRecords } from '@glassine/core/library/updateRecords';
import { GB } from '@glassine/core/rules/sizes';
import { chargeFor } from '@glassine/core/rules/storageCharge';
import { bufferTransfer } from '@glassine/core/uploads/sending/transfer';
import { sourceFromItem } from '@glassine/core/uploads/picking/librarySource';
import { sourceFromBytes } from '@glassine/core/uploads/picking/source';
import { storeFile } from '@glassine/core/uploads/sending/storeFile';
import { libraryTarget } from '@glassine/core/uploads/sending/workspaceTarget';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { anotherDevice, signUp } from '../../../dev/testing/accounts';
import { newWorkspace, openWorkspace } from '../../../dev/testing/library';
import { buyPro } from '../../../dev/testing/plan';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { shareItems, visit } from '../../../dev/testing/sharing';
import { addFiles, namesSeen, newStudio } from '../../../dev/testing/sharingStudio';
import { addMember, removeMember } from '../../../dev/testing/team';
import { outgoingFile, readBack } from '../../../dev/testing/uploads';
import { queueFor } from '../../../dev/testing/uploadsQueue';
import { checkStorage } from './checkStorage';
import { sweepUploads } from './sweep';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const targetOf = (open: OpenWorkspace) => libraryTarget(open, bufferTransfer);
const start = (open: OpenWorkspace, size: number) =>
  targetOf(open).start(outgoingFile('a.bin', size));
const used = async ({ account, workspace: { id } }: OpenWorkspace) =>
  (await account.api.call(api.getAllowance, { params: { id } })).storageUsed;

function put(
  { account }: OpenWorkspace,
  path: string,
  body: Buffer,
  type = 'application/octet-stream',
) {
  const headers = { ...account.api.headers(), 'content-type': type };
  return server.app.inject({ method: 'PUT', url: `/files/${path}`, headers, body });
}

async function join(studio: OpenWorkspace, role: 'editor' | 'viewer') {
  const member = await signUp(server);
  await addMember(studio.account, member, { [studio.workspace.id]: role });
  return openWorkspace(member, studio.workspace.id);
}

async function throughQueue(
  open: OpenWorkspace,
  source = sourceFromBytes('a.jpg', '', randomBytes(9)),
  folderId: string | null = null,
) {
  const transfer = vi.fn(bufferTransfer);
  const queue = queueFor(libraryTarget(open, transfer));
  const batchId = await queue.add({ targetId: '', label: '' }, [
    { source, name: source.name, folderId },
  ]);
  const [id] = await queue.ended(batchId);
  queue.close();
  return { id: id!, transfers: transfer.mock.calls.length };
}

test('parts come in any order, a late duplicate changes nothing, and ranges cross them', async () => {
  const studio = await newStudio(server);
  const target = targetOf(studio);
  const file = outgoingFile('film.mov', PART_PLAIN_BYTES + 10);
  const sealed = randomBytes(encryptedSize(file.sizeBytes));

  await target.start(file);
  const second = await put(studio, `${file.id}/parts/2`, sealed.subarray(PART_BYTES));
  expect(second.json()).toEqual({ id: file.id, part: 2, uploadedParts: 0 });
  expect(await target.start(file)).toMatchObject({
    uploadedParts: 0,
    laterParts: [2],
    totalParts: 2,
  });
  await expect(target.complete(file)).rejects.toMatchObject({ code: 'incomplete' });
  await expect(readBack(studio, file)).rejects.toMatchObject({ status: 404 });

  expect(
    (await put(studio, `${file.id}/parts/1`, sealed.subarray(0, PART_BYTES))).json().uploadedParts,
  ).toBe(2);
  await target.complete(file);
  expect((await put(studio, `${file.id}/parts/2`, randomBytes(38))).statusCode).toBe(200);

  const get = (range: string) =>
    server.app.inject({
      url: `/files/${file.id}/renditions/original`,
      headers: { ...studio.account.api.headers(), range },
    });
  const across = await get(`bytes=${PART_BYTES - 5}-${PART_BYTES + 4}`);
  expect([across.statusCode, across.rawPayload]).toEqual([
    206,
    sealed.subarray(PART_BYTES - 5, PART_BYTES + 5),
  ]);
  expect((await get('bytes=-38')).rawPayload).toEqual(sealed.subarray(-38));
  expect((await get(`bytes=${sealed.length}-`)).statusCode).toBe(416);
  expect(await used(studio)).toBe(file.sizeBytes);
});

test('a body of the wrong length, kind or place is refused and stores nothing', async () => {
  const studio = await newStudio(server);
  const { id } = await start(studio, 100);
  const replies = await Promise.all([
    put(studio, `${id}/parts/1`, randomBytes(127)),
    put(studio, `${id}/parts/1`, randomBytes(129)),
    put(studio, `${id}/parts/2`, randomBytes(128)),
    put(studio, `${id}/parts/1`, Buffer.alloc(128, 'a'), 'text/plain'),
    put(studio, `${id}/renditions/thumbnail`, randomBytes(600_000)),
    put(studio, id, Buffer.from('\0\0\0\x02{}')),
    put(studio, id, Buffer.alloc(2)),
  ]);
  expect(replies.map(({ statusCode }) => statusCode)).toEqual([400, 400, 400, 415, 413, 400, 400]);
  expect([...server.objects.held.keys()].filter((key) => key.startsWith(id))).toEqual([]);
});

test('the owner’s plan sets the limits, which parallel uploads cannot overrun', async () => {
  const studio = await newStudio(server);
  const assistant = await join(studio, 'editor');
  await expect(start(studio, 2 * GB + 1)).rejects.toMatchObject({
    status: 413,
    code: 'file_too_large',
  });
  const tries = await Promise.allSettled(
    [studio, assistant].flatMap((open) => [1, 2, 3, 4].map(() => start(open, 2 * GB))),
  );
  expect(tries.flatMap((one) => (one.status === 'rejected' ? one.reason.code : []))).toEqual(
    Array(6).fill('storage_full'),
  );
  expect(await used(studio)).toBe(4 * GB);

  await buyPro(studio.account);
  expect(await start(assistant, 50 * GB)).toMatchObject({ totalParts: 2981 });
  await expect(start(studio, Number.MAX_SAFE_INTEGER)).rejects.toMatchObject({
    code: 'file_too_large',
  });
});

test('when Stop races complete, the file is either kept whole or wholly gone', async () => {
  const studio = await newStudio(server);
  const target = targetOf(studio);
  let kept = 0;
  for (let round = 0; round < 12; round++) {
    const file = outgoingFile(`${round}.bin`, 100);
    await target.start(file);
    await put(studio, `${file.id}/parts/1`, randomBytes(128));
    const completing = target.complete(file).then(
      () => 'kept',
      () => 'removed',
    );
    await new Promise((resolve) => setTimeout(resolve, round));
    expect((await target.abort(file.id)).outcome).toBe(await completing);
    if ((await completing) === 'kept') kept++;
  }
  expect([(await studio.sync()).children(null).length, await used(studio)]).toEqual([
    kept,
    kept * chargeFor(100),
  ]);
});

test('a start that arrives after its own stop is refused', async () => {
  const target = targetOf(await newStudio(server));
  const file = outgoingFile('a.bin', 100);
  await target.abort(file.id);
  await expect(target.start(file)).rejects.toMatchObject({ code: 'upload_stopped' });
});

test('nobody else can write to an upload, take its id or stop it', async () => {
  const studio = await newStudio(server);
  const file = outgoingFile('a.bin', 100);
  await targetOf(studio).start(file);
  for (const other of [await join(studio, 'editor'), await newStudio(server)]) {
    const target = targetOf(other);
    expect((await put(other, `${file.id}/parts/1`, randomBytes(128))).statusCode).toBe(404);
    await expect(target.start(file)).rejects.toMatchObject({ status: 404 });
    await expect(target.abort(file.id)).rejects.toMatchObject({ status: 404 });
  }
  await expect(start(await join(studio, 'viewer'), 1)).rejects.toMatchObject({ status: 403 });
  expect(await used(studio)).toBe(chargeFor(100));
});

test('after a rotation the device rewraps the key and sends no content again', async () => {
  const studio = await newStudio(server);
  await removeMember(studio.account, (await join(studio, 'editor')).account);
  const { id, transfers } = await throughQueue(studio);
  const { rows } = await server.pool.query('select key_version from files where id = $1', [id]);
  expect([rows[0].key_version, transfers]).toEqual([2, 1]);
});

test('a file enters its folder’s links in the request that uploads it', async () => {
  const studio = await newStudio(server);
  const shoot = await createFolder(studio, null, 'Shoot');
  const { url } = await shareItems(studio, [shoot.id]);
  await throughQueue(studio, sourceFromBytes('empty.txt', '', new Uint8Array()), shoot.id);
  expect(await namesSeen(await visit(server, url))).toEqual(['empty.txt']);
});

test('a copy in another workspace has the same bytes, pictures and records under a new key', async () => {
  const studio = await newStudio(server);
  const [uploaded] = await addFiles(studio, ['a.jpg']);
  const change = { record: { name: 'Kiss.jpg' }, studio: { cameraName: 'c' } };
  const [photo] = await updateRecords(studio, [uploaded.id], () => change);
  const other = await newWorkspace(studio.account, 'Retouching');
  const { id } = await throughQueue(other, sourceFromItem(studio.account, photo));
  const copy = (await other.sync()).get(id)!;
  expect(copy.key).not.toEqual(photo.key);
  expect(copy.record).toEqual({ ...change.record, modifiedAt: photo.createdAt });
  expect(copy.studio).toEqual({
    ...uploaded.studio,
    cameraName: 'c',
    contentHash: expect.any(String),
  });
  expect(`${await readBack(other, copy)}, ${await readBack(other, copy, 'preview')}`).toBe(
    'original of a.jpg, preview of a.jpg',
  );
});

test('contracts stay out of the Library and other editors’ reach', async () => {
  const studio = await newStudio(server);
  const store = (purpose: 'signature' | 'signed') =>
    storeFile(studio.account, studio.workspace, {
      name: 'a.pdf',
      mimeType: 'application/pdf',
      bytes: Buffer.from('terms'),
      purpose,
    });
  const contract = await store('signature');
  await store('signed');
  expect([(await studio.sync()).children(null), await used(studio)]).toEqual([
    [],
    2 * chargeFor(5),
  ]);
  expect(`${await readBack(studio, contract)}`).toBe('terms');
  await expect(readBack(await join(studio, 'editor'), contract)).rejects.toMatchObject({
    status: 404,
  });
});

test('the sweep removes lost attempts, and uploads idle for 7 days', async () => {
  const studio = await newStudio(server);
  const [idle, active] = [await start(studio, 1000), await start(studio, 100)];
  await addFiles(studio, ['a.jpg']);
  server.objects.held.set('lost', randomBytes(5));
  await server.pool.query(
    `insert into file_objects values ('lost', $1, 'original', 1, 1028, false, now())`,
    [idle.id],
  );
  const sweepAfter = async (ms: number) => {
    server.clock.advance(ms);
    await sweepUploads.run(server.ctx);
    await server.jobsDone();
    return used(studio);
  };

  const before = await sweepAfter(HOUR);
  expect(server.objects.held.has('lost')).toBe(true);
  expect(await sweepAfter(6 * DAY)).toBe(before);
  expect(server.objects.held.has('lost')).toBe(false);
  await put(studio, `${active.id}/parts/1`, randomBytes(128));
  expect(await sweepAfter(DAY)).toBe(before - 1000);
});

test('the storage check finds nothing after all this, and names each kind of damage', async () => {
  const studio = await newStudio(server);
  const [photo] = await addFiles(studio, ['a.jpg']);
  const check = async () => (await checkStorage(server.ctx.db, server.objects)).differences;
  expect(await check()).toEqual([]);

  const [orphan, cut, gone] = [...server.objects.held.keys()].filter((key) =>
    key.startsWith(photo.id),
  );
  server.objects.held.delete(gone!);
  server.objects.held.set(cut!, randomBytes(3));
  await server.pool.query('delete from file_objects where key = $1', [orphan]);
  await server.pool.query('update users set storage_used = 1 where id = $1', [
    studio.account.userId,
  ]);
  expect(new Set(await check())).toEqual(
    new Set([
      `Object ${gone} is missing.`,
      `Object ${cut} has 3 bytes, not ${photo.pictures.thumbnail.sizeBytes}.`,
      `Object ${orphan} has no row.`,
      `File ${photo.id} is ready but lacks some of its parts.`,
      `User ${studio.account.userId} is charged for 1 bytes but stores ${chargeFor(photo.sizeBytes)}.`,
    ]),
  );
});

test('signing a device out frees what it had begun to upload, and no other device’s', async () => {
  const laptop = await newStudio(server);
  const phone = await openWorkspace(await anotherDevice(server, laptop.account));
  await Promise.all([start(laptop, 1500), start(phone, 2000)]);
  await phone.account.api.call(signOut);
  expect(await used(laptop)).toBe(1500);
});
