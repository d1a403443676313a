import { randomInt } from 'node:crypto';
import { ApiError, isApiError } from '@glassine/core/api/errors';
import { toBase64 } from '@glassine/core/bytes';
import { DAY, HOUR, MINUTE, SECOND } from '@glassine/core/clock';
import { CODE_VALID_MS } from '@glassine/core/rules/awaitedCode';
import { CODE_LENGTH } from '@glassine/core/rules/codeLength';
import { and, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { emailedCodes } from '../db/schema/accounts';
import { defineJob, NIGHTLY } from '../jobs/job';
import { networkOf } from '../limits/network';
import { giveBack, spend, spendOn, waitFor, type RateLimit, type Use } from '../limits/rateLimit';
import { composeMail, type Letter } from '../mail/letter';
import { mailboxOf } from '../mail/mailbox';
import { tellOwnerOfGuessedCodes } from './guessingNotice';
import { isSameSecret, keyedHash } from './keyedHash';

const MOST_FAILURES = 5;
/** Short, since it falls on the address's owner too. The network that failed waits longer. */
const LOCK_MS = MINUTE;

// A network's allowances come back more slowly than an address's, so one stranger never uses those up.
const message = 'We’ve sent several codes to this address. Use the latest, or try again later.';
const CODES = {
  ofNetwork: { name: 'codesOfNetwork', most: 10, oneMoreEveryMs: 36 * MINUTE, message },
  ofAnyone: { name: 'codesOfAnyone', most: 30, oneMoreEveryMs: CODE_VALID_MS, message },
};

// In a day these come to under 250 guesses at one address.
const tooManyWrong = 'Too many wrong codes. Try again later.';
const GUESSES = {
  ofNetwork: { name: 'wrongOfNetwork', most: 10, oneMoreEveryMs: HOUR, message: tooManyWrong },
  ofAnyone: {
    name: 'wrongOfAnyone',
    most: 100,
    oneMoreEveryMs: 10 * MINUTE,
    message: tooManyWrong,
  },
};

const FAILURES_OF_NETWORK = {
  name: 'failuresOfNetwork',
  most: MOST_FAILURES,
  perMs: 15 * MINUTE,
  code: 'code_locked',
  message: tooManyWrong,
};

/** A code works in one scope, and its limits and lock touch no other purpose. */
export interface CodeScope {
  purpose: 'signIn' | 'visitor';
  /** What the code opens, such as a link. */
  id?: string;
  email: string;
  /** Where the call came from. */
  ip: string;
  /** Tells a repeat of a call, to send the code or to use it, from a new one. */
  formId?: string;
}

const nameOf = ({ purpose, id = '' }: CodeScope): string => `${purpose}:${id}`;

const rowOf = (scope: CodeScope): SQL | undefined =>
  and(eq(emailedCodes.scope, nameOf(scope)), eq(emailedCodes.email, scope.email));

const usesOf = (limits: typeof CODES, { purpose, ip }: CodeScope, address: string): [Use, Use] => [
  [limits.ofNetwork, `${purpose}:${address}:${networkOf(ip)}`],
  [limits.ofAnyone, `${purpose}:${address}`],
];

const sending = (scope: CodeScope): [Use, Use] => usesOf(CODES, scope, mailboxOf(scope.email));

const failing = (scope: CodeScope): [RateLimit, string] => [
  FAILURES_OF_NETWORK,
  `${nameOf(scope)}:${scope.email}:${networkOf(scope.ip)}`,
];

const hashCode = (ctx: Context, scope: CodeScope, code: string): string =>
  toBase64(keyedHash(ctx, 'emailed code', nameOf(scope), scope.email, code));

function locked(remainingMs: number): ApiError {
  const minutes = Math.ceil(remainingMs / MINUTE);
  const wait = minutes === 1 ? 'a minute' : `${minutes} minutes`;
  const text = `Too many wrong codes. Try again in ${wait}.`;
  return new ApiError(429, 'code_locked', text, Math.ceil(remainingMs / SECOND));
}

async function requireUnlockedNetwork(ctx: Context, scope: CodeScope): Promise<void> {
  const remainingMs = await waitFor(ctx, ...failing(scope));
  if (remainingMs > 0) throw locked(remainingMs);
}

/** Gives the refusal, which names the network's wait if this was its last try. */
async function countFailure(ctx: Context, scope: CodeScope, wrong: ApiError): Promise<ApiError> {
  await spend(ctx, ...failing(scope));
  const remainingMs = await waitFor(ctx, ...failing(scope));
  return remainingMs > 0 ? new ApiError(401, wrong.code, locked(remainingMs).message) : wrong;
}

export const codeExpired = (): ApiError =>
  new ApiError(401, 'code_expired', 'That code has expired. Ask for a new one.');

/** This form has had a code mailed already, and there is still time to use it. */
function isRepeat(ctx: Context, { formId }: CodeScope): SQL {
  const hasTimeLeft = gt(emailedCodes.expiresAt, ctx.clock.now() + CODE_VALID_MS / 2);
  return sql`(${emailedCodes.formId} = ${formId ?? null} and ${hasTimeLeft}) is true`;
}

type CodeLetter = Omit<Letter, 'to' | 'code'>;

async function mailFreshCode(ctx: Context, scope: CodeScope, letter: CodeLetter): Promise<void> {
  const { email } = scope;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  // Failures carry over, or asking again would buy five more guesses.
  const fresh = {
    codeHash: hashCode(ctx, scope, code),
    expiresAt: ctx.clock.now() + CODE_VALID_MS,
    formId: scope.formId ?? null,
    usedBy: null,
  };
  const { rowCount } = await ctx.db
    .insert(emailedCodes)
    .values({ scope: nameOf(scope), email, ...fresh })
    .onConflictDoUpdate({
      target: [emailedCodes.scope, emailedCodes.email],
      set: fresh,
      setWhere: sql`not (${isRepeat(ctx, scope)})`,
    });
  if (!rowCount) return;

  await ctx.mail.send(composeMail({ ...letter, to: email, code })).catch(async (error: unknown) => {
    await ctx.db.update(emailedCodes).set({ formId: null }).where(rowOf(scope));
    ctx.log.warn({ err: error }, 'a code could not be mailed');
    throw new ApiError(
      424,
      'mail_failed',
      'The code wasn’t sent. Check the address and try again.',
    );
  });
}

/** Mails a fresh code in this letter. Any earlier code of the scope stops working. */
export async function sendCode(ctx: Context, scope: CodeScope, letter: CodeLetter): Promise<void> {
  await requireUnlockedNetwork(ctx, scope);
  const now = ctx.clock.now();
  const [earlier] = await ctx.db.select().from(emailedCodes).where(rowOf(scope));
  if (earlier?.lockedUntil && earlier.lockedUntil > now) throw locked(earlier.lockedUntil - now);
  if (await ctx.db.$count(emailedCodes, and(rowOf(scope), isRepeat(ctx, scope)))) return;

  const [own, shared] = sending(scope);
  const hasCode = earlier?.codeHash && !earlier.usedBy && earlier.expiresAt > now;
  await spendOn(ctx, [own], () =>
    spendOn(ctx, [shared], () => mailFreshCode(ctx, scope, letter)).catch((error: unknown) => {
      // Others have flooded the mailbox. The latest of their codes serves its owner as well as any.
      if (!hasCode || !isApiError(error, 'rate_limited')) throw error;
    }),
  );
}

interface Redeemed {
  /** By the same form, whose reply was lost. */
  wasUsed: boolean;
}

/** Returns its refusal, since throwing would roll the count of failures back. */
async function judgeGuess(
  ctx: Context,
  tx: Database,
  scope: CodeScope,
  code: string,
): Promise<ApiError | Redeemed> {
  const now = ctx.clock.now();
  const [row] = await tx.select().from(emailedCodes).where(rowOf(scope)).for('update');
  if (row?.lockedUntil && row.lockedUntil > now) return locked(row.lockedUntil - now);
  const usedBy = scope.formId && hashCode(ctx, scope, scope.formId);
  if (!row?.codeHash || row.expiresAt <= now || (row.usedBy && row.usedBy !== usedBy))
    return codeExpired();
  if (isSameSecret(row.codeHash, hashCode(ctx, scope, code))) {
    if (usedBy)
      await tx.update(emailedCodes).set({ usedBy, formId: null, failures: 0 }).where(rowOf(scope));
    else await tx.delete(emailedCodes).where(rowOf(scope));
    return { wasUsed: row.usedBy !== null };
  }
  const failures = row.failures + 1;
  const isLast = failures === MOST_FAILURES;
  await tx
    .update(emailedCodes)
    .set(isLast ? { failures: 0, codeHash: null, lockedUntil: now + LOCK_MS } : { failures })
    .where(rowOf(scope));
  const text = isLast ? locked(LOCK_MS).message : 'That code isn’t right. Check the latest email.';
  return new ApiError(401, 'wrong_code', text);
}

/** Spends the code, or throws: 401 when it is wrong or old, 429 while the address is locked. */
export async function redeemCode(ctx: Context, scope: CodeScope, code: string): Promise<Redeemed> {
  await requireUnlockedNetwork(ctx, scope);
  const guessing = usesOf(GUESSES, scope, scope.email);
  const [own, shared] = guessing;
  const judge = (): Promise<ApiError | Redeemed> =>
    ctx.db.transaction((tx) => judgeGuess(ctx, tx, scope, code));
  const verdict = await spendOn(ctx, [own], () =>
    spendOn(ctx, [shared], judge).catch(async (error: unknown) => {
      if (scope.purpose === 'signIn' && isApiError(error, 'rate_limited'))
        await tellOwnerOfGuessedCodes(ctx, scope.email);
      throw error;
    }),
  );
  if (verdict instanceof ApiError && verdict.code === 'wrong_code')
    throw await countFailure(ctx, scope, verdict);
  await giveBack(ctx, guessing);
  if (verdict instanceof ApiError) throw verdict;
  // A code that gets used was wanted, and the failures before it were slips.
  if (!verdict.wasUsed)
    await giveBack(ctx, [...sending(scope), [...failing(scope), MOST_FAILURES]]);
  return verdict;
}

export const forgetOldCodes = defineJob({
  name: 'forgetOldCodes',
  schedule: NIGHTLY,
  run: (ctx) =>
    ctx.db.delete(emailedCodes).where(lt(emailedCodes.expiresAt, ctx.clock.now() - DAY)),
});
