import * as api from '@glassine/core/api/contracts/restoring';
import { isTemporary, offline } from '@glassine/core/api/errors';
import { systemClock } from '@glassine/core/clock';
import { WorkspaceHub } from '@glassine/core/workspaces/workspaceHub';
import { afterAll, expect, test } from 'vitest';
import { memoryVault } from '../../../dev/testing/accounts';
import { publishShoot } from '../../../dev/testing/activityShoot';
import { linkFor } from '../../../dev/testing/audiences';
import { backUp, deviceOf, newMember, outcome } from '../../../dev/testing/restoring';
import { startTestServer } from '../../../dev/testing/server';
import { visit } from '../../../dev/testing/sharing';

const server = await startTestServer();
afterAll(() => server.close());

const opening = (url, gates?) => outcome(visit(server, url, gates));
const linkRow = async (open, id) => (await open.rows.fetch('links')).find((link) => link.id === id);

test('links and members stay paused until their owner, who is told, resumes them', async () => {
  const { open, owner, url, gallery } = await publishShoot(server);
  const doubtful = await linkFor(open, gallery.id, 'guests');
  const neighbour = await publishShoot(server);
  const [editor, viewer] = [await newMember(server, open), await newMember(server, open, 'viewer')];
  const hub = new WorkspaceHub(
    { account: editor, clock: systemClock, vault: memoryVault(editor) },
    'Own',
  );
  await hub.refresh();
  await (
    await backUp(server)
  )();

  const refusal = await visit(server, url).catch((error) => error);
  expect([refusal.code, isTemporary(refusal)]).toEqual(['link_paused', true]);
  expect(await linkRow(open, doubtful.linkId)).toMatchObject({ isPaused: true });
  await hub.refresh();
  expect(await outcome(hub.rows(open.workspace.id).sync())).toBe('access_paused');
  expect((await editor.api.call(api.getPause)).waitingFor).toEqual([owner.email]);
  const told = server.mail.received.filter(({ text }) => text.includes('/settings/resume'));
  expect(told.map(({ to }) => to).sort()).toEqual([owner.email, neighbour.owner.email].sort());

  await deviceOf(editor).resume();
  expect(await opening(url)).toBe('link_paused');
  await deviceOf(owner).resume(doubtful.linkId, viewer.userId);
  expect(await Promise.all([url, doubtful.url, neighbour.url].map((one) => opening(one)))).toEqual([
    'works',
    'link_paused',
    'link_paused',
  ]);
  expect(await outcome(hub.rows(open.workspace.id).sync())).toBe('works');
  expect(await owner.api.call(api.getPause)).toMatchObject({
    linkCount: 1,
    members: [{ id: viewer.userId }],
  });
});

test('an answer to an earlier restore resumes nothing', async () => {
  const { owner, url } = await publishShoot(server);
  const restore = await backUp(server);
  await restore();
  const { restoredAt } = await owner.api.call(api.getPause);
  await restore();
  const answer = owner.api.call(api.postResumption, { body: { restoredAt, exceptIds: [] } });
  expect([await outcome(answer), await opening(url)]).toEqual(['restored_again', 'link_paused']);
});

test('resuming fails if its call is lost, and succeeds if only its reply is', async () => {
  const { open, owner, url, gallery } = await publishShoot(server);
  const doubtful = await linkFor(open, gallery.id, 'guests');
  const restore = await backUp(server);
  await restore();
  let arrives = false;
  async function call(endpoint, input) {
    if (endpoint !== api.postResumption) return owner.api.call(endpoint, input);
    if (arrives) await owner.api.call(endpoint, input);
    throw offline();
  }
  const device = deviceOf({ ...owner, api: { ...owner.api, call } });
  expect(await outcome(device.resume(doubtful.linkId))).toBe('offline');
  arrives = true;
  expect(await outcome(device.resume(doubtful.linkId))).toBe('works');
  expect([await opening(url), await opening(doubtful.url)]).toEqual(['works', 'link_paused']);
});

test('an owner with no team replaces the key once, since a member may have joined after the backup', async () => {
  const { open, owner, url } = await publishShoot(server);
  const restore = await backUp(server);
  await newMember(server, open);
  await restore();

  const device = deviceOf(owner);
  await device.resume();
  await device.review();
  await device.hub.refresh();
  expect(device.hub.workspaces[0].keyring.keyVersion).toBe(2);
  const journal = await owner.api.call(api.readJournal, { query: { since: 0 } });
  expect(journal.rotationsOwed).toBe(0);
  expect(await opening(url)).toBe('works');
});
