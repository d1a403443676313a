import * as api from '@glassine/core/api/accounts';
import type { Area } from '../area';
import { route } from '../http/route';
import { forgetOldCodes } from './emailedCodes';
import { mailSignInCode, signInWithCode } from './emailSignIn';
import { sealChallenge, storeKeys, unlock } from './keys';
import { changeUser, loadUser, toProfile } from './profile';
import { devicesOf, endSession, forgetOldSessions } from './sessions';

const done = (): Record<string, never> => ({});

export const accountsArea: Area = {
  routes: [
    route(api.startEmailSignIn, (ctx, { request, body }) =>
      mailSignInCode(ctx, request.ip, body.email).then(done),
    ),
    route(api.verifyEmailSignIn, (ctx, { request, body }) => signInWithCode(ctx, request.ip, body)),
    route(api.signOut, (ctx, { caller }) => endSession(ctx, caller, caller.sessionId).then(done)),
    route(api.getProfile, (ctx, { caller }) => loadUser(ctx.db, caller.userId).then(toProfile)),
    route(api.updateProfile, (ctx, { caller, body }) => changeUser(ctx.db, caller.userId, body)),
    route(api.putAccountKeys, (ctx, { caller, body }) => storeKeys(ctx, caller, body)),
    route(api.getUnlockChallenge, async (ctx, { caller }) => ({
      challenge: await sealChallenge(ctx, caller),
    })),
    route(api.unlockSession, (ctx, { caller, body }) =>
      unlock(ctx, caller, body.answer).then(done),
    ),
    route(api.confirmKit, (ctx, { caller }) =>
      changeUser(ctx.db, caller.userId, { kitConfirmedAt: ctx.clock.now() }),
    ),
    route(api.listDevices, async (ctx, { caller }) => ({ devices: await devicesOf(ctx, caller) })),
    route(api.signOutDevice, (ctx, { caller, params }) =>
      endSession(ctx, caller, params.id).then(done),
    ),
  ],
  jobs: [forgetOldCodes, forgetOldSessions],
};
