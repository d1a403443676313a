/** Reaching `localStorage` throws where site data is blocked, and writing does when it is full. */
function attempt<T>(action: () => T): T | null {
  try {
    return action();
  } catch {
    return null;
  }
}

/** What this browser remembers between visits. A page must work when it remembers nothing. */
export const storage = {
  get: (key: string): string | null => attempt(() => localStorage.getItem(key)),
  set: (key: string, value: string): void => void attempt(() => localStorage.setItem(key, value)),
  remove: (key: string): void => void attempt(() => localStorage.removeItem(key)),
};
