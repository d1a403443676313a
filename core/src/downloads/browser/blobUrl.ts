import type { LocalUrl } from '../download';

export function blobUrl(blob: Blob): LocalUrl {
  const url = URL.createObjectURL(blob);
  return { url, release: () => URL.revokeObjectURL(url) };
}
