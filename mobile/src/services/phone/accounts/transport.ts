import { axiosTransport } from '@glassine/core/api/axiosTransport';
import type { Transport } from '@glassine/core/api/client';
import { untilSilent } from '@glassine/core/api/silence';
import type { Bytes } from '@glassine/core/bytes';

async function readBody({ body, headers }: Response, heard: () => void): Promise<Bytes> {
  const chunks: Bytes[] = [];
  const reader = body?.getReader();
  for (let next = await reader?.read(); next?.value; next = await reader?.read()) {
    heard();
    chunks.push(next.value);
  }

  const whole = new Uint8Array(chunks.reduce((size, { length }) => size + length, 0));
  // On Android, a connection that is cut early can look like the end of the body.
  if (whole.length < Number(headers.get('content-length'))) throw new Error('The answer was cut');
  let filled = 0;
  for (const chunk of chunks) {
    whole.set(chunk, filled);
    filled += chunk.length;
  }
  return whole;
}

export const transport: Transport = {
  text: axiosTransport.text,
  // Expo's `fetch` hands over bytes. Through axios they come as base64, for JavaScript to decode.
  bytes: ({ url, ...request }) =>
    untilSilent(request.signal, async (signal, heard) => {
      const response = await fetch(url, { ...request, signal });
      return { status: response.status, body: await readBody(response, heard) };
    }),
};
