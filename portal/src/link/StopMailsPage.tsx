import { resumeClientMails, stopClientMails } from '@glassine/core/api/contracts/clientMails';
import { createApi } from '@glassine/core/api/transport/client';
import { alertCircleOutline, mailOutline, notificationsOffOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useCallback, useState } from 'preact/hooks';
import { Button } from '../kit/Button';
import { describeError } from '../kit/describeError';
import { LoadingPage, MessagePage } from '../kit/MessagePage';
import { useAsync } from '../kit/useAsync';
import { mails as copy } from '#words/choosing';
import { common } from '#words/common';
import { fetchTransport } from '../platform/fetchTransport';

const api = createApi({ baseUrl: location.origin, transport: fetchTransport });

/** Arriving is the one click, so it stops the mails at once and offers to take that back. */
export function StopMailsPage(): JSX.Element {
  const [isStopped, setStopped] = useState(true);
  const { value, error, retry } = useAsync(
    useCallback(
      () =>
        api.call(isStopped ? stopClientMails : resumeClientMails, {
          params: { id: location.hash.slice(1) },
        }),
      [isStopped],
    ),
  );

  if (error) {
    return (
      <MessagePage
        icon={alertCircleOutline}
        tone="warning"
        title={copy.failed}
        body={describeError(error)}
      >
        <Button wide onClick={retry}>
          {common.tryAgain}
        </Button>
      </MessagePage>
    );
  }
  if (!value) return <LoadingPage />;
  const { action, ...words } = copy[isStopped ? 'stopped' : 'resumed'];
  return (
    <MessagePage icon={isStopped ? notificationsOffOutline : mailOutline} {...words}>
      <Button wide variant="secondary" onClick={() => setStopped(!isStopped)}>
        {action}
      </Button>
    </MessagePage>
  );
}
