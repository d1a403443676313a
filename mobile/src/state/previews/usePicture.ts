import type { Picture } from '@glassine/core/api/contracts/uploadsFields';
import type { FileItem } from '@glassine/core/library/item';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { useNetwork } from '../../services/useNetwork';
import { PicturesContext } from './picturesContext';

/** The address of a file's thumbnail or preview, once it is ready. */
export function usePicture(file: FileItem, picture: Picture): string | undefined {
  const pictures = use(PicturesContext);
  const { online } = useNetwork();
  const [loaded, setLoaded] = useState<{ fileId: string; url?: string }>();
  const fileId = file.id;
  const cache = file[`${picture}Bytes`] === null ? undefined : pictures?.caches[picture];
  const url = cache?.peek(file) ?? (loaded?.fileId === fileId ? loaded.url : undefined);

  const hold = useEffectEvent(() => {
    const show = (): void => setLoaded({ fileId, url: cache?.peek(file) });
    const release = cache?.hold(file, show);
    // Another view may have finished loading it since this one rendered.
    if (cache?.peek(file) !== url) show();
    return () => {
      release?.();
      setLoaded(undefined);
    };
  });
  // Holding it afresh on reconnecting cuts short the wait after a failure.
  useEffect(() => hold(), [cache, fileId, online]);

  return url;
}
