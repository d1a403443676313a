import { createParser } from 'eventsource-parser';
import { SECOND, type Clock } from '../../clock';
import { backOffMs, type BackOff } from '../../pacing';
import { liveEvent, type LiveEvent } from '../contracts/events';
import { untilSilent } from './silence';

const BACK_OFF: BackOff = { firstMs: SECOND / 4, longestMs: 30 * SECOND };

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
  let waits = 0;
  let cancelRetry: (() => void) | undefined;

  function retry(): void {
    if (stop.signal.aborted) return;
    // The spread keeps every device from returning to a restarted server at once.
    cancelRetry = source.clock.after(backOffMs(BACK_OFF, waits++) * (0.5 + Math.random()), connect);
  }

  function connect(): void {
    listen(source, stop.signal, () => (waits = 0)).then(retry, retry);
  }

  connect();
  return () => {
    stop.abort();
    cancelRetry?.();
  };
}
