import { fileDownload } from '@glassine/core/downloads/download';
import type { Downloads, DownloadsServices } from '../../types/downloads';
import type { ServiceFactory } from '../../types/general';
import { openSource } from '../uploads/sources';
import { openFiles, openPhotos } from './destinations';
import { wipeTemporaryFiles, writeTemporaryFile } from './temporaryFiles';

const localCopy: Downloads['localCopy'] = async (download, watching) => {
  const { file, release } = await writeTemporaryFile(download, watching);
  const { name, mimeType } = download;
  return { ...openSource(file, { name, mimeType }), url: file.uri, release };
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
