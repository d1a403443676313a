import { offline } from '@glassine/core/api/errors';
import type { Listing, SharedItem } from '@glassine/core/visitors/sharedItems';
import { describe, expect, it, vi } from 'vitest';
import { createCollection, type ReadPage } from './collection';

function serve(count: number) {
  const ids = Array.from({ length: count }, (_, index) => String(index));
  const page = (offset: number, limit = 50): Listing => ({
    path: [],
    total: ids.length,
    totalBytes: ids.length,
    edition: ids.join(),
    items: ids
      .slice(offset, offset + limit)
      .map((id) => ({ id, name: id, kind: 'file' }) as SharedItem),
  });
  const readPage = vi.fn<ReadPage>(async ({ offset, limit }) => page(offset, limit));
  const collection = createCollection(readPage, page(0, 24));
  return { ids, readPage, collection, shown: () => collection.files.value.map(({ id }) => id) };
}

describe('a collection', () => {
  it('reads each page once, however many ask', async () => {
    const { ids, readPage, collection, shown } = serve(130);
    await Promise.all([collection.loadAll(), collection.loadAll()]);
    expect(shown()).toEqual(ids);
    expect(readPage.mock.calls.map(([{ offset }]) => offset)).toEqual([24, 74, 124]);
  });

  it('carries on after a page fails', async () => {
    const { ids, readPage, collection, shown } = serve(100);
    readPage.mockRejectedValueOnce(offline());
    await expect(collection.loadAll()).rejects.toThrow('offline');
    expect(collection.isComplete.value).toBe(false);
    await collection.loadAll();
    expect(shown()).toEqual(ids);
  });

  it('shows nothing twice when the sender adds a file between two pages', async () => {
    const { ids, collection, shown } = serve(60);
    ids.unshift('new');
    await collection.loadAll();
    expect(shown()).toEqual(ids.slice(1));
    await collection.refresh();
    expect(shown()).toEqual(ids);
  });

  it('finishes when the list has shrunk', async () => {
    const { ids, collection } = serve(60);
    ids.length = 10;
    await collection.loadAll();
    expect(collection.isComplete.value).toBe(true);
  });

  it('spends one small request on a refresh that finds no change', async () => {
    const { readPage, collection } = serve(130);
    await collection.loadAll();
    const before = collection.listing.value;
    readPage.mockClear();
    await collection.refresh();
    expect(readPage.mock.calls).toEqual([[{ offset: 0, limit: 24 }]]);
    expect(collection.listing.value).toBe(before);
  });
});
