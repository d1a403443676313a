import { randomUUID } from 'node:crypto';
import { loadOwnLists, saveList } from '@glassine/core/choosing/namedLists';
import { duplicateGallery } from '@glassine/core/galleries/duplicateGallery';
import { restyleGallery } from '@glassine/core/galleries/editGallery';
import { loadContents } from '@glassine/core/galleries/loadGalleries';
import { afterAll, expect, test } from 'vitest';
import { hideAs, linkFor, publishWedding } from '../../../dev/testing/audiences';
import { startTestServer } from '../../../dev/testing/server';
import { visit } from '../../../dev/testing/sharing';
import { namesSeen } from '../../../dev/testing/sharingStudio';

const server = await startTestServer();
afterAll(() => server.close());

const LIST = { selectionMin: null, selectionMax: 3, dueOn: '2040-01-01', isTogether: false };

test('a copy is a draft with the design, photos, lists and what is hidden, under its own keys', async () => {
  const { open, id, client, photos, sectionIds } = await publishWedding(server);
  const design = { theme: 3, layout: 'cards', note: 'Enjoy', dateline: 'June' } as const;
  await restyleGallery(open, id, design);
  const first = await loadContents(open, id);
  for (const [name, linkIds] of [
    ['Album', null],
    ['For Nonna', [client.linkId]],
  ] as const)
    await saveList(open.account, first.gallery, { ...LIST, id: randomUUID(), name, linkIds });
  const bride = await visit(server, client.url);
  for (const hidden of [sectionIds[0], photos.rings.id]) await hideAs(bride, hidden);

  const copy = await duplicateGallery(open, id, 'For the parents');

  expect(copy).toMatchObject({
    ...design,
    title: 'For the parents',
    coverFileId: photos.kiss.id,
    focalPoint: { x: 0.1, y: 0.2 },
    itemCount: 4,
    publishedAt: null,
  });
  expect(copy.key).not.toEqual(first.gallery.key);
  const { arrangement, shares } = await loadContents(open, copy.id);
  expect(shares).toEqual([]);
  expect(arrangement.sectionSecret).not.toBe(first.arrangement.sectionSecret);

  const parents = await visit(server, (await linkFor(open, copy.id, 'client')).url);
  expect(parents.gallery.sections.map(({ name }) => name)).toEqual([
    'Boudoir',
    'Ceremony',
    'Party',
  ]);
  expect((await loadOwnLists(parents)).lists).toMatchObject([
    { name: 'Album', selectionMax: 3, dueOn: null },
  ]);
  const guest = await visit(server, (await linkFor(open, copy.id, 'guests')).url);
  expect(await namesSeen(guest)).toEqual(['kiss.jpg', 'dance.jpg']);
});
