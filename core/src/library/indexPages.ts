import { bytesToText, textToBytes, type Bytes } from '../bytes';
import { KEY_BYTES } from '../crypto/primitives';
import type { Item } from './item';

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
  });
  return items;
}
