import { openVault } from '@glassine/core/accounts/vault';
import { withText } from '@glassine/core/activity/comments';
import { loadReplyDrafts } from '@glassine/core/activity/savedReplyDrafts';
import { getProfile } from '@glassine/core/api/contracts/accounts';
import { listHidden } from '@glassine/core/api/contracts/audiences';
import { readOwnPicks } from '@glassine/core/api/contracts/clientActions';
import { listArrivals } from '@glassine/core/api/contracts/requests';
import { getPause, listPlacings } from '@glassine/core/api/contracts/restoring';
import * as review from '@glassine/core/api/contracts/reviewVisits';
import { loadBrand } from '@glassine/core/brand/brand';
import { HOUR, MINUTE } from '@glassine/core/clock';
import { currentRendition } from '@glassine/core/crypto/renditions';
import { Exporter } from '@glassine/core/exporting/exporter';
import { loadContents } from '@glassine/core/galleries/loadGalleries';
import { KeptShoots } from '@glassine/core/kept/keptShoots';
import { loadPresets } from '@glassine/core/presets/presets';
import { openInvitation } from '@glassine/core/requests/drop';
import { resume } from '@glassine/core/restoring/pause';
import { openReleaseStore } from '@glassine/core/signatures/inPerson/releaseStore';
import { loadRun, openCopyIds } from '@glassine/core/signatures/inPerson/run';
import { uploadRelease } from '@glassine/core/signatures/inPerson/uploadRelease';
import { verifySignedPdf } from '@glassine/core/signatures/pdf/verifySignedPdf';
import { loadDraft } from '@glassine/core/signatures/savedDrafts';
import { TiedFolders } from '@glassine/core/uploads/folders/tiedFolders';
import { queueForGallery } from '@glassine/core/uploads/galleries/queueForGallery';
import { openGuestLink } from '@glassine/core/visitors/guestLink';
import { loadWatermark } from '@glassine/core/watermarks/watermark';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { memoryStore } from '../standIns/memoryDevice';
import { devReceipts } from '../standIns/receipts';
import { senderAt } from '../testing/brand';
import { arriveToChoose } from '../testing/choosing';
import { startDevice, strictFolder } from '../testing/exporting';
import { signInPerson, verdictsOf } from '../testing/inPerson';
import { openWorkspace } from '../testing/library';
import { afterRestore } from '../testing/restoring';
import { arriveToReview } from '../testing/review';
import { rowsOf } from '../testing/rows';
import { visit } from '../testing/sharing';
import { namesSeen, readBytes, readText } from '../testing/sharingStudio';
import { settleAndRead, signAs } from '../testing/signatures';
import { readPages } from '../testing/signaturesText';
import { readBack } from '../testing/uploads';
import { createManualClock } from '../testing/uploadsClock';
import { galleryDevice, photoAt } from '../testing/uploadsGallery';
import { keyedBy, startFrom } from './playback';
import {
  decodeStore,
  describeLibrary,
  readRecorded,
  releasesWith,
  signInWithPhrase,
} from './recording';

// `fillSecondStudio.ts` and `fillPhone.ts` tell what happened.
describe.each(releasesWith('secondStudio.json'))('the second studio recorded in %s', (release) => {
  const recorded = readRecorded(release, 'secondStudio.json');
  let server, owner, open;

  const idOf = (name) => recorded.items.find(({ record }) => record.name === name).id;
  const urlOf = (link) => recorded.links[link].url.replace(/^http:..[^/]+/, server.url);
  const signIn = (email) => signInWithPhrase(server, email, recorded.phrases[email]);
  const galleries = async () => keyedBy('title', await rowsOf(open, 'galleries'));
  const comeBack = (arrive, link, name) =>
    arrive(server, urlOf(link), name, { browserToken: recorded.browserTokens[name] });

  async function openStudio(started) {
    server = started;
    owner = await signIn('iris@studio.example');
    open = await openWorkspace(owner, recorded.workspaceId);
  }

  describe('reads as it did', () => {
    startFrom(release, openStudio);

    test('every file has both its records, and every picture its bytes', async () => {
      expect(await describeLibrary(open)).toMatchObject(recorded.items);
      expect(open.library.unreadable).toBe(0);
      expect((await owner.api.call(getProfile)).storageUsed).toBe(recorded.storageUsed);
      const cover = open.library.get(idOf('IMG_1.jpg'));
      expect(cover).toMatchObject({
        record: { credits: { creator: 'Iris Fern', copyright: '© Fern Studio' } },
        studio: {
          camera: { serial: '0421' },
          marks: { stars: 4, keywords: ['veil'] },
          exportedFrom: { name: '5O0A0412.CR3', isFormer: true },
        },
      });
      expect(Object.keys(cover.pictures).sort().join(' ')).toBe(
        'cover marked-cover marked-preview marked-thumbnail preview thumbnail',
      );
    });

    test('the brand’s contacts, and for an editor too the watermark and the presets', async () => {
      expect((await loadBrand(owner)).contact.email).toBe('hello@fern.example');
      const editor = await openWorkspace(await signIn('omar@studio.example'), recorded.workspaceId);
      for (const member of [open, editor]) {
        expect((await loadWatermark(member)).mark).toMatchObject({ text: '© Fern', opacity: 0.6 });
        expect(await loadPresets(member)).toMatchObject({
          gallery: { theme: 2, layout: 'cards', note: 'Take your time.' },
          link: { rights: { audience: 'proofs', watermark: true }, lifetimeDays: 90 },
          wordings: [{ kind: 'gallery', language: 'de', body: 'Hallo {name}' }],
        });
      }
    });

    test('the couple’s link has its language, its cut cover and the guests’ link', async () => {
      const couple = await visit(server, urlOf('couple'));
      expect(await namesSeen(couple)).toEqual(['IMG_1.jpg', 'IMG_2.jpg', 'IMG_3.jpg']);
      expect(couple.gallery).toMatchObject({ cover: { name: 'IMG_1.jpg' }, hasCoverCut: true });
      expect((await openGuestLink(couple)).url).toBe(urlOf('tables'));
      expect(keyedBy('name', await rowsOf(open, 'links'))).toMatchObject({
        'Elin and Theo': { language: 'de', rights: { audience: 'client', hiding: true } },
        'Table cards': { rights: { audience: 'guests', downloads: 'web' } },
      });
      const { arrangement, gallery } = await loadContents(open, couple.gallery.id);
      expect(gallery.outline.map(({ name }) => name)).toEqual(['Morning', 'Evening']);
      expect(arrangement.clockShifts).toEqual({ video: HOUR });
    });

    test('guests see one section, less what was hidden, and keep their hearts', async () => {
      const aunt = await comeBack(arriveToChoose, 'tables', 'Aunt May');
      expect(aunt.gallery.sections.map(({ name }) => name)).toEqual(['Evening']);
      expect(await namesSeen(aunt)).toEqual(['IMG_2.jpg']);
      expect((await aunt.api.call(readOwnPicks)).hearts).toEqual([idOf('IMG_2.jpg')]);
      expect(await owner.api.call(listHidden, { params: aunt.gallery })).toMatchObject({
        items: [{ id: idOf('IMG_3.jpg'), hiddenBy: 'Elin', isStudio: false }],
      });
    });

    test('proofs are served marked pictures, and no clean one', async () => {
      const proofs = await visit(server, urlOf('proofs'));
      const file = open.library.get(idOf('IMG_1.jpg'));
      const marked = currentRendition(file, 'marked-preview');
      expect(await namesSeen(proofs)).toHaveLength(3);
      expect(Buffer.from(await readBytes(proofs, file, marked))).toEqual(
        await readBack(open, file, marked),
      );
      await expect(readBytes(proofs, file, 'preview')).rejects.toMatchObject({ status: 404 });
    });

    test('a list that was chosen together, and one of a client’s own', async () => {
      const elin = await comeBack(arriveToChoose, 'couple', 'Elin');
      const theo = await comeBack(arriveToChoose, 'couple', 'Theo');
      const { lists, sendings } = await theo.lists();
      expect(lists).toMatchObject([
        { name: 'Album', isTogether: true, selectionMax: 2, dueOn: '2025-08-01' },
        { name: 'Prints', isTogether: false },
      ]);
      expect(sendings).toMatchObject([{ listId: lists[0].id }]);
      expect((await withText(theo.cipher, theo.gallery.key, sendings[0])).text).toBe(
        'We agree at last.',
      );
      expect(
        await Promise.all([theo.holds(lists[0]), theo.holds(lists[1]), elin.holds(lists[1])]),
      ).toEqual([[idOf('IMG_1.jpg'), idOf('IMG_2.jpg')], [idOf('IMG_3.jpg')], []]);
    });

    test('a review keeps its pins’ numbers, its versions and its approval', async () => {
      const marta = await comeBack(arriveToReview, 'review', 'Marta');
      const [photoId, versionId] = ['IMG_2.jpg', 'IMG_2-Edit.jpg'].map(idOf);
      expect(await marta.thread()).toMatchObject([
        { text: 'Take out the exit sign.', mark: [[8200, 1500]], pin: 3, versionId: photoId },
        { text: 'Warmer', editedAt: expect.any(Number) },
        { text: 'By Friday.', repliedBy: 'Iris' },
      ]);
      expect((await marta.api.call(readOwnPicks)).deletedPins).toMatchObject([{ photoId, pin: 4 }]);
      expect(
        await marta.api.call(review.listSharedVersions, { params: { photoId } }),
      ).toMatchObject({
        versions: [
          { id: photoId, number: 1 },
          { id: versionId, number: 2 },
        ],
      });
      expect(await marta.api.call(review.listSharedVerdicts)).toMatchObject({
        verdicts: [{ photoId, versionId, verdict: 'approval' }],
      });
    });

    test('a client is not mailed again about a version', () => {
      expect(server.mail.received.map(({ to }) => to)).not.toContain('marta@example.com');
    });

    test('clients’ pages, the archive and what was dismissed', async () => {
      const { 'The big day': wedding, 'Last year': old } = await galleries();
      expect(keyedBy('name', await rowsOf(open, 'clients'))).toMatchObject({
        'Elin & Theo': {
          people: [{ name: 'Elin Sandberg', email: 'elin@example.com', phone: '+44 7700 900118' }],
          shootDate: '2025-06-21',
          notes: 'Linen album',
          filedIds: [wedding.id],
        },
        'The Bergs': { archivedAt: expect.any(Number), archivedWithIds: [old.id] },
      });
      expect(old).toMatchObject({ archivedAt: expect.any(Number), isPaused: true });
      expect(await rowsOf(open, 'dismissals')).toMatchObject([{ id: old.id }]);
    });

    test('ended links still show the brand, and one has been asked for more time', async () => {
      const brand = { name: 'Fern Studio' };
      expect(await senderAt(server, urlOf('deleted'))).toMatchObject({ brand });
      expect(await senderAt(server, urlOf('expired'))).toMatchObject({ brand, moreTime: 'asked' });
    });

    test('a file request has its instructions, a held file and one that would not open', async () => {
      expect(await openInvitation(await visit(server, urlOf('request')))).toMatchObject({
        title: 'Snapshots',
        instructions: 'JPEGs, please.',
      });
      expect(open.library.get(idOf('Held 6.jpg')).isHeld).toBe(true);
      const unreadable = { params: { id: recorded.workspaceId }, query: { which: 'unreadable' } };
      expect((await owner.api.call(listArrivals, unreadable)).files).toHaveLength(1);
    });

    test('a release signed in person verifies, and a template keeps its roles and order', async () => {
      expect(await verdictsOf(open)).toContain('Greta Moser for Emil Moser: genuine');
      expect(keyedBy('title', await rowsOf(open, 'signatures'))).toMatchObject({
        'On-set release': { attachedTo: idOf('Elin and Theo') },
      });
      expect(keyedBy('name', await rowsOf(open, 'templates'))).toMatchObject({
        'Wedding booking': { roles: ['Bride', 'Groom'], inOrder: true },
      });
    });
  });

  describe('carries on, with its phone', () => {
    const held = (store) => decodeStore(readRecorded(release, 'phone.json')[store]);
    let phone;
    startFrom(release, openStudio);
    beforeAll(async () => {
      phone = startDevice(owner, openVault(owner, memoryStore(held('storage'))));
      await phone.hub.refresh();
    });

    test('its journal hides and deletes again what an older backup shows', async () => {
      await server.pool.query(`delete from hidden_items; delete from journal;
        update files set deleted_at = null, deleted_with_id = null`);
      expect(await namesSeen(await visit(server, urlOf('tables')))).toHaveLength(3);
      await afterRestore(server);
      const { restoredAt } = await owner.api.call(getPause);
      await resume(phone, { restoredAt, exceptIds: [] });
      expect(await namesSeen(await visit(server, urlOf('tables')))).toEqual(['IMG_2.jpg']);
      const ofWorkspace = { params: { id: recorded.workspaceId }, query: {} };
      const { placings } = await owner.api.call(listPlacings, ofWorkspace);
      expect(placings.filter(({ to }) => to === 'version')).toMatchObject([
        { photos: [{ id: idOf('IMG_2.jpg'), fileId: idOf('IMG_2-Edit.jpg') }] },
      ]);
      open = await openWorkspace(owner, recorded.workspaceId);
    });

    test('the second signer finishes a contract that the sender filled in', async () => {
      const { booking } = recorded.signatures;
      await signAs(server, booking, 'Theo Lind', 1);
      const pdf = await settleAndRead(open, booking);
      expect((await verifySignedPdf(pdf, devReceipts.publicKeys)).outcome).toBe('genuine');
      expect(JSON.stringify(await readPages(pdf))).toContain('Villa Serena, Lake Como');
    });

    test('a waiting release goes up, and its run takes another signer', async () => {
      const releases = openReleaseStore(owner, memoryStore(held('releases')));
      const [id] = await releases.ids();
      expect(await openCopyIds(phone.vault)).toEqual([id]);
      await releases.upload(id, (waiting) => uploadRelease(owner, open.workspace, waiting));
      await settleAndRead(open, { id });
      await signInPerson(open, await loadRun(phone.vault), { name: 'Noor Haddad' });
      expect(await verdictsOf(open)).toEqual(
        expect.arrayContaining(['Luca Ferrante: genuine', 'Noor Haddad: genuine']),
      );
    });

    test('a half-written reply and a half-written request are whole', async () => {
      const replies = new Map();
      await loadReplyDrafts(phone.vault, replies);
      expect(replies.get('thread').text).toBe('Half a rep');
      const { values, document } = await loadDraft(phone.vault, recorded);
      expect(values).toMatchObject({ title: 'Press licence', signers: [{ email: 'press@exam' }] });
      expect(String(Buffer.from(document.bytes))).toMatch(/^%PDF/);
    });

    test('a kept shoot opens from the device', async () => {
      const kept = new KeptShoots({ ...phone, store: memoryStore(held('kept')) });
      await kept.load();
      expect(kept.list).toMatchObject([{ name: 'Evening', files: 2, isWhole: true }]);
      const file = open.library.get(idOf('IMG_2.jpg'));
      for (const rendition of ['original', 'preview', 'thumbnail'])
        expect(Buffer.from(await kept.read(file, rendition))).toEqual(
          await readBack(open, file, rendition),
        );
    });

    test('an upload into a gallery finishes, and a tied folder remembers what was left out', async () => {
      const early = await visit(server, urlOf('brunch'));
      expect([await namesSeen(early), early.gallery.coming.photos]).toEqual([['toast.jpg'], 1]);
      const picking = galleryDevice(open, { store: phone.vault });
      onTestFinished(() => picking.queue.close());
      await picking.queue.restore();
      const photos = [
        photoAt('Brunch/Garden/toast.jpg', '11:00'),
        photoAt('Brunch/Lake/swim.jpg', '14:00'),
      ];
      expect((await queueForGallery(picking, early.gallery, photos)).batchId).toBeUndefined();
      await picking.sendOriginals();
      const late = await visit(server, urlOf('brunch'));
      expect(late.gallery.sections.map(({ name }) => name)).toEqual(['Garden', 'Lake']);
      expect(await Promise.all(late.listing.items.map((file) => readText(late, file)))).toEqual([
        '11:00 original of toast.jpg',
        '14:00 original of swim.jpg',
      ]);

      const clock = createManualClock();
      const access = { list: async () => [photoAt('Export/blink.jpg'), photoAt('Export/new.jpg')] };
      const ties = new TiedFolders({
        clock,
        store: phone.vault,
        access,
        pickingFor: () => picking,
      });
      const look = () => ties.task.run(late.gallery.id, new AbortController().signal);
      await look();
      clock.advance(MINUTE);
      await look();
      expect(ties.all).toMatchObject([
        { name: 'Export', waiting: [{ file: { name: 'new.jpg' } }] },
      ]);
    });

    test('an export writes only what it had not', async () => {
      const files = held('exported');
      const saved = [...files].filter(([, bytes]) => bytes.length > 0);
      const exporter = new Exporter(phone, async () => ({ folder: strictFolder(files) }));
      await exporter.load();
      expect(exporter.state.job).toMatchObject({ title: 'Iris', way: 'folder' });
      await exporter.resume();
      expect(exporter.state.job.summary).toMatchObject({
        files: 8,
        problems: [{ name: '1 received file' }],
      });
      expect(saved.map(([path, bytes]) => files.get(path) === bytes)).toEqual([true]);
      expect([...files.keys()].filter((path) => /(Library|Deleted).*jpg$/.test(path))).toHaveLength(
        8,
      );
    });
  });
});
