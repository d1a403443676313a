import type { JSX } from 'preact';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { common } from '#words/common';
import { downloads as text } from '#words/downloads';
import { isFinal, type Transfer } from './transfer';
import { TransferRow } from './TransferRow';

export function ArchiveProgress(props: { transfer: Transfer; onClose: () => void }): JSX.Element {
  const { transfer, onClose } = props;
  const stage = transfer.stage.value.name;
  const again = { label: common.tryAgain, run: () => void transfer.run() };
  const action = {
    waiting: again,
    failed: isFinal(transfer.stage.value) ? { label: common.done, run: onClose } : again,
    running: { label: text.keepBrowsing, run: onClose },
    saved: { label: common.done, run: onClose },
  }[stage];

  const footer = (
    <>
      <Button wide onClick={action.run}>
        {action.label}
      </Button>
      {stage === 'running' && (
        <Button variant="plain" onClick={transfer.cancel}>
          {text.cancel}
        </Button>
      )}
    </>
  );
  return (
    <Dialog guarded {...text.stages[stage]} onClose={onClose} footer={footer}>
      <TransferRow transfer={transfer} />
    </Dialog>
  );
}

/** Each part is held in memory, so they go one at a time, and each from a tap as browsers require. */
export function ArchiveParts(props: { parts: Transfer[]; onClose: () => void }): JSX.Element {
  const running = props.parts.find(({ stage }) => stage.value.name === 'running');
  return (
    <Dialog guarded {...text.parts(props.parts.length)} onClose={props.onClose}>
      {props.parts.map((part) => (
        <TransferRow key={part.download.name} transfer={part}>
          <Button
            variant="secondary"
            disabled={(running && running !== part) || isFinal(part.stage.value)}
            onClick={running ? part.cancel : () => void part.run()}
          >
            {text.partActions[part.stage.value.name]}
          </Button>
        </TransferRow>
      ))}
    </Dialog>
  );
}
