// A workspace's lists, each as JSON and as CSV. Fields are named one by one, so that no key is among them.
import { catalogueNamesOf, isFile, originalNameOf, studioOf } from '../../library/item';
import { marksOf } from '../../library/photoMarks';
import { statusAt } from '../../requests/rules';
import { linkStatus, type NamedLink } from '../../sharing/linkStatus';
import type { Columns } from '../../csv';
import { workspacePlace } from '../places';
import { csvEntry, isoTime, jsonEntry, trail, type Entry, type Run } from '../run';
import { counted, foldersAbove, type Scope } from '../scope';

function* table<Row>(
  scope: Scope,
  stem: string,
  rows: Row[],
  columns: Columns<Row>,
): Generator<Entry> {
  if (rows.length === 0) return;
  yield jsonEntry(workspacePlace(scope), stem, rows);
  yield csvEntry(workspacePlace(scope), stem, rows, columns);
}

/** Also keeps each name that a disk would not. */
function filesTable({ ledger }: Run, scope: Scope): Generator<Entry> {
  const rows = scope.items.filter(isFile).map((file) => ({
    id: file.id,
    name: file.name,
    folders: foldersAbove(scope, file),
    path: ledger.pathOf(file.id) ?? null,
    sizeBytes: file.sizeBytes,
    uploadedAs: originalNameOf(file),
    cameraName: catalogueNamesOf(file)[0],
    capturedAt: file.record.capturedAt,
    addedAt: isoTime(file.createdAt),
    camera: studioOf(file).camera,
    marks: marksOf(scope.open.library, file),
  }));
  return table(scope, 'files', rows, {
    Name: (row) => row.name,
    Folder: (row) => trail(...row.folders),
    Path: (row) => row.path,
    Bytes: (row) => row.sizeBytes,
    'Uploaded as': (row) => row.uploadedAs,
    'Camera file name': (row) => row.cameraName,
    Taken: (row) => row.capturedAt,
    Added: (row) => row.addedAt,
    Stars: (row) => row.marks.stars,
    Label: (row) => row.marks.label,
    Keywords: (row) => row.marks.keywords?.join(', '),
    Caption: (row) => row.marks.caption,
  });
}

function* clientsTable(scope: Scope): Generator<Entry> {
  if (scope.clients.length === 0) return;
  const rows = scope.clients.map(({ id, name, people, shootDate, notes, filedIds, archivedAt }) => {
    return { id, name, people, shootDate, notes, filedIds, archivedAt: isoTime(archivedAt) };
  });
  yield jsonEntry(workspacePlace(scope), 'clients', rows);
  // A line for each person, as an address book imports them.
  const lines = rows.flatMap((client) =>
    (client.people.length > 0 ? client.people : [undefined]).map((person) => ({ client, person })),
  );
  yield csvEntry(workspacePlace(scope), 'clients', lines, {
    Client: ({ client }) => client.name,
    Name: ({ person }) => person?.name,
    Email: ({ person }) => person?.email,
    Phone: ({ person }) => person?.phone,
    'Shoot date': ({ client }) => client.shootDate,
    Notes: ({ client }) => client.notes,
    Archived: ({ client }) => client.archivedAt !== null,
  });
}

function targetOf({ open }: Scope, { firstTargetId, targetCount, deletedName }: NamedLink): string {
  const gallery = open.rows.get('galleries', firstTargetId);
  const first = gallery?.title ?? open.confirmed(firstTargetId)?.name ?? deletedName ?? 'Deleted';
  return targetCount > 1 ? `${first} and ${counted(targetCount - 1, 'other')}` : first;
}

/** Without their addresses, which are keys. */
function linksTable({ clock }: Run, scope: Scope): Generator<Entry> {
  const rows = scope.links.map((link) => ({
    id: link.id,
    name: link.name,
    leadsTo: targetOf(scope, link),
    recipients: link.recipients,
    rights: link.rights,
    status: linkStatus(link, clock.now()),
    createdAt: isoTime(link.createdAt),
    expiresAt: isoTime(link.expiresAt),
    lastOpenedAt: isoTime(link.lastOpenedAt),
    lastOpenedBy: link.lastOpenedBy,
    downloads: link.downloadCount,
  }));
  return table(scope, 'links', rows, {
    'Leads to': (row) => row.leadsTo,
    Name: (row) => row.name,
    Recipients: (row) => row.recipients.join(', '),
    Status: (row) => row.status,
    Created: (row) => row.createdAt,
    Expires: (row) => row.expiresAt,
    'Last opened': (row) => row.lastOpenedAt,
    'Last opened by': (row) => row.lastOpenedBy,
    Downloads: (row) => row.downloads,
  });
}

function requestsTable({ ledger, clock }: Run, scope: Scope): Generator<Entry> {
  const rows = scope.requests.map((request) => ({
    id: request.id,
    title: request.title,
    instructions: request.instructions,
    status: statusAt(request, clock.now()),
    received: request.receivedCount,
    path: ledger.pathOf(request.folderId ?? '') ?? null,
    createdAt: isoTime(request.createdAt),
    expiresAt: isoTime(request.expiresAt),
  }));
  return table(scope, 'requests', rows, {
    Title: (row) => row.title,
    Instructions: (row) => row.instructions,
    Status: (row) => row.status,
    Received: (row) => row.received,
    Path: (row) => row.path,
    Created: (row) => row.createdAt,
    Closes: (row) => row.expiresAt,
  });
}

export function* tableEntries(run: Run, scope: Scope): Generator<Entry> {
  yield* filesTable(run, scope);
  yield* clientsTable(scope);
  yield* linksTable(run, scope);
  yield* requestsTable(run, scope);
}
