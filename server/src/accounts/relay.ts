import { displayName } from '@glassine/core/api/contracts/accounts';
import {
  APP_RETURN_PATH,
  APP_SCHEME,
  finishRelay,
  type Provider,
  type startRelay,
} from '@glassine/core/api/contracts/accountsIdentity';
import type { EndpointInput } from '@glassine/core/api/contracts/endpoint';
import { ApiError, notFound } from '@glassine/core/api/errors';
import { DAY, MINUTE } from '@glassine/core/clock';
import { parseJson } from '@glassine/core/json';
import { and, eq, lt } from 'drizzle-orm';
import * as z from 'zod';
import type { IdentityProvider } from '../adapters/identity/identityProvider';
import type { Context } from '../context';
import { signInAttempts } from '../db/schema/accounts';
import { newToken } from '../http/tokens';
import { defineJob, NIGHTLY } from '../jobs/job';

const VALID_MS = 15 * MINUTE;

const appleUser = z.object({
  name: z
    .object({ firstName: z.string().default(''), lastName: z.string().default('') })
    .transform(({ firstName, lastName }) => `${firstName} ${lastName}`)
    .pipe(displayName),
});

export function requireProvider(ctx: Context, name: Provider): IdentityProvider {
  const provider = ctx.identity[name];
  if (!provider) throw notFound('way of signing in');
  return provider;
}

export const callbackUrl = (ctx: Context, provider: Provider): string =>
  ctx.settings.publicUrl + finishRelay.path.replace(':provider', provider);

/** Remembers the attempt, and returns the address of the provider's page. */
export async function beginAttempt(
  ctx: Context,
  provider: Provider,
  query: EndpointInput<typeof startRelay>['query'],
): Promise<string> {
  const adapter = requireProvider(ctx, provider);
  const ours = [
    `${APP_SCHEME}://${APP_RETURN_PATH}`,
    `${ctx.settings.publicUrl}/${APP_RETURN_PATH}`,
  ];
  if (!ours.includes(query.redirect_uri)) {
    throw new ApiError(400, 'invalid', `Open Glassine at ${ctx.settings.publicUrl} to sign in.`);
  }
  const nonce = newToken();
  await ctx.db.insert(signInAttempts).values({
    nonce,
    provider,
    codeChallenge: query.code_challenge,
    returnUrl: `${query.redirect_uri}#state=${query.state}`,
    expiresAt: ctx.clock.now() + VALID_MS,
  });
  return adapter.signInUrl(callbackUrl(ctx, provider), nonce);
}

/** Returns the app's address with the ID token, which is useless without the app's verifier. */
export async function relayAnswer(
  ctx: Context,
  provider: Provider,
  { state, id_token: idToken, code, user = '', error }: EndpointInput<typeof finishRelay>['body'],
): Promise<string> {
  const [attempt] = await ctx.db
    .update(signInAttempts)
    .set({ grantCode: code, name: appleUser.safeParse(parseJson(user)).data?.name ?? '' })
    .where(and(eq(signInAttempts.nonce, state), eq(signInAttempts.provider, provider)))
    .returning();
  if (!attempt) throw notFound('sign-in');
  if (idToken) return `${attempt.returnUrl}&id_token=${encodeURIComponent(idToken)}`;
  const backedOut = error === 'access_denied' || error === 'user_cancelled_authorize';
  return `${attempt.returnUrl}&error=${backedOut ? 'access_denied' : 'server_error'}`;
}

export const forgetOldAttempts = defineJob({
  name: 'forgetOldAttempts',
  schedule: NIGHTLY,
  run: (ctx) =>
    ctx.db.delete(signInAttempts).where(lt(signInAttempts.expiresAt, ctx.clock.now() - DAY)),
});
