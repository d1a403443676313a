import { createParser } from 'eventsource-parser';
import { SECOND, type Clock } from '../../clock';
import { liveEvent, type LiveEvent } from '../contracts/events';
import { untilSilent } from './silence';

const FIRST_RETRY_MS = SECOND / 4;
const LONGEST_RETRY_MS = 30 * SECOND;

export interface EventSource {
  url: string;
  headers(): Record<string, string>;
  clock: Clock;
  /** Events may have been missed before this, so it is the time to fetch again. */
  onOpen(): void;
  onEvent(event: LiveEvent): void;
  /** The server turned the stream down with this status. It is tried again all the same. */
  onRefusal?(status: number): void;
}

function listen(source: EventSource, stop: AbortSignal, onHeard: () => void): Promise<void> {
  return untilSilent(stop, async (signal, heard) => {
    const headers = { ...source.headers(), accept: 'text/event-stream' };
    const response = await fetch(source.url, { headers, signal });
    const isStream = response.headers.get('content-type')?.startsWith('text/event-stream');
    if (!isStream || !response.body) return source.onRefusal?.(response.status);

    source.onOpen();
    const parser = createParser({
      onEvent({ data }) {
        onHeard();
        source.onEvent(liveEvent.parse(JSON.parse(data)));
      },
    });
    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      heard();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  });
}

/** Follows a stream of server-sent events through every cut, until the returned function is called. */
export function followEvents(source: EventSource): () => void {
  const stop = new AbortController();
  let retryMs = FIRST_RETRY_MS;
  let cancelRetry: (() => void) | undefined;

  function retry(): void {
    if (stop.signal.aborted) return;
    // The spread keeps every device from returning to a restarted server at once.
    cancelRetry = source.clock.after(retryMs * (0.5 + Math.random()), connect);
    retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
  }

  function connect(): void {
    listen(source, stop.signal, () => (retryMs = FIRST_RETRY_MS)).then(retry, retry);
  }

  connect();
  return () => {
    stop.abort();
    cancelRetry?.();
  };
}
