import { logOpen } from '@glassine/core/api/contracts/clientActions';
import { allPages } from '@glassine/core/api/contracts/paging';
import {
  changeLink,
  listLinkVisitors,
  listLinks,
  revokeLink,
} from '@glassine/core/api/contracts/sharing';
import { reportDownload } from '@glassine/core/api/contracts/visitors';
import { DAY } from '@glassine/core/clock';
import { DecryptionError } from '@glassine/core/crypto/DecryptionError';
import { createFolder } from '@glassine/core/library/createFolder';
import { fetchLinkUrl } from '@glassine/core/sharing/linkSecrets';
import { renewLink } from '@glassine/core/sharing/replaceLinks';
import { purgeItems, trashItems } from '@glassine/core/trash/trashItems';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { newEmail, signUp } from '../../../dev/testing/accounts';
import { openWorkspace } from '../../../dev/testing/library';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { publishGallery, shareItems, visit } from '../../../dev/testing/sharing';
import { addFiles, namesSeen, newStudio } from '../../../dev/testing/sharingStudio';
import { addMember, removeMember } from '../../../dev/testing/team';
import { sweepShares } from './sweep';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const REVOKED = { code: 'link_revoked' };

async function studio() {
  const open = await newStudio(server);
  const [a, b] = await addFiles(open, ['a.jpg', 'b.jpg']);
  const links = async () =>
    (await open.account.api.call(listLinks, { params: { id: open.workspace.id } })).links;
  return { open, a, b, links };
}

async function join({ account, workspace }: OpenWorkspace, role: 'editor' | 'viewer') {
  const member = await signUp(server);
  await addMember(account, member, { [workspace.id]: role });
  return openWorkspace(member, workspace.id);
}

test('a link lists all of 600 visitors once, by their latest open', async () => {
  const { open, a } = await studio();
  const { linkId } = await shareItems(open, [a.id]);
  await server.pool.query(
    `with crowd as (
       insert into visitors (workspace_id, target_id, label, created_at)
       select $1, $2, n, now() from generate_series(1, 600) n returning id, label::int as n
     )
     insert into link_opens (link_id, visitor_id, opened_at, is_owner_open)
     select $3, id, to_timestamp(at), false from crowd, unnest(array[600 - n, 1000 + n]) at`,
    [open.workspace.id, a.id, linkId],
  );
  const listed = await allPages('visitors', (query) =>
    open.account.api.call(listLinkVisitors, { params: { id: linkId }, query }),
  );
  expect(listed.map(({ label, openCount }) => [Number(label), openCount])).toEqual(
    Array.from({ length: 600 }, (_, index) => [600 - index, 2]),
  );
});

test('a link says who opened it and what they downloaded, and fetching alone counts for nothing', async () => {
  const { open, a, links } = await studio();
  const { url, linkId } = await shareItems(open, [a.id]);
  const email = newEmail();
  const { api } = await visit(server, url, { email });
  expect(await links()).toMatchObject([{ lastOpenedAt: null, downloadCount: 0 }]);

  await api.call(logOpen, { body: { marker: null } });
  await api.call(reportDownload, { body: { fileCount: 3 } });
  expect(await links()).toMatchObject([
    { lastOpenedAt: expect.any(Number), lastOpenedBy: email, downloadCount: 3 },
  ]);
  const { visitors } = await open.account.api.call(listLinkVisitors, { params: { id: linkId } });
  expect(visitors).toMatchObject([{ email, openCount: 1, downloadCount: 3 }]);

  await server.pool.query('update link_opens set is_owner_open = true where link_id = $1', [
    linkId,
  ]);
  expect(await links()).toMatchObject([{ lastOpenedAt: null, downloadCount: 0 }]);
});

test('a revoked link is given no key for what is added later', async () => {
  const { open } = await studio();
  const folder = await createFolder(open, null, 'Day 2');
  const { linkId } = await shareItems(open, [folder.id]);
  await open.account.api.call(revokeLink, { params: { id: linkId } });
  const [late] = await addFiles(open, ['late.jpg'], folder.id);
  expect(
    (await server.pool.query('select from grants where item_id = $1', [late.id])).rowCount,
  ).toBe(0);
});

describe('replacing', () => {
  test('a link whose secret reached the server is flagged, and its replacement has new keys', async () => {
    const { open, a, links } = await studio();
    const old = await shareItems(open, [a.id], { passcode: '4127', allowDownload: false });
    const before = await visit(server, old.url.replace('#', '%23'), { passcode: '4127' });
    expect(await links()).toMatchObject([{ exposedAt: expect.any(Number) }]);

    const { url } = await renewLink(open, old.linkId);
    await expect(namesSeen(before)).rejects.toMatchObject(REVOKED);
    await expect(visit(server, url)).rejects.toMatchObject({ code: 'passcode_needed' });
    const after = await visit(server, url, { passcode: '4127' });
    expect([after.allowDownload, await namesSeen(after)]).toEqual([false, ['a.jpg']]);
    expect(after.shareKey).not.toEqual(before.shareKey);
    await expect(renewLink(open, old.linkId)).rejects.toMatchObject({ code: 'already_replaced' });
  });

  test('a server cannot have a link replaced by one to another target', async () => {
    const { open, a, b } = await studio();
    const [first, second] = [await shareItems(open, [a.id]), await shareItems(open, [b.id])];
    await server.pool.query(
      'update share_links set share_id = (select share_id from share_links where id = $2) where id = $1',
      [first.linkId, second.linkId],
    );
    await expect(renewLink(open, first.linkId)).rejects.toThrow(DecryptionError);
  });
});

test('a link that a server lists under another target is neither copied nor replaced', async () => {
  const { open, a, b } = await studio();
  const { linkId } = await shareItems(open, [a.id]);
  await expect(fetchLinkUrl(open.account, open.workspace, linkId, b.id)).rejects.toThrow(
    DecryptionError,
  );
  await expect(renewLink(open, linkId, b.id)).rejects.toThrow(DecryptionError);
});

describe('in a team', () => {
  test('an editor copies a link again, and a viewer cannot', async () => {
    const { open, a } = await studio();
    const [editor, viewer] = [await join(open, 'editor'), await join(open, 'viewer')];
    const { url, linkId } = await shareItems(open, [a.id]);

    expect(await fetchLinkUrl(editor.account, editor.workspace, linkId, a.id)).toBe(url);
    await expect(
      fetchLinkUrl(viewer.account, viewer.workspace, linkId, a.id),
    ).rejects.toMatchObject({
      status: 403,
    });
    await expect(shareItems(viewer, [a.id])).rejects.toMatchObject({ status: 403 });
  });

  test('removal takes the member off recipient lists, and an emptied list does not become anyone', async () => {
    const { open, a } = await studio();
    const { account: member } = await join(open, 'viewer');
    const shared = await shareItems(open, [a.id], { recipients: [member.email, newEmail()] });
    const own = await shareItems(open, [a.id], { recipients: [member.email] });
    const session = await visit(server, shared.url, { email: member.email });
    await removeMember(open.account, member);

    await expect(namesSeen(session)).rejects.toMatchObject({ code: 'email_needed' });
    await open.account.api.call(changeLink, {
      params: { id: own.linkId },
      body: { allowDownload: true },
    });
    await expect(visit(server, own.url)).rejects.toMatchObject(REVOKED);
  });
});

test('the sweep removes the keys of purged files, and leaves working links alone', async () => {
  const { open, a, b } = await studio();
  const { url } = await publishGallery(open, { title: 'Proofs', itemIds: [a.id, b.id] });
  await trashItems(open, [b.id]);
  await purgeItems(open, [b.id]);
  server.clock.advance(2 * DAY);
  await sweepShares.run(server.ctx);

  expect((await server.pool.query('select from grants where item_id = $1', [b.id])).rowCount).toBe(
    0,
  );
  expect(await namesSeen(await visit(server, url))).toEqual(['a.jpg']);
});
