import type { Bytes } from '../../bytes';
import type { StreamHead, StreamPiece, StreamQuestion, StreamRequest } from './streamMessages';

interface Page {
  postMessage(question: StreamQuestion, transfer: Transferable[]): void;
}

interface Pages {
  matchAll(options: { includeUncontrolled: boolean }): Promise<readonly Page[]>;
}

/** Decrypted bytes come from our own origin here, so they must never run as a page. */
const INERT = {
  'content-security-policy': "default-src 'none'",
  'x-content-type-options': 'nosniff',
  'cache-control': 'no-store',
};

const nextMessage = <Message>(port: MessagePort): Promise<Message> =>
  new Promise((resolve) => (port.onmessage = ({ data }: MessageEvent<Message>) => resolve(data)));

function bodyFrom(port: MessagePort): ReadableStream<Bytes> {
  const ask = (request: StreamRequest): void => port.postMessage(request);
  return new ReadableStream({
    async pull(controller) {
      ask('more');
      const piece = await nextMessage<StreamPiece>(port);
      if (piece === 'failed') controller.error(new Error('The download failed'));
      else if (piece === 'end') controller.close();
      else controller.enqueue(piece);
    },
    cancel: () => ask('cancel'),
  });
}

async function askPage(page: Page, question: StreamQuestion): Promise<Response> {
  const { port1, port2 } = new MessageChannel();
  page.postMessage(question, [port2]);
  const head = await nextMessage<StreamHead>(port1);
  if (!head) throw new Error('Not this page’s stream');
  const headers = { ...head.headers, ...INERT };
  return new Response(bodyFrom(port1), { status: head.status, headers });
}

/** The service worker's half of `createBrowserDownloads`. Null for any other request. */
export function answerStream(
  request: Request,
  pages: Pages,
  prefix: string,
): Promise<Response> | null {
  const { pathname } = new URL(request.url);
  if (!pathname.startsWith(prefix)) return null;
  const question = { streamPath: pathname, range: request.headers.get('range') };
  return pages
    .matchAll({ includeUncontrolled: true })
    .then((all) => Promise.any(all.map((page) => askPage(page, question))))
    .catch(() => new Response(null, { status: 404 }));
}
