import type { ActivityKind } from '@glassine/core/rules/activityKinds';

const several = (count: number, thing: string): string =>
  count === 1 ? `a ${thing}` : `${count.toLocaleString('en-GB')} ${thing}s`;

const WORDING: Record<ActivityKind, [title: string, deed: (count: number) => string]> = {
  heart: ['New favourites', (count) => `hearted ${several(count, 'photo')}`],
  guestHearts: ['Guests’ favourites', (count) => `hearted ${several(count, 'photo')}`],
  pick: ['New picks', (count) => `picked ${several(count, 'photo')} for a list`],
  comment: [
    'New comment',
    (count) => (count === 1 ? 'commented on a photo' : `left ${several(count, 'comment')}`),
  ],
  commentEdited: ['Comment edited', (count) => `edited ${several(count, 'comment')}`],
  approval: ['Approved', (count) => `approved ${several(count, 'photo')}`],
  changeRequest: ['Needs changes', (count) => `asked for changes to ${several(count, 'photo')}`],
  selection: [
    'Selection received',
    (count) => `sent a selection of ${count === 1 ? 'one photo' : several(count, 'photo')}`,
  ],
  galleryOpened: ['Gallery opened', () => 'opened a gallery'],
  linkOpened: ['Link opened', () => 'opened a link'],
  linkEnding: [
    'A link expires soon',
    () => 'expires within a week, and nothing has been downloaded',
  ],
  moreTimeAsked: ['More time wanted', () => 'asked for more time with a link that has expired'],
  timeToSendAsked: ['More time wanted', () => 'asked for more time to send you files'],
  timeToSignAsked: ['More time wanted', () => 'asked for more time to sign a document'],
  signatureViewed: ['Document viewed', () => 'opened a document to sign'],
  signatureSigned: ['Document signed', () => 'signed a document'],
  signatureDeclined: ['Signature declined', () => 'declined to sign a document'],
  filesReceived: ['Files received', (count) => `sent you ${several(count, 'file')}`],
  dropRefused: [
    'Files turned away',
    () => 'tried to send you files, but there was no room for them',
  ],
};

/** All that the server can say: it knows no title, file name or comment. */
export function describe({
  kind,
  actor,
  count,
  people,
}: {
  kind: ActivityKind;
  actor: string;
  count: number;
  people: number;
}): { title: string; body: string } {
  const [title, deed] = WORDING[kind];
  if (kind === 'linkEnding') return { title, body: `One of your links ${deed(count)}` };
  const guests = people === 1 ? 'A guest' : several(people, 'guest');
  return { title, body: `${kind === 'guestHearts' ? guests : actor || 'A client'} ${deed(count)}` };
}
