import { signedName } from '@glassine/core/signatures/formats/document';
import type { Findings } from '@glassine/core/signatures/formats/evidence';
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
import { signatures } from '../locales/en/signatures';
import { joinFacts } from '../locales/format';
import { InkPicture } from './InkPicture';
import { PdfDownload } from './PdfDownload';

const text = signatures.verify;

const LOOKS = {
  genuine: { icon: shieldCheckmarkOutline, tone: 'success' },
  altered: { icon: warningOutline, tone: 'danger' },
  unproven: { icon: closeCircleOutline, tone: 'danger' },
  unchecked: { icon: hourglassOutline, tone: 'warning' },
  unsigned: { icon: helpCircleOutline, tone: 'muted' },
} as const;

function Signers({ terms, signatures: signed }: Findings): JSX.Element {
  return (
    <section class="card">
      <h2 class="heading" dir="auto">
        {terms.title.text}
      </h2>
      <p class="detail">{signed[0] && text.sentBy(signed[0].statement.senderEmail)}</p>
      <ul class="verify-signers" aria-label={text.signers}>
        {signed.map(({ answers, statement }) => (
          <li key={statement.seat}>
            <div>
              <strong>
                <bdi>{answers.name.text}</bdi>
              </strong>
              <p>{statement.email}</p>
              <p class="detail">
                {joinFacts(text.signedAt(statement.signedAt), statement.ipAddress)}
              </p>
            </div>
            <div class="sign-paper">
              <InkPicture ink={answers.signature} label={text.signatureOf(answers.name.text)} />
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
  const words =
    verdict.outcome === 'unchecked'
      ? { title: text.unchecked.title, body: text.unchecked[verdict.cause] }
      : text[verdict.outcome];
  return (
    <>
      <div class="verify-verdict card" role="status">
        <Message as="h1" {...LOOKS[verdict.outcome]} {...words}>
          <p class="detail" dir="auto">
            {fileName}
          </p>
          {verdict.outcome === 'altered' && (
            <PdfDownload
              look="primary"
              label={text.downloadAsSigned}
              name={signedName(verdict.findings.terms.title.text)}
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
