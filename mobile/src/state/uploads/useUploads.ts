import type { PickKind } from '@glassine/core/uploads/browser/pickers';
import type { Comparing } from '@glassine/core/uploads/picking/duplicates';
import type { UploadQueue } from '@glassine/core/uploads/queue/queue';
import type { ThumbnailOf } from '@glassine/core/uploads/queue/recentThumbnails';
import type { QueueSnapshot } from '@glassine/core/uploads/queue/snapshot';
import type { Picked, SourceFile } from '@glassine/core/uploads/picking/source';
import type { GalleryPicking } from '@glassine/core/uploads/galleries/queueForGallery';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { createContext } from 'react';
import { createSharedList } from '../../components/sheet/sharedList';
import { useProvided } from '../../useProvided';
import { useAppSelector } from '../store';
import type { Ask } from './questions';

export interface Destination {
  workspaceId: string;
  folderId: string | null;
}

export interface Uploads {
  queue: UploadQueue;
  ask: Ask;
  /** Opens a picker. Hand its files to the queue, or to `queue.releaseUnheld`. */
  choose(kind: PickKind): Promise<Picked>;
  /** What `core` needs to check picked files and to ask about them. */
  pickingFor(open: OpenWorkspace, destinationName: string): GalleryPicking;
  /** Opens a picker, and then does as `upload`. */
  pick(kind: PickKind, destination: Destination): Promise<{ picked: number; fileIds: string[] }>;
  /**
   * Checks the files, asks what needs asking and queues them. It resolves when the batch has ended,
   * with the ids of the files that are now in the Library, and shows its own errors.
   */
  upload(
    destination: Destination,
    files: SourceFile[] | Promise<SourceFile[]>,
    emptyFolders?: string[][] | Promise<string[][]>,
  ): Promise<string[]>;
  /** Opens a picker for the files that the queue can no longer reach. */
  findAgain(kind: PickKind): Promise<void>;
  thumbnailOf: ThumbnailOf;
}

/** The picks whose files are being compared with the Library's. */
export const comparisons = createSharedList<Comparing>();

export const UploadsContext = createContext<Uploads | null>(null);

export function useUploads(): Uploads {
  return useProvided(UploadsContext, 'UploadsProvider');
}

export const useUploadQueue = (): QueueSnapshot => useAppSelector((state) => state.uploadQueue);
