import type { Account } from '@glassine/core/accounts/account';
import type { OpenAccount } from '@glassine/core/accounts/DeviceSession';
import type { Vault } from '@glassine/core/accounts/vault';
import { createContext, use } from 'react';

export const OpenAccountContext = createContext<OpenAccount | null>(null);

export function useOpenAccount(): OpenAccount {
  const open = use(OpenAccountContext);
  if (!open) throw new Error('useAccount needs AccountGate above it.');
  return open;
}

export const useAccount = (): Account => useOpenAccount().account;

export const useVault = (): Vault => useOpenAccount().vault;
