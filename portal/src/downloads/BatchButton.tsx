import { common } from '#words/common';
import type { JSX } from 'preact';
import { useEffect } from 'preact/hooks';
import { Button } from '../kit/Button';
import { useAction } from '../kit/useAction';
import type { PhotoBatch } from './photoBatch';

interface Props {
  batch: PhotoBatch;
  label: string;
  onOpen?: () => void;
  onShared: () => void;
}

/** Fetches a batch, unless that has begun, and then opens the share sheet with it. */
export function BatchButton({ batch, label, onOpen, onShared }: Props): JSX.Element {
  const { stage, run, cancel } = batch.transfer;
  const share = useAction(async () => {
    const sharing = batch.share();
    onOpen?.();
    if (await sharing) onShared();
  });
  useEffect(() => {
    if (stage.peek().name !== 'saved') void run();
    return cancel;
  }, [stage, run, cancel]);

  if (stage.value.name === 'failed') {
    return (
      <Button wide onClick={() => void run()}>
        {common.tryAgain}
      </Button>
    );
  }
  return (
    <Button wide busy={share.busy || stage.value.name !== 'saved'} onClick={() => share.run()}>
      {label}
    </Button>
  );
}
