import { ApiError } from '@glassine/core/api/errors';
import { HOUR } from '@glassine/core/clock';
import { EncryptJWT, jwtDecrypt } from 'jose';
import type { Context } from '../context';
import { onlyRow } from '../db/database';
import { identities, users } from '../db/schema/accounts';
import { defineJob } from '../jobs/job';
import { keyedHash } from './keyedHash';
import type { User } from './profile';
import { requireMaySignIn } from './signUps';

type IdentityRow = typeof identities.$inferSelect;

/** Someone whom Apple or Google has just vouched for. */
export interface ProvenIdentity extends Pick<IdentityRow, 'provider' | 'subject'> {
  email: string;
  name: string;
  refreshToken?: string;
}

export const signInFailed = (): ApiError =>
  new ApiError(401, 'sign_in_failed', 'That sign-in didn’t go through. Try again.');

export async function findOrCreateUser(
  ctx: Context,
  email: string,
  displayName = '',
): Promise<User> {
  await requireMaySignIn(ctx, email);
  return ctx.db
    .insert(users)
    .values({ email, displayName, createdAt: ctx.clock.now() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning()
    .then(onlyRow);
}

export async function linkIdentity(
  ctx: Context,
  userId: string,
  { provider, subject, refreshToken }: ProvenIdentity,
): Promise<void> {
  await ctx.db
    .insert(identities)
    .values({ provider, subject, userId, refreshToken })
    .onConflictDoUpdate({
      target: [identities.provider, identities.subject],
      set: { subject, refreshToken },
    });
}

/** The device holds this between the provider's answer and the emailed code. */
export const sealLinkToken = (ctx: Context, identity: ProvenIdentity): Promise<string> =>
  new EncryptJWT({ identity, sub: identity.email })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .setExpirationTime(new Date(ctx.clock.now() + HOUR))
    .encrypt(keyedHash(ctx, 'link token'));

export async function openLinkToken(
  ctx: Context,
  token: string,
  email: string,
): Promise<ProvenIdentity> {
  const checks = { subject: email, currentDate: new Date(ctx.clock.now()) };
  return jwtDecrypt<{ identity: ProvenIdentity }>(token, keyedHash(ctx, 'link token'), checks).then(
    ({ payload }) => payload.identity,
    () => Promise.reject(signInFailed()),
  );
}

export const revokeGrant = defineJob<Pick<IdentityRow, 'provider' | 'refreshToken'>>({
  name: 'revokeGrant',
  async run(ctx, { provider, refreshToken }) {
    if (refreshToken) await ctx.identity[provider]?.grants?.revoke(refreshToken);
  },
});
