import type { Bytes } from '../bytes';
import type { Span } from '../crypto/contentSizes';

export const UNKNOWN_TYPE = 'application/octet-stream';

/** What is known about a file without reading it. */
export interface SourceFacts {
  name: string;
  mimeType: string;
  size: number;
  modifiedAt: number | null;
  /** Where the device finds the file again, such as a phone's `file://` or `content://` address. */
  uri?: string;
}

/** A file on this device, read a range at a time. */
export interface SourceFile extends SourceFacts {
  /** The same bytes for a browser's decoders, which take a `Blob` where a phone's take `uri`. */
  blob?: Blob;
  read(range: Span): Promise<Bytes>;
}

export function sourceFromBytes(name: string, mimeType: string, bytes: Bytes): SourceFile {
  return {
    name,
    mimeType,
    size: bytes.length,
    modifiedAt: null,
    read: async ({ start, end }) => bytes.subarray(start, end),
  };
}

export function sourceFromFile(file: File): SourceFile {
  return {
    name: file.name,
    mimeType: file.type || UNKNOWN_TYPE,
    size: file.size,
    modifiedAt: file.lastModified,
    blob: file,
    read: async ({ start, end }) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
  };
}
