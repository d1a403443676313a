import type { Bytes } from '@glassine/core/bytes';

export interface Reply {
  status: number;
  body: Bytes;
}

export interface EarlyReplies {
  /** Sends a small request that the page is about to make. */
  ask(path: string, request: RequestInit): Promise<Reply>;
  /** Hands over the reply to `ask`, once. From here on `signal` can stop it. */
  take(url: string, signal: AbortSignal): Promise<Reply> | undefined;
  /** Stops a request that the page turns out not to need. */
  cancel(url: string): void;
}

export const readAtOnce = async (response: Response): Promise<Reply> => ({
  status: response.status,
  body: new Uint8Array(await response.arrayBuffer()),
});

export function createEarlyReplies(): EarlyReplies {
  const waiting = new Map<string, { reply: Promise<Reply>; controller: AbortController }>();
  return {
    ask(path, request) {
      const controller = new AbortController();
      const reply = fetch(path, { ...request, signal: controller.signal }).then(readAtOnce);
      // A failure is for whoever takes the reply.
      reply.catch(() => null);
      waiting.set(location.origin + path, { reply, controller });
      return reply;
    },
    take(url, signal) {
      const early = waiting.get(url);
      if (!early) return undefined;
      waiting.delete(url);
      signal.addEventListener('abort', () => early.controller.abort());
      return early.reply;
    },
    cancel(url) {
      waiting.get(url)?.controller.abort();
      waiting.delete(url);
    },
  };
}
