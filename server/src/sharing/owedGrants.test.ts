import { allPages } from '@glassine/core/api/contracts/paging';
import { changeLink, listOwedGrants } from '@glassine/core/api/contracts/sharing';
import { DAY } from '@glassine/core/clock';
import { createFolder } from '@glassine/core/library/createFolder';
import { moveItems } from '@glassine/core/library/moveItems';
import { settleOwedGrants } from '@glassine/core/sharing/owedGrants';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { nestFolders, openWorkspace } from '../../../dev/testing/library';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { shareItems } from '../../../dev/testing/sharing';
import { addFiles, newStudio } from '../../../dev/testing/sharingStudio';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function owedIn({ account, workspace }) {
  const shares = await allPages('shares', (query) =>
    account.api.call(listOwedGrants, { params: workspace, query }),
  );
  return shares.map(({ itemIds }) => itemIds.sort());
}

/** A device whose changes bring no keys along, as when a link is made while it works. */
function sendingNoGrants({ account }) {
  const call = (endpoint, input) =>
    account.api.call(
      endpoint,
      input?.body?.grants ? { ...input, body: { ...input.body, grants: [] } } : input,
    );
  return openWorkspace({ ...account, api: { ...account.api, call } });
}

test('finds what enters a settled share deep down, for more shares than a page holds', async () => {
  const open = await newStudio(server);
  const [top, , deepest] = await nestFolders(open, 3);
  const moved = await createFolder(open, null, 'Moved');
  const [inside] = await addFiles(open, ['a.jpg'], moved.id);
  const [beside] = await addFiles(open, ['b.jpg']);
  await shareItems(open, [beside.id, top.id]);
  await Promise.all(Array.from({ length: 51 }, () => shareItems(open, [top.id])));
  expect(await owedIn(open)).toEqual([]);

  await moveItems(await sendingNoGrants(open), [moved.id], deepest.id);
  expect(await owedIn(open)).toEqual(Array(52).fill([moved.id, inside.id].sort()));
  await settleOwedGrants(open);
  expect(await owedIn(open)).toEqual([]);
});

test('finds what a link missed while it was expired, once it is extended', async () => {
  const open = await newStudio(server);
  const folder = await createFolder(open, null, 'Shoot');
  const { linkId } = await shareItems(open, [folder.id], { expiresAt: server.clock.now() + DAY });
  await server.pool.query(`update share_links set expires_at = '2020-01-01' where id = $1`, [
    linkId,
  ]);
  const [missed] = await addFiles(open, ['a.jpg'], folder.id);
  expect(await owedIn(open)).toEqual([]);

  await open.account.api.call(changeLink, { params: { id: linkId }, body: { expiresAt: null } });
  expect(await owedIn(open)).toEqual([[missed.id]]);
});
