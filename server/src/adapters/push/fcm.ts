import type { PushMessage } from '@glassine/core/api/contracts/notifications';
import { CHANNELS } from '@glassine/core/notifications/channels';
import * as z from 'zod';
import { createAccessTokens, type ServiceAccount } from '../google/serviceAccount';
import {
  failedOutcome,
  PUSH_LIFETIME_SECONDS,
  PUSH_TIMEOUT_MS,
  type PushSender,
} from './pushSender';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const fault = z.object({
  error: z.object({
    message: z.string().default(''),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

async function blamesToken(response: Response): Promise<boolean> {
  const { error } = fault.safeParse(await response.json().catch(() => null)).data ?? {};
  return (error?.details ?? []).some(
    ({ errorCode }) =>
      errorCode === 'UNREGISTERED' ||
      (errorCode === 'INVALID_ARGUMENT' && error?.message.includes('registration token')),
  );
}

/** A data message, in the keys that expo-notifications builds a notification from. */
function toFcmMessage(
  token: string,
  { tag, title, body, silent, badge, target }: PushMessage,
): object {
  return {
    token,
    android: {
      priority: silent ? 'normal' : 'high',
      ttl: `${PUSH_LIFETIME_SECONDS}s`,
      // FCM keeps four collapse keys for an absent phone, so only updates may use one up.
      collapse_key: silent ? tag : undefined,
    },
    data: {
      title,
      message: body,
      tag,
      channelId: silent ? CHANNELS.updates : CHANNELS.activity,
      badge: badge?.toString(),
      body: JSON.stringify(target ?? {}),
    },
  };
}

export function createFcmSender(account: ServiceAccount, baseUrl: string): PushSender {
  const accessToken = createAccessTokens(account, SCOPE);
  return {
    accepts: (token) => /^[\w:.-]+$/.test(token),
    async send(token, message) {
      const response = await fetch(`${baseUrl}/v1/projects/${account.project_id}/messages:send`, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${await accessToken()}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify({ message: toFcmMessage(token, message) }),
        signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
      });
      if (await blamesToken(response)) return { status: 'gone' };
      return response.ok ? { status: 'sent' } : failedOutcome(response);
    },
  };
}
