import type { Gallery } from '../galleries/gallery';
import { isFolder, type FolderItem } from '../library/item';
import type { Tree } from '../library/library';
import { fold } from '../library/nameKeys';
import { remembered } from '../lists';
import type { Belongings, ClientIndex, Studio } from './belongings';
import { addressesOf, type Client } from './client';

const SHOOT_WORDS =
  'wedding|elopement|engagement|portraits?|headshots?|maternity|newborn|session|shoot|photos|gallery|' +
  'proofs|selects|previews?|sneak peeks?|highlights|finals?|retouched|day \\d+|(19|20)\\d\\d';
const ENDING = new RegExp(`(['’]s)?((^|[\\s,]+)(${SHOOT_WORDS}))+$`, 'iu');
const BEGINNING = /^((19|20)\d\d([-._ ]?\d\d){1,2}[\s._-]+|(the )?wedding of )/i;

/** "2026-06-13 Ana & Ben’s wedding – Proofs" gives "Ana & Ben". */
export function nameFromTitle(title: string): string {
  const parts = title.replace(BEGINNING, '').split(/\s+[-–—|·]\s+|:\s+|\s+\(|, chosen by /);
  return parts.map((part) => part.trim().replace(ENDING, '')).find(Boolean) ?? title;
}

/** The same for "Ana & Ben", "ana and ben" and "Ana + Ben". */
const wordsOf = (text: string): string[] =>
  (fold(text).match(/[\p{L}\p{N}]+/gu) ?? []).filter((word) => word !== 'and');

const phraseOf = (words: string[]): string => ` ${words.join(' ')} `;

const names = new WeakMap<Client, string[]>();

function isNamedAfter(client: Client, title: string): boolean {
  const words = remembered(names, client, () => wordsOf(client.name));
  const folded = fold(title);
  // Splitting thousands of titles into words is slow, and nearly all fail this first test.
  if (words.length === 0 || !words.every((word) => folded.includes(word))) return false;
  return phraseOf(wordsOf(title)).includes(phraseOf(words));
}

/**
 * The client whom a gallery seems to be for: by an address that it was sent to, by its title, or
 * else the one whose folder its photos are in.
 */
export function likelyClient(
  clients: readonly Client[],
  gallery: Gallery,
  addresses: readonly string[],
  { clientOfItem }: ClientIndex,
): Client | undefined {
  const here = clients.filter(({ workspaceId }) => workspaceId === gallery.workspaceId);
  const named = here
    .filter((client) => isNamedAfter(client, gallery.title))
    .sort((a, b) => b.name.length - a.name.length);
  const isAddressed = (client: Client): boolean =>
    addressesOf(client).some((one) => addresses.includes(one));
  // A planner's address may be on several clients.
  return (
    named.find(isAddressed) ??
    here.find(isAddressed) ??
    named[0] ??
    clientOfItem(gallery.workspaceId, gallery.firstPictureId)
  );
}

const foldersIn = new WeakMap<object, FolderItem[]>();

/** Every folder. Each listing is looked through once, however many files are beside them. */
function everyFolder(library: Tree, parentId: string | null = null): FolderItem[] {
  const children = library.children(parentId);
  return remembered(foldersIn, children, () => children.filter(isFolder)).flatMap((folder) => [
    folder,
    ...everyFolder(library, folder.id),
  ]);
}

/**
 * The ids of what has no client yet and was sent to one of this client's addresses, or bears their
 * name. A gallery or a folder stands for the links to it.
 */
export function suggestionsFor(client: Client, studio: Studio, index: ClientIndex): string[] {
  const { workspaceId } = client;
  const addresses = addressesOf(client);
  const hasAddress = (some: readonly (string | null)[]): boolean =>
    some.some((one) => one !== null && addresses.includes(one));
  const free = <Row extends { id: string; workspaceId: string }>(rows: readonly Row[]): Row[] =>
    rows.filter((row) => row.workspaceId === workspaceId && !index.clientOf(row.id));
  const isTitled = (row: { title: string }): boolean => isNamedAfter(client, row.title);

  const library = studio.libraryOf(workspaceId);
  const folders = (library ? everyFolder(library) : []).filter(
    (folder) => isNamedAfter(client, folder.name) && !index.clientOfItem(workspaceId, folder.id),
  );
  const linkedIds = free(studio.links)
    .filter((link) => hasAddress([...link.recipients, link.lastOpenedBy]))
    .map(({ id, targetType, firstTargetId }) =>
      targetType === 'gallery' || (targetType === 'folder' && library?.get(firstTargetId))
        ? firstTargetId
        : id,
    );
  const others = [
    ...free(studio.galleries).filter(isTitled),
    ...folders,
    ...free(studio.requests).filter(isTitled),
    ...free(studio.signatures).filter((request) => hasAddress(request.emails) || isTitled(request)),
  ];
  const ids = new Set([...linkedIds, ...others.map(({ id }) => id)]);
  return [...ids].filter((id) => !client.declinedIds.includes(id));
}

export interface Candidate {
  id: string;
  kind: keyof Belongings;
  name: string;
  /** Where a folder is, or whom something was sent to. */
  detail: string;
  createdAt: number;
  owner: Client | undefined;
  isFiled: boolean;
  isSuggested: boolean;
}

type Thing = { id: string; workspaceId: string; createdAt: number };

/**
 * All that could be filed under a client: what is, then what is suggested, then the newest. It leaves
 * out what is theirs only by following something else, and links that follow a gallery.
 */
export function candidatesFor(client: Client, studio: Studio, index: ClientIndex): Candidate[] {
  const { workspaceId } = client;
  const library = studio.libraryOf(workspaceId);
  const filedIds = new Set(client.filedIds);
  const suggestedIds = new Set(suggestionsFor(client, studio, index));

  function candidate(
    kind: Candidate['kind'],
    thing: Thing,
    name: string,
    detail = '',
  ): Candidate[] {
    const { id, createdAt } = thing;
    const owner = index.clientOf(id) ?? index.clientOfItem(workspaceId, id);
    const isFiled = filedIds.has(id);
    if (thing.workspaceId !== workspaceId || (owner?.id === client.id && !isFiled)) return [];
    return [
      { id, kind, name, detail, createdAt, owner, isFiled, isSuggested: suggestedIds.has(id) },
    ];
  }

  const placeOf = ({ parentId }: FolderItem): string | undefined =>
    library
      ?.path(parentId)
      .map(({ name }) => name)
      .join(' › ');
  const rank = ({ isFiled, isSuggested }: Candidate): number =>
    2 * Number(isFiled) + Number(isSuggested);
  return [
    ...(library ? everyFolder(library) : []).flatMap((one) =>
      candidate('folders', one, one.name, placeOf(one)),
    ),
    ...studio.galleries.flatMap((one) => candidate('galleries', one, one.title)),
    ...studio.links.flatMap((one) => {
      const name = library?.get(one.firstTargetId)?.name ?? one.deletedName;
      return name ? candidate('links', one, name, one.name || one.recipients.join(', ')) : [];
    }),
    ...studio.requests.flatMap((one) => candidate('requests', one, one.title)),
    ...studio.signatures.flatMap((one) =>
      candidate('signatures', one, one.title, one.emails.join(', ')),
    ),
  ].sort((a, b) => rank(b) - rank(a) || b.createdAt - a.createdAt);
}
