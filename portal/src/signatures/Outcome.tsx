import { askForMoreTime } from '@glassine/core/api/contracts/linkSender';
import { signedName } from '@glassine/core/signatures/formats/document';
import {
  buildSignedCopy,
  ownStatus,
  type PageProgress,
  type Signing,
} from '@glassine/core/signatures/signerVisit';
import { isPending } from '@glassine/core/rules/signatureStatus';
import {
  alertCircleOutline,
  banOutline,
  checkmarkCircleOutline,
  checkmarkOutline,
  closeCircleOutline,
  timeOutline,
} from 'ionicons/icons';
import type { JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { Button } from '../kit/Button';
import { MessagePage } from '../kit/MessagePage';
import { Notice } from '../kit/Notice';
import type { Tone } from '../kit/tone';
import { useAction } from '../kit/useAction';
import { senderOf } from '../link/useLink';
import { link as linkText } from '#words/link';
import { signatures } from '#words/signatures';
import { OriginalDownload, PdfDownload } from './PdfDownload';
import { forgetDraft } from './useDraft';

const text = signatures.outcome;

interface Props {
  signing: Signing;
  progress: PageProgress;
}

function describe({ signing, progress }: Props): {
  icon: string;
  tone: Tone;
  title: string;
  body: string;
} {
  const sender = senderOf(signing.link);
  const done = { icon: checkmarkCircleOutline, tone: 'success' } as const;
  const others = progress.signers.filter(({ status }) => isPending(status)).length;
  switch (progress.standing) {
    case 'signed':
      return {
        ...done,
        title: text.signed.title,
        body: text.signed.body(signing.terms.title.text),
      };
    case 'sent':
    case 'viewed':
      return { ...done, title: text.waiting.title, body: text.waiting.body(others) };
    case 'declined': {
      const own = { title: text.declined.title, body: text.declined.body(sender) };
      const words = ownStatus(progress) === 'declined' ? own : text.declinedByAnother;
      return { icon: closeCircleOutline, tone: 'muted', ...words };
    }
    default: {
      const icon = { expired: timeOutline, cancelled: banOutline, invalid: alertCircleOutline }[
        progress.standing
      ];
      const { title, body } = text[progress.standing];
      return { icon, tone: 'muted', title, body: body(sender) };
    }
  }
}

/** What a signer sees once there is nothing left for them to do. */
export function Outcome(props: Props): JSX.Element {
  const { signing, progress } = props;
  const isComplete = progress.standing === 'signed';
  useEffect(() => forgetDraft(signing.link), [signing.link]);
  const earlier = progress.answeredElsewhere
    ? text[ownStatus(progress) === 'signed' ? 'alreadySigned' : 'alreadyDeclined']
    : undefined;
  const { moreTime } = linkText;
  const [hasJustAsked, setJustAsked] = useState(false);
  const ask = useAction(() => signing.link.api.call(askForMoreTime).then(() => setJustAsked(true)));
  const hasAsked = hasJustAsked || progress.hasAskedForTime;
  const standing = hasAsked
    ? ({
        icon: checkmarkOutline,
        tone: 'success',
        title: moreTime.asked.title,
        body: text.timeAsked,
      } as const)
    : describe(props);

  return (
    <MessagePage {...standing} {...(earlier && { title: earlier.title, tone: 'muted' })}>
      {earlier && <Notice tone="warning">{earlier.notice}</Notice>}
      {progress.standing === 'expired' && !hasAsked && (
        <Button wide busy={ask.busy} onClick={() => ask.run()}>
          {moreTime.ask}
        </Button>
      )}
      {ask.error && <Notice tone="danger">{ask.error}</Notice>}
      {isComplete && (
        <PdfDownload
          look="primary"
          label={signatures.downloadSigned}
          name={signedName(signing.terms.title.text, signatures.inFileName)}
          make={() => buildSignedCopy(signing)}
        />
      )}
      <OriginalDownload signing={signing} look="secondary" />
      {isComplete && (
        <a class="button button-plain" href="/verify" target="_blank" rel="noreferrer">
          {text.verify}
        </a>
      )}
    </MessagePage>
  );
}
