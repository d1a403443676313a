// How the lists of clients, galleries, links, requests and signatures are filtered and sorted.
import { isoDay } from '../days';
import type { Gallery } from '../galleries/gallery';
import { fold, orderKey } from '../library/nameKeys';
import { ascending } from '../lists';
import { isPending, standingAt } from '../rules/signatureStatus';
import { linkStatus, type NamedLink } from '../sharing/linkStatus';
import type { SignatureRequest } from '../signatures/requests';
import { lacksRole } from '../signatures/timeline';
import type { Belongings } from './belongings';
import type { Client } from './client';

/** Each row is in one, and its list offers a filter for each that it has. */
export const LIST_STATES = [
  'upcoming',
  'inProgress',
  'delivered',
  'published',
  'draft',
  'paused',
  'unopened',
  'opened',
  'waiting',
  'receiving',
  'signed',
  'partlySigned',
  'expired',
  'ended',
  'archived',
] as const;

export type ListState = (typeof LIST_STATES)[number];

export function clientState(client: Client, theirs: Belongings, today = isoDay()): ListState {
  if (client.archivedAt) return 'archived';
  if (client.shootDate && client.shootDate > today) return 'upcoming';
  return theirs.links.length > 0 ? 'delivered' : 'inProgress';
}

export function galleryState({ archivedAt, publishedAt, isPaused }: Gallery): ListState {
  if (archivedAt) return 'archived';
  if (publishedAt !== null) return 'published';
  return isPaused ? 'paused' : 'draft';
}

export function linkState(link: NamedLink, now: number): ListState {
  const status = linkStatus(link, now);
  return status === 'unopened' || status === 'opened' ? status : 'ended';
}

export function signatureState(request: SignatureRequest, now: number): ListState {
  const standing = standingAt(request, now);
  if (isPending(standing)) return 'waiting';
  if (standing !== 'signed') return 'ended';
  return lacksRole(request) ? 'partlySigned' : 'signed';
}

export const nameOrder = (name: string): string => orderKey(fold(name));

/** What is still to come, soonest first, then the past, latest first, then what has no date. */
export function dateOrder(at: number | null, now: number): number {
  if (at === null) return Number.MAX_SAFE_INTEGER;
  return at >= now ? at : Number.MAX_SAFE_INTEGER / 2 - at;
}

/** Rows with the same key keep their order. */
export const sortedBy = <Row>(rows: readonly Row[], keyOf: (row: Row) => string | number): Row[] =>
  rows
    .map((row) => ({ row, key: keyOf(row) }))
    .sort((a, b) => ascending(a.key, b.key))
    .map(({ row }) => row);
