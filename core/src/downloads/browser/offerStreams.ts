import type { Bytes } from '../../bytes';
import { cancellation } from '../../cancelling';
import type { StreamHead, StreamPiece, StreamQuestion, StreamRequest } from './streamMessages';

export interface StreamAnswer {
  head: NonNullable<StreamHead>;
  body?: AsyncIterator<Bytes, void>;
  onEnd?(): void;
  onFailure?(error: unknown): void;
}

/** `signal` aborts when the browser wants no more, as on a seek or a cancelled download. */
type Answerer = (range: string | null, signal: AbortSignal) => StreamAnswer;

function feed(port: MessagePort, range: string | null, answerer: Answerer): void {
  const controller = new AbortController();
  const { head, body, onEnd, onFailure } = answerer(range, controller.signal);

  function close(last: StreamPiece): void {
    port.postMessage(last);
    port.close();
    controller.abort();
  }

  port.onmessage = async ({ data }: MessageEvent<StreamRequest>) => {
    try {
      if (data === 'cancel') throw cancellation();
      const piece = (await body?.next())?.value;
      if (piece) return port.postMessage(piece);
      close('end');
      onEnd?.();
    } catch (error) {
      close('failed');
      onFailure?.(error);
    }
  };
  port.postMessage(head);
}

/** The page's half: it answers the service worker for each path put in the returned map. */
export function offerStreams(container: ServiceWorkerContainer | undefined): Map<string, Answerer> {
  const offers = new Map<string, Answerer>();
  container?.addEventListener('message', (event: MessageEvent<Partial<StreamQuestion> | null>) => {
    const [port] = event.ports;
    if (!port || !event.data?.streamPath) return;
    const answerer = offers.get(event.data.streamPath);
    if (answerer) feed(port, event.data.range ?? null, answerer);
    else port.postMessage(null);
  });
  container?.startMessages();
  return offers;
}
