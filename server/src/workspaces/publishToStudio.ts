import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { workspaces } from '../db/schema/workspaces';
import { publish } from '../events/publish';

/** Tells the members of each of an owner's workspaces that something of the owner's has changed. */
export async function publishToStudio(tx: Database, ownerId: string, kind: string): Promise<void> {
  const owned = await tx
    .select({ id: workspaces.id })
    .from(workspaces)
    .where(eq(workspaces.ownerId, ownerId));
  for (const { id } of owned) await publish(tx, `workspace:${id}`, { kind, workspaceId: id });
}
