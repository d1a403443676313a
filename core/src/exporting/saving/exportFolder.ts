import type { Bytes } from '../../bytes';

export interface FileWriter {
  write(bytes: Bytes): Promise<void>;
  close(): Promise<void>;
  /** Leaves no part of the file behind. */
  discard(): Promise<void>;
}

/** The export's own folder on a disk. A path's parts are joined with "/". */
export interface ExportFolder {
  /** It may be there already. */
  makeFolder(path: string): Promise<void>;
  /** Replaces any that is there. */
  createFile(path: string): Promise<FileWriter>;
  /** Undefined if it is not there. */
  sizeOf(path: string): Promise<number | undefined>;
}

export function splitPath(path: string): [folder: string, name: string] {
  const slash = path.lastIndexOf('/');
  return [path.slice(0, Math.max(0, slash)), path.slice(slash + 1)];
}
