import path from 'node:path';

/** A path under `server/`. This file and the bundle in `dist/` both sit one level below it. */
export const serverPath = (relative: string): string =>
  path.resolve(import.meta.dirname, '..', relative);

export const BUILT_PAGES = {
  app: serverPath('../mobile/dist/web'),
  portal: serverPath('../portal/dist'),
};
