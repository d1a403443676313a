import type { DropListener, PickKind } from '@glassine/core/uploads/browser/pickers';
import type { Claim } from '@glassine/core/uploads/queue/queue';
import type { SealPart } from '@glassine/core/uploads/sending/sealing';
import type { Picked } from '@glassine/core/uploads/picking/source';
import type { SourceAccess } from '@glassine/core/uploads/picking/heldSources';
import type { Transfer } from '@glassine/core/uploads/sending/transfer';

type Undo = () => void;

interface Uploader {
  /** Empty when the person cancels, and `denied` when the system refuses access to photos. */
  pick(kind: PickKind): Promise<Picked | 'denied'>;
  sources: SourceAccess;
  transfer: Transfer;
  /** True where the system carries on with parts in flight while the app is suspended. */
  sendsWhileAsleep: boolean;
  keepAwake(): Undo;
  /** Shows a system notification, if they are allowed. */
  notify(title: string, body: string): Promise<void>;
  /** A phone's: deletes the copies that its pickers made. */
  wipe?(): void;
  /** The rest are a browser's, which has workers, tabs and a desktop to drag from. */
  sealPart?: SealPart;
  claim?: Claim;
  watchDrops?(listener: DropListener): Undo;
}

export interface UploadsServices {
  uploader: Uploader;
}
