import { createFolder } from '@glassine/core/library/createFolder';
import { trashItems } from '@glassine/core/trash/trashItems';
import { bufferTransfer } from '@glassine/core/uploads/sending/transfer';
import { nameEntries } from '@glassine/core/uploads/picking/placeFiles';
import { libraryTarget } from '@glassine/core/uploads/sending/workspaceTarget';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { openWorkspace } from '../../../dev/testing/library';
import { namesOf } from '../../../dev/testing/libraryItems';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { newStudio } from '../../../dev/testing/sharingStudio';
import { startFaultyProxy } from '../../../dev/testing/uploadsProxy';
import { blankSource, queueFor, uploadsIn } from '../../../dev/testing/uploadsQueue';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function setUp() {
  const { account } = await newStudio(server);
  const proxy = await startFaultyProxy(server.url);
  const api = account.api.with({ baseUrl: proxy.url });
  const open = await openWorkspace({ ...account, api });
  const queue = queueFor(libraryTarget(open, bufferTransfer));
  onTestFinished(() => {
    queue.close();
    proxy.close();
  });

  function add(folderId: string | null, paths: string[]) {
    const files = paths
      .map((path) => path.split('/'))
      .map((folders) => ({ ...blankSource(folders.pop()!), folders }));
    const entries = nameEntries(open.library, folderId, files, uploadsIn(queue));
    return queue.add({ targetId: '', label: '' }, entries);
  }
  return { open, proxy, queue, add };
}

test('trees queued offline get each folder once, though the reply that made them is lost', async () => {
  const { open, proxy, queue, add } = await setUp();
  queue.setConditions({ online: false });
  const batches = [
    await add(null, ['Shoot/A/1.jpg', 'Shoot/B/1.jpg']),
    await add(null, ['Shoot/A/1.jpg']),
  ];
  let losses = 1;
  proxy.faultFor = (line) =>
    line === 'POST /workspaces/:id/folders' && losses-- > 0 && 'lose reply';
  queue.setConditions({ online: true });
  await Promise.all(batches.map((id) => queue.ended(id)));

  const library = await open.sync();
  const paths = library
    .descendants(null)
    .map((item) => namesOf([...library.path(item.parentId), item]).join('/'));
  expect(losses).toBeLessThan(1);
  expect(paths.sort()).toEqual([
    'Shoot',
    'Shoot/A',
    'Shoot/A/1 (2).jpg',
    'Shoot/A/1.jpg',
    'Shoot/B',
    'Shoot/B/1.jpg',
  ]);
});

test('files bound for a deleted folder are not all sent just to be refused', async () => {
  const { open, proxy, queue, add } = await setUp();
  const { id } = await createFolder(open, null, 'Gone');
  queue.setConditions({ paused: true });
  await add(
    id,
    Array.from({ length: 40 }, (_, n) => `${n}.jpg`),
  );
  await trashItems(open, [id]);
  queue.setConditions({ paused: false });

  const causes = () => new Set(uploadsIn(queue).map(({ cause }) => cause));
  await expect.poll(causes).toEqual(new Set(['folder_gone']));
  expect(proxy.requests.filter((line) => line === 'PUT /files/:id').length).toBeLessThanOrEqual(6);
});
