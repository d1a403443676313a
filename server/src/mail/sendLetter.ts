import { isApiError } from '@glassine/core/api/errors';
import { DAY, HOUR } from '@glassine/core/clock';
import { and, eq, lt, or } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { hashToken } from '../http/tokens';
import { defineJob, enqueue, type Job } from '../jobs/job';
import { spend, spendOn, type Use } from '../limits/rateLimit';
import { composeMail, type Letter } from './letter';
import { mailboxOf } from './mailbox';

/** Counted by kind, so that a flood of one kind cannot hold up a warning. */
const PER_MAILBOX = { name: 'lettersOfOneKind', most: 40, perMs: DAY };
const PER_ACCOUNT = { name: 'lettersCaused', most: 2000, perMs: DAY };
const PER_NEW_ACCOUNT = { ...PER_ACCOUNT, most: 50 };
const NAMED_IN_CODES = { name: 'namedInCodes', most: Infinity, perMs: DAY };
const NEW_FOR_MS = 7 * DAY;

const HOLD_MS = HOUR;
const MOST_GATHERED = 100;

async function accountAllowance({ db, clock }: Context, email: string): Promise<Use> {
  const isEstablished = or(eq(users.plan, 'pro'), lt(users.createdAt, clock.now() - NEW_FOR_MS));
  const established = await db.$count(users, and(eq(users.email, email), isEstablished));
  return [established ? PER_ACCOUNT : PER_NEW_ACCOUNT, mailboxOf(email)];
}

/** Any link can have codes sent to any address, so they carry its sender's name only this often. */
export async function mayNameInCode(ctx: Context, senderEmail: string): Promise<boolean> {
  const [{ most }, who] = await accountAllowance(ctx, senderEmail);
  return (await spend(ctx, NAMED_IN_CODES, who)) <= most;
}

const kindAndMailbox = ({ heading, to }: Letter): string => `${heading}:${mailboxOf(to)}`;

/**
 * The queue joins the lists of jobs that share a key. Each account's letters wait apart, so that one
 * account's flood holds up another's for an hour at most.
 */
function hold(db: Database, letters: [Letter, ...Letter[]]): Promise<void> {
  const [{ causedBy }] = letters;
  const key = `${kindAndMailbox(letters[0])}:${causedBy ? mailboxOf(causedBy) : ''}`;
  return enqueue(db, gatherLetters, letters, { key: hashToken(key), delayMs: HOLD_MS });
}

/** For mail that nobody is waiting on. Codes are sent directly, to keep them out of the database. */
export const sendLetter: Job<Letter & { wasHeld?: boolean }> = defineJob({
  name: 'sendLetter',
  async run(ctx, letter) {
    const uses: Use[] = letter.wasHeld ? [] : [[PER_MAILBOX, kindAndMailbox(letter)]];
    if (letter.causedBy) uses.push(await accountAllowance(ctx, letter.causedBy));
    try {
      await spendOn(ctx, uses, () => ctx.mail.send(composeMail(letter)));
    } catch (error) {
      if (!isApiError(error, 'rate_limited')) throw error;
      await hold(ctx.db, [letter]);
    }
  },
});

/** It adds no words of its own, so it is in whatever language the letters are. */
function gathered(first: Letter, letters: Letter[]): Letter {
  if (letters.length === 1) return first;
  const hasOneButton = letters.every(({ button }) => button?.url === first.button?.url);
  const rows = letters.flatMap(({ paragraphs, rows = [], button }) => {
    const link = button && !hasOneButton ? [`${button.label}: ${button.url}`] : [];
    return [[...paragraphs, ...link].join(' '), ...rows].filter(Boolean);
  });
  return { ...first, paragraphs: [], rows, button: hasOneButton ? first.button : undefined };
}

/** Sends one letter for those held for one address. Its mailbox's other addresses wait another turn. */
export const gatherLetters: Job<[Letter, ...Letter[]]> = defineJob({
  name: 'gatherLetters',
  run: (ctx, held) =>
    ctx.db.transaction(async (tx) => {
      const [first] = held;
      const taken = held.filter(({ to }) => to === first.to).slice(0, MOST_GATHERED);
      await enqueue(tx, sendLetter, { ...gathered(first, taken), wasHeld: true });
      const [next, ...others] = held.filter((letter) => !taken.includes(letter));
      if (next) await hold(tx, [next, ...others]);
    }),
});
