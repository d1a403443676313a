import type { LiveEvent } from '@glassine/core/api/contracts/events';
import { eq } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { authenticate, type Caller } from '../accounts/authenticate';
import type { Context } from '../context';
import { memberships, workspaces } from '../db/schema/workspaces';
import { ACCESS_CHANGED, streamEvents } from '../events/eventStream';
import type { Topic } from '../events/publish';
import { isMembershipOf } from './access';

interface Counter {
  workspaceId: string;
  changeNumber: number;
}

function countersOf({ db }: Context, { userId }: Caller): Promise<Counter[]> {
  return db
    .select({ workspaceId: workspaces.id, changeNumber: workspaces.changeNumber })
    .from(memberships)
    .innerJoin(workspaces, eq(workspaces.id, memberships.workspaceId))
    .where(isMembershipOf(userId))
    .orderBy(workspaces.id);
}

const topicsOf = (counters: Counter[]): Topic[] =>
  counters.map(({ workspaceId }): Topic => `workspace:${workspaceId}`);

/** A device's one stream. Each heartbeat checks its access again and carries the change counters. */
export async function streamDeviceEvents(
  ctx: Context,
  { caller, request, reply }: { caller: Caller; request: FastifyRequest; reply: FastifyReply },
): Promise<FastifyReply> {
  const topics = topicsOf(await countersOf(ctx, caller));

  async function heartbeat(): Promise<LiveEvent[]> {
    await authenticate(ctx, request, 'unlocked');
    const counters = await countersOf(ctx, caller);
    if (topicsOf(counters).join() !== topics.join()) return [ACCESS_CHANGED];
    return [{ kind: 'heartbeat' }, ...counters.map((counter) => ({ kind: 'library', ...counter }))];
  }

  const own: Topic[] = [`user:${caller.userId}`, `session:${caller.sessionId}`];
  return streamEvents(ctx, reply, [...own, ...topics], heartbeat);
}
