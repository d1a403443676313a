import * as z from 'zod';
import { ACTIVITY_KINDS, TOPICS } from '../../rules/activityKinds';
import { endpoint } from './endpoint';
import { done, id, shortText } from './fields';
import { orUnknown } from './unreadable';

/** The app's icon counts no further, so that a push need not count a season's hearts. */
export const MOST_ON_BADGE = 999;

export const PUSH_PLATFORMS = ['apns', 'fcm', 'web'] as const;

/** For Web Push, the token is the subscription as JSON. */
const deviceToken = z.object({
  platform: z.enum(PUSH_PLATFORMS),
  token: z.string().regex(/^[ -~]{1,2000}$/),
});

const preferences = z.object({
  mutedTopics: z.array(z.enum(TOPICS)).max(TOPICS.length),
  mutedGalleryIds: z.array(id).max(5000),
  emailSummary: z.boolean(),
});

const storedPreferences = preferences.extend({
  mutedTopics: z.array(orUnknown(z.enum(TOPICS))).max(100),
});

/** Where a tap leads. Ids only: no push holds a title, a file name or a comment. */
export const pushTarget = z.object({
  entryId: id,
  entryKind: z.enum(ACTIVITY_KINDS),
  workspaceId: id,
  subjectId: id,
});

export type DeviceToken = z.infer<typeof deviceToken>;
export type NotificationPreferences = z.infer<typeof preferences>;
export type PushTarget = z.infer<typeof pushTarget>;

export interface PushMessage {
  /** A message with the same tag replaces the one on show. */
  tag: string;
  title: string;
  body: string;
  /** An update makes no sound. */
  silent: boolean;
  badge?: number;
  target?: PushTarget;
}

export const registerDevice = endpoint({
  summary: 'Send this session’s pushes to a device token',
  method: 'PUT',
  path: '/notifications/device',
  access: 'unlocked',
  body: deviceToken,
  response: done,
});

export const unregisterDevice = endpoint({
  summary: 'Stop this session’s pushes',
  method: 'DELETE',
  path: '/notifications/device',
  access: 'unlocked',
  response: done,
});

export const readWebPushKey = endpoint({
  summary: 'Get the key that browsers subscribe with',
  method: 'GET',
  path: '/notifications/web-key',
  access: 'public',
  response: z.object({ publicKey: shortText }),
});

export const readPreferences = endpoint({
  summary: 'Read the caller’s notification preferences',
  method: 'GET',
  path: '/notifications/preferences',
  access: 'unlocked',
  response: storedPreferences,
});

export const changePreferences = endpoint({
  summary: 'Change the caller’s notification preferences',
  method: 'PATCH',
  path: '/notifications/preferences',
  access: 'unlocked',
  body: preferences.partial(),
  response: storedPreferences,
});
