import { SENDER_SEAT } from '../rules/signatureLimits';
import { isPending, isTurnOf, standingAt, type Standing } from '../rules/signatureStatus';
import type { SignatureRequest, Signer } from './requests';

export type StepKind =
  | 'sent'
  | 'reminded'
  | 'confirmed'
  | 'viewed'
  | 'signed'
  | 'countersigned'
  | 'signedInPerson'
  | 'received'
  | 'declined'
  | 'invalid'
  | 'expired'
  | 'moreTimeAsked'
  | 'cancelled';

export interface Step {
  kind: StepKind;
  /** Null for a step that is still to come. */
  at: number | null;
}

/** A request's standing, with the stages that only its sender sees. */
type Stage = Standing | 'unsent' | 'checking' | 'partlySigned';

/** Nothing shows that this signer has ever had their link. */
export const lacksLink = ({ seat, handedOverAt, confirmedAt, viewedAt }: Signer): boolean =>
  seat !== SENDER_SEAT && (handedOverAt ?? confirmedAt ?? viewedAt) === null;

/** The day by which people remember it. */
export const dateOf = ({ inPerson, signedAt, createdAt }: SignatureRequest): number =>
  inPerson?.[0]?.signedAt ?? signedAt ?? createdAt;

/** Signed in person, and finished without someone whom the document has a place for. */
export const lacksRole = ({ leftOut = [] }: SignatureRequest): boolean => leftOut.length > 0;

/** It is never `signed` before the sender's device has checked the answers. */
export function stageAt(request: SignatureRequest, now: number): Stage {
  const standing = standingAt(request, now);
  if (standing === 'signed' && request.signedFileId === null) return 'checking';
  if (standing === 'signed' && lacksRole(request)) return 'partlySigned';
  return isPending(standing) && request.signers.some(lacksLink) ? 'unsent' : standing;
}

/** Everyone has signed but its sender, who still can. */
const lacksOnlySender = (request: SignatureRequest, now: number): boolean =>
  isPending(standingAt(request, now)) &&
  request.signers.every(({ seat, status }) => (status === 'signed') !== (seat === SENDER_SEAT));

export const signedCount = ({ signers }: SignatureRequest): number =>
  signers.filter(({ status, isInvalid }) => status === 'signed' && !isInvalid).length;

/** A client has signed and someone else has yet to, which its status calls only `viewed`. */
export const isUnderWay = ({ status, signers }: SignatureRequest): boolean =>
  isPending(status) && signers.some((one) => one.seat !== SENDER_SEAT && one.status === 'signed');

export type ShownStage = Stage | 'underWay' | 'toCountersign';

export function shownStageAt(request: SignatureRequest, now: number): ShownStage {
  if (lacksOnlySender(request, now)) return 'toCountersign';
  const stage = stageAt(request, now);
  return stage === 'viewed' && isUnderWay(request) ? 'underWay' : stage;
}

export function awaitsCountersignature(
  request: SignatureRequest,
  userId: string,
  now: number,
): boolean {
  const isOpen = request.createdBy === userId && isPending(standingAt(request, now));
  return (
    isOpen &&
    isTurnOf(request, SENDER_SEAT) &&
    request.signers.some(({ seat, status }) => seat === SENDER_SEAT && isPending(status))
  );
}

function lastStep(request: SignatureRequest, signer: Signer, standing: Standing): Step {
  const at = signer.answeredAt;
  if (signer.isInvalid) return { kind: 'invalid', at };
  if (signer.status === 'declined') return { kind: 'declined', at };
  if (at === null && standing === 'expired') return { kind: 'expired', at: request.expiresAt };
  if (at === null && standing === 'cancelled')
    return { kind: 'cancelled', at: request.cancelledAt };
  return { kind: signer.seat === SENDER_SEAT ? 'countersigned' : 'signed', at };
}

/** What has happened for one signer, and while the request is open, what is still to come. */
export function timelineOf(request: SignatureRequest, signer: Signer, now: number): Step[] {
  const standing = standingAt(request, now);
  const inPerson = request.inPerson?.find(({ seat }) => seat === signer.seat);
  if (inPerson) {
    return [
      { kind: 'signedInPerson', at: inPerson.signedAt },
      { kind: signer.isInvalid ? 'invalid' : 'received', at: signer.answeredAt },
    ];
  }
  const leadUp: Step[] = [
    { kind: 'sent', at: lacksLink(signer) ? null : (signer.handedOverAt ?? request.createdAt) },
    { kind: 'confirmed', at: signer.confirmedAt },
    { kind: 'viewed', at: signer.viewedAt },
    ...(signer.remindedAt === null ? [] : [{ kind: 'reminded', at: signer.remindedAt } as const]),
  ];
  const askedAt = signer.moreTimeAskedAt;
  const steps = [
    ...(signer.seat === SENDER_SEAT ? [] : leadUp),
    lastStep(request, signer, standing),
    ...(askedAt ? [{ kind: 'moreTimeAsked', at: askedAt } as const] : []),
  ];
  const order = ({ at }: Step): number => at ?? Number.MAX_SAFE_INTEGER;
  return steps
    .filter(({ at }) => at !== null || isPending(standing))
    .sort((a, b) => order(a) - order(b));
}
