import type { Task } from '@glassine/core/background/scheduler';
import type { TaskDevice } from '@glassine/core/background/tasks';
import { fileDownload } from '@glassine/core/downloads/download';
import type { RemoteFile } from '@glassine/core/downloads/remoteFile';
import type { FileItem } from '@glassine/core/library/item';
import { kindOf } from '@glassine/core/previews/kinds';
import { createLateFacts, lacksFacts } from '@glassine/core/previews/lateFacts';
import {
  createLatePreviews,
  lacksPictures,
  type LatePreviewParts,
  type LocalSource,
} from '@glassine/core/previews/latePreviews';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import type { Downloads } from '../../services/types/downloads';
import type { Services } from '../../services/types/services';
import { useAskWhileShown } from '../background/useScheduler';

type LateTask = 'latePictures' | 'lateFacts';

async function fetchSource(
  downloads: Downloads,
  file: FileItem,
  original: RemoteFile,
): Promise<LocalSource> {
  if (kindOf(file) !== 'video') return downloads.localCopy(fileDownload(file, original));
  const { url, release } = await downloads.playable(file, original);
  return { ...original, name: file.name, mimeType: file.mimeType, uri: url, release };
}

export function lateTasks(
  { hub, vault }: TaskDevice,
  { previews, downloads }: Services,
): Task<LateTask>[] {
  const parts: LatePreviewParts = {
    previews,
    vault,
    playsRanges: downloads.playsRanges,
    fetchSource: (file, original) => fetchSource(downloads, file, original),
  };
  const addLateFacts = createLateFacts(parts);
  const task = (
    name: LateTask,
    work: (open: OpenWorkspace, id: string, signal: AbortSignal) => Promise<void>,
  ): Task<LateTask> => ({
    name,
    needs: 'wifi',
    isCostly: true,
    async run(key, signal) {
      const [workspaceId = '', id = ''] = key.split('/');
      const open = hub.open(workspaceId);
      if (open) await work(open, id, signal);
    },
  });
  return [
    task('latePictures', createLatePreviews(parts)),
    task('lateFacts', (open, folderId, signal) => addLateFacts(open, folderId || null, signal)),
  ];
}

/** While a file shows without pictures, or with too few facts, this device tries to supply them. */
export function useLatePictures(file: FileItem): void {
  useAskWhileShown('latePictures', lacksPictures(file) && `${file.workspaceId}/${file.id}`);
  useAskWhileShown('lateFacts', lacksFacts(file) && `${file.workspaceId}/${file.parentId ?? ''}`);
}
