import { isApiError } from '@glassine/core/api/errors';
import type { Bytes } from '@glassine/core/bytes';
import {
  maySign,
  openSigning,
  trackAnswer,
  type Answer,
  type PageProgress,
  type Signing,
} from '@glassine/core/signatures/signerVisit';
import { banOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useCallback, useEffect, useState } from 'preact/hooks';
import { FailurePage } from '../kit/FailurePage';
import { LoadingPage, MessagePage } from '../kit/MessagePage';
import { useAsync } from '../kit/useAsync';
import { useWindowEvent } from '../kit/useWindowEvent';
import { senderOf, useLink } from '../link/useLink';
import { signatures as text } from '#words/signatures';
import { takeFetched } from './headStart';
import { LinkDesk } from './LinkDesk';
import { Outcome } from './Outcome';
import { forgetDraft } from './useDraft';

const isWithdrawal = (error: unknown): boolean => isApiError(error, 'signature_cancelled');

function Withdrawn(): JSX.Element {
  const link = useLink();
  const { title, body } = text.outcome.cancelled;
  useEffect(() => forgetDraft(link), [link]);
  return <MessagePage icon={banOutline} tone="muted" title={title} body={body(senderOf(link))} />;
}

function OpenedRequest({ signing, bytes }: { signing: Signing; bytes?: Bytes }): JSX.Element {
  const [progress, setProgress] = useState<PageProgress | 'withdrawn'>(signing.progress);
  const [tracker] = useState(() => trackAnswer(signing));
  const refresh = (): Promise<void> =>
    tracker.readProgress().then(setProgress, (error: unknown) => {
      if (!isWithdrawal(error)) throw error;
      setProgress('withdrawn');
    });
  // Also after a refusal, since the request may have ended meanwhile.
  const send = (answer: Answer): Promise<void> => tracker.send(answer).finally(refresh);
  // Others may have signed, declined or cancelled while this tab was in the background.
  useWindowEvent('focus', () => void refresh().catch(() => null));

  if (progress === 'withdrawn') return <Withdrawn />;
  return maySign(progress) ? (
    <LinkDesk signing={{ ...signing, progress }} bytes={bytes} send={send} />
  ) : (
    <Outcome signing={signing} progress={progress} />
  );
}

export function SignPage(): JSX.Element {
  const link = useLink();
  const opening = useAsync(useCallback(() => openSigning(link, takeFetched()), [link]));
  const { value: signing, retry } = opening;
  const original = useAsync(useCallback(async () => signing?.original, [signing]));
  const error = opening.error ?? original.error;
  if (!error)
    return signing ? <OpenedRequest signing={signing} bytes={original.value} /> : <LoadingPage />;
  if (isWithdrawal(error)) return <Withdrawn />;
  return <FailurePage title={text.failed} error={error} retry={retry} />;
}
