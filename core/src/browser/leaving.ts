/** Has the browser ask before the tab is closed, until the returned function is called. */
export function warnBeforeLeaving(window: EventTarget): () => void {
  const warn = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}

interface WakefulPage {
  document: EventTarget;
  navigator: { wakeLock?: { request(type: 'screen'): Promise<{ release(): Promise<void> }> } };
}

/** A browser drops the lock whenever the tab is hidden, and may refuse it to save the battery. */
export function keepScreenOn({ document, navigator }: WakefulPage): () => void {
  const request = async (): Promise<{ release(): Promise<void> } | undefined> =>
    navigator.wakeLock?.request('screen').catch(() => undefined);
  let lock = request();
  const renew = (): void => void (lock = request());
  document.addEventListener('visibilitychange', renew);
  return () => {
    document.removeEventListener('visibilitychange', renew);
    void lock.then((held) => held?.release());
  };
}
