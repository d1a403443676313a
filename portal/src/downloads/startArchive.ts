import { downloads as text } from '#words/downloads';
import { ApiError } from '@glassine/core/api/errors';
import { planArchives, type Archive, type ArchiveFile } from '@glassine/core/downloads/archives';
import { MAX_BLOB_BYTES } from '@glassine/core/downloads/browser/browserDownloads';
import type { Watching } from '@glassine/core/downloads/streams';
import type { OpenedLink } from '@glassine/core/visitors/openLink';
import { place } from '../link/place';
import { archiveJob } from './archiveJob';
import { browserDownloads } from './browserDownloads';
import { countDownload, saveToDisk } from './saving';
import { archiveFiles, placeFilesAfresh, type Quality } from './sharedFiles';
import { createTransfer, type Planned } from './transfer';

export function startArchive(
  link: OpenedLink,
  name: string,
  quality: Quality,
  files: ArchiveFile[],
  lacking: number,
): void {
  const { folderId } = place.value;
  const awaited = lacking > 0 ? text.awaited(lacking, quality === 'web') : undefined;
  const archives = planArchives(
    awaited ? text.partName(name, files.length, files.length + lacking) : name,
    files,
    browserDownloads.canStream() ? undefined : MAX_BLOB_BYTES,
    text.numbered,
  );
  const savedCounts = new Map<string, number>();

  async function save(archive: Archive, watching: Watching): Promise<void> {
    await saveToDisk(archive, quality, watching);
    if (savedCounts.has(archive.name)) return;
    savedCounts.set(archive.name, archive.fileCount);
    const fileCount = [...savedCounts.values()].reduce((sum, count) => sum + count);
    if (savedCounts.size === archives.length) countDownload(link, fileCount);
  }

  async function planAgain(first: Archive, signal: AbortSignal): Promise<Archive & Planned> {
    const now = await placeFilesAfresh(link, folderId, signal);
    const archive = first.planAgain(archiveFiles(link, now, quality));
    if (archive.fileCount === 0) throw new ApiError(404, 'nothing_left', text.nothingLeft);
    return { ...archive, awaited, leftOut: first.fileCount - archive.fileCount };
  }

  const parts = archives.map((one) =>
    createTransfer<Archive & Planned>({ ...one, awaited }, save, (signal) =>
      planAgain(one, signal),
    ),
  );
  archiveJob.value = parts;
  if (parts.length === 1) void parts[0]?.run();
}
