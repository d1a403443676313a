import type { OpenAccount } from '@glassine/core/accounts/DeviceSession';
import { makeAccountKeys } from '@glassine/core/accounts/keys';
import { openVault } from '@glassine/core/accounts/vault';
import type { Profile } from '@glassine/core/api/contracts/accounts';
import { createApi, type Api, type Transport } from '@glassine/core/api/transport/client';
import type { Primitives } from '@glassine/core/crypto/primitives';
import { newId } from '@glassine/core/crypto/random';
import { createSodiumBoxes } from '@glassine/core/crypto/sodiumBoxes';
import sodium from 'libsodium-wrappers';
import { Fragment } from 'react';
import { memoryKeyStore, memoryStore } from '../../dev/standIns/memoryDevice';
import { sameThreadCipher } from '../../dev/testing/sameThreadCipher';
import type { AccountsServices } from '../src/services/types/accounts';
import type { ServiceFactory } from '../src/services/types/general';

const primitives: Primitives = {
  // So that what a press sets off has ended when its `act` does.
  ...sameThreadCipher,
  ...createSodiumBoxes(() => sodium.ready.then(() => sodium)),
};

const unreachable = (): Promise<never> => Promise.reject(new Error('There is no server here'));
const transport: Transport = { text: unreachable, bytes: unreachable };

export const accountsServices: ServiceFactory<AccountsServices> = () => ({
  primitives,
  transport,
  keyStore: memoryKeyStore(['faceId']),
  askToKeepKey: null,
  deviceName: 'Test phone',
  promptIdentity: jest.fn(async () => null),
  AppleButton: null,
  kitOutlets: { save: jest.fn(), share: jest.fn() },
  blockScreenshots: jest.fn(() => jest.fn()),
  hideInAppSwitcher: jest.fn(() => jest.fn()),
  Cover: Fragment,
  WelcomeAccessory: null,
});

const offline = createApi({ baseUrl: 'https://glassine.example', transport });

/** A value for `OpenAccountContext`, with real keys. Without an `api` it is offline. */
export async function testOpenAccount(
  api: Api = offline,
  overrides: Partial<Profile> = {},
): Promise<OpenAccount> {
  const { id = newId(primitives), email = 'mara@studio.example' } = overrides;
  const made = await makeAccountKeys({ userId: id, email, api: offline, primitives });
  const account = { ...made.account, api };
  const profile: Profile = {
    id,
    email,
    displayName: 'Mara Lindqvist',
    keys: made.stored,
    kitConfirmedAt: 1,
    plan: 'free',
    storageUsed: 0,
    startOverAt: null,
    ...overrides,
  };
  return { account, profile, vault: openVault(account, memoryStore()) };
}
