import { getChanges } from '@glassine/core/api/contracts/library';
import { DAY, systemClock } from '@glassine/core/clock';
import { createFolder } from '@glassine/core/library/createFolder';
import { moveItems } from '@glassine/core/library/moveItems';
import { SyncedWorkspace } from '@glassine/core/library/syncedWorkspace';
import { purgeItems, trashItems } from '@glassine/core/trash/trashItems';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { anotherDevice, signUp } from '../../../dev/testing/accounts';
import { nestFolders, openWorkspace } from '../../../dev/testing/library';
import { numberedFiles, plantFiles } from '../../../dev/testing/libraryBulk';
import { namesOf } from '../../../dev/testing/libraryItems';
import { afterRestore } from '../../../dev/testing/restoring';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { forgetTombstones } from '../trash/forgetTombstones';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const newStudio = async () => openWorkspace(await signUp(server));

it('pages through changes larger than a page, with the open folder first', async () => {
  const open = await newStudio();
  await plantFiles(server, open, numberedFiles(1100, null));
  const [shoot, day] = await nestFolders(open, 2);
  await plantFiles(server, open, numberedFiles(3, day!.id));

  const device = new SyncedWorkspace({ account: open.account, clock: systemClock }, open.workspace);
  device.want(day!.id);
  const seen: unknown[] = [];
  device.subscribe(() => {
    const { library } = device;
    seen.push([
      library.hasLoaded(day!.id),
      library.path(day!.id).length,
      library.summary(null).files,
    ]);
  });
  await device.sync();
  expect(seen).toEqual([
    [true, 2, 3],
    [true, 2, 1103],
  ]);

  const rootIds = (await open.sync()).children(null).map(({ id }) => id);
  await moveItems(
    open,
    rootIds.filter((id) => id !== shoot!.id),
    shoot!.id,
  );
  await trashItems(open, [shoot!.id]);
  expect((await device.sync()).deleted()).toMatchObject([{ files: 1103 }]);
  await purgeItems(open, [shoot!.id]);
  expect((await device.sync()).deleted()).toEqual([]);
});

it('starts afresh when the tombstones that a device missed have been forgotten', async () => {
  const open = await newStudio();
  await createFolder(open, null, 'Kept');
  const { id } = await createFolder(open, null, 'Purged');
  const away = await openWorkspace(await anotherDevice(server, open.account));
  const params = { id: open.workspace.id };
  const { cursor } = await open.account.api.call(getChanges, { params, query: {} });

  await trashItems(open, [id]);
  await purgeItems(open, [id]);
  const later = { ...systemClock, now: () => Date.now() + 91 * DAY };
  await forgetTombstones.run({ ...server.ctx, clock: later });

  const asking = open.account.api.call(getChanges, { params, query: { cursor } });
  await expect(asking).rejects.toMatchObject({ status: 410 });
  expect(namesOf((await away.sync()).children(null))).toEqual(['Kept']);
});

it('goes back to what a restored backup holds', async () => {
  const open = await newStudio();
  const { id } = await createFolder(open, null, 'Deleted since');
  await trashItems(open, [id]);
  await createFolder(open, null, 'Made since');
  await open.sync();

  const { pool } = server;
  await pool.query('delete from folders where workspace_id = $1 and id <> $2', [
    open.workspace.id,
    id,
  ]);
  await pool.query(
    'update folders set deleted_at = null, deleted_with_id = null, change_number = 1 where id = $1',
    [id],
  );
  await afterRestore(server);
  expect(namesOf((await open.sync()).children(null))).toEqual(['Deleted since']);
});

it('believes no parent or ciphertext that was swapped in the database', async () => {
  const open = await newStudio();
  const [a, b, c] = await Promise.all(
    ['a', 'b', 'c'].map((name) => createFolder(open, null, name)),
  );
  await server.pool.query('update folders set parent_id = $1 where id = $2', [a!.id, b!.id]);
  await server.pool.query(
    'update folders set name_enc = (select name_enc from folders where id = $1) where id = $2',
    [a!.id, c!.id],
  );
  const { library } = await openWorkspace(open.account);
  expect([namesOf(library.children(null)).sort(), library.unreadable]).toEqual([['a', 'b'], 1]);
});
