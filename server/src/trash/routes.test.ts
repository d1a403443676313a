import { getProfile } from '@glassine/core/api/contracts/accounts';
import { DAY } from '@glassine/core/clock';
import { createFolder } from '@glassine/core/library/createFolder';
import { moveItems } from '@glassine/core/library/moveItems';
import { purgeItems, restoreItems, trashItems } from '@glassine/core/trash/trashItems';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { anotherDevice, signUp } from '../../../dev/testing/accounts';
import { nestFolders, openWorkspace, pathsOnServer } from '../../../dev/testing/library';
import { namesOf } from '../../../dev/testing/libraryItems';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { shareItems, visit } from '../../../dev/testing/sharing';
import { uploadFiles } from '../../../dev/testing/uploads';
import { purgeExpired } from './purge';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const file = (name: string) => ({ name, bytes: new Uint8Array(1500) });

async function studioWithShoot() {
  const open = await openWorkspace(await signUp(server));
  const shoot = await createFolder(open, null, 'Shoot');
  const day = await createFolder(open, shoot.id, 'Day');
  const [a, b] = await uploadFiles(open, [file('a.jpg'), file('b.jpg')], day.id);
  return { open, shoot, day, a: a!, b: b! };
}

const WHOLE = ['Shoot', 'Shoot/Day', 'Shoot/Day/a.jpg', 'Shoot/Day/b.jpg'];

describe('restoring', () => {
  it('brings a folder back with its contents, but not what was deleted from it before', async () => {
    const { open, shoot, a, b } = await studioWithShoot();
    await trashItems(open, [b.id]);
    await trashItems(open, [a.id, shoot.id]);
    expect(await pathsOnServer(open)).toEqual([]);
    await restoreItems(open, [shoot.id]);
    expect(await pathsOnServer(open)).toEqual(WHOLE.slice(0, 3));
  });

  it('puts an item back in a folder that is restored along with it', async () => {
    const { open, shoot, day, a } = await studioWithShoot();
    for (const { id } of [a, day, shoot]) await trashItems(open, [id]);
    await restoreItems(open, [a.id, day.id, shoot.id]);
    expect(await pathsOnServer(open)).toEqual(WHOLE);
  });

  it.each(['deleted', 'purged'])('goes to the root when the folder was %s', async (fate) => {
    const { open, shoot, day, a } = await studioWithShoot();
    const raw = await createFolder(open, day.id, 'RAW');
    await trashItems(open, [a.id, raw.id]);
    await trashItems(open, [shoot.id]);
    if (fate === 'purged') await purgeItems(open, [shoot.id]);
    const restored = await restoreItems(open, [a.id, raw.id]);
    expect(restored.map(({ displaced }) => displaced)).toEqual([true, true]);
    expect(await pathsOnServer(open)).toEqual(['RAW', 'a.jpg']);
  });

  it('goes to the root when it would be too deep', async () => {
    const { open, shoot, day } = await studioWithShoot();
    await trashItems(open, [day.id]);
    await moveItems(open, [shoot.id], (await nestFolders(open, 9)).at(-1)!.id);
    await restoreItems(open, [day.id]);
    expect(await pathsOnServer(open)).toContain('Day/a.jpg');
  });

  it('numbers a name that was taken meanwhile', async () => {
    const { open, day, a } = await studioWithShoot();
    await trashItems(open, [a.id]);
    await uploadFiles(open, [file('a.jpg')], day.id);
    await restoreItems(open, [a.id]);
    const { library } = await openWorkspace(open.account);
    expect(library.get(a.id)?.record.name).toBe('a (2).jpg');
  });

  it('returns an item to the link that it left', async () => {
    const { open, day, a } = await studioWithShoot();
    const { url } = await shareItems(open, [day.id]);
    const linked = async () => namesOf((await visit(server, url)).listing.items).sort();
    await trashItems(open, [a.id]);
    expect(await linked()).toEqual(['b.jpg']);
    await restoreItems(open, [a.id]);
    expect(await linked()).toEqual(['a.jpg', 'b.jpg']);
  });
});

describe('purging', () => {
  const objectsOf = async (id: string) => {
    await server.jobsDone();
    return [...server.objects.held.keys()].filter((key) => key.includes(id)).length;
  };

  it('frees the storage and the objects, which deleting alone does not', async () => {
    const { open, shoot, a } = await studioWithShoot();
    const used = async () => (await open.account.api.call(getProfile)).storageUsed;
    await trashItems(open, [shoot.id]);
    expect([await used(), await objectsOf(a.id)]).toEqual([3000, 1]);
    await purgeItems(open, [shoot.id]);
    expect([await used(), await objectsOf(a.id)]).toEqual([0, 0]);
  });

  it('happens nightly to what was deleted over 30 days ago, and to nothing else', async () => {
    const { open, shoot, a, b } = await studioWithShoot();
    await trashItems(open, [a.id]);
    server.clock.advance(2 * DAY);
    await trashItems(open, [shoot.id]);
    server.clock.advance(29 * DAY);
    await purgeExpired.run(server.ctx);

    const { library } = await openWorkspace(await anotherDevice(server, open.account));
    expect(library.deleted()).toMatchObject([{ item: { name: 'Shoot' }, files: 1 }]);
    expect([await objectsOf(a.id), await objectsOf(b.id)]).toEqual([0, 1]);

    server.clock.advance(2 * DAY);
    await purgeExpired.run(server.ctx);
    expect(await objectsOf(b.id)).toBe(0);
  });
});
