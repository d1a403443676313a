import {
  followOwnPicks,
  logOpen,
  readOwnPicks,
  sendClientActions,
} from '@glassine/core/api/contracts/clientActions';
import { streamEvents } from '../events/eventStream';
import type { Topic } from '../events/publish';
import { route, type Route } from '../http/route';
import { requireVisitor } from '../visitors/requireVisitor';
import { saveOpen } from './opens';
import { currentRevision, picksThrough } from './picks';
import { receiveActions } from './receiveActions';

export const visitorRoutes: Route[] = [
  route(readOwnPicks, async (ctx, { request, query }) =>
    picksThrough(ctx.db, await requireVisitor(ctx, request, 'gallery'), query.after),
  ),
  route(sendClientActions, async (ctx, { request, body }) =>
    receiveActions(ctx, await requireVisitor(ctx, request, 'gallery'), body.actions, request.ip),
  ),
  route(followOwnPicks, async (ctx, { request, reply }) => {
    const { visitor, shareId, targetType, targetId } = await requireVisitor(ctx, request);
    const topics: Topic[] = [`visitor:${visitor.id}`, `share:${shareId}`];
    if (targetType === 'gallery') topics.push(`gallery:${targetId}`);
    return streamEvents(ctx, reply, topics, async () => {
      // A link can expire while its stream is open.
      await requireVisitor(ctx, request);
      return [{ kind: 'picks', revision: await currentRevision(ctx.db, visitor.id) }];
    });
  }),
  route(logOpen, async (ctx, { request, body }) => {
    await saveOpen(ctx, await requireVisitor(ctx, request), body.marker, request.ip);
    return {};
  }),
];
