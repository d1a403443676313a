import { revokeLink } from '@glassine/core/api/contracts/sharing';
import { addItems } from '@glassine/core/galleries/addItems';
import { rearrangeGallery } from '@glassine/core/galleries/editGallery';
import { createFolder } from '@glassine/core/library/createFolder';
import { linkStatus } from '@glassine/core/sharing/linkStatus';
import { lossesFrom } from '@glassine/core/trash/losses';
import { purgeItems, restoreItems, trashItems } from '@glassine/core/trash/trashItems';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { requestFiles } from '../../../dev/testing/requests';
import { rowsOf } from '../../../dev/testing/rows';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { draftGallery, publishGallery, shareItems } from '../../../dev/testing/sharing';
import { addFiles, newStudio } from '../../../dev/testing/sharingStudio';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

/** Job/Shoot/{a,b} and Job/Extras/c, shared in every way. */
async function sharedStudio() {
  const open = await newStudio(server);
  const job = await createFolder(open, null, 'Job');
  const shoot = await createFolder(open, job.id, 'Shoot');
  const extras = await createFolder(open, job.id, 'Extras');
  const [a, b] = await addFiles(open, ['a.jpg', 'b.jpg'], shoot.id);
  const [c] = await addFiles(open, ['c.jpg'], extras.id);
  await draftGallery(open, { title: 'Draft', itemIds: [a.id] });
  await publishGallery(open, { title: 'Proofs', itemIds: [a.id, b.id] });
  for (const items of [[job], [shoot], [shoot], [a, c]])
    await shareItems(
      open,
      items.map(({ id }) => id),
    );
  await open.account.api.call(revokeLink, {
    params: { id: (await shareItems(open, [b.id])).linkId },
  });
  await requestFiles(open, 'References', { folderId: shoot.id });
  await open.rows.sync();

  async function ask(action, items, parentId = undefined) {
    const { losses, closing } = await lossesFrom(open, {
      action,
      ids: items.map(({ id }) => id),
      parentId,
    });
    const nameOf = (id) => open.rows.get('galleries', id)?.title ?? open.confirmed(id).name;
    return [
      ...losses.map(
        ({ targetId, ends, files, links }) =>
          `${nameOf(targetId)} ${ends ? `ends ${links}` : `loses ${files}`}`,
      ),
      ...closing.map(({ title }) => `${title} closes`),
    ];
  }
  return { open, job, shoot, extras, a, b, c, ask };
}

test('names what clients would lose, and nothing that they could not see', async () => {
  const { job, shoot, extras, a, b, c, ask } = await sharedStudio();
  expect(await ask('delete', [shoot])).toEqual([
    'Proofs ends 0',
    'Shoot ends 2',
    'Job loses 2',
    'a.jpg loses 1',
    'References closes',
  ]);
  expect((await ask('delete', [b])).sort()).toEqual([
    'Job loses 1',
    'Proofs loses 1',
    'Shoot loses 1',
  ]);
  expect(await ask('delete', [a, c])).toContain('a.jpg ends 1');

  expect(await ask('move', [a], extras.id)).toEqual(['Shoot loses 1']);
  expect(await ask('move', [shoot], null)).toEqual(['Job loses 2']);
  expect(await ask('move', [c], shoot.id)).toEqual([]);
  await expect(ask('move', [job], shoot.id)).rejects.toMatchObject({ status: 422 });
});

test('links end with their items, return with them, and keep their names after a purge', async () => {
  const { open, shoot, c, ask } = await sharedStudio();
  const ended = async () =>
    (await open.rows.fetch('links'))
      .filter((link) => linkStatus(link, Date.now()) === 'ended')
      .map(({ deletedName, targetType }) => deletedName ?? targetType);

  await trashItems(open, [shoot.id]);
  expect(await ended()).toEqual(['Shoot', 'Shoot', 'gallery']);
  await restoreItems(open, [shoot.id]);
  expect(await ended()).toEqual([]);

  await trashItems(open, [shoot.id]);
  expect((await ask('purge', [shoot])).slice(0, 2)).toEqual(['Proofs ends 0', 'Shoot ends 2']);
  await purgeItems(open, [shoot.id]);
  const fresh = await rowsOf(open, 'links');
  expect(fresh.filter(({ isEnded }) => isEnded).map(({ deletedName }) => deletedName)).toEqual([
    'b.jpg',
    'Shoot',
    'Shoot',
    null,
  ]);

  const proofs = (await open.rows.fetch('galleries')).find(({ title }) => title === 'Proofs');
  await rearrangeGallery(open, proofs.id, (arrangement, library) =>
    addItems(arrangement, library, [library.get(c.id)]),
  );
  expect(await ended()).toEqual(['Shoot', 'Shoot']);
});

test('a gallery that was published before it had photos has not ended', async () => {
  const open = await newStudio(server);
  await publishGallery(open, {
    title: 'Coming soon',
    itemIds: [(await createFolder(open, null, 'Empty')).id],
  });
  expect(await open.rows.fetch('links')).toMatchObject([{ isEnded: false }]);
});
