import type { HttpRequest, Transport } from '@glassine/core/api/transport/client';
import { readBody } from '@glassine/core/api/transport/readBody';
import { untilSilent } from '@glassine/core/api/transport/silence';
import { bytesToText } from '@glassine/core/bytes';
import { readAtOnce, type Reply } from './earlyReplies';

/** A thumbnail is over too soon to be worth watching, which costs a stream and several tasks. */
const SMALL_BYTES = 64_000;

async function read(response: Response, heard: () => void): Promise<Reply> {
  if (Number(response.headers.get('content-length') ?? Infinity) <= SMALL_BYTES) {
    heard();
    return readAtOnce(response);
  }
  return { status: response.status, body: await readBody(response, heard) };
}

const bytes = ({ url, ...request }: HttpRequest): Promise<Reply> =>
  untilSilent(request.signal, async (signal, heard) => {
    const early = window.earlyReplies?.take(url, signal);
    // Through its cache, Chromium sends each range of a file only once the last has been answered.
    return early ?? read(await fetch(url, { ...request, signal, cache: 'no-store' }), heard);
  });

/** The app uses axios, which alone would take a quarter of this page's script budget. */
export const fetchTransport: Transport = {
  bytes,
  isOnline: () => navigator.onLine,
  async text(request) {
    const { status, body } = await bytes(request);
    return { status, body: bytesToText(body) };
  },
};
