import { isApiError } from '@glassine/core/api/errors';
import { openInvitation, type Invitation } from '@glassine/core/requests/drop';
import type { OpenedLink } from '@glassine/core/visitors/openLink';
import { lockClosedOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useCallback } from 'preact/hooks';
import { FailurePage } from '../kit/FailurePage';
import { LoadingPage, MessagePage } from '../kit/MessagePage';
import { useAsync } from '../kit/useAsync';
import { ExpiredPage } from '../link/ExpiredPage';
import { loadSender, sender } from '../link/sender';
import { senderOf, useLink } from '../link/useLink';
import { requests as copy } from '#words/requests';
import { OpenRequest } from './OpenRequest';

/** One that has `expired` could be extended, and one that is `closed` could not. */
async function openRequest(link: OpenedLink): Promise<Invitation | 'expired' | 'closed'> {
  try {
    return await openInvitation(link);
  } catch (error) {
    if (!isApiError(error, 'request_closed')) throw error;
    await loadSender(link);
    return sender.peek()?.moreTime ? 'expired' : 'closed';
  }
}

export function DropPage(): JSX.Element {
  const link = useLink();
  const { value, error, retry } = useAsync(useCallback(() => openRequest(link), [link]));

  async function reopen(): Promise<boolean> {
    const isExpired = (await openRequest(link)) === 'expired';
    if (!isExpired) retry();
    return isExpired;
  }

  if (value === 'expired')
    return <ExpiredPage api={link.api} title={copy.closed} body={copy.moreTime} reopen={reopen} />;
  if (value === 'closed') {
    return (
      <MessagePage
        icon={lockClosedOutline}
        title={copy.closed}
        body={copy.closedBody(senderOf(link))}
      />
    );
  }
  if (value) return <OpenRequest invitation={value} />;
  if (!error) return <LoadingPage />;
  return <FailurePage title={copy.didNotOpen} error={error} retry={retry} />;
}
