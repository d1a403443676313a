import pLimit from 'p-limit';
import { throwIfCancelled, unlessCancelled, within } from '../cancelling';
import { SECOND, systemClock, type Clock } from '../clock';
import { isStill, kindOf } from './kinds';
import { NO_PREVIEWS, type Previews, type PreviewSet, type PreviewSource } from './previews';

/** Each decode holds a whole bitmap: 180 MB for a 45-megapixel photo. */
const DECODES_AT_ONCE = 2;
const DECODE_TIMEOUT_MS = 45 * SECOND;

type Decode<Result> = (source: PreviewSource, signal: AbortSignal) => Promise<Result>;

/** One platform's decoders. They may throw or hang, and should free their work on `signal`. */
export interface Decoders {
  photo: Decode<PreviewSet>;
  video: Decode<PreviewSet>;
  captureTime: Decode<string | undefined>;
}

export function createPreviews(decoders: Decoders, clock: Clock = systemClock): Previews {
  const limit = pLimit(DECODES_AT_ONCE);

  function attempt<Result>(
    decode: Decode<Result>,
    source: PreviewSource,
    signal?: AbortSignal,
  ): Promise<Result | undefined> {
    return limit(async () => {
      throwIfCancelled(signal);
      const controller = within(signal);
      const stopTimer = clock.after(DECODE_TIMEOUT_MS, () => controller.abort());
      try {
        return await unlessCancelled(decode(source, controller.signal), controller.signal);
      } catch {
        // A file that cannot be decoded still uploads, and shows a typed tile.
        throwIfCancelled(signal);
        return undefined;
      } finally {
        stopTimer();
        controller.abort();
      }
    });
  }

  return {
    async make(source, signal) {
      const isVideo = kindOf(source) === 'video';
      if (source.size === 0 || !(isVideo || isStill(source))) return NO_PREVIEWS;
      const decode = isVideo ? decoders.video : decoders.photo;
      return (await unlessCancelled(attempt(decode, source, signal), signal)) ?? NO_PREVIEWS;
    },
    captureTime: async (source) =>
      isStill(source) ? attempt(decoders.captureTime, source) : undefined,
  };
}
