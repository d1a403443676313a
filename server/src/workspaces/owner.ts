import { eq } from 'drizzle-orm';
import { onlyRow, type Database } from '../db/database';
import { users } from '../db/schema/accounts';
import { workspaces } from '../db/schema/workspaces';
import { publish } from '../events/publish';

type Owner = Pick<typeof users.$inferSelect, 'id' | 'email' | 'displayName' | 'plan'>;

export const ownerOf = (db: Database, workspaceId: string): Promise<Owner> =>
  db
    .select({ id: users.id, email: users.email, displayName: users.displayName, plan: users.plan })
    .from(workspaces)
    .innerJoin(users, eq(users.id, workspaces.ownerId))
    .where(eq(workspaces.id, workspaceId))
    .then(onlyRow);

/** Tells the members of each of an owner's workspaces that something of the owner's has changed. */
export async function publishToStudio(tx: Database, ownerId: string, kind: string): Promise<void> {
  const owned = await tx
    .select({ id: workspaces.id })
    .from(workspaces)
    .where(eq(workspaces.ownerId, ownerId));
  for (const { id } of owned) await publish(tx, `workspace:${id}`, { kind, workspaceId: id });
}
