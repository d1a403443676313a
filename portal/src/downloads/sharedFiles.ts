import { readSharedFile } from '@glassine/core/api/contracts/visitors';
import { contentOf } from '@glassine/core/crypto/renditions';
import { dateInArchive, type ArchiveFile } from '@glassine/core/downloads/archives';
import { openRemoteFile, type RemoteFile } from '@glassine/core/downloads/remoteFile';
import { webSizeOf } from '@glassine/core/downloads/webSize';
import { splitName } from '@glassine/core/rules/splitName';
import { openLink, type OpenedLink } from '@glassine/core/visitors/openLink';
import type { LinkAccess, SharedFile, SharedItem } from '@glassine/core/visitors/sharedItems';
import { readToEnd } from '../items/collection';
import { numbered } from '../items/numbered';
import { pagesOf } from '../items/useCollection';
import { toast } from '../kit/toast';
import { downloads as text } from '#words/downloads';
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

async function itemsIn(
  link: LinkAccess,
  folderId: string | undefined,
  signal: AbortSignal,
): Promise<SharedItem[]> {
  const readPage = pagesOf(link, folderId, signal);
  const { items } = await readToEnd(readPage, await readPage({ offset: 0 }));
  return link.targetType === 'gallery' ? items : numbered(items);
}

/** Every file among these items and inside their folders. */
async function gatherFiles(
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
      const inside = await itemsIn(link, item.id, signal);
      found.push(await gatherFiles(link, inside, signal, [...folders, item.name]));
    }
  }
  return found.flat();
}

/** A gallery's sections become the ZIP's folders. */
export async function placeFiles(
  link: OpenedLink,
  items: SharedItem[],
  signal: AbortSignal,
): Promise<PlacedFile[]> {
  const files = await gatherFiles(link, items, signal);
  const sectionOf = link.gallery?.sections.flatMap(({ name, count }) =>
    Array<string>(count).fill(name),
  );
  return files.map((placed, index) => {
    const section = sectionOf?.[index];
    return section ? { ...placed, folders: [section] } : placed;
  });
}

/** Asks the server, since the page may not have heard of a change yet. */
export async function placeFilesAfresh(
  { api, cipher, address }: OpenedLink,
  folderId: string | undefined,
  signal: AbortSignal,
): Promise<PlacedFile[]> {
  const link = await openLink(api, cipher, address);
  return placeFiles(link, await itemsIn(link, folderId, signal), signal);
}

export const openWebSize = (link: LinkAccess, file: SharedFile): RemoteFile =>
  webSizeOf(file, openShared(link, file, 'preview'));

export const webName = (file: SharedFile): string => `${splitName(file.name)[0]}.jpg`;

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
      id: file.photoId,
      folders,
      name: isWeb ? webName(file) : file.name,
      file: isWeb ? openWebSize(link, file) : openShared(link, file),
      modifiedAt: dateInArchive(file, file.createdAt),
    }));
}
