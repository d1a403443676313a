const waiting = new Map<string, { reply: Promise<Response>; controller: AbortController }>();

/** Sends a request that the page is about to make. */
export function fetchEarly(url: string, request: RequestInit): Promise<Response> {
  const controller = new AbortController();
  const reply = fetch(url, { ...request, signal: controller.signal });
  // A failure is for whoever takes the reply.
  reply.catch(() => null);
  waiting.set(url, { reply, controller });
  return reply;
}

/** Hands over the reply to `fetchEarly`, once. From here on `signal` can stop it. */
export function takeEarlyReply(url: string, signal: AbortSignal): Promise<Response> | undefined {
  const early = waiting.get(url);
  if (!early) return undefined;
  waiting.delete(url);
  signal.addEventListener('abort', () => early.controller.abort());
  return early.reply;
}
