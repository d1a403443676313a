import { notFound } from '@glassine/core/api/errors';
import { DAY } from '@glassine/core/clock';
import { and, eq, inArray, lt, notExists, or, type SQL } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { isAnyOf, type Database } from '../db/database';
import {
  signatureRequests as requests,
  signatureTemplates as templates,
} from '../db/schema/signatures';
import { files } from '../db/schema/uploads';
import { defineJob, NIGHTLY } from '../jobs/job';
import { dropFiles } from '../uploads/dropFiles';
import { sendRendition } from '../uploads/sendRendition';
import { requireOwn } from './access';

/** A finished upload of the caller's, held so that it is not dropped before the caller refers to it. */
export async function holdDocument(
  tx: Database,
  caller: Caller,
  wanted: { workspaceId: string; fileId: string; purpose: 'signature' | 'signed' },
): Promise<void> {
  const { workspaceId, fileId, purpose } = wanted;
  const [file] = await tx.select().from(files).where(eq(files.id, fileId)).for('key share');
  if (file?.workspaceId !== workspaceId || file.purpose !== purpose || file.status !== 'ready') {
    throw notFound('document');
  }
  await requireOwn(tx, caller, { workspaceId, createdBy: file.uploaderId }, 'document');
}

export async function sendDocument(
  ctx: Context,
  reply: FastifyReply,
  allowedFileId: () => Promise<string | null>,
): Promise<unknown> {
  const fileId = await allowedFileId();
  const [file] = fileId ? await ctx.db.select().from(files).where(eq(files.id, fileId)) : [];
  if (!file) throw notFound('document');
  return sendRendition(ctx, reply, { file, rendition: 'original', recheck: allowedFileId });
}

/** Drops those of these documents that no request or template refers to. */
export async function dropUnused(tx: Database, candidates: SQL | undefined): Promise<void> {
  const inRequest = or(eq(requests.fileId, files.id), eq(requests.signedFileId, files.id));
  const isUnused = and(
    inArray(files.purpose, ['signature', 'signed']),
    eq(files.status, 'ready'),
    notExists(tx.select({ id: requests.id }).from(requests).where(inRequest)),
    notExists(
      tx.select({ id: templates.id }).from(templates).where(eq(templates.fileId, files.id)),
    ),
  );
  async function lockUnused(among: SQL | undefined): Promise<string[]> {
    const rows = await tx
      .select({ id: files.id })
      .from(files)
      .where(and(among, isUnused))
      .orderBy(files.id)
      .for('update');
    return rows.map(({ id }) => id);
  }
  // Asked twice, because a request that was made while we waited for a lock shows only afterwards.
  const locked = await lockUnused(candidates);
  await dropFiles(tx, await lockUnused(isAnyOf(files.id, locked)));
}

/** For documents that were uploaded and then never sent. */
export const sweepUnsentDocuments = defineJob({
  name: 'sweepUnsentDocuments',
  schedule: NIGHTLY,
  run: (ctx) =>
    ctx.db.transaction((tx) => dropUnused(tx, lt(files.createdAt, ctx.clock.now() - DAY))),
});
