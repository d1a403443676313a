import { revokeLink } from '@glassine/core/api/contracts/sharing';
import { makePreviewLink } from '@glassine/core/galleries/publishGallery';
import { forAudience, forGuestsOf, RIGHTS_OF } from '@glassine/core/rules/linkRights';
import { editLink } from '@glassine/core/sharing/editLink';
import { attachGuestLink } from '@glassine/core/sharing/guestLinks';
import { fetchLinkUrl } from '@glassine/core/sharing/linkSecrets';
import { renewLink } from '@glassine/core/sharing/replaceLinks';
import { openGuestLink } from '@glassine/core/visitors/guestLink';
import { afterAll, expect, test } from 'vitest';
import { signUp } from '../../../dev/testing/accounts';
import { linkFor, publishWedding } from '../../../dev/testing/audiences';
import { openWorkspace } from '../../../dev/testing/library';
import { startTestServer } from '../../../dev/testing/server';
import { visit } from '../../../dev/testing/sharing';
import { namesSeen } from '../../../dev/testing/sharingStudio';
import { addMember, removeMember, replaceLinks } from '../../../dev/testing/team';

const server = await startTestServer();
afterAll(() => server.close());

async function attached() {
  const wedding = await publishWedding(server);
  await attachGuestLink(wedding.open, wedding.id, wedding.client.linkId, wedding.guests.linkId);
  return wedding;
}

const handedOutBy = async ({ url }) => (await openGuestLink(await visit(server, url)))?.url;
const works = ({ url }) =>
  visit(server, url).then(
    () => true,
    ({ code }) => code,
  );

test('only a client’s link hands out a guests’ link, and only while it is one', async () => {
  const { open, id, client, guests } = await attached();
  const other = await linkFor(open, id, 'client');
  expect(await handedOutBy(client)).toBe(guests.url);
  expect([await handedOutBy(other), await handedOutBy(guests)]).toEqual([undefined, undefined]);
  for (const from of [guests, client]) {
    const attaching = attachGuestLink(open, id, from.linkId, other.linkId);
    await expect(attaching).rejects.toMatchObject({ code: 'not_for_guests' });
  }

  await editLink(open, client.linkId, id, { rights: RIGHTS_OF.proofs });
  expect(await handedOutBy(client)).toBeUndefined();
  await editLink(open, client.linkId, id, { rights: RIGHTS_OF.client });
  expect(await handedOutBy(client)).toBe(guests.url);
  await editLink(open, guests.linkId, id, { rights: RIGHTS_OF.client });
  expect(await handedOutBy(client)).toBeUndefined();
});

test('a link hands out no section, clean picture, video or original that it is denied', async () => {
  const { open, id, guests, sectionIds } = await publishWedding(server);
  const rights = { ...RIGHTS_OF.proofs, sectionIds: sectionIds.slice(2) };
  const family = await linkFor(open, id, 'proofs', { rights });
  await editLink(open, guests.linkId, id, { rights: forGuestsOf(rights) });
  await attachGuestLink(open, id, family.linkId, guests.linkId);
  expect(await handedOutBy(family)).toBe(guests.url);

  const more = [{ sectionIds: null }, { sectionIds }, { watermark: false }, { wholeFiles: true }];
  for (const gain of more) {
    await editLink(open, guests.linkId, id, { rights: { ...forGuestsOf(rights), ...gain } });
    expect(await handedOutBy(family), JSON.stringify(gain)).toBeUndefined();
  }

  const paid = forAudience(rights, 'client');
  await editLink(open, family.linkId, id, { rights: paid });
  expect(await namesSeen(await visit(server, family.url))).toEqual(['dance.jpg']);
  const withOriginals = { ...forGuestsOf(paid), downloads: 'originals' };
  await editLink(open, guests.linkId, id, { rights: withOriginals });
  expect(await handedOutBy(family)).toBe(guests.url);
  await editLink(open, family.linkId, id, { rights: { downloads: 'web', wholeFiles: true } });
  expect(await handedOutBy(family)).toBeUndefined();
});

test('revoking the client’s link revokes both', async () => {
  const { open, client, guests } = await attached();
  await open.account.api.call(revokeLink, { params: { id: client.linkId } });
  expect([await works(client), await works(guests)]).toEqual(['link_revoked', 'link_revoked']);
});

test('replacing the client’s link replaces both, and keeps their names and sections', async () => {
  const { open, id, client, guests } = await attached();
  const url = await handedOutBy(await renewLink(open, client.linkId, id));
  expect([await works(client), await works(guests)]).toEqual(['link_revoked', 'link_revoked']);
  expect(await namesSeen(await visit(server, url))).toEqual(['kiss.jpg', 'rings.jpg', 'dance.jpg']);
  const links = (await open.rows.fetch('links')).filter(({ revokedAt }) => revokedAt === null);
  expect(links.map(({ name }) => name).sort()).toEqual(['', 'Table cards']);
});

test('either link can be replaced alone, and the client’s page follows', async () => {
  const { open, id, client, guests } = await attached();
  const fresh = await renewLink(open, client.linkId, id, undefined, { keepsGuestLink: true });
  expect(await handedOutBy(fresh)).toBe(guests.url);
  const { url } = await renewLink(open, guests.linkId, id);
  expect(await handedOutBy(fresh)).toBe(url);
});

test('a removed member who held the client’s link held the guests’ too', async () => {
  const { open, id, client, guests } = await attached();
  const [owner, member] = [open.account, await signUp(server)];
  await addMember(owner, member, { [open.workspace.id]: 'editor' });
  const { workspace } = await openWorkspace(member, open.workspace.id);
  await fetchLinkUrl(member, workspace, client.linkId, id);
  await removeMember(owner, member);
  expect(await works(guests)).toBe('link_revoked');

  const fresh = await replaceLinks(owner);
  const handedOut = (await Promise.all(fresh.map(handedOutBy))).filter(Boolean);
  expect(handedOut).toHaveLength(1);
  expect(fresh.map(({ url }) => url)).toContain(handedOut[0]);
});

test('a preview gets what its link’s holder gets, past the passcode', async () => {
  const { open, id, client, guests } = await attached();
  const expiresAt = server.clock.now() + 10 ** 9;
  await editLink(open, guests.linkId, id, { passcode: 'confetti', expiresAt });
  await open.rows.sync();
  const shown = async (url, gates?) => {
    const link = await visit(server, url, gates);
    const { rights, gallery, listing } = link;
    return [rights, gallery, listing, link.expiresAt, await openGuestLink(link)];
  };
  for (const { linkId, url } of [client, guests]) {
    const preview = await makePreviewLink(open, id, open.rows.get('links', linkId));
    expect(await shown(preview.url)).toEqual(await shown(url, { passcode: 'confetti' }));
  }
});
