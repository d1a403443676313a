import { reportViewed } from '@glassine/core/api/contracts/signing';
import { missingFields } from '@glassine/core/signatures/formats/answers';
import type { Field, Size } from '@glassine/core/signatures/formats/fields';
import type { Answer, Signing } from '@glassine/core/signatures/signerVisit';
import type { JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { previewing } from '../activity/preview';
import { BrandMark } from '../kit/BrandMark';
import { Button } from '../kit/Button';
import { useDocumentTitle } from '../kit/useDocumentTitle';
import { senderOf } from '../link/useLink';
import { signatures as text } from '../locales/en/signatures';
import { PdfPages } from '../pdf/PdfPages';
import { CheckboxLabels } from './AnswersInWords';
import './Desk.css';
import { DeskDialog } from './DeskDialog';
import { OriginalDownload } from './PdfDownload';
import { SignerFields } from './SignerField';
import { useFilling, type Filling } from './useFilling';

/** Getting here took a code from the signer's mailbox, so a mail scanner never does. */
function useViewReport({ link }: Signing): void {
  const isPreview = previewing.value;
  useEffect(() => {
    // If this is lost, signing or declining records the view.
    if (!isPreview) link.api.call(reportViewed).catch(() => null);
  }, [link, isPreview]);
}

function wayOn({ due, next, current }: Filling): string {
  if (due) return text.bar.fill[due.kind] ?? text.bar.fillIn;
  if (!next) return text.bar.sign;
  return current ? text.bar.next : text.bar.start;
}

interface Props {
  signing: Signing;
  send: (answer: Answer) => Promise<void>;
}

/** The document with this signer's fields on it, and the bar that leads through them. */
export function Desk({ signing, send }: Props): JSX.Element {
  const { link, terms, fields, progress } = signing;
  const filling = useFilling(signing);
  const [pageSizes, setPageSizes] = useState<Size[]>([]);
  useDocumentTitle(terms.title.text);
  useViewReport(signing);

  const onPage = (page: number): Field[] => fields.filter((field) => field.page === page);
  const left = missingFields(fields, filling.draft).length;
  const whenNoneLeft = filling.current || filling.draft.hand ? text.bar.ready : text.bar.read;

  return (
    <div class="desk">
      <header class="desk-header">
        <BrandMark />
        <div class="desk-title">
          <h1 class="two-lines" dir="auto">
            {terms.title.text}
          </h1>
          <p class="detail">{text.from(senderOf(link), progress.expiresAt)}</p>
        </div>
        <OriginalDownload signing={signing} look="icon" />
      </header>
      <main class="desk-pages">
        <PdfPages
          bytes={signing.original}
          label={terms.title.text}
          onMeasured={setPageSizes}
          overlay={(page, size) => (
            <SignerFields fields={onPage(page)} pageSize={size} filling={filling} />
          )}
          below={(page) => <CheckboxLabels fields={onPage(page)} filling={filling} />}
        />
      </main>
      <footer class="desk-bar" aria-label={text.bar.label}>
        {filling.current && <CheckboxLabels fields={[filling.current]} filling={filling} />}
        <p role="status">{left > 0 ? text.bar.left(left) : whenNoneLeft}</p>
        <Button variant="plain" onClick={() => filling.open({ name: 'decline' })}>
          {text.bar.decline}
        </Button>
        <Button onClick={filling.goOn}>{wayOn(filling)}</Button>
      </footer>
      <DeskDialog signing={signing} filling={filling} pageSizes={pageSizes} send={send} />
    </div>
  );
}
