import { createApi } from '@glassine/core/api/transport/client';
import { listReceiptKeys } from '@glassine/core/api/contracts/signing';
import { MAX_DOCUMENT_BYTES } from '@glassine/core/rules/signatureLimits';
import type { Verdict } from '@glassine/core/signatures/pdf/verifySignedPdf';
import { watchDrops, pickInBrowser } from '@glassine/core/uploads/browser/pickers';
import type { SourceFile } from '@glassine/core/uploads/picking/source';
import { shieldCheckmarkOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useCallback, useLayoutEffect, useState } from 'preact/hooks';
import { Button } from '../kit/Button';
import { classes } from '../kit/classes';
import { describeError } from '../kit/describeError';
import { Message } from '../kit/MessagePage';
import { Notice } from '../kit/Notice';
import { Page } from '../kit/Page';
import { useAsync } from '../kit/useAsync';
import { signatures } from '#words/signatures';
import { fetchTransport } from '../platform/fetchTransport';
import { VerdictCard } from './VerdictCard';
import './VerifyPage.css';

const text = signatures.verify;

/** A signed PDF holds the original twice, and is written with less compression. */
const LARGEST_FILE = 8 * MAX_DOCUMENT_BYTES;

/** Asks the server for its public keys and nothing else. */
async function verify(file: SourceFile): Promise<Verdict> {
  if (file.size > LARGEST_FILE) return { outcome: 'unsigned' };
  const [bytes, { keys }, { verifySignedPdf }] = await Promise.all([
    file.read({ start: 0, end: file.size }),
    createApi({ baseUrl: location.origin, transport: fetchTransport }).call(listReceiptKeys),
    import('@glassine/core/signatures/pdf/verifySignedPdf'),
  ]);
  return verifySignedPdf(bytes, keys);
}

export function VerifyPage(): JSX.Element {
  const [file, setFile] = useState<SourceFile>();
  const [isOver, setOver] = useState(false);
  const {
    value: verdict,
    error,
    retry,
  } = useAsync(useCallback(async () => file && verify(file), [file]));

  const take = useCallback(
    (files: Promise<SourceFile[]>) => void files.then(([first]) => first && setFile(first)),
    [],
  );
  useLayoutEffect(() => watchDrops(window, { onHover: setOver, onDrop: take }), [take]);
  const choose = (): void =>
    take(pickInBrowser(document.body, document.createElement('input'), 'files'));

  return (
    <Page title={text.title}>
      {file && verdict ? (
        <>
          <VerdictCard fileName={file.name} verdict={verdict} onRetry={retry} />
          <Button variant="plain" onClick={choose}>
            {text.another}
          </Button>
        </>
      ) : (
        <div class={classes('verify-drop card', isOver && 'verify-over')}>
          <Message as="h1" icon={shieldCheckmarkOutline} title={text.title} body={text.body}>
            <Button busy={Boolean(file) && !error} onClick={choose}>
              {text.choose}
            </Button>
            <p class="detail">{text.privacy}</p>
          </Message>
        </div>
      )}
      {Boolean(error) && <Notice tone="danger">{describeError(error)}</Notice>}
    </Page>
  );
}
