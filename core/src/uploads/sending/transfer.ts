import { concatBytes } from '@noble/hashes/utils.js';
import axios from 'axios';
import type { Bytes } from '../../bytes';
import { chunks } from '../../lists';

/** Asks a transfer to keep a request's body on the disk. Each later attempt sends that same body. */
export interface HandOver {
  /** To be called once the body is stored, which frees its memory. */
  onStored(): void;
  /** Aborts when no attempt will follow, and the body can be deleted. */
  ended: AbortSignal;
}

/** Ciphertext on its way out. The pieces are left apart to save a copy. */
export interface Payload {
  pieces: Bytes[];
  signal: AbortSignal;
  onProgress(sentBytes: number): void;
  handOver?: HandOver;
}

/** A PUT of raw bytes. It resolves with any status, and rejects only when no answer came. */
export type Transfer = (
  request: Payload & { url: string; headers: Record<string, string> },
) => Promise<{ status: number; body: string }>;

function transferAs(toBody: (pieces: Bytes[]) => Promise<Blob> | ArrayBuffer): Transfer {
  return async ({ url, headers, pieces, signal, onProgress }) => {
    const { status, data } = await axios.put<string>(url, await toBody(pieces), {
      headers,
      signal,
      maxRedirects: 0,
      responseType: 'text',
      transformRequest: [],
      transformResponse: [],
      validateStatus: null,
      onUploadProgress: ({ loaded }) => onProgress(loaded),
    });
    return { status, body: data };
  };
}

/** A part's pieces are 1 MiB each. Chromium writes a longer stream to the disk, on Android past 2.5. */
const PIECES_PER_STREAM = 2;

/** `new Blob` would copy a whole part at once, which costs a scrolling page a frame. */
function streamToBlob(pieces: Bytes[]): Promise<Blob> {
  const stream = new ReadableStream<Bytes>({
    start(controller) {
      for (const piece of pieces) controller.enqueue(piece);
      controller.close();
    },
  });
  return new Response(stream).blob();
}

/** The fast way in a browser, which streams a `Blob` from outside the page's process. */
export const blobTransfer = transferAs(
  async (pieces) =>
    new Blob(await Promise.all(chunks(pieces, PIECES_PER_STREAM).map(streamToBlob))),
);

/** Works on every device. React Native cannot make a `Blob` from bytes. */
export const bufferTransfer = transferAs((pieces) => concatBytes(...pieces).buffer);
