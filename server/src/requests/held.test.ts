import { readFileSync } from 'node:fs';
import { fillShare, listOwedGrants } from '@glassine/core/api/contracts/sharing';
import { grant } from '@glassine/core/crypto/shareKeys';
import { addItems } from '@glassine/core/galleries/addItems';
import { rearrangeGallery } from '@glassine/core/galleries/editGallery';
import { createFolder } from '@glassine/core/library/createFolder';
import { moveItems } from '@glassine/core/library/moveItems';
import { adoptArrivals } from '@glassine/core/requests/adopt';
import { heldBelow, releaseItems, sharedFoldersAbove } from '@glassine/core/requests/held';
import { settleOwedGrants } from '@glassine/core/sharing/owedGrants';
import { copySources, emptyFoldersIn, planCopy } from '@glassine/core/team/copyPlan';
import { restoreItems, trashItems } from '@glassine/core/trash/trashItems';
import { sourceFromItem } from '@glassine/core/uploads/picking/librarySource';
import { bufferTransfer } from '@glassine/core/uploads/sending/transfer';
import { libraryTarget } from '@glassine/core/uploads/sending/workspaceTarget';
import { listItems } from '@glassine/core/visitors/sharedItems';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { repoPath } from '../../../dev/run/environment';
import { newWorkspace, openWorkspace } from '../../../dev/testing/library';
import { namesOf } from '../../../dev/testing/libraryItems';
import { primitives } from '../../../dev/testing/primitives';
import { openDrop, requestFiles } from '../../../dev/testing/requests';
import { startTestServer } from '../../../dev/testing/server';
import { publishGallery, shareItems, visit } from '../../../dev/testing/sharing';
import { addFiles, newStudio, readText } from '../../../dev/testing/sharingStudio';
import { addBatch, queueFor, uploadsIn } from '../../../dev/testing/uploadsQueue';

const server = await startTestServer();
afterAll(() => server.close());

const text = (name: string) => ({ name, bytes: Buffer.from(`inside ${name}`) });

/** Every name that a link shows, however deep. */
async function seenThrough({ url }: { url: string }) {
  const link = await visit(server, url);
  async function below(folderId?: string): Promise<string[]> {
    const { items } = await listItems(link, { folderId });
    const deeper = items.filter(({ kind }) => kind === 'folder').map(({ id }) => below(id));
    return [...items.map(({ name }) => name), ...(await Promise.all(deeper)).flat()];
  }
  return (await below()).sort();
}

async function setUp() {
  const studio = await newStudio(server);
  const wedding = await createFolder(studio, null, 'Wedding');
  const inbox = await createFolder(studio, wedding.id, 'Inbox');
  await addFiles(studio, ['ours.jpg'], inbox.id);
  const { url } = await requestFiles(studio, 'Papers', { folderId: inbox.id });

  const makeLinks = async (open = studio) => ({
    above: await shareItems(open, [wedding.id]),
    folder: await shareItems(open, [inbox.id]),
    gallery: await publishGallery(open, { title: 'Inbox', itemIds: [inbox.id] }),
  });

  async function receive() {
    const maya = await openDrop(server, url, 'Maya');
    const ids = await maya.send([
      text('passport.jpg'),
      { ...text('bill.jpg'), folders: ['Private'] },
    ]);
    await adoptArrivals(studio);
    const [passport, bill] = ids.map((id) => studio.library.get(id)!);
    return { passport: passport!, bill: bill!, all: [...ids, bill!.parentId!] };
  }
  return { studio, wedding, inbox, makeLinks, receive };
}

const grantsOf = async (ids: string[]) =>
  (await server.pool.query('select from grants where item_id = any($1)', [ids])).rowCount;

test('received files reach no link, made before or after, until the studio releases them', async () => {
  const { studio, wedding, inbox, makeLinks, receive } = await setUp();
  const before = await makeLinks();
  const { passport, bill } = await receive();
  const after = await makeLinks();
  await rearrangeGallery(studio, before.gallery.gallery.id, (now, library) =>
    addItems(now, library, [inbox]),
  );
  await settleOwedGrants(studio);

  for (const { above, folder, gallery } of [before, after]) {
    expect(await seenThrough(above)).toEqual(['Inbox', 'ours.jpg']);
    expect(await seenThrough(folder)).toEqual(['ours.jpg']);
    expect(await seenThrough(gallery)).toEqual(['ours.jpg']);
    const link = await visit(server, above.url);
    expect((await listItems(link, {})).items).toMatchObject([{ itemCount: 1 }]);
    await expect(readText(link, passport)).rejects.toMatchObject({ status: 404 });
  }
  const owed = await studio.account.api.call(listOwedGrants, { params: studio.workspace });
  expect(owed.shares.flatMap(({ itemIds }) => itemIds)).toEqual([]);
  expect(namesOf(await sharedFoldersAbove(studio, [bill]))).toEqual(['Wedding', 'Inbox']);

  await Promise.all([releaseItems(studio, [bill]), releaseItems(studio, [bill])]);
  await settleOwedGrants(studio);

  expect(namesOf(heldBelow(studio.library, [wedding]))).toEqual(['passport.jpg']);
  for (const { folder, gallery } of [before, after]) {
    expect(await seenThrough(folder)).toEqual(['Private', 'bill.jpg', 'ours.jpg']);
    expect(await seenThrough(gallery)).toEqual(['bill.jpg', 'ours.jpg']);
    expect(await readText(await visit(server, folder.url), bill)).toBe('inside bill.jpg');
  }
});

test('a link made for one received file shows it, and no other link does', async () => {
  const { studio, makeLinks, receive } = await setUp();
  const { folder } = await makeLinks();
  const { passport } = await receive();
  const { url } = await shareItems(studio, [passport.id]);
  await settleOwedGrants(studio);
  expect(await readText(await visit(server, url), passport)).toBe('inside passport.jpg');
  expect(await seenThrough(folder)).toEqual(['ours.jpg']);
});

test('a copy in another workspace is held too', async () => {
  const { studio, receive } = await setUp();
  const { passport } = await receive();
  const other = await newWorkspace(studio.account, 'Retouching');
  const queue = queueFor(libraryTarget(other, bufferTransfer));
  await addBatch(queue, [sourceFromItem(studio.account, passport)]);
  await expect.poll(() => uploadsIn(queue)[0]!.status).toBe('done');

  const [copy] = (await other.sync()).children(null);
  const gallery = await publishGallery(other, { title: 'Copies', itemIds: [copy!.id] });
  const { rows } = await server.pool.query('select is_held from files where id = $1', [copy!.id]);
  expect([await seenThrough(gallery), rows]).toEqual([[], [{ is_held: true }]]);
});

test('a received folder’s copy is held until it is released, and the studio’s own are not', async () => {
  const { studio, wedding, receive } = await setUp();
  const { bill } = await receive();
  const other = await newWorkspace(studio.account, 'Retouching');
  const queue = queueFor(libraryTarget(other, bufferTransfer));
  const sources = await copySources(other, planCopy(studio.library, [wedding]));
  await queue.add(
    { targetId: 'other', label: 'Retouching' },
    sources.map((source) => ({
      source,
      name: source.name,
      folderId: null,
      newFolders: source.folders,
    })),
  );
  const isDone = () => uploadsIn(queue).every(({ status }) => status === 'done');
  await expect.poll(isDone).toBe(true);

  const copies = (await other.sync()).children(null);
  const link = await shareItems(other, [copies[0]!.id]);
  expect(await seenThrough(link)).toEqual(['Inbox', 'ours.jpg']);
  const owed = await other.account.api.call(listOwedGrants, { params: other.workspace });
  expect(owed.shares.flatMap(({ itemIds }) => itemIds)).toEqual([]);

  await releaseItems(
    other,
    heldBelow(other.library, copies).filter(({ name }) => name === 'bill.jpg'),
  );
  await settleOwedGrants(other);
  expect(await seenThrough(link)).toEqual(['Inbox', 'Private', 'bill.jpg', 'ours.jpg']);

  await createFolder(studio, bill.parentId, 'Empty');
  expect(emptyFoldersIn(studio.library, [wedding])).toEqual([]);
});

test('the server neither stores nor honours a grant for a held file', async () => {
  const { studio, makeLinks, receive } = await setUp();
  const { folder } = await makeLinks();
  const { passport, all } = await receive();
  const link = await visit(server, folder.url);
  const wrappedKey = await grant.seal(primitives, link.shareKey, passport.id, passport.key);
  const items = all.map((itemId) => ({ itemId, wrappedKey, position: 0 }));

  await studio.account.api.call(fillShare, { params: { id: link.shareId }, body: { items } });
  expect(await grantsOf(all)).toBe(0);

  await server.pool.query(
    `insert into grants (share_id, item_id, wrapped_key) select $1, unnest($2::uuid[]), decode($3, 'base64')`,
    [link.shareId, all, wrappedKey],
  );
  expect(await seenThrough(folder)).toEqual(['ours.jpg']);
  await expect(readText(link, passport)).rejects.toMatchObject({ status: 404 });
});

test('a server that lifts the hold by itself gets no key, even after a move and a restore', async () => {
  const { studio, wedding, inbox, makeLinks, receive } = await setUp();
  const { gallery } = (await makeLinks()).gallery;
  const { passport, bill, all } = await receive();
  await server.pool.query('update files set is_held = false; update folders set is_held = false');

  const misled = await openWorkspace(studio.account);
  await rearrangeGallery(misled, gallery.id, (now, library) => addItems(now, library, [inbox]));
  await moveItems(misled, [passport.id], wedding.id);
  await trashItems(misled, [bill.id]);
  await restoreItems(misled, [bill.id]);
  await makeLinks(misled);
  await settleOwedGrants(await openWorkspace(studio.account));

  expect(await grantsOf(all)).toBe(0);
});

test.each([
  ['a working link served stays served', 'revoked_at is null', false],
  ['only revoked links had is held', 'revoked_at is not null', true],
])('a file received by release 1.0 that %s', async (_, whichLinks, isHeld) => {
  const dump = `${readFileSync(repoPath('dev/releases/1.0.0-full/database.sql'), 'utf8')};
    insert into public.grants (share_id, item_id, wrapped_key)
    select distinct share_id, file_id, ''::bytea from public.share_links, public.dropped_files
    where is_adopted and ${whichLinks}`;
  const upgraded = await startTestServer({ dump });
  onTestFinished(() => upgraded.close());
  const { rows } = await upgraded.pool.query(
    'select is_held from files left join dropped_files on file_id = id where is_adopted or is_held',
  );
  expect(rows).toEqual([{ is_held: isHeld }]);
});
