import type { Account } from '@glassine/core/accounts/account';
import { leaveStudio } from '@glassine/core/api/contracts/team';
import { toBase64 } from '@glassine/core/bytes';
import { DAY } from '@glassine/core/clock';
import { changeRole, confirmTeammate, inviteTeammate } from '@glassine/core/team/manageTeam';
import { joinStudio, loadInvitation, loadStudios } from '@glassine/core/team/studios';
import { loadTeam } from '@glassine/core/team/team';
import { loadWorkspaces } from '@glassine/core/workspaces/loadWorkspaces';
import { afterAll, expect, test } from 'vitest';
import { newEmail, signUp } from '../../../dev/testing/accounts';
import { newWorkspace, openWorkspace } from '../../../dev/testing/library';
import { startTestServer } from '../../../dev/testing/server';
import { addFiles, newStudio } from '../../../dev/testing/sharingStudio';
import { addCandidate, addMember, studioOf, teammateOf } from '../../../dev/testing/team';
import { changeUser } from '../accounts/profile';

const server = await startTestServer();
afterAll(() => server.close());

async function tokenMailedTo(email: string) {
  await server.jobsDone();
  const mail = server.mail.received.find(
    ({ to, subject }) => to === email && subject.includes('invited'),
  );
  return String(/join\?token=(\S+)/.exec(String(mail?.text))?.[1]);
}

async function swapKeyOf({ userId }: Account) {
  const { keys } = await signUp(server);
  await changeUser(server.ctx.db, userId, { publicKey: toBase64(keys.pair.publicKey) });
}

test('someone with no account joins, and sees the offered workspace only once confirmed', async () => {
  const open = await newStudio(server);
  const { account: owner, workspace } = open;
  await newWorkspace(owner, 'Private');
  const [file] = await addFiles(open, ['cover.jpg']);
  const email = newEmail();
  await inviteTeammate(owner, ` ${email.toUpperCase()} `, { [workspace.id]: 'viewer' });

  const member = await signUp(server, email);
  const studio = await studioOf(member, owner);
  await joinStudio(member, studio);
  const teammate = await teammateOf(owner, member);
  expect(teammate.safetyWords).toHaveLength(12);
  expect(teammate.safetyWords).toEqual(studio.safetyWords);
  expect(await loadWorkspaces(member)).toEqual([]);

  await confirmTeammate(owner, teammate);
  expect(await loadWorkspaces(member)).toMatchObject([{ id: workspace.id, role: 'viewer' }]);
  expect((await openWorkspace(member, workspace.id)).library.get(file.id)?.name).toBe('cover.jpg');
});

test('the mailed link takes nothing until one account, of any address, accepts', async () => {
  const [owner, invited, other, hidden] = await Promise.all([1, 2, 3, 4].map(() => signUp(server)));
  await inviteTeammate(owner, invited.email, {});
  const token = await tokenMailedTo(invited.email);
  const GONE = { status: 404 };
  await expect(loadInvitation(owner, token)).rejects.toMatchObject({ status: 409 });

  const seen = await loadInvitation(other, token);
  expect(await loadStudios(other)).toEqual([]);
  expect(await loadStudios(invited)).toMatchObject([{ status: 'invited' }]);
  await expect(joinStudio(other, { ...seen, mailed: undefined })).rejects.toMatchObject(GONE);

  await joinStudio(hidden, await loadInvitation(hidden, token));
  expect((await teammateOf(owner, hidden)).person.email).toBe(hidden.email);
  await expect(joinStudio(other, seen)).rejects.toMatchObject(GONE);
  await expect(loadInvitation(other, token)).rejects.toMatchObject(GONE);
});

test('an invitation expires after fourteen days, can be sent again, and can be declined', async () => {
  const [owner, guest] = await Promise.all([signUp(server), signUp(server)]);
  await inviteTeammate(owner, guest.email, {});
  server.clock.advance(14 * DAY);
  expect(await loadStudios(guest)).toEqual([]);
  expect((await loadTeam(owner)).teammates).toMatchObject([{ expired: true }]);

  await inviteTeammate(owner, guest.email, {});
  await guest.api.call(leaveStudio, { params: { id: (await studioOf(guest, owner)).id } });
  expect((await loadTeam(owner)).teammates).toEqual([]);
});

test('refuses to invite oneself or a member', async () => {
  const [owner, member] = await Promise.all([signUp(server), signUp(server)]);
  await addMember(owner, member, {});
  await expect(inviteTeammate(owner, owner.email, {})).rejects.toMatchObject({
    code: 'own_address',
  });
  await expect(inviteTeammate(owner, member.email, {})).rejects.toMatchObject({
    code: 'already_in_team',
  });
});

test('a key swapped before confirmation shows in the safety words', async () => {
  const [owner, member] = await Promise.all([signUp(server), signUp(server)]);
  await swapKeyOf(member);
  const { safetyWords } = await addCandidate(owner, member, {});
  expect(safetyWords).not.toEqual((await studioOf(member, owner)).safetyWords);
});

test('keys swapped after confirmation are never used', async () => {
  const [{ account: owner, workspace }, member] = await Promise.all([
    newStudio(server),
    signUp(server),
  ]);
  await addMember(owner, member, {});
  await Promise.all([swapKeyOf(member), swapKeyOf(owner)]);
  await changeRole(owner, (await teammateOf(owner, member)).person, workspace.id, 'editor');
  expect(await loadWorkspaces(member)).toMatchObject([{ name: workspace.name, role: 'editor' }]);
});

test('joining an older studio leaves a member’s own workspace first', async () => {
  const older = await newStudio(server);
  const own = await newStudio(server);
  await addMember(older.account, own.account, { [older.workspace.id]: 'editor' });
  expect((await loadWorkspaces(own.account)).map(({ role }) => role)).toEqual(['owner', 'editor']);
});
