import type { Keyring } from '../crypto/workspaceKeys';
import type { Role } from '../rules/roles';

/** A workspace as one member sees it, decrypted. */
export interface Workspace {
  id: string;
  name: string;
  role: Role;
  ownerId: string;
  /** The owner's display name, or their address if they have none. */
  ownerName: string;
  keyring: Keyring;
  createdAt: number;
}
