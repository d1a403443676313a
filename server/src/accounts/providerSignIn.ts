import { createHash } from 'node:crypto';
import type { Provider, signInWithApple } from '@glassine/core/api/contracts/accountsIdentity';
import type { EndpointInput, EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import { and, eq, gt } from 'drizzle-orm';
import type { Context } from '../context';
import { identities, signInAttempts, users } from '../db/schema/accounts';
import { mailSignInCode } from './emailSignIn';
import {
  findOrCreateUser,
  linkIdentity,
  sealLinkToken,
  signInFailed,
  type ProvenIdentity,
} from './identities';
import type { User } from './profile';
import { callbackUrl, requireProvider } from './relay';
import { startSession } from './sessions';

type Proof = EndpointInput<typeof signInWithApple>['body'];

/** Needed only to tell the provider of a deletion, so a failure does not stop the sign-in. */
async function fetchRefreshToken(
  ctx: Context,
  provider: Provider,
  code: string | null,
): Promise<string | undefined> {
  if (code === null) return undefined;
  return requireProvider(ctx, provider)
    .grants?.exchange(code, callbackUrl(ctx, provider))
    .catch((error: unknown) => void ctx.log.warn({ err: error, provider }, 'no refresh token'));
}

async function prove(
  ctx: Context,
  provider: Provider,
  { idToken, verifier }: Proof,
): Promise<ProvenIdentity & { ownsMailbox: boolean }> {
  const now = ctx.clock.now();
  const { nonce, ...identity } = await requireProvider(ctx, provider)
    .verify(idToken, now)
    .catch((error: Error) => {
      ctx.log.info({ provider, reason: error.name }, 'ID token refused');
      throw signInFailed();
    });
  const [attempt] = await ctx.db
    .delete(signInAttempts)
    .where(
      and(
        eq(signInAttempts.nonce, nonce),
        eq(signInAttempts.provider, provider),
        eq(signInAttempts.codeChallenge, createHash('sha256').update(verifier).digest('base64url')),
        gt(signInAttempts.expiresAt, now),
      ),
    )
    .returning();
  if (!attempt) throw signInFailed();
  const refreshToken = await fetchRefreshToken(ctx, provider, attempt.grantCode);
  return { ...identity, provider, refreshToken, name: identity.name || attempt.name };
}

async function linkedUser(
  { db }: Context,
  { provider, subject }: ProvenIdentity,
): Promise<User | undefined> {
  const [row] = await db
    .select({ user: users })
    .from(identities)
    .innerJoin(users, eq(users.id, identities.userId))
    .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
  return row?.user;
}

/** A provider's word can open a new account. Joining an existing one also takes an emailed code. */
export async function signInWithProvider(
  ctx: Context,
  provider: Provider,
  proof: Proof,
  ip: string,
): Promise<EndpointOutput<typeof signInWithApple>> {
  const { ownsMailbox, ...identity } = await prove(ctx, provider, proof);
  const { email, name } = identity;
  const known = await linkedUser(ctx, identity);
  if (!known && (!ownsMailbox || (await ctx.db.$count(users, eq(users.email, email))) > 0)) {
    await mailSignInCode(ctx, email, ip);
    return { email, linkToken: await sealLinkToken(ctx, identity) };
  }
  const user = known ?? (await findOrCreateUser(ctx, email, name));
  await linkIdentity(ctx, user.id, identity);
  return startSession(ctx, user, proof.device);
}
