import type { Bytes } from '@glassine/core/bytes';
import type { Clock } from '@glassine/core/clock';
import { encryptWhole } from '@glassine/core/crypto/content';
import type { Span } from '@glassine/core/crypto/contentSizes';
import { newId, newKey } from '@glassine/core/crypto/random';
import { openRemoteFile, type RemoteFile } from '@glassine/core/downloads/remoteFile';
import { primitives } from './primitives';

interface ServedFile {
  file: RemoteFile;
  requests: Span[];
  waitsMs: number[];
}

/** Stands between the server and the reader. It may throw, wait or change the answer. */
type Network = (answer: Bytes, requestNumber: number) => Bytes | Promise<Bytes>;

/** Encrypts these bytes and serves them from memory, with a clock on which no wait takes time. */
export async function serveFile(
  plain: Bytes,
  network: Network = (answer) => answer,
): Promise<ServedFile> {
  const key = {
    fileId: newId(primitives),
    rendition: 'original',
    key: newKey(primitives),
  } as const;
  const stored = await encryptWhole(primitives, key, plain);
  const requests: Span[] = [];
  const waitsMs: number[] = [];
  const clock: Clock = {
    now: () => 0,
    after(delayMs, action) {
      waitsMs.push(delayMs);
      const timer = setTimeout(action);
      return () => clearTimeout(timer);
    },
  };
  const file = openRemoteFile({
    cipher: primitives,
    content: { ...key, plainSize: plain.length },
    clock,
    fetchRange: async (range) =>
      network(stored.slice(range.start, range.end), requests.push(range)),
  });
  return { file, requests, waitsMs };
}
