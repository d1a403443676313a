import type { HttpRequest, Transport } from '@glassine/core/api/client';
import { untilSilent } from '@glassine/core/api/silence';
import type { Bytes } from '@glassine/core/bytes';
import { takeEarlyReply } from './earlyReplies';

const send = ({ url, ...request }: HttpRequest, signal: AbortSignal): Promise<Response> =>
  takeEarlyReply(url, signal) ?? fetch(url, { ...request, signal });

async function readBody({ body }: Response, heard: () => void): Promise<Bytes> {
  const chunks: Bytes[] = [];
  const reader = body?.getReader();
  for (let read = await reader?.read(); read?.value; read = await reader?.read()) {
    chunks.push(read.value);
    heard();
  }
  const whole = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    whole.set(chunk, offset);
    offset += chunk.length;
  }
  return whole;
}

/** The app uses axios, which alone would take a quarter of this page's script budget. */
export const fetchTransport: Transport = {
  text: (request) =>
    untilSilent(request.signal, async (signal) => {
      const response = await send(request, signal);
      return { status: response.status, body: await response.text() };
    }),
  bytes: (request) =>
    untilSilent(request.signal, async (signal, heard) => {
      const response = await send(request, signal);
      return { status: response.status, body: await readBody(response, heard) };
    }),
};
