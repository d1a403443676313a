import { fileDownload } from '@glassine/core/downloads/download';
import { FileMode } from 'expo-file-system';
import type { Downloads, DownloadsServices } from '../../types/downloads';
import type { ServiceFactory } from '../../types/general';
import { openFiles, openPhotos } from './destinations';
import { wipeTemporaryFiles, writeTemporaryFile } from './temporaryFiles';

const localCopy: Downloads['localCopy'] = async (download, watching) => {
  const { file, release } = await writeTemporaryFile(download, watching);
  const { name, mimeType, size } = download;
  return {
    name,
    mimeType,
    size,
    url: file.uri,
    uri: file.uri,
    release,
    async read({ start, end }) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },
  };
};

export const downloadsServices: ServiceFactory<DownloadsServices> = () => {
  // The app may have been killed while it held some.
  wipeTemporaryFiles();
  return {
    downloads: {
      destinations: ['photos', 'files'],
      openDestination: (destination) => (destination === 'photos' ? openPhotos() : openFiles()),
      maxArchiveBytes: () => Infinity,
      localCopy,
      playable: (typed, file, watching) => localCopy(fileDownload(typed, file), watching),
      playsRanges: () => false,
      wipe: wipeTemporaryFiles,
    },
  };
};
