import { withText } from '@glassine/core/activity/comments';
import { getProfile } from '@glassine/core/api/contracts/accounts';
import * as activity from '@glassine/core/api/contracts/activity';
import { readOwnPicks } from '@glassine/core/api/contracts/clientActions';
import { readPreferences } from '@glassine/core/api/contracts/notifications';
import { getRequest } from '@glassine/core/api/contracts/requests';
import { listLinks, listLinkVisitors } from '@glassine/core/api/contracts/sharing';
import { loadBrand } from '@glassine/core/brand/brand';
import { brandSentLinks } from '@glassine/core/brand/brandLinks';
import { fromBase64 } from '@glassine/core/bytes';
import { DAY } from '@glassine/core/clock';
import { addItems } from '@glassine/core/galleries/addItems';
import { rearrangeGallery, restyleGallery } from '@glassine/core/galleries/editGallery';
import { loadContents } from '@glassine/core/galleries/loadGalleries';
import { publishWithLink } from '@glassine/core/galleries/publishGallery';
import { replacePhotos } from '@glassine/core/galleries/replacePhotos';
import { cameraNameOf, originalNameOf } from '@glassine/core/library/item';
import { renameItem } from '@glassine/core/library/renameItem';
import { adoptArrivals } from '@glassine/core/requests/adopt';
import { fetchLinkUrl, OPEN_TO_ANYONE } from '@glassine/core/sharing/linkSecrets';
import { loadHand } from '@glassine/core/signatures/countersign';
import { readDocument } from '@glassine/core/signatures/documents';
import { verifySignedPdf } from '@glassine/core/signatures/pdf/verifySignedPdf';
import { loadReason } from '@glassine/core/signatures/requests';
import { readSignedPdf } from '@glassine/core/signatures/settle';
import { loadTeam } from '@glassine/core/team/team';
import { restoreItems } from '@glassine/core/trash/trashItems';
import { bufferTransfer } from '@glassine/core/uploads/sending/transfer';
import { libraryTarget } from '@glassine/core/uploads/sending/workspaceTarget';
import { loadWorkspaces } from '@glassine/core/workspaces/loadWorkspaces';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { devReceipts } from '../standIns/receipts';
import { arriveAs } from '../testing/activity';
import { feedOf, unreadOf } from '../testing/activityShoot';
import { openWorkspace, pathsOnServer } from '../testing/library';
import { senderAt } from '../testing/brand';
import { primitives } from '../testing/primitives';
import { openDrop } from '../testing/requests';
import { rowsOf } from '../testing/rows';
import { visit } from '../testing/sharing';
import { addFiles, namesSeen, readBytes } from '../testing/sharingStudio';
import { settleAndRead, signAs } from '../testing/signatures';
import { removeMember } from '../testing/team';
import { outgoingFile, readBack } from '../testing/uploads';
import { keyedBy, startFrom } from './playback';
import {
  describeLibrary,
  readRecorded,
  RECORDING_DAY,
  releasesWith,
  signInWithPhrase,
} from './recording';

const PROOFS = 'Zoë & Sam';
const SHOWN = [
  'Highlights.webm',
  'Timeline.pdf',
  'IMG_1.jpg',
  'The kiss.jpg',
  'The rings.jpg',
  'IMG_4.jpg',
  'IMG_7.jpg',
];
const ANAS_CHOICE = ['IMG_1.jpg', 'Last dance.jpg', 'The kiss.jpg', 'The rings.jpg'];

// `fillStudio.ts` tells what happened in the studio.
describe.each(releasesWith('studio.json'))('the studio recorded in %s', (release) => {
  const recorded = readRecorded(release, 'studio.json');
  let server, owner, open;

  const idOf = (name) => recorded.items.find(({ record }) => record.name === name).id;
  const nameOf = (id) =>
    open.library.get(id)?.name ?? recorded.items.find((item) => item.id === id)?.record.name;
  const namesOf = (ids) => ids.map(nameOf).sort();
  const here = (url) => url.replace(new URL(url).origin, server.url);
  const urlOf = (link) => here(recorded.links[link].url);
  const signIn = (email) => signInWithPhrase(server, email, recorded.phrases[email]);
  const galleries = async () => keyedBy('title', await rowsOf(open, 'galleries'));
  const signatureRequests = async ({ account, workspace }) =>
    keyedBy('title', await rowsOf({ account, workspace }, 'signatures'));

  /** In the browser that they used then, which has passed the link's gates. */
  const comeBack = (link, name) =>
    arriveAs(server, urlOf(link), name, { browserToken: recorded.browserTokens[name] });

  async function inWords({ hearts, comments, selections }, { id, key }) {
    const { photoIds: swapped = {} } = (await loadContents(open, id)).arrangement;
    const fileOf = (photoId) =>
      Object.keys(swapped).find((file) => swapped[file] === photoId) ?? photoId;
    const texts = (rows) => Promise.all(rows.map((row) => withText(primitives, key, row)));
    return {
      hearts: namesOf(hearts.map(fileOf)),
      comments: (await texts(comments)).map((one) => [
        nameOf(fileOf(one.photoId)),
        one.text,
        one.repliedBy,
      ]),
      selections: (await texts(selections)).map(({ photoIds, text, reopenedAt }) => ({
        photos: namesOf(photoIds.map(fileOf)),
        text,
        locked: !reopenedAt,
      })),
    };
  }
  const ownPicks = async ({ api, gallery }) => inWords(await api.call(readOwnPicks), gallery);

  async function expectSameBytes(link, file, rendition) {
    const seen = Buffer.from(await readBytes(link, file, rendition));
    expect(seen).toEqual(await readBack(open, open.library.get(file.id), rendition));
  }

  const expectGenuine = async (pdf) =>
    expect(await verifySignedPdf(pdf, devReceipts.publicKeys)).toMatchObject({
      outcome: 'genuine',
    });

  async function openStudio(started) {
    server = started;
    owner = await signIn('mara@studio.example');
    open = await openWorkspace(owner, recorded.workspaceId);
  }

  describe('reads as it did', () => {
    startFrom(release, openStudio);

    test('every file and folder has its place, its record and its bytes', async () => {
      expect(await describeLibrary(open)).toMatchObject(recorded.items);
      expect(open.library.unreadable).toBe(0);
    });

    test('renamed photos keep their earlier names, in Recently Deleted too', () => {
      const deleted = keyedBy(
        'name',
        open.library.deleted().map(({ item }) => item),
      );
      const renamed = ['The rings.jpg', 'The kiss.jpg'].map((name) => open.library.get(idOf(name)));
      expect(Object.keys(deleted).sort()).toEqual(['Last dance.jpg', 'Lighting tests']);
      expect(
        [...renamed, deleted['Last dance.jpg']].map((one) => [
          originalNameOf(one),
          cameraNameOf(one),
        ]),
      ).toEqual([
        ['IMG_2.jpg', 'IMG_2.jpg'],
        ['IMG_3-Edit.jpg', 'IMG_3.jpg'],
        ['IMG_6-Edit.jpg', 'IMG_6.jpg'],
      ]);
    });

    test('the plan, the brand, the preferences and the other workspace', async () => {
      const { storageUsed } = recorded;
      expect(await owner.api.call(getProfile)).toMatchObject({
        displayName: 'Mara',
        plan: 'pro',
        storageUsed,
      });
      const { name, logo } = await loadBrand(owner);
      expect([name, logo.tone]).toEqual(['Northlight Studio', 'black']);
      expect(await sharp(logo.bytes).metadata()).toMatchObject({ format: 'png', width: 32 });
      expect((await owner.api.call(readPreferences)).mutedGalleryIds).toEqual([
        (await galleries())['For the venue'].id,
      ]);
      const { Personal } = keyedBy('name', await loadWorkspaces(owner));
      expect(await pathsOnServer({ account: owner, workspace: Personal })).toEqual(['IMG_10.jpg']);
    });

    test('a member sees their workspace and their own request, and a removed one nothing', async () => {
      expect(keyedBy('email', (await loadTeam(owner)).teammates)).toMatchObject({
        'jonas@studio.example': { status: 'member', access: { [recorded.workspaceId]: 'editor' } },
        'invited@studio.example': {
          status: 'invited',
          expired: false,
          access: { [recorded.workspaceId]: 'viewer' },
        },
      });
      const member = await signIn('jonas@studio.example');
      expect(await loadWorkspaces(member)).toMatchObject([{ id: recorded.workspaceId }]);
      const theirs = await openWorkspace(member, recorded.workspaceId);
      expect(await describeLibrary(theirs)).toMatchObject(recorded.items);
      expect(await rowsOf(theirs, 'galleries')).toHaveLength(3);
      expect(Object.keys(await signatureRequests(theirs))).toEqual(['Venue permit']);
      expect(await loadWorkspaces(await signIn('lena@studio.example'))).toEqual([]);
    });

    test('galleries keep their design and their sections', async () => {
      const all = await galleries();
      expect(all).toMatchObject({
        [PROOFS]: {
          dateline: 'Midsummer',
          note: 'Choose up to ten.',
          layout: 'cards',
          theme: 3,
          focalPoint: { x: 0.25, y: 0.75 },
          selectionMin: 2,
          selectionMax: 10,
          itemCount: SHOWN.length,
        },
        'For the venue': { itemCount: 2, publishedAt: expect.any(Number) },
        'Album draft': { itemCount: 1, publishedAt: null },
      });
      expect(nameOf(all[PROOFS].coverFileId)).toBe('The kiss.jpg');
      const { arrangement } = await loadContents(open, all[PROOFS].id);
      expect(arrangement.sections.map(({ name, fileIds }) => [name, fileIds.map(nameOf)])).toEqual([
        ['', ['Highlights.webm', 'Timeline.pdf']],
        ['Ceremony', ['IMG_1.jpg', 'The kiss.jpg', 'The rings.jpg']],
        ['Party', ['IMG_4.jpg', 'Last dance.jpg', 'IMG_7.jpg']],
      ]);
      expect(namesOf(arrangement.leftOutIds)).toEqual(['IMG_3.jpg', 'IMG_5.jpg', 'IMG_6.jpg']);
    });

    test('links keep their settings and visitors, and can be copied again', async () => {
      const { links } = await owner.api.call(listLinks, { params: { id: recorded.workspaceId } });
      const link = (name) => links.find(({ id }) => id === recorded.links[name].linkId);
      expect(links).toHaveLength(8);
      expect(['family', 'planners', 'guests', 'revoked'].map(link)).toMatchObject([
        {
          recipients: ['ana@example.com'],
          hasPasscode: true,
          allowDownload: true,
          lastOpenedBy: 'Ana',
          downloadCount: 1,
        },
        {
          recipients: ['ben@example.com', 'cleo@example.com'],
          hasPasscode: true,
          expiresAt: RECORDING_DAY + 30 * DAY,
        },
        { recipients: [], hasPasscode: false, allowDownload: false, revokedAt: null },
        { revokedAt: expect.any(Number), lastOpenedAt: null },
      ]);
      for (const name of ['family', 'planners', 'guests', 'venue', 'folder', 'file', 'list']) {
        const { id, firstTargetId } = link(name);
        expect(await fetchLinkUrl(owner, open.workspace, id, firstTargetId)).toBe(urlOf(name));
      }
      expect(
        await owner.api.call(listLinkVisitors, { params: { id: link('family').id } }),
      ).toMatchObject({
        visitors: [{ label: 'Ana', email: 'ana@example.com', openCount: 1, downloadCount: 1 }],
      });
    });

    test('every gate is still shut', async () => {
      const refusal = (link, gates) => visit(server, urlOf(link), gates).catch(({ code }) => code);
      expect(await refusal('family')).toBe('passcode_needed');
      expect(await refusal('family', { passcode: 'peonies' })).toBe('wrong_passcode');
      expect(await refusal('family', { passcode: 'confetti' })).toBe('email_needed');
      expect(await refusal('revoked')).toBe('link_revoked');

      const guest = await visit(server, urlOf('guests'));
      const photo = guest.listing.items.find(({ name }) => name === 'IMG_1.jpg');
      await expectSameBytes(guest, photo, 'preview');
      await expect(readBytes(guest, photo)).rejects.toMatchObject({ status: 403 });
    });

    test('a gate shows the brand once the owner’s device has connected', async () => {
      await brandSentLinks(owner, open.workspace);
      expect((await senderAt(server, urlOf('planners'))).brand.name).toBe('Northlight Studio');
    });

    test('a recipient who passes the gates gets the whole gallery', async () => {
      const link = await visit(server, urlOf('planners'), {
        passcode: 'peonies',
        email: 'cleo@example.com',
      });
      expect(link.gallery).toMatchObject({
        title: PROOFS,
        cover: { name: 'The kiss.jpg' },
        sections: [
          { name: '', count: 2 },
          { name: 'Ceremony', count: 3 },
          { name: 'Party', count: 2 },
        ],
      });
      expect(link.brand.name).toBe('Northlight Studio');
      expect(await link.brand.logo.load()).toEqual((await loadBrand(owner)).logo.bytes);
      expect(await namesSeen(link)).toEqual(SHOWN);
      for (const file of link.listing.items) {
        const pictures = file.name === 'Timeline.pdf' ? [] : ['preview', 'thumbnail'];
        for (const rendition of ['original', ...pictures])
          await expectSameBytes(link, file, rendition);
      }
    });

    test('links to a folder, a file and a list', async () => {
      const [folder, file, list] = await Promise.all(
        ['folder', 'file', 'list'].map((link) => visit(server, urlOf(link))),
      );
      expect(await namesSeen(folder)).toEqual([
        'Ceremony',
        'Party',
        'Highlights.webm',
        'Timeline.pdf',
      ]);
      expect((await namesSeen(folder, idOf('Party'))).sort()).toEqual([
        'Cake.jpg',
        'IMG_4.jpg',
        'IMG_5.jpg',
        'IMG_6.jpg',
        'IMG_7.jpg',
      ]);
      expect(await namesSeen(list)).toEqual(['IMG_1.jpg', 'IMG_7.jpg']);
      await expectSameBytes(file, file.listing.items[0]);
    });

    test('each client and the studio see the same hearts, comments and selections', async () => {
      // A heart is hidden while its photo is deleted or out of the gallery.
      const expected = [
        [
          'family',
          'Ana',
          {
            hearts: ['IMG_1.jpg', 'The kiss.jpg', 'The rings.jpg'],
            comments: [
              ['The kiss.jpg', 'A little warmer?', null],
              ['The kiss.jpg', 'Of course, by Friday.', 'Mara'],
            ],
            selections: [{ photos: ANAS_CHOICE, text: 'These are for the album.', locked: true }],
          },
        ],
        [
          'planners',
          'Ben',
          {
            hearts: ['Highlights.webm', 'IMG_1.jpg'],
            comments: [['IMG_4.jpg', '空をもっと暖かく', null]],
            selections: [
              { photos: ['Highlights.webm', 'IMG_1.jpg', 'IMG_5.jpg'], text: null, locked: false },
            ],
          },
        ],
        ['venue', 'Venue', { hearts: ['IMG_3.jpg'], comments: [], selections: [] }],
      ];
      for (const [link, name, picks] of expected) {
        const client = await comeBack(link, name);
        const params = { id: client.gallery.id, visitorId: client.visitor.id };
        const studios = await owner.api.call(activity.readClientPicks, { params });
        expect.soft(await ownPicks(client)).toEqual(picks);
        expect.soft(await inWords(studios, client.gallery)).toEqual(picks);
      }
      const params = { id: (await galleries())[PROOFS].id };
      const { clients } = await owner.api.call(activity.listGalleryClients, { params });
      expect(clients.map(({ label }) => label).sort()).toEqual(['Ana', 'Ben', 'Dara']);
    });

    test('activity keeps what was read, and what was resolved', async () => {
      const feed = await feedOf(owner);
      const lines = feed.map(({ actor, kind, count, unread, resolvedAt }) =>
        [actor, kind, count, unread && 'unread', resolvedAt && 'resolved']
          .filter(Boolean)
          .join(' '),
      );
      expect(lines.sort()).toEqual(
        [
          'Ana comment 1 resolved',
          'Ana filesReceived 1 unread',
          'Ana galleryOpened 1',
          'Ana heart 4',
          'Ana selection 4',
          'Ben comment 1 unread',
          'Ben filesReceived 1 unread',
          'Ben galleryOpened 1',
          'Ben heart 3 unread',
          'Ben selection 3 unread',
          'Dara galleryOpened 1',
          'Dara heart 1 unread',
          'Venue galleryOpened 1',
          'Venue heart 1 unread',
          'ana@example.com signatureViewed 1 unread',
          `${recorded.signatures.unchecked.emails[0]} signatureSigned 1 unread`,
          'model@example.com signatureSigned 1 unread',
          'rifugio@example.com signatureDeclined 1 unread',
          'zoe@example.com signatureSigned 1 unread',
        ].sort(),
      );
      expect(await unreadOf(owner)).toEqual(14);
      const comment = feed.find(({ actor, kind }) => actor === 'Ana' && kind === 'comment');
      expect(namesOf(comment.fileIds)).toEqual(['The kiss.jpg']);
    });

    test('signature requests, the signed PDF, the template and the saved signature', async () => {
      const requests = await signatureRequests(open);
      const declined = requests['Location agreement'];
      expect(await loadReason(owner, declined, declined.signers[0].reasonEnc)).toBe(
        'We close on the 14th. Could it say the 12th?',
      );
      expect(requests).toMatchObject({
        'Location agreement': {
          status: 'declined',
        },
        'Model release': { status: 'signed' },
        'Portrait agreement': { status: 'viewed' },
        'Print licence': { signedFileId: null, signers: [{ status: 'signed' }] },
        'Venue permit': { status: 'sent' },
        'Wedding contract': {
          signers: [
            { email: 'zoe@example.com', status: 'signed' },
            { email: 'sam@example.com', answeredAt: null },
          ],
        },
      });
      await expectGenuine(await readSignedPdf(owner, requests['Model release']));

      const [template] = await rowsOf(open, 'templates');
      expect(template.fields.map(({ kind }) => kind).sort()).toEqual([
        'checkbox',
        'date',
        'name',
        'signature',
        'signature',
      ]);
      expect(String(Buffer.from(await readDocument(owner, template.document)))).toMatch(/^%PDF/);
      expect(await loadHand(owner)).toMatchObject({ name: { text: 'Mara' } });
    });

    test('the file request lists what it received', async () => {
      const [request] = await rowsOf(open, 'requests');
      expect(request).toMatchObject({
        title: 'References',
        status: 'receiving',
        receivedCount: 2,
        folderId: idOf('From clients'),
      });
      const { files } = await owner.api.call(getRequest, { params: { id: request.id } });
      expect(files.map(({ sender }) => sender)).toEqual(['Ben', 'Ana']);
    });
  });

  describe('carries on', () => {
    startFrom(release, openStudio);

    test('a locked selection stays locked, and a reopened one can be sent and is pushed', async () => {
      const [ana, ben] = [await comeBack('family', 'Ana'), await comeBack('planners', 'Ben')];
      const photos = keyedBy('name', ben.listing.items);
      const chosen = ['IMG_1.jpg', 'The kiss.jpg'].map((name) => photos[name].photoId);
      expect(await ana.select(chosen)).toMatchObject([{ code: 'selection_locked' }]);
      expect(await ben.select(chosen)).toEqual([]);
      await server.jobsDone();
      expect(server.push.sent.at(-1).target).toMatchObject({ entryKind: 'selection' });
    });

    test('a restored photo returns to its section, and another swap takes its hearts along', async () => {
      const { id } = (await galleries())[PROOFS];
      await restoreItems(open, [idOf('Last dance.jpg')]);
      const [final] = await addFiles(open, ['IMG_3-Edit-2.jpg']);
      await replacePhotos(open, id, [{ oldFileId: idOf('The kiss.jpg'), newFileId: final.id }]);
      await renameItem(open, final.id, 'Final.jpg');
      await restyleGallery(open, id, { note: 'Retouched.' });
      expect(cameraNameOf(open.library.get(final.id))).toBe('IMG_3.jpg');

      const ana = await comeBack('family', 'Ana');
      const newcomer = await visit(server, (await publishWithLink(open, id, OPEN_TO_ANYONE)).url);
      for (const link of [ana, newcomer]) {
        expect((await namesSeen(link)).slice(3)).toEqual([
          'Final.jpg',
          'The rings.jpg',
          'IMG_4.jpg',
          'Last dance.jpg',
          'IMG_7.jpg',
        ]);
        expect(link.gallery).toMatchObject({
          dateline: 'Midsummer',
          cover: { name: 'Final.jpg' },
          sections: [{ name: '' }, { name: 'Ceremony', count: 3 }, { name: 'Party', count: 3 }],
        });
      }
      const photos = ['Final.jpg', 'IMG_1.jpg', 'Last dance.jpg', 'The rings.jpg'];
      const picks = await ownPicks(ana);
      expect(picks).toMatchObject({ hearts: photos, selections: [{ photos }] });
      expect(picks.comments.map(([name]) => name)).toEqual(['Final.jpg', 'Final.jpg']);
    });

    test('a photo that is put back in the gallery has its heart again', async () => {
      await rearrangeGallery(open, (await galleries())[PROOFS].id, (now, library) =>
        addItems(now, library, [library.get(idOf('IMG_5.jpg'))]),
      );
      expect((await ownPicks(await comeBack('planners', 'Ben'))).hearts).toContain('IMG_5.jpg');
    });

    test('unfinished signature requests end in PDFs that verify', async () => {
      const { halfSigned, viewed, unchecked } = recorded.signatures;
      await signAs(server, halfSigned, 'Sam Okafor', 1);
      await signAs(server, viewed, 'Ana Silva');
      for (const request of [halfSigned, viewed, unchecked])
        await expectGenuine(await settleAndRead(open, request));
    });

    test('a waiting drop is taken in, and the link takes more', async () => {
      const sender = await openDrop(server, urlOf('request'), 'Cleo');
      await sender.send([{ name: 'Later.txt', bytes: Buffer.from('later') }]);
      await adoptArrivals(open);
      expect(
        (await pathsOnServer(open)).filter((path) => path.startsWith('From clients/')),
      ).toEqual([
        'From clients/Adopted 11.jpg',
        'From clients/Flowers',
        'From clients/Flowers/Waiting 12.jpg',
        'From clients/Later.txt',
      ]);
      const waiting = (await open.sync())
        .descendants(null)
        .find(({ name }) => name === 'Waiting 12.jpg');
      const widths = ['original', 'preview', 'thumbnail'].map(
        async (rendition) =>
          (await sharp(await readBack(open, waiting, rendition)).metadata()).width,
      );
      expect(await Promise.all(widths)).toEqual([48, 48, 24]);
    });

    test('a stalled upload finishes without sending anything again', async () => {
      const { id, key } = recorded.uploads['Stalled.jpg'];
      const file = {
        ...outgoingFile('Stalled.jpg', 'original of Stalled.jpg'.length),
        id,
        key: fromBase64(key),
      };
      const target = libraryTarget(open, bufferTransfer);
      expect(await target.start(file)).toMatchObject({ uploadedParts: 1, pictures: ['thumbnail'] });
      await target.complete(file);
      const stored = (await open.sync()).get(id);
      for (const rendition of ['original', 'thumbnail'])
        expect(String(await readBack(open, stored, rendition))).toBe(`${rendition} of Stalled.jpg`);
    });

    test('removing the member rotates the key and ends their link', async () => {
      await removeMember(owner, await signIn('jonas@studio.example'));
      const { workspace } = await openWorkspace(owner, recorded.workspaceId);
      expect(workspace.keyring.keyVersion).toBe(3);
      await expect(visit(server, urlOf('venue'))).rejects.toMatchObject({ code: 'link_revoked' });
    });
  });
});
