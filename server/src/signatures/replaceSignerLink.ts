import type { NewLinkKeys } from '@glassine/core/api/contracts/sharing';
import { ApiError, notFound } from '@glassine/core/api/errors';
import { eq } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { shareLinks } from '../db/schema/sharing';
import { requireLink, type LinkRow } from '../sharing/access';
import { lockAsEditor, writeLink } from '../sharing/insertLink';
import { changeRequest, updateSigner } from './change';

/**
 * Only after the owner's review of a member's links. The new link opens the same share, whose key
 * the terms and the answers so far are sealed under.
 */
export function replaceSignerLink(
  ctx: Context,
  caller: Caller,
  { id, workspaceId, targetId }: LinkRow,
  keys: NewLinkKeys,
): Promise<void> {
  return ctx.db.transaction(async (db) => {
    await lockAsEditor(db, caller, workspaceId);
    await changeRequest({ ...ctx, db }, targetId, async ({ tx, everyone }) => {
      const old = await requireLink(tx, caller, id, 'editor');
      if (!old.isReplacementApproved || keys.shareId !== old.shareId) throw notFound('link');
      if (old.replacedById === keys.id) return;
      const signer = everyone.find(({ linkId }) => linkId === id);
      if (!signer)
        throw new ApiError(409, 'already_replaced', 'This link has already been replaced.');

      const { recipients, recipientsAddedBy, expiresAt, rights, language } = old;
      const gates = { recipients, recipientsAddedBy, expiresAt, rights, language };
      await writeLink(ctx, tx, caller, { ...keys, ...gates, workspaceId });
      await tx.update(shareLinks).set({ replacedById: keys.id }).where(eq(shareLinks.id, id));
      await updateSigner(tx, signer, { linkId: keys.id, handedOverAt: null });
    });
  });
}
