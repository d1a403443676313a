import { SECOND } from '@glassine/core/clock';
import type { FileItem } from '@glassine/core/library/item';
import { lacksPictures } from '@glassine/core/previews/latePreviews';
import { use, useEffect } from 'react';
import { useNetwork } from '../../services/useNetwork';
import { PicturesContext } from './picturesContext';

/** A tile that is only scrolled past is not worth fetching an original for. */
const SUPPLY_AFTER_MS = 2 * SECOND;

/** While a file shows without pictures, this device tries to make them. */
export function useLatePictures(file: FileItem): void {
  const pictures = use(PicturesContext);
  const { online } = useNetwork();
  useEffect(() => {
    if (!online || !lacksPictures(file)) return undefined;
    const controller = new AbortController();
    const timer = setTimeout(() => pictures?.supply(file, controller.signal), SUPPLY_AFTER_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [pictures, file, online]);
}
