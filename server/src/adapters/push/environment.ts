import { parseJson } from '@glassine/core/json';
import * as z from 'zod';
import type { Settings } from '../../context';
import { fileSetting } from '../fileSetting';
import { serviceAccount } from '../google/serviceAccount';
import { createApnsSender } from './apns';
import { createFcmSender } from './fcm';
import type { PushSender, PushSenders } from './pushSender';
import { BROWSER_PUSH_SERVICES, createWebPushSender } from './webPush';

export const pushEnvironment = z
  .object({
    APP_ID: z.string().default('app.glassine'),
    APPLE_TEAM_ID: z.string().optional(),
    APNS_KEY_FILE: fileSetting.optional(),
    APNS_KEY_ID: z.string().optional(),
    APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
    FCM_ACCOUNT_FILE: fileSetting.transform(parseJson).pipe(serviceAccount).optional(),
    FCM_URL: z.url().default('https://fcm.googleapis.com'),
  })
  .superRefine((settings, context) => {
    if (!settings.APNS_KEY_FILE && !settings.APNS_KEY_ID) return;
    for (const name of ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APPLE_TEAM_ID'] as const) {
      if (!settings[name])
        context.addIssue({ code: 'custom', path: [name], message: 'pushes to iPhones need it' });
    }
  });

type PushConfig = z.infer<typeof pushEnvironment>;

function apnsFrom(config: PushConfig): PushSender | undefined {
  const { APNS_KEY_FILE: key, APNS_KEY_ID: keyId, APPLE_TEAM_ID: teamId } = config;
  if (!key || !keyId || !teamId) return undefined;
  const production = config.APNS_ENVIRONMENT === 'production';
  return createApnsSender(config.APP_ID, { token: { key, keyId, teamId }, production });
}

export function openPushSenders(config: PushConfig, { secret, publicUrl }: Settings): PushSenders {
  return {
    apns: apnsFrom(config),
    fcm: config.FCM_ACCOUNT_FILE && createFcmSender(config.FCM_ACCOUNT_FILE, config.FCM_URL),
    web: createWebPushSender(
      secret,
      `mailto:postmaster@${new URL(publicUrl).hostname}`,
      BROWSER_PUSH_SERVICES,
    ),
  };
}
