import type { ApiError } from '../api/errors';
import type { Guard } from './keyStore';

/** What the screens know of the session. It holds no key or token. */
export interface SessionState {
  stage: 'starting' | 'failed' | 'signedOut' | 'locked' | 'kit' | 'guard' | 'unlocked';
  email: string;
  /** Null when the key is missing on this device. */
  guard: Guard | null;
  /** True from the first unlock until sign-out. A later lock covers the app, and uploads go on. */
  running: boolean;
  /** Why a session ended without being asked to. `deleting` is a revocation after an unanswered Delete account. */
  notice: 'revoked' | 'deleting' | 'lapsed' | null;
  /** Why a start failed, where there are words for it. */
  failure: Pick<ApiError, 'status' | 'code' | 'message'> | null;
  /** The server has refused this release. Only an update clears it. */
  appTooOld?: true;
}

export const STARTING: SessionState = {
  stage: 'starting',
  email: '',
  guard: null,
  running: false,
  notice: null,
  failure: null,
};
