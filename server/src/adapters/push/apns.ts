import type { PushMessage } from '@glassine/core/api/contracts/notifications';
import { MINUTE } from '@glassine/core/clock';
import apn from '@parse/node-apn';
import {
  isBusyStatus,
  PUSH_LIFETIME_SECONDS,
  PUSH_TIMEOUT_MS,
  type PushOutcome,
  type PushSender,
} from './pushSender';

const DEAD_TOKEN = ['Unregistered', 'ExpiredToken', 'BadDeviceToken'];

function toNotification(appId: string, message: PushMessage): apn.Notification {
  const { tag, title, body, badge, silent, target } = message;
  const loudness = silent ? { 'interruption-level': 'passive' } : { sound: 'default' };
  return new apn.Notification({
    topic: appId,
    pushType: 'alert',
    collapseId: tag,
    expiry: Math.floor(Date.now() / 1000) + PUSH_LIFETIME_SECONDS,
    rawPayload: {
      aps: { alert: { title, body }, badge, 'thread-id': target?.subjectId, ...loudness },
      // expo-notifications takes a notification's data from this key alone.
      body: target,
    },
  });
}

function toOutcome({ status, response, error }: apn.ResponseFailure): PushOutcome {
  const reason = response?.reason ?? error?.message ?? 'No answer';
  if (DEAD_TOKEN.includes(reason)) return { status: 'gone' };
  // Apple asks for this long after one of its own faults.
  if (status && status >= 500) return { status: 'busy', reason, waitMs: 15 * MINUTE };
  const willPass = !status || isBusyStatus(status) || reason === 'ExpiredProviderToken';
  return { status: willPass ? 'busy' : 'refused', reason };
}

export function createApnsSender(appId: string, options: apn.ProviderOptions): PushSender {
  // Retries are ours: the library's come at once, and are lost in a restart.
  const provider = new apn.Provider({
    ...options,
    connectionRetryLimit: 0,
    requestTimeout: PUSH_TIMEOUT_MS,
  });
  return {
    accepts: (token) => /^[0-9a-f]{32,400}$/i.test(token),
    async send(token, message) {
      const { failed } = await provider.send(toNotification(appId, message), token);
      return failed[0] ? toOutcome(failed[0]) : { status: 'sent' };
    },
  };
}
