import { createECDH } from 'node:crypto';
import { textToBytes } from '@glassine/core/bytes';
import { deriveKey } from '@glassine/core/crypto/derive';
import { parseJson } from '@glassine/core/json';
import { generateRequestDetails } from 'web-push';
import * as z from 'zod';
import {
  failedOutcome,
  PUSH_LIFETIME_SECONDS,
  PUSH_TIMEOUT_MS,
  type PushSenders,
} from './pushSender';

/** A subscription names the address that we call, so it must be a browser maker's push service. */
export const BROWSER_PUSH_SERVICES =
  /^https:\/\/(fcm\.googleapis\.com|jmt17\.google\.com|updates\.push\.services\.mozilla\.com|[\w.-]+\.push\.apple\.com|[\w.-]+\.notify\.windows\.com)$/;

const subscription = z.object({
  endpoint: z.url(),
  keys: z.object({ p256dh: z.base64url().length(87), auth: z.base64url().length(22) }),
});

/** Derived from the server's secret, so that browsers get pushes with nothing more to set up. */
function vapidKeys(secret: string): { publicKey: string; privateKey: string } {
  const privateKey = Buffer.from(deriveKey(textToBytes(secret), 'web push key'));
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(privateKey);
  return {
    publicKey: curve.getPublicKey('base64url'),
    privateKey: privateKey.toString('base64url'),
  };
}

export function createWebPushSender(
  secret: string,
  contact: string,
  allowedOrigins: RegExp,
): PushSenders['web'] {
  const vapidDetails = { subject: contact, ...vapidKeys(secret) };
  return {
    publicKey: vapidDetails.publicKey,
    accepts(token) {
      const { data } = subscription.safeParse(parseJson(token));
      return data !== undefined && allowedOrigins.test(new URL(data.endpoint).origin);
    },
    async send(token, message) {
      const { endpoint, headers, body } = generateRequestDetails(
        subscription.parse(parseJson(token)),
        JSON.stringify(message),
        {
          vapidDetails,
          TTL: PUSH_LIFETIME_SECONDS,
          urgency: message.silent ? 'normal' : 'high',
          topic: message.tag.replaceAll('-', ''),
        },
      );
      const response = await fetch(endpoint, {
        method: 'POST',
        headers,
        body: new Uint8Array(body),
        redirect: 'manual',
        signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (response.status === 404 || response.status === 410) return { status: 'gone' };
      return response.ok ? { status: 'sent' } : failedOutcome(response);
    },
  };
}
