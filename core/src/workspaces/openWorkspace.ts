import type { Account } from '../accounts/account';
import type { Clock } from '../clock';
import type { Item } from '../library/item';
import type { Library } from '../library/library';
import type { Change } from '../library/replica';
import type { SyncedRows } from '../sync/syncedRows';
import type { Workspace } from './workspace';

/** A workspace with its index, kept up to date on this device. Its properties are always the latest. */
export interface OpenWorkspace {
  readonly account: Account;
  readonly clock: Clock;
  readonly workspace: Workspace;
  readonly library: Library;
  /** Its galleries, links and the like, which sync apart from its files. */
  readonly rows: SyncedRows;
  /** Resolves with the whole index, holding every change committed before the call. */
  sync(): Promise<Library>;
  /** An item as the server last gave it, deleted or not, without this device's changes since. */
  confirmed(id: string): Item | undefined;
  /** Shows `expected` at once, runs `write` after earlier ones, and takes it back if that fails. */
  change(expected: Change, write: () => Promise<unknown>): Promise<void>;
}

/** Enough to read what is kept beside the index, such as galleries and requests. */
export type Member = Pick<OpenWorkspace, 'account' | 'workspace'>;
