import { PassThrough } from 'node:stream';
import type { LiveEvent } from '@glassine/core/api/contracts/events';
import { SECOND } from '@glassine/core/clock';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context';
import { bearerToken } from '../http/tokens';
import { holdStream, whenClosed } from '../limits/openCalls';
import type { Topic } from './publish';

const HEARTBEAT_MS = 20 * SECOND;
const MAX_BACKLOG_BYTES = 1024 * 1024;

/** Publish this when access changes. Streams end, and are checked afresh when they reconnect. */
export const ACCESS_CHANGED: LiveEvent = { kind: 'access' };

/** Answers with server-sent events: a heartbeat at once and then regularly, and the topics' events. */
export function streamEvents(
  ctx: Context,
  reply: FastifyReply,
  topics: Topic[],
  heartbeat: () => Promise<LiveEvent[]>,
): FastifyReply {
  whenClosed(reply, holdStream(bearerToken(reply.request), reply.request.ip));
  const stream = new PassThrough();
  const end = (): void => void stream.end();

  function send(event: LiveEvent): void {
    if (!stream.writable) return;
    stream.write(`data: ${JSON.stringify(event)}\n\n`);
    if (event.kind === ACCESS_CHANGED.kind) end();
    if (stream.writableLength > MAX_BACKLOG_BYTES) stream.destroy();
  }

  const beat = (): void => void heartbeat().then((events) => events.forEach(send), end);
  const unsubscribe = ctx.events.subscribe(topics, { onEvent: send, onGap: end });
  const timer = setInterval(beat, HEARTBEAT_MS);
  stream.on('close', () => {
    unsubscribe();
    clearInterval(timer);
  });
  stream.write(': open\n\n');
  beat();

  return reply.type('text/event-stream').header('x-accel-buffering', 'no').send(stream);
}
