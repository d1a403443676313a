import type { RosterChange, TeamChange } from '@glassine/core/api/contracts/team';
import { staleTeam } from '@glassine/core/team/roster';
import { eq } from 'drizzle-orm';
import type { Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { teammates } from '../db/schema/team';
import { sharedWorkspaceIds } from './leave';
import { applyDecisions } from './memberLinks';
import { announceTeam, lockTeam, requireTeammate } from './teamLock';
import { writeRosters } from './writeRosters';

export function confirm(
  ctx: Context,
  caller: Caller,
  id: string,
  { memberKeyPin, rosters }: { memberKeyPin: string; rosters: RosterChange[] },
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const teammate = await requireTeammate(tx, caller.userId, id);
    if (teammate.ownerKeyPin === null) throw staleTeam();
    await tx.update(teammates).set({ memberKeyPin }).where(eq(teammates.id, id));
    await announceTeam(tx, teammate);
    await writeRosters(ctx, tx, caller, rosters);
  });
}

export function changeRosters(
  ctx: Context,
  caller: Caller,
  { rosters, decisions = [] }: TeamChange,
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await lockTeam(tx, caller.userId);
    await announceTeam(tx, { ownerId: caller.userId, memberId: null });
    await writeRosters(ctx, tx, caller, rosters);
    await applyDecisions(ctx, tx, caller, decisions);
  });
}

/** All or nothing: it fails unless the rosters take the teammate out of every workspace. */
export function remove(
  ctx: Context,
  caller: Caller,
  id: string,
  { rosters, decisions = [] }: TeamChange,
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const teammate = await requireTeammate(tx, caller.userId, id);
    await writeRosters(ctx, tx, caller, rosters);
    await applyDecisions(ctx, tx, caller, decisions);
    await tx.delete(teammates).where(eq(teammates.id, id));
    await announceTeam(tx, teammate);
    if ((await sharedWorkspaceIds(tx, teammate)).length > 0) throw staleTeam();
  });
}
