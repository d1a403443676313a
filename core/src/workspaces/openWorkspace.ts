import type { Account } from '../accounts/account';
import type { Library } from '../library/library';
import type { Workspace } from './workspace';

/** A workspace with its index, kept up to date on this device. Its properties are always the latest. */
export interface OpenWorkspace {
  readonly account: Account;
  readonly workspace: Workspace;
  readonly library: Library;
  /** Resolves with the whole index, holding every change committed before the call. */
  sync(): Promise<Library>;
}
