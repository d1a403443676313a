import * as z from 'zod';
import { MB } from '../../rules/sizes';
import { MAX_SIGNERS } from '../../rules/signatureLimits';
import { REQUEST_STATUSES, SIGNER_STATUSES } from '../../rules/signatureStatus';
import { endpoint } from './endpoint';
import { byId, bytes, done, email, id, replace, shortText, time } from './fields';
import { next, pageOf, pageQuery } from './paging';
import { linkLanguage, newLink, newShare, storedLanguage, wrappedShare } from './sharing';
import {
  ANSWERS_BODY_BYTES,
  newSubmission,
  reasonBytes,
  receipt,
  sealedSubmission,
  termsBytes,
  seat,
  hash,
} from './signing';
import { keyVersion } from './workspaces';

const summaryBytes = bytes(16 * 1024);
const bySeat = z.object({ id, seat: z.coerce.number().pipe(seat) });

const signerRow = z.object({
  seat,
  email: shortText,
  /** Null for the sender, who countersigns in the app. */
  linkId: id.nullable(),
  language: storedLanguage,
  status: z.enum(SIGNER_STATUSES),
  handedOverAt: time.nullable(),
  remindedAt: time.nullable(),
  confirmedAt: time.nullable(),
  exposedAt: time.nullable(),
  viewedAt: time.nullable(),
  moreTimeAskedAt: time.nullish(),
  /** When they signed or declined. */
  answeredAt: time.nullable(),
  reasonEnc: reasonBytes.nullable(),
  isInvalid: z.boolean(),
});

export const signatureRequestRow = z.object({
  id,
  workspaceId: id,
  createdBy: id.nullable(),
  keyVersion,
  summaryEnc: summaryBytes,
  status: z.enum(REQUEST_STATUSES),
  createdAt: time,
  expiresAt: time,
  signedAt: time.nullable(),
  cancelledAt: time.nullable(),
  invalidAt: time.nullable(),
  signedFileId: id.nullable(),
  inOrder: z.boolean(),
  /** A folder or a gallery, which may have been deleted since. */
  attachedTo: id.nullable(),
  signers: z.array(signerRow).max(MAX_SIGNERS + 1),
});

const newSigner = z.object({
  email,
  link: newLink.pick({
    id: true,
    accessToken: true,
    linkedShareKey: true,
    linkedBrandKey: true,
    secretWrapped: true,
    language: true,
  }),
});

const sealedRequest = z.object({
  id,
  fileId: id,
  documentHash: hash,
  summaryEnc: summaryBytes,
  termsEnc: termsBytes,
  share: newShare.omit({ targetType: true, targetIds: true }),
});

const attachment = signatureRequestRow.pick({ attachedTo: true });

const signedInPerson = sealedRequest.extend({
  ...attachment.shape,
  submissions: z
    .array(newSubmission.pick({ answersHash: true, answersEnc: true }).extend({ seat }))
    .min(1)
    .max(MAX_SIGNERS + 1)
    .refine(
      (all) => new Set(all.map((each) => each.seat)).size === all.length,
      'Each seat signs once.',
    ),
});

const newRequest = sealedRequest.extend({
  /** In the order of their seats. */
  signers: z
    .array(newSigner)
    .min(1)
    .max(MAX_SIGNERS)
    .refine(
      (signers) => new Set(signers.map((signer) => signer.email)).size === signers.length,
      'Each signer needs an address of their own.',
    ),
  countersign: z.boolean(),
  inOrder: z.boolean().optional(),
  replace,
});

export type SignerRow = z.infer<typeof signerRow>;
export type SignatureRequestRow = z.infer<typeof signatureRequestRow>;
export type NewSignatureRequest = z.infer<typeof newRequest>;
export type SealedRequest = z.infer<typeof sealedRequest>;
export type SignedInPerson = z.infer<typeof signedInPerson>;

export const createSignatureRequest = endpoint({
  summary: 'Ask for signatures on a stored PDF, with a link for each signer',
  method: 'POST',
  path: '/workspaces/:id/signature-requests',
  access: 'unlocked',
  params: byId,
  body: newRequest,
  maxBodyBytes: MB,
  response: done,
});

export const submitSignedInPerson = endpoint({
  summary:
    'Store what was signed in person on the caller’s device, with a receipt for when it arrived',
  method: 'POST',
  path: '/workspaces/:id/signed-in-person',
  access: 'unlocked',
  params: byId,
  body: signedInPerson,
  maxBodyBytes: (MAX_SIGNERS + 1) * ANSWERS_BODY_BYTES,
  response: done,
});

export const attachSignatureRequest = endpoint({
  summary: 'Attach a request to a folder or a gallery, or detach it',
  method: 'PUT',
  path: '/signature-requests/:id/attachment',
  access: 'unlocked',
  params: byId,
  body: attachment,
  response: done,
});

export const setSignatureLanguage = endpoint({
  summary: 'Set the language of a request’s pages and mail',
  method: 'PUT',
  path: '/signature-requests/:id/language',
  access: 'unlocked',
  params: byId,
  body: z.object({ language: linkLanguage.unwrap() }),
  response: done,
});

export const listSignatureRequests = endpoint({
  summary: 'List signature requests, newest first: all for the owner, and an editor’s own',
  method: 'GET',
  path: '/workspaces/:id/signature-requests',
  access: 'unlocked',
  params: byId,
  query: pageQuery,
  response: z.object({ requests: pageOf(signatureRequestRow), next }),
});

export const getSignatureRequest = endpoint({
  summary: 'Read one signature request, with its wrapped share key',
  method: 'GET',
  path: '/signature-requests/:id',
  access: 'unlocked',
  params: byId,
  response: signatureRequestRow.extend({ share: wrappedShare }),
});

export const getSignatureEvidence = endpoint({
  summary: 'Read a request’s encrypted terms, and the answers and receipts so far',
  method: 'GET',
  path: '/signature-requests/:id/evidence',
  access: 'unlocked',
  params: byId,
  response: z.object({
    termsEnc: termsBytes,
    submissions: z.array(sealedSubmission).max(MAX_SIGNERS + 1),
  }),
});

export const recordHandOver = endpoint({
  summary: 'Record that a signer has been given their link, which starts their reminders',
  method: 'POST',
  path: '/signature-requests/:id/signers/:seat/hand-over',
  access: 'unlocked',
  params: bySeat,
  response: done,
});

export const remindSigner = endpoint({
  summary: 'Mail a signer a reminder, which holds no link',
  method: 'POST',
  path: '/signature-requests/:id/signers/:seat/reminder',
  access: 'unlocked',
  params: bySeat,
  response: done,
});

export const submitCountersignature = endpoint({
  summary: 'Sign one’s own request, and get the receipt',
  method: 'POST',
  path: '/signature-requests/:id/countersignature',
  access: 'unlocked',
  params: byId,
  body: newSubmission,
  maxBodyBytes: ANSWERS_BODY_BYTES,
  response: receipt,
});

export const cancelSignatureRequest = endpoint({
  summary: 'Cancel a request that is still waiting',
  method: 'POST',
  path: '/signature-requests/:id/cancel',
  access: 'unlocked',
  params: byId,
  response: done,
});

export const flagInvalidAnswers = endpoint({
  summary: 'Record that these signers’ answers failed the sender’s check',
  method: 'POST',
  path: '/signature-requests/:id/invalid',
  access: 'unlocked',
  params: byId,
  body: z.object({
    seats: z
      .array(seat)
      .min(1)
      .max(MAX_SIGNERS + 1),
  }),
  response: done,
});

export const withdrawInvalidFlag = endpoint({
  summary: 'Record that a later check found nothing wrong with the answers',
  method: 'DELETE',
  path: '/signature-requests/:id/invalid',
  access: 'unlocked',
  params: byId,
  response: done,
});

export const setSignedFile = endpoint({
  summary: 'Name the stored file that is the signed PDF. The first one stays',
  method: 'PUT',
  path: '/signature-requests/:id/signed-file',
  access: 'unlocked',
  params: byId,
  body: z.object({ fileId: id }),
  response: done,
});

export const readSignedFile = endpoint({
  summary: 'Download the encrypted signed PDF',
  method: 'GET',
  path: '/signature-requests/:id/signed-file',
  access: 'unlocked',
  params: byId,
});

export const deleteSignatureRequest = endpoint({
  summary:
    'Delete a request that has ended, with its links and files. Only the owner deletes a signed one',
  method: 'DELETE',
  path: '/signature-requests/:id',
  access: 'unlocked',
  params: byId,
  response: done,
});
