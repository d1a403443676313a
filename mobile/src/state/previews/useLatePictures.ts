import type { Task } from '@glassine/core/background/scheduler';
import type { TaskDevice } from '@glassine/core/background/tasks';
import { SECOND } from '@glassine/core/clock';
import { fileDownload } from '@glassine/core/downloads/download';
import type { RemoteFile } from '@glassine/core/downloads/remoteFile';
import type { FileItem } from '@glassine/core/library/item';
import { kindOf } from '@glassine/core/previews/kinds';
import {
  createLatePreviews,
  lacksPictures,
  type LocalSource,
} from '@glassine/core/previews/latePreviews';
import { use, useEffect } from 'react';
import type { Downloads } from '../../services/types/downloads';
import type { Services } from '../../services/types/services';
import { SchedulerContext } from '../background/useScheduler';

/** A tile that is only scrolled past is not worth fetching an original for. */
const ASK_AFTER_MS = 2 * SECOND;

async function fetchSource(
  downloads: Downloads,
  file: FileItem,
  original: RemoteFile,
): Promise<LocalSource> {
  if (kindOf(file) !== 'video') return downloads.localCopy(fileDownload(file, original));
  const { url, release } = await downloads.playable(file, original);
  return { ...original, name: file.name, mimeType: file.mimeType, uri: url, release };
}

export function latePictures(
  { hub, vault }: TaskDevice,
  { previews, downloads }: Services,
): Task<'latePictures'> {
  const addLatePreviews = createLatePreviews({
    previews,
    vault,
    playsRanges: downloads.playsRanges,
    fetchSource: (file, original) => fetchSource(downloads, file, original),
  });
  return {
    name: 'latePictures',
    needs: 'wifi',
    isCostly: true,
    async run(key) {
      const [workspaceId = '', fileId = ''] = key.split('/');
      const open = hub.open(workspaceId);
      if (open) await addLatePreviews(open, fileId);
    },
  };
}

/** While a file shows without pictures, this device tries to make them. */
export function useLatePictures(file: FileItem): void {
  // A toast draws its thumbnail outside the providers.
  const scheduler = use(SchedulerContext);
  const key = lacksPictures(file) ? `${file.workspaceId}/${file.id}` : null;
  useEffect(() => {
    if (key === null) return undefined;
    const showing = new AbortController();
    const timer = setTimeout(
      () => scheduler?.ask('latePictures', key, showing.signal),
      ASK_AFTER_MS,
    );
    return () => {
      clearTimeout(timer);
      showing.abort();
    };
  }, [scheduler, key]);
}
