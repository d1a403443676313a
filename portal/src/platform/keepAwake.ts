/** Keeps the screen on until the returned function is called. A phone saving power may refuse. */
export function keepAwake(): () => void {
  const lock = (async () => navigator.wakeLock.request())().catch(() => null);
  return () => void lock.then((held) => held?.release());
}
