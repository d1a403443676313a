import { commentBody, withText } from '@glassine/core/activity/comments';
import type { SharedGallery } from '@glassine/core/visitors/openLink';
import { useCallback } from 'preact/hooks';
import { useAsync } from '../kit/useAsync';
import { useLink } from '../link/useLink';

export function useGallery(): SharedGallery {
  const { gallery } = useLink();
  if (!gallery) throw new Error('Only a gallery has hearts, comments and selections');
  return gallery;
}

export function useSealText(): (id: string, text: string) => Promise<string> {
  const { cipher } = useLink();
  const { key } = useGallery();
  return (id, text) => commentBody.seal(cipher, key, id, text);
}

/** Undefined for a moment, then the text, or null if there is none that can be read. */
export function useText({
  id,
  bodyEnc,
}: {
  id: string;
  bodyEnc: string | null;
}): string | null | undefined {
  const { cipher } = useLink();
  const { key } = useGallery();
  const open = useCallback(
    () => withText(cipher, key, { id, bodyEnc }),
    [cipher, key, id, bodyEnc],
  );
  return useAsync(open).value?.text;
}
