import { getAllowance } from '@glassine/core/api/contracts/uploads';
import { bytesToText, textToBytes } from '@glassine/core/bytes';
import { unlessCancelled } from '@glassine/core/cancelling';
import { isStill } from '@glassine/core/previews/kinds';
import type { Previews } from '@glassine/core/previews/previews';
import { placeUploads } from '@glassine/core/uploads/galleries/placeUploads';
import type { GalleryPicking } from '@glassine/core/uploads/galleries/queueForGallery';
import { sourceFromBytes, type SourceFile } from '@glassine/core/uploads/picking/source';
import type { QueueOptions } from '@glassine/core/uploads/queue/queue';
import { canFinishUnaided, type Upload } from '@glassine/core/uploads/queue/upload';
import { bufferTransfer, type Transfer } from '@glassine/core/uploads/sending/transfer';
import { libraryTarget } from '@glassine/core/uploads/sending/workspaceTarget';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { queueFor, uploadsIn } from './uploadsQueue';

/** A tiny photo whose bytes say when it was taken. */
export function photoAt(path: string, time = '12:00', edit = ''): SourceFile {
  const folders = path.split('/');
  const name = folders.pop() ?? '';
  const bytes = textToBytes(`${time} original of ${name}${edit}`);
  return { ...sourceFromBytes(name, '', bytes), folders, modifiedAt: 1 };
}

const previews: Previews = {
  captureTime: async (source) =>
    isStill(source)
      ? `2027-01-04T${bytesToText(await source.read({ start: 0, end: 5 }))}:00`
      : undefined,
  metadata: (source) => previews.make(source),
  async make(source) {
    const capturedAt = await previews.captureTime(source);
    const thumbnail = textToBytes(`thumbnail of ${source.name}`);
    const preview = textToBytes(`preview of ${source.name}`);
    return { facts: { capturedAt }, pictures: capturedAt ? { thumbnail, preview } : null };
  },
};

export interface GalleryDevice extends GalleryPicking {
  /** Waits for every picture, and puts the photos in their galleries. No original has left. */
  galleriesReady(): Promise<void>;
  /** Lets the originals go from now on, and waits for them. */
  sendOriginals(): Promise<void>;
}

/** A device that uploads `photoAt`'s files, and agrees to whatever it is offered. */
export function galleryDevice(
  open: OpenWorkspace,
  options: Partial<QueueOptions> = {},
): GalleryDevice {
  let release = (): void => undefined;
  const released = new Promise<void>((resolve) => (release = resolve));
  const transfer: Transfer = async (request) => {
    if (!request.url.endsWith('/pictures')) await unlessCancelled(released, request.signal);
    return bufferTransfer(request);
  };
  const queue = queueFor(libraryTarget(open, transfer), { previews, ...options });

  async function placeOnceNone(isPending: (upload: Upload) => boolean): Promise<void> {
    while (uploadsIn(queue).some(isPending)) {
      await new Promise((resolve) => setTimeout(resolve, 10));
    }
    const task = placeUploads(queue, { open: () => open } as never);
    for (const { id } of queue.galleryBatches()) await task.run(id, new AbortController().signal);
    await open.sync();
  }

  return {
    open,
    queue,
    previews,
    onComparing: () => undefined,
    allowance: () => open.account.api.call(getAllowance, { params: { id: open.workspace.id } }),
    ask: {
      namesakes: async () => 'replace',
      tooDeep: async () => 'rest',
      twins: async () => 'skip',
      overLimit: async () => 'rest',
      versions: async (found) => found,
      loose: async () => 'byCaptureTime',
      sameShoot: async () => 'add',
    },
    galleriesReady: () =>
      placeOnceNone((upload) => upload.stage === 'pictures' && canFinishUnaided(upload)),
    sendOriginals() {
      release();
      return placeOnceNone(canFinishUnaided);
    },
  };
}
