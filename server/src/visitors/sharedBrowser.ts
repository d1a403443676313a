import { notFound } from '@glassine/core/api/errors';
import { HOUR } from '@glassine/core/clock';
import { fold } from '@glassine/core/library/nameKeys';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../context';
import { onlyRow } from '../db/database';
import { visitorSessions, visitors } from '../db/schema/visitors';
import { takeTurn } from '../db/takeTurn';
import { ACCESS_CHANGED } from '../events/eventStream';
import { publish } from '../events/publish';
import { spendThroughLink } from '../limits/linkLimit';
import { requireRoomForVisitor } from '../limits/recordRoom';
import type { LinkHolder, Visitor } from './linkHolder';
import { announceVisitor } from './reports';
import { passGates } from './requireVisitor';
import { knownVisitor } from './sessions';

const CHANGES = { name: 'visitorChanges', most: 100, perMs: HOUR };

/**
 * Makes the browser another client's: one of that name who used it before, or else a new one.
 * Whoever proved an address has to prove it again, since a name must not pass for that.
 */
export async function handBrowserTo(
  ctx: Context,
  holder: LinkHolder,
  label: string,
): Promise<Visitor> {
  const { workspaceId, targetId, targetType, linkId, visitor } = passGates(holder);
  if (targetType !== 'gallery') throw notFound('gallery');
  const { sessionHash, ip } = holder;
  const isNamed = (person: Visitor): boolean => fold(person.label ?? '') === fold(label);
  // Counted by browser, since each change makes it another visitor.
  await spendThroughLink(ctx, CHANGES, { linkId, visitorId: sessionHash, ip });
  await requireRoomForVisitor(ctx, holder);

  return ctx.db.transaction(async (tx) => {
    await takeTurn(tx, sessionHash);
    const current = (await knownVisitor(tx, holder)) ?? visitor;
    if (isNamed(current)) return current;
    const earlier = await tx
      .select()
      .from(visitors)
      .where(
        and(
          eq(visitors.workspaceId, workspaceId),
          eq(visitors.targetId, targetId),
          isNull(visitors.email),
          eq(visitors.leftSessionHash, sessionHash),
        ),
      );
    const newcomer = { workspaceId, targetId, label, createdAt: ctx.clock.now() };
    const next =
      earlier.find(isNamed) ?? onlyRow(await tx.insert(visitors).values(newcomer).returning());
    await tx
      .update(visitors)
      .set({ leftSessionHash: sessionHash })
      .where(eq(visitors.id, current.id));
    await tx
      .update(visitorSessions)
      .set({ visitorId: next.id })
      .where(eq(visitorSessions.tokenHash, sessionHash));
    await announceVisitor(tx, next.id);
    await publish(tx, `visitor:${current.id}`, ACCESS_CHANGED);
    return next;
  });
}
