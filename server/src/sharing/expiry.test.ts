import { listActivity } from '@glassine/core/api/contracts/activity';
import { deleteGallery, putGalleryPublished } from '@glassine/core/api/contracts/galleries';
import { askForMoreTime } from '@glassine/core/api/contracts/linkSender';
import { closeRequest, patchRequest } from '@glassine/core/api/contracts/requests';
import { changeLink, revokeLink } from '@glassine/core/api/contracts/sharing';
import { setSignatureLanguage } from '@glassine/core/api/contracts/signatures';
import { nameVisitor, reportDownload } from '@glassine/core/api/contracts/visitors';
import { needsOfLateSigners } from '@glassine/core/clients/needs';
import { DAY } from '@glassine/core/clock';
import { openInvitation } from '@glassine/core/requests/drop';
import { setInstructions } from '@glassine/core/requests/fileRequest';
import { timeWantedSince } from '@glassine/core/requests/rules';
import { expiryWarning } from '@glassine/core/sharing/expiry';
import { afterAll, expect, test } from 'vitest';
import { signUp } from '../../../dev/testing/accounts';
import { addPushDevice } from '../../../dev/testing/activity';
import { senderAt } from '../../../dev/testing/brand';
import { openDrop, requestFiles } from '../../../dev/testing/requests';
import { startTestServer } from '../../../dev/testing/server';
import { publishGallery, shareItems, visit, visitorApi } from '../../../dev/testing/sharing';
import { addFiles, newStudio } from '../../../dev/testing/sharingStudio';
import {
  openAsSigner,
  requestOf,
  requestSignatures,
  signAs,
} from '../../../dev/testing/signatures';
import { addMember } from '../../../dev/testing/team';
import { expireSignatureRequests } from '../signatures/endRequest';
import { warnOfExpiry } from './expiry';

const server = await startTestServer();
afterAll(() => server.close());

const inDays = (days: number) => ({ expiresAt: server.clock.now() + days * DAY });

async function studio() {
  const open = await newStudio(server);
  const [file] = await addFiles(open, ['a.jpg']);
  await addPushDevice(open.account);
  const { api } = open.account;
  return {
    open,
    api,
    itemIds: [file.id],
    extend: (id, days) => api.call(changeLink, { params: { id }, body: inDays(days) }),
    async pushed() {
      await server.jobsDone();
      return server.push.sent.filter(({ target }) => target?.workspaceId === open.workspace.id);
    },
    async onHome() {
      const links = await open.rows.fetch('links');
      return links.flatMap((link) => expiryWarning(link, server.clock.now())?.reason ?? []);
    },
  };
}

async function afterDays(days: number) {
  server.clock.advance(days * DAY);
  await Promise.all([warnOfExpiry.run(server.ctx), warnOfExpiry.run(server.ctx)]);
}

test('the owner is warned once, a week before the end, and again before a later end', async () => {
  const { open, itemIds, extend, pushed, onHome } = await studio();
  const { linkId } = await shareItems(open, itemIds, inDays(10));
  await afterDays(2);
  expect([await pushed(), await onHome()]).toEqual([[], []]);

  await afterDays(1.5);
  await afterDays(1);
  expect(await pushed()).toMatchObject([
    { title: 'A link expires soon', target: { entryKind: 'linkEnding', subjectId: linkId } },
  ]);
  expect(await onHome()).toEqual(['endsSoon']);

  await extend(linkId, 9);
  await afterDays(1);
  expect([(await pushed()).length, await onHome()]).toEqual([1, []]);
  await afterDays(2);
  expect(await pushed()).toHaveLength(2);
});

test('no warning for a link that was downloaded through, revoked, paused or just made', async () => {
  const { open, api, itemIds, pushed } = await studio();
  const used = await shareItems(open, itemIds, inDays(8));
  const revoked = await shareItems(open, itemIds, inDays(8));
  const { gallery } = await publishGallery(open, { title: 'Paused', itemIds, link: inDays(8) });
  await (await visit(server, used.url)).api.call(reportDownload, { body: { fileCount: 1 } });
  await api.call(revokeLink, { params: { id: revoked.linkId } });
  await api.call(putGalleryPublished, { params: { id: gallery.id }, body: { published: false } });
  await afterDays(3);
  await shareItems(open, itemIds, inDays(3));
  await afterDays(0.5);
  expect(await pushed()).toEqual([]);
});

test('asking for more time tells the owner once for each expiry, and no viewer', async () => {
  const { open, api, itemIds, extend, pushed, onHome } = await studio();
  const viewer = await signUp(server);
  await addMember(open.account, viewer, { [open.workspace.id]: 'viewer' });
  await addPushDevice(viewer);
  const made = await publishGallery(open, { title: 'Wedding', itemIds, link: inDays(1) });
  const amara = (await visit(server, made.url)).api;
  await amara.call(nameVisitor, { body: { label: 'Amara' } });
  const moreTime = async () => (await senderAt(server, made.url)).moreTime;

  await amara.call(askForMoreTime);
  expect([await moreTime(), await pushed()]).toEqual([null, []]);

  server.clock.advance(2 * DAY);
  expect(await moreTime()).toBe('offered');
  await Promise.all([amara.call(askForMoreTime), amara.call(askForMoreTime)]);
  await visitorApi(server, made.url).call(askForMoreTime);
  expect(await pushed()).toMatchObject([
    { body: 'Amara asked for more time with a link that has expired' },
  ]);
  expect([await moreTime(), await onHome()]).toEqual(['asked', ['moreTimeAsked']]);

  await extend(made.linkId, 8);
  expect([await moreTime(), await onHome()]).toEqual([null, []]);
  server.clock.advance(9 * DAY);
  await amara.call(askForMoreTime);
  expect(await pushed()).toHaveLength(2);

  await api.call(deleteGallery, { params: { id: made.gallery.id } });
  expect(await moreTime()).toBeNull();
  expect((await api.call(listActivity, { query: {} })).entries).toEqual([]);
});

test('a file request past its date can be asked for and extended, but not a closed one', async () => {
  const { open, api, pushed } = await studio();
  const { id, url } = await requestFiles(open, 'Logos', inDays(1));
  const maya = await openDrop(server, url, 'Maya');
  const change = (body) => api.call(patchRequest, { params: { id }, body });
  const moreTime = async () => (await senderAt(server, url)).moreTime;
  const isWanted = async () => timeWantedSince((await open.rows.fetch('requests'))[0]) !== null;
  expect(await moreTime()).toBeNull();

  server.clock.advance(2 * DAY);
  expect(await moreTime()).toBe('offered');
  await Promise.all([maya.link.api.call(askForMoreTime), maya.link.api.call(askForMoreTime)]);
  expect(await pushed()).toMatchObject([
    { body: 'Maya asked for more time to send you files', target: { subjectId: id } },
  ]);
  expect([await moreTime(), await isWanted()]).toEqual(['asked', true]);

  await expect(change(inDays(-1))).rejects.toThrow('hasn’t passed');
  await change(inDays(1));
  expect([await moreTime(), await isWanted()]).toEqual([null, false]);
  await openDrop(server, url, 'Maya');

  await api.call(closeRequest, { params: { id } });
  server.clock.advance(2 * DAY);
  await maya.link.api.call(askForMoreTime);
  expect([await moreTime(), (await pushed()).length]).toEqual([null, 1]);
  await expect(change(inDays(1))).rejects.toThrow('This request is closed.');
});

test('only a proved signer learns that a contract expired unsigned, and asks once', async () => {
  const { open, pushed } = await studio();
  const [unsigned, signed] = [await requestSignatures(open), await requestSignatures(open)];
  await signAs(server, signed, 'Ana');
  server.clock.advance(31 * DAY);
  await expireSignatureRequests.run(server.ctx);

  expect((await senderAt(server, unsigned.urls[0])).moreTime).toBeNull();
  await expect(visitorApi(server, unsigned.urls[0]).call(askForMoreTime)).rejects.toMatchObject({
    code: 'signer_needed',
  });
  for (const request of [unsigned, signed]) {
    const { link, progress } = await openAsSigner(server, request);
    expect(progress.hasAskedForTime).toBe(false);
    await Promise.all([link.api.call(askForMoreTime), link.api.call(askForMoreTime)]);
  }
  expect((await pushed()).filter(({ title }) => title === 'More time wanted')).toMatchObject([
    { target: { entryKind: 'timeToSignAsked', subjectId: unsigned.id } },
  ]);
  expect((await openAsSigner(server, unsigned)).progress.hasAskedForTime).toBe(true);

  const onHome = async () =>
    (await open.rows.fetch('signatures')).flatMap((one, _, all) => needsOfLateSigners(one, all));
  expect(await onHome()).toMatchObject([{ email: unsigned.emails[0] }]);
  await requestSignatures(open, { emails: unsigned.emails });
  expect(await onHome()).toEqual([]);
});

test('a request’s language can be changed after it is sent, and its date stays', async () => {
  const { open, api } = await studio();
  const closing = inDays(5);
  const files = await requestFiles(open, 'Logos', closing);
  const contract = await requestSignatures(open, { emails: ['a@a.example', 'b@b.example'] });
  for (const language of ['de', null] as const) {
    await api.call(patchRequest, { params: { id: files.id }, body: { language } });
    await api.call(setSignatureLanguage, { params: { id: contract.id }, body: { language } });
    expect(await open.rows.fetch('requests')).toMatchObject([{ language, ...closing }]);
    expect((await requestOf(open, contract)).signers).toMatchObject([{ language }, { language }]);
  }
});

test('new instructions reach the client’s page, and the request keeps its keys', async () => {
  const { open } = await studio();
  const { id, url } = await requestFiles(open, 'Logos', { instructions: 'As PNG' });
  const [before] = await open.rows.fetch('requests');
  const instructions = 'As <SVG>,\nbitte schön';
  await setInstructions(open, id, instructions);
  expect(await open.rows.fetch('requests')).toEqual([{ ...before, instructions }]);
  const invitation = await openInvitation(await visit(server, url));
  expect(invitation).toMatchObject({ title: 'Logos', instructions });
});
