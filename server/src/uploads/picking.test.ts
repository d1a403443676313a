import { getAllowance } from '@glassine/core/api/contracts/uploads';
import { systemClock } from '@glassine/core/clock';
import { createFolder } from '@glassine/core/library/createFolder';
import { isFile, studioOf } from '@glassine/core/library/item';
import { GB } from '@glassine/core/rules/sizes';
import { purgeItems, restoreItems, trashItems } from '@glassine/core/trash/trashItems';
import { findLibraryCopies } from '@glassine/core/uploads/picking/duplicates';
import { queuePicked, redirect } from '@glassine/core/uploads/picking/queuePicked';
import { sourceFromBytes, type SourceFile } from '@glassine/core/uploads/picking/source';
import { resumeUploads } from '@glassine/core/uploads/queue/resumeBlocked';
import { canFinishUnaided } from '@glassine/core/uploads/queue/upload';
import { bufferTransfer } from '@glassine/core/uploads/sending/transfer';
import { libraryTarget } from '@glassine/core/uploads/sending/workspaceTarget';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { pathsOnServer } from '../../../dev/testing/library';
import { buyPro } from '../../../dev/testing/plan';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { shareItems, visit } from '../../../dev/testing/sharing';
import { newStudio } from '../../../dev/testing/sharingStudio';
import { uploadFiles } from '../../../dev/testing/uploads';
import { queueFor, uploadsIn } from '../../../dev/testing/uploadsQueue';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

function onCard(path: string, text: string, modifiedAt = 1): SourceFile {
  const folders = path.split('/');
  return { ...sourceFromBytes(folders.pop()!, '', Buffer.from(text)), folders, modifiedAt };
}

async function setUp() {
  const open = await newStudio(server);
  const transfer = vi.fn(bufferTransfer);
  const queue = queueFor(libraryTarget(open, transfer));
  onTestFinished(() => queue.close());
  const ask = { namesakes: vi.fn(), tooDeep: vi.fn(), twins: vi.fn(), overLimit: vi.fn() };
  const hub = { workspaces: [open.workspace], open: () => open, onEvent: vi.fn() };
  const picking = {
    ...{ open, queue, ask, onComparing: vi.fn() },
    previews: { captureTime: async () => undefined },
    allowance: () => open.account.api.call(getAllowance, { params: { id: open.workspace.id } }),
  };

  async function atRest() {
    await expect.poll(() => uploadsIn(queue).filter(canFinishUnaided)).toEqual([]);
    await open.sync();
    return (await pathsOnServer(open)).sort();
  }
  async function pick(
    files: SourceFile[],
    folderId: string | null = null,
    emptyFolders?: string[][],
  ) {
    await queuePicked({ ...picking, folderId }, { files, emptyFolders });
    return atRest();
  }
  async function lookForRoom() {
    await resumeUploads({ queue, hub }, systemClock).run('', new AbortController().signal);
    return atRest();
  }
  const causes = () => uploadsIn(queue).map(({ cause }) => cause);
  return { open, queue, transfer, ask, pick, atRest, lookForRoom, causes };
}

test('only equal contents are duplicates, whatever their name, size and date', async () => {
  const { ask, pick } = await setUp();
  await pick([onCard('Lake.tif', 'original')]);
  expect(await pick([onCard('Lake.tif', 'retouche')])).toEqual(['Lake (2).tif', 'Lake.tif']);
  expect(ask.twins).not.toHaveBeenCalled();

  ask.twins.mockResolvedValue('skip');
  expect(await pick([onCard('LAKE.TIF', 'retouche', 2)])).toHaveLength(2);
  expect(ask.twins.mock.calls).toMatchObject([['equal', { size: 1 }]]);
});

test('a link cannot read a file’s content hash', async () => {
  const { open, pick } = await setUp();
  await pick([onCard('Lake.tif', 'original')]);
  const [{ id, studio }] = open.library.children(null);
  const { listing } = await visit(server, (await shareItems(open, [id])).url);
  expect([listing.items[0].name, studio.contentHash.length]).toEqual(['Lake.tif', 46]);
  expect(JSON.stringify(listing)).not.toContain(studio.contentHash);
});

test('a file stored without a hash is compared by its bytes, and then has one', async () => {
  const { open, queue, ask, pick } = await setUp();
  await uploadFiles(
    open,
    ['A.tif', 'B.tif'].map((name) => ({ name, bytes: Buffer.from('original') })),
  );
  const [same, edited] = [onCard('A.tif', 'original'), onCard('B.tif', 'retouche')];
  const asked = () => ask.twins.mock.calls.splice(0).map(([how, twins]) => [how, ...twins.keys()]);

  queue.setConditions({ networkAllowed: false });
  await pick([same, edited]);
  expect(asked()).toEqual([['unsure', same, edited]]);

  queue.setConditions({ networkAllowed: true });
  ask.twins.mockResolvedValue('skip');
  expect(await pick([same, edited])).toEqual(['A.tif', 'B (2).tif', 'B.tif']);
  expect(asked()).toEqual([['equal', same]]);
  const hashes = open.library
    .children(null)
    .filter(isFile)
    .map((file) => studioOf(file).contentHash);
  expect(new Set(hashes)).toEqual(
    new Set([await queue.contentHashOf(same), await queue.contentHashOf(edited)]),
  );
});

test('of two stored files that look like a third, only the one with its bytes is its copy', async () => {
  const { open, queue } = await setUp();
  const ids: string[] = [];
  for (const text of ['original', 'original', 'retouche']) {
    await uploadFiles(open, [{ name: 'Bride.tif', bytes: Buffer.from(text) }]);
    ids.push((await open.sync()).children(null).find(({ id }) => !ids.includes(id))!.id);
  }
  const [old, copy, retouched] = ids.map(open.library.get).filter(isFile);
  const previews = { captureTime: async () => undefined };
  const find = () =>
    findLibraryCopies({ open, queue, previews, onComparing: vi.fn() }, [copy, retouched], [old]);

  queue.setConditions({ networkAllowed: false });
  expect([...(await find())]).toEqual([]);
  queue.setConditions({ networkAllowed: true });
  expect([...(await find())]).toEqual([[copy.id, old.id]]);
});

test.each([
  ['the same file', 1],
  ['a phone’s fresh copy of it', 2],
])('a refused file is retried when %s is picked', async (_, modifiedAt) => {
  const { transfer, ask, pick, causes } = await setUp();
  transfer.mockResolvedValueOnce({ status: 400, body: '{"code":"invalid","message":"No"}' });
  expect([await pick([onCard('1.jpg', 'lake')]), causes()]).toEqual([[], ['refused']]);

  expect(await pick([onCard('1.jpg', 'lake', modifiedAt)])).toEqual(['1.jpg']);
  expect([causes(), ask.twins.mock.calls]).toEqual([[null], []]);
});

test('a phone’s fresh copy is stored with the date of the file that was picked', async () => {
  const { open, pick } = await setUp();
  await pick([{ ...onCard('1.png', 'lake', 9000), originalDate: 5000 }]);
  expect(open.library.children(null)).toMatchObject([{ record: { modifiedAt: 5000 } }]);
});

test('what does not fit waits unsent, and goes on as space is freed and after an upgrade', async () => {
  const { open, transfer, ask, pick, lookForRoom, causes } = await setUp();
  const use = (bytes: number) =>
    server.pool.query('update users set storage_used = storage_used + $1 where id = $2', [
      bytes,
      open.account.userId,
    ]);
  await use(5 * GB - 1000);
  ask.overLimit.mockResolvedValue('rest');
  expect(await pick(['1', '2', '3'].map((name) => onCard(name, 'lake')))).toEqual(['1']);
  expect([await lookForRoom(), causes()]).toEqual([['1'], [null, 'storage_full', 'storage_full']]);

  await use(-1000);
  expect(await lookForRoom()).toEqual(['1', '2']);
  await buyPro(open.account);
  expect(await lookForRoom()).toEqual(['1', '2', '3']);
  expect(transfer).toHaveBeenCalledTimes(3);
});

test('a folder keeps its empty folders, but not a system’s', async () => {
  const { pick } = await setUp();
  const empty = ['Shoot/Selects/Print', 'Shoot/.thumbs', `Shoot/${'a/'.repeat(10)}b`];
  expect(
    await pick(
      [onCard('Shoot/1.jpg', 'lake')],
      null,
      empty.map((path) => path.split('/')),
    ),
  ).toEqual(['Shoot', 'Shoot/1.jpg', 'Shoot/Selects', 'Shoot/Selects/Print']);
});

async function boundForDeletedFolder() {
  const device = await setUp();
  const { open, transfer } = device;
  const { id } = await createFolder(open, null, 'Gone');
  transfer.mockImplementationOnce((request) =>
    trashItems(open, [id]).then(() => bufferTransfer(request)),
  );
  const file = onCard('Day 1/1.jpg', 'lake');
  expect([await device.pick([file], id), device.causes()]).toEqual([[], ['folder_gone']]);
  return { ...device, id, file };
}

test('files go on by themselves when their folder is restored', async () => {
  const { open, id, lookForRoom } = await boundForDeletedFolder();
  await restoreItems(open, [id]);
  expect(await lookForRoom()).toContain('Gone/Day 1/1.jpg');
});

test('files whose folder was purged go to another, and are not sent twice', async () => {
  const { open, queue, transfer, id, atRest } = await boundForDeletedFolder();
  await purgeItems(open, [id]);
  const other = await createFolder(open, null, 'Other');
  redirect({ queue, open, folderId: other.id }, uploadsIn(queue));
  expect(await atRest()).toEqual(['Other', 'Other/Day 1', 'Other/Day 1/1.jpg']);
  expect([queue.snapshot().batches[0]!.label, transfer.mock.calls.length]).toEqual(['Other', 1]);
});

test('a file whose folder was deleted goes where it is picked for next', async () => {
  const { file, pick, causes } = await boundForDeletedFolder();
  expect([await pick([file]), causes()]).toEqual([['Day 1', 'Day 1/1.jpg'], [null]]);
});
