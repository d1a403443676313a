import { randomUUID } from 'node:crypto';
import { postFolders, postMove } from '@glassine/core/api/contracts/library';
import { createFolder, ensureFolders } from '@glassine/core/library/createFolder';
import { moveItems, undoMove } from '@glassine/core/library/moveItems';
import { renameItem } from '@glassine/core/library/renameItem';
import { trashItems } from '@glassine/core/trash/trashItems';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { signUp } from '../../../dev/testing/accounts';
import {
  nestFolders,
  newWorkspace,
  openWorkspace,
  pathsOnServer,
} from '../../../dev/testing/library';
import { namesOf } from '../../../dev/testing/libraryItems';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { shareItems, visit } from '../../../dev/testing/sharing';
import { uploadFiles } from '../../../dev/testing/uploads';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const newStudio = async () => openWorkspace(await signUp(server));
const file = (name: string) => ({ name, bytes: new Uint8Array(10) });
const TOO_DEEP = { status: 422, message: 'Folders can be at most 10 levels deep.' };

describe('new folders', () => {
  it('stop at ten levels, on the device and on the server', async () => {
    const open = await newStudio();
    const parentId = (await nestFolders(open, 10)).at(-1)!.id;
    await expect(createFolder(open, parentId, 'Eleventh')).rejects.toMatchObject(TOO_DEEP);

    const folders = [{ id: randomUUID(), parentId, nameEnc: 'AAAA', keyWrapped: 'AAAA' }];
    const call = {
      params: { id: open.workspace.id },
      body: { keyVersion: 1, folders, grants: [] },
    };
    await expect(open.account.api.call(postFolders, call)).rejects.toMatchObject(TOO_DEEP);
    expect(await pathsOnServer(open)).toHaveLength(10);
  });

  it('keep any script, and number duplicates', async () => {
    const open = await newStudio();
    for (const name of ['👨‍👩‍👧', '結婚式', 'זפת', ' Cafe\u0301 ', 'CAFÉ'])
      await createFolder(open, null, name);
    expect(await pathsOnServer(open)).toEqual(['CAFÉ (2)', 'Café', 'זפת', '結婚式', '👨‍👩‍👧']);
  });

  it('are made for a dropped tree only where they are missing', async () => {
    const open = await newStudio();
    const shoot = await createFolder(open, null, 'Shoot');
    await uploadFiles(open, [file('RAW')], shoot.id);
    const ids = await ensureFolders(open, null, [
      [],
      ['shoot'],
      ['Shoot', 'RAW'],
      ['shoot', 'raw'],
    ]);
    expect(ids).toEqual([null, shoot.id, ids[3], ids[2]]);
    expect(await pathsOnServer(open)).toEqual(['Shoot', 'Shoot/RAW', 'Shoot/RAW (2)']);
  });
});

describe('moving', () => {
  it('takes a subtree along, and numbers names that are taken there', async () => {
    const open = await newStudio();
    const [dayId, finalId] = await ensureFolders(open, null, [['Day'], ['Final'], ['Day', 'RAW']]);
    await uploadFiles(open, [file('a.jpg')], finalId);
    const [photo] = await uploadFiles(open, [file('A.jpg')]);
    await moveItems(open, [dayId!, photo!.id], finalId!);
    expect(await pathsOnServer(open)).toEqual([
      'Final',
      'Final/A (2).jpg',
      'Final/Day',
      'Final/Day/RAW',
      'Final/a.jpg',
    ]);
  });

  it('is undone with the names that the items had, unless they were renamed since', async () => {
    const open = await newStudio();
    const { id } = await createFolder(open, null, 'Best');
    await uploadFiles(open, [file('a.jpg'), file('b.jpg')], id);
    const [a, b] = await uploadFiles(open, [file('a.jpg'), file('b.jpg')]);
    await open.sync();
    const moved = await moveItems(open, [a!.id, b!.id], id);
    await renameItem(open, b!.id, 'Cover.jpg');
    await undoMove(open, moved);
    expect((await pathsOnServer(open)).sort()).toEqual([
      'Best',
      'Best/a.jpg',
      'Best/b.jpg',
      'Cover.jpg',
      'a.jpg',
    ]);
  });

  it('is judged again by the server, and taken back on the device when refused', async () => {
    const open = await newStudio();
    const deep = await nestFolders(open, 9);
    const leaf = await createFolder(open, null, 'Leaf');
    await createFolder(await openWorkspace(open.account), leaf.id, 'Made elsewhere');

    const moving = moveItems(open, [leaf.id], deep.at(-1)!.id);
    await expect(moving).rejects.toMatchObject(TOO_DEEP);
    expect(open.library.get(leaf.id)?.parentId).toBeNull();
    await moveItems(open, [leaf.id], deep.at(-2)!.id);
  });

  it('refuses a loop, a deleted destination and another workspace’s items', async () => {
    const open = await newStudio();
    const [top, below] = await nestFolders(open, 2);
    const gone = await createFolder(open, null, 'Gone');
    await trashItems(open, [gone.id]);
    const foreign = await createFolder(await newWorkspace(open.account, 'Other'), null, 'Theirs');
    const move = (id: string, parentId: string) =>
      open.account.api.call(postMove, {
        params: { id: open.workspace.id },
        body: { parentId, keyVersion: 1, items: [{ id, keyWrapped: 'AAAA' }], grants: [] },
      });

    await expect(move(top!.id, below!.id)).rejects.toMatchObject({ code: 'into_itself' });
    await expect(move(top!.id, top!.id)).rejects.toMatchObject({ code: 'into_itself' });
    await expect(move(top!.id, gone.id)).rejects.toMatchObject({ code: 'folder_gone' });
    await expect(move(top!.id, foreign.id)).rejects.toMatchObject({ code: 'folder_gone' });
    await expect(move(foreign.id, top!.id)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('into a shared folder shows through its link at once, as does a new folder', async () => {
    const open = await newStudio();
    const shared = await createFolder(open, null, 'For the client');
    const { url } = await shareItems(open, [shared.id]);
    const [photo] = await uploadFiles(open, [file('late.jpg')]);
    await moveItems(open, [photo!.id], shared.id);
    await createFolder(open, shared.id, 'Extras');
    expect(namesOf((await visit(server, url)).listing.items)).toEqual(['Extras', 'late.jpg']);
  });
});

it('renames, keeping the camera’s name and numbering a taken one', async () => {
  const open = await newStudio();
  const [photo] = await uploadFiles(open, [file('DSC_1.jpg'), file('Cover.jpg')]);
  expect(await renameItem(open, photo!.id, 'dsc_1.JPG')).toBe('dsc_1.JPG');
  expect(await renameItem(open, photo!.id, 'cover.jpg')).toBe('cover (2).jpg');
  const { library } = await openWorkspace(open.account);
  expect(library.get(photo!.id)?.record).toEqual({ name: 'cover (2).jpg' });
  expect(library.get(photo!.id)).toMatchObject({ studio: { originalName: 'DSC_1.jpg' } });
});
