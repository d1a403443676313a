import type { SourceFile } from './source';

const SYSTEM_FILES = /^(\.DS_Store|\._.*|Thumbs\.db|ehthumbs\.db|desktop\.ini|Icon\r)$/i;
const SYSTEM_FOLDERS = /^(__MACOSX|\$RECYCLE\.BIN|System Volume Information|@eaDir)$/i;

const isHidden = (name: string): boolean => name.startsWith('.');

/** What systems leave in folders. A hidden file or folder that was chosen by hand is not clutter. */
export function isClutter({ name, folders = [] }: SourceFile): boolean {
  const inside = folders.length > 0 ? [...folders.slice(1), name] : [];
  return SYSTEM_FILES.test(name) || inside.some((one) => isHidden(one) || SYSTEM_FOLDERS.test(one));
}
