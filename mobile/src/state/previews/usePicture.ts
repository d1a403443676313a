import type { Picture } from '@glassine/core/api/uploadsFields';
import { SECOND } from '@glassine/core/clock';
import type { FileItem } from '@glassine/core/library/item';
import { lacksPictures } from '@glassine/core/previews/latePreviews';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { useNetwork } from '../../services/useNetwork';
import { PicturesContext } from './picturesContext';

/** A tile that is only scrolled past is not worth fetching an original for. */
const SUPPLY_AFTER_MS = 2 * SECOND;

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

  useEffect(() => {
    if (!online || !lacksPictures(file)) return undefined;
    const controller = new AbortController();
    const timer = setTimeout(() => pictures?.supply(file, controller.signal), SUPPLY_AFTER_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [pictures, file, online]);

  return url;
}
