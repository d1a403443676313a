import type { Role } from '@glassine/core/rules/roles';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { announceToLinks } from '../sharing/grants';
import { requireRole } from '../workspaces/access';
import { beginChange, type LockedWorkspace } from '../workspaces/beginChange';

export interface TreeChange {
  ctx: Context;
  tx: Database;
  workspace: LockedWorkspace;
}

type Call<Input> = Input & { caller: Caller; params: { id: string } };

/** Makes a route's handler from a change that needs a role and runs under the workspace's lock. */
export function changeTree<Input>(
  needed: Role,
  change: (within: TreeChange, input: Input) => Promise<void>,
): (ctx: Context, call: Call<Input>) => Promise<Record<string, never>> {
  return async (ctx, call) => {
    await requireRole(ctx.db, call.caller, call.params.id, needed);
    await ctx.db.transaction(async (tx) => {
      const workspace = await beginChange(tx, call.params.id);
      await change({ ctx, tx, workspace }, call);
      await announceToLinks(tx, workspace);
    });
    return {};
  };
}
