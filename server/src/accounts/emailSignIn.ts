import type { SignedIn, verifyEmailSignIn } from '@glassine/core/api/contracts/accounts';
import type { EndpointInput } from '@glassine/core/api/contracts/endpoint';
import type { Context } from '../context';
import { redeemCode, sendCode } from './emailedCodes';
import { findOrCreateUser, linkIdentity, openLinkToken } from './identities';
import { startSession } from './sessions';

/** The answer is the same whether or not the address has an account. */
export function mailSignInCode(ctx: Context, email: string): Promise<void> {
  return sendCode(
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
  { email, code, device, linkToken }: EndpointInput<typeof verifyEmailSignIn>['body'],
): Promise<SignedIn> {
  const identity = linkToken ? await openLinkToken(ctx, linkToken, email) : undefined;
  await redeemCode(ctx, { purpose: 'signIn', email }, code);
  const user = await findOrCreateUser(ctx, email, identity?.name);
  if (identity) await linkIdentity(ctx, user.id, identity);
  return startSession(ctx, user, device);
}
