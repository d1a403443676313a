import { leaveStudio, putRosters, removeTeammate } from '@glassine/core/api/contracts/team';
import { createFile, getRendition } from '@glassine/core/api/contracts/uploads';
import { deviceEvents } from '@glassine/core/api/contracts/workspaces';
import { changeRole } from '@glassine/core/team/manageTeam';
import { nextRoster } from '@glassine/core/team/roster';
import { loadTeam } from '@glassine/core/team/team';
import { loadWorkspace, loadWorkspaces } from '@glassine/core/workspaces/loadWorkspaces';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { SEALED, SMALL_FILE } from '../../../dev/testing/access/row';
import { signUp } from '../../../dev/testing/accounts';
import { openWorkspace } from '../../../dev/testing/library';
import { startTestServer } from '../../../dev/testing/server';
import { shareItems, visit } from '../../../dev/testing/sharing';
import { addFiles, newStudio } from '../../../dev/testing/sharingStudio';
import {
  addMember,
  removeMember,
  replaceLinks,
  studioOf,
  teammateOf,
} from '../../../dev/testing/team';
import { files } from '../db/schema/uploads';

const server = await startTestServer();
afterAll(() => server.close());

async function teamOfThree() {
  const [open, jonas, priya] = await Promise.all([
    newStudio(server),
    signUp(server),
    signUp(server),
  ]);
  const {
    account: owner,
    workspace: { id },
  } = open;
  for (const member of [jonas, priya]) await addMember(owner, member, { [id]: 'editor' });
  const keyVersion = async () => (await loadWorkspace(owner, id)).keyring.keyVersion;
  return { open, owner, id, jonas, priya, keyVersion };
}

test('removal ends access and the event stream at once, and everyone else reads on', async () => {
  const { open, owner, id, jonas, priya } = await teamOfThree();
  const [before] = await addFiles(open, ['before.jpg']);
  const stream = await fetch(jonas.api.url(deviceEvents, {}), { headers: jonas.api.headers() });
  const priyasDevice = await openWorkspace(priya, id);

  await removeMember(owner, jonas);
  expect(await stream.text()).toContain('"kind":"access"');
  expect(await loadWorkspaces(jonas)).toEqual([]);
  const params = { id: before.id, rendition: 'original' } as const;
  await expect(jonas.api.download(getRendition, { params })).rejects.toMatchObject({ status: 404 });

  const [after] = await addFiles(priyasDevice, ['after.jpg']);
  const rows = await server.ctx.db.select().from(files).where(eq(files.id, after.id));
  expect(rows).toMatchObject([{ keyVersion: 2 }]);
  const names = (await openWorkspace(priya, id)).library.children(null).map(({ name }) => name);
  expect(names.sort()).toEqual(['after.jpg', 'before.jpg']);
});

test('removal drops the member’s unfinished uploads, and keeps the finished ones', async () => {
  const { owner, id, jonas } = await teamOfThree();
  const [done] = await addFiles(await openWorkspace(jonas, id), ['done.jpg']);
  const halfway = { ...SMALL_FILE, id: crypto.randomUUID(), fileKeyWrapped: SEALED, keyVersion: 1 };
  await jonas.api.call(createFile, { body: { ...halfway, workspaceId: id, purpose: 'library' } });
  await removeMember(owner, jonas);
  expect(
    await server.ctx.db.select({ id: files.id }).from(files).where(eq(files.workspaceId, id)),
  ).toEqual([{ id: done.id }]);
});

test('leaving ends access at once, and the owner’s device then rotates, once', async () => {
  const { owner, jonas, keyVersion } = await teamOfThree();
  await jonas.api.call(leaveStudio, { params: { id: (await studioOf(jonas, owner)).id } });
  expect(await loadWorkspaces(jonas)).toEqual([]);

  await replaceLinks(owner);
  await replaceLinks(owner);
  expect(await keyVersion()).toBe(2);
});

test('removal takes the address that was invited off recipient lists too', async () => {
  const { open, owner, jonas } = await teamOfThree();
  const { email, userId } = jonas;
  await server.pool.query(`update users set email = 'hidden@relay.example' where id = $1`, [
    userId,
  ]);
  const [file] = await addFiles(open, ['a.jpg']);
  const { url } = await shareItems(open, [file.id], { recipients: [email] });
  await removeMember(owner, jonas);
  await expect(visit(server, url)).rejects.toMatchObject({ code: 'link_revoked' });
});

test('two removals at once both take effect', async () => {
  const { owner, jonas, priya, keyVersion } = await teamOfThree();
  await Promise.all([removeMember(owner, jonas), removeMember(owner, priya)]);
  expect([await loadWorkspaces(jonas), await loadWorkspaces(priya), await keyVersion()]).toEqual([
    [],
    [],
    3,
  ]);
});

test('the server refuses a removal without a new key, and a roster sent twice', async () => {
  const { owner, jonas } = await teamOfThree();
  const [roster] = (await loadTeam(owner)).rosters;
  const STALE = { status: 409, code: 'stale_team' };
  const params = { id: (await teammateOf(owner, jonas)).id };
  const emptied = await nextRoster(owner, roster, { members: [], rotate: false });
  await expect(
    owner.api.call(removeTeammate, { params, body: { rosters: [] } }),
  ).rejects.toMatchObject(STALE);
  await expect(
    owner.api.call(removeTeammate, { params, body: { rosters: [emptied] } }),
  ).rejects.toMatchObject(STALE);
  expect(await loadWorkspaces(jonas)).toHaveLength(1);

  const body = {
    rosters: [await nextRoster(owner, roster, { members: roster.members, rotate: false })],
  };
  await owner.api.call(putRosters, { body });
  await expect(owner.api.call(putRosters, { body })).rejects.toMatchObject(STALE);
});

test('a removal rotates even when the server holds the roster back', async () => {
  const { owner, id, jonas, keyVersion } = await teamOfThree();
  const hideRoster = () => server.pool.query('delete from rosters where workspace_id = $1', [id]);
  await hideRoster();
  await removeMember(owner, jonas);
  expect(await keyVersion()).toBe(2);
  await hideRoster();
  await expect(loadTeam(owner)).rejects.toMatchObject({ code: 'stale_team' });
});

test('after any changes of role, each holds just what was granted, and each loss has rotated', async () => {
  const { owner, id, jonas, priya, keyVersion } = await teamOfThree();
  const members = [jonas, priya];
  const roles: (string | null)[] = ['editor', 'editor'];
  let losses = 0;
  const anyRole = fc.constantFrom('editor' as const, 'viewer' as const, null);
  await fc.assert(
    fc.asyncProperty(fc.nat(1), anyRole, async (who, role) => {
      await changeRole(owner, (await teammateOf(owner, members[who])).person, id, role);
      if (roles[who] && !role) losses++;
      roles[who] = role;
      const seen = await Promise.all(members.map(loadWorkspaces));
      expect(seen.map(([workspace]) => workspace?.role ?? null)).toEqual(roles);
      expect(await keyVersion()).toBe(1 + losses);
    }),
    { seed: 8, numRuns: 14, endOnFailure: true },
  );
});
