import { textToBytes } from '../bytes';
import { createNamer, type ItemKind } from '../rules/names';
import { splitName } from '../rules/splitName';

/** File systems allow 255 bytes. The rest is room for " (2)". */
const MAX_NAME_BYTES = 240;

/** Besides what Windows forbids, the direction marks that can disguise an extension. */
const FORBIDDEN = /[<>:"/\\|?*\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;
const DEVICE_NAME = /^(con|prn|aux|nul|conin\$|conout\$|(com|lpt)[\d¹²³]) *(\.|$)/i;

function shorten(name: string, kind: ItemKind): string {
  if (textToBytes(name).length <= MAX_NAME_BYTES) return name;
  const [stem, extension] = splitName(name, kind);
  let room = MAX_NAME_BYTES - textToBytes(extension).length;
  return (
    [...stem].filter((letter) => (room -= textToBytes(letter).length) >= 0).join('') + extension
  );
}

/** One path segment that Windows, macOS and Linux all accept, and that cannot mean "go up". */
export function safeName(name: string, kind: ItemKind = 'file'): string {
  const allowed = shorten(name.normalize('NFC').replace(FORBIDDEN, '_').trimStart(), kind);
  const trimmed = allowed.replace(/[.\s]+$/, '') || '_';
  return DEVICE_NAME.test(trimmed) ? `_${trimmed}` : trimmed;
}

interface Folder {
  path: string;
  name: ReturnType<typeof createNamer>;
  children: Map<string, Folder>;
}

const newFolder = (path: string): Folder => ({ path, name: createNamer([]), children: new Map() });

/** Hands out safe paths, numbering any that would collide on a disk that ignores case. */
export function createPathMaker(): (folders: readonly string[], name: string) => string {
  const root = newFolder('');

  function enter(parent: Folder, name: string): Folder {
    const folder =
      parent.children.get(name) ??
      newFolder(`${parent.path}${parent.name(safeName(name, 'folder'), 'folder')}/`);
    parent.children.set(name, folder);
    return folder;
  }

  return (folders, name) => {
    const folder = folders.reduce(enter, root);
    return folder.path + folder.name(safeName(name));
  };
}
