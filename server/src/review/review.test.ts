import { isNote } from '@glassine/core/review/threads';
import { renewLink } from '@glassine/core/sharing/replaceLinks';
import { randomUUID } from 'node:crypto';
import { resolveComment } from '@glassine/core/api/contracts/activity';
import { changePreferences } from '@glassine/core/api/contracts/notifications';
import * as studio from '@glassine/core/api/contracts/review';
import * as visits from '@glassine/core/api/contracts/reviewVisits';
import { changeLink } from '@glassine/core/api/contracts/sharing';
import { DAY, SECOND } from '@glassine/core/clock';
import { removeFiles } from '@glassine/core/galleries/arrangement';
import { rearrangeGallery } from '@glassine/core/galleries/editGallery';
import { makePreviewLink, publishWithLink } from '@glassine/core/galleries/publishGallery';
import { makeCurrent, replacePhotos, undoSwaps } from '@glassine/core/galleries/replacePhotos';
import { RIGHTS_OF } from '@glassine/core/rules/linkRights';
import { OPEN_TO_ANYONE } from '@glassine/core/sharing/linkSecrets';
import { trashItems } from '@glassine/core/trash/trashItems';
import { afterAll, describe, expect, test } from 'vitest';
import { newEmail } from '../../../dev/testing/accounts';
import { addPushDevice } from '../../../dev/testing/activity';
import { feedOf, unreadOf } from '../../../dev/testing/activityShoot';
import { arriveToReview, replyAs } from '../../../dev/testing/review';
import { startTestServer } from '../../../dev/testing/server';
import { proveEmail, publishGallery } from '../../../dev/testing/sharing';
import { addFiles, newStudio, readText } from '../../../dev/testing/sharingStudio';
import { mailSummary } from '../notifications/mailSummary';
import { forgetDeletedComments } from './changeComment';

const server = await startTestServer();
afterAll(() => server.close());

/** Ana and Ben hold one Review link to two photos. */
async function inReview() {
  const open = await newStudio(server);
  const { api } = open.account;
  const [a, b, second, third] = await addFiles(open, ['a.jpg', 'b.jpg', 'a-2.jpg', 'a-3.jpg']);
  const { gallery, url, linkId } = await publishGallery(open, {
    title: 'Campaign',
    itemIds: [a.id, b.id],
    link: { rights: RIGHTS_OF.review },
  });
  const params = { id: gallery.id };
  const [ana, ben] = [
    await arriveToReview(server, url, 'Ana'),
    await arriveToReview(server, url, 'Ben'),
  ];
  const pair = (old, file) => ({ oldFileId: old.id, newFileId: file.id });
  const later = async (work) => {
    server.clock.advance(SECOND);
    const result = await work();
    server.clock.advance(SECOND);
    return result;
  };
  return {
    ...{ open, api, gallery, url, linkId, ana, ben, a, b, second, third },
    swap: (old, file) => later(() => replacePhotos(open, gallery.id, [pair(old, file)])),
    undo: (old, file) => later(() => undoSwaps(open, gallery.id, [pair(old, file)])),
    goBack: (old, file) => later(() => makeCurrent(open, gallery.id, pair(old, file))),
    link: async (rights) =>
      (await publishWithLink(open, gallery.id, { ...OPEN_TO_ANYONE, rights })).url,
    setRights: (rights) => api.call(changeLink, { params: { id: linkId }, body: { rights } }),
    reply: (readers, text) => replyAs(open.account, gallery, { photoId: a.id, ...readers }, text),
    resolve: (commentId) =>
      api.call(resolveComment, { params: { ...params, commentId }, body: { resolved: true } }),
    tallies: async () => (await api.call(studio.listPhotoTallies, { params, query: {} })).photos,
    openNotes: async () =>
      (await api.call(studio.listOpenThreads, { params, query: {} })).comments
        .filter((one) => isNote(one) && !one.resolvedAt)
        .map(({ id }) => id),
    versions: async () =>
      (
        await api.call(studio.listPhotoVersions, {
          params: { ...params, photoId: a.id },
          query: {},
        })
      ).versions.map(({ number, id }) => [number, id]),
  };
}

const texts = async (who) => (await who.thread()).map(({ text }) => text);
const unread = async (who) =>
  (await who.thread()).filter(({ isUnread }) => isUnread).map(({ text }) => text);
const updated = async ({ api }) => (await api.call(visits.listUnseenSwaps)).swaps;
const verdicts = async ({ api }) =>
  (await api.call(visits.listSharedVerdicts, { query: {} })).verdicts.map(({ author, verdict }) => [
    author,
    verdict,
  ]);
const comparable = async ({ api }, { id: photoId }) =>
  (await api.call(visits.listSharedVersions, { params: { photoId }, query: {} })).versions.map(
    ({ number }) => number,
  );
const NOT_FOUND = { code: 'not_found' };

describe('threads', () => {
  test('everyone on a link reads one thread, with names and never addresses', async () => {
    const { ana, ben, a, url, linkId, link, reply } = await inReview();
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
    const { ana, ben, a, url, linkId, reply, setRights } = await inReview();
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
    const { open, ana, a, linkId } = await inReview();
    await ana.note(a.id, 'Warmer');
    const { url } = await renewLink(open, linkId);
    expect(await texts(await arriveToReview(server, url, 'Cleo'))).toEqual(['Warmer']);
  });

  test('a comment restored after its link was replaced joins the replacement’s thread', async () => {
    const { open, ana, a, linkId } = await inReview();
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

  test('nobody edits, deletes or restores another’s comment', async () => {
    const { ana, ben, a } = await inReview();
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
      await inReview();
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
    const { a, b, link, tallies } = await inReview();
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
});

describe('versions', () => {
  test('notes stay with their version, also when they arrive after the swap', async () => {
    const { ana, a, second, third, swap, goBack, versions, tallies } = await inReview();
    await ana.note(a.id, 'First');
    await swap(a, second);
    await ana.note(a.id, 'Late', { versionId: a.id });
    await ana.note(a.id, 'Second', { versionId: second.id });
    await ana.note(a.id, 'Never a version', { versionId: third.id });
    await goBack(second, a);
    expect(await tallies()).toMatchObject([{ version: 1, versions: 2 }]);
    await swap(a, third);
    expect((await ana.thread()).map(({ version }) => version)).toEqual([1, 1, 2, 2]);
    expect(await versions()).toEqual([
      [1, a.id],
      [2, second.id],
      [3, third.id],
    ]);
  });

  test('a Review link gets the pictures of the versions in its life, and other links only the current', async () => {
    const { open, gallery, ana, a, second, third, swap, link, setRights } = await inReview();
    const client = await arriveToReview(server, await link(RIGHTS_OF.client), 'Cleo');
    await setRights({ downloads: 'originals' });
    await swap(a, second);
    const late = await arriveToReview(server, await link(RIGHTS_OF.review), 'Dan');
    await swap(second, third);

    expect(await Promise.all([ana, late, client].map((who) => comparable(who, a)))).toEqual([
      [1, 2, 3],
      [2, 3],
      [],
    ]);
    expect(await readText(ana, a, 'preview')).toBe('preview of a.jpg');
    await expect(readText(ana, a, 'original')).rejects.toMatchObject(NOT_FOUND);
    for (const who of [late, client])
      await expect(readText(who, a, 'preview')).rejects.toMatchObject(NOT_FOUND);

    await trashItems(open, [second.id]);
    expect(await comparable(ana, a)).toEqual([1, 3]);
    await trashItems(open, [third.id]);
    await expect(readText(ana, a, 'preview')).rejects.toMatchObject(NOT_FOUND);
    await expect(
      makeCurrent(open, gallery.id, { oldFileId: third.id, newFileId: second.id }),
    ).rejects.toMatchObject({ code: 'version_deleted' });
  });

  test('a preview of a Review link has its thread and its versions', async () => {
    const { open, gallery, linkId, ana, a, second, swap } = await inReview();
    await ana.note(a.id, 'Warmer');
    await swap(a, second);
    await open.rows.fetch('links');
    const { url } = await makePreviewLink(open, gallery.id, open.rows.get('links', linkId));
    const preview = await arriveToReview(server, url, 'Owner');
    expect([await texts(preview), await comparable(preview, a)]).toEqual([['Warmer'], [1, 2]]);
  });

  test('an undone swap leaves no version, no badge, and the approval as it was', async () => {
    const { ana, a, second, third, swap, undo, versions, tallies } = await inReview();
    await ana.decide(a.id, 'approval');
    await swap(a, second);
    await ana.note(a.id, 'Wrong photo?');
    await undo(a, second);
    await undo(a, second);

    expect([await comparable(ana, a), await updated(ana)]).toEqual([[1], []]);
    await expect(readText(ana, second, 'preview')).rejects.toMatchObject(NOT_FOUND);
    expect(await tallies()).toMatchObject([{ version: 1, verdict: 'approval' }]);
    await swap(a, third);
    expect(await versions()).toEqual([
      [1, a.id],
      [2, third.id],
    ]);
    expect(await ana.thread()).toMatchObject([{ text: 'Wrong photo?', version: null }]);
  });

  test('a returning client finds replies and versions unread until they look, in any browser', async () => {
    const { ana, ben, a, second, third, url, linkId, link, swap, reply } = await inReview();
    const guest = await arriveToReview(server, await link(RIGHTS_OF.guests), 'Guest');
    const [email, phone] = [newEmail(), await arriveToReview(server, url, 'Ana')];
    await proveEmail(server, ana.api, email);
    await ana.note(a.id, 'Warmer');
    const replyId = await reply({ sharedOn: linkId }, 'Done');
    await swap(a, second);
    const swaps = await updated(ana);
    expect([swaps, await unread(ana)]).toMatchObject([[{ photoId: a.id }], ['Done']]);
    const newcomer = await arriveToReview(server, url, 'Cleo');
    expect([await updated(newcomer), await updated(guest)]).toEqual([[], []]);

    await phone.api.call(visits.markSeen, { body: { ids: [swaps[0].id, replyId] } });
    await proveEmail(server, phone.api, email);
    expect([await updated(ana), await unread(ana)]).toEqual([[], []]);
    expect([await updated(ben), await unread(ben)]).toEqual([swaps, ['Warmer', 'Done']]);
    await swap(second, third);
    expect(await updated(ana)).toHaveLength(1);
  });
});

describe('approval', () => {
  test('one request for changes outweighs approvals, and a new version asks again', async () => {
    const { ana, ben, a, second, link, swap, tallies } = await inReview();
    await ana.decide(a.id, 'changeRequest');
    await ana.decide(a.id, 'approval');
    await ben.decide(a.id, 'changeRequest');
    expect(await verdicts(ana)).toEqual([
      [null, 'approval'],
      ['Ben', 'changeRequest'],
    ]);
    expect(await tallies()).toMatchObject([{ verdict: 'changeRequest' }]);

    await swap(a, second);
    expect(await ana.decide(a.id, 'approval')).toMatchObject([{ code: 'version_outdated' }]);
    expect([await verdicts(ana), await tallies()]).toMatchObject([[], [{ verdict: null }]]);
    await ben.decide(a.id, 'approval', second.id);
    expect(await tallies()).toMatchObject([{ version: 2, verdict: 'approval' }]);
    await ben.decide(a.id, null, second.id);
    expect(await verdicts(ana)).toEqual([]);

    const client = await arriveToReview(server, await link(RIGHTS_OF.client), 'Cleo');
    expect(await client.decide(a.id, 'approval', second.id)).toMatchObject([
      { code: 'approval_off' },
    ]);
  });

  test('of two merged browsers’ verdicts, the later stands', async () => {
    const { open, ana, a, url } = await inReview();
    const [email, phone] = [newEmail(), await arriveToReview(server, url, 'Ana')];
    await ana.decide(a.id, 'changeRequest');
    await phone.decide(a.id, 'approval');
    for (const { api } of [ana, phone]) await proveEmail(server, api, email);
    expect(await verdicts(ana)).toEqual([[null, 'approval']]);
    expect(await feedOf(open.account)).toMatchObject([{ kind: 'approval' }]);
  });
});

describe('the owner', () => {
  async function listening() {
    const job = await inReview();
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
    const { open, api, gallery, ana, a, b } = await inReview();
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
});
