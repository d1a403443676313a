import type { Account } from '@glassine/core/accounts/account';
import { createApi } from '@glassine/core/api/transport/client';
import { systemClock } from '@glassine/core/clock';
import { DecryptionError } from '@glassine/core/crypto/DecryptionError';
import { itemRecord } from '@glassine/core/crypto/itemKeys';
import { createFolder } from '@glassine/core/library/createFolder';
import { loadWorkspaces } from '@glassine/core/workspaces/loadWorkspaces';
import {
  createWorkspace,
  ensureWorkspaces,
  renameWorkspace,
} from '@glassine/core/workspaces/manageWorkspaces';
import { saveWorkspaces } from '@glassine/core/workspaces/savedWorkspaces';
import { WorkspaceHub } from '@glassine/core/workspaces/workspaceHub';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { memoryVault, signUp } from '../../../dev/testing/accounts';
import { openWorkspace, pathsOnServer } from '../../../dev/testing/library';
import { namesOf } from '../../../dev/testing/libraryItems';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { addMember, removeMember } from '../../../dev/testing/team';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function startDevice(account: Account, vault = memoryVault(account)) {
  const hub = new WorkspaceHub({ account, vault, clock: systemClock }, 'My studio');
  onTestFinished(hub.connect());
  await hub.refresh();
  return { hub, vault };
}

async function studioWithEditor() {
  const [open, member] = [await openWorkspace(await signUp(server)), await signUp(server)];
  await addMember(open.account, member, { [open.workspace.id]: 'editor' });
  return { open, owner: open.account, member, id: open.workspace.id };
}

it('gives two devices that start together one first workspace', async () => {
  const account = await signUp(server);
  await Promise.all([1, 2, 3].map(() => ensureWorkspaces(account, 'My studio')));
  expect(await loadWorkspaces(account)).toMatchObject([{ name: 'My studio', role: 'owner' }]);
});

describe('keys', () => {
  it('open what every version wrapped, and a write under an old one is made again', async () => {
    const { open, owner, member, id } = await studioWithEditor();
    await createFolder(open, null, 'Before');
    await removeMember(owner, member);
    const after = await createFolder(open, null, 'After');

    const { rows } = await server.pool.query('select key_version from folders where id = $1', [
      after.id,
    ]);
    expect(rows).toEqual([{ key_version: 2 }]);
    const newcomer = await signUp(server);
    await addMember(owner, newcomer, { [id]: 'viewer' });
    expect(await pathsOnServer(await openWorkspace(newcomer, id))).toEqual(['After', 'Before']);
  });

  it('are not taken from an owner who was never pinned', async () => {
    const { member, id } = await studioWithEditor();
    const stranger = await signUp(server);
    await server.pool.query('update workspaces set owner_id = $1 where id = $2', [
      stranger.userId,
      id,
    ]);
    expect(await loadWorkspaces(member)).toEqual([]);
  });

  it('never go back to a version that the device has seen replaced', async () => {
    const { owner, member } = await studioWithEditor();
    const own = `user_id = '${owner.userId}'`;
    const { rows } = await server.pool.query(
      `select wrapped_workspace_key as box from memberships where ${own}`,
    );
    await removeMember(owner, member);
    const { hub } = await startDevice(owner);

    await server.pool.query(
      `update memberships set key_version = 1, wrapped_workspace_key = $1 where ${own}`,
      [rows[0].box],
    );
    await hub.refresh();
    expect(hub.workspaces[0]?.keyring.keyVersion).toBe(2);
  });

  it('follow the server when a version is made again, as after a restore', async () => {
    const { account, workspace } = await openWorkspace(await signUp(server));
    const vault = memoryVault(account);
    const keyring = { ...workspace.keyring, keys: new Map([[1, new Uint8Array(32)]]) };
    await saveWorkspaces(vault, [{ ...workspace, keyring }]);
    const { hub } = await startDevice(account, vault);
    expect(hub.open(workspace.id)?.workspace.keyring).toEqual(workspace.keyring);
  });
});

describe('a device', () => {
  it('hears of new and renamed workspaces, and of changes in them', async () => {
    const account = await signUp(server);
    const { hub } = await startDevice(account);
    const workspace = await createWorkspace(account, 'Weddings');
    await expect.poll(() => namesOf(hub.workspaces)).toEqual(['My studio', 'Weddings']);
    await renameWorkspace(account, workspace, ' Bröllop  2027 ');
    await expect.poll(() => namesOf(hub.workspaces)).toEqual(['My studio', 'Bröllop 2027']);

    const open = hub.open(workspace.id)!;
    await open.sync();
    await createFolder(await openWorkspace(account, workspace.id), null, 'From the laptop');
    await expect.poll(() => namesOf(open.library.children(null))).toEqual(['From the laptop']);
  });

  it('starts from its cache with no network', async () => {
    const open = await openWorkspace(await signUp(server));
    await createFolder(open, null, 'Dolomites');
    const { hub, vault } = await startDevice(open.account);
    hub.open(open.workspace.id);
    await expect.poll(async () => (await vault.keys('library/')).join()).toContain('manifest');

    const fail = () => Promise.reject(new Error('No network'));
    const api = createApi({ baseUrl: server.url, transport: { text: fail, bytes: fail } });
    const cold = new WorkspaceHub(
      { account: { ...open.account, api }, vault, clock: systemClock },
      '',
    );
    await expect(cold.refresh()).rejects.toThrow("You're offline");
    const cached = cold.open(open.workspace.id)!;
    await expect(cached.sync()).rejects.toThrow("You're offline");
    await expect(createFolder(cached, null, 'Never made')).rejects.toThrow("You're offline");
    expect(namesOf(cached.library.children(null))).toEqual(['Dolomites']);
  });

  it('reads again, at its next launch, a row that it could not open', async () => {
    const open = await openWorkspace(await signUp(server));
    await createFolder(open, null, 'Dolomites');
    await open.sync();
    const { hub, vault } = await startDevice(open.account);
    vi.spyOn(itemRecord, 'open').mockRejectedValueOnce(new DecryptionError('item record'));
    expect((await hub.open(open.workspace.id)!.sync()).unreadable).toBe(1);
    await expect.poll(() => vault.keys(`library/${open.workspace.id}/manifest`)).not.toEqual([]);

    const next = await startDevice(open.account, vault);
    const library = await next.hub.open(open.workspace.id)!.sync();
    expect([namesOf(library.children(null)), library.unreadable]).toEqual([['Dolomites'], 0]);
  });

  it('does not take a workspace that will not open for one that it has lost', async () => {
    const { member, id } = await studioWithEditor();
    const { hub } = await startDevice(member);
    const removed = vi.fn();
    hub.onRemoved(removed);

    await server.pool.query(
      `update memberships set wrapped_workspace_key = wrapped_workspace_key || 'x' where user_id = $1 and workspace_id = $2`,
      [member.userId, id],
    );
    await hub.refresh();

    expect([hub.open(id)?.workspace.role, removed.mock.calls]).toEqual(['editor', []]);
  });

  it('wipes a workspace that its account is removed from', async () => {
    const { owner, member, id } = await studioWithEditor();
    const { hub, vault } = await startDevice(member);
    hub.open(id);
    await expect.poll(() => vault.keys(`library/${id}`)).not.toEqual([]);

    await removeMember(owner, member);
    await expect.poll(() => vault.keys(`library/${id}`)).toEqual([]);
    await expect
      .poll(async () => JSON.stringify(await vault.getJson('workspaces-1')))
      .not.toContain(id);
    const removed = vi.fn();
    hub.onRemoved(removed);
    expect([hub.open(id), removed.mock.calls]).toEqual([undefined, [[id]]]);
  });
});
