import type { Download, LocalUrl } from '@glassine/core/downloads/download';
import type { RemoteFile } from '@glassine/core/downloads/remoteFile';
import type { Saver } from '@glassine/core/downloads/saveInTurn';
import type { Watching } from '@glassine/core/downloads/streams';
import type { Typed } from '@glassine/core/previews/kinds';
import type { LocalSource } from '@glassine/core/previews/latePreviews';

export type Destination = 'browser' | 'photos' | 'files';

export interface Downloads {
  destinations: Destination[];
  /** Asks for whatever saving there needs. Null if that is refused. */
  openDestination(destination: Destination): Promise<Saver | null>;
  maxArchiveBytes(): number;
  /** A whole decrypted copy, until it is released. */
  localCopy(download: Download, watching?: Watching): Promise<LocalUrl & LocalSource>;
  /** An address for a video or audio player. */
  playable(typed: Typed, file: RemoteFile, watching?: Watching): Promise<LocalUrl>;
  /** Whether `playable` fetches only what is played. */
  playsRanges(): boolean;
  /** Deletes every decrypted temporary file. */
  wipe(): void;
}

export interface DownloadsServices {
  downloads: Downloads;
}
