import type { Picture } from '@glassine/core/api/contracts/uploadsFields';
import type { FileItem } from '@glassine/core/library/item';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { useNetwork } from '../../services/useNetwork';
import { PicturesContext } from './picturesContext';

/** The address of a file's thumbnail or preview, once it is ready. */
export function usePicture(file: FileItem, picture: Picture): string | undefined {
  const pictures = use(PicturesContext);
  const { online } = useNetwork();
  const [loaded, setLoaded] = useState<{ fileId: string; url: string }>();
  const fileId = file.id;
  const cache = file[`${picture}Bytes`] === null ? undefined : pictures?.caches[picture];
  const url = cache?.peek(file) ?? (loaded?.fileId === fileId ? loaded.url : undefined);

  const load = useEffectEvent(() => {
    const lease = cache?.take(file);
    let isWanted = !url;
    // The placeholder stays if it fails, and reconnecting tries again.
    lease?.url
      .then((ready) => isWanted && setLoaded({ fileId, url: ready }))
      .catch(() => undefined);
    return () => {
      isWanted = false;
      lease?.release();
      setLoaded(undefined);
    };
  });
  useEffect(() => load(), [cache, fileId, online]);

  return url;
}
