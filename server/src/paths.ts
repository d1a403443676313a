import path from 'node:path';

/** A path under `server/`. This file and the bundle in `dist/` both sit one level below it. */
export const serverPath = (relative: string): string =>
  path.resolve(import.meta.dirname, '..', relative);
