import { concatBytes } from '@noble/hashes/utils.js';
import { isApiError, isTemporary, transportFailure } from '../api/errors';
import type { Bytes } from '../bytes';
import { pause, throwIfCancelled } from '../cancelling';
import { SECOND, systemClock, type Clock } from '../clock';
import { decryptSegments, type Content } from '../crypto/content';
import { encryptedSpan, plainSpan, segmentsHolding, type Span } from '../crypto/contentSizes';
import type { Cipher } from '../crypto/primitives';
import { backOffMs, type BackOff } from '../pacing';

const BACK_OFF: BackOff = { firstMs: SECOND / 2, longestMs: 30 * SECOND };
/** About two minutes in all: long enough for a tunnel or a change of network. */
const MAX_RETRIES = 9;
/** One failure as quick as this is not worth a word. */
const BRIEF_MS = 2 * SECOND;

type OnFault = (error: unknown) => void;

/** Fetches these bytes of the ciphertext, and throws an `ApiError` if it cannot. */
export type FetchRange = (range: Span, signal?: AbortSignal) => Promise<Bytes>;

/** A file on the server, read as plain bytes. */
export interface RemoteFile {
  size: number;
  /** One request, held in memory. Use `streamFile` for anything large. */
  read(range: Span, signal?: AbortSignal, onFault?: OnFault): Promise<Bytes>;
}

interface RemoteFileOptions {
  cipher: Cipher;
  content: Content;
  fetchRange: FetchRange;
  clock?: Clock;
}

export function openRemoteFile(options: RemoteFileOptions): RemoteFile {
  const { cipher, content, fetchRange, clock = systemClock } = options;

  async function fetchWithRetries(
    range: Span,
    signal?: AbortSignal,
    onFault?: OnFault,
  ): Promise<Bytes> {
    const startedAt = clock.now();
    for (let attempt = 0; ; attempt++) {
      throwIfCancelled(signal);
      try {
        const bytes = await fetchRange(range, signal);
        const missing = range.end - range.start - bytes.length;
        if (missing !== 0) throw transportFailure(missing > 0 ? 'cut_short' : 'bad_reply');
        if (attempt > 0) onFault?.(null);
        return bytes;
      } catch (error) {
        throwIfCancelled(signal);
        if (attempt === MAX_RETRIES || !isApiError(error) || !isTemporary(error)) throw error;
        if (attempt > 0 || clock.now() - startedAt > BRIEF_MS) onFault?.(error);
        const askedMs = (error.retryAfterSeconds ?? 0) * SECOND;
        await pause(clock, backOffMs(BACK_OFF, attempt, askedMs), signal);
      }
    }
  }

  return {
    size: content.plainSize,
    async read(range, signal, onFault) {
      const segments = segmentsHolding(range);
      const stored = encryptedSpan(content.plainSize, segments);
      const ciphertext = await fetchWithRetries(stored, signal, onFault);
      const plain = concatBytes(...(await decryptSegments(cipher, content, segments, ciphertext)));
      const { start } = plainSpan(content.plainSize, segments);
      return plain.subarray(range.start - start, range.end - start);
    },
  };
}
