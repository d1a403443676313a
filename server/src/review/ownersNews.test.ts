import { randomUUID } from 'node:crypto';
import { changePreferences } from '@glassine/core/api/contracts/notifications';
import { afterAll, expect, test } from 'vitest';
import { addPushDevice } from '../../../dev/testing/activity';
import { unreadOf } from '../../../dev/testing/activityShoot';
import { inReview } from '../../../dev/testing/reviewJob';
import { startTestServer } from '../../../dev/testing/server';
import { mailSummary } from '../notifications/mailSummary';

const server = await startTestServer();
afterAll(() => server.close());

async function listening() {
  const job = await inReview(server);
  const token = await addPushDevice(job.open.account);
  async function sounded() {
    await server.jobsDone();
    return server.push.sent.flatMap((push) =>
      push.token === token && !push.silent ? push.body : [],
    );
  }
  return { ...job, sounded, unreadCount: () => unreadOf(job.open.account) };
}

test('hears of each round’s first approval and every request for changes at once', async () => {
  const { ana, ben, a, b, second, swap, sounded, unreadCount } = await listening();
  for (const step of [
    () => ana.decide(a.id, 'approval'),
    () => ana.decide(b.id, 'approval'),
    () => ben.decide(a.id, 'changeRequest'),
    () => ben.decide(a.id, 'changeRequest'),
    () => swap(a, second),
    () => ana.decide(a.id, 'approval', second.id),
  ])
    await step().then(sounded);
  expect(await sounded()).toEqual([
    'Ana approved a photo',
    'Ben asked for changes to a photo',
    'Ana approved a photo',
  ]);
  expect(await unreadCount()).toBe(4);
});

test('hears of an edit only once they have read the comment, as resolving it does', async () => {
  const { ana, a, sounded, resolve, openNotes, unreadCount } = await listening();
  const commentId = await ana.note(a.id, 'Warmer');
  const edit = () =>
    ana.send({ id: randomUUID(), type: 'editComment', commentId, bodyEnc: 'AAAA' });
  await sounded().then(edit).then(sounded);
  await resolve(commentId);
  expect(await unreadCount()).toBe(0);
  await edit().then(sounded).then(edit);
  expect(await sounded()).toEqual(['Ana commented on a photo', 'Ana edited a comment']);
  expect([await unreadCount(), await openNotes()]).toEqual([1, [commentId]]);
});

test('hears nothing of an undone deletion, which puts the comment back as it was', async () => {
  const { ana, a, sounded, resolve, openNotes, unreadCount } = await listening();
  await resolve(await ana.note(a.id, 'Read and resolved'));
  const waiting = await ana.note(a.id, 'Unread');
  const [before, heard] = [await ana.thread(), await sounded()];
  for (const comment of before.toReversed()) {
    await ana.send({ id: randomUUID(), type: 'deleteComment', commentId: comment.id });
    await ana.send({ id: randomUUID(), type: 'restoreComment', comment });
  }
  expect([await ana.thread(), await sounded()]).toEqual([before, heard]);
  expect([await unreadCount(), await openNotes()]).toEqual([1, [waiting]]);
});

test('gets a summary without what was muted when it happened', async () => {
  const { open, api, gallery, ana, a, b } = await inReview(server);
  const mute = (mutedGalleryIds) => api.call(changePreferences, { body: { mutedGalleryIds } });
  await mute([gallery.id]);
  await ana.note(a.id, 'Muted');
  await ana.decide(a.id, 'approval');
  await mute([]);
  await ana.decide(b.id, 'approval');
  await mailSummary.run(server.ctx, { userId: open.account.userId });
  await server.jobsDone();
  const { text } = server.mail.received.find(({ to }) => to === open.account.email);
  expect([text.includes('Ana approved a photo.'), text.includes('commented')]).toEqual([
    true,
    false,
  ]);
});
