import type { Bytes } from '../../bytes';
import type { Span } from '../../crypto/contentSizes';
import type { StudioRecord } from '../../crypto/itemKeys';
import type { Watching } from '../../downloads/streams';
import { mimeTypeOf } from '../../previews/kinds';
import type { PreviewSet } from '../../previews/previews';
import { comparableName, repairName } from '../../rules/names';
import { UploadError } from '../failures';

/** What is known about a file without reading it. */
export interface SourceFacts {
  name: string;
  mimeType: string;
  size: number;
  modifiedAt: number | null;
  /** For a phone's fresh copy of a picked file, the date of what was picked. */
  originalDate?: number;
  /** Where the device finds the file again, such as a phone's `file://` or `content://` address. */
  uri?: string;
  /** The picked or dropped folders that it is inside, outermost first. */
  folders?: string[];
  /** For each of `folders`, whether it is the copy of a received one, held back from links. */
  heldFolders?: boolean[];
}

/** A file on this device, read a range at a time. */
export interface SourceFile extends SourceFacts {
  /** The same bytes for a browser's decoders, which take a `Blob` where a phone's take `uri`. */
  blob?: Blob;
  /** A source that may take long over a part reports progress, or it is taken to have hung. */
  read(range: Span, watching?: Watching): Promise<Bytes>;
  /** For a file whose pictures exist already. It never rejects. */
  previews?(): Promise<PreviewSet>;
  /** What the studio already knows about it, as for a copy from another workspace. */
  studio?: StudioRecord;
  /** The copy of a received file is held back from links, as that file is. */
  isHeld?: boolean;
}

export interface Picked {
  files: SourceFile[];
  /** The paths of the picked folders that hold no file, where the platform tells of them. */
  emptyFolders?: string[][];
}

export const isSameVersion = (one: SourceFacts, other: SourceFacts): boolean =>
  one.size === other.size && one.modifiedAt === other.modifiedAt;

/** Equal for one file picked twice. */
export const versionOf = ({ size, modifiedAt, name }: SourceFacts): string =>
  `${size}/${modifiedAt}/${comparableName(name)}`;

/** The folders that a file came in, by the names that they would have in the Library. */
export const foldersOf = ({ folders = [] }: SourceFacts): string[] =>
  folders.map((name) => repairName(name, 'folder'));

export function factsOf(source: SourceFacts): SourceFacts {
  const { name, size, modifiedAt, originalDate, uri, folders, heldFolders } = source;
  const mimeType = mimeTypeOf(source);
  return { name, mimeType, size, modifiedAt, originalDate, uri, folders, heldFolders };
}

/** A browser's address only finds a handle again, so its decoders must not be given it. */
export const forDecoding = (source: SourceFile): SourceFile =>
  source.blob ? { ...source, uri: undefined } : source;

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
    mimeType: file.type,
    size: file.size,
    modifiedAt: file.lastModified,
    blob: file,
    async read({ start, end }) {
      try {
        return new Uint8Array(await file.slice(start, end).arrayBuffer());
      } catch (error) {
        // A browser refuses to read a file that was altered after it was picked.
        throw new UploadError((error as Error).name === 'NotFoundError' ? 'missing' : 'changed');
      }
    },
  };
}

const SYSTEM_FILES = /^(\.DS_Store|\._.*|Thumbs\.db|ehthumbs\.db|desktop\.ini|Icon\r)$/i;
const SYSTEM_FOLDERS = /^(__MACOSX|\$RECYCLE\.BIN|System Volume Information|@eaDir)$/i;

const isHidden = (name: string): boolean => name.startsWith('.');

/** The first name of a path was chosen by hand, and is kept whatever it is. */
export const isInSystemFolder = (path: readonly string[]): boolean =>
  path.slice(1).some((name) => isHidden(name) || SYSTEM_FOLDERS.test(name));

/** What systems leave in folders. */
export const isSystemFile = ({ name, folders = [] }: SourceFacts): boolean =>
  SYSTEM_FILES.test(name) || isInSystemFolder([...folders, name]);

/** Joins what a folder's entries hold. One with nothing but a `.DS_Store` in it is empty. */
export function pickedFolder(path: string[], entries: readonly Picked[]): Required<Picked> {
  const files = entries.flatMap((entry) => entry.files);
  const emptyFolders = entries.flatMap((entry) => entry.emptyFolders ?? []);
  const isEmpty = path.length > 0 && files.every(isSystemFile);
  return { files, emptyFolders: isEmpty ? [path, ...emptyFolders] : emptyFolders };
}
