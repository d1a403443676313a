import type { Bytes } from '@glassine/core/bytes';
import { missingFields } from '@glassine/core/signatures/formats/answers';
import type { Field, Size } from '@glassine/core/signatures/formats/fields';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import type { ComponentChildren, JSX } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../kit/Button';
import { signatures as text } from '#words/signatures';
import { PdfPages } from '../pdf/PdfPages';
import { CheckboxLabels } from './AnswersInWords';
import './Desk.css';
import { DeskDialog, type Occasion } from './DeskDialog';
import { PrintedLabels, usePrintedLabels } from './printedLabels';
import { SignerFields } from './SignerField';
import type { Filling } from './useFilling';

const FILLING: Partial<Record<string, string>> = text.bar.fill;

function wayOn({ due, next, current }: Filling): string {
  if (due) return FILLING[due.kind] ?? text.bar.fillIn;
  if (!next) return text.bar.sign;
  return current ? text.bar.next : text.bar.start;
}

interface Props {
  title: string;
  subtitle: string;
  /** Above the title, and beside it. */
  brand?: ComponentChildren;
  action?: ComponentChildren;
  /** Until they come there is nothing to answer. */
  bytes: Bytes | undefined;
  replacing: Field[];
  filling: Filling;
  occasion: Occasion;
  /** They can read and fill in, but someone else must sign first. */
  awaitsTurn?: boolean;
}

/** The document with this signer's fields on it, and the bar that leads through them. */
export function Desk({
  title,
  subtitle,
  brand,
  action,
  filling,
  occasion,
  awaitsTurn,
  ...pages
}: Props): JSX.Element {
  const { fields, answers } = occasion;
  const [pageSizes, setPageSizes] = useState<Size[]>([]);
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const printedLabels = usePrintedLabels(pdf, fields);

  const onPage = (page: number): Field[] => fields.filter((field) => field.page === page);
  const left = missingFields(fields, filling.draft).length;
  const whenNoneLeft = filling.current || filling.draft.hand ? text.bar.ready : text.bar.read;
  const status = left > 0 ? text.bar.left(left) : whenNoneLeft;

  return (
    <PrintedLabels.Provider value={printedLabels}>
      <div class="desk">
        <header class="desk-header">
          {brand}
          <div class="desk-title">
            <h1 class="two-lines" dir="auto">
              {title}
            </h1>
            <p class="detail">{subtitle}</p>
          </div>
          {action}
        </header>
        <main class="desk-pages">
          <PdfPages
            {...pages}
            label={title}
            answers={answers}
            onOpened={setPdf}
            onMeasured={setPageSizes}
            overlay={(page, size) => (
              <SignerFields fields={onPage(page)} pageSize={size} filling={filling} />
            )}
            below={(page) => <CheckboxLabels fields={onPage(page)} filling={filling} />}
          />
        </main>
        <footer class="desk-bar" aria-label={text.bar.label}>
          {filling.current && <CheckboxLabels fields={[filling.current]} filling={filling} />}
          <p role="status">{awaitsTurn ? text.bar.awaitsTurn : status}</p>
          <Button
            variant="plain"
            disabled={!pages.bytes}
            onClick={() => filling.open({ name: 'decline' })}
          >
            {text.bar.decline}
          </Button>
          {!awaitsTurn && (
            <Button disabled={!pages.bytes} onClick={filling.goOn}>
              {wayOn(filling)}
            </Button>
          )}
        </footer>
        <DeskDialog occasion={occasion} filling={filling} pageSizes={pageSizes} />
      </div>
    </PrintedLabels.Provider>
  );
}
