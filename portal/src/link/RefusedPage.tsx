import { isApiError, isAppTooOld, isTemporary } from '@glassine/core/api/errors';
import { NewerFormatError } from '@glassine/core/crypto/DecryptionError';
import {
  alertCircleOutline,
  cloudOfflineOutline,
  eyeOffOutline,
  fileTrayOutline,
  lockClosedOutline,
  timeOutline,
  unlinkOutline,
} from 'ionicons/icons';
import type { JSX } from 'preact';
import { useCallback } from 'preact/hooks';
import { Button } from '../kit/Button';
import { describeError } from '../kit/describeError';
import { LoadingPage } from '../kit/MessagePage';
import { useAction } from '../kit/useAction';
import { useAsync } from '../kit/useAsync';
import { useWindowEvent } from '../kit/useWindowEvent';
import { common } from '#words/common';
import { link as text } from '#words/link';
import { SignerGate } from '../signatures/SignerGate';
import { EmailGate } from './EmailGate';
import { ExpiredPage } from './ExpiredPage';
import { GatePage } from './GatePage';
import { PasscodeGate } from './PasscodeGate';
import { loadSender, sender } from './sender';
import type { Visit } from './visit';

interface Explanation {
  icon: string;
  title: string;
  body: string;
}

const EXPLANATIONS: Record<string, Explanation> = {
  offline: { icon: cloudOfflineOutline, title: common.offlineTitle, body: common.offlineBody },
  link_expired: { icon: timeOutline, ...text.expired },
  link_revoked: { icon: unlinkOutline, ...text.revoked },
  link_unknown: { icon: unlinkOutline, ...text.unknown },
  link_empty: { icon: fileTrayOutline, ...text.empty },
  link_unpublished: { icon: eyeOffOutline, ...text.unpublished },
  link_paused: { icon: timeOutline, ...text.paused },
  request_closed: { icon: lockClosedOutline, ...text.closed },
};

function explain(refusal: unknown): Explanation {
  const known = isApiError(refusal) && EXPLANATIONS[refusal.code];
  if (known) return known;
  if (isApiError(refusal) && !isTemporary(refusal)) {
    return { icon: unlinkOutline, title: describeError(refusal), body: text.askSender };
  }
  return { icon: alertCircleOutline, title: text.failed, body: describeError(refusal) };
}

export function RefusedPage({ visit, refusal }: { visit: Visit; refusal: unknown }): JSX.Element {
  const needsNewPage = isAppTooOld(refusal) || refusal instanceof NewerFormatError;
  const retry = useAction(async () => (needsNewPage ? location.reload() : visit.reopen()));
  useWindowEvent('online', () => retry.run());
  const isSendersWord = !isTemporary(refusal) || isApiError(refusal, 'link_paused');
  const code = isApiError(refusal) && isSendersWord ? refusal.code : null;
  const senderSettled = useAsync(useCallback(async () => code && loadSender(visit), [code, visit]));
  // The page waits, so that our mark never shows in the place of the studio's.
  if (code && !sender.value && !senderSettled.value) return <LoadingPage />;
  if (code === 'link_expired' && sender.value?.moreTime) {
    const reopen = (): Promise<boolean> =>
      visit.reopen().then(() => isApiError(visit.state.peek().refusal, 'link_expired'));
    const words = { title: text.expired.title, body: text.moreTime.offer };
    return <ExpiredPage api={visit.api} reopen={reopen} {...words} />;
  }
  if (isApiError(refusal, 'passcode_needed')) return <PasscodeGate visit={visit} />;
  if (isApiError(refusal, 'email_needed')) return <EmailGate visit={visit} {...text.recipient} />;
  if (isApiError(refusal, 'signer_needed')) return <SignerGate visit={visit} />;
  return (
    <GatePage {...explain(refusal)} tone="muted">
      <Button
        wide
        variant={isTemporary(refusal) ? 'primary' : 'secondary'}
        busy={retry.busy}
        onClick={() => retry.run()}
      >
        {needsNewPage ? common.reload : common.tryAgain}
      </Button>
    </GatePage>
  );
}
