const waiting = new Map<string, { reply: Promise<Response>; controller: AbortController }>();

/** Sends a request that the page is about to make. */
export function askEarly(path: string, send: (signal: AbortSignal) => Promise<Response>): void {
  const controller = new AbortController();
  const reply = send(controller.signal);
  // A failure is for whoever takes the reply.
  reply.catch(() => null);
  waiting.set(location.origin + path, { reply, controller });
}

/** Hands over the reply to `askEarly`, once. From here on `signal` can stop it. */
export function takeEarlyReply(url: string, signal: AbortSignal): Promise<Response> | undefined {
  const early = waiting.get(url);
  if (!early) return undefined;
  waiting.delete(url);
  signal.addEventListener('abort', () => early.controller.abort());
  return early.reply;
}
