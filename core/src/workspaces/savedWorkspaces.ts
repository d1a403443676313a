import type { Vault } from '../accounts/vault';
import { fromBase64, toBase64, type Base64 } from '../bytes';
import type { Workspace } from './workspace';

const VAULT_KEY = 'workspaces-1';

interface Saved extends Omit<Workspace, 'keyring'> {
  keyVersion: number;
  keys: [version: number, key: Base64][];
}

export function saveWorkspaces(vault: Vault, workspaces: readonly Workspace[]): Promise<void> {
  const saved = workspaces.map(({ keyring: { keyVersion, keys }, ...rest }): Saved => ({
    ...rest,
    keyVersion,
    keys: [...keys].map(([version, key]) => [version, toBase64(key)]),
  }));
  return vault.setJson(VAULT_KEY, saved);
}

export async function readSavedWorkspaces(vault: Vault): Promise<Workspace[]> {
  const saved = (await vault.getJson<Saved[]>(VAULT_KEY)) ?? [];
  return saved.map(({ keyVersion, keys, ...rest }) => ({
    ...rest,
    keyring: {
      workspaceId: rest.id,
      keyVersion,
      keys: new Map(keys.map(([version, key]) => [version, fromBase64(key)])),
    },
  }));
}
