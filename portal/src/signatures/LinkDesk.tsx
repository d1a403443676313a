import { reportViewed } from '@glassine/core/api/contracts/signing';
import { isApiError } from '@glassine/core/api/errors';
import type { Bytes } from '@glassine/core/bytes';
import { isTurnOf } from '@glassine/core/rules/signatureStatus';
import { placeAnswers } from '@glassine/core/signatures/formats/placedAnswers';
import type { Filled } from '@glassine/core/signatures/formats/submission';
import { replacingFields, roleOf } from '@glassine/core/signatures/formats/terms';
import { decline, sign, type Answer, type Signing } from '@glassine/core/signatures/signerVisit';
import type { JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { previewing, viewingAsClient } from '../activity/preview';
import { BrandMark } from '../kit/BrandMark';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { useDocumentTitle } from '../kit/useDocumentTitle';
import { senderOf } from '../link/useLink';
import { signatures as text } from '#words/signatures';
import { joinFacts } from '@glassine/core/joinFacts';
import { DeclineDialog } from './DeclineDialog';
import { Desk } from './Desk';
import { OriginalDownload } from './PdfDownload';
import { useDraft } from './useDraft';
import { useFilling } from './useFilling';

/** Getting here took a code from the signer's mailbox, so a mail scanner never does. */
function useViewReport({ link }: Signing, hasDocument: boolean): void {
  const isViewed = hasDocument && !previewing.value;
  useEffect(() => {
    // If this is lost, signing or declining records the view.
    if (isViewed) link.api.call(reportViewed).catch(() => null);
  }, [link, isViewed]);
}

interface NoticeProps {
  words: { title: string; body: string; carryOn: string };
  onCarryOn: () => void;
  onClose: () => void;
}

function NoticeDialog({ words, onCarryOn, onClose }: NoticeProps): JSX.Element {
  const footer = (
    <Button wide onClick={onCarryOn}>
      {words.carryOn}
    </Button>
  );
  return <Dialog title={words.title} description={words.body} onClose={onClose} footer={footer} />;
}

interface Props {
  signing: Signing;
  /** Undefined while the document is on its way. */
  bytes: Bytes | undefined;
  send: (answer: Answer) => Promise<void>;
}

/** The desk of someone who signs through their own link. */
export function LinkDesk({ signing, bytes, send }: Props): JSX.Element {
  const { link, terms, fields, progress } = signing;
  const filling = useFilling(fields, useDraft(link, fields));
  const [wasOvertaken, setOvertaken] = useState(false);
  useDocumentTitle(terms.title.text);
  useViewReport(signing, bytes !== undefined);

  const sender = senderOf(link);
  const role = roleOf(terms, progress.seat);
  const close = (): void => filling.open(null);
  const read = (): void => setOvertaken(false);

  const onSign = (filled: Filled): Promise<void> =>
    send(() => sign(signing, filled)).catch((error: unknown) => {
      if (!isApiError(error, 'answers_unseen')) throw error;
      close();
      setOvertaken(true);
    });
  const declineDialog = (
    <DeclineDialog
      sender={sender}
      onDecline={(reason) => send(() => decline(signing, reason))}
      onClose={close}
    />
  );
  const obstacle = previewing.value ? (
    <NoticeDialog
      words={text.preview}
      onCarryOn={() => (viewingAsClient.value = true)}
      onClose={close}
    />
  ) : undefined;

  return (
    <>
      <Desk
        title={terms.title.text}
        subtitle={joinFacts(
          role && text.signingAs(role.text),
          text.from(sender, progress.expiresAt),
        )}
        brand={<BrandMark />}
        action={<OriginalDownload signing={signing} look="icon" />}
        bytes={bytes}
        replacing={replacingFields(terms)}
        filling={filling}
        occasion={{
          fields,
          answers: placeAnswers(terms, progress.earlier),
          onSign,
          declineDialog,
          obstacle,
        }}
        awaitsTurn={!isTurnOf(progress, progress.seat)}
      />
      {wasOvertaken && <NoticeDialog words={text.overtaken} onCarryOn={read} onClose={read} />}
    </>
  );
}
