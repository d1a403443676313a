import { fillShare } from '@glassine/core/api/contracts/sharing';
import { reportDownload } from '@glassine/core/api/contracts/visitors';
import { DecryptionError } from '@glassine/core/crypto/DecryptionError';
import { createFolder } from '@glassine/core/library/createFolder';
import { moveItems } from '@glassine/core/library/moveItems';
import { settleOwedGrants } from '@glassine/core/sharing/owedGrants';
import { trashItems, restoreItems } from '@glassine/core/trash/trashItems';
import { listItems } from '@glassine/core/visitors/sharedItems';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { numberedFiles, plantFiles } from '../../../dev/testing/libraryBulk';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { publishGallery, shareItems, visit } from '../../../dev/testing/sharing';
import { addFiles, namesSeen, newStudio, readText } from '../../../dev/testing/sharingStudio';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const NOT_FOUND = { status: 404 };

async function shoot() {
  const open = await newStudio(server);
  const client = await createFolder(open, null, 'Rossi');
  const day = await createFolder(open, client.id, 'Day 2');
  const selects = await createFolder(open, day.id, 'Selects');
  const [ten, two] = await addFiles(open, ['IMG_10.jpg', 'IMG_2.jpg'], day.id);
  const [best] = await addFiles(open, ['Best.jpg'], selects.id);
  const [invoice] = await addFiles(open, ['Invoice.pdf'], client.id);
  return { open, client, day, selects, ten, two, best, invoice };
}

const grantCount = async (itemId: string) =>
  (await server.pool.query('select from grants where item_id = $1', [itemId])).rowCount;

describe('a link yields nothing outside its target', () => {
  test('a folder shows its tree, and neither its parent nor its siblings', async () => {
    const { open, client, day, selects, best, invoice } = await shoot();
    const link = await visit(server, (await shareItems(open, [day.id])).url);

    expect(link.listing.items).toMatchObject([
      { name: 'Selects', itemCount: 1 },
      { name: 'IMG_2.jpg' },
      { name: 'IMG_10.jpg' },
    ]);
    const inner = await listItems(link, { folderId: selects.id });
    expect(inner.path.map(({ name }) => name)).toEqual(['Day 2', 'Selects']);
    expect(inner.items).toMatchObject([{ id: best.id, key: best.key }]);
    expect(await readText(link, best)).toBe('original of Best.jpg');

    await expect(namesSeen(link, client.id)).rejects.toMatchObject(NOT_FOUND);
    await expect(readText(link, invoice)).rejects.toMatchObject(NOT_FOUND);
    await expect(readText(link, invoice, 'thumbnail')).rejects.toMatchObject(NOT_FOUND);
  });

  test('a file, a mix and a gallery each show what was chosen', async () => {
    const { open, day, selects, ten, two, best } = await shoot();
    const cases = [
      [await shareItems(open, [two.id]), 'file', ['IMG_2.jpg']],
      [await shareItems(open, [two.id, selects.id, best.id]), 'list', ['Selects', 'IMG_2.jpg']],
      [
        await publishGallery(open, { title: 'Proofs', itemIds: [two.id, best.id] }),
        'gallery',
        ['IMG_2.jpg', 'Best.jpg'],
      ],
    ] as const;
    for (const [{ url }, targetType, names] of cases) {
      const link = await visit(server, url);
      expect([link.targetType, await namesSeen(link)]).toEqual([targetType, names]);
      expect(await readText(link, two)).toBe('original of IMG_2.jpg');
      await expect(readText(link, ten)).rejects.toMatchObject(NOT_FOUND);
      expect(await namesSeen(link, day.id).catch(() => [])).not.toContain('IMG_10.jpg');
    }
  });

  test('a grant that names another studio’s file serves nothing', async () => {
    const [mine, theirs] = await Promise.all([shoot(), shoot()]);
    const link = await visit(server, (await shareItems(mine.open, [mine.two.id, mine.ten.id])).url);
    await server.pool.query('update shares set target_ids = target_ids || $2::uuid where id = $1', [
      link.shareId,
      theirs.two.id,
    ]);
    const items = [{ itemId: theirs.two.id, position: 0, wrappedKey: 'AAAA' }];
    await mine.open.account.api.call(fillShare, { params: { id: link.shareId }, body: { items } });

    expect(await namesSeen(link)).toHaveLength(2);
    await expect(readText(link, theirs.two)).rejects.toMatchObject(NOT_FOUND);
  });
});

describe('a folder link is live', () => {
  test('an added file appears, and takes its place in the order once a device settles it', async () => {
    const { open, day } = await shoot();
    const link = await visit(server, (await shareItems(open, [day.id])).url);
    const [added] = await addFiles(open, ['IMG_3.jpg'], day.id);

    expect(await readText(link, added)).toBe('original of IMG_3.jpg');
    expect(await namesSeen(link)).toContain('IMG_3.jpg');
    await settleOwedGrants(open);
    expect(await namesSeen(link)).toEqual(['Selects', 'IMG_2.jpg', 'IMG_3.jpg', 'IMG_10.jpg']);
  });

  test('what is moved in appears, and what is moved out goes', async () => {
    const { open, day, selects, two, best, invoice } = await shoot();
    const link = await visit(server, (await shareItems(open, [day.id])).url);
    await moveItems(open, [invoice.id], day.id);
    await moveItems(open, [two.id, selects.id], null);

    expect(await namesSeen(link)).toEqual(['IMG_10.jpg', 'Invoice.pdf']);
    await expect(readText(link, two)).rejects.toMatchObject(NOT_FOUND);
    await expect(readText(link, best)).rejects.toMatchObject(NOT_FOUND);
  });

  test('deleted items leave at once and return on restore', async () => {
    const { open, day, two } = await shoot();
    const { url } = await shareItems(open, [day.id]);
    const link = await visit(server, url);

    await trashItems(open, [two.id]);
    await expect(readText(link, two)).rejects.toMatchObject(NOT_FOUND);
    await restoreItems(open, [two.id]);
    expect(await namesSeen(link)).toContain('IMG_2.jpg');
    await trashItems(open, [day.id]);
    await expect(visit(server, url)).rejects.toMatchObject({ code: 'link_empty' });
  });

  test('a missed grant is owed, and the next device pays it', async () => {
    const { open, day, selects, best } = await shoot();
    const link = await visit(server, (await shareItems(open, [day.id])).url);
    await server.pool.query('delete from grants where item_id = $1', [best.id]);
    expect(await namesSeen(link, selects.id)).toEqual([]);

    await settleOwedGrants(open);
    expect(await namesSeen(link, selects.id)).toEqual(['Best.jpg']);
  });

  test('pages run through folders and then files, with nothing missed or repeated', async () => {
    const { open, day } = await shoot();
    const link = await visit(server, (await shareItems(open, [day.id])).url);
    const pages = await Promise.all(
      [0, 1, 2, 3].map((offset) => listItems(link, { offset, limit: 1 })),
    );
    expect(pages.flatMap(({ items }) => items.map(({ name }) => name))).toEqual(
      await namesSeen(link),
    );
    expect(pages.map(({ total }) => total)).toEqual([3, 3, 3, 3]);
  });
});

test('a shoot of more than one batch arrives whole and in order, as a folder or a gallery', async () => {
  const open = await newStudio(server);
  const { id } = await createFolder(open, null, 'Wedding');
  await plantFiles(server, open, numberedFiles(1002, id));
  const links = [
    await shareItems(open, [id]),
    await publishGallery(open, { title: 'Wedding', itemIds: [id], order: 'name' }),
  ];
  for (const { url } of links) {
    const { total, items } = await listItems(await visit(server, url), { offset: 997, limit: 9 });
    expect(total).toBe(1002);
    expect(items.map(({ name }) => name)).toEqual(
      [998, 999, 1000, 1001, 1002].map((number) => `IMG_${number}.jpg`),
    );
  }
});

describe('a server that alters its rows wins no key', () => {
  test('a parent id altered in the database wins no grant', async () => {
    const { open, day, invoice } = await shoot();
    const link = await visit(server, (await shareItems(open, [day.id])).url);
    await server.pool.query(
      `with raised as (update workspaces set change_number = change_number + 1 where id = $3 returning change_number)
       update files set folder_id = $2, change_number = (table raised) where id = $1`,
      [invoice.id, day.id, open.workspace.id],
    );

    await settleOwedGrants(open);
    await shareItems(open, [day.id]);
    expect(await grantCount(invoice.id)).toBe(0);
    await expect(readText(link, invoice)).rejects.toMatchObject(NOT_FOUND);
  });

  test('nor does a widened target, or a row added to a gallery', async () => {
    const { open, client, day, two, invoice } = await shoot();
    await shareItems(open, [day.id]);
    const { gallery } = await publishGallery(open, { title: 'Proofs', itemIds: [two.id] });
    await server.pool.query(
      'update shares set target_id = $2, target_ids = array[$2::uuid] where target_id = $1',
      [day.id, client.id],
    );
    await server.pool.query(
      `insert into gallery_items (gallery_id, id, file_id, section_id, position)
      select gallery_id, $2, $2, id, 9 from gallery_sections where gallery_id = $1`,
      [gallery.id, invoice.id],
    );

    await settleOwedGrants(open);
    expect(await grantCount(invoice.id)).toBe(0);
  });

  test('a record swapped for another is an error', async () => {
    const { open, day, ten, two } = await shoot();
    const { url } = await shareItems(open, [day.id]);
    await server.pool.query(
      'update files set name_enc = (select name_enc from files where id = $2) where id = $1',
      [ten.id, two.id],
    );
    await expect(visit(server, url)).rejects.toThrow(DecryptionError);
  });
});

test('with downloads off a photo’s original is refused, and what must be played is served', async () => {
  const open = await newStudio(server);
  const files = await addFiles(open, ['a.jpg', 'b.NEF', 'c.zip', 'd.mp4', 'e.pdf']);
  const { url } = await shareItems(
    open,
    files.map(({ id }) => id),
    { allowDownload: false },
  );
  const link = await visit(server, url);

  const results = await Promise.all(
    files.map((file) => readText(link, file).catch(({ code }) => code)),
  );
  expect(results).toEqual([
    'downloads_off',
    'downloads_off',
    'downloads_off',
    'original of d.mp4',
    'original of e.pdf',
  ]);
  expect(await readText(link, files[0], 'preview')).toBe('preview of a.jpg');
  await expect(link.api.call(reportDownload, { body: { fileCount: 1 } })).rejects.toMatchObject({
    status: 403,
  });
});
