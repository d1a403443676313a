import { isAnyOf, type Database } from '../db/database';
import { visitorSessions } from '../db/schema/visitors';
import { ACCESS_CHANGED } from '../events/eventStream';
import { publish } from '../events/publish';

export const announceLinks = (tx: Database, workspaceId: string): Promise<void> =>
  publish(tx, `workspace:${workspaceId}`, { kind: 'links', workspaceId });

/** Ends the event streams of these links' visitors, who meet the gates again as they reconnect. */
export async function recheckVisitors(tx: Database, linkIds: readonly string[]): Promise<void> {
  const present = await tx
    .selectDistinct({ id: visitorSessions.visitorId })
    .from(visitorSessions)
    .where(isAnyOf(visitorSessions.linkId, linkIds));
  for (const { id } of present) await publish(tx, `visitor:${id}`, ACCESS_CHANGED);
}
