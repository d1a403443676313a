import { notFound } from '@glassine/core/api/errors';
import type { Role } from '@glassine/core/rules/roles';
import { eq } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Database } from '../db/database';
import { galleries } from '../db/schema/galleries';
import { requireRole } from '../workspaces/access';

/** Gives the id of the gallery's workspace. */
export async function requireGallery(
  db: Database,
  caller: Caller,
  galleryId: string,
  needed: Role,
): Promise<string> {
  const [gallery] = await db
    .select({ workspaceId: galleries.workspaceId })
    .from(galleries)
    .where(eq(galleries.id, galleryId));
  if (!gallery) throw notFound('gallery');
  await requireRole(db, caller, gallery.workspaceId, needed);
  return gallery.workspaceId;
}
