import { isApiError } from '@glassine/core/api/errors';
import { openInvitation } from '@glassine/core/requests/drop';
import { lockClosedOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useCallback } from 'preact/hooks';
import { FailurePage } from '../kit/FailurePage';
import { LoadingPage, MessagePage } from '../kit/MessagePage';
import { useAsync } from '../kit/useAsync';
import { senderOf, useLink } from '../link/useLink';
import { requests as copy } from '#words/requests';
import { OpenRequest } from './OpenRequest';

export function DropPage(): JSX.Element {
  const link = useLink();
  const { value, error, retry } = useAsync(useCallback(() => openInvitation(link), [link]));
  if (value) return <OpenRequest invitation={value} />;
  if (!error) return <LoadingPage />;
  if (isApiError(error, 'request_closed')) {
    return (
      <MessagePage
        icon={lockClosedOutline}
        title={copy.closed}
        body={copy.closedBody(senderOf(link))}
      />
    );
  }
  return <FailurePage title={copy.didNotOpen} error={error} retry={retry} />;
}
