import { askForMoreTime } from '@glassine/core/api/contracts/linkSender';
import { isApiError } from '@glassine/core/api/errors';
import { openInvitation, type Invitation } from '@glassine/core/requests/drop';
import { checkmarkOutline, lockClosedOutline, timeOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useEffect } from 'preact/hooks';
import { Button } from '../kit/Button';
import { Message } from '../kit/MessagePage';
import { Notice } from '../kit/Notice';
import { toast } from '../kit/toast';
import { useAction } from '../kit/useAction';
import { loadSender, sender } from '../link/sender';
import { senderOf, useLink } from '../link/useLink';
import { common } from '#words/common';
import { link as linkText } from '#words/link';
import { requests as copy } from '#words/requests';

/** For a request that ends while its page is open. The page stays, to show what was not sent. */
export function ClosedCard({
  onReopened,
}: {
  onReopened(invitation: Invitation): void;
}): JSX.Element {
  const link = useLink();
  const { moreTime: words } = linkText;
  useEffect(() => void loadSender(link), [link]);

  async function isStillClosed(): Promise<boolean> {
    try {
      onReopened(await openInvitation(link));
      return false;
    } catch (error) {
      if (!isApiError(error, 'request_closed')) throw error;
      return loadSender(link);
    }
  }

  const ask = useAction(() => link.api.call(askForMoreTime).finally(isStillClosed));
  const retry = useAction(async () => {
    if (await isStillClosed()) toast(words.notYet);
  });

  const moreTime = sender.value?.moreTime;
  const hasAsked = moreTime === 'asked';
  const error = ask.error ?? retry.error;
  const said = hasAsked
    ? { icon: checkmarkOutline, tone: 'success' as const, ...words.asked }
    : { icon: timeOutline, title: copy.closed, body: copy.moreTime };
  return (
    <div class="card" role="alert">
      {moreTime ? (
        <Message {...said}>
          {!hasAsked && (
            <Button wide busy={ask.busy} onClick={() => ask.run()}>
              {words.ask}
            </Button>
          )}
          <Button variant="plain" busy={retry.busy} onClick={() => retry.run()}>
            {common.tryAgain}
          </Button>
          {error && <Notice tone="danger">{error}</Notice>}
        </Message>
      ) : (
        <Message
          icon={lockClosedOutline}
          title={copy.closed}
          body={copy.closedBody(senderOf(link))}
        />
      )}
    </div>
  );
}
