import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { signOut } from '@glassine/core/api/contracts/accounts';
import { changeLink, revokeLink } from '@glassine/core/api/contracts/sharing';
import { getRendition } from '@glassine/core/api/contracts/uploads';
import { listSharedItems, readSharedFile } from '@glassine/core/api/contracts/visitors';
import { DAY } from '@glassine/core/clock';
import { MB } from '@glassine/core/rules/sizes';
import { trashItems } from '@glassine/core/trash/trashItems';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { anotherDevice, signUp } from '../../../dev/testing/accounts';
import { startTestServer } from '../../../dev/testing/server';
import { shareItems, visit } from '../../../dev/testing/sharing';
import { addFiles, newStudio, readText } from '../../../dev/testing/sharingStudio';
import { addMember, removeMember } from '../../../dev/testing/team';
import { uploadFiles } from '../../../dev/testing/uploads';
import { RECHECK } from './sendRendition';

const server = await startTestServer();
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

const open = await newStudio(server);
const { call } = open.account.api;
const addFilm = async () =>
  (await uploadFiles(open, [{ name: 'a.braw', bytes: randomBytes(RECHECK.bytes + 2 * MB) }]))[0];
const film = await addFilm();

/** Starts a download, and does `meanwhile` once its first bytes have come. */
async function download(api, endpoint, id: string, meanwhile: () => unknown) {
  let carryOn;
  const paused = new Promise((resolve) => (carryOn = resolve));
  async function* slowly(bytes: Buffer) {
    for (let start = 0; start < bytes.length; start += MB / 4) {
      if (start >= MB) await paused;
      yield bytes.subarray(start, start + MB / 4);
    }
  }
  vi.spyOn(server.objects, 'get').mockImplementation(async (key) =>
    Readable.from(slowly(server.objects.held.get(key))),
  );
  const url = api.url(endpoint, { params: { id, rendition: 'original' } });
  const reply = await fetch(url, { headers: api.headers() });
  expect(reply.status).toBe(200);
  await meanwhile();
  carryOn();
  return reply.arrayBuffer().then(
    () => 'whole',
    () => 'cut off',
  );
}

test.each([
  ['left alone', () => undefined, 'whole'],
  ['given longer', (params) => call(changeLink, { params, body: { expiresAt: null } }), 'whole'],
  ['revoked', (params) => call(revokeLink, { params }), 'cut off'],
  [
    'given a passcode',
    (params) => call(changeLink, { params, body: { passcode: '4127' } }),
    'cut off',
  ],
  [
    'for viewing only',
    (params) => call(changeLink, { params, body: { allowDownload: false } }),
    'cut off',
  ],
  ['expired', () => server.clock.advance(DAY), 'cut off'],
])('a download whose link is %s meanwhile', async (_what, change, end) => {
  const { url, linkId } = await shareItems(open, [film.id], {
    expiresAt: server.clock.now() + DAY,
  });
  const { api } = await visit(server, url);
  expect(await download(api, readSharedFile, film.id, () => change({ id: linkId }))).toBe(end);
});

test('a download ends with its file, its member or its session', async () => {
  const { id } = await addFilm();
  const { api } = await visit(server, (await shareItems(open, [id])).url);
  const [member, laptop] = [await signUp(server), await anotherDevice(server, open.account)];
  await addMember(open.account, member, { [open.workspace.id]: 'viewer' });
  expect([
    await download(api, readSharedFile, id, () => trashItems(open, [id])),
    await download(laptop.api, getRendition, film.id, () => laptop.api.call(signOut)),
    await download(member.api, getRendition, film.id, () => removeMember(open.account, member)),
  ]).toEqual(Array(3).fill('cut off'));
});

test('a crowd’s thumbnail is read from the store once, and refused as soon as its link is revoked', async () => {
  const [photo] = await addFiles(open, ['a.jpg']);
  const { url, linkId } = await shareItems(open, [photo.id]);
  const guests = [await visit(server, url), await visit(server, url)];
  const reads = vi.spyOn(server.objects, 'get');
  for (const guest of guests)
    expect(await readText(guest, photo, 'thumbnail')).toBe('thumbnail of a.jpg');
  expect(reads.mock.calls.filter(([key]) => key.startsWith(photo.id))).toHaveLength(1);

  await call(revokeLink, { params: { id: linkId } });
  await expect(readText(guests[0], photo, 'thumbnail')).rejects.toMatchObject({ status: 410 });
});

test('JSON is compressed, and ciphertext is not', async () => {
  const studio = await newStudio(server);
  const files = await addFiles(
    studio,
    [...'abcdefgh'].map((name) => `${name.repeat(200)}.jpg`),
  );
  const [large] = await uploadFiles(studio, [{ name: 'a.braw', bytes: randomBytes(5000) }]);
  const itemIds = [...files, large].map(({ id }) => id);
  const { api } = await visit(server, (await shareItems(studio, itemIds)).url);
  async function encodingOf(url: string, accepted: string) {
    const reply = await fetch(url, { headers: { ...api.headers(), 'accept-encoding': accepted } });
    expect((await reply.arrayBuffer()).byteLength).toBeGreaterThan(2000);
    return reply.headers.get('content-encoding');
  }
  const list = api.url(listSharedItems, { query: { offset: 0, limit: 50 } });
  const original = api.url(readSharedFile, { params: { id: large.id, rendition: 'original' } });
  expect([
    await encodingOf(list, 'gzip, br'),
    await encodingOf(list, 'gzip'),
    await encodingOf(list, 'identity'),
    await encodingOf(original, 'gzip, br'),
  ]).toEqual(['br', 'gzip', null, null]);
});
