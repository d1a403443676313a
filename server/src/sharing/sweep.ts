import { DAY } from '@glassine/core/clock';
import { and, eq, lt, notExists } from 'drizzle-orm';
import { galleries, gallerySections } from '../db/schema/galleries';
import { folders } from '../db/schema/library';
import { grants, shareLinks, shares } from '../db/schema/sharing';
import { files } from '../db/schema/uploads';
import { NIGHTLY, defineJob } from '../jobs/job';
import { isDelivery } from './conditions';

/** Removes spent previews, shares whose link was never made, and the keys of purged items. */
export const sweepShares = defineJob({
  name: 'sweepShares',
  schedule: NIGHTLY,
  async run({ db, clock }) {
    const yesterday = clock.now() - DAY;
    await db
      .delete(shareLinks)
      .where(and(shareLinks.isPreview, lt(shareLinks.expiresAt, clock.now())));

    const links = db.select().from(shareLinks).where(eq(shareLinks.shareId, shares.id));
    await db
      .delete(shares)
      .where(and(isDelivery, lt(shares.createdAt, yesterday), notExists(links)));

    const isGone = [files, folders, galleries, gallerySections].map((table) =>
      notExists(db.select({ id: table.id }).from(table).where(eq(table.id, grants.itemId))),
    );
    await db.delete(grants).where(and(...isGone));
  },
});
