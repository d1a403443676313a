import { listUnbrandedLinks } from '@glassine/core/api/contracts/brand';
import { deleteGallery } from '@glassine/core/api/contracts/galleries';
import { revokeLink } from '@glassine/core/api/contracts/sharing';
import { readSharedLogo, sendVisitorCode } from '@glassine/core/api/contracts/visitors';
import { saveBrand } from '@glassine/core/brand/brand';
import { brandSentLinks } from '@glassine/core/brand/brandLinks';
import { settleOwedGrants } from '@glassine/core/sharing/owedGrants';
import { afterAll, expect, test } from 'vitest';
import { newEmail, signUp } from '../../../dev/testing/accounts';
import { senderAt } from '../../../dev/testing/brand';
import { openWorkspace } from '../../../dev/testing/library';
import { buyPro, lapsePro } from '../../../dev/testing/plan';
import { requestFiles } from '../../../dev/testing/requests';
import { startTestServer } from '../../../dev/testing/server';
import { publishGallery, shareItems, visitorApi } from '../../../dev/testing/sharing';
import { addFiles, newStudio } from '../../../dev/testing/sharingStudio';
import { addMember } from '../../../dev/testing/team';

const server = await startTestServer();
afterAll(() => server.close());

const logo = { mimeType: 'image/png', bytes: Uint8Array.of(1, 2, 3) } as const;
const contact = { website: 'https://northlight.example', email: '', social: '' };

async function brandedStudio() {
  const open = await newStudio(server);
  const [file] = await addFiles(open, ['a.jpg']);
  await buyPro(open.account);
  await saveBrand(open.account, { name: 'Northlight', logo, contact });
  await server.pool.query(`update users set display_name = 'Maya' where id = $1`, [
    open.account.userId,
  ]);
  return { open, api: open.account.api, itemIds: [file.id] };
}

const shownAt = (...links) =>
  Promise.all(
    links.map(async ({ url }) => {
      const { brand, senderName } = await senderAt(server, url);
      return brand?.name ?? senderName;
    }),
  );

const logoAt = ({ url }) => visitorApi(server, url).download(readSharedLogo, {});

test('the brand opens before a gate and after each kind of end, while the plan is Pro', async () => {
  const { open, api, itemIds } = await brandedStudio();
  const gated = await shareItems(open, itemIds, { passcode: 'lago di braies' });
  const revoked = await shareItems(open, itemIds);
  const expired = await shareItems(open, itemIds);
  const deleted = await publishGallery(open, { title: 'Proofs', itemIds });
  await api.call(revokeLink, { params: { id: revoked.linkId } });
  await api.call(deleteGallery, { params: { id: deleted.gallery.id } });
  await server.pool.query(`update share_links set expires_at = '2020-01-01' where id = $1`, [
    expired.linkId,
  ]);

  for (const { url } of [gated, revoked, expired, deleted]) {
    const { brand } = await senderAt(server, url);
    expect(brand).toMatchObject({ name: 'Northlight', contact });
    expect(await brand.logo.load()).toEqual(logo.bytes);
  }
  const wrongSecret = { url: `${gated.url.split('#')[0]}#${revoked.url.split('#')[1]}` };
  await expect(shownAt(wrongSecret)).rejects.toMatchObject({ code: 'link_unknown' });
  await expect(logoAt(wrongSecret)).rejects.toMatchObject({ status: 404 });

  await lapsePro(server, open.account);
  expect(await shownAt(gated, deleted)).toEqual(['Maya', 'Maya']);
  await expect(logoAt(gated)).rejects.toMatchObject({ status: 404 });
});

test('a gallery’s brand switch holds at its gate, and after it is deleted', async () => {
  const { open, api, itemIds } = await brandedStudio();
  const link = await publishGallery(open, { title: 'For an agency', itemIds, showBrand: false });
  expect(await shownAt(link)).toEqual(['Maya']);
  await expect(logoAt(link)).rejects.toMatchObject({ status: 404 });

  await api.call(deleteGallery, { params: { id: link.gallery.id } });
  expect(await shownAt(link)).toEqual(['Maya']);
  await expect(logoAt(link)).rejects.toMatchObject({ status: 404 });
});

test('links already sent gain it, and no editor learns a secret that they never had', async () => {
  const { open, api, itemIds } = await brandedStudio();
  const member = await signUp(server);
  await addMember(open.account, member, { [open.workspace.id]: 'editor' });
  await settleOwedGrants(open);
  const editor = await openWorkspace(member, open.workspace.id);
  const theirs = await shareItems(editor, itemIds);
  const [revoked, damaged] = [await shareItems(open, itemIds), await shareItems(open, itemIds)];
  const request = await requestFiles(open, 'Guests’ photos');
  await api.call(revokeLink, { params: { id: revoked.linkId } });
  expect(await shownAt(theirs, request)).toEqual(['Northlight', 'Northlight']);

  await server.pool.query('update share_links set linked_brand_key = null');
  await server.pool.query(`update share_links set secret_wrapped = '\\x0100' where id = $1`, [
    damaged.linkId,
  ]);
  const listing = { params: { id: open.workspace.id }, query: {} };
  expect(await member.api.call(listUnbrandedLinks, listing)).toMatchObject({
    links: [{ id: theirs.linkId }],
  });
  await brandSentLinks(member, editor.workspace);
  expect(await shownAt(theirs, revoked, request)).toEqual(['Northlight', 'Maya', 'Maya']);

  await brandSentLinks(open.account, open.workspace);
  expect(await shownAt(revoked, request, damaged)).toEqual(['Northlight', 'Northlight', 'Maya']);
});

test.each([
  ['Maya', true],
  ['Prizes at win.example', false],
])('the code’s email names a sender called %j: %s', async (name, isNamed) => {
  const open = await openWorkspace(await signUp(server, undefined, name));
  const [file] = await addFiles(open, ['a.jpg']);
  const email = newEmail();
  const { url } = await shareItems(open, [file.id], { recipients: [email] });
  await visitorApi(server, url).call(sendVisitorCode, { body: { email } });
  expect(server.mail.received.find(({ to }) => to === email).text.includes(name)).toBe(isNamed);
});
