import { signedName } from '@glassine/core/signatures/formats/document';
import type { Findings, Signature } from '@glassine/core/signatures/formats/evidence';
import { isRemote } from '@glassine/core/signatures/formats/receipt';
import type { Verdict } from '@glassine/core/signatures/pdf/verifySignedPdf';
import {
  closeCircleOutline,
  helpCircleOutline,
  hourglassOutline,
  shieldCheckmarkOutline,
  warningOutline,
} from 'ionicons/icons';
import type { JSX } from 'preact';
import { Button } from '../kit/Button';
import { Message } from '../kit/MessagePage';
import { signatures } from '#words/signatures';
import { joinFacts } from '@glassine/core/joinFacts';
import { InkPicture } from './InkPicture';
import { PdfDownload } from './PdfDownload';

const text = signatures.verify;

const LOOKS = {
  genuine: { icon: shieldCheckmarkOutline, tone: 'success' },
  altered: { icon: warningOutline, tone: 'danger' },
  unproven: { icon: closeCircleOutline, tone: 'danger' },
  unchecked: { icon: hourglassOutline, tone: 'warning' },
  provisional: { icon: hourglassOutline, tone: 'warning' },
  unsigned: { icon: helpCircleOutline, tone: 'muted' },
} as const;

function Facts({ answers, statement, signedAt }: Signature): JSX.Element {
  if (isRemote(statement)) {
    return (
      <>
        <p>{statement.email}</p>
        <p class="detail">{joinFacts(text.signedAt(signedAt), statement.ipAddress)}</p>
      </>
    );
  }
  const { email, minor } = answers.inPerson ?? {};
  return (
    <>
      {minor && <p>{text.inPerson.guardian(minor.text)}</p>}
      <p>{text.inPerson.address(email)}</p>
      <p class="detail">{text.inPerson.signedAt(signedAt)}</p>
      <p class="detail">{text.inPerson.receivedAt(statement.receivedAt)}</p>
    </>
  );
}

const isInPerson = (verdict: Verdict): boolean =>
  'findings' in verdict && verdict.findings.terms.inPerson === true;

function wordsFor(verdict: Verdict): { title: string; body: string } {
  if (verdict.outcome === 'unchecked')
    return { title: text.unchecked.title, body: text.unchecked[verdict.cause] };
  if (!isInPerson(verdict)) return text[verdict.outcome];
  return verdict.outcome === 'genuine' ? text.genuineInPerson : text.alteredInPerson;
}

function Signers({ terms, signatures: signed }: Findings): JSX.Element {
  const sentBy = terms.inPerson ? text.inPerson.sender : text.sentBy;
  return (
    <section class="card">
      <h2 class="heading" dir="auto">
        {terms.title.text}
      </h2>
      <p class="detail">{signed[0] && sentBy(signed[0].statement.senderEmail)}</p>
      <ul class="verify-signers" aria-label={text.signers}>
        {signed.map((signature) => (
          <li key={signature.seat}>
            <div>
              <strong>
                <bdi>{signature.answers.name.text}</bdi>
              </strong>
              <Facts {...signature} />
            </div>
            <div class="sign-paper">
              <InkPicture
                ink={signature.answers.signature}
                label={text.signatureOf(signature.answers.name.text)}
              />
            </div>
          </li>
        ))}
      </ul>
    </section>
  );
}

export function VerdictCard({
  fileName,
  verdict,
  onRetry,
}: {
  fileName: string;
  verdict: Verdict;
  onRetry: () => void;
}): JSX.Element {
  return (
    <>
      <div class="verify-verdict card" role="status">
        <Message as="h1" {...LOOKS[verdict.outcome]} {...wordsFor(verdict)}>
          <p class="detail" dir="auto">
            {fileName}
          </p>
          {verdict.outcome === 'altered' && (
            <PdfDownload
              look="primary"
              label={isInPerson(verdict) ? text.downloadAsReceived : text.downloadAsSigned}
              name={signedName(verdict.findings.terms.title.text, signatures.inFileName)}
              make={() => verdict.asSigned}
            />
          )}
          {verdict.outcome === 'unchecked' && (
            <Button variant="secondary" onClick={onRetry}>
              {text.again}
            </Button>
          )}
        </Message>
      </div>
      {'findings' in verdict && <Signers {...verdict.findings} />}
    </>
  );
}
