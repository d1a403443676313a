import type { Account } from '@glassine/core/accounts/account';
import { makeAccountKeys, proveKey } from '@glassine/core/accounts/keys';
import * as accounts from '@glassine/core/api/contracts/accounts';
import { DAY } from '@glassine/core/clock';
import { createFolder } from '@glassine/core/library/createFolder';
import { loadHand, saveHand } from '@glassine/core/signatures/countersign';
import { owesRotation } from '@glassine/core/team/manageTeam';
import { loadTeam } from '@glassine/core/team/team';
import { loadWorkspaces } from '@glassine/core/workspaces/loadWorkspaces';
import { afterAll, expect, test } from 'vitest';
import { signInLocked, signUp } from '../../../dev/testing/accounts';
import { openWorkspace } from '../../../dev/testing/library';
import { startTestServer } from '../../../dev/testing/server';
import { publishGallery, visit } from '../../../dev/testing/sharing';
import { addFiles, newStudio } from '../../../dev/testing/sharingStudio';
import { fillIn } from '../../../dev/testing/signatures';
import { addMember } from '../../../dev/testing/team';
import { startOverWhenDue } from './startOver';

const server = await startTestServer();
afterAll(() => server.close());

const erase = async (account: Account) =>
  account.api.call(accounts.deleteAccount, { body: await proveKey(account) });

async function busyStudio() {
  await server.jobsDone();
  const objectsBefore = server.objects.held.size;
  const open = await newStudio(server);
  const outer = await createFolder(open, null, 'Shoots');
  const [file] = await addFiles(open, ['a.jpg'], (await createFolder(open, outer.id, 'Day 1')).id);
  const { url } = await publishGallery(open, { title: 'Campaign', itemIds: [file.id] });
  await visit(server, url);
  const member = await signUp(server);
  await addMember(open.account, member, { [open.workspace.id]: 'editor' });

  async function expectGone() {
    await server.jobsDone();
    expect(server.objects.held.size).toBe(objectsBefore);
    expect(await loadWorkspaces(member)).toEqual([]);
    await expect(visit(server, url)).rejects.toMatchObject({ code: 'link_empty' });
    await expect(open.account.api.call(accounts.getProfile)).rejects.toMatchObject({
      code: 'revoked',
    });
  }
  return { open, owner: open.account, member, expectGone };
}

async function waitDays(days: number) {
  server.clock.advance(days * DAY);
  await startOverWhenDue.run(server.ctx);
}

test('deleting an account takes its key, and removes its files, links and team', async () => {
  const { owner, expectGone } = await busyStudio();
  await expect(
    owner.api.call(accounts.deleteAccount, { body: { answer: '' } }),
  ).rejects.toMatchObject({ code: 'wrong_key' });
  await erase(owner);
  await expectGone();
  expect((await signUp(server, owner.email)).userId).not.toBe(owner.userId);
});

test('a member who deletes their account leaves their work behind, and a rotation owed', async () => {
  const { open, owner, member } = await busyStudio();
  const [file] = await addFiles(await openWorkspace(member, open.workspace.id), ['retouched.jpg']);
  await erase(member);
  expect((await open.sync()).get(file.id)?.name).toBe('retouched.jpg');
  expect(owesRotation(await loadTeam(owner))).toBe(true);
});

test('starting over warns once, waits seven days, and then empties the account', async () => {
  const { owner, expectGone } = await busyStudio();
  const { api } = await signInLocked(server, owner.email);
  await saveHand(owner, await fillIn([], 'Mara'));
  const { startOverAt } = await api.call(accounts.requestStartOver);
  await waitDays(6);
  expect(await api.call(accounts.requestStartOver)).toMatchObject({ startOverAt });
  await server.jobsDone();
  const warnings = server.mail.received.filter(
    ({ to, subject }) => to === owner.email && subject.includes('erased'),
  );
  expect(warnings).toHaveLength(1);
  expect(await loadWorkspaces(owner)).toHaveLength(1);

  await waitDays(1);
  await expectGone();
  const fresh = await signUp(server, owner.email);
  expect(await loadHand(fresh)).toBeNull();
  expect(await fresh.api.call(accounts.getProfile)).toMatchObject({
    id: owner.userId,
    storageUsed: 0,
    startOverAt: null,
  });
});

test('only an unlocked device can cancel starting over', async () => {
  const { owner } = await busyStudio();
  const { api } = await signInLocked(server, owner.email);
  await api.call(accounts.requestStartOver);
  await expect(api.call(accounts.cancelStartOver)).rejects.toMatchObject({ code: 'locked' });
  await owner.api.call(accounts.cancelStartOver);
  await waitDays(8);
  expect(await loadWorkspaces(owner)).toHaveLength(1);
});

test('an account whose kit was never saved starts over at once', async () => {
  const abandoned = await signInLocked(server);
  await abandoned.api.call(accounts.putAccountKeys, {
    body: (await makeAccountKeys(abandoned)).stored,
  });
  const { api } = await signInLocked(server, abandoned.email);
  expect(await api.call(accounts.requestStartOver)).toMatchObject({
    keys: null,
    startOverAt: null,
  });
  await expect(abandoned.api.call(accounts.getProfile)).rejects.toMatchObject({ code: 'revoked' });
});
