import { offline } from '@glassine/core/api/errors';
import { putRecords } from '@glassine/core/api/contracts/library';
import { listSharedItems } from '@glassine/core/api/contracts/visitors';
import { bytesToText, fromBase64 } from '@glassine/core/bytes';
import { HOUR, systemClock } from '@glassine/core/clock';
import { sealedBytes } from '@glassine/core/crypto/sealed';
import { grant } from '@glassine/core/crypto/shareKeys';
import { cameraNameOf, originalNameOf, studioOf } from '@glassine/core/library/item';
import { partRecords } from '@glassine/core/library/partRecords';
import { renameItem } from '@glassine/core/library/renameItem';
import { restoreItems } from '@glassine/core/trash/trashItems';
import { WorkspaceHub } from '@glassine/core/workspaces/workspaceHub';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { memoryVault } from '../testing/accounts';
import { openWorkspace } from '../testing/library';
import { numberedFiles, plantFiles } from '../testing/libraryBulk';
import { visit } from '../testing/sharing';
import { readRecorded, serveRecording, signInWithPhrase } from './recording';

const OWNER = 'mara@studio.example';
const STUDIO_FACTS = /IMG_2\.|-Edit|originalName|camera/;

const recorded = readRecorded('1.0.0-full', 'studio.json');
const { workspaceId } = recorded;
const files = recorded.items.filter(({ kind }) => kind === 'file');
const idOf = (name) => files.find(({ record }) => record.name === name).id;

let server, owner;
beforeEach(async () => {
  server = await serveRecording('1.0.0-full', { startsAt: recorded.recordedAt + HOUR });
  owner = await signInWithPhrase(server, OWNER, recorded.phrases[OWNER]);
});
afterEach(() => server.close());

/** Runs the task on a fresh device. `beforeWrite` comes ahead of each of its writes. */
async function runOnDevice(beforeWrite = async () => undefined) {
  async function call(endpoint, input) {
    if (endpoint === putRecords) await beforeWrite(input.body.items.length);
    return owner.api.call(endpoint, input);
  }
  const account = { ...owner, api: { ...owner.api, call } };
  const device = { account, vault: memoryVault(account), clock: systemClock };
  const hub = new WorkspaceHub(device, 'My studio');
  await hub.refresh();
  await partRecords({ ...device, hub }).run(workspaceId, new AbortController().signal);
}

/** Every row that a link is sent, with its record as the plain text that was sealed. */
async function textThrough(link, folderId?: string): Promise<string> {
  const query = { folderId, offset: 0, limit: 500 };
  const { items } = await link.api.call(listSharedItems, { query });
  const texts = items.map(async ({ nameEnc, grant: granted, ...row }) => {
    const key = await grant.open(link.cipher, link.shareKey, row.id, granted);
    const record = await sealedBytes('item record').open(
      link.cipher,
      key,
      row.id,
      fromBase64(nameEnc),
    );
    const inside = row.kind === 'folder' ? await textThrough(link, row.id) : '';
    return JSON.stringify(row) + bytesToText(record) + inside;
  });
  return (await Promise.all(texts)).join('\n');
}

async function textOfLinks() {
  const texts = ['folder', 'guests', 'list'].map(async (name) => {
    const { pathname, hash } = new URL(recorded.links[name].url);
    return textThrough(await visit(server, server.url + pathname + hash));
  });
  return (await Promise.all(texts)).join('\n');
}

const knownToStudio = (file) => [originalNameOf(file), cameraNameOf(file), studioOf(file).camera];

test('no link can read an earlier name or the camera, and the studio knows what it knew', async () => {
  expect(await textOfLinks()).toMatch(/IMG_2\./);
  const open = await openWorkspace(owner, workspaceId);
  const rename = vi
    .fn()
    .mockImplementationOnce(() => renameItem(open, idOf('The rings.jpg'), 'Vows.jpg'));
  await runOnDevice(rename);

  // Restored without a clash, it keeps the record that it was given in Recently Deleted.
  await restoreItems(open, [idOf('Last dance.jpg')]);
  const text = await textOfLinks();
  for (const name of ['Vows.jpg', 'The kiss.jpg', 'Last dance.jpg']) expect(text).toContain(name);
  expect(text).not.toMatch(STUDIO_FACTS);

  const fresh = await openWorkspace(owner, workspaceId);
  expect(files.map(({ id }) => knownToStudio(fresh.confirmed(id)))).toEqual(
    files.map(({ record }) => [
      record.originalName,
      record.cameraName ?? record.originalName,
      record.camera,
    ]),
  );
});

test('another device carries on from where one was cut off, and then none has anything to do', async () => {
  await plantFiles(server, await openWorkspace(owner, workspaceId), numberedFiles(500, null));
  await server.pool.query('update files set studio_enc = null, studio_key_version = null');
  const write = vi.fn().mockResolvedValueOnce(undefined).mockRejectedValueOnce(offline());

  await expect(runOnDevice(write)).rejects.toMatchObject({ code: 'offline' });
  await runOnDevice(write);
  await runOnDevice(write);
  expect(write.mock.calls.flat()).toEqual([500, files.length, files.length]);
});
