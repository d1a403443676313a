import { getProfile } from '@glassine/core/api/contracts/accounts';
import * as activity from '@glassine/core/api/contracts/activity';
import { readPreferences } from '@glassine/core/api/contracts/notifications';
import { getRequest } from '@glassine/core/api/contracts/requests';
import { listLinks, listLinkVisitors } from '@glassine/core/api/contracts/sharing';
import { loadBrand } from '@glassine/core/brand/brand';
import { brandSentLinks } from '@glassine/core/brand/brandLinks';
import { DAY } from '@glassine/core/clock';
import { loadContents } from '@glassine/core/galleries/loadGalleries';
import { cameraNameOf, originalNameOf } from '@glassine/core/library/item';
import { fetchLinkUrl } from '@glassine/core/sharing/linkSecrets';
import { loadHand } from '@glassine/core/signatures/countersign';
import { readDocument } from '@glassine/core/signatures/documents';
import { loadReason } from '@glassine/core/signatures/requests';
import { readSignedPdf } from '@glassine/core/signatures/settle';
import { loadTeam } from '@glassine/core/team/team';
import { loadWorkspaces } from '@glassine/core/workspaces/loadWorkspaces';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { feedOf, unreadOf } from '../testing/activityShoot';
import { openWorkspace, pathsOnServer } from '../testing/library';
import { senderAt } from '../testing/brand';
import { rowsOf } from '../testing/rows';
import { visit } from '../testing/sharing';
import { namesSeen, readBytes } from '../testing/sharingStudio';
import { readBack } from '../testing/uploads';
import { expectGenuine, FullStudio, PROOFS } from './fullStudio';
import { keyedBy } from './playback';
import { describeLibrary, RECORDING_DAY, releasesWith } from './recording';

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

const signatureRequests = async ({ account, workspace }) =>
  keyedBy('title', await rowsOf({ account, workspace }, 'signatures'));

describe.each(releasesWith('studio.json'))(
  'the studio recorded in %s reads as it did',
  (release) => {
    const studio = new FullStudio(release);
    const {
      recorded,
      idOf,
      nameOf,
      namesOf,
      urlOf,
      signIn,
      galleries,
      comeBack,
      inWords,
      ownPicks,
    } = studio;

    async function expectSameBytes(link, file, rendition) {
      const seen = Buffer.from(await readBytes(link, file, rendition));
      expect(seen).toEqual(
        await readBack(studio.open, studio.open.library.get(file.id), rendition),
      );
    }

    test('every file and folder has its place, its record and its bytes', async () => {
      expect(await describeLibrary(studio.open)).toMatchObject(recorded.items);
      expect(studio.open.library.unreadable).toBe(0);
    });

    test('renamed photos keep their earlier names, in Recently Deleted too', () => {
      const deleted = keyedBy(
        'name',
        studio.open.library.deleted().map(({ item }) => item),
      );
      const renamed = ['The rings.jpg', 'The kiss.jpg'].map((name) =>
        studio.open.library.get(idOf(name)),
      );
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
      expect(await studio.owner.api.call(getProfile)).toMatchObject({
        displayName: 'Mara',
        plan: 'pro',
        storageUsed,
      });
      const { name, logo } = await loadBrand(studio.owner);
      expect([name, logo.tone]).toEqual(['Northlight Studio', 'black']);
      expect(await sharp(logo.bytes).metadata()).toMatchObject({ format: 'png', width: 32 });
      expect((await studio.owner.api.call(readPreferences)).mutedGalleryIds).toEqual([
        (await galleries())['For the venue'].id,
      ]);
      const { Personal } = keyedBy('name', await loadWorkspaces(studio.owner));
      expect(await pathsOnServer({ account: studio.owner, workspace: Personal })).toEqual([
        'IMG_10.jpg',
      ]);
    });

    test('a member sees their workspace and their own request, and a removed one nothing', async () => {
      expect(keyedBy('email', (await loadTeam(studio.owner)).teammates)).toMatchObject({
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
      const { arrangement } = await loadContents(studio.open, all[PROOFS].id);
      expect(arrangement.sections.map(({ name, fileIds }) => [name, fileIds.map(nameOf)])).toEqual([
        ['', ['Highlights.webm', 'Timeline.pdf']],
        ['Ceremony', ['IMG_1.jpg', 'The kiss.jpg', 'The rings.jpg']],
        ['Party', ['IMG_4.jpg', 'Last dance.jpg', 'IMG_7.jpg']],
      ]);
      expect(namesOf(arrangement.leftOutIds)).toEqual(['IMG_3.jpg', 'IMG_5.jpg', 'IMG_6.jpg']);
    });

    test('links keep their settings and visitors, and can be copied again', async () => {
      const { links } = await studio.owner.api.call(listLinks, {
        params: { id: recorded.workspaceId },
      });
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
        expect(await fetchLinkUrl(studio.owner, studio.open.workspace, id, firstTargetId)).toBe(
          urlOf(name),
        );
      }
      expect(
        await studio.owner.api.call(listLinkVisitors, { params: { id: link('family').id } }),
      ).toMatchObject({
        visitors: [{ label: 'Ana', email: 'ana@example.com', openCount: 1, downloadCount: 1 }],
      });
    });

    test('every gate is still shut', async () => {
      const refusal = (link, gates) =>
        visit(studio.server, urlOf(link), gates).catch(({ code }) => code);
      expect(await refusal('family')).toBe('passcode_needed');
      expect(await refusal('family', { passcode: 'peonies' })).toBe('wrong_passcode');
      expect(await refusal('family', { passcode: 'confetti' })).toBe('email_needed');
      expect(await refusal('revoked')).toBe('link_revoked');

      const guest = await visit(studio.server, urlOf('guests'));
      const photo = guest.listing.items.find(({ name }) => name === 'IMG_1.jpg');
      await expectSameBytes(guest, photo, 'preview');
      await expect(readBytes(guest, photo)).rejects.toMatchObject({ status: 403 });
    });

    test('a gate shows the brand once the owner’s device has connected', async () => {
      await brandSentLinks(studio.owner, studio.open.workspace);
      expect((await senderAt(studio.server, urlOf('planners'))).brand.name).toBe(
        'Northlight Studio',
      );
    });

    test('a recipient who passes the gates gets the whole gallery', async () => {
      const link = await visit(studio.server, urlOf('planners'), {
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
      expect(await link.brand.logo.load()).toEqual((await loadBrand(studio.owner)).logo.bytes);
      expect(await namesSeen(link)).toEqual(SHOWN);
      for (const file of link.listing.items) {
        const pictures = file.name === 'Timeline.pdf' ? [] : ['preview', 'thumbnail'];
        for (const rendition of ['original', ...pictures])
          await expectSameBytes(link, file, rendition);
      }
    });

    test('links to a folder, a file and a list', async () => {
      const [folder, file, list] = await Promise.all(
        ['folder', 'file', 'list'].map((link) => visit(studio.server, urlOf(link))),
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
        const studios = await studio.owner.api.call(activity.readClientPicks, { params });
        expect.soft(await ownPicks(client)).toEqual(picks);
        expect.soft(await inWords(studios, client.gallery)).toEqual(picks);
      }
      const params = { id: (await galleries())[PROOFS].id };
      const { clients } = await studio.owner.api.call(activity.listGalleryClients, { params });
      expect(clients.map(({ label }) => label).sort()).toEqual(['Ana', 'Ben', 'Dara']);
    });

    test('activity keeps what was read, and what was resolved', async () => {
      const feed = await feedOf(studio.owner);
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
      expect(await unreadOf(studio.owner)).toEqual(14);
      const comment = feed.find(({ actor, kind }) => actor === 'Ana' && kind === 'comment');
      expect(namesOf(comment.fileIds)).toEqual(['The kiss.jpg']);
    });

    test('signature requests, the signed PDF, the template and the saved signature', async () => {
      const requests = await signatureRequests(studio.open);
      const declined = requests['Location agreement'];
      expect(await loadReason(studio.owner, declined, declined.signers[0].reasonEnc)).toBe(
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
      await expectGenuine(await readSignedPdf(studio.owner, requests['Model release']));

      const [template] = await rowsOf(studio.open, 'templates');
      expect(template.fields.map(({ kind }) => kind).sort()).toEqual([
        'checkbox',
        'date',
        'name',
        'signature',
        'signature',
      ]);
      expect(String(Buffer.from(await readDocument(studio.owner, template.document)))).toMatch(
        /^%PDF/,
      );
      expect(await loadHand(studio.owner)).toMatchObject({ name: { text: 'Mara' } });
    });

    test('the file request lists what it received', async () => {
      const [request] = await rowsOf(studio.open, 'requests');
      expect(request).toMatchObject({
        title: 'References',
        status: 'receiving',
        receivedCount: 2,
        folderId: idOf('From clients'),
      });
      const { files } = await studio.owner.api.call(getRequest, { params: { id: request.id } });
      expect(files.map(({ sender }) => sender)).toEqual(['Ben', 'Ana']);
    });
  },
);
