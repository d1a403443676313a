import { randomUUID } from 'node:crypto';
import { allPages } from '@glassine/core/api/contracts/paging';
import * as api from '@glassine/core/api/contracts/restoring';
import { addItems } from '@glassine/core/galleries/addItems';
import { moveToSection, removeFiles } from '@glassine/core/galleries/arrangement';
import { rearrangeGallery } from '@glassine/core/galleries/editGallery';
import { replacePhotos, undoSwaps } from '@glassine/core/galleries/replacePhotos';
import { createFolder } from '@glassine/core/library/createFolder';
import { moveItems } from '@glassine/core/library/moveItems';
import { purgeItems, restoreItems, trashItems } from '@glassine/core/trash/trashItems';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { publishWedding } from '../../../dev/testing/audiences';
import { openWorkspace, pathsOnServer } from '../../../dev/testing/library';
import { backUp, deviceOf, newMember, outcome } from '../../../dev/testing/restoring';
import { startTestServer } from '../../../dev/testing/server';
import { publishGallery, shareItems, visit } from '../../../dev/testing/sharing';
import { addFiles, namesSeen, newStudio } from '../../../dev/testing/sharingStudio';
import { journal } from '../db/schema/restoring';
import { journalPlacings } from './placings';

const server = await startTestServer();
afterAll(() => server.close());

const opening = (url, gates?) => outcome(visit(server, url, gates));

test('files that were deleted or moved out of a shared folder do not reach its link again', async () => {
  const open = await newStudio(server);
  const folder = async (name, parentId = null) => (await createFolder(open, parentId, name)).id;
  const add = async (names, folderId) =>
    (await addFiles(open, names, folderId)).map(({ id }) => id);
  const [shared, emptied, inbox] = [
    await folder('Shared'),
    await folder('Old'),
    await folder('Inbox'),
  ];
  const [deleted, purged, undone, movedOut, sorted, rejected] = await add(
    ['deleted.jpg', 'purged.jpg', 'undone.jpg', 'moved out.jpg', 'sorted.jpg', 'rejected.jpg'],
    shared,
  );
  const [rescued] = await add(['rescued.jpg', 'dropped.jpg'], emptied);
  const [movedIn] = await add(['moved in.jpg'], inbox);
  const { url } = await shareItems(open, [shared]);
  const editor = await newMember(server, open);
  const restore = await backUp(server);

  await trashItems(open, [deleted, purged, undone]);
  await purgeItems(open, [purged]);
  await restoreItems(open, [undone]);
  await moveItems(open, [movedOut, rescued], await folder('Private'));
  await moveItems(open, [sorted, movedIn], await folder('Best', shared));
  const rejects = await folder('Rejects', shared);
  await moveItems(open, [rejected], rejects);
  await trashItems(open, [rejects, emptied]);
  // The owner's own device has heard none of it.
  const laptop = deviceOf(editor);
  await laptop.sync();

  await restore();
  await laptop.sync();
  await deviceOf(open.account).resume();
  expect(await namesSeen(await visit(server, url))).toEqual(['sorted.jpg', 'undone.jpg']);
  const paths = [
    'Inbox',
    'Inbox/moved in.jpg',
    'Shared',
    'Shared/sorted.jpg',
    'Shared/undone.jpg',
    'moved out.jpg',
    'rescued.jpg',
  ];
  expect(await pathsOnServer(open)).toEqual(paths);

  await restoreItems(await openWorkspace(open.account), [deleted]);
  await deviceOf(open.account).resume();
  expect(await pathsOnServer(open)).toEqual([...paths, 'Shared/deleted.jpg'].sort());
});

test('photos that left a gallery, or the sections of a link, do not reach it again', async () => {
  const { open, id, client, guests, photos } = await publishWedding(server);
  const { robe, kiss, rings, dance } = photos;
  const restore = await backUp(server);
  const edit = (rearrange) => rearrangeGallery(open, id, rearrange);
  await edit((now) => removeFiles(now, [robe.id, dance.id]));
  await edit((now, library) =>
    moveToSection(addItems(now, library, [dance]), library, [dance.id], 'Ceremony'),
  );
  await edit((now, library) => moveToSection(now, library, [kiss.id], 'Private'));
  const phone = deviceOf(open.account);
  await phone.sync();

  await restore();
  await phone.resume();
  expect(await namesSeen(await visit(server, guests.url))).toEqual([rings.name, dance.name]);
  const bride = await visit(server, client.url);
  expect(await namesSeen(bride)).toEqual([rings.name, dance.name, kiss.name]);
  expect(bride.gallery.sections.map(({ name }) => name)).toEqual(['Ceremony', 'Party', 'Private']);
});

test('a gallery whose photos lost their latest versions stays paused until they have them', async () => {
  const { open, id, client, guests, photos } = await publishWedding(server);
  const other = await publishGallery(open, { title: 'Other', itemIds: [photos.kiss.id] });
  const swap = async (old, name) => {
    const [file] = await addFiles(open, [name]);
    const pair = { oldFileId: old.id, newFileId: file.id };
    await replacePhotos(open, id, [pair]);
    return pair;
  };
  await swap(photos.robe, 'robe-Edit.jpg');
  const withdrawn = await swap(photos.dance, 'dance-Edit.jpg');
  const restore = await backUp(server);
  await undoSwaps(open, id, [withdrawn]);
  await swap(photos.kiss, 'kiss-Edit.jpg');
  await undoSwaps(open, id, [await swap(photos.rings, 'rings-Edit.jpg')]);
  const phone = deviceOf(open.account);
  await phone.sync();

  await restore();
  const { reverted, heldIds } = await phone.review();
  expect(reverted).toEqual([{ id, title: 'Wedding', names: ['kiss.jpg', 'dance-Edit.jpg'] }]);
  await phone.resume(...heldIds);
  expect(await Promise.all([client, guests, other].map(({ url }) => opening(url)))).toEqual([
    'link_paused',
    'link_paused',
    'works',
  ]);

  await undoSwaps(open, id, [withdrawn]);
  await swap(photos.kiss, 'kiss-Edit.jpg');
  expect(await phone.review()).toMatchObject({ linkCount: 2, reverted: [], heldIds: [] });
});

test('the oldest placings make room, in a job that a move only asks for', async () => {
  const { account, workspace } = await newStudio(server);
  const ids = Array.from({ length: 300_000 }, () => randomUUID());
  const newest = randomUUID();
  await journalPlacings(server.ctx.db, workspace.id, { to: 'trash', ids, isUndone: false });
  await journalPlacings(server.ctx.db, workspace.id, {
    to: 'trash',
    ids: [newest],
    isUndone: true,
  });
  const kept = () =>
    allPages('placings', (query) =>
      account.api.call(api.listPlacings, { params: workspace, query }),
    );
  expect(await server.ctx.db.$count(journal, eq(journal.workspaceId, workspace.id))).toBe(301);

  await server.pool.query(`select from graphile_worker.reschedule_jobs(
    array(select id from graphile_worker.jobs where key = 'trimPlacings:${workspace.id}'), now())`);
  await server.jobsDone();
  const placings = await kept();
  expect(placings.length).toBeCloseTo(200, -1.5);
  expect(placings.flatMap((placing) => placing.ids)).toContain(newest);
});
