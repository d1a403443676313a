import { resumeClientMails, stopClientMails } from '@glassine/core/api/contracts/clientMails';
import {
  changePreferences,
  readPreferences,
  readWebPushKey,
  registerDevice,
  unregisterDevice,
} from '@glassine/core/api/contracts/notifications';
import type { Area } from '../area';
import { done } from '../http/done';
import { route, type Route } from '../http/route';
import { setMailsStopped } from './clientLetters';
import { deliverPush, forgetSentPushes, rescuePushes } from './deliverPush';
import { forgetDevice, saveDevice } from './devices';
import { mailClientNews, remindOfLists } from './mailClients';
import { mailSummary } from './mailSummary';
import { loadPreferences, savePreferences } from './preferences';
import { deliverNotice } from './pushNotice';

/** A mail app posts a form, in either encoding, and the address says all that matters. */
const ignoringBody = ({ endpoint, register }: Route): Route => ({
  endpoint,
  register: (app, ctx) =>
    void app.register(async (scope) => {
      scope.addContentTypeParser('*', { parseAs: 'buffer' }, async () => undefined);
      register(scope, ctx);
    }),
});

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
    ignoringBody(
      route(stopClientMails, (ctx, { params }) =>
        setMailsStopped(ctx.db, params.id, true).then(done),
      ),
    ),
    route(resumeClientMails, (ctx, { params }) =>
      setMailsStopped(ctx.db, params.id, false).then(done),
    ),
  ],
  jobs: [
    deliverPush,
    deliverNotice,
    rescuePushes,
    forgetSentPushes,
    mailSummary,
    mailClientNews,
    remindOfLists,
  ],
};
