import { systemClock } from '@glassine/core/clock';
import { createPictureCache } from '@glassine/core/previews/cache/pictureCache';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useServices } from '../../services/useServices';
import { useAccount, useVault } from '../accounts/useAccount';
import { useWorkspaceHub } from '../workspaces/useWorkspace';
import { PicturesContext, type Pictures } from './picturesContext';

export function PicturesProvider({ children }: PropsWithChildren): ReactNode {
  const { pictureUrl } = useServices();
  const account = useAccount();
  const vault = useVault();
  const hub = useWorkspaceHub();

  const pictures = useMemo((): Pictures => {
    const parts = { account, vault, clock: systemClock, toUrl: pictureUrl };
    return {
      caches: {
        thumbnail: createPictureCache('thumbnail', parts),
        preview: createPictureCache('preview', parts),
      },
    };
  }, [account, vault, pictureUrl]);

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
