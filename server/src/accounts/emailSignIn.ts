import type { SignedIn, verifyEmailSignIn } from '@glassine/core/api/contracts/accounts';
import type { EndpointInput } from '@glassine/core/api/contracts/endpoint';
import { toBase64 } from '@glassine/core/bytes';
import { idFrom } from '@glassine/core/crypto/formSeed';
import type { Context } from '../context';
import { codeExpired, redeemCode, sendCode } from './emailedCodes';
import { findOrCreateUser, linkIdentity, openLinkToken } from './identities';
import { keyedHash } from './keyedHash';
import { dropUnusedSession, startSession } from './sessions';

/** The answer is the same whether or not the address has an account. */
export function mailSignInCode(
  ctx: Context,
  email: string,
  ip: string,
  formId?: string,
): Promise<void> {
  return sendCode(
    ctx,
    { purpose: 'signIn', email, ip, formId },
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
  { email, code, device, linkToken, formId }: EndpointInput<typeof verifyEmailSignIn>['body'],
  ip: string,
): Promise<SignedIn> {
  const identity = linkToken ? await openLinkToken(ctx, linkToken, email) : undefined;
  const { wasUsed } = await redeemCode(ctx, { purpose: 'signIn', email, ip, formId }, code);
  // One code makes one session, so a repeat takes the place of the first.
  const sessionId =
    formId && idFrom(toBase64(keyedHash(ctx, 'sign-in form', email, formId)), 'session');
  if (wasUsed && !(sessionId && (await dropUnusedSession(ctx.db, sessionId)))) throw codeExpired();
  const user = await findOrCreateUser(ctx, email, identity?.name);
  if (identity) await linkIdentity(ctx, user.id, identity);
  return startSession(ctx, user, device, sessionId);
}
