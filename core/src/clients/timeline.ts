import dayjs from 'dayjs';
import type { ActivityEntry } from '../api/contracts/activity';
import { ascending } from '../lists';
import { dateOf } from '../signatures/timeline';
import type { Belongings } from './belongings';
import type { Client } from './client';

/** What the studio did. What clients did comes from the activity feed. */
export type Deed =
  | 'shoot'
  | 'folderAdded'
  | 'galleryMade'
  | 'galleryPublished'
  | 'linkMade'
  | 'filesRequested'
  | 'signatureRequested'
  | 'signedInPerson';

export type Moment = { key: string; at: number; subjectId: string; subject: string } & (
  { deed: Deed; entry?: undefined } | { entry: ActivityEntry }
);

/** Everything that has happened with a client, newest first. `nameOf` gives a file's or folder's. */
export function clientTimeline(
  client: Client,
  { folders, galleries, links, requests, signatures }: Belongings,
  entries: readonly ActivityEntry[],
  nameOf: (itemId: string) => string | undefined,
): Moment[] {
  const titles = new Map([
    ...folders.map(({ id, name }) => [id, name] as const),
    ...[...galleries, ...requests, ...signatures].map(({ id, title }) => [id, title] as const),
  ]);
  for (const { id, name, firstTargetId, deletedName } of links) {
    titles.set(id, titles.get(firstTargetId) ?? nameOf(firstTargetId) ?? deletedName ?? name);
  }
  const did = (deed: Deed, subjectId: string, at: number): Moment => {
    return { key: deed + subjectId, deed, at, subjectId, subject: titles.get(subjectId) ?? '' };
  };

  const theirs = new Map<string, Moment>();
  for (const entry of entries) {
    const { id: key, updatedAt: at, subjectId } = entry;
    const subject = titles.get(subjectId);
    if (subject === undefined || theirs.has(key)) continue;
    const person = client.people.find(({ name, email }) => name && email && email === entry.actor);
    const actor = person?.name ?? entry.actor;
    theirs.set(key, { key, entry: { ...entry, actor }, at, subjectId, subject });
  }
  return [
    ...(client.shootDate ? [did('shoot', client.id, dayjs(client.shootDate).valueOf())] : []),
    ...folders.map(({ id, createdAt }) => did('folderAdded', id, createdAt)),
    ...galleries.map(({ id, createdAt, publishedAt }) =>
      did(publishedAt ? 'galleryPublished' : 'galleryMade', id, publishedAt ?? createdAt),
    ),
    ...links
      .filter(({ targetType }) => targetType !== 'gallery')
      .map(({ id, createdAt }) => did('linkMade', id, createdAt)),
    ...requests.map(({ id, createdAt }) => did('filesRequested', id, createdAt)),
    ...signatures.map((request) =>
      request.inPerson
        ? did('signedInPerson', request.id, dateOf(request))
        : did('signatureRequested', request.id, request.createdAt),
    ),
    ...theirs.values(),
  ].sort((a, b) => b.at - a.at || ascending(a.key, b.key));
}
