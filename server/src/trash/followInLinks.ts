import { sql } from 'drizzle-orm';
import { isAnyOf, type Database } from '../db/database';
import { galleryItems } from '../db/schema/galleries';
import { folders } from '../db/schema/library';
import { shares } from '../db/schema/sharing';
import { files } from '../db/schema/uploads';
import { announceLinks } from '../sharing/announce';
import { sharesNaming } from '../sharing/conditions';
import type { LockedWorkspace } from '../workspaces/beginChange';

/** Null for a gallery, and once the item has been purged. */
const firstTargetsName = sql`(
  select jsonb_build_object(
    'nameEnc', replace(encode(name_enc, 'base64'), chr(10), ''),
    'keyWrapped', replace(encode(key_wrapped, 'base64'), chr(10), ''),
    'keyVersion', item.key_version)
  from (
    select id, workspace_id, name_enc, file_key_wrapped as key_wrapped, key_version from ${files}
    union all
    select id, workspace_id, name_enc, folder_key_wrapped, key_version from ${folders}
  ) item
  where item.id = ${shares}.target_ids[1] and item.workspace_id = ${shares}.workspace_id limit 1)`;

/**
 * For the links to what this change deleted or restored, which may have ended or work again. Each
 * keeps its first item's encrypted name, to be known by once that item has been purged.
 */
export async function followInLinks(
  tx: Database,
  { id, changeNumber }: LockedWorkspace,
): Promise<void> {
  const isChanged = sql`workspace_id = ${id} and change_number = ${changeNumber}`;
  const changedFiles = sql`select id from ${files} where ${isChanged}`;
  const targets = sql`${changedFiles}
    union select id from ${folders} where ${isChanged}
    union select gallery_id from ${galleryItems} where file_id = any(array(${changedFiles}))`;
  const affected = await tx
    .update(shares)
    .set({ hasLostItems: true, keptName: sql`coalesce(${firstTargetsName}, ${shares.keptName})` })
    .where(sql`${shares.id} = any(array${sharesNaming(id, targets)})`)
    .returning({ id: shares.id });
  if (affected.length > 0)
    await announceLinks(
      tx,
      isAnyOf(
        shares.id,
        affected.map((share) => share.id),
      ),
    );
}
