import { isFolder, type FolderItem } from '../library/item';
import type { Tree } from '../library/library';
import { groupBy } from '../lists';
import type { ClientIndex } from './belongings';
import type { Client } from './client';

export interface ShootUse {
  folder: FolderItem;
  client: Client | undefined;
  sizeBytes: number;
}

export interface ClientUse {
  client: Client;
  shoots: number;
  sizeBytes: number;
}

export const totalBytes = (uses: readonly { sizeBytes: number }[]): number =>
  uses.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);

export const largestFirst = <Use extends { sizeBytes: number }>(uses: Use[]): Use[] =>
  uses.filter(({ sizeBytes }) => sizeBytes > 0).sort((a, b) => b.sizeBytes - a.sizeBytes);

/**
 * A shoot is a client's folder at any depth, or any other at the top of the Library. One inside
 * another is taken out of that one's size, so that no file counts twice.
 */
export function shootUses(
  library: Tree,
  clients: readonly Client[],
  index: ClientIndex,
): ShootUse[] {
  const folders = [
    ...library.children(null).filter(isFolder),
    ...clients.flatMap(({ id }) => index.belongingsOf(id).folders),
  ].filter(({ id }) => library.get(id));
  const uses = new Map(
    folders.map((folder) => {
      const { sizeBytes } = library.summary(folder.id);
      return [folder.id, { folder, client: index.clientOf(folder.id), sizeBytes }];
    }),
  );
  for (const { folder } of uses.values()) {
    const around = library.path(folder.parentId).flatMap(({ id }) => uses.get(id) ?? []);
    const nearest = around.at(-1);
    if (nearest) nearest.sizeBytes -= library.summary(folder.id).sizeBytes;
  }
  return [...uses.values()];
}

export const clientUses = (shoots: readonly ShootUse[]): ClientUse[] =>
  [...groupBy(shoots, ({ client }) => client)].flatMap(([client, theirs]) =>
    client ? { client, shoots: theirs.length, sizeBytes: totalBytes(theirs) } : [],
  );
