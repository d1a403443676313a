import type { readGuestLink } from '@glassine/core/api/contracts/audiences';
import type { EndpointOutput } from '@glassine/core/api/contracts/endpoint';
import { ApiError } from '@glassine/core/api/errors';
import { mayHandOut } from '@glassine/core/rules/linkRights';
import { and, eq, sql } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { guestLinks } from '../db/schema/audiences';
import { shareLinks } from '../db/schema/sharing';
import { requireDeliveryLink, requireLink } from '../sharing/access';
import { announceLink, recheckVisitors } from '../sharing/announce';
import { isAttachedTo, isWorking } from '../sharing/conditions';
import { holdLink } from '../sharing/links';
import type { Visit } from '../visitors/requireVisitor';

export async function attachGuestLink(
  ctx: Context,
  caller: Caller,
  linkId: string,
  given: { id: string; secretEnc: string } | null,
): Promise<void> {
  const found = await requireLink(ctx.db, caller, linkId, 'editor');
  await ctx.db.transaction(async (tx) => {
    const link = await holdLink(ctx, tx, caller, found);
    await tx.update(guestLinks).set({ secretEnc: null }).where(isAttachedTo(linkId));
    if (given) {
      const guests = await requireDeliveryLink(tx, caller, given.id);
      const isAlike = guests.workspaceId === link.workspaceId && guests.targetId === link.targetId;
      if (!isAlike || !mayHandOut(link.rights, guests.rights)) {
        throw new ApiError(422, 'not_for_guests', 'That link can’t be shared from this one.');
      }
      const { secretEnc } = given;
      await tx
        .insert(guestLinks)
        .values({ linkId, guestLinkId: guests.id, secretEnc })
        .onConflictDoUpdate({
          target: [guestLinks.linkId, guestLinks.guestLinkId],
          set: { secretEnc },
        });
    }
    const attached = JSON.stringify({ guest_link_id: given?.id ?? null });
    await tx.execute(
      sql`select write_journal(${link.workspaceId}, 'guestLink', ${linkId}, ${attached})`,
    );
    await recheckVisitors(tx, [linkId]);
    await announceLink(tx, linkId);
  });
}

/** Either link's rights may have changed since they were attached, so they are compared again. */
export async function attachedGuestLink(
  { db, clock }: Context,
  visit: Visit,
): Promise<EndpointOutput<typeof readGuestLink>> {
  const [found] = await db
    .select({
      id: shareLinks.id,
      rights: shareLinks.rights,
      secretEnc: sql<string>`${guestLinks.secretEnc}`.mapWith(guestLinks.secretEnc),
      hasPasscode: sql<boolean>`${shareLinks.passcodeHash} is not null`,
    })
    .from(guestLinks)
    .innerJoin(shareLinks, eq(shareLinks.id, guestLinks.guestLinkId))
    .where(and(isAttachedTo(visit.linkId), isWorking(clock.now())));
  return { guestLink: found && mayHandOut(visit.rights, found.rights) ? found : null };
}
