import { notFound } from '@glassine/core/api/errors';
import { DAY } from '@glassine/core/clock';
import { eq, sql } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Database } from '../db/database';
import { preparedForRow, preparedQuery } from '../db/prepared';
import { files } from '../db/schema/uploads';
import { requireRole } from '../workspaces/access';

export type FileRow = typeof files.$inferSelect;

export const isReadyOrShowing = ({ status, originalOn }: FileRow): boolean =>
  status === 'ready' || originalOn !== null;

/** Whoever is sending a file: a member, or a client on a file request. */
export interface Uploader {
  id: string;
  sessionId?: string;
  linkId?: string;
  /** How long their unfinished uploads may sit idle. */
  lapsesAfterMs: number;
  /** Whether they may do more than send a new file's thumbnail and preview. */
  addsPicturesLater: boolean;
  /** Throws unless they may write to the file. It is asked again once the bytes have arrived. */
  admit(db: Database, file: FileRow): Promise<void>;
  /** If they have this, an unfinished file is not charged. It throws unless that charge would fit. */
  requireRoom?(tx: Database, file: FileRow, charge: number): Promise<void>;
}

/** A member reaches their own uploads, and any file that is in the Library already. */
export function editor(caller: Caller): Uploader {
  return {
    id: caller.userId,
    sessionId: caller.sessionId,
    lapsesAfterMs: 7 * DAY,
    addsPicturesLater: true,
    async admit(db, file) {
      await requireRole(db, caller, file.workspaceId, 'editor');
      const inLibrary = isReadyOrShowing(file) && file.purpose === 'library';
      if (!inLibrary && file.uploaderId !== caller.userId) throw notFound('file');
    },
  };
}

const lockedFile = preparedQuery((tx) =>
  tx
    .select()
    .from(files)
    .where(eq(files.id, sql.placeholder('fileId')))
    .for('no key update'),
);

export async function lockFile(tx: Database, fileId: string): Promise<FileRow | undefined> {
  const [file] = await lockedFile(tx, { fileId });
  return file;
}

export const updateFile = preparedForRow(
  (tx, { id, ...changes }: Partial<FileRow> & { id: string }) =>
    tx.update(files).set(changes).where(eq(files.id, id)),
);

/** Every step of an upload starts here, so no two of them act on one file at once. */
export async function lockUpload(
  tx: Database,
  uploader: Uploader,
  fileId: string,
): Promise<FileRow> {
  const file = await lockFile(tx, fileId);
  if (!file) throw notFound('file');
  await uploader.admit(tx, file);
  return file;
}
