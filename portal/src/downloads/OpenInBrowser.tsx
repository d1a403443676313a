import { signal } from '@preact/signals';
import type { JSX } from 'preact';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { toast } from '../kit/toast';
import { downloads } from '#words/downloads';
import { browserAddress, isInAppBrowser } from './inAppBrowser';

const text = downloads.inApp;

/** True inside another app, until the visitor chooses to try there anyway. */
export const needsBrowser = signal(isInAppBrowser(navigator.userAgent));

async function copyLink(): Promise<void> {
  try {
    await navigator.clipboard.writeText(location.href);
    toast(text.copied);
  } catch {
    toast(text.notCopied);
  }
}

export function OpenInBrowser(props: { onClose: () => void; onStay?: () => void }): JSX.Element {
  function stay(): void {
    needsBrowser.value = false;
    props.onStay?.();
  }

  const footer = (
    <>
      <a
        class="button button-primary button-wide"
        href={browserAddress(location.href, navigator.userAgent)}
      >
        {text.open}
      </a>
      <Button wide variant="secondary" onClick={() => void copyLink()}>
        {text.copy}
      </Button>
      <Button variant="plain" onClick={stay}>
        {text.stay}
      </Button>
    </>
  );
  return (
    <Dialog title={text.title} description={text.body} onClose={props.onClose} footer={footer} />
  );
}
