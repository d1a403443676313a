/** What a member can switch notifications on and off for. */
export const TOPICS = [
  'hearts',
  'comments',
  'selections',
  'approvals',
  'signatures',
  'requests',
  'links',
] as const;
export type Topic = (typeof TOPICS)[number];

export const ACTIVITY_KINDS = [
  'heart',
  'comment',
  'selection',
  'galleryOpened',
  'linkOpened',
  'signatureViewed',
  'signatureSigned',
  'signatureDeclined',
  'filesReceived',
  'dropRefused',
  'guestHearts',
  'commentEdited',
  'approval',
  'changeRequest',
  'pick',
  'linkEnding',
  'moreTimeAsked',
  'timeToSendAsked',
  'timeToSignAsked',
] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

/** A kind with no topic is only listed: it is never unread and tells nobody. */
export const TOPIC_OF: Record<ActivityKind, Topic | null> = {
  heart: 'hearts',
  guestHearts: 'hearts',
  pick: 'hearts',
  comment: 'comments',
  commentEdited: 'comments',
  selection: 'selections',
  approval: 'approvals',
  changeRequest: 'approvals',
  galleryOpened: null,
  linkOpened: null,
  signatureViewed: 'signatures',
  signatureSigned: 'signatures',
  signatureDeclined: 'signatures',
  filesReceived: 'requests',
  dropRefused: 'requests',
  linkEnding: 'links',
  moreTimeAsked: 'links',
  timeToSendAsked: 'requests',
  timeToSignAsked: 'signatures',
};

export const isComment = (kind: ActivityKind): kind is 'comment' | 'commentEdited' =>
  TOPIC_OF[kind] === 'comments';
