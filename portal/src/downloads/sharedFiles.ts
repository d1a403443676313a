import { readSharedFile } from '@glassine/core/api/contracts/visitors';
import { contentOf } from '@glassine/core/crypto/renditions';
import type { ArchiveFile } from '@glassine/core/downloads/archives';
import { openRemoteFile, type RemoteFile } from '@glassine/core/downloads/remoteFile';
import { splitName } from '@glassine/core/rules/splitName';
import type { LinkAccess, SharedFile, SharedItem } from '@glassine/core/visitors/sharedItems';
import { readToEnd } from '../items/collection';
import { numbered } from '../items/numbered';
import { pagesOf } from '../items/useCollection';
import { toast } from '../kit/toast';
import { downloads as text } from '../locales/en/downloads';
import { isPhoto } from '../viewer/isPhoto';

export type Quality = 'original' | 'web';

export interface PlacedFile {
  folders: string[];
  file: SharedFile;
}

export function openShared(
  { api, cipher }: LinkAccess,
  file: SharedFile,
  variant: 'original' | 'preview' = 'original',
): RemoteFile {
  const content = contentOf(file, variant);
  const params = { id: file.id, rendition: content.rendition };
  return openRemoteFile({
    cipher,
    content,
    fetchRange: (range, signal) => api.download(readSharedFile, { params, range, signal }),
  });
}

/** Every file among these items and inside their folders. */
export async function gatherFiles(
  link: LinkAccess,
  items: SharedItem[],
  signal: AbortSignal,
  folders: string[] = [],
): Promise<PlacedFile[]> {
  const found: PlacedFile[][] = [];
  for (const item of items) {
    if (item.kind === 'file') {
      if (item.needsNewerPage) toast(text.leftOut);
      else found.push([{ folders, file: item }]);
    } else {
      const readPage = pagesOf(link, item.id, signal);
      const inside = await readToEnd(readPage, await readPage({ offset: 0 }));
      found.push(await gatherFiles(link, numbered(inside.items), signal, [...folders, item.name]));
    }
  }
  return found.flat();
}

/** Web size is each photograph's preview. Other files have no such size, and are left out. */
export function archiveFiles(
  link: LinkAccess,
  files: PlacedFile[],
  quality: Quality,
): ArchiveFile[] {
  const isWeb = quality === 'web';
  return files
    .filter(({ file }) => !isWeb || isPhoto(file))
    .map(({ folders, file }) => ({
      folders,
      name: isWeb ? `${splitName(file.name)[0]}.jpg` : file.name,
      file: openShared(link, file, isWeb ? 'preview' : 'original'),
      modifiedAt: file.createdAt,
    }));
}
