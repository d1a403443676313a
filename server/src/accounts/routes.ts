import formBody from '@fastify/formbody';
import * as api from '@glassine/core/api/contracts/accounts';
import {
  finishRelay,
  listProviders,
  PROVIDERS,
  signInWith,
  startRelay,
} from '@glassine/core/api/contracts/accountsIdentity';
import { MINUTE } from '@glassine/core/clock';
import type { Area } from '../area';
import { done } from '../http/done';
import { route, type Route } from '../http/route';
import { networkOf } from '../limits/network';
import { spend } from '../limits/rateLimit';
import { keyProofHashOf } from './authenticate';
import { forgetOldCodes } from './emailedCodes';
import { warnOfGuessedCodes } from './guessingNotice';
import { mailSignInCode, signInWithCode } from './emailSignIn';
import { deleteUser } from './erase';
import { revokeGrant } from './identities';
import { sealChallenge, storeKeys, unlock } from './keys';
import { changeUser, loadUser, toProfile } from './profile';
import { signInWithProvider } from './providerSignIn';
import { beginAttempt, forgetOldAttempts, relayAnswer } from './relay';
import { devicesOf, endSession, endSessionByProof, forgetOldSessions } from './sessions';
import { askToStartOver, startOverWhenDue } from './startOver';

const PER_NETWORK = { name: 'signInCalls', most: 600, perMs: 10 * MINUTE };

/** In a scope of its own, so that no other route can be posted to from another site's form. */
const takingForms = ({ endpoint, register }: Route): Route => ({
  endpoint,
  register: (app, ctx) =>
    void app.register(async (scope) => {
      await scope.register(formBody);
      register(scope, ctx);
    }),
});

const signInRoutes = [
  route(api.startEmailSignIn, async (ctx, { request, body }) => {
    await spend(ctx, PER_NETWORK, networkOf(request.ip));
    return mailSignInCode(ctx, body.email, request.ip, body.formId).then(done);
  }),
  route(api.verifyEmailSignIn, async (ctx, { request, body }) => {
    await spend(ctx, PER_NETWORK, networkOf(request.ip));
    return signInWithCode(ctx, body, request.ip);
  }),
  route(listProviders, async (ctx) => ({
    providers: PROVIDERS.filter((name) => ctx.identity[name]),
  })),
  route(startRelay, async (ctx, { request, reply, params, query }) => {
    await spend(ctx, PER_NETWORK, networkOf(request.ip));
    return reply.redirect(await beginAttempt(ctx, params.provider, query));
  }),
  takingForms(
    route(finishRelay, async (ctx, { reply, params, body }) =>
      reply.redirect(await relayAnswer(ctx, params.provider, body), 303),
    ),
  ),
  ...PROVIDERS.map((name) =>
    route(signInWith[name], async (ctx, { request, body }) => {
      await spend(ctx, PER_NETWORK, networkOf(request.ip));
      return signInWithProvider(ctx, name, body, request.ip);
    }),
  ),
];

export const accountsArea: Area = {
  routes: [
    ...signInRoutes,
    route(api.finishSignOut, async (ctx, { request, body }) => {
      await spend(ctx, PER_NETWORK, networkOf(request.ip));
      return endSessionByProof(ctx, body.proof).then(done);
    }),
    route(api.signOut, (ctx, { caller }) => endSession(ctx, caller, caller.sessionId).then(done)),
    route(api.getProfile, (ctx, { caller }) => loadUser(ctx.db, caller.userId).then(toProfile)),
    route(api.updateProfile, (ctx, { caller, body }) => changeUser(ctx.db, caller.userId, body)),
    route(api.deleteAccount, (ctx, { caller, body }) =>
      deleteUser(ctx, caller, body.answer).then(done),
    ),
    route(api.putAccountKeys, (ctx, { caller, body }) => storeKeys(ctx, caller, body)),
    route(api.getUnlockChallenge, async (ctx, { caller }) => ({
      challenge: await sealChallenge(ctx, caller),
    })),
    route(api.unlockSession, (ctx, { caller, body, request }) =>
      unlock(ctx, caller, body.answer, keyProofHashOf(request)).then(done),
    ),
    route(api.confirmKit, (ctx, { caller }) =>
      changeUser(ctx.db, caller.userId, { kitConfirmedAt: ctx.clock.now() }),
    ),
    route(api.requestStartOver, (ctx, { caller }) => askToStartOver(ctx, caller)),
    route(api.cancelStartOver, (ctx, { caller }) =>
      changeUser(ctx.db, caller.userId, { startOverAt: null }),
    ),
    route(api.listDevices, (ctx, { caller, query }) => devicesOf(ctx, caller, query.after)),
    route(api.signOutDevice, (ctx, { caller, params }) =>
      endSession(ctx, caller, params.id).then(done),
    ),
  ],
  jobs: [
    forgetOldCodes,
    forgetOldSessions,
    forgetOldAttempts,
    revokeGrant,
    startOverWhenDue,
    warnOfGuessedCodes,
  ],
};
