import { withText } from '@glassine/core/activity/comments';
import { loadBrand } from '@glassine/core/brand/brand';
import { adoptArrivals } from '@glassine/core/requests/adopt';
import { readSignedPdf } from '@glassine/core/signatures/settle';
import { verifySignedPdf } from '@glassine/core/signatures/pdf/verifySignedPdf';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { devReceipts } from '../standIns/receipts';
import { feedOf } from '../testing/activityShoot';
import { openWorkspace } from '../testing/library';
import { rowsOf } from '../testing/rows';
import { visit } from '../testing/sharing';
import { readText } from '../testing/sharingStudio';
import { requestOf } from '../testing/signatures';
import { readBack } from '../testing/uploads';
import { readRecorded, serveRecording, signInWithPhrase } from './recording';

describe('the small studio that release 1.0.0 stored', () => {
  const login = readRecorded('1.0.0', 'login.json');
  let server, owner, open;

  const named = (name, folderId = null) =>
    open.library.children(folderId).find((item) => item.name === name);

  beforeAll(async () => {
    server = await serveRecording('1.0.0', { startsAt: Date.UTC(2027, 0, 8, 5) });
    owner = await signInWithPhrase(server, login.email, login.phrase);
    open = await openWorkspace(owner);
  });
  afterAll(() => server.close());

  test('the phrase opens files under every version of the key', async () => {
    for (const name of ['Before.jpg', 'After.jpg']) {
      const file = named(name, named('Zoë’s wedding').id);
      expect(String(await readBack(open, file))).toBe(`original of ${name}`);
    }
  });

  test('a link still opens', async () => {
    const link = await visit(server, login.url);
    expect(await readText(link, link.listing.items[0], 'preview')).toBe('preview of After.jpg');
  });

  test('the gallery, its comment and the brand can be read', async () => {
    const [gallery] = await rowsOf(open, 'galleries');
    const comment = (await feedOf(owner)).find(({ kind }) => kind === 'comment');
    expect(gallery.title).toBe('Proofs');
    expect((await withText(owner.primitives, gallery.key, comment)).text).toBe('A little warmer?');
    expect((await loadBrand(owner)).name).toBe('Northlight Studio');
  });

  test('a file that a client sent can still be taken in', async () => {
    await adoptArrivals(open);
    open = await openWorkspace(owner);
    expect(String(await readBack(open, named('Dropped.txt')))).toBe('dropped');
  });

  test('a signed PDF still verifies', async () => {
    const pdf = await readSignedPdf(owner, await requestOf(open, { id: login.signatureId }));
    expect(await verifySignedPdf(pdf, devReceipts.publicKeys)).toMatchObject({
      outcome: 'genuine',
    });
  });
});
