import { readSharedFile } from '@glassine/core/api/contracts/visitors';
import { bytesToText, textToBytes, type Bytes } from '@glassine/core/bytes';
import { decryptWhole, type Rendition } from '@glassine/core/crypto/content';
import type { FileItem } from '@glassine/core/library/item';
import { listItems, type LinkAccess } from '@glassine/core/visitors/sharedItems';
import type { OpenWorkspace } from '@glassine/core/workspaces/openWorkspace';
import { signUp } from './accounts';
import { openWorkspace } from './library';
import type { Service } from './service';
import { uploadFiles } from './uploads';

export const newStudio = async (service: Service): Promise<OpenWorkspace> =>
  openWorkspace(await signUp(service));

/** Tiny files whose renditions say what they are, such as "preview of a.jpg". */
export async function addFiles<const Names extends readonly string[]>(
  open: OpenWorkspace,
  names: Names,
  folderId: string | null = null,
): Promise<{ [Index in keyof Names]: FileItem }> {
  const files = names.map((name) => ({
    name,
    bytes: textToBytes(`original of ${name}`),
    preview: textToBytes(`preview of ${name}`),
    thumbnail: textToBytes(`thumbnail of ${name}`),
  }));
  return (await uploadFiles(open, files, folderId)) as { [Index in keyof Names]: FileItem };
}

export async function readBytes(
  { api, cipher }: LinkAccess,
  { id, key }: Pick<FileItem, 'id' | 'key'>,
  rendition: Rendition = 'original',
): Promise<Bytes> {
  const bytes = await api.download(readSharedFile, { params: { id, rendition } });
  return decryptWhole(cipher, { fileId: id, rendition, key }, bytes);
}

export const readText = (...file: Parameters<typeof readBytes>): Promise<string> =>
  readBytes(...file).then(bytesToText);

export async function namesSeen(link: LinkAccess, folderId?: string): Promise<string[]> {
  return (await listItems(link, { folderId })).items.map(({ name }) => name);
}
