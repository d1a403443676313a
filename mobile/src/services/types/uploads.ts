import type { DropListener, PickKind } from '@glassine/core/uploads/browser/pickers';
import type { FolderAccess } from '@glassine/core/uploads/folders/tiedFolders';
import type { Claim } from '@glassine/core/uploads/queue/queue';
import type { SealPart } from '@glassine/core/uploads/sending/sealing';
import type { Picked } from '@glassine/core/uploads/picking/source';
import type { SourceAccess } from '@glassine/core/uploads/picking/heldSources';
import type { BackgroundSession } from '@glassine/core/uploads/sending/sendAhead';
import type { Transfer } from '@glassine/core/uploads/sending/transfer';

type Undo = () => void;

interface Notice {
  title: string;
  body: string;
}

export interface ServiceNotice extends Notice {
  percent: number;
}

/** Android's foreground service, whose notification shows the progress. */
export interface PhoneService {
  /** Rejects if the system refuses. */
  start(notice: ServiceNotice): Promise<void>;
  show(notice: ServiceNotice): Promise<void>;
  stop(): Promise<void>;
  /** Shown even if the app has been killed by then. Each call replaces the last, and null cancels it. */
  notifyIn(delayMs: number | null, notice: Notice): Promise<void>;
}

/** For a browser that has file handles. These need a press, and may open a picker or ask. */
export interface Folders extends FolderAccess {
  /** Asks to read the files of interrupted uploads again. */
  allowUploads(): Promise<void>;
  /** With its empty folders and with addresses, but perhaps not with every file. */
  pick(): Promise<Picked | undefined>;
  /** Picks a folder to look at again and again, until it is forgotten. */
  keep(): Promise<{ id: string; name: string } | undefined>;
  allow(id: string): Promise<boolean>;
  /** Picks a folder to add files to. Its handle is not kept. */
  pickToWrite(): Promise<FileSystemDirectoryHandle | undefined>;
}

interface Uploader {
  /** Empty when the person cancels, and `denied` when the system refuses access to photos. */
  pick(kind: PickKind): Promise<Picked | 'denied'>;
  sources: SourceAccess;
  transfer: Transfer;
  /** How iOS and Android carry on out of sight. */
  backgroundSession?: BackgroundSession;
  foregroundService?: PhoneService;
  keepAwake(): Undo;
  /** Shows a system notification, if they are allowed. */
  notify(title: string, body: string): Promise<void>;
  /** Deletes the copies that a phone's pickers made, or the handles that a browser kept. */
  wipe?(): void;
  /** The rest are a browser's, which has workers, tabs and a desktop to drag from. */
  sealPart?: SealPart;
  claim?: Claim;
  folders?: Folders;
  watchDrops?(listener: DropListener): Undo;
}

export interface UploadsServices {
  uploader: Uploader;
}
