import type { ClientIndex, Studio } from '../clients/belongings';
import { dialled, type Client, type Person } from '../clients/client';
import type { Gallery } from '../galleries/gallery';
import type { Item } from '../library/item';
import { remembered } from '../lists';
import type { OpenedRow } from '../sync/rowKinds';
import { searchable, searchItems, wordsOf, type Search, type SearchIndex } from './searchItems';

export type Found =
  | { kind: 'clients'; client: Client }
  | { kind: 'people'; client: Client; person: Person }
  | { kind: 'galleries'; gallery: Gallery; client: Client | undefined }
  | { kind: 'sections'; gallery: Gallery; section: Gallery['outline'][number] }
  | { kind: 'links'; link: OpenedRow<'links'>; title: string | null }
  | { kind: 'requests'; request: OpenedRow<'requests'> }
  | { kind: 'signatures'; request: OpenedRow<'signatures'> }
  | { kind: 'files'; item: Item };

export type FoundKind = Found['kind'];

/** The stored thing that a result is, or is a part of. */
export function rowOf(found: Found): { workspaceId: string; archivedAt?: number | null } {
  if ('gallery' in found) return found.gallery;
  if ('client' in found) return found.client;
  if ('request' in found) return found.request;
  return 'link' in found ? found.link : found.item;
}

const foundFiles = new WeakMap<Item, Found>();

/** Like every other result, it is the same object from one search to the next. */
export const foundFile = (item: Item): Found =>
  remembered(foundFiles, item, (): Found => ({ kind: 'files', item }));

interface Entry {
  found: Found;
  own: string;
  /** Its own words, then those of whatever it belongs to. */
  all: string;
}

/** Each kind's entries, in the order that results are listed in. */
export type WorkIndex = readonly (readonly Entry[])[];

/** These are found by their own words, or a client's name would list every section of theirs. */
const PARTS: FoundKind[] = ['people', 'sections'];

type Words = (string | null | undefined)[];

function entry(found: Found, words: Words, inherited = ''): Entry {
  const own = searchable(words.filter(Boolean).join(' '));
  return { found, own, all: inherited ? [own, inherited].join(' ') : own };
}

export function indexWork(studio: Studio, { clientOf }: ClientIndex): WorkIndex {
  const textsByClient = new Map<Client, string>();
  const textOf = (client: Client | undefined): string | undefined =>
    client &&
    remembered(textsByClient, client, () =>
      searchable([client.name, ...client.people.flatMap((one) => [one.name, one.email])].join(' ')),
    );
  const whose = ({ id }: { id: string }): string | undefined => textOf(clientOf(id));
  const titles = new Map(studio.galleries.map(({ id, title }) => [id, title]));

  const people = (client: Client): Entry[] =>
    client.people.map((person) => {
      const words = [person.name, person.email, person.phone, dialled(person.phone)];
      return entry({ kind: 'people', client, person }, words, searchable(client.name));
    });

  const galleryEntry = (gallery: Gallery): Entry =>
    entry(
      { kind: 'galleries', gallery, client: clientOf(gallery.id) },
      [gallery.title, gallery.dateline],
      whose(gallery),
    );

  function sections(gallery: Gallery): Entry[] {
    const { all } = galleryEntry(gallery);
    return gallery.outline.map((section) =>
      entry({ kind: 'sections', gallery, section }, [section.name], all),
    );
  }

  function linkEntry(link: OpenedRow<'links'>): Entry {
    const { firstTargetId: id, workspaceId, deletedName, name, recipients, lastOpenedBy } = link;
    const title = titles.get(id) ?? studio.libraryOf(workspaceId)?.get(id)?.name ?? deletedName;
    return entry(
      { kind: 'links', link, title },
      [title, name, ...recipients, lastOpenedBy],
      whose(link),
    );
  }

  function signatureEntry(request: OpenedRow<'signatures'>): Entry {
    const names = request.inPerson?.flatMap(({ name, minor }) => [name, minor]) ?? [];
    return entry(
      { kind: 'signatures', request },
      [request.title, ...request.emails, ...names],
      whose(request),
    );
  }

  return [
    studio.clients.map((client) =>
      entry({ kind: 'clients', client }, [client.name], textOf(client)),
    ),
    studio.clients.flatMap(people),
    studio.galleries.map(galleryEntry),
    studio.galleries.flatMap(sections),
    studio.links.map(linkEntry),
    studio.requests.map((request) =>
      entry({ kind: 'requests', request }, [request.title], whose(request)),
    ),
    studio.signatures.map(signatureEntry),
  ];
}

/** What starts with the first word comes first, and what only its client matches comes last. */
function searchEntries(entries: readonly Entry[], words: string[]): Found[] {
  const [first = ''] = words;
  const byRank: [Found[], Found[], Found[]] = [[], [], []];
  for (const { found, own, all } of entries) {
    if (!words.every((word) => all.includes(word))) continue;
    if (own.startsWith(first)) byRank[0].push(found);
    else if (words.some((word) => own.includes(word))) byRank[1].push(found);
    else if (!PARTS.includes(found.kind)) byRank[2].push(found);
  }
  return byRank[0].concat(byRank[1], byRank[2]);
}

export interface ResultGroup {
  kind: FoundKind;
  /** Of files, only as many as the search's limit. */
  results: Found[];
  total: number;
}

export interface StudioResults {
  groups: ResultGroup[];
  /** Names of a pasted list that no file has. */
  missing: string[];
}

/** Choosing a type of file leaves out all that is not a file. */
export function searchStudio(work: WorkIndex, files: SearchIndex, search: Search): StudioResults {
  const words = wordsOf(search.text);
  const groups = (search.filter === 'all' && words.length > 0 ? work : []).flatMap((entries) => {
    const results = searchEntries(entries, words);
    return results[0] ? { kind: results[0].kind, results, total: results.length } : [];
  });
  const { items, total, missing } = searchItems(files, search);
  // A phone number is no list of frames.
  const isAnswered = groups.length > 0;
  const results = items.map(foundFile);
  if (total > 0) groups.push({ kind: 'files', results, total });
  return { groups, missing: isAnswered ? [] : missing };
}
