import { and, eq, inArray } from 'drizzle-orm';
import { recountFor } from '../audiences/guestHearts';
import { mergeHiders } from '../audiences/hiding';
import { keepLockedSendings } from '../choosing/changeLists';
import { lockLists } from '../choosing/scope';
import type { Database } from '../db/database';
import { activityEntries, clientActions } from '../db/schema/activity';
import { mergeSeen } from '../review/seen';
import { announceTallies } from '../review/tallies';
import { isOverruled } from '../review/verdicts';
import { actionsBy, nextRevision } from './picks';
import { announceChange, withdraw } from './recordActivity';

/** Two visitors proved the same address, so what the first did becomes the second's. */
export async function mergeActivity(
  tx: Database,
  targetId: string,
  fromId: string,
  intoId: string,
): Promise<void> {
  for (const visitorId of [fromId, intoId].sort()) await nextRevision(tx, visitorId);
  await lockLists(tx, targetId);
  await keepLockedSendings(tx, fromId, intoId);

  const alreadyHearted = tx
    .select({ photoId: clientActions.photoId })
    .from(clientActions)
    .where(actionsBy(intoId, 'heart'));
  await withdraw(
    tx,
    and(actionsBy(fromId, 'heart'), inArray(clientActions.photoId, alreadyHearted)),
  );

  await tx
    .update(clientActions)
    .set({ visitorId: intoId })
    .where(eq(clientActions.visitorId, fromId));
  const [moved] = await tx
    .update(activityEntries)
    .set({ visitorId: intoId })
    .where(eq(activityEntries.visitorId, fromId))
    .returning();
  await withdraw(tx, and(eq(clientActions.visitorId, intoId), isOverruled));
  await mergeSeen(tx, fromId, intoId);
  if (moved) {
    await announceChange(tx, moved.workspaceId, moved.subjectId);
    await announceTallies(tx, { ...moved, id: moved.subjectId });
  }
  await mergeHiders(tx, fromId, intoId);
  await recountFor(tx, intoId);
}
