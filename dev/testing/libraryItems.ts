import type { StoredPictures } from '@glassine/core/crypto/renditions';
import type { FileItem, FolderItem, Item } from '@glassine/core/library/item';
import { ItemTree } from '@glassine/core/library/itemTree';

export const TEST_WORKSPACE_ID = '00000000-0000-4000-8000-000000000000';

let made = 0;

/** An item that no server knows of. Ids and times rise with each one made. */
export function testFolder(name: string, facts: Partial<FolderItem> = {}): FolderItem {
  made += 1;
  return {
    kind: 'folder',
    id: `00000000-0000-4000-8000-${String(made).padStart(12, '0')}`,
    workspaceId: TEST_WORKSPACE_ID,
    parentId: null,
    key: new Uint8Array(32).fill(made),
    record: { name },
    name,
    createdAt: made,
    deletedAt: null,
    deletedWithId: null,
    changeNumber: 1,
    ...facts,
  };
}

/** First revisions of these encrypted sizes. */
export const testPictures = (thumbnail = 900, preview = 9000): StoredPictures => ({
  thumbnail: { revision: 1, sizeBytes: thumbnail },
  preview: { revision: 1, sizeBytes: preview },
});

export function testFile(name: string, facts: Partial<FileItem> = {}): FileItem {
  return {
    ...testFolder(name),
    kind: 'file',
    mimeType: '',
    sizeBytes: 1000,
    pictures: {},
    ...facts,
  };
}

export function treeOf(items: readonly Item[]): ItemTree {
  const tree = new ItemTree();
  for (const item of items) tree.set(item.id, item);
  return tree;
}

export const namesOf = (items: readonly { name: string }[]): string[] =>
  items.map(({ name }) => name);
