import { ed25519 } from '@noble/curves/ed25519.js';
import * as z from 'zod';
import { time } from '../../api/contracts/fields';
import { fromBase64, textToBytes, toBase64, type Base64, type Bytes } from '../../bytes';
import { labelledHash } from '../../crypto/derive';
import { hash } from '../../api/contracts/signing';

const subject = {
  /** The address of the service that issued it. */
  service: z.string(),
  requestId: z.string(),
  senderEmail: z.string(),
  seat: z.int(),
  email: z.string(),
  documentHash: hash,
  answersHash: hash,
};

const remoteStatement = z.object({
  version: z.literal(1),
  ...subject,
  sentAt: time,
  /** When the emailed code was accepted. Null for the sender, who signs from their account. */
  confirmedAt: time.nullable(),
  viewedAt: time,
  signedAt: time,
  ipAddress: z.string(),
  browser: z.string(),
});

/** The server saw no signer, only what the sender's device uploaded. */
const inPersonStatement = z.object({
  version: z.literal(2),
  ...subject,
  email: z.literal(''),
  receivedAt: time,
});

export const statementSchema = z.discriminatedUnion('version', [
  remoteStatement,
  inPersonStatement,
]);
export const LATEST_STATEMENT_VERSION = 2;

/** What the server vouches for about one signature. */
export type Statement = z.infer<typeof statementSchema>;
export type RemoteStatement = z.infer<typeof remoteStatement>;

export const isRemote = (statement: Statement): statement is RemoteStatement =>
  statement.version === 1;

/** The statement stays the exact text that was signed. */
export interface Receipt {
  statement: string;
  publicKey: Base64;
  signature: Base64;
}

const digest = (statement: string): Bytes =>
  labelledHash('signature receipt', textToBytes(statement));

export const receiptPublicKey = (secretKey: Bytes): Base64 =>
  toBase64(ed25519.getPublicKey(secretKey));

export function issueReceipt(secretKey: Bytes, facts: Statement): Receipt {
  const statement = JSON.stringify(statementSchema.parse(facts));
  const signature = toBase64(ed25519.sign(digest(statement), secretKey));
  return { statement, publicKey: receiptPublicKey(secretKey), signature };
}

const BASE64_OF_32_BYTES = /^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/;
const BASE64_OF_64_BYTES = /^[A-Za-z0-9+/]{85}[AQgw]==$/;

/** Whether the key that it names signed it. That proves nothing unless the key is trusted. */
export const isSignedByItsKey = ({ statement, publicKey, signature }: Receipt): boolean =>
  BASE64_OF_32_BYTES.test(publicKey) &&
  BASE64_OF_64_BYTES.test(signature) &&
  ed25519.verify(fromBase64(signature), digest(statement), fromBase64(publicKey));
