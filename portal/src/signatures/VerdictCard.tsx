import { signedName } from '@glassine/core/signatures/formats/document';
import type { Findings } from '@glassine/core/signatures/formats/evidence';
import type { Verdict } from '@glassine/core/signatures/pdf/verifySignedPdf';
import {
  closeCircleOutline,
  helpCircleOutline,
  shieldCheckmarkOutline,
  warningOutline,
} from 'ionicons/icons';
import type { JSX } from 'preact';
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
}: {
  fileName: string;
  verdict: Verdict;
}): JSX.Element {
  return (
    <>
      <div class="verify-verdict card" role="status">
        <Message as="h1" {...LOOKS[verdict.outcome]} {...text[verdict.outcome]}>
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
        </Message>
      </div>
      {'findings' in verdict && <Signers {...verdict.findings} />}
    </>
  );
}
