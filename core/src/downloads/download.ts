import type { Bytes } from '../bytes';
import { mimeTypeOf, type Typed } from '../previews/kinds';
import type { RemoteFile } from './remoteFile';
import { safeName } from './safeNames';
import { streamFile, type Watching } from './streams';

/** Something to save: one file, or a ZIP. Its stream throws rather than end short. */
export interface Download {
  name: string;
  mimeType: string;
  size: number;
  /** It is put together as it goes, and `size` says nothing. */
  isOpenEnded?: boolean;
  stream(watching?: Watching): AsyncGenerator<Bytes, void>;
}

/** An address on this device for decrypted bytes, valid until it is released. */
export interface LocalUrl {
  url: string;
  release(): void;
}

export function fileDownload(typed: Typed, file: RemoteFile): Download {
  return {
    name: safeName(typed.name),
    mimeType: mimeTypeOf(typed),
    size: file.size,
    stream: (watching) => streamFile(file, watching),
  };
}

/** For something made on this device, such as a CSV. */
export function bytesDownload(typed: Typed, bytes: Bytes): Download {
  return fileDownload(typed, {
    size: bytes.length,
    read: async ({ start, end }) => bytes.subarray(start, end),
  });
}

/** For browsers. Each piece becomes a Blob at once, which a browser may move to disk. */
export async function toFile(download: Download, watching?: Watching): Promise<File> {
  const pieces: Blob[] = [];
  for await (const bytes of download.stream(watching)) pieces.push(new Blob([bytes]));
  return new File(pieces, download.name, { type: download.mimeType });
}
