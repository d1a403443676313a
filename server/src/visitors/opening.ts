import { FIRST_PAGE_SIZE, type Opening } from '@glassine/core/api/contracts/visitors';
import { and, eq } from 'drizzle-orm';
import { isOwnVisit } from '../activity/ownerMarker';
import { senderOf } from '../brand/sharedBrand';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { galleries, galleryItems } from '../db/schema/galleries';
import { grants, shareLinks, shares } from '../db/schema/sharing';
import type { LinkRow } from '../sharing/access';
import { announceLink } from '../sharing/announce';
import { hasEnded } from '../sharing/conditions';
import { comingFilesFor } from '../uploads/comingFiles';
import { requirePasscode, type LinkHolder } from './linkHolder';
import { galleryFiles, listGallery } from './galleryListing';
import { listItems } from './listing';
import { refusal } from './refusals';
import { passGates, type Visit } from './requireVisitor';
import { grantOf } from './scope';
import { ensureSession } from './sessions';

type Content = Pick<Opening, 'gallery' | 'listing'>;

const FIRST_PAGE = { offset: 0, limit: FIRST_PAGE_SIZE };

async function flagExposed(ctx: Context, link: LinkRow): Promise<void> {
  if (link.exposedAt !== null) return;
  await ctx.db.transaction(async (tx) => {
    await tx
      .update(shareLinks)
      .set({ exposedAt: ctx.clock.now() })
      .where(eq(shareLinks.id, link.id));
    await announceLink(tx, link.id);
  });
}

async function galleryContent(db: Database, visit: Visit): Promise<Content> {
  const { titleEnc, layout, theme, coverPhotoId, selectionMin, selectionMax, publishedAt } =
    galleries;
  // Before the listing, so that a file which is added between the two is not missed by both.
  const coming = await comingFilesFor(db, visit);
  const [[design], { sections, ...listing }] = await Promise.all([
    db
      .select({
        grant: grants.wrappedKey,
        version: galleries.version,
        titleEnc,
        layout,
        theme,
        coverPhotoId,
        selectionMin,
        selectionMax,
        publishedAt,
      })
      .from(galleries)
      .innerJoin(grants, grantOf(visit, galleries.id))
      .where(eq(galleries.id, visit.targetId)),
    listGallery(db, visit, FIRST_PAGE),
  ]);
  if (!design) throw refusal('link_empty');

  const [chosen] = design.coverPhotoId
    ? await galleryFiles(db, visit, FIRST_PAGE, eq(galleryItems.id, design.coverPhotoId))
    : [];
  const firstPicture = listing.items
    .filter((item) => 'pictures' in item)
    .find((file) => file.pictures.preview !== undefined);
  const cover = chosen ?? firstPicture ?? null;
  const hasOtherCover = design.coverPhotoId !== null && !chosen;
  const isEnded =
    listing.total === 0 &&
    (await db.$count(shares, and(eq(shares.id, visit.shareId), hasEnded))) > 0;
  return { gallery: { ...design, sections, cover, hasOtherCover, isEnded, coming }, listing };
}

async function contentOf(db: Database, visit: Visit): Promise<Content> {
  if (visit.targetType === 'gallery') return galleryContent(db, visit);
  return { gallery: null, listing: await listItems(db, visit, FIRST_PAGE) };
}

/** A preview shows the date of the link that it stands in for. */
async function expiryOf(db: Database, { expiresAt, previewedId }: LinkRow): Promise<number | null> {
  if (!previewedId) return expiresAt;
  const [previewed] = await db.select().from(shareLinks).where(eq(shareLinks.id, previewedId));
  return previewed?.expiresAt ?? null;
}

export async function openLink(
  ctx: Context,
  holder: LinkHolder,
  { exposed, marker = null }: { exposed: boolean; marker?: string | null },
): Promise<Opening> {
  const { link } = holder;
  if (exposed) await flagExposed(ctx, link);
  requirePasscode(holder);
  const visit = passGates({ ...holder, visitor: await ensureSession(ctx, holder) });
  const [sender, content, isOwner, expiresAt] = await Promise.all([
    senderOf(ctx.db, visit),
    contentOf(ctx.db, visit),
    isOwnVisit(ctx, visit, marker),
    expiryOf(ctx.db, link),
  ]);
  const { linkedShareKey, allowDownload } = link;
  return { ...visit, ...sender, ...content, isOwner, linkedShareKey, allowDownload, expiresAt };
}
