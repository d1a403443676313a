import * as z from 'zod';
import { CODE_LENGTH } from '../../rules/codeLength';
import { PLANS } from '../../rules/plans';
import { endpoint } from './endpoint';
import {
  byId,
  bytes,
  count,
  done,
  email,
  formId,
  id,
  plainLine,
  shortText,
  time,
  wrappedKeyBytes,
} from './fields';
import { next, pageOf, pageQuery } from './paging';

/** Spaces, dashes and full-width digits make no difference. */
export const emailedCode = z
  .string()
  .max(64)
  .overwrite((text) => text.normalize('NFKC').replace(/[\s\p{Pd}\p{Cf}]/gu, ''))
  .regex(new RegExp(`^[0-9]{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH} digits from the email.`);

export const displayName = plainLine(80);

export const publicKeyBytes = z
  .base64()
  .length(44)
  .regex(/^[^=]{43}=$/, 'A public key has 32 bytes.');

export const DEVICE_KINDS = ['phone', 'browser'] as const;

export const deviceLabel = z.object({ name: plainLine(80), kind: z.enum(DEVICE_KINDS) });
export type DeviceLabel = z.infer<typeof deviceLabel>;

const storedKeys = z.object({
  publicKey: publicKeyBytes,
  wrappedPrivateKey: wrappedKeyBytes,
  wrappedPhrase: wrappedKeyBytes,
});
export type StoredKeys = z.infer<typeof storedKeys>;

export const profile = z.object({
  id,
  email: shortText,
  displayName: shortText,
  /** Null until the first device has made them. */
  keys: storedKeys.nullable(),
  kitConfirmedAt: time.nullable(),
  plan: z.enum(PLANS),
  storageUsed: count,
  /** When the account will be emptied, if someone has asked to start over. */
  startOverAt: time.nullable(),
});
export type Profile = z.infer<typeof profile>;

export const signedIn = z.object({ token: shortText, profile });
export type SignedIn = z.infer<typeof signedIn>;

const keyProof = z.object({ answer: bytes(32) });

const device = deviceLabel.extend({
  id,
  // A later release's kind of device must still be there to sign out.
  kind: z.enum(DEVICE_KINDS).catch('browser'),
  createdAt: time,
  lastSeenAt: time,
  current: z.boolean(),
});
export type Device = z.infer<typeof device>;

export const startEmailSignIn = endpoint({
  summary: 'Mail a sign-in code',
  method: 'POST',
  path: '/auth/email/start',
  access: 'public',
  body: z.object({ email, formId }),
  response: done,
});

export const verifyEmailSignIn = endpoint({
  summary: 'Exchange a mailed code for a session',
  method: 'POST',
  path: '/auth/email/verify',
  access: 'public',
  body: z.object({
    email,
    code: emailedCode,
    /** Secret. It lets this form, and no other, give the code again if the reply is lost. */
    formId,
    device: deviceLabel.optional(),
    /** From an Apple or Google sign-in that is waiting for this proof of the address. */
    linkToken: z.string().max(2048).optional(),
  }),
  response: signedIn,
});

export const signOut = endpoint({
  summary: 'End this session',
  method: 'DELETE',
  path: '/auth/session',
  access: 'session',
  response: done,
});

export const finishSignOut = endpoint({
  summary: 'End a session whose device signed out offline, by a hash of its token',
  method: 'POST',
  path: '/auth/sign-outs',
  access: 'public',
  body: z.object({ proof: z.hex().length(64) }),
  response: done,
});

export const getProfile = endpoint({
  summary: 'Read the account',
  method: 'GET',
  path: '/account',
  access: 'session',
  response: profile,
});

export const updateProfile = endpoint({
  summary: 'Change the display name',
  method: 'PATCH',
  path: '/account',
  access: 'unlocked',
  body: z.object({ displayName }),
  response: profile,
});

export const deleteAccount = endpoint({
  summary: 'Delete the account and everything that it owns',
  method: 'POST',
  path: '/account/deletion',
  access: 'unlocked',
  body: keyProof,
  response: done,
});

export const putAccountKeys = endpoint({
  summary: 'Store the account’s keys, once',
  method: 'PUT',
  path: '/account/keys',
  access: 'session',
  body: storedKeys,
  response: profile,
});

export const getUnlockChallenge = endpoint({
  summary: 'Get a challenge sealed to the account’s public key',
  method: 'GET',
  path: '/account/challenge',
  access: 'session',
  response: z.object({ challenge: wrappedKeyBytes }),
});

export const unlockSession = endpoint({
  summary: 'Answer the challenge, so that this session reaches workspaces',
  method: 'POST',
  path: '/account/unlock',
  access: 'session',
  body: keyProof,
  response: done,
});

export const confirmKit = endpoint({
  summary: 'Record that the Emergency Kit was saved',
  method: 'POST',
  path: '/account/kit-confirmation',
  access: 'unlocked',
  response: profile,
});

export const requestStartOver = endpoint({
  summary: 'Ask for the account to be emptied in seven days',
  method: 'POST',
  path: '/account/start-over',
  access: 'session',
  response: profile,
});

export const cancelStartOver = endpoint({
  summary: 'Cancel starting over',
  method: 'DELETE',
  path: '/account/start-over',
  access: 'unlocked',
  response: profile,
});

export const thisDeviceThenLatest = (a: Device, b: Device): number =>
  Number(b.current) - Number(a.current) || b.lastSeenAt - a.lastSeenAt;

export const listDevices = endpoint({
  summary: 'List the signed-in devices',
  method: 'GET',
  path: '/account/devices',
  access: 'unlocked',
  query: pageQuery,
  response: z.object({ devices: pageOf(device), next }),
});

export const signOutDevice = endpoint({
  summary: 'Sign a device out, and have it forget the account’s key',
  method: 'DELETE',
  path: '/account/devices/:id',
  access: 'unlocked',
  params: byId,
  response: done,
});
