import { emailedCode } from '@glassine/core/api/contracts/accounts';
import { HOUR } from '@glassine/core/clock';
import type { Language } from '@glassine/core/rules/languages';
import { and, eq } from 'drizzle-orm';
import { redeemCode, sendCode, type CodeScope } from '../accounts/emailedCodes';
import { mergeActivity } from '../activity/mergeActivity';
import type { Context } from '../context';
import { onlyRow, type Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { linkDownloads, linkOpens, visitorSessions, visitors } from '../db/schema/visitors';
import { workspaces } from '../db/schema/workspaces';
import { takeTurn } from '../db/takeTurn';
import { ACCESS_CHANGED } from '../events/eventStream';
import { publish } from '../events/publish';
import { networkOf } from '../limits/network';
import { spend, spendOn } from '../limits/rateLimit';
import { requireRoomForVisitor } from '../limits/recordRoom';
import { CLIENT_WORDS } from '../mail/clientWords';
import { isFitForMail } from '../mail/names';
import { mayNameInCode } from '../mail/sendLetter';
import {
  admits,
  requirePasscode,
  visitorColumns,
  type LinkHolder,
  type Visitor,
} from './linkHolder';
import { refusal } from './refusals';
import { announceName } from './reports';
import { ensureSession, isSessionOf, knownVisitor } from './sessions';

// Each is well under the next, so that no browser uses up its network's, nor a network its link's.
const PER_BROWSER = { name: 'visitorCodesPerBrowser', most: 60, perMs: HOUR };
const PER_NETWORK = { name: 'visitorCodesPerNetwork', most: 600, perMs: HOUR };
const PER_LINK = { name: 'visitorCodesPerLink', most: 3000, perMs: HOUR };
const STRANGERS = { name: 'visitorStrangers', most: 50, perMs: HOUR };

async function codeScope(ctx: Context, holder: LinkHolder, email: string): Promise<CodeScope> {
  const { link, ip } = holder;
  requirePasscode(holder);
  if (admits(link, email)) return { purpose: 'visitor', id: link.id, email, ip };
  // Someone with several addresses needs to be told. The limit keeps the list from being guessed.
  await spend(ctx, STRANGERS, `${link.id}:${networkOf(ip)}`);
  throw refusal('not_recipient');
}

/** Names the sender as the gate does, unless the name could carry a message of its own. */
async function senderLines(
  ctx: Context,
  workspaceId: string,
  language: Language,
): Promise<string[]> {
  const [owner] = await ctx.db
    .select({ name: users.displayName, email: users.email })
    .from(workspaces)
    .innerJoin(users, eq(users.id, workspaces.ownerId))
    .where(eq(workspaces.id, workspaceId));
  const isNamed = owner && isFitForMail(owner.name) && (await mayNameInCode(ctx, owner.email));
  return isNamed ? [CLIENT_WORDS[language].linkIsFrom(owner.name)] : [];
}

export async function mailVisitorCode(
  ctx: Context,
  holder: LinkHolder,
  { email, formId }: { email: string; formId?: string },
  browserLanguage: Language,
): Promise<void> {
  await spend(ctx, PER_BROWSER, holder.sessionHash);
  await spend(ctx, PER_NETWORK, networkOf(holder.ip));
  const scope = await codeScope(ctx, holder, email);
  const language = holder.link.language ?? browserLanguage;
  const { code } = CLIENT_WORDS[language];
  const paragraphs = [
    ...(await senderLines(ctx, holder.link.workspaceId, language)),
    ...code.paragraphs,
  ];
  await spendOn(ctx, [[PER_LINK, holder.link.id]], () =>
    sendCode(ctx, { ...scope, formId }, { ...code, paragraphs, language }),
  );
}

async function mergeVisitor(
  tx: Database,
  targetId: string,
  from: Visitor,
  into: Visitor,
): Promise<Visitor> {
  await mergeActivity(tx, targetId, from.id, into.id);
  for (const table of [visitorSessions, linkOpens, linkDownloads]) {
    await tx.update(table).set({ visitorId: into.id }).where(eq(table.visitorId, from.id));
  }
  await tx.delete(visitors).where(eq(visitors.id, from.id));
  const label = into.label ?? from.label;
  await tx.update(visitors).set({ label }).where(eq(visitors.id, into.id));
  return { ...into, label };
}

/** What a browser did with no address joins that address. Two proved addresses stay two people. */
async function identify(
  tx: Database,
  holder: LinkHolder,
  current: Visitor,
  email: string,
  now: number,
): Promise<Visitor> {
  const { workspaceId, targetId } = holder.link;
  const [earlier] = await tx
    .select(visitorColumns)
    .from(visitors)
    .where(
      and(
        eq(visitors.workspaceId, workspaceId),
        eq(visitors.targetId, targetId),
        eq(visitors.email, email),
      ),
    );
  const proof = { email, emailVerifiedAt: now };

  if (current.email === null) {
    if (earlier) return mergeVisitor(tx, targetId, current, earlier);
    await tx.update(visitors).set(proof).where(eq(visitors.id, current.id));
    return { ...current, ...proof };
  }
  const newcomer = { workspaceId, targetId, ...proof, createdAt: now };
  const other =
    earlier ?? onlyRow(await tx.insert(visitors).values(newcomer).returning(visitorColumns));
  await tx.update(visitorSessions).set({ visitorId: other.id }).where(isSessionOf(holder));
  return other;
}

export async function proveAddress(
  ctx: Context,
  holder: LinkHolder,
  { email, code, formId }: { email: string; code: string; formId?: string },
  language: Language,
): Promise<Visitor> {
  requirePasscode(holder);
  const before = await ensureSession(ctx, holder);
  if (before.email && before.email !== email) await requireRoomForVisitor(ctx, holder);
  await redeemCode(
    ctx,
    { purpose: 'visitor', id: holder.link.id, email, formId, ip: holder.ip },
    emailedCode.safeParse(code).data ?? code,
  );
  return ctx.db.transaction(async (tx) => {
    await takeTurn(tx, `visitors of ${holder.link.targetId}`);
    const current = (await knownVisitor(tx, holder)) ?? before;
    // Waits for this visitor's writes in flight, so that a merge carries them along.
    await tx
      .select({ id: visitors.id })
      .from(visitors)
      .where(eq(visitors.id, current.id))
      .for('update');
    const visitor = await identify(tx, holder, current, email, ctx.clock.now());
    await tx.update(visitors).set({ language }).where(eq(visitors.id, visitor.id));
    await announceName(tx, holder.link, visitor.id);
    if (visitor.id !== current.id) await publish(tx, `visitor:${current.id}`, ACCESS_CHANGED);
    return visitor;
  });
}
