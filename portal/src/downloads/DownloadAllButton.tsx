import { useSignalEffect } from '@preact/signals';
import { downloadOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { ToolButton } from '../items/ToolButton';
import { useCollection } from '../items/useCollection';
import { Button } from '../kit/Button';
import { lazyPart } from '../kit/lazy';
import { useLink } from '../link/useLink';
import { items as text } from '#words/items';
import { archiveJob } from './archiveJob';

const ArchiveDialog = lazyPart(async () => (await import('./ArchiveDialog')).ArchiveDialog);

interface Props {
  /** Names the ZIP. */
  name: string;
  prominent?: boolean;
}

/** Downloads the collection, and shows the progress of a ZIP that is being made. */
export function DownloadAllButton(props: Props): JSX.Element {
  const { rights } = useLink();
  const { total } = useCollection().listing.value;
  const [isOpen, setOpen] = useState(false);
  const open = (): void => setOpen(true);
  const running = archiveJob.value?.find(({ stage }) => stage.value.name === 'running');

  useSignalEffect(() => {
    const stages = archiveJob.value?.map(({ stage }) => stage.value.name) ?? [];
    if (stages.includes('failed') || stages.includes('saved')) open();
  });

  function button(): JSX.Element {
    if (running) {
      const percent = Math.floor(running.progress.value * 100);
      return (
        <Button
          variant="secondary"
          icon={downloadOutline}
          aria-label={text.downloading(percent)}
          onClick={open}
        >
          {percent}%
        </Button>
      );
    }
    if (!props.prominent)
      return <ToolButton icon={downloadOutline} label={text.download} onClick={open} />;
    return (
      <Button icon={downloadOutline} onClick={open}>
        {text.download}
      </Button>
    );
  }

  // A ZIP that has begun keeps its dialog, to say why it ended.
  const isOffered = rights.downloads !== 'none' && total > 0;
  if (isOpen && !isOffered && !archiveJob.value) setOpen(false);
  return (
    <>
      {isOffered && button()}
      {isOpen && <ArchiveDialog name={props.name} onClose={() => setOpen(false)} />}
    </>
  );
}
