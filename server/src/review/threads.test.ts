import { randomUUID } from 'node:crypto';
import { readPhotoThreads } from '@glassine/core/api/contracts/activity';
import { readOwnPicks } from '@glassine/core/api/contracts/clientActions';
import { DAY } from '@glassine/core/clock';
import { removeFiles } from '@glassine/core/galleries/arrangement';
import { rearrangeGallery } from '@glassine/core/galleries/editGallery';
import { RIGHTS_OF } from '@glassine/core/rules/linkRights';
import { renewLink } from '@glassine/core/sharing/replaceLinks';
import { afterAll, expect, test } from 'vitest';
import { newEmail } from '../../../dev/testing/accounts';
import { arriveToReview } from '../../../dev/testing/review';
import { inReview } from '../../../dev/testing/reviewJob';
import { startTestServer } from '../../../dev/testing/server';
import { proveEmail } from '../../../dev/testing/sharing';
import { forgetDeletedComments } from './changeComment';

const server = await startTestServer();
afterAll(() => server.close());

const texts = async (who) => (await who.thread()).map(({ text }) => text);

test('everyone on a link reads one thread, with names and never addresses', async () => {
  const { ana, ben, a, url, linkId, link, reply } = await inReview(server);
  const email = newEmail();
  await proveEmail(server, ana.api, email);
  await ana.note(a.id, 'Warmer', { mark: [[1200, 3400]] });
  await reply({ sharedOn: linkId }, 'Will do');

  const thread = await ben.thread();
  expect(thread).toMatchObject([
    { text: 'Warmer', mark: [[1200, 3400]], author: 'Ana', isShared: true, version: 1 },
    { text: 'Will do', author: null, isShared: true },
  ]);
  expect(JSON.stringify(thread)).not.toContain(email);
  expect(await texts(await arriveToReview(server, url, 'Cleo'))).toHaveLength(2);
  const elsewhere = await link(RIGHTS_OF.review);
  expect(await texts(await arriveToReview(server, elsewhere, 'Ana', { email }))).toEqual([]);
});

test('what was written in private stays private through switches and merges', async () => {
  const { ana, ben, a, url, linkId, reply, setRights } = await inReview(server);
  const email = newEmail();
  await proveEmail(server, ana.api, email);
  await ana.note(a.id, 'Shared');
  await reply({ sharedOn: linkId }, 'Shared reply');
  await setRights({ sharedComments: false });
  const phone = await arriveToReview(server, url, 'Ana');
  await ana.note(a.id, 'From a page that was behind');
  await expect(reply({ sharedOn: linkId }, 'Late')).rejects.toMatchObject({
    code: 'thread_closed',
  });
  expect([await texts(ben), (await texts(ana)).length]).toEqual([[], 3]);

  await setRights({ sharedComments: true });
  await phone.note(a.id, 'Written offline, in private');
  await phone.comment(a.id, 'As release 1.0 sends it');
  await reply({ visitorId: phone.visitor.id }, 'Private reply');
  await reply({}, 'For the retoucher');
  await proveEmail(server, phone.api, email);
  expect(await texts(ben)).toEqual(['Shared', 'Shared reply']);
  expect(await texts(ana)).toHaveLength(6);
});

test('a link’s replacement carries its thread on', async () => {
  const { open, ana, a, linkId } = await inReview(server);
  await ana.note(a.id, 'Warmer');
  const { url } = await renewLink(open, linkId);
  expect(await texts(await arriveToReview(server, url, 'Cleo'))).toEqual(['Warmer']);
});

test('a comment restored after its link was replaced joins the replacement’s thread', async () => {
  const { open, ana, a, linkId } = await inReview(server);
  const email = newEmail();
  await proveEmail(server, ana.api, email);
  const commentId = await ana.note(a.id, 'Warmer');
  const [comment] = await ana.thread();
  await ana.send({ id: randomUUID(), type: 'deleteComment', commentId });
  const { url } = await renewLink(open, linkId);
  const again = await arriveToReview(server, url, 'Ana');
  await proveEmail(server, again.api, email);
  expect(await again.send({ id: randomUUID(), type: 'restoreComment', comment })).toEqual([]);
  expect(await texts(await arriveToReview(server, url, 'Cleo'))).toEqual(['Warmer']);
});

test('a deleted pin’s number stays taken for those who could read it, until it is restored', async () => {
  const { api, gallery, ana, ben, a } = await inReview(server);
  await ana.note(a.id, 'Warmer');
  await ana.note(a.id, 'Between us', { isShared: false });
  const comments = await ana.thread();
  for (const [index, { id: commentId }] of comments.entries())
    await ana.send({ id: randomUUID(), type: 'deleteComment', commentId, pin: index + 1 });
  const taken = () =>
    Promise.all(
      [
        ben.api.call(readOwnPicks, { query: {} }),
        api.call(readPhotoThreads, { params: { id: gallery.id, photoId: a.id }, query: {} }),
      ].map(async (reply) => (await reply).deletedPins.map(({ pin }) => pin).sort()),
    );
  expect(await taken()).toEqual([[1], [1, 2]]);
  expect(await texts(ana)).toEqual([]);

  await ana.send({ id: randomUUID(), type: 'restoreComment', comment: comments[0] });
  expect(await taken()).toEqual([[], [2]]);
  expect(await texts(ben)).toEqual(['Warmer']);
});

test('nobody edits, deletes or restores another’s comment', async () => {
  const { ana, ben, a } = await inReview(server);
  const commentId = await ana.note(a.id, 'Warmer');
  const [comment] = await ben.thread();
  await ben.send(
    { id: randomUUID(), type: 'editComment', commentId, bodyEnc: 'AAAA' },
    { id: randomUUID(), type: 'deleteComment', commentId },
  );
  expect(await texts(ana)).toEqual(['Warmer']);
  await ana.send({ id: randomUUID(), type: 'deleteComment', commentId });
  const restore = (who) => who.send({ id: randomUUID(), type: 'restoreComment', comment });
  expect(await restore(ben)).toMatchObject([{ code: 'comment_gone' }]);
  server.clock.advance(8 * DAY);
  await forgetDeletedComments.run(server.ctx);
  expect(await restore(ana)).toMatchObject([{ code: 'comment_gone' }]);
});

test('the retouch list holds open notes, the studio’s own too, and no replies', async () => {
  const { open, gallery, ana, a, b, linkId, reply, resolve, openNotes, tallies } =
    await inReview(server);
  const [done, wanted] = [await ana.note(a.id, 'Dust'), await ana.note(a.id, 'Cable')];
  await reply({ sharedOn: linkId }, 'On it');
  const own = await reply({}, 'Horizon');
  await ana.note(b.id, 'On a photo that leaves');
  await rearrangeGallery(open, gallery.id, (now) => removeFiles(now, [b.id]));
  await resolve(done);
  expect(await openNotes()).toEqual([wanted, own]);
  expect(await tallies()).toMatchObject([{ id: a.id, comments: 4, openNotes: 2 }]);
});

test('a photo counts each person who hearted or selected it once', async () => {
  const { a, b, link, tallies } = await inReview(server);
  const url = await link(RIGHTS_OF.client);
  const [cleo, dan] = [
    await arriveToReview(server, url, 'Cleo'),
    await arriveToReview(server, url, 'Dan'),
  ];
  await cleo.heart(a.id);
  await cleo.select([a.id]);
  await dan.select([a.id, b.id]);
  const counts = (await tallies()).map(({ id, hearts, picks }) => [id, [hearts, picks]]);
  expect(Object.fromEntries(counts)).toEqual({ [a.id]: [1, 2], [b.id]: [0, 1] });
});
