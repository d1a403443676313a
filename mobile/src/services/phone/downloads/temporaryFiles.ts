import { ApiError } from '@glassine/core/api/errors';
import type { Download } from '@glassine/core/downloads/download';
import type { Watching } from '@glassine/core/downloads/streams';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { i18n } from '../../../locales/i18n';

/** The second is where the image manipulator writes previews before they are encrypted. */
const PLAIN_FOLDERS = ['decrypted', 'ImageManipulator'] as const;

let made = 0;

export interface TemporaryFile {
  file: File;
  release(): void;
}

function deleteFolder(folder: Directory): void {
  if (folder.exists) folder.delete();
}

export function wipeTemporaryFiles(): void {
  for (const name of PLAIN_FOLDERS) deleteFolder(new Directory(Paths.cache, name));
}

/** Android refuses a URI with a bare "[", and cannot tell the type of one with a bare "'". */
const asUriSegment = (name: string): string =>
  encodeURIComponent(name).replace(/[!'*~]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);

/** Each gets a folder of its own, since Photos and Files keep the name that a file has here. */
export function createTemporaryFile(name: string): TemporaryFile {
  const folder = new Directory(Paths.cache, PLAIN_FOLDERS[0], String(++made));
  // A path is a URI here, in which "%2F" could become a slash.
  const file = new File(`${folder.uri}/${asUriSegment(name.replaceAll('%', '_'))}`);
  file.create({ intermediates: true, overwrite: true });
  return { file, release: () => deleteFolder(folder) };
}

/** Leaves nothing behind unless the whole file arrived. */
export async function writeTemporaryFile(
  download: Download,
  watching?: Watching,
): Promise<TemporaryFile> {
  if (download.size > Paths.availableDiskSpace) {
    throw new ApiError(507, 'device_full', i18n.t('downloads:noRoom'));
  }
  const temporary = createTemporaryFile(download.name);
  const handle = temporary.file.open(FileMode.WriteOnly);
  try {
    // A phone that sleeps stops decrypting.
    await activateKeepAwakeAsync(temporary.file.uri).catch(() => undefined);
    for await (const bytes of download.stream(watching)) handle.writeBytes(bytes);
  } catch (error) {
    temporary.release();
    throw error;
  } finally {
    handle.close();
    deactivateKeepAwake(temporary.file.uri).catch(() => undefined);
  }
  return temporary;
}
