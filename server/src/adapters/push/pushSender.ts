import type { DeviceToken, PushMessage } from '@glassine/core/api/contracts/notifications';
import { DAY, SECOND } from '@glassine/core/clock';

export const PUSH_TIMEOUT_MS = 10 * SECOND;

/** How long a push service keeps trying a device that is switched off. */
export const PUSH_LIFETIME_SECONDS = (3 * DAY) / SECOND;

export type PushOutcome =
  | { status: 'sent' }
  /** The token will never work again. */
  | { status: 'gone' }
  | { status: 'busy'; reason: string; waitMs?: number }
  /** Our credentials or our request are wrong, and an operator has to look. */
  | { status: 'refused'; reason: string };

export interface PushSender {
  accepts(token: string): boolean;
  /** Rejects when the service could not be reached. */
  send(token: string, message: PushMessage): Promise<PushOutcome>;
}

/** A platform with no credentials has no sender. */
export interface PushSenders extends Partial<Record<DeviceToken['platform'], PushSender>> {
  web: PushSender & { publicKey: string };
}

export const isBusyStatus = (status: number): boolean => status === 429 || status >= 500;

export function failedOutcome(response: Response): PushOutcome {
  const reason = `HTTP ${response.status}`;
  if (!isBusyStatus(response.status)) return { status: 'refused', reason };
  return {
    status: 'busy',
    reason,
    waitMs: Number(response.headers.get('retry-after')) * SECOND || undefined,
  };
}
