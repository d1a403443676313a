import { ApiError } from '@glassine/core/api/errors';
import { and, eq, isNull, ne } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import { clients } from '../db/schema/clients';
import { galleries } from '../db/schema/galleries';
import { folders } from '../db/schema/library';
import { fileRequests } from '../db/schema/requests';
import { shares } from '../db/schema/sharing';
import { signatureRequests, signatureTemplates } from '../db/schema/signatures';
import { files } from '../db/schema/uploads';
import { workspaces } from '../db/schema/workspaces';
import { ACCESS_CHANGED } from '../events/eventStream';
import { publish } from '../events/publish';
import { recordDeletedLinks } from '../sharing/endShares';
import { lockTeam } from '../team/teamLock';
import { dropFiles } from '../uploads/dropFiles';
import { requireRole } from './access';
import { beginChange } from './beginChange';

/** Deletes workspaces with all that is in them. Give the ids in order, since each is locked. */
export async function dropWorkspaces(tx: Database, ids: string[]): Promise<void> {
  for (const id of ids) {
    await publish(tx, `workspace:${id}`, ACCESS_CHANGED);
    await beginChange(tx, id);
  }
  const held = await tx.select({ id: files.id }).from(files).where(isAnyOf(files.workspaceId, ids));
  await dropFiles(
    tx,
    held.map(({ id }) => id),
  );
  await recordDeletedLinks(tx, isAnyOf(shares.workspaceId, ids));
  await tx.delete(workspaces).where(isAnyOf(workspaces.id, ids));
}

const BESIDE_FILES = {
  galleries,
  clients,
  'file requests': fileRequests,
  'signature requests': signatureRequests,
  templates: signatureTemplates,
};

/** A document that no request or template names any more is nobody's, and does not count. */
async function whatIsLeft(tx: Database, id: string): Promise<string[]> {
  const isFile = and(
    eq(files.workspaceId, id),
    ne(files.purpose, 'signature'),
    ne(files.purpose, 'signed'),
  );
  const isFolder = eq(folders.workspaceId, id);
  const all = (await tx.$count(files, isFile)) + (await tx.$count(folders, isFolder));
  const live =
    (await tx.$count(files, and(isFile, isNull(files.deletedAt)))) +
    (await tx.$count(folders, and(isFolder, isNull(folders.deletedAt))));

  const left = live > 0 ? ['files or folders'] : [];
  for (const [name, table] of Object.entries(BESIDE_FILES)) {
    if ((await tx.$count(table, eq(table.workspaceId, id))) > 0) left.push(name);
  }
  return all > live ? [...left, 'items in Recently Deleted'] : left;
}

export async function deleteEmptyWorkspace(
  ctx: Context,
  caller: Caller,
  id: string,
): Promise<void> {
  await requireRole(ctx.db, caller, id, 'owner');
  await ctx.db.transaction(async (tx) => {
    await lockTeam(tx, caller.userId);
    // Stronger than the usual lock, so that nothing can be added between the check and the deletion.
    await tx
      .select({ id: workspaces.id })
      .from(workspaces)
      .where(eq(workspaces.id, id))
      .for('update');
    const isAnother = and(eq(workspaces.ownerId, caller.userId), ne(workspaces.id, id));
    if ((await tx.$count(workspaces, isAnother)) === 0)
      throw new ApiError(409, 'last_workspace', 'Your only workspace can’t be deleted.');
    const left = await whatIsLeft(tx, id);
    if (left.length > 0) {
      const things = new Intl.ListFormat('en-GB').format(left);
      const message = `Only an empty workspace can be deleted. This one still has ${things}.`;
      throw new ApiError(409, 'workspace_not_empty', message);
    }
    await dropWorkspaces(tx, [id]);
    await publish(tx, `user:${caller.userId}`, { kind: 'team' });
  });
}
