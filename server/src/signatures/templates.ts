import { ApiError, notFound } from '@glassine/core/api/errors';
import type { NewTemplate } from '@glassine/core/api/contracts/signatures';
import { MAX_TEMPLATES } from '@glassine/core/rules/signatureLimits';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { signatureTemplates as templates } from '../db/schema/signatures';
import { files } from '../db/schema/uploads';
import { announce, forItsMaker } from '../sync/changeLog';
import type { RowSource } from '../sync/rowSource';
import { requireRole } from '../workspaces/access';
import { idTaken } from '../workspaces/beginChange';
import { holdCurrentKey } from '../workspaces/workspaceLock';
import { ownRows, requireOwn } from './access';
import { dropUnused, holdDocument } from './documents';

export async function createTemplate(
  ctx: Context,
  caller: Caller,
  workspaceId: string,
  { replace, ...template }: NewTemplate,
): Promise<void> {
  await requireRole(ctx.db, caller, workspaceId, 'editor');
  await ctx.db.transaction(async (tx) => {
    await holdCurrentKey(tx, workspaceId, template.keyVersion);
    await holdDocument(tx, caller, { workspaceId, fileId: template.fileId, purpose: 'signature' });
    const isHere = eq(templates.workspaceId, workspaceId);
    if (replace)
      await tx
        .delete(templates)
        .where(and(isHere, eq(templates.id, template.id), eq(templates.createdBy, caller.userId)));
    const row = { ...template, workspaceId, createdBy: caller.userId, createdAt: ctx.clock.now() };
    const { rowCount } = await tx.insert(templates).values(row).onConflictDoNothing();
    if (!rowCount) throw idTaken();
    if ((await tx.$count(templates, isHere)) > MAX_TEMPLATES) {
      throw new ApiError(
        422,
        'too_many_templates',
        `A workspace can keep ${MAX_TEMPLATES} templates. Delete one first.`,
      );
    }
    await announce(tx, 'templates', forItsMaker(row));
  });
}

export const templateRows: RowSource<'templates'> = {
  kind: 'templates',
  order: { by: { column: templates.createdAt, of: (row) => row.createdAt }, id: templates.id },
  find: ({ db }, reader, { where, orderBy, limit }) =>
    db
      .select()
      .from(templates)
      .where(and(ownRows(reader, templates), where))
      .orderBy(...orderBy)
      .limit(limit),
};

export async function deleteTemplate(ctx: Context, caller: Caller, id: string): Promise<void> {
  const [template] = await ctx.db.select().from(templates).where(eq(templates.id, id));
  if (!template) throw notFound('template');
  await requireOwn(ctx.db, caller, template, 'template');
  await ctx.db.transaction(async (tx) => {
    await tx.delete(templates).where(eq(templates.id, id));
    await dropUnused(tx, eq(files.id, template.fileId));
    await announce(tx, 'templates', forItsMaker(template));
  });
}
