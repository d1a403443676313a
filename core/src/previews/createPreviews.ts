import pLimit from 'p-limit';
import { throwIfCancelled, unlessCancelled, within } from '../cancelling';
import { clamp } from '../clamp';
import { SECOND, systemClock, type Clock } from '../clock';
import { hasMetadata, isSidecar, isStill, kindOf } from './kinds';
import {
  NO_PREVIEWS,
  type Metadata,
  type Previews,
  type PreviewSet,
  type PreviewSource,
} from './previews';
import { readVideoMetadata } from './videoMetadata';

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
  /** Of a photo or a sidecar. */
  metadata: Decode<Metadata>;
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

  const readMetadata: Decode<Metadata> = async (source, signal) =>
    kindOf(source) === 'video'
      ? { facts: await readVideoMetadata(source) }
      : decoders.metadata(source, signal);

  const metadata = async (source: PreviewSource, signal?: AbortSignal): Promise<Metadata> =>
    (hasMetadata(source) && (await attempt(readMetadata, source, signal))) || { facts: {} };

  /** A video that this device cannot play still has its time. */
  async function decode(
    source: PreviewSource,
    signal?: AbortSignal,
    limit?: Limit,
  ): Promise<PreviewSet> {
    if (isStill(source))
      return (await attempt(decoders.photo, source, signal, limit)) ?? NO_PREVIEWS;
    const [{ facts }, set = NO_PREVIEWS] = await Promise.all([
      metadata(source, signal),
      isSidecar(source) ? undefined : attempt(decoders.video, source, signal, limit),
    ]);
    return { ...set, facts: { ...facts, ...set.facts } };
  }

  return {
    make: async (source, signal, isUrgent) =>
      source.size > 0 && hasMetadata(source)
        ? unlessCancelled(decode(source, signal, isUrgent ? urgent : usual), signal)
        : NO_PREVIEWS,
    metadata,
    captureTime: async (source) => (await metadata(source)).facts.capturedAt,
  };
}
