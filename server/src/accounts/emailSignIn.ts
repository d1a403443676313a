import type { SignedIn, verifyEmailSignIn } from '@glassine/core/api/accounts';
import type { EndpointInput } from '@glassine/core/api/endpoint';
import { MINUTE } from '@glassine/core/clock';
import type { Context } from '../context';
import { onlyRow } from '../db/database';
import { users } from '../db/schema/accounts';
import { spend } from '../limits/rateLimit';
import { redeemCode, sendCode } from './emailedCodes';
import type { User } from './profile';
import { startSession } from './sessions';

export const SIGN_IN_CALLS_PER_IP = { name: 'signInCalls', most: 600, perMs: 10 * MINUTE };

export function findOrCreateUser(ctx: Context, email: string, displayName = ''): Promise<User> {
  return ctx.db
    .insert(users)
    .values({ email, displayName, createdAt: ctx.clock.now() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning()
    .then(onlyRow);
}

/** The answer is the same whether or not the address has an account. */
export async function mailSignInCode(ctx: Context, ip: string, email: string): Promise<void> {
  await spend(ctx, SIGN_IN_CALLS_PER_IP, ip);
  await sendCode(
    ctx,
    { purpose: 'signIn', email },
    {
      subject: 'Your Glassine sign-in code',
      heading: 'Sign in to Glassine',
      paragraphs: ['Enter this code in the app. It works once, for 10 minutes.'],
      footnote: 'If you didn’t ask for it, you can ignore this email.',
    },
  );
}

export async function signInWithCode(
  ctx: Context,
  ip: string,
  { email, code, device }: EndpointInput<typeof verifyEmailSignIn>['body'],
): Promise<SignedIn> {
  await spend(ctx, SIGN_IN_CALLS_PER_IP, ip);
  await redeemCode(ctx, { purpose: 'signIn', email }, code);
  return startSession(ctx, await findOrCreateUser(ctx, email), device);
}
