import type { Account } from '@glassine/core/accounts/account';
import type { OpenAccount } from '@glassine/core/accounts/DeviceSession';
import type { Vault } from '@glassine/core/accounts/vault';
import { createContext } from 'react';
import { useProvided } from '../../useProvided';

export const OpenAccountContext = createContext<OpenAccount | null>(null);

export function useOpenAccount(): OpenAccount {
  return useProvided(OpenAccountContext, 'SessionGate');
}

export const useAccount = (): Account => useOpenAccount().account;

export const useVault = (): Vault => useOpenAccount().vault;
