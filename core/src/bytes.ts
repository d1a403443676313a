import { base64 } from '@scure/base';

export type Bytes = Uint8Array<ArrayBuffer>;

/** How bytes travel in JSON. */
export type Base64 = string;

const encoder = new TextEncoder();
const decoder = new TextDecoder();

export const toBase64 = (bytes: Uint8Array): Base64 => base64.encode(bytes);
export const fromBase64 = (text: Base64): Bytes => base64.decode(text) as Bytes;
export const textToBytes = (text: string): Bytes => encoder.encode(text);
export const bytesToText = (bytes: Uint8Array): string => decoder.decode(bytes);
