import { ApiError, notFound } from '@glassine/core/api/errors';
import type { NewSubmission } from '@glassine/core/api/contracts/signing';
import { SENDER_SEAT } from '@glassine/core/rules/signatureLimits';
import type {
  Receipt,
  RemoteStatement as Statement,
} from '@glassine/core/signatures/formats/receipt';
import {
  isPending,
  isTurnOf,
  mayBecome,
  standingAt,
  statusOfSigners,
} from '@glassine/core/rules/signatureStatus';
import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Caller } from '../accounts/authenticate';
import { recordActivity } from '../activity/recordActivity';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { submissions } from '../db/schema/signatures';
import { requireRoomForAnswers } from '../limits/recordRoom';
import { ownerOf } from '../workspaces/owner';
import {
  requirePending,
  requireRequest,
  requireSigner,
  type RequestRow,
  type Signer,
} from './access';
import { changeRequest, signerIn, updateRequest, updateSigner, type Locked } from './change';
import { mailSigners } from './letters';

const LONGEST_BROWSER = 300;

const ACTIVITY = {
  viewed: 'signatureViewed',
  signed: 'signatureSigned',
  declined: 'signatureDeclined',
} as const;

type Step = Partial<Signer> & { status: keyof typeof ACTIVITY };
type Witnessed = Pick<Statement, 'requestId' | 'seat' | 'confirmedAt' | 'ipAddress' | 'browser'>;

/** Mails those for whom someone's signing or declining is news. */
async function tellSigners(tx: Database, request: RequestRow, signers: Signer[]): Promise<void> {
  const signed = signers.filter(({ status }) => status === 'signed');
  if (request.status === 'signed') return mailSigners(tx, 'completed', request, signed);
  if (request.status === 'declined') return mailSigners(tx, 'declined', request, signed);
  if (!request.inOrder) return;
  const next = signers.filter(
    ({ seat, status }) => isPending(status) && isTurnOf({ ...request, signers }, seat),
  );
  await mailSigners(tx, 'yourTurn', request, next);
}

/** Moves one signer on, with the request behind them, and tells the sender. */
async function advance(ctx: Context, locked: Locked, signer: Signer, step: Step): Promise<void> {
  const { tx, request, everyone } = locked;
  requirePending(ctx, request);
  if (!mayBecome(signer.status, step.status)) {
    throw new ApiError(409, 'already_signed', 'You’ve signed this document already.');
  }
  await updateSigner(tx, signer, step);
  const signers = everyone.map((each) => (each === signer ? { ...each, ...step } : each));
  const status = statusOfSigners(signers);
  await updateRequest(locked, { status, signedAt: status === 'signed' ? step.answeredAt : null });
  if (step.status !== 'viewed') await tellSigners(tx, { ...request, status }, signers);
  if (signer.seat === SENDER_SEAT) return;
  await recordActivity(ctx, tx, {
    workspaceId: request.workspaceId,
    kind: ACTIVITY[step.status],
    subjectId: request.id,
    actor: signer.email,
    privateTo: request.createdBy ?? (await ownerOf(tx, request.workspaceId)).id,
  });
}

const whereFrom = ({ ip, headers }: FastifyRequest): Pick<Statement, 'ipAddress' | 'browser'> => ({
  ipAddress: ip.replace(/^::ffff:/, ''),
  browser: (headers['user-agent'] || 'Not given').slice(0, LONGEST_BROWSER),
});

/** Only a repeat, as after a lost reply, is given the earlier receipt. */
function requireSameAnswers(earlier: Receipt, answersHash: string): Receipt {
  if ((JSON.parse(earlier.statement) as Statement).answersHash === answersHash) return earlier;
  throw new ApiError(
    409,
    'already_signed',
    'You’ve already signed this document. Those answers stand, and these weren’t used.',
  );
}

function requireTurn(
  { request, everyone: signers }: Locked,
  seat: number,
  seatsSeen?: number[],
): void {
  if (!isTurnOf({ ...request, signers }, seat))
    throw new ApiError(409, 'not_your_turn', 'Someone else has to sign before you can.');
  if (
    seatsSeen &&
    signers.some((each) => each.status === 'signed' && !seatsSeen.includes(each.seat))
  )
    throw new ApiError(
      409,
      'answers_unseen',
      'Someone else has just signed. Read their answers, then sign.',
    );
}

function sign(ctx: Context, witnessed: Witnessed, submission: NewSubmission): Promise<Receipt> {
  const { requestId, seat } = witnessed;
  const { documentHash, answersHash, answersEnc } = submission;
  return changeRequest(ctx, requestId, async (locked) => {
    const { tx, request } = locked;
    const signer = signerIn(locked, seat);
    const [earlier] = await tx
      .select({ receipt: submissions.receipt })
      .from(submissions)
      .where(and(eq(submissions.requestId, requestId), eq(submissions.seat, seat)));
    if (earlier) return requireSameAnswers(earlier.receipt, answersHash);
    if (documentHash !== request.documentHash) {
      throw new ApiError(
        409,
        'other_document',
        'This isn’t the document that was sent. Ask the sender for a new request.',
      );
    }

    requirePending(ctx, request);
    requireTurn(locked, seat, submission.seatsSeen);
    await requireRoomForAnswers(tx, request.workspaceId, submission);

    const signedAt = ctx.clock.now();
    const viewedAt = signer.viewedAt ?? signedAt;
    await advance(ctx, locked, signer, { status: 'signed', viewedAt, answeredAt: signedAt });
    const receipt = ctx.receipts.sign({
      ...witnessed,
      version: 1,
      service: ctx.settings.publicUrl,
      senderEmail: request.senderEmail,
      email: signer.email,
      documentHash,
      answersHash,
      sentAt: request.createdAt,
      viewedAt,
      signedAt,
    });
    await tx.insert(submissions).values({ requestId, seat, answersEnc, receipt });
    return receipt;
  });
}

export async function takeSignature(
  ctx: Context,
  http: FastifyRequest,
  submission: NewSubmission,
): Promise<Receipt> {
  const { signer, confirmedAt } = await requireSigner(ctx, http);
  const { requestId, seat } = signer;
  return sign(ctx, { requestId, seat, confirmedAt, ...whereFrom(http) }, submission);
}

export async function takeCountersignature(
  ctx: Context,
  caller: Caller,
  http: FastifyRequest,
  requestId: string,
  submission: NewSubmission,
): Promise<Receipt> {
  const request = await requireRequest(ctx.db, caller, requestId);
  // The seat bears the sender's address, so not even the workspace's owner may take it.
  if (request.createdBy !== caller.userId) throw notFound('signer');
  return sign(
    ctx,
    { requestId, seat: SENDER_SEAT, confirmedAt: null, ...whereFrom(http) },
    submission,
  );
}

export async function takeView(ctx: Context, http: FastifyRequest): Promise<void> {
  const {
    signer: { requestId, seat },
  } = await requireSigner(ctx, http);
  await changeRequest(ctx, requestId, async (locked) => {
    const signer = signerIn(locked, seat);
    const viewedAt = ctx.clock.now();
    if (signer.status !== 'sent' || !isPending(standingAt(locked.request, viewedAt))) return;
    await advance(ctx, locked, signer, { status: 'viewed', viewedAt });
  });
}

/** Gives the reason on record, since only the signer's device can tell whether it is the same. */
export async function takeDecline(
  ctx: Context,
  http: FastifyRequest,
  reasonEnc: string | null,
): Promise<string | null> {
  const {
    signer: { requestId, seat },
  } = await requireSigner(ctx, http);
  return changeRequest(ctx, requestId, async (locked) => {
    const signer = signerIn(locked, seat);
    if (signer.status === 'declined') return signer.reasonEnc;
    const answeredAt = ctx.clock.now();
    const viewedAt = signer.viewedAt ?? answeredAt;
    await advance(ctx, locked, signer, { status: 'declined', viewedAt, answeredAt, reasonEnc });
    return reasonEnc;
  });
}
