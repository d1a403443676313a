import { PICTURES } from '../api/contracts/uploadsFields';
import { bytesToText, textToBytes, type Bytes } from '../bytes';
import { KEY_BYTES } from '../crypto/primitives';
import type { FileItem, Item } from './item';

/** Release 1.0 saved two sizes in place of `pictures`. */
function upgradeFile(file: FileItem & { thumbnailBytes?: number; previewBytes?: number }): void {
  file.pictures = {};
  for (const variant of PICTURES) {
    const sizeBytes = file[`${variant}Bytes`];
    if (sizeBytes) file.pictures[variant] = { revision: 1, sizeBytes };
  }
}

/** The items' keys side by side, then the rest of them as JSON. */
export function encodePage(items: readonly Item[]): Bytes {
  const json = textToBytes(JSON.stringify(items.map(({ key, ...rest }) => rest)));
  const page = new Uint8Array(items.length * KEY_BYTES + json.length);
  items.forEach(({ key }, index) => page.set(key, index * KEY_BYTES));
  page.set(json, items.length * KEY_BYTES);
  return page;
}

export function decodePage(page: Bytes, count: number): Item[] {
  const items = JSON.parse(bytesToText(page.subarray(count * KEY_BYTES))) as Item[];
  items.forEach((item, index) => {
    item.key = page.slice(index * KEY_BYTES, (index + 1) * KEY_BYTES);
    if (item.kind === 'file' && !item.pictures) upgradeFile(item);
  });
  return items;
}
