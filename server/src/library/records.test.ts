import { offline } from '@glassine/core/api/errors';
import { createFolder } from '@glassine/core/library/createFolder';
import { moveItems } from '@glassine/core/library/moveItems';
import { renameItem } from '@glassine/core/library/renameItem';
import { updateRecords } from '@glassine/core/library/updateRecords';
import { adoptArrivals } from '@glassine/core/requests/adopt';
import { restoreItems, trashItems } from '@glassine/core/trash/trashItems';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { afterAll, describe, expect, it } from 'vitest';
import { signUp } from '../../../dev/testing/accounts';
import { openWorkspace, pathsOnServer } from '../../../dev/testing/library';
import { openDrop, requestFiles } from '../../../dev/testing/requests';
import { startTestServer } from '../../../dev/testing/server';
import { shareItems, visit } from '../../../dev/testing/sharing';
import { addFiles, newStudio } from '../../../dev/testing/sharingStudio';
import { addMember, removeMember } from '../../../dev/testing/team';
import { uploadFiles } from '../../../dev/testing/uploads';

const server = await startTestServer();
afterAll(() => server.close());

const stored = async ({ account }: OpenWorkspace, id: string) =>
  (await openWorkspace(account)).confirmed(id);

describe('a device that has not heard of a rename', () => {
  async function setUp() {
    const open = await newStudio(server);
    const folder = await createFolder(open, null, 'Final');
    await addFiles(open, ['a.jpg', 'Kiss.jpg'], folder.id);
    const [{ id }] = await addFiles(open, ['a.jpg']);
    return { open, id, folder, stale: await openWorkspace(open.account) };
  }

  it('keeps it when it adds facts, and the other keeps those facts', async () => {
    const { open, stale, id } = await setUp();
    await renameItem(open, id, 'Kiss.jpg');
    await updateRecords(stale, [id], () => ({ record: { width: 9 }, studio: { cameraName: 'c' } }));
    await updateRecords(open, [id], () => ({ studio: { contentHash: 'h' } }));
    expect(await stored(open, id)).toMatchObject({
      record: { name: 'Kiss.jpg', width: 9 },
      studio: { originalName: 'a.jpg', cameraName: 'c', contentHash: 'h' },
    });
  });

  it.each([
    ['Rings.jpg', 'Final/Rings.jpg'],
    ['Kiss.jpg', 'Final/Kiss (2).jpg'],
  ])('keeps %s when it moves the file into a clash', async (name, path) => {
    const { open, stale, id, folder } = await setUp();
    await renameItem(open, id, name);
    await moveItems(stale, [id], folder.id);
    expect(await pathsOnServer(open)).toEqual(
      ['Final', 'Final/Kiss.jpg', 'Final/a.jpg', path].sort(),
    );
  });

  it('keeps what was written in Recently Deleted when it restores into a clash', async () => {
    const { open, stale, id } = await setUp();
    await trashItems(stale, [id]);
    await addFiles(stale, ['a.jpg']);
    await updateRecords(open, [id], () => ({ studio: { contentHash: 'h' } }));
    await restoreItems(stale, [id]);
    expect(await stored(open, id)).toMatchObject({
      name: 'a (2).jpg',
      deletedAt: null,
      studio: { contentHash: 'h' },
    });
  });

  it('is told when the file that it renames has been deleted', async () => {
    const { open, stale, id } = await setUp();
    await trashItems(open, [id]);
    await expect(renameItem(stale, id, 'b.jpg')).rejects.toMatchObject({ code: 'not_found' });
  });
});

it('keeps every change when devices write one record at once, and one device’s in order', async () => {
  const open = await newStudio(server);
  const [{ id }] = await addFiles(open, ['a.jpg']);
  const facts = [{ width: 1 }, { height: 2 }, { durationSeconds: 3 }];
  const devices = await Promise.all(facts.map(() => openWorkspace(open.account)));
  await Promise.all([
    ...facts.map((record, n) => updateRecords(devices[n], [id], () => ({ record }))),
    ...['b.jpg', 'c.jpg', 'a.jpg'].map((name) => renameItem(open, id, name)),
  ]);
  expect((await stored(open, id)).record).toEqual(Object.assign({ name: 'a.jpg' }, ...facts));
});

it('numbers a name once when the reply is lost and the action is repeated', async () => {
  const account = await signUp(server);
  let loses = false;
  async function call(endpoint, input) {
    const reply = await account.api.call(endpoint, input);
    if (loses) throw offline();
    return reply;
  }
  const open = await openWorkspace({ ...account, api: { ...account.api, call } });
  async function twice(action: () => Promise<unknown>) {
    loses = true;
    await expect(action()).rejects.toMatchObject({ code: 'offline' });
    await open.sync().catch(() => undefined);
    loses = false;
    await action();
    await open.sync();
  }
  const folder = await createFolder(open, null, 'Day');
  await addFiles(open, ['Kiss.jpg']);
  const [{ id }] = await addFiles(open, ['a.jpg'], folder.id);

  await twice(() => renameItem(open, id, 'Kiss.jpg'));
  await twice(() => moveItems(open, [id], null));
  expect(await pathsOnServer(open)).toEqual(['Day', 'Kiss (2).jpg', 'Kiss.jpg']);
});

it('renames a folder that was made a moment ago', async () => {
  const open = await newStudio(server);
  await renameItem(open, (await createFolder(open, null, 'New')).id, 'Day');
  expect(await pathsOnServer(open)).toEqual(['Day']);
});

describe('a studio record', () => {
  it('keeps the name at upload and the camera from a link', async () => {
    const open = await newStudio(server);
    const record = { width: 9, camera: { model: 'Z 8' } };
    const [{ id }] = await uploadFiles(open, [
      { name: 'Awful pose.jpg', bytes: new Uint8Array(9), record },
    ]);
    await renameItem(open, id, 'Portrait.jpg');
    const { listing } = await visit(server, (await shareItems(open, [id])).url);
    expect(listing.items).toMatchObject([{ name: 'Portrait.jpg', width: 9 }]);
    expect(JSON.stringify(listing)).not.toMatch(/Awful|Z 8/);
    expect((await stored(open, id)).studio).toEqual({
      originalName: 'Awful pose.jpg',
      camera: record.camera,
    });
  });

  it('is written under the new key once a member is removed, by a device with the old', async () => {
    const open = await newStudio(server);
    const [{ id }, untouched] = await addFiles(open, ['a.jpg', 'b.jpg']);
    const reader = await openWorkspace(open.account);
    const member = await signUp(server);
    await addMember(open.account, member, { [open.workspace.id]: 'editor' });
    await removeMember(open.account, member);

    await updateRecords(open, [id], () => ({ studio: { contentHash: 'h' } }));
    const versions = 'select key_version, studio_key_version from files where id = $1';
    const { rows } = await server.pool.query(versions, [id]);
    expect(rows).toEqual([{ key_version: 1, studio_key_version: 2 }]);
    const library = await reader.sync();
    expect(library.get(id).studio).toEqual({ originalName: 'a.jpg', contentHash: 'h' });
    expect((await stored(open, untouched.id)).studio).toEqual({ originalName: 'b.jpg' });
  });

  it('is made for a received file when it is adopted', async () => {
    const open = await newStudio(server);
    const sender = await openDrop(server, (await requestFiles(open, 'Logos')).url, 'Cleo');
    const [id] = await sender.send([{ name: 'a.png', bytes: new Uint8Array(9), folders: ['Old'] }]);
    await adoptArrivals(open);
    const { record, studio } = await stored(open, id);
    expect([record, studio]).toEqual([{ name: 'a.png' }, { originalName: 'a.png' }]);
  });
});

it('renames a file that it has restored, before the feed has said so', async () => {
  const open = await newStudio(server);
  const [{ id }] = await addFiles(open, ['a.jpg']);
  await trashItems(open, [id]);
  await open.sync();
  await restoreItems(open, [id]);
  await renameItem(open, id, 'Cover.jpg');
  expect(await pathsOnServer(open)).toEqual(['Cover.jpg']);
});
