import { loadBrand, saveBrand, type Brand } from '@glassine/core/brand/brand';
import { restyleGallery } from '@glassine/core/galleries/editGallery';
import { settleOwedGrants } from '@glassine/core/sharing/owedGrants';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signUp } from '../../../dev/testing/accounts';
import { openWorkspace } from '../../../dev/testing/library';
import { buyPro, lapsePro } from '../../../dev/testing/plan';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { publishGallery, shareItems, visit } from '../../../dev/testing/sharing';
import { addFiles, newStudio } from '../../../dev/testing/sharingStudio';
import { addMember } from '../../../dev/testing/team';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const logo = { mimeType: 'image/png', bytes: Uint8Array.of(1, 2, 3) } as const;
const brand: Brand = { name: 'Northlight', logo };

const brandAt = async (url: string) => (await visit(server, url)).brand;

test('a brand shows on Pro, on links already sent too, and a downgrade hides and keeps it', async () => {
  const open = await newStudio(server);
  const [file] = await addFiles(open, ['a.jpg']);
  const { url } = await shareItems(open, [file.id]);
  await saveBrand(open.account, brand);
  expect(await brandAt(url)).toBeNull();

  await buyPro(open.account);
  const shown = await brandAt(url);
  expect([shown?.name, await shown?.logo?.load()]).toEqual([brand.name, logo.bytes]);

  await lapsePro(server, open.account);
  expect(await brandAt(url)).toBeNull();
  await expect(shown?.logo?.load()).rejects.toMatchObject({ status: 404 });
  expect(await loadBrand(open.account)).toEqual(brand);
});

test('an editor’s links carry the owner’s brand, unless a gallery’s switch is off', async () => {
  const open = await newStudio(server);
  const [file] = await addFiles(open, ['a.jpg']);
  const member = await signUp(server);
  await addMember(open.account, member, { [open.workspace.id]: 'editor' });
  const editor = await openWorkspace(member, open.workspace.id);
  const early = await shareItems(editor, [file.id]);
  await Promise.all([buyPro(open.account), saveBrand(open.account, brand), settleOwedGrants(open)]);

  const { url, gallery } = await publishGallery(editor, { title: 'Proofs', itemIds: [file.id] });
  expect([await brandAt(early.url), await brandAt(url)]).toMatchObject([
    { name: brand.name },
    { name: brand.name },
  ]);
  await restyleGallery(editor, gallery.id, { showBrand: false });
  expect(await brandAt(url)).toBeNull();
});
