import { readdirSync, readFileSync } from 'node:fs';
import { recoverAccount, unlockOnServer } from '@glassine/core/accounts/keys';
import { withText } from '@glassine/core/activity/comments';
import { getProfile } from '@glassine/core/api/contracts/accounts';
import { loadBrand } from '@glassine/core/brand/brand';
import { loadGalleries } from '@glassine/core/galleries/loadGalleries';
import { adoptArrivals } from '@glassine/core/requests/adopt';
import { readSignedPdf } from '@glassine/core/signatures/settle';
import { verifySignedPdf } from '@glassine/core/signatures/pdf/verifySignedPdf';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { devReceipts } from '../standIns/receipts';
import { signInLocked } from '../testing/accounts';
import { feedOf } from '../testing/activityShoot';
import { openWorkspace } from '../testing/library';
import { startTestServer } from '../testing/server';
import { visit } from '../testing/sharing';
import { readText } from '../testing/sharingStudio';
import { requestOf } from '../testing/signatures';
import { readBack } from '../testing/uploads';

const VERSIONS = readdirSync(import.meta.dirname).filter((name) => /^\d/.test(name));

describe.each(VERSIONS)('what release %s stored', (version) => {
  const read = (name) => readFileSync(`${import.meta.dirname}/${version}/${name}`, 'utf8');
  const login = JSON.parse(read('login.json'));
  let server, owner, open;

  const named = (name, folderId = null) =>
    open.library.children(folderId).find((item) => item.name === name);

  beforeAll(async () => {
    server = await startTestServer({ dump: read('database.sql') });
    for (const [key, bytes] of Object.entries(JSON.parse(read('objects.json'))))
      server.objects.held.set(key, Buffer.from(bytes, 'base64'));

    const locked = await signInLocked(server, login.email);
    const { keys } = await locked.api.call(getProfile);
    owner = await recoverAccount(locked, keys.wrappedPrivateKey, login.phrase);
    await unlockOnServer(owner);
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
    const [gallery] = await loadGalleries(open);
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
