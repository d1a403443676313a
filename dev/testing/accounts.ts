import { randomUUID } from 'node:crypto';
import type { Account } from '@glassine/core/accounts/account';
import {
  makeAccountKeys,
  openPhrase,
  unlockOnServer,
  withSecret,
  type LockedAccount,
} from '@glassine/core/accounts/keys';
import { readPhrase } from '@glassine/core/accounts/phrase';
import { openVault, type Vault } from '@glassine/core/accounts/vault';
import * as accounts from '@glassine/core/api/contracts/accounts';
import { memoryStore } from '../standIns/memoryDevice';
import { primitives } from './primitives';
import { apiFor, type Service } from './service';

export const newEmail = (): string => `${randomUUID().slice(0, 8)}@studio.example`;

export async function signInByCode(
  service: Service,
  email: string,
  device: accounts.DeviceLabel = { name: 'iPhone', kind: 'phone' },
): Promise<accounts.SignedIn> {
  const api = apiFor(service);
  await api.call(accounts.startEmailSignIn, { body: { email } });
  const code = service.mail.codeFor(email);
  return api.call(accounts.verifyEmailSignIn, { body: { email, code, device } });
}

export function lockedAccount(
  service: Service,
  { token, profile }: accounts.SignedIn,
): LockedAccount {
  return { userId: profile.id, email: profile.email, api: apiFor(service, token), primitives };
}

export const tokenOf = ({ api }: LockedAccount): string =>
  String(api.headers().authorization).replace('Bearer ', '');

/** A session that has proved its mailbox and nothing more. */
export async function signInLocked(
  service: Service,
  email = newEmail(),
  device?: accounts.DeviceLabel,
): Promise<LockedAccount> {
  return lockedAccount(service, await signInByCode(service, email, device));
}

/** What follows a first sign-in, up to a saved Emergency Kit. */
export async function setUpKeys(
  service: Service,
  signedIn: accounts.SignedIn,
  phrase?: string,
): Promise<Account> {
  const entropy = phrase === undefined ? undefined : readPhrase(phrase);
  const { account, stored } = await makeAccountKeys(lockedAccount(service, signedIn), entropy);
  await account.api.call(accounts.putAccountKeys, { body: stored });
  await unlockOnServer(account);
  await account.api.call(accounts.confirmKit);
  return account;
}

/** A new, unlocked account whose Emergency Kit is saved. It has no workspace yet. */
export async function signUp(
  service: Service,
  email = newEmail(),
  displayName?: string,
  phrase?: string,
): Promise<Account> {
  const account = await setUpKeys(service, await signInByCode(service, email), phrase);
  if (displayName) await account.api.call(accounts.updateProfile, { body: { displayName } });
  return account;
}

/** The same account, unlocked in a session of its own. */
export async function anotherDevice(
  service: Service,
  { email, keys }: Account,
  device?: accounts.DeviceLabel,
): Promise<Account> {
  const account = await withSecret(await signInLocked(service, email, device), keys.secret);
  await unlockOnServer(account);
  return account;
}

export async function phraseOf(account: Account): Promise<string[]> {
  const { keys } = await account.api.call(accounts.getProfile);
  if (!keys) throw new Error(`${account.email} has no keys`);
  return openPhrase(account, keys);
}

export const memoryVault = (account: Account): Vault => openVault(account, memoryStore());
