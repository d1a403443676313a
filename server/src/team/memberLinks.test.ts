import { proveKey } from '@glassine/core/accounts/keys';
import { deleteAccount } from '@glassine/core/api/contracts/accounts';
import { changeLink, replaceLink } from '@glassine/core/api/contracts/sharing';
import { decideLinks, leaveStudio } from '@glassine/core/api/contracts/team';
import { DAY } from '@glassine/core/clock';
import { createFolder } from '@glassine/core/library/createFolder';
import { fetchLinkUrl } from '@glassine/core/sharing/linkSecrets';
import { settleOwedGrants } from '@glassine/core/sharing/owedGrants';
import { renewLink } from '@glassine/core/sharing/replaceLinks';
import { changeRole, removeTeammate } from '@glassine/core/team/manageTeam';
import { decisionOn, linksHeldBy, linksToReview } from '@glassine/core/team/memberLinks';
import { trashItems } from '@glassine/core/trash/trashItems';
import { afterAll, expect, test, vi } from 'vitest';
import { newEmail, signUp } from '../../../dev/testing/accounts';
import { newWorkspace, openWorkspace } from '../../../dev/testing/library';
import { openDrop, requestFiles } from '../../../dev/testing/requests';
import { startTestServer } from '../../../dev/testing/server';
import { publishGallery, shareItems, visit } from '../../../dev/testing/sharing';
import { addFiles, namesSeen, newStudio } from '../../../dev/testing/sharingStudio';
import {
  openAsSigner,
  requestOf,
  requestSignatures,
  settleAndRead,
  signAs,
} from '../../../dev/testing/signatures';
import {
  addMember,
  removeMember,
  replaceLinks,
  studioOf,
  teammateOf,
} from '../../../dev/testing/team';

const server = await startTestServer();
afterAll(() => server.close());

const REVOKED = { code: 'link_revoked' };

async function studioWithEditor() {
  const [open, jonas] = await Promise.all([newStudio(server), signUp(server)]);
  const { account: owner, workspace } = open;
  const folder = await createFolder(open, null, 'Shoot');
  const [file] = await addFiles(open, ['a.jpg'], folder.id);
  await addMember(owner, jonas, { [workspace.id]: 'editor' });
  const theirs = await openWorkspace(jonas, workspace.id);
  const teammate = await teammateOf(owner, jonas);
  return { open, owner, id: workspace.id, folder, file, jonas, theirs, teammate };
}

const setRecipients = ({ api }, { linkId }, recipients: string[]) =>
  api.call(changeLink, { params: { id: linkId }, body: { recipients } });
const idsOf = (links) => links.map(({ id, linkId }) => linkId ?? id).sort();
const seenBy = async ({ url }, email?: string) => namesSeen(await visit(server, url, { email }));

test('removal lists and replaces each working link that the member made, changed or copied', async () => {
  const { open, owner, file, jonas, theirs, teammate } = await studioWithEditor();
  const [client, second] = [newEmail(), newEmail()];
  const [doomed] = await addFiles(theirs, ['b.jpg']);
  const share = (by, settings = {}) => shareItems(by, [file.id], settings);
  const made = await publishGallery(theirs, { title: 'Proofs', itemIds: [file.id] });
  const addressed = await share(theirs, { recipients: [client] });
  const [copied, untouched] = [await share(open), await share(open)];
  await fetchLinkUrl(jonas, theirs.workspace, copied.linkId, file.id);
  const changed = await share(open, { recipients: [client] });
  await setRecipients(jonas, changed, []);
  const widened = await share(open, { recipients: [client] });
  await setRecipients(jonas, widened, [client, second]);
  const inherited = await renewLink(open, widened.linkId);
  const toDeleted = await shareItems(theirs, [doomed.id]);
  const expired = await share(theirs, { expiresAt: server.clock.now() + DAY });
  await trashItems(theirs, [doomed.id]);
  server.clock.advance(DAY);
  const listed = [made, addressed, copied, changed, inherited];

  const held = await linksHeldBy(owner, teammate);
  expect(idsOf(held)).toEqual(idsOf(listed));
  expect(held.find(({ id }) => id === inherited.linkId)).toMatchObject({
    recipients: [client, second],
    addedByThem: [second],
    isMadeByThem: false,
  });
  expect(await linksHeldBy(jonas, teammate)).toEqual([]);
  await removeMember(owner, jonas);

  for (const link of [...listed, toDeleted, expired])
    await expect(seenBy(link)).rejects.toMatchObject(REVOKED);
  expect(await seenBy(untouched)).toEqual(['a.jpg']);
  const fresh = (await Promise.all([replaceLinks(owner), replaceLinks(owner)])).flat();
  expect(fresh.map(({ title }) => title).sort()).toEqual(['Proofs', ...Array(4).fill('a.jpg')]);
  for (const { url, recipients } of fresh) {
    const link = await visit(server, url, { email: recipients[0] });
    const { rows } = await server.pool.query('select key_version from shares where id = $1', [
      link.shareId,
    ]);
    expect([await namesSeen(link), rows]).toEqual([['a.jpg'], [{ key_version: 2 }]]);
  }
  expect([await replaceLinks(owner), await linksToReview(owner)]).toEqual([[], []]);
});

test('the owner keeps some links and drops some addresses, and a link with nobody left ends', async () => {
  const { open, owner, folder, theirs, teammate } = await studioWithEditor();
  const [client, second] = [newEmail(), newEmail()];
  const shareTo = (...recipients) => shareItems(theirs, [folder.id], { recipients });
  const [kept, , emptied] = [
    await shareTo(client, second),
    await shareTo(client, second),
    await shareTo(second),
  ];
  const request = await requestFiles(theirs, 'Briefs');
  const earlier = await visit(server, kept.url, { email: second });

  const decisions = (await linksHeldBy(owner, teammate)).map((link) =>
    decisionOn(link, {
      keep: link.targetType === 'request' || idsOf([kept, emptied]).includes(link.id),
      dropped: [second],
    }),
  );
  await removeTeammate(owner, teammate, decisions);

  const { call } = owner.api;
  const calling = vi
    .spyOn(owner.api, 'call')
    .mockImplementation((route, input) =>
      route === replaceLink ? Promise.reject(new Error('Cut off')) : call(route, input),
    );
  await expect(replaceLinks(owner)).rejects.toThrow('Cut off');
  calling.mockRestore();
  const [fresh, ...others] = await replaceLinks(owner);
  expect([fresh.recipients, others]).toEqual([[client], []]);
  for (const link of [kept, fresh]) {
    expect(await seenBy(link, client)).toEqual(['a.jpg']);
    await expect(seenBy(link, second)).rejects.toMatchObject({ code: 'not_recipient' });
  }
  await expect(namesSeen(earlier)).rejects.toMatchObject({ code: 'email_needed' });
  await expect(seenBy(emptied)).rejects.toMatchObject(REVOKED);
  await expect(renewLink(open, emptied.linkId)).rejects.toMatchObject({ code: 'not_found' });
  await expect(openDrop(server, request.url, 'Maya')).resolves.toBeDefined();
});

const DEPARTURES = {
  leaving: async ({ jonas, owner }) =>
    jonas.api.call(leaveStudio, { params: { id: (await studioOf(jonas, owner)).id } }),
  'deleting the account': async ({ jonas }) =>
    jonas.api.call(deleteAccount, { body: await proveKey(jonas) }),
  'losing the workspace': ({ owner, teammate, id }) => changeRole(owner, teammate.person, id, null),
  'becoming a viewer': ({ owner, teammate, id }) =>
    changeRole(owner, teammate.person, id, 'viewer'),
};

test.each(Object.keys(DEPARTURES))(
  '%s stops their links, and none is replaced unseen',
  async (how) => {
    const studio = await studioWithEditor();
    const { open, owner, folder, theirs } = studio;
    const second = newEmail();
    const toSecond = await shareItems(theirs, [folder.id], { recipients: [second] });
    const toAnyone = await shareItems(theirs, [folder.id]);

    await DEPARTURES[how](studio);

    for (const link of [toSecond, toAnyone])
      await expect(seenBy(link)).rejects.toMatchObject(REVOKED);
    expect(await replaceLinks(owner)).toEqual([]);
    await expect(renewLink(open, toSecond.linkId)).rejects.toMatchObject({ code: 'needs_review' });
    await server.jobsDone();
    const isTold = server.mail.received.some(
      ({ to, subject }) => to === owner.email && subject.endsWith('has left your team'),
    );
    expect(isTold).toBe(['leaving', 'deleting the account'].includes(how));
    await addFiles(open, ['meanwhile.jpg'], folder.id);

    const stopped = await linksToReview(owner);
    expect(stopped.flatMap(({ addedByThem }) => addedByThem)).toEqual([second]);
    const decisions = stopped.map((link) =>
      decisionOn(link, { keep: link.id === toAnyone.linkId }),
    );
    await owner.api.call(decideLinks, { body: { decisions } });
    await settleOwedGrants(await openWorkspace(owner));

    expect(await seenBy(toAnyone)).toEqual(['a.jpg', 'meanwhile.jpg']);
    expect(await replaceLinks(owner)).toMatchObject([{ title: 'Shoot', recipients: [second] }]);
    await owner.api.call(decideLinks, {
      body: { decisions: decisions.map((one) => ({ ...one, keep: true })) },
    });
    await expect(seenBy(toSecond)).rejects.toMatchObject(REVOKED);
  },
);

test('what the member makes or widens while the owner is looking waits for a second look', async () => {
  const { owner, file, jonas, theirs, teammate } = await studioWithEditor();
  const client = newEmail();
  const share = () => shareItems(theirs, [file.id], { recipients: [client] });
  const [widened, opened] = [await share(), await share()];
  const decisions = (await linksHeldBy(owner, teammate)).map((link) =>
    decisionOn(link, { keep: link.id === opened.linkId }),
  );
  await setRecipients(jonas, widened, [client, newEmail()]);
  await setRecipients(jonas, opened, []);
  const late = await share();

  await removeTeammate(owner, teammate, decisions);

  expect(await replaceLinks(owner)).toEqual([]);
  expect(idsOf(await linksToReview(owner))).toEqual(idsOf([widened, opened, late]));
  await expect(seenBy(opened)).rejects.toMatchObject(REVOKED);
});

test('a change of role touches no other workspace, and a viewer’s kept link stays kept', async () => {
  const { owner, id, file, jonas, theirs, teammate } = await studioWithEditor();
  const other = await newWorkspace(owner, 'Other');
  const [elsewhere] = await addFiles(other, ['a.jpg']);
  await changeRole(owner, teammate.person, other.workspace.id, 'editor');
  const there = await shareItems(await openWorkspace(jonas, other.workspace.id), [elsewhere.id]);
  const here = await shareItems(theirs, [file.id]);

  const held = await linksHeldBy(owner, teammate, { workspaceId: id, staysViewer: true });
  await changeRole(owner, teammate.person, id, 'viewer', [decisionOn(held[0], { keep: true })]);
  await addMember(owner, await signUp(server), { [id]: 'editor' });

  expect(idsOf(held)).toEqual([here.linkId]);
  for (const link of [here, there]) expect(await seenBy(link)).toEqual(['a.jpg']);
});

test('their signers’ links are replaced too, unless kept, and no signature is lost', async () => {
  const { open, owner, theirs, teammate } = await studioWithEditor();
  const emails = [newEmail(), newEmail()];
  const replaced = await requestSignatures(theirs, { emails });
  const [kept, finished] = [await requestSignatures(theirs), await requestSignatures(theirs)];
  for (const sent of [replaced, finished]) await signAs(server, sent, 'Ana');
  const held = await linksHeldBy(owner, teammate);
  expect(held.flatMap(({ recipients }) => recipients).sort()).toEqual(
    [...emails, ...kept.emails].sort(),
  );

  const decisions = held.map((link) =>
    decisionOn(link, link.firstTargetId === kept.id ? { keep: true } : {}),
  );
  await removeTeammate(owner, teammate, decisions);
  for (const url of replaced.urls) await expect(visit(server, url)).rejects.toMatchObject(REVOKED);
  for (const sent of [kept, finished]) await openAsSigner(server, sent);

  const fresh = (await replaceLinks(owner)).sort((a, b) => a.signer.seat - b.signer.seat);
  const urls = fresh.map(({ url }) => url);
  expect(fresh.flatMap(({ recipients }) => recipients)).toEqual(emails);
  expect(await replaceLinks(owner)).toEqual([]);
  const studio = await openWorkspace(owner, open.workspace.id);
  const [, awaited] = (await requestOf(studio, replaced)).signers;
  expect(awaited.handedOverAt).toBeNull();
  expect(await fetchLinkUrl(owner, studio.workspace, awaited.linkId, replaced.id)).toBe(urls[1]);

  await signAs(server, { ...replaced, urls }, 'Ben', 1);
  expect((await settleAndRead(studio, replaced)).length).toBeGreaterThan(0);
});
