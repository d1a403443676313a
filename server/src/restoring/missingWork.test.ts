import { deleteGallery } from '@glassine/core/api/contracts/galleries';
import { createFolder } from '@glassine/core/library/createFolder';
import { forgetMissingWork, readMissingWork } from '@glassine/core/restoring/missingWork';
import { trashItems } from '@glassine/core/trash/trashItems';
import { afterAll, expect, test } from 'vitest';
import { publishShoot } from '../../../dev/testing/activityShoot';
import { backUp, deviceOf } from '../../../dev/testing/restoring';
import { startTestServer } from '../../../dev/testing/server';
import { publishGallery } from '../../../dev/testing/sharing';
import { addFiles } from '../../../dev/testing/sharingStudio';

const server = await startTestServer();
afterAll(() => server.close());

test('a device tells what it had that the backup lacks, until it is dismissed', async () => {
  const { open, owner, photos } = await publishShoot(server);
  const restore = await backUp(server);
  const day = await createFolder(open, null, 'Day 2');
  const [first] = await addFiles(open, ['a.jpg', 'b.jpg'], day.id);
  const [, binned] = await addFiles(open, ['notes.txt', 'binned.txt']);
  await trashItems(open, [binned.id, photos[0]]);
  await publishGallery(open, { title: 'Second day', itemIds: [first.id] });
  const { hub, vault } = deviceOf(owner);
  const sync = () => Promise.all([hub.open(open.workspace.id).sync(), hub.syncRows()]);
  await hub.refresh();
  await sync();
  expect(await readMissingWork(vault)).toEqual([]);

  await restore();
  await sync();
  await sync();
  expect(await readMissingWork(vault)).toEqual([
    { kind: 'files', count: 3, names: expect.arrayContaining(['Day 2', 'notes.txt']) },
    { kind: 'galleries', count: 1, names: ['Second day'] },
    { kind: 'links', count: 1, names: [] },
  ]);
  await forgetMissingWork(vault);
  expect(await readMissingWork(vault)).toEqual([]);
});

test('what was deleted while a device was away, before the backup or since, is not missing', async () => {
  const { open, owner, photos, gallery } = await publishShoot(server);
  const publish = async (title) => (await publishGallery(open, { title, itemIds: photos })).gallery;
  const deletedLater = await publish('Deleted later');
  await publish('Newest');
  const { hub, vault } = deviceOf(owner);
  await hub.refresh();
  await hub.syncRows();

  await owner.api.call(deleteGallery, { params: gallery });
  await (
    await backUp(server)
  )();
  await owner.api.call(deleteGallery, { params: deletedLater });
  await hub.syncRows();
  expect(hub.list('galleries').rows.map(({ title }) => title)).toEqual(['Newest']);
  expect(await readMissingWork(vault)).toEqual([]);
});
