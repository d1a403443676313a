import { systemClock } from '@glassine/core/clock';
import type { RemoteFile } from '@glassine/core/downloads/remoteFile';
import { fileDownload } from '@glassine/core/downloads/download';
import type { FileItem } from '@glassine/core/library/item';
import { createPictureCache } from '@glassine/core/previews/cache/pictureCache';
import { kindOf } from '@glassine/core/previews/kinds';
import { createLatePreviews, type LocalSource } from '@glassine/core/previews/latePreviews';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import type { Downloads } from '../../services/types/downloads';
import { useServices } from '../../services/useServices';
import { useAccount, useVault } from '../accounts/useAccount';
import { useWorkspaceHub } from '../workspaces/useWorkspace';
import { PicturesContext, type Pictures } from './picturesContext';

async function fetchSource(
  downloads: Downloads,
  file: FileItem,
  original: RemoteFile,
): Promise<LocalSource> {
  if (kindOf(file) !== 'video') return downloads.localCopy(fileDownload(file, original));
  const { url, release } = await downloads.playable(file, original);
  return { ...original, name: file.name, mimeType: file.mimeType, uri: url, release };
}

export function PicturesProvider({ children }: PropsWithChildren): ReactNode {
  const { previews, pictureUrl, downloads, network } = useServices();
  const account = useAccount();
  const vault = useVault();
  const hub = useWorkspaceHub();

  const pictures = useMemo((): Pictures => {
    const parts = { account, vault, clock: systemClock, toUrl: pictureUrl };
    const addLatePreviews = createLatePreviews({
      previews,
      vault,
      playsRanges: downloads.playsRanges,
      fetchSource: (file, original) => fetchSource(downloads, file, original),
    });
    return {
      caches: {
        thumbnail: createPictureCache('thumbnail', parts),
        preview: createPictureCache('preview', parts),
      },
      supply(file, signal) {
        const open = hub.open(file.workspaceId);
        if (!open || !network.current().wifi) return;
        // Nobody asked for this, so a failure only waits for the next time that the file shows.
        addLatePreviews(open, file.id, signal).catch(() => undefined);
      },
    };
  }, [account, vault, hub, previews, pictureUrl, downloads, network]);

  useEffect(() => {
    const caches = Object.values(pictures.caches);
    const stopWatching = hub.onRemoved((id) => caches.forEach((cache) => void cache.forget(id)));
    return () => {
      stopWatching();
      for (const cache of caches) cache.close();
    };
  }, [hub, pictures]);

  return <PicturesContext value={pictures}>{children}</PicturesContext>;
}
