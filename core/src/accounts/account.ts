import type { Api } from '../api/transport/client';
import type { AccountKeys } from '../crypto/accountKeys';
import type { Primitives } from '../crypto/primitives';

/** An unlocked account on one device: the first argument of whatever an owner or member does. */
export interface Account {
  userId: string;
  email: string;
  api: Api;
  primitives: Primitives;
  keys: AccountKeys;
}
