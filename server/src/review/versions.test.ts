import * as visits from '@glassine/core/api/contracts/reviewVisits';
import { makePreviewLink } from '@glassine/core/galleries/publishGallery';
import { makeCurrent } from '@glassine/core/galleries/replacePhotos';
import { RIGHTS_OF } from '@glassine/core/rules/linkRights';
import { trashItems } from '@glassine/core/trash/trashItems';
import { afterAll, describe, expect, test } from 'vitest';
import { newEmail } from '../../../dev/testing/accounts';
import { feedOf } from '../../../dev/testing/activityShoot';
import { arriveToReview } from '../../../dev/testing/review';
import { inReview } from '../../../dev/testing/reviewJob';
import { startTestServer } from '../../../dev/testing/server';
import { proveEmail } from '../../../dev/testing/sharing';
import { readText } from '../../../dev/testing/sharingStudio';

const server = await startTestServer();
afterAll(() => server.close());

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

describe('versions', () => {
  test('notes stay with their version, also when they arrive after the swap', async () => {
    const { ana, a, second, third, swap, goBack, versions, tallies } = await inReview(server);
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
    const { open, gallery, ana, a, second, third, swap, link, setRights } = await inReview(server);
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
    const { open, gallery, linkId, ana, a, second, swap } = await inReview(server);
    await ana.note(a.id, 'Warmer');
    await swap(a, second);
    await open.rows.fetch('links');
    const { url } = await makePreviewLink(open, gallery.id, open.rows.get('links', linkId));
    const preview = await arriveToReview(server, url, 'Owner');
    expect([await texts(preview), await comparable(preview, a)]).toEqual([['Warmer'], [1, 2]]);
  });

  test('an undone swap leaves no version, no badge, and the approval as it was', async () => {
    const { ana, a, second, third, swap, undo, versions, tallies } = await inReview(server);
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
    const { ana, ben, a, second, third, url, linkId, link, swap, reply } = await inReview(server);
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
    const { ana, ben, a, second, link, swap, tallies } = await inReview(server);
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
    const { open, ana, a, url } = await inReview(server);
    const [email, phone] = [newEmail(), await arriveToReview(server, url, 'Ana')];
    await ana.decide(a.id, 'changeRequest');
    await phone.decide(a.id, 'approval');
    for (const { api } of [ana, phone]) await proveEmail(server, api, email);
    expect(await verdicts(ana)).toEqual([[null, 'approval']]);
    expect(await feedOf(open.account)).toMatchObject([{ kind: 'approval' }]);
  });
});
