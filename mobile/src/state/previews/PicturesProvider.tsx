import type { Task } from '@glassine/core/background/scheduler';
import { systemClock } from '@glassine/core/clock';
import { hasPicture } from '@glassine/core/library/item';
import { createPictureCache, type PictureCache } from '@glassine/core/previews/cache/pictureCache';
import type { WorkspaceHub } from '@glassine/core/workspaces/workspaceHub';
import { use, useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useServices } from '../../services/useServices';
import { useAccount, useVault } from '../accounts/useAccount';
import { useTasks } from '../background/useScheduler';
import { KeepingContext } from '../kept/useKept';
import { useWorkspaceHub } from '../workspaces/useWorkspace';
import { PicturesContext, type Pictures } from './picturesContext';

const fillThumbnails = (hub: WorkspaceHub, cache: PictureCache): Task<'fillThumbnails'> => ({
  name: 'fillThumbnails',
  needs: 'wifi',
  run(key, signal) {
    const [workspaceId = '', folderId] = key.split('/');
    const items = hub.open(workspaceId)?.library.children(folderId || null) ?? [];
    return cache.fill(items.filter(hasPicture), signal);
  },
});

export function PicturesProvider({ children }: PropsWithChildren): ReactNode {
  const { pictureUrl } = useServices();
  const account = useAccount();
  const vault = useVault();
  const hub = useWorkspaceHub();
  const readKept = use(KeepingContext)?.shoots.read;

  const pictures = useMemo((): Pictures => {
    const parts = { account, vault, clock: systemClock, toUrl: pictureUrl, readKept };
    return {
      caches: {
        thumbnail: createPictureCache('thumbnail', parts),
        preview: createPictureCache('preview', parts),
      },
    };
  }, [account, vault, pictureUrl, readKept]);

  useTasks(useMemo(() => [fillThumbnails(hub, pictures.caches.thumbnail)], [hub, pictures]));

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
