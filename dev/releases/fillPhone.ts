// What release 2.0 added to a device, with each piece of work left half done.
import { openVault } from '@glassine/core/accounts/vault';
import { saveReplyDraft } from '@glassine/core/activity/savedReplyDrafts';
import type { TaskDevice } from '@glassine/core/background/tasks';
import type { Bytes } from '@glassine/core/bytes';
import { MINUTE } from '@glassine/core/clock';
import { newSeed } from '@glassine/core/crypto/formSeed';
import { Exporter } from '@glassine/core/exporting/exporter';
import type { ExportDevice } from '@glassine/core/exporting/job';
import { KeptShoots } from '@glassine/core/kept/keptShoots';
import { fetchKept } from '@glassine/core/kept/tasks';
import { isFile } from '@glassine/core/library/item';
import { syncJournal } from '@glassine/core/restoring/journal';
import { pickDocument, startFrom } from '@glassine/core/signatures/draft';
import { requestIdOf } from '@glassine/core/signatures/inPerson/release';
import { openReleaseStore } from '@glassine/core/signatures/inPerson/releaseStore';
import { keepCopyOpen, saveRun } from '@glassine/core/signatures/inPerson/run';
import { saveDraft } from '@glassine/core/signatures/savedDrafts';
import { TiedFolders } from '@glassine/core/uploads/folders/tiedFolders';
import { placeUploads } from '@glassine/core/uploads/galleries/placeUploads';
import { queueForGallery } from '@glassine/core/uploads/galleries/queueForGallery';
import { sourceFromBytes } from '@glassine/core/uploads/picking/source';
import { memoryStore } from '../standIns/memoryDevice';
import { linkFor } from '../testing/audiences';
import { startDevice, strictFolder, type Exported } from '../testing/exporting';
import { keepTemplate, signRelease, startRun } from '../testing/inPerson';
import { primitives } from '../testing/primitives';
import { draftGallery } from '../testing/sharing';
import { drawAgreement } from '../testing/signaturesDocuments';
import { createManualClock } from '../testing/uploadsClock';
import { galleryDevice, photoAt } from '../testing/uploadsGallery';
import { encodeStore } from './recording';
import { idOf, type Studio } from './studio';

/** Each of a device's stores, and the folder that it exports to, as base 64 by key. */
type RecordedPhone = Record<string, Record<string, string>>;

/** It is paused once the first photo is on the disk. */
async function beginExport(device: ExportDevice, files: Exported): Promise<void> {
  const folder = strictFolder(files);
  const createFile: typeof folder.createFile = (path) => {
    if ([...files.values()].some(({ length }) => length > 0)) exporter.pause();
    return folder.createFile(path);
  };
  const exporter = new Exporter(device, async () => ({ folder: { ...folder, createFile } }));
  await exporter.start({ title: 'Iris', client: null, way: 'folder' });
}

async function keepEvening({ open }: Studio, device: TaskDevice, kept: KeptShoots): Promise<void> {
  const id = idOf(open, 'Evening');
  const shoot = { kind: 'folder', id, workspaceId: open.workspace.id, name: 'Evening' } as const;
  await kept.keep(shoot, 'originals', open.library.children(id).filter(isFile));
  await fetchKept(device, kept, 'online').run('', new AbortController().signal);
}

/** A release waits for a signal while its run goes on, and a request is half written. */
async function signOffline(
  { open }: Studio,
  { account, vault }: TaskDevice,
  releases: Map<string, Bytes>,
): Promise<void> {
  const run = await startRun(open, await keepTemplate(open, 'Crew release'));
  await saveRun(vault, run);
  const release = await signRelease(run, { name: 'Luca Ferrante' });
  await openReleaseStore(account, memoryStore(releases)).save(requestIdOf(release), release);
  await keepCopyOpen(vault, requestIdOf(release));

  const pdf = sourceFromBytes('Licence.pdf', '', await drawAgreement('Licence'));
  const { values, fields } = startFrom(undefined, ['press@exam']);
  await saveDraft(vault, primitives, {
    values: { ...values, title: 'Press licence' },
    fields,
    document: await pickDocument(pdf.name, pdf),
    source: { workspaceId: open.workspace.id },
  });
}

/** One photo shows by its pictures, another is yet to start, and a tied folder's third is left out. */
async function uploadBrunch({ open, access }: Studio, { hub, vault }: TaskDevice): Promise<void> {
  const picking = galleryDevice(open, { store: vault });
  const { queue } = picking;
  const { signal } = new AbortController();
  const gallery = await draftGallery(open, { title: 'Brunch', itemIds: [] });
  await queueForGallery(picking, gallery, [photoAt('Brunch/Garden/toast.jpg', '11:00')]);
  await picking.galleriesReady();
  access.links.brunch = await linkFor(open, gallery.id, 'client');
  queue.setConditions({ paused: true });
  await queueForGallery(picking, gallery, [photoAt('Brunch/Lake/swim.jpg', '14:00')]);
  for (const { id } of queue.galleryBatches()) await placeUploads(queue, hub).run(id, signal);

  const clock = createManualClock();
  const folder = { list: async () => [photoAt('Export/blink.jpg')], forget: async () => undefined };
  const ties = new TiedFolders({ clock, store: vault, access: folder, pickingFor: () => picking });
  const tie = { id: 'handle', name: 'Export', showsAtOnce: false };
  await ties.save({ ...tie, workspaceId: open.workspace.id, galleryId: gallery.id });
  await ties.task.run(gallery.id, signal);
  clock.advance(MINUTE);
  await ties.task.run(gallery.id, signal);
  await ties.leaveOut(gallery.id, ties.all[0]?.waiting ?? []);
  queue.close();
}

export async function fillPhone(studio: Studio): Promise<RecordedPhone> {
  const { account } = studio.open;
  const stores = { storage: new Map(), kept: new Map(), releases: new Map(), exported: new Map() };
  const device = startDevice(account, openVault(account, memoryStore(stores.storage)));
  await device.hub.refresh();
  await beginExport(device, stores.exported);
  await keepEvening(studio, device, new KeptShoots({ ...device, store: memoryStore(stores.kept) }));
  await signOffline(studio, device, stores.releases);
  await uploadBrunch(studio, device);
  await saveReplyDraft(device.vault, 'thread', { text: 'Half a rep', seed: newSeed(primitives) });
  await syncJournal(account, device.vault);
  return Object.fromEntries(
    Object.entries(stores).map(([name, held]) => [name, encodeStore(held)]),
  );
}
