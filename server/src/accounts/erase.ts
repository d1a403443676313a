import type { Base64 } from '@glassine/core/bytes';
import { eq, or } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { identities, users } from '../db/schema/accounts';
import { brands, watermarks } from '../db/schema/brand';
import { presets } from '../db/schema/presets';
import { savedSignatures, signatureRequests } from '../db/schema/signatures';
import { teammates } from '../db/schema/team';
import { workspaces } from '../db/schema/workspaces';
import { enqueue } from '../jobs/job';
import { sendLetter } from '../mail/sendLetter';
import { announceSignatures } from '../signatures/change';
import { depart } from '../team/leave';
import { announceTeam, lockTeam } from '../team/teamLock';
import { dropWorkspaces } from '../workspaces/deleteWorkspaces';
import type { Caller } from './authenticate';
import { revokeGrant } from './identities';
import { requireKeyProof } from './keys';
import { loadUser } from './profile';
import { revokeSessions } from './sessions';

async function dissolveTeams(ctx: Context, tx: Database, userId: string): Promise<void> {
  const rows = await tx
    .select()
    .from(teammates)
    .where(or(eq(teammates.memberId, userId), eq(teammates.ownerId, userId)))
    .orderBy(teammates.ownerId);
  for (const { ownerId } of rows) await lockTeam(tx, ownerId);
  for (const teammate of rows) {
    if (teammate.memberId === userId) await depart(ctx, tx, teammate, userId);
    else await announceTeam(tx, teammate);
  }
  await tx.delete(teammates).where(eq(teammates.ownerId, userId));
}

/** Removes everything that hangs on the account's key. */
export async function eraseContents(ctx: Context, tx: Database, userId: string): Promise<void> {
  await dissolveTeams(ctx, tx, userId);
  const owned = await tx
    .select({ id: workspaces.id })
    .from(workspaces)
    .where(eq(workspaces.ownerId, userId))
    .orderBy(workspaces.id);
  await dropWorkspaces(
    tx,
    owned.map(({ id }) => id),
  );
  for (const table of [brands, watermarks, presets, savedSignatures])
    await tx.delete(table).where(eq(table.userId, userId));
}

/** Asks for the key again, so that a copied session token cannot do this. */
export async function deleteUser(ctx: Context, caller: Caller, answer: Base64): Promise<void> {
  requireKeyProof(ctx, caller, answer);
  await ctx.db.transaction(async (tx) => {
    const { id, email } = await loadUser(tx, caller.userId);
    await eraseContents(ctx, tx, id);
    await revokeSessions(ctx, tx, id);
    const linked = await tx.delete(identities).where(eq(identities.userId, id)).returning();
    for (const { provider, refreshToken } of linked)
      await enqueue(tx, revokeGrant, { provider, refreshToken });
    await announceSignatures(tx, eq(signatureRequests.createdBy, id));
    await tx.delete(users).where(eq(users.id, id));
    await enqueue(tx, sendLetter, {
      to: email,
      subject: 'Your Glassine account has been deleted',
      heading: 'Your account has been deleted',
      paragraphs: [
        'Your workspaces, files and links are gone for good.',
        'If you paid for Pro, cancel it in the App Store or Google Play, or billing will continue.',
      ],
    });
  });
}
