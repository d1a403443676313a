import type { Gallery } from '../galleries/gallery';
import { isFolder, type FolderItem } from '../library/item';
import type { Tree } from '../library/library';
import { remembered } from '../lists';
import type { OpenedRow, RowKind } from '../sync/rowKinds';
import type { OpenWorkspace } from '../workspaces/openWorkspace';
import type { WorkspaceHub } from '../workspaces/workspaceHub';
import type { Client } from './client';

export const WORK_KINDS = ['galleries', 'links', 'requests', 'signatures'] as const;
export type WorkKind = (typeof WORK_KINDS)[number];

/** What one member can see, in one workspace or several. */
export type Studio = { [Kind in WorkKind | 'clients']: readonly OpenedRow<Kind>[] } & {
  libraryOf(workspaceId: string): Tree | undefined;
};

/** Each list is in the studio's own order. A folder inside another of theirs is not listed. */
export type Belongings = { [Kind in WorkKind]: OpenedRow<Kind>[] } & { folders: FolderItem[] };

export interface ClientIndex {
  belongingsOf(clientId: string): Belongings;
  /** Whose gallery, link, request, signature or listed folder this is. */
  clientOf(id: string): Client | undefined;
  /** Whose folder a file or folder is in, at any depth. */
  clientOfItem(workspaceId: string, itemId: string | null): Client | undefined;
}

export const noBelongings = (): Belongings => ({
  folders: [],
  galleries: [],
  links: [],
  requests: [],
  signatures: [],
});

interface Held {
  list<Kind extends RowKind>(kind: Kind): { rows: readonly OpenedRow<Kind>[] };
}

const studioFrom = (held: Held, libraryOf: Studio['libraryOf']): Studio => ({
  clients: held.list('clients').rows,
  galleries: held.list('galleries').rows,
  links: held.list('links').rows,
  requests: held.list('requests').rows,
  signatures: held.list('signatures').rows,
  libraryOf,
});

/** One workspace, as this device holds it now. */
export const studioIn = (open: OpenWorkspace): Studio => studioFrom(open.rows, () => open.library);

/** Every workspace, as this device holds them now. */
export const wholeStudio = (hub: WorkspaceHub): Studio =>
  studioFrom(hub, (id) => hub.open(id)?.library);

/**
 * A client has what is filed under them, and what follows from that: links to their galleries and
 * files, requests into their folders, and signatures attached to either. Only the member's own rows
 * are looked through, so a record never shows anyone more than they could already see.
 */
export function indexClients(studio: Studio): ClientIndex {
  const filed = new Map<string, Client>();
  for (const client of studio.clients) {
    for (const id of client.filedIds) filed.set(id, client);
  }
  // Asking for a library loads it, so a workspace with no clients is never asked.
  const workspaceIds = new Set(studio.clients.map(({ workspaceId }) => workspaceId));
  const libraries = new Map([...workspaceIds].map((id) => [id, studio.libraryOf(id)]));

  function filedUnder(workspaceId: string, id: string): Client | undefined {
    const client = filed.get(id);
    return client?.workspaceId === workspaceId ? client : undefined;
  }

  function clientOfItem(workspaceId: string, id: string | null): Client | undefined {
    if (id === null) return undefined;
    const own = filedUnder(workspaceId, id);
    const parentId = own ? null : libraries.get(workspaceId)?.get(id)?.parentId;
    if (!parentId) return own;
    const above = libraries.get(workspaceId)?.path(parentId) ?? [];
    return above.flatMap((folder) => filedUnder(workspaceId, folder.id) ?? []).at(-1);
  }

  const owners = new Map<string, Client>();
  const belongings = new Map<string, Belongings>();
  const belongingsOf = (id: string): Belongings => remembered(belongings, id, noBelongings);

  function place<Row extends { id: string; workspaceId: string }>(
    rows: readonly Row[],
    listIn: (theirs: Belongings) => Row[],
    followed: (row: Row) => string | null = () => null,
  ): void {
    for (const row of rows) {
      const { id, workspaceId } = row;
      const client = filedUnder(workspaceId, id) ?? clientOfItem(workspaceId, followed(row));
      if (!client) continue;
      owners.set(id, client);
      listIn(belongingsOf(client.id)).push(row);
    }
  }

  const folders = studio.clients.flatMap((client) =>
    client.filedIds
      .map((id) => libraries.get(client.workspaceId)?.get(id))
      .filter(isFolder)
      .filter(({ workspaceId, parentId }) => clientOfItem(workspaceId, parentId) !== client),
  );
  place([...new Set(folders)], (theirs) => theirs.folders);
  place(studio.galleries, (theirs) => theirs.galleries);
  place(
    studio.links,
    (theirs) => theirs.links,
    (link) => link.firstTargetId,
  );
  place(
    studio.requests,
    (theirs) => theirs.requests,
    (request) => request.folderId,
  );
  place(
    studio.signatures,
    (theirs) => theirs.signatures,
    (request) => request.attachedTo,
  );
  return { belongingsOf, clientOf: (id) => owners.get(id), clientOfItem };
}

export const pictureOf = (gallery: Gallery): string | null =>
  gallery.coverFileId ?? gallery.firstPictureId;
