import type { GuestLink } from '@glassine/core/visitors/guestLink';
import { copyOutline, keypadOutline, shareOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useGallery } from '../activity/useGallery';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { Notice } from '../kit/Notice';
import { toast } from '../kit/toast';
import { guestLink as text } from '#words/audiences';
import { QrCode } from './QrCode';

export function ShareDialog({
  url,
  hasPasscode,
  onClose,
}: GuestLink & { onClose(): void }): JSX.Element {
  const { title } = useGallery();

  async function copy(): Promise<void> {
    try {
      await navigator.clipboard.writeText(url);
      toast(text.copied);
    } catch {
      toast(text.notCopied);
    }
  }

  // Closing the share sheet is reported as a failure.
  const send = (): void => void navigator.share({ title, url }).catch(() => undefined);

  return (
    <Dialog
      title={text.share}
      description={text.about}
      onClose={onClose}
      footer={
        <>
          <Button wide icon={copyOutline} onClick={() => void copy()}>
            {text.copy}
          </Button>
          {'share' in navigator && (
            <Button wide variant="secondary" icon={shareOutline} onClick={send}>
              {text.send}
            </Button>
          )}
        </>
      }
    >
      <div class="guest-link">
        <QrCode url={url} />
        <p class="detail">{url}</p>
      </div>
      {hasPasscode && <Notice icon={keypadOutline}>{text.passcode}</Notice>}
    </Dialog>
  );
}
