import { ApiError, notFound } from '@glassine/core/api/errors';
import type { NewTemplate, TemplateChange } from '@glassine/core/api/contracts/templates';
import { MAX_TEMPLATES } from '@glassine/core/rules/signatureLimits';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { signatureTemplates as templates } from '../db/schema/signatures';
import { files } from '../db/schema/uploads';
import { requireRoomForRecords } from '../limits/recordRoom';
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
    await requireRoomForRecords(tx, workspaceId, template);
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

async function requireTemplate(
  ctx: Context,
  caller: Caller,
  id: string,
): Promise<typeof templates.$inferSelect> {
  const [template] = await ctx.db.select().from(templates).where(eq(templates.id, id));
  if (!template) throw notFound('template');
  await requireOwn(ctx.db, caller, template, 'template');
  return template;
}

export async function changeTemplate(
  ctx: Context,
  caller: Caller,
  id: string,
  { replaces, ...change }: TemplateChange,
): Promise<void> {
  const { workspaceId } = await requireTemplate(ctx, caller, id);
  await ctx.db.transaction(async (tx) => {
    await holdCurrentKey(tx, workspaceId, change.keyVersion);
    const [earlier] = await tx.select().from(templates).where(eq(templates.id, id)).for('update');
    if (!earlier) throw notFound('template');
    if (earlier.revision !== replaces && earlier.revision !== change.revision) {
      throw new ApiError(
        409,
        'template_changed',
        'This template has just been changed elsewhere. Try again to save over that.',
      );
    }
    await holdDocument(tx, caller, { workspaceId, fileId: change.fileId, purpose: 'signature' });
    await requireRoomForRecords(tx, workspaceId, change);
    await tx.update(templates).set(change).where(eq(templates.id, id));
    if (change.fileId !== earlier.fileId) {
      // An editor reaches only their own documents, and the owner may have chosen this one.
      if (earlier.createdBy)
        await tx
          .update(files)
          .set({ uploaderId: earlier.createdBy })
          .where(eq(files.id, change.fileId));
      await dropUnused(tx, eq(files.id, earlier.fileId));
    }
    await announce(tx, 'templates', forItsMaker(earlier));
  });
}

export async function deleteTemplate(ctx: Context, caller: Caller, id: string): Promise<void> {
  const template = await requireTemplate(ctx, caller, id);
  await ctx.db.transaction(async (tx) => {
    await tx.delete(templates).where(eq(templates.id, id));
    await dropUnused(tx, eq(files.id, template.fileId));
    await announce(tx, 'templates', forItsMaker(template));
  });
}
