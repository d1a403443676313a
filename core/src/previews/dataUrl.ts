import type { Bytes } from '../bytes';

const CHARACTERS_AT_ONCE = 8192;

/** Through `btoa`, which is native on Hermes, where `toBase64` would take a moment on a photo. */
export function dataUrl(mimeType: string, bytes: Bytes): string {
  let binary = '';
  for (let start = 0; start < bytes.length; start += CHARACTERS_AT_ONCE) {
    const codes = bytes.subarray(start, start + CHARACTERS_AT_ONCE);
    binary += Reflect.apply(String.fromCharCode, null, codes);
  }
  return `data:${mimeType};base64,${btoa(binary)}`;
}
