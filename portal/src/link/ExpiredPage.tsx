import { common } from '#words/common';
import { link as text } from '#words/link';
import { askForMoreTime } from '@glassine/core/api/contracts/linkSender';
import type { Api } from '@glassine/core/api/transport/client';
import { checkmarkOutline, timeOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { Button } from '../kit/Button';
import { Notice } from '../kit/Notice';
import { toast } from '../kit/toast';
import { useAction } from '../kit/useAction';
import { GatePage } from './GatePage';
import { sender } from './sender';

interface Props {
  api: Api;
  title: string;
  body: string;
  /** Tries the link again, and says whether it is still expired. */
  reopen(): Promise<boolean>;
}

/** For a link or a file request that its sender could extend. */
export function ExpiredPage({ api, reopen, ...words }: Props): JSX.Element {
  const ask = useAction(async () => {
    // It may have been extended or revoked since this page was drawn.
    await api.call(askForMoreTime).finally(reopen);
    sender.value &&= { ...sender.value, moreTime: 'asked' };
  });
  const retry = useAction(async () => {
    if (await reopen()) toast(text.moreTime.notYet);
  });

  if (sender.value?.moreTime === 'asked') {
    return (
      <GatePage icon={checkmarkOutline} tone="success" {...text.moreTime.asked}>
        <Button wide variant="secondary" busy={retry.busy} onClick={() => retry.run()}>
          {common.tryAgain}
        </Button>
      </GatePage>
    );
  }
  return (
    <GatePage icon={timeOutline} {...words}>
      <Button wide busy={ask.busy} onClick={() => ask.run()}>
        {text.moreTime.ask}
      </Button>
      <Button variant="plain" busy={retry.busy} onClick={() => retry.run()}>
        {common.tryAgain}
      </Button>
      {ask.error && <Notice tone="danger">{ask.error}</Notice>}
    </GatePage>
  );
}
