// What is waiting for the studio. Nothing is stored but dismissals: the rest follows from the rows.
import { NIL, v5 } from 'uuid';
import type { WaitingAction } from '../api/contracts/activity';
import { MOST_DISMISSALS_PER_CALL, putDismissals, type Dismissal } from '../api/contracts/clients';
import type { Api } from '../api/transport/client';
import { DAY } from '../clock';
import type { Gallery } from '../galleries/gallery';
import { chunks } from '../lists';
import type { FileRequest } from '../requests/fileRequest';
import { timeWantedSince } from '../requests/rules';
import { isForGuests } from '../rules/linkRights';
import { SENDER_SEAT } from '../rules/signatureLimits';
import { expiryWarning, type ExpiryWarning } from '../sharing/expiry';
import { linkStatus, recentGuessing } from '../sharing/linkStatus';
import type { SignatureRequest } from '../signatures/requests';
import { awaitsCountersignature, stageAt } from '../signatures/timeline';
import type { OpenedRow } from '../sync/rowKinds';

/** Links are pasted into other apps, so only silence suggests that one never left. */
const UNOPENED_AFTER_MS = 3 * DAY;

export interface Dismissible {
  /** Names the kind of need and its subject, the same on every device. */
  key: string;
  /** When it last had something new. That brings it back after a dismissal. */
  latest?: number;
  /** With this, a dismissal holds for all the workspace's editors. Without, for this device. */
  workspaceId?: string;
}

type Subject =
  | { kind: 'selection'; gallery: Gallery; selection: WaitingAction }
  | { kind: 'comments'; gallery: Gallery; first: WaitingAction; comments: WaitingAction[] }
  | { kind: 'countersign' | 'unsentSignature'; request: SignatureRequest }
  | { kind: 'timeToSign'; request: SignatureRequest; email: string }
  | { kind: 'timeToSend'; request: FileRequest }
  | { kind: 'unopenedLink'; link: OpenedRow<'links'> }
  | { kind: 'guessing'; link: OpenedRow<'links'> }
  | { kind: 'expiry'; link: OpenedRow<'links'>; warning: ExpiryWarning };

export type StudioNeed = Subject & Required<Dismissible> & { since: number };

const needOf = (
  subject: Subject,
  { id, workspaceId }: { id: string; workspaceId: string },
  since: number,
  latest = since,
): StudioNeed => ({ ...subject, key: `${subject.kind} ${id}`, workspaceId, since, latest });

/** One need for each selection, and one for all of a gallery's comments. */
export function needsOfGallery(gallery: Gallery, waiting: readonly WaitingAction[]): StudioNeed[] {
  const { workspaceId } = gallery;
  const comments = waiting.filter(({ type }) => type === 'comment');
  const [first] = comments;
  const selections = waiting
    .filter(({ type }) => type === 'selection')
    .map((selection) =>
      needOf(
        { kind: 'selection', gallery, selection },
        { ...selection, workspaceId },
        selection.at,
      ),
    );
  if (!first) return selections;
  const subject: Subject = { kind: 'comments', gallery, first, comments };
  return [...selections, needOf(subject, gallery, first.at, first.latest)];
}

/** The sender may sign at any time, but is only waited for once everyone else has. */
export function needsOfSignature(
  request: SignatureRequest,
  userId: string,
  now: number,
): StudioNeed[] {
  if (stageAt(request, now) === 'unsent')
    return [needOf({ kind: 'unsentSignature', request }, request, request.createdAt)];
  if (!awaitsCountersignature(request, userId, now)) return [];
  const others = request.signers.filter(({ seat }) => seat !== SENDER_SEAT);
  if (others.some(({ status }) => status !== 'signed')) return [];
  const since = Math.max(...others.map(({ answeredAt }) => answeredAt ?? request.createdAt));
  return [needOf({ kind: 'countersign', request }, request, since)];
}

/** An expired request never reopens, so a later one to the same signer is the answer. */
export function needsOfLateSigners(
  request: SignatureRequest,
  all: readonly SignatureRequest[],
): StudioNeed[] {
  const asker = request.signers.find(
    ({ email, moreTimeAskedAt: askedAt }) =>
      askedAt &&
      !all.some(({ createdAt, emails }) => createdAt >= askedAt && emails.includes(email)),
  );
  if (!asker?.moreTimeAskedAt) return [];
  return [
    needOf({ kind: 'timeToSign', request, email: asker.email }, request, asker.moreTimeAskedAt),
  ];
}

export function needsOfRequest(request: FileRequest): StudioNeed[] {
  const since = timeWantedSince(request);
  return since === null ? [] : [needOf({ kind: 'timeToSend', request }, request, since)];
}

export function needsOfLink(link: OpenedRow<'links'>, now: number): StudioNeed[] {
  const guessedAt = recentGuessing(link, now);
  if (guessedAt) return [needOf({ kind: 'guessing', link }, link, guessedAt)];
  const warning = expiryWarning(link, now);
  if (warning) return [needOf({ kind: 'expiry', link, warning }, link, warning.since)];
  const isSilent = linkStatus(link, now) === 'unopened' && now - link.createdAt > UNOPENED_AFTER_MS;
  // Guests' links are made ahead of the day, and handed out by the clients.
  if (!isSilent || isForGuests(link.rights)) return [];
  return [needOf({ kind: 'unopenedLink', link }, link, link.createdAt)];
}

/** Archived work's links may stay open, so what a client does there afterwards still waits. */
export function outlastsArchive(need: StudioNeed, archivedAt: number | null | undefined): boolean {
  const isFromOutside =
    need.kind === 'expiry'
      ? need.warning.reason === 'moreTimeAsked'
      : need.kind !== 'unopenedLink' && need.kind !== 'unsentSignature';
  return !archivedAt || (isFromOutside && need.latest > archivedAt);
}

export const dismissalOf = ({ key, latest = 1 }: Dismissible): Dismissal => ({
  id: v5(key, NIL),
  upTo: latest,
});

/**
 * A later dismissal of the list stands for an earlier one. One with a workspace's own id covers all
 * its needs up to then, which is how an upgrade from 1.0 puts its old ones away.
 */
export function coveredBy(dismissals: readonly Dismissal[]): (need: Dismissible) => boolean {
  const all = new Map(dismissals.map(({ id, upTo }) => [id, upTo]));
  return (need) => {
    if (all.size === 0) return false;
    const { id, upTo } = dismissalOf(need);
    return [id, need.workspaceId ?? ''].some((key) => (all.get(key) ?? 0) >= upTo);
  };
}

export async function sendDismissals(api: Api, id: string, all: Dismissal[]): Promise<void> {
  for (const dismissals of chunks(all, MOST_DISMISSALS_PER_CALL)) {
    await api.call(putDismissals, { params: { id }, body: { dismissals } });
  }
}
