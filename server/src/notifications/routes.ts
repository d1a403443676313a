import {
  changePreferences,
  readPreferences,
  readWebPushKey,
  registerDevice,
  unregisterDevice,
} from '@glassine/core/api/contracts/notifications';
import type { Area } from '../area';
import { done } from '../http/done';
import { route } from '../http/route';
import { deliverPush, forgetSentPushes, rescuePushes } from './deliverPush';
import { forgetDevice, saveDevice } from './devices';
import { mailSummary } from './mailSummary';
import { loadPreferences, savePreferences } from './preferences';
import { deliverNotice } from './pushNotice';

export const notificationsArea: Area = {
  routes: [
    route(registerDevice, (ctx, { caller, body }) =>
      saveDevice(ctx, caller.sessionId, body).then(done),
    ),
    route(unregisterDevice, (ctx, { caller }) => forgetDevice(ctx.db, caller.sessionId).then(done)),
    route(readWebPushKey, async (ctx) => ({ publicKey: ctx.push.web.publicKey })),
    route(readPreferences, (ctx, { caller }) => loadPreferences(ctx.db, caller.userId)),
    route(changePreferences, (ctx, { caller, body }) =>
      savePreferences(ctx.db, caller.userId, body),
    ),
  ],
  jobs: [deliverPush, deliverNotice, rescuePushes, forgetSentPushes, mailSummary],
};
