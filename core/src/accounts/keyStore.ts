import type { Bytes } from '../bytes';
import type { SavedSession } from './savedSession';

/** Guards that show a system prompt before the key is released. */
const PROMPTS = ['faceId', 'touchId', 'biometrics', 'passcode', 'passkey'] as const;
export type Prompt = (typeof PROMPTS)[number];

/**
 * What stands between a person and the key on one device. Under `phrase` no key is stored.
 * `undecided` holds a new account's key until its owner has saved the kit and chosen.
 */
export type Guard = Prompt | 'trusted' | 'phrase' | 'undecided';

export const isPrompt = (guard: Guard | null): guard is Prompt =>
  PROMPTS.some((prompt) => prompt === guard);

export type UnlockRefusal = 'cancelled' | 'notRecognised' | 'usePasscode' | 'unsupported';

const FAILURES_BEFORE_PASSCODE = 3;

export const offersPasscode = (refusals: UnlockRefusal[]): boolean =>
  refusals.includes('usePasscode') ||
  refusals.filter((refusal) => refusal === 'notRecognised').length >= FAILURES_BEFORE_PASSCODE;

export class UnlockError extends Error {
  override name = 'UnlockError';
  readonly reason: UnlockRefusal;

  constructor(reason: UnlockRefusal) {
    super(`The key was not released: ${reason}`);
    this.reason = reason;
  }
}

export type KeyOwner = Pick<SavedSession, 'userId' | 'email'>;

/** Keys are filed by account id, because a keychain outlives both sessions and reinstalls. */
export interface KeyStore {
  loadSession(): Promise<SavedSession | null>;
  saveSession(session: SavedSession | null): Promise<void>;
  /** A short text that is needed while nobody is signed in, and that no wipe removes. */
  loadText(key: string): Promise<string | null>;
  saveText(key: string, text: string | null): Promise<void>;
  /** What this device can offer, best first. With only one, nobody is asked. */
  guards(): Promise<[Guard, ...Guard[]]>;
  guardOf(userId: string): Promise<Guard | null>;
  /** Throws an `UnlockError`, and changes nothing, if the guard could not be set up. */
  save(owner: KeyOwner, secret: Bytes, guard: Guard): Promise<void>;
  /** Null when the key is missing. Throws an `UnlockError` when the prompt was not passed. */
  release(userId: string, options?: { withPasscode: boolean }): Promise<Bytes | null>;
  forget(userId: string): Promise<void>;
}
