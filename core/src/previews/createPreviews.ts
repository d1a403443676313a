import pLimit from 'p-limit';
import { throwIfCancelled, unlessCancelled, within } from '../cancelling';
import { clamp } from '../clamp';
import { SECOND, systemClock, type Clock } from '../clock';
import { isStill, kindOf } from './kinds';
import { NO_PREVIEWS, type Previews, type PreviewSet, type PreviewSource } from './previews';

/** Each decode holds a whole bitmap: 180 MB for a 45-megapixel photo. */
const DECODES_AT_ONCE = 2;
const MOST_URGENT_AT_ONCE = 4;
const DECODE_TIMEOUT_MS = 45 * SECOND;

type Limit = <Result>(work: () => Promise<Result>) => Promise<Result>;
type Decode<Result> = (source: PreviewSource, signal: AbortSignal) => Promise<Result>;

/** One platform's decoders. They may throw or hang, and should free their work on `signal`. */
export interface Decoders {
  photo: Decode<PreviewSet>;
  video: Decode<PreviewSet>;
  captureTime: Decode<string | undefined>;
  /** The cores that urgent work may take, on a device with the memory to match. */
  spareCores?: number;
}

export function createPreviews(decoders: Decoders, clock: Clock = systemClock): Previews {
  const urgent: Limit = pLimit(
    clamp(decoders.spareCores ?? 0, DECODES_AT_ONCE, MOST_URGENT_AT_ONCE),
  );
  const few = pLimit(DECODES_AT_ONCE);
  const usual: Limit = (work) => few(() => urgent(work));

  function attempt<Result>(
    decode: Decode<Result>,
    source: PreviewSource,
    signal?: AbortSignal,
    limit = usual,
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
    async make(source, signal, isUrgent) {
      const isVideo = kindOf(source) === 'video';
      if (source.size === 0 || !(isVideo || isStill(source))) return NO_PREVIEWS;
      const decode = isVideo ? decoders.video : decoders.photo;
      const making = attempt(decode, source, signal, isUrgent ? urgent : usual);
      return (await unlessCancelled(making, signal)) ?? NO_PREVIEWS;
    },
    captureTime: async (source) =>
      isStill(source) ? attempt(decoders.captureTime, source) : undefined,
  };
}
