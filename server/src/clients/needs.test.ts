import { randomUUID } from 'node:crypto';
import { reopenSelection, resolveComment } from '@glassine/core/api/contracts/activity';
import { logOpen } from '@glassine/core/api/contracts/clientActions';
import { recordHandOver } from '@glassine/core/api/contracts/signatures';
import { setGalleriesArchived } from '@glassine/core/clients/archive';
import {
  dismissalOf,
  needsOfGallery,
  needsOfLink,
  needsOfSignature,
  outlastsArchive,
  sendDismissals,
} from '@glassine/core/clients/needs';
import { DAY } from '@glassine/core/clock';
import { replacePhotos } from '@glassine/core/galleries/replacePhotos';
import { RIGHTS_OF } from '@glassine/core/rules/linkRights';
import { afterAll, expect, test } from 'vitest';
import { SEALED } from '../../../dev/testing/access/row';
import { linkFor } from '../../../dev/testing/audiences';
import { arriveToReview, replyAs } from '../../../dev/testing/review';
import { rowsOf } from '../../../dev/testing/rows';
import { startTestServer } from '../../../dev/testing/server';
import { publishGallery, visit } from '../../../dev/testing/sharing';
import { addFiles, newStudio } from '../../../dev/testing/sharingStudio';
import { requestOf, requestSignatures, signAs } from '../../../dev/testing/signatures';

const server = await startTestServer();
afterAll(() => server.close());

async function delivered(rights = RIGHTS_OF.client) {
  const open = await newStudio(server);
  const [a, b, retouched] = await addFiles(open, ['a.jpg', 'b.jpg', 'a-2.jpg']);
  const shoot = { title: 'Proofs', itemIds: [a.id, b.id], link: { rights } };
  const { gallery, url, linkId } = await publishGallery(open, shoot);
  const arrive = (name: string) => arriveToReview(server, url, name);
  // From the device that follows the feed, so that a change which is not announced is missed.
  const needs = async () =>
    (await open.rows.fetch('news')).flatMap(({ waiting }) => needsOfGallery(gallery, waiting));
  return { open, api: open.account.api, a, b, retouched, gallery, url, linkId, arrive, needs };
}

test('a comment waits until its own thread is answered or it is resolved, and again once edited', async () => {
  const { open, api, a, gallery, arrive, needs } = await delivered();
  const [ana, ben] = [await arrive('Ana'), await arrive('Ben')];
  const waiting = async () => (await needs()).flatMap((one) => one.comments.map((c) => c.actor));
  const anas = await ana.note(a.id, 'Warmer?');
  const bens = await ben.note(a.id, 'Cooler?');
  await replyAs(open.account, gallery, { photoId: a.id }, 'A note to ourselves');
  expect(await waiting()).toEqual(['Ana', 'Ben']);
  expect(await needs()).toMatchObject([{ first: { count: 2, fileId: a.id } }]);

  await replyAs(open.account, gallery, { photoId: a.id, visitorId: ana.visitor.id }, 'Yes');
  expect(await waiting()).toEqual(['Ben']);
  const params = { id: gallery.id, commentId: bens };
  await api.call(resolveComment, { params, body: { resolved: true } });
  expect(await waiting()).toEqual([]);

  await ana.send({ id: randomUUID(), type: 'editComment', commentId: anas, bodyEnc: SEALED });
  expect(await waiting()).toEqual(['Ana']);
});

test('one reply answers everyone in a shared thread', async () => {
  const { open, a, gallery, linkId, arrive, needs } = await delivered(RIGHTS_OF.review);
  for (const name of ['Ana', 'Ben']) await (await arrive(name)).note(a.id, 'Warmer?');
  expect(await needs()).toHaveLength(1);
  await replyAs(open.account, gallery, { photoId: a.id, sharedOn: linkId }, 'Yes');
  expect(await needs()).toEqual([]);
});

test('a selection waits until it is reopened, or one of its photos is retouched', async () => {
  const { open, api, a, b, retouched, gallery, arrive, needs } = await delivered();
  await (await arrive('Ana')).select([a.id, b.id]);
  await (await arrive('Ben')).select([b.id]);
  const [anas, bens] = await needs();
  expect(anas.selection).toMatchObject({ actor: 'Ana', count: 2 });

  await replacePhotos(open, gallery.id, [{ oldFileId: a.id, newFileId: retouched.id }]);
  expect((await needs()).map(({ key }) => key)).toEqual([bens.key]);
  await api.call(reopenSelection, { params: { id: gallery.id, selectionId: bens.selection.id } });
  expect(await needs()).toEqual([]);
});

test('a dismissal reaches other devices, and does not cover a later comment', async () => {
  const { open, api, a, b, arrive, needs } = await delivered();
  const ana = await arrive('Ana');
  await ana.note(a.id, 'Warmer?');
  const dismissal = dismissalOf((await needs())[0]);
  await sendDismissals(api, open.workspace.id, [dismissal, dismissal]);
  expect(await rowsOf(open, 'dismissals')).toMatchObject([dismissal]);

  await ana.note(b.id, 'And this one');
  const later = dismissalOf((await needs())[0]);
  expect(later.id).toBe(dismissal.id);
  expect(later.upTo).toBeGreaterThan(dismissal.upTo);
});

test('archiving puts away what was waiting, and not what comes through an open link later', async () => {
  const { open, a, gallery, arrive, needs } = await delivered();
  await (await arrive('Ana')).select([a.id]);
  await setGalleriesArchived(open, [gallery.id], true);
  await (await arrive('Ben')).select([a.id]);
  const { archivedAt } = open.rows.get('galleries', gallery.id);
  expect((await needs()).filter((need) => outlastsArchive(need, archivedAt))).toMatchObject([
    { selection: { actor: 'Ben' } },
  ]);
});

test('a contract needs sending, then nothing while the client has it, then a countersignature', async () => {
  const open = await newStudio(server);
  const { api, userId } = open.account;
  const sent = await requestSignatures(open, { countersign: true, handedOver: false });
  const kinds = async (now = Date.now()) =>
    needsOfSignature(await requestOf(open, sent), userId, now).map(({ kind }) => kind);
  expect(await kinds()).toEqual(['unsentSignature']);
  await api.call(recordHandOver, { params: { id: sent.id, seat: 0 } });
  expect(await kinds()).toEqual([]);
  await signAs(server, sent, 'Ana');
  expect(await kinds()).toEqual(['countersign']);
  expect(await kinds(Date.now() + 31 * DAY)).toEqual([]);
});

test('a client’s link that stays unopened for three days is queried, and a guests’ link is not', async () => {
  const { open, gallery, url, linkId } = await delivered();
  await linkFor(open, gallery.id, 'guests');
  const after = async (days: number) =>
    (await open.rows.fetch('links')).flatMap((link) => needsOfLink(link, Date.now() + days * DAY));
  expect(await after(2)).toEqual([]);
  expect(await after(4)).toMatchObject([{ link: { id: linkId } }]);
  await (await visit(server, url)).api.call(logOpen, { body: { marker: null } });
  expect(await after(4)).toEqual([]);
});
