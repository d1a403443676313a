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

/** The year, month, day, hour, minute and second on a ZIP's first file. */
export function firstDateIn(zip: Buffer): string {
  const [time, day] = [zip.readUInt16LE(10), zip.readUInt16LE(12)];
  const date = [1980 + (day >> 9), (day >> 5) & 15, day & 31];
  return [...date, time >> 11, (time >> 5) & 63, 2 * (time & 31)].join(' ');
}
