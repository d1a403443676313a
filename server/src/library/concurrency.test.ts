import { isApiError } from '@glassine/core/api/errors';
import { createFolder } from '@glassine/core/library/createFolder';
import type { Library } from '@glassine/core/library/library';
import { moveItems } from '@glassine/core/library/moveItems';
import { purgeItems, restoreItems, trashItems } from '@glassine/core/trash/trashItems';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { signUp } from '../../../dev/testing/accounts';
import { nestFolders, newWorkspace, openWorkspace } from '../../../dev/testing/library';
import { startTestServer, type TestServer } from '../../../dev/testing/server';
import { uploadFiles } from '../../../dev/testing/uploads';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const DEVICES = 4;
const KINDS = [
  'move',
  'move',
  'move',
  'delete',
  'restore',
  'restore',
  'purge',
  'folder',
  'upload',
] as const;

const action = fc.record({
  kind: fc.constantFrom(...KINDS),
  picks: fc.array(fc.nat(), { minLength: 1, maxLength: 2 }),
  target: fc.nat(),
});
const round = fc.array(action, { minLength: DEVICES, maxLength: DEVICES });

type Action = typeof action extends fc.Arbitrary<infer Value> ? Value : never;

function perform(open: OpenWorkspace, { kind, picks, target }: Action): Promise<unknown> {
  const live = open.library.descendants(null);
  const deleted = open.library.deleted().map(({ item }) => item);
  const among = (items: { id: string }[]) =>
    picks.flatMap((n) => items[n % items.length]?.id ?? []);
  const folderIds = [null, ...live.filter((item) => item.kind === 'folder').map(({ id }) => id)];
  const folderId = folderIds[target % folderIds.length]!;
  const photo = { name: 'a.jpg', bytes: new Uint8Array(1 + (target % 90)) };
  return {
    move: () => moveItems(open, among(live), folderId),
    delete: () => trashItems(open, among(live)),
    restore: () => restoreItems(open, among(deleted)),
    purge: () => purgeItems(open, among(deleted)),
    folder: () => createFolder(open, folderId, 'New'),
    upload: () => uploadFiles(open, [photo], folderId),
  }[kind]();
}

interface Row {
  id: string;
  parentId: string | null;
  depth: number | null;
  deletedWithId: string | null;
}

async function soundRows(workspaceId: string): Promise<Row[]> {
  const { rows } = await server.pool.query<Row>(
    `select id, parent_id as "parentId", depth, deleted_with_id as "deletedWithId"
     from folders where workspace_id = $1
     union all
     select id, folder_id, null, deleted_with_id from files where workspace_id = $1 and status = 'ready'`,
    [workspaceId],
  );
  const byId = new Map<string | null, Row>(rows.map((row) => [row.id, row]));
  for (const { id, parentId, depth, deletedWithId } of rows) {
    const parent = byId.get(parentId);
    // No orphan: whatever was not itself deleted shares its folder's fate.
    if (deletedWithId !== id) expect(parent?.deletedWithId ?? null).toBe(deletedWithId);

    let steps = 1;
    for (let above = parent; above && steps <= rows.length; steps++)
      above = byId.get(above.parentId);
    expect(steps, 'a cycle').toBeLessThanOrEqual(rows.length);
    if (depth === null || deletedWithId !== null) continue;
    expect(depth).toBe(steps);
    expect(steps).toBeLessThanOrEqual(10);
  }
  return rows;
}

async function expectStorageAddsUp() {
  const { rows } = await server.pool.query(
    `select (select sum(storage_used) from users) - coalesce(sum(greatest(size_bytes, 1000)), 0) as gap from files`,
  );
  expect(Number(rows[0].gap)).toBe(0);
}

// A deleted item's key may still name a folder that has been purged.
const shapeOf = (rows: Omit<Row, 'depth'>[]) =>
  rows
    .map(({ id, parentId, deletedWithId }) =>
      deletedWithId === id ? `${id} deleted` : `${id} in ${parentId} with ${deletedWithId}`,
    )
    .sort();

const everythingIn = (library: Library) => [
  ...library.descendants(null),
  ...library.deleted().flatMap(({ item, contents }) => [item, ...contents]),
];

it('never yields a cycle, an orphan, depth 11 or a wrong storageUsed', async () => {
  const account = await signUp(server);
  const refusals = new Set<string>();
  const noteRefusal = (error: unknown) => {
    if (!isApiError(error) || ![404, 422].includes(error.status)) throw error;
    refusals.add(error.code);
  };

  await fc.assert(
    fc.asyncProperty(fc.array(round, { minLength: 8, maxLength: 8 }), async (rounds) => {
      const first = await newWorkspace(account, 'Raced');
      const folders = [
        ...(await nestFolders(first, 7, 'A')),
        ...(await nestFolders(first, 3, 'B')),
        ...(await nestFolders(first, 2, 'C')),
      ];
      for (const { id } of [folders[2]!, folders[9]!]) {
        await uploadFiles(first, [{ name: 'a.jpg', bytes: new Uint8Array(100) }], id);
      }
      const { id } = first.workspace;
      const devices = await Promise.all(
        Array.from({ length: DEVICES }, () => openWorkspace(account, id)),
      );

      for (const actions of rounds) {
        await Promise.all(devices.map((open, n) => perform(open, actions[n]!).catch(noteRefusal)));
        const shape = shapeOf(await soundRows(id));
        await expectStorageAddsUp();
        for (const library of await Promise.all(devices.map((open) => open.sync()))) {
          expect(shapeOf(everythingIn(library))).toEqual(shape);
        }
      }
    }),
    { seed: 6, numRuns: 20, endOnFailure: true },
  );
  expect(refusals.size, 'the devices really raced').toBeGreaterThan(0);
});

it('lets only one of two folders move into the other', async () => {
  const open = await openWorkspace(await signUp(server));
  const [a, b] = [await createFolder(open, null, 'a'), await createFolder(open, null, 'b')];
  const other = await openWorkspace(open.account);
  const outcomes = await Promise.allSettled([
    moveItems(open, [a.id], b.id),
    moveItems(other, [b.id], a.id),
  ]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  await soundRows(open.workspace.id);
});
