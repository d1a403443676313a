import type { Bytes } from '@glassine/core/bytes';
import { encodeAnswers, type Answers } from '@glassine/core/signatures/formats/answers';
import type { Evidence } from '@glassine/core/signatures/formats/evidence';
import type { Field } from '@glassine/core/signatures/formats/fields';
import { SENDER_SEAT } from '@glassine/core/rules/signatureLimits';
import { hashAnswers, hashFile, hashTerms } from '@glassine/core/signatures/formats/hashes';
import type { Ink } from '@glassine/core/signatures/handwriting/ink';
import type { RemoteStatement } from '@glassine/core/signatures/formats/receipt';
import { encodeTerms, type Terms } from '@glassine/core/signatures/formats/terms';
import { devReceipts } from '../standIns/receipts';

const REQUEST_ID = '0b9c6f0e-5f0a-4c53-9d3e-2f6a1f1d7a10';
const SENT_AT = Date.UTC(2027, 0, 4, 9, 12);
const SIGNED_AT = Date.UTC(2027, 0, 4, 23, 8, 42);

/** A block that lacks its lower right quarter, which shows where it lies and which way is up. */
export const cornerInk = (width = 400, height = 100): Ink => ({
  width,
  height,
  outlines: [[0, 0, width, 0, 0, height / 2, -width / 2, 0, 0, height / 2, -width / 2, 0]],
});

interface Options {
  pageCount?: number;
  seats?: number[];
  fields?: Field[];
  answers?: Partial<Answers>;
  statement?: Partial<RemoteStatement>;
  /** Without these, the terms are as release 1.0 wrote them. */
  terms?: Partial<Terms>;
}

/** What a completed request leaves, made with no server. The same options give the same evidence. */
export function evidenceFor(original: Bytes, options: Options = {}): Evidence {
  const { pageCount = 1, seats = [0], fields = [] } = options;
  const isInPerson = options.terms?.inPerson;
  const signers = seats.map((seat) => ({
    seat,
    email: isInPerson ? '' : `signer${seat}@example.com`,
  }));
  const terms = encodeTerms({
    version: 1,
    requestId: REQUEST_ID,
    salt: 'a'.repeat(64),
    title: { text: 'Model release' },
    fileHash: hashFile(original),
    pageCount,
    signers,
    fields,
    ...options.terms,
  });

  const submissions = signers.map(({ seat, email }) => {
    const answers = encodeAnswers({
      version: 1,
      salt: String(seat).repeat(64),
      consent: true,
      utcOffsetMinutes: 0,
      name: { text: `Zoë Signer ${seat}` },
      signature: cornerInk(),
      initials: cornerInk(100),
      ticked: fields.map(({ id }) => id),
      texts: Object.fromEntries(fields.map(({ id }) => [id, { text: `Answer of ${seat}` }])),
      ...options.answers,
    });
    const remote: RemoteStatement = {
      version: 1,
      service: 'https://glassine.example',
      requestId: REQUEST_ID,
      senderEmail: 'studio@example.com',
      seat,
      email,
      documentHash: hashTerms(terms),
      answersHash: hashAnswers(answers),
      sentAt: SENT_AT,
      confirmedAt: seat === SENDER_SEAT ? null : SIGNED_AT - 300_000,
      viewedAt: SIGNED_AT - 290_000,
      signedAt: SIGNED_AT,
      ipAddress: '203.0.113.7',
      browser: 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Safari/604.1',
      ...options.statement,
    };
    const receipt = devReceipts.sign(
      isInPerson ? { ...remote, version: 2, email: '', receivedAt: SIGNED_AT } : remote,
    );
    return { seat, answers, receipt };
  });
  return { version: 1, terms, submissions };
}
