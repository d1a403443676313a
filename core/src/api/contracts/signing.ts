import * as z from 'zod';
import { MB } from '../../rules/sizes';
import {
  MAX_ANSWERS_BYTES,
  MAX_SIGNERS,
  MAX_TERMS_BYTES,
  SENDER_SEAT,
} from '../../rules/signatureLimits';
import { REQUEST_STATUSES, SIGNER_STATUSES } from '../../rules/signatureStatus';
import { endpoint } from './endpoint';
import { bytes, done, time } from './fields';

export const seat = z.int().min(0).max(SENDER_SEAT);
export const hash = z.string().regex(/^[0-9a-f]{64}$/);

export const receipt = z.object({
  statement: z.string().max(40_000),
  publicKey: bytes(512),
  signature: bytes(512),
});

export const termsBytes = bytes(MAX_TERMS_BYTES);
export const reasonBytes = bytes(4 * 1024);

const answersBytes = bytes(MAX_ANSWERS_BYTES);
export const ANSWERS_BODY_BYTES = 3 * MB;

export const sealedSubmission = z.object({ seat, answersEnc: answersBytes, receipt });

/** `documentHash` is of the terms that this device showed, which must be those that were sent. */
export const newSubmission = z.object({
  documentHash: hash,
  answersHash: hash,
  answersEnc: answersBytes,
  /** Refused if anyone else has signed, since their answers were not shown. 1.0 does not say. */
  seatsSeen: z
    .array(seat)
    .max(SENDER_SEAT + 1)
    .optional(),
});

const declineReason = z.object({ reasonEnc: reasonBytes.nullable() });

const signingRow = z.object({
  standing: z.enum([...REQUEST_STATUSES, 'invalid']),
  expiresAt: time,
  inOrder: z.boolean(),
  /** The visitor's own. */
  seat,
  hasAskedForTime: z.boolean().optional(),
  signers: z.array(z.object({ seat, status: z.enum(SIGNER_STATUSES) })).max(MAX_SIGNERS + 1),
  termsEnc: termsBytes,
});

export type SealedSubmission = z.infer<typeof sealedSubmission>;
export type NewSubmission = z.infer<typeof newSubmission>;
export type SigningRow = z.infer<typeof signingRow>;

export const listReceiptKeys = endpoint({
  summary: 'List the public keys that this service signs receipts with',
  method: 'GET',
  path: '/receipt-keys',
  access: 'public',
  response: z.object({ keys: z.array(bytes(512)).max(1000) }),
});

export const getSigning = endpoint({
  summary: 'Read what the signer is asked to sign, and how far the request has come',
  method: 'GET',
  path: '/visit/signing',
  access: 'link',
  response: signingRow,
});

export const readSigningDocument = endpoint({
  summary: 'Download the encrypted PDF that the signer is asked to sign',
  method: 'GET',
  path: '/visit/signing/document',
  access: 'link',
});

export const reportViewed = endpoint({
  summary: 'Record that the signer has seen the document',
  method: 'POST',
  path: '/visit/signing/view',
  access: 'link',
  response: done,
});

export const submitAnswers = endpoint({
  summary:
    'Sign, and get the receipt. The same answers again give the same receipt; others are refused',
  method: 'POST',
  path: '/visit/signing/answers',
  access: 'link',
  body: newSubmission,
  maxBodyBytes: ANSWERS_BODY_BYTES,
  response: receipt,
});

export const declineSigning = endpoint({
  summary:
    'Decline to sign, which ends the request. Gives the reason on record: the first one stays',
  method: 'POST',
  path: '/visit/signing/decline',
  access: 'link',
  body: declineReason,
  response: declineReason,
});

export const listSubmissions = endpoint({
  summary: 'Read the encrypted answers and receipts, before one signs and once all have signed',
  method: 'GET',
  path: '/visit/signing/answers',
  access: 'link',
  response: z.object({ submissions: z.array(sealedSubmission).max(MAX_SIGNERS + 1) }),
});
