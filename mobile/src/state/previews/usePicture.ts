import type { Picture } from '@glassine/core/api/contracts/uploadsFields';
import { currentRendition } from '@glassine/core/crypto/renditions';
import type { FileItem } from '@glassine/core/library/item';
import type { PictureCache } from '@glassine/core/previews/cache/pictureCache';
import type { PictureState } from '@glassine/core/previews/cache/pictureStore';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { useNetwork } from '../../services/useNetwork';
import { PicturesContext } from './picturesContext';

function useCache(file: FileItem, picture: Picture): PictureCache | undefined {
  const pictures = use(PicturesContext);
  return file.pictures[picture] && pictures?.caches[picture];
}

/** The address of a file's thumbnail or preview, once it is ready. */
export function usePicture(file: FileItem, picture: Picture): string | undefined {
  const { online } = useNetwork();
  const [loaded, setLoaded] = useState<{ name: string; url?: string }>();
  const name = `${file.id}/${currentRendition(file, picture)}`;
  const cache = useCache(file, picture);
  const url = cache?.peek(file) ?? (loaded?.name === name ? loaded.url : undefined);

  const hold = useEffectEvent(() => {
    const show = (): void => setLoaded({ name, url: cache?.peek(file) });
    const release = cache?.hold(file, show);
    // Another view may have finished loading it since this one rendered.
    if (cache?.peek(file) !== url) show();
    return () => {
      release?.();
      setLoaded(undefined);
    };
  });
  // Holding it afresh on reconnecting cuts short the wait after a failure.
  useEffect(() => hold(), [cache, name, online]);

  return url;
}

/** The same, with why it has not come, if it has failed, and a way to try again. */
export function usePictureState(file: FileItem, picture: Picture): PictureState {
  // Holding it renders this again at each change.
  const url = usePicture(file, picture);
  const { error, retry } = useCache(file, picture)?.stateOf(file) ?? {};
  return { url, error, retry };
}
