import { TIMEOUT_MS } from '@glassine/core/api/transport/client';
import { transport } from './transport';

const request = { method: 'GET', url: 'https://glassine.test/1', headers: { range: 'bytes=0-2' } };

/** Each chunk comes just before the transfer would count as silent. */
function download(chunks: number[][]) {
  const fetching = jest.spyOn(globalThis, 'fetch').mockImplementationOnce(async (_url, init) => {
    async function read() {
      jest.advanceTimersByTime(TIMEOUT_MS - 1);
      if (init.signal.aborted) throw new Error('Aborted');
      const chunk = chunks.shift();
      return { done: !chunk, value: chunk && Uint8Array.from(chunk) };
    }
    const headers = new Map([['content-length', '3']]);
    return { status: 206, headers, body: { getReader: () => ({ read }) } };
  });
  return { fetching, answer: transport.bytes(request) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a slow download arrives whole, past the empty chunk that it may start with', async () => {
  const { fetching, answer } = download([[], [1, 2], [3]]);
  expect(await answer).toEqual({ status: 206, body: Uint8Array.of(1, 2, 3) });
  expect(fetching.mock.lastCall).toMatchObject([request.url, { headers: request.headers }]);
});

test('a body that ends short is no answer', async () => {
  await expect(download([[1, 2]]).answer).rejects.toThrow('The answer was cut');
});
