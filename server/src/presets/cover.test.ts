import { bytesToText } from '@glassine/core/bytes';
import { currentRendition } from '@glassine/core/crypto/renditions';
import { loadGallery } from '@glassine/core/galleries/loadGalleries';
import { readCover } from '@glassine/core/messages/cover';
import { afterAll, expect, test } from 'vitest';
import { hideAs, linkFor, publishWedding } from '../../../dev/testing/audiences';
import { startTestServer } from '../../../dev/testing/server';
import { visit } from '../../../dev/testing/sharing';
import { readText } from '../../../dev/testing/sharingStudio';
import { markPhotos } from '../../../dev/testing/watermarks';

const server = await startTestServer();
afterAll(() => server.close());

const { open, id, client, guests, photos, sectionIds } = await publishWedding(server);
const gallery = await loadGallery(open, id);

async function inMessage({ linkId }) {
  const link = (await open.rows.fetch('links')).find((one) => one.id === linkId);
  const cover = await readCover(open, { ...link, kind: 'gallery', title: 'Wedding', gallery });
  return cover && bytesToText(cover);
}

async function expectCover(link, expected: string | null) {
  const page = await visit(server, link.url);
  const { cover } = page.gallery;
  const onPage = cover ? await readText(page, cover, currentRendition(cover, 'preview')) : null;
  expect([await inMessage(link), onPage]).toEqual([expected, expected]);
}

test('a message’s cover is the one that its link shows, whatever is hidden or left out', async () => {
  await expectCover(guests, 'preview of kiss.jpg');
  const bride = await visit(server, client.url);
  await hideAs(bride, photos.kiss.id);
  await expectCover(guests, 'preview of rings.jpg');
  await hideAs(bride, sectionIds[1]);
  await expectCover(guests, 'preview of dance.jpg');
  await expectCover(client, 'preview of kiss.jpg');
  const rights = { sectionIds: sectionIds.slice(0, 1) };
  await expectCover(await linkFor(open, id, 'client', { rights }), 'preview of robe.jpg');
});

test('a Proofs link’s cover is marked, and there is none until it is', async () => {
  const proofs = await linkFor(open, id, 'proofs');
  await expectCover(proofs, null);
  await markPhotos(open);
  await expectCover(proofs, 'PROOF on preview of kiss.jpg');
});

test.each([{ passcode: 'tulip' }, { recipients: ['ana@client.example'] }])(
  'there is none behind a gate (%o)',
  async (gate) => expect(await inMessage(await linkFor(open, id, 'client', gate))).toBeNull(),
);
