import type { Keyring } from '../crypto/workspaceKeys';
import type { Role } from '../rules/roles';

/** A workspace as one member sees it, decrypted. */
export interface Workspace {
  id: string;
  /** On a device's list, another owner's may end in that owner's name: see `withDistinctNames`. */
  name: string;
  role: Role;
  ownerId: string;
  /** The owner's display name, or their address if they have none. */
  ownerName: string;
  keyring: Keyring;
  createdAt: number;
}

/** "Weddings · Mara" for another owner's workspace, and the name alone for one's own. */
export function nameWithOwner({ name, role, ownerName }: Workspace): string {
  const owner = ` · ${ownerName}`;
  return role === 'owner' || name.endsWith(owner) ? name : name + owner;
}

/**
 * Adds its owner to a name that could be taken for another in the list, or for one's own, as
 * `firstName` always can. Only an owner renames, so such a name is never sent to the server.
 */
export function withDistinctNames(all: readonly Workspace[], firstName: string): Workspace[] {
  const names = [firstName, ...all.map(({ name }) => name)].map((name) => name.toLowerCase());
  const isAmbiguous = ({ name }: Workspace): boolean =>
    names.indexOf(name.toLowerCase()) !== names.lastIndexOf(name.toLowerCase());
  return all.map((one) => (isAmbiguous(one) ? { ...one, name: nameWithOwner(one) } : one));
}
