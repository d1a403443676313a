import type { Role } from '@glassine/core/rules/roles';
import { ROW_KINDS, type RowKind, type SealedRow } from '@glassine/core/sync/rowKinds';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { SHORT_PAGE, readPage, type Order, type Slice } from '../db/paging';
import { requireRole } from '../workspaces/access';

/** A member whose role allows the kind. */
export interface Reader {
  userId: string;
  workspaceId: string;
  role: Role;
}

/** One query that serves a kind's list and its part of the change feed. */
export interface RowSource<Kind extends RowKind> {
  kind: Kind;
  order: Order<SealedRow<Kind>>;
  /** The rows of the reader's workspace that they may see, within the slice. */
  find(ctx: Context, reader: Reader, slice: Slice): Promise<SealedRow<Kind>[]>;
}

/** One page of a workspace's list, for the kind's own route. */
export async function listRows<Kind extends RowKind>(
  ctx: Context,
  source: RowSource<Kind>,
  { caller, params, query }: { caller: Caller; params: { id: string }; query: { after?: string } },
): Promise<{ rows: SealedRow<Kind>[]; next: string | null }> {
  const role = await requireRole(ctx.db, caller, params.id, ROW_KINDS[source.kind].role);
  const reader = { userId: caller.userId, workspaceId: params.id, role };
  return readPage(source.order, { ...query, size: SHORT_PAGE }, (slice) =>
    source.find(ctx, reader, slice),
  );
}
