import { randomUUID } from 'node:crypto';
import { changePreferences } from '@glassine/core/api/contracts/notifications';
import { HOUR, MINUTE, SECOND } from '@glassine/core/clock';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { signUp } from '../../../dev/testing/accounts';
import { addPushDevice, arriveAs } from '../../../dev/testing/activity';
import { publishShoot, unreadOf } from '../../../dev/testing/activityShoot';
import { numberedFiles, plantFiles } from '../../../dev/testing/libraryBulk';
import { startTestServer } from '../../../dev/testing/server';
import { publishGallery } from '../../../dev/testing/sharing';
import { newStudio } from '../../../dev/testing/sharingStudio';
import { addMember, removeMember } from '../../../dev/testing/team';
import { recordActivity } from '../activity/recordActivity';
import { deliverPush, rescuePushes } from './deliverPush';
import { mailSummary } from './mailSummary';

const server = await startTestServer();
afterAll(() => server.close());
beforeEach(() => server.push.answerWith({ status: 'sent' }));

async function shootWithGuest() {
  const shoot = await publishShoot(server);
  return {
    ...shoot,
    token: await addPushDevice(shoot.owner),
    ana: await arriveAs(server, shoot.url, 'Ana'),
  };
}

async function pushesTo(token, afterMs = 0) {
  await server.jobsDone();
  if (afterMs > 0) {
    server.clock.advance(afterMs);
    await rescuePushes.run(server.ctx);
    await server.jobsDone();
  }
  return server.push.sent.filter((push) => push.token === token);
}

test('hearts, comments and selections push at once, with no title, file name or comment', async () => {
  const { ana, token, gallery, photos } = await shootWithGuest();
  for (const act of [
    () => ana.heart(photos[0]),
    () => ana.comment(photos[0], 'Warmer jacket'),
    () => ana.select(photos),
  ]) {
    await act();
    await server.jobsDone();
  }
  const pushes = await pushesTo(token);
  expect(pushes).toMatchObject([
    { body: 'Ana hearted a photo', silent: false, badge: 1, target: { subjectId: gallery.id } },
    { body: 'Ana commented on a photo', silent: false, badge: 2 },
    { body: 'Ana sent a selection of 3 photos', silent: false, badge: 3 },
  ]);
  expect(JSON.stringify(pushes)).not.toMatch(/Dolomites|DSC_|Warmer/);
});

test('300 hearts in five minutes are one notification that sounds once', async () => {
  const open = await newStudio(server);
  await plantFiles(server, open, numberedFiles(300, null));
  const photos = (await open.sync()).children(null).map(({ id }) => id);
  const { url } = await publishGallery(open, { title: 'Dolomites campaign', itemIds: photos });
  const token = await addPushDevice(open.account);
  const ana = await arriveAs(server, url, 'Ana');
  for (let start = 0; start < 300; start += 10) {
    await ana.send(
      ...photos
        .slice(start, start + 10)
        .map((fileId) => ({ id: randomUUID(), type: 'heart', fileId, on: true })),
    );
    await pushesTo(token, 10 * SECOND);
  }
  const pushes = await pushesTo(token, MINUTE);
  expect(pushes.filter(({ silent }) => !silent)).toHaveLength(1);
  expect(new Set(pushes.map(({ tag }) => tag)).size).toBe(1);
  expect(pushes.at(-1).body).toBe('Ana hearted 300 photos');

  server.clock.advance(HOUR);
  await ana.heart(photos[0], false);
  await ana.heart(photos[0]);
  expect((await pushesTo(token)).at(-1)).toMatchObject({
    body: 'Ana hearted a photo',
    silent: false,
  });
});

test('a push outlasts an outage, waits as long as it is told to, and arrives once', async () => {
  const { ana, token, photos } = await shootWithGuest();
  server.push.answerWith({ status: 'busy', reason: 'HTTP 503', waitMs: 10 * MINUTE });
  await ana.comment(photos[0], 'Hello');
  expect(await pushesTo(token, 11 * MINUTE)).toEqual([]);
  server.push.answerWith({ status: 'sent' });
  expect(await pushesTo(token, 5 * MINUTE)).toEqual([]);
  await pushesTo(token, 6 * MINUTE);
  expect(await pushesTo(token, HOUR)).toMatchObject([{ silent: false }]);
});

test('a push whose job died with its server is rescued, and several servers send it once', async () => {
  const { token, gallery } = await shootWithGuest();
  const comment = {
    workspaceId: gallery.workspaceId,
    kind: 'comment',
    subjectId: gallery.id,
    actor: 'Ana',
  };
  const { id: entryId } = await server.ctx.db.transaction(async (tx) => {
    const entry = await recordActivity(server.ctx, tx, comment);
    await tx.execute(
      `select graphile_worker.remove_job(key) from graphile_worker.jobs where key like '%${entry.id}'`,
    );
    return entry;
  });
  const { rows } = await server.pool.query('select session_id from pushes where entry_id = $1', [
    entryId,
  ]);
  const id = { entryId, sessionId: rows[0].session_id };
  await Promise.all([
    rescuePushes.run(server.ctx),
    deliverPush.run(server.ctx, id),
    deliverPush.run(server.ctx, id),
  ]);
  expect(await pushesTo(token, MINUTE)).toHaveLength(1);
});

test('muting a kind or a gallery silences it, and it still counts as unread', async () => {
  const { ana, token, owner, gallery, photos } = await shootWithGuest();
  await owner.api.call(changePreferences, { body: { mutedTopics: ['hearts'] } });
  await ana.heart(photos[0]);
  await ana.comment(photos[0], 'Heard');
  await owner.api.call(changePreferences, { body: { mutedGalleryIds: [gallery.id] } });
  await ana.comment(photos[0], 'Muted');
  expect(await pushesTo(token)).toMatchObject([{ title: 'New comment' }]);
  expect(await unreadOf(owner)).toBe(3);
});

test('being removed or signed out ends pushes, even those already waiting', async () => {
  const { ana, token, owner, gallery, photos } = await shootWithGuest();
  const member = await signUp(server);
  await addMember(owner, member, { [gallery.workspaceId]: 'editor' });
  const memberToken = await addPushDevice(member);
  server.push.answerWith({ status: 'busy', reason: 'HTTP 503', waitMs: 10 * MINUTE });
  await ana.heart(photos[0]);
  await server.jobsDone();

  await removeMember(owner, member);
  await server.pool.query('delete from sessions where user_id = $1', [owner.userId]);
  server.push.answerWith({ status: 'sent' });
  expect([await pushesTo(memberToken, HOUR), await pushesTo(token)]).toEqual([[], []]);
});

test('a server started without its push credentials forgets no device', async () => {
  const { ana, token, photos } = await shootWithGuest();
  const senders = { ...server.ctx.push };
  Object.assign(server.ctx.push, { apns: undefined, fcm: undefined });
  await ana.heart(photos[0]);
  expect(await pushesTo(token)).toEqual([]);

  Object.assign(server.ctx.push, senders);
  await ana.comment(photos[0], 'Warmer');
  expect(await pushesTo(token)).toMatchObject([{ body: 'Ana commented on a photo' }]);
});

test('a dead token is dropped, and its owner gets one summary by email', async () => {
  const { url, token, owner, photos } = await shootWithGuest();
  const guest = await arriveAs(server, url, '<img src=x>');
  server.push.answerWith({ status: 'gone' });
  await guest.heart(photos[0]);
  await server.jobsDone();
  server.push.answerWith({ status: 'sent' });
  await guest.comment(photos[0], 'One');
  await guest.comment(photos[1], 'Two');
  expect(await pushesTo(token)).toEqual([]);

  const waiting = await server.pool.query('select from graphile_worker.jobs where key = $1', [
    `mailSummary:${owner.userId}`,
  ]);
  expect(waiting.rowCount).toBe(1);
  for (let run = 0; run < 2; run++) await mailSummary.run(server.ctx, { userId: owner.userId });
  await server.jobsDone();
  const mails = server.mail.received.filter(
    ({ to, subject }) => to === owner.email && subject.startsWith('News'),
  );
  expect(mails).toHaveLength(1);
  expect(mails[0].text).toContain('<img src=x> left 2 comments.\n\n<img src=x> hearted a photo.');
  expect(mails[0].html).not.toContain('<img');
});
