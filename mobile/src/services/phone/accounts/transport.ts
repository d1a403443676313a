import { axiosTransport } from '@glassine/core/api/transport/axiosTransport';
import type { Transport } from '@glassine/core/api/transport/client';
import { readBody } from '@glassine/core/api/transport/readBody';
import { untilSilent } from '@glassine/core/api/transport/silence';

export const transport: Transport = {
  text: axiosTransport.text,
  // Expo's `fetch` hands over bytes. Through axios they come as base64, for JavaScript to decode.
  bytes: ({ url, ...request }) =>
    untilSilent(request.signal, async (signal, heard) => {
      const response = await fetch(url, { ...request, signal });
      const body = await readBody(response, heard);
      // On Android, a connection that is cut early can look like the end of the body.
      if (body.length < Number(response.headers.get('content-length'))) {
        throw new Error('The answer was cut');
      }
      return { status: response.status, body };
    }),
};
