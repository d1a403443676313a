import { randomBytes, randomUUID } from 'node:crypto';
import { replyToClient } from '@glassine/core/api/contracts/activity';
import { logOpen } from '@glassine/core/api/contracts/clientActions';
import { changeLink } from '@glassine/core/api/contracts/sharing';
import { reportDownload, startVisit } from '@glassine/core/api/contracts/visitors';
import { createClient } from '@glassine/core/clients/editClients';
import { HOUR } from '@glassine/core/clock';
import { GB, MB } from '@glassine/core/rules/sizes';
import { afterAll, expect, test, vi } from 'vitest';
import { newEmail } from '../../../dev/testing/accounts';
import { arriveAs } from '../../../dev/testing/activity';
import { publishShoot } from '../../../dev/testing/activityShoot';
import { requestFiles } from '../../../dev/testing/requests';
import { startTestServer } from '../../../dev/testing/server';
import { publishGallery, shareItems, visit } from '../../../dev/testing/sharing';
import { requestSignatures, signAs } from '../../../dev/testing/signatures';
import { saveGrants } from '../sharing/grants';
import { createTemplate } from '../signatures/templates';
import { RECEIPT_BYTES, requireRoomForRecords, ROW_BYTES, takeRoomForTraces } from './recordRoom';

const server = await startTestServer();
afterAll(() => server.close());
const { ctx, pool } = server;

let skippedMs = 0;
const realNow = Date.now;
vi.spyOn(Date, 'now').mockImplementation(() => realNow() + skippedMs);

/** As another process would have, an hour ago. */
async function fill(table, column, where, bytes) {
  await pool.query(`update ${table} set ${column} = repeat('x', $1)::bytea where ${where}`, [
    bytes,
  ]);
  skippedMs += HOUR;
}

const storeFiles = ({ userId }, bytes) =>
  pool.query('update users set storage_used = $2 where id = $1', [userId, bytes]);

const countOf = async (rows) => (await pool.query(`select from ${rows}`)).rowCount;
/** Leaves a crowd this much room, without writing 550 MB. */
const leaveRoom = (owner, bytes) => storeFiles(owner, bytes - 550 * MB);

test('all that a studio keeps besides its files is bounded by the storage used', async () => {
  const { open, owner, gallery, linkId, url, photos } = await publishShoot(server, 1);
  const workspaceId = open.workspace.id;
  const requested = await requestSignatures(open);
  const { rows } = await pool.query('select file_id from signature_requests where id = $1', [
    requested.id,
  ]);
  const sealed = randomBytes(72).toString('base64');
  const reply = { id: randomUUID(), photoId: photos[0], bodyEnc: sealed };
  const template = { id: randomUUID(), fileId: rows[0].file_id, keyVersion: 1, layoutEnc: sealed };
  const grant = { shareId: randomUUID(), itemId: randomUUID(), wrappedKey: sealed };
  const guest = await arriveAs(server, url, 'Ana');
  const additions = [
    () => publishGallery(open, { title: 'Wedding', itemIds: photos }),
    () => createClient(open, { name: 'Ana', people: [] }, []),
    () => shareItems(open, photos),
    () =>
      owner.api.call(changeLink, { params: { id: linkId }, body: { recipients: [newEmail()] } }),
    () => saveGrants(ctx.db, workspaceId, [grant]),
    () => requestFiles(open, 'Logos'),
    () => requestSignatures(open),
    () => createTemplate(ctx, owner, workspaceId, template),
    () =>
      owner.api.call(replyToClient, {
        params: { id: gallery.id },
        body: { ...reply, visitorId: guest.visitor.id },
      }),
  ];
  await fill('signature_requests', 'terms_enc', `id = '${requested.id}'`, 51 * MB);
  for (const add of additions)
    await expect(add(), String(add)).rejects.toMatchObject({ code: 'too_many_records' });
  expect(await guest.comment(photos[0], 'Lovely')).toEqual([]);
  await owner.api.call(changeLink, { params: { id: linkId }, body: { passcode: 'tulip' } });

  await storeFiles(owner, GB);
  for (const add of additions) await add();
});

test('visitors who write a lot leave half of the room for the others, and the studio its own', async () => {
  const { open, owner, url, photos } = await publishShoot(server, 1);
  const [troll, anna] = [await arriveAs(server, url, 'Troll'), await arriveAs(server, url, 'Anna')];
  const bodyEnc = randomBytes(12_000).toString('base64');
  const essays = Array.from({ length: 10 }, () => ({
    id: randomUUID(),
    type: 'comment',
    photoId: photos[0],
    bodyEnc,
  }));
  expect(await troll.send(...essays)).toEqual([]);

  await fill('client_actions', 'body_enc', `id = '${essays[0].id}'`, 26 * MB);
  expect(await troll.comment(photos[0], 'More')).toMatchObject([{ code: 'no_room' }]);
  expect([await troll.send(...essays), await troll.heart(photos[0])]).toEqual([[], []]);
  expect([await anna.comment(photos[0], 'Lovely'), await anna.select(photos)]).toEqual([[], []]);

  await fill('client_actions', 'body_enc', `id = '${essays[1].id}'`, 26 * MB);
  expect(await anna.comment(photos[0], 'And this')).toMatchObject([{ code: 'no_room' }]);
  await shareItems(open, photos);
  await storeFiles(owner, GB);
  expect(await anna.comment(photos[0], 'And this')).toEqual([]);
});

test('signers’ answers are bounded, by a refusal that loses nothing', async () => {
  const { open, owner } = await publishShoot(server, 1);
  const requested = await requestSignatures(open);
  await signAs(server, requested, 'Ana');
  await fill('signature_submissions', 'answers_enc', `request_id = '${requested.id}'`, MB);
  const next = await requestSignatures(open);
  await leaveRoom(owner, MB);
  await expect(signAs(server, next, 'Ana')).rejects.toMatchObject({
    status: 429,
    message: expect.stringContaining('signed documents'),
  });
  await storeFiles(owner, MB);
  await signAs(server, next, 'Ana');
});

test('with no room, hearts and new visitors are refused and opens go unlisted, while guests look on', async () => {
  const { owner, gallery, linkId, url, photos } = await publishShoot(server, 2);
  const anna = await arriveAs(server, url, 'Anna');
  const { api } = await visit(server, url);
  await anna.heart(photos[0]);
  const kept = async () => [
    await countOf(`client_actions where gallery_id = '${gallery.id}'`),
    await countOf(`applied_actions where gallery_id = '${gallery.id}'`),
    await countOf(`link_opens where link_id = '${linkId}'`),
    await countOf(`link_downloads where link_id = '${linkId}'`),
  ];
  const [, , opens] = await kept();
  async function openAndDownload() {
    await api.call(logOpen, { body: { marker: null } });
    await api.call(reportDownload, { body: { fileCount: 1 } });
  }

  await leaveRoom(owner, 0);
  expect(await anna.heart(photos[1])).toMatchObject([{ code: 'no_room' }]);
  expect(await anna.heart(photos[0], false)).toEqual([]);
  await openAndDownload();
  await expect(visit(server, url)).rejects.toMatchObject({ status: 429 });
  expect((await api.call(startVisit, { body: { exposed: false } })).listing.total).toBe(2);
  expect(await kept()).toEqual([0, 1, opens, 0]);

  await storeFiles(owner, 0);
  await anna.heart(photos[1]);
  await openAndDownload();
  await visit(server, url);
  expect(await kept()).toEqual([1, 2, opens + 1, 1]);
}, 60_000);

test('a wedding’s hearts fit an empty account, and past half of the room one guest stops only themselves', async () => {
  const { open, owner, gallery, linkId, url } = await publishShoot(server, 1);
  const take = (visitorId, bytes) =>
    takeRoomForTraces(
      ctx,
      { workspaceId: open.workspace.id, linkId, visitorId, ip: 'venue' },
      bytes,
    );
  expect(await take('2,000 guests', 2000 * 200 * (ROW_BYTES + RECEIPT_BYTES))).toBe(true);

  await leaveRoom(owner, MB);
  await pool.query(
    'insert into applied_actions select $1, gen_random_uuid() from generate_series(1, 5000)',
    [gallery.id],
  );
  expect([await take('troll', 10_000), await take('troll', 600)]).toEqual([true, false]);
  expect(await take('anna', 600)).toBe(true);
  await visit(server, url);
}, 60_000);

test('ordinary saves scan nothing', async () => {
  const { id } = (await publishShoot(server, 1)).open.workspace;
  await ctx.db.transaction(async (tx) => {
    const scans = vi.spyOn(tx, 'execute');
    const save = (bytes) => requireRoomForRecords(tx, id, { text: 'x'.repeat(bytes) });
    for (let count = 0; count < 50; count++) await save(1000);
    await save(6 * MB);
    expect(scans).not.toHaveBeenCalled();
    await save(1000);
    expect(scans).toHaveBeenCalledOnce();
  });
});
