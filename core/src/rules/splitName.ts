import type { ItemKind } from './names';

/** The extension keeps its dot. A folder has none, even when called "Shoot 4.1". */
export function splitName(
  name: string,
  kind: ItemKind = 'file',
): [stem: string, extension: string] {
  const dot = kind === 'file' ? name.search(/\.[\p{L}\p{N}]{1,16}$/u) : -1;
  return dot > 0 ? [name.slice(0, dot), name.slice(dot)] : [name, ''];
}

/** "a (2).jpg" gives "a.jpg". */
export function withoutNumber(name: string): string {
  const [stem, extension] = splitName(name);
  return stem.replace(/ \(\d+\)$/, '') + extension;
}
