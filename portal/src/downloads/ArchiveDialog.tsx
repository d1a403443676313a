import type { OpenedLink } from '@glassine/core/visitors/openLink';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { filter } from '../activity/shownIds';
import { useLink } from '../link/useLink';
import { ArchiveChoices } from './ArchiveChoices';
import { archiveJob } from './archiveJob';
import { ArchiveParts, ArchiveProgress } from './ArchiveProgress';
import { CameraRoll, type Roll } from './CameraRoll';
import { needsBrowser, OpenInBrowser } from './OpenInBrowser';
import { PickingBar } from './PickingBar';
import { readProgress, type Choices } from './savedToPhotos';

interface Props {
  name: string;
  onClose: () => void;
}

/** Where saving to Photos stopped, if it did, and the favourites while their filter is on. */
const firstChoices = (link: OpenedLink): Choices => ({
  scopeId: 'everything',
  quality: 'original',
  pickedIds: [],
  ...readProgress(link).unfinished,
  ...(filter.peek() === 'favourites' && { scopeId: 'favourites' }),
});

function Choosing(props: Props): JSX.Element {
  const link = useLink();
  const [choices, setChoices] = useState(() => firstChoices(link));
  const [isPicking, setPicking] = useState(false);
  const [roll, setRoll] = useState<Roll | null>(null);
  const choose = (change: Partial<Choices>): void => setChoices({ ...choices, ...change });

  function finishPicking(pickedIds: string[]): void {
    choose({ scopeId: 'picked', pickedIds });
    setPicking(false);
  }

  if (roll)
    return <CameraRoll roll={roll} onChooseAgain={() => setRoll(null)} onClose={props.onClose} />;
  if (isPicking)
    return (
      <PickingBar
        pickedIds={choices.pickedIds}
        onDone={finishPicking}
        onCancel={() => setPicking(false)}
      />
    );
  return (
    <ArchiveChoices
      {...props}
      choices={choices}
      onChoose={choose}
      onPick={() => setPicking(true)}
      onRoll={setRoll}
    />
  );
}

export function ArchiveDialog(props: Props): JSX.Element {
  const parts = archiveJob.value ?? [];
  const [first] = parts;

  function close(): void {
    if (!parts.some(({ stage }) => stage.value.name === 'running')) archiveJob.value = null;
    props.onClose();
  }

  if (needsBrowser.value) return <OpenInBrowser onClose={close} />;
  if (!first) return <Choosing {...props} />;
  if (parts.length > 1) return <ArchiveParts parts={parts} onClose={close} />;
  return <ArchiveProgress transfer={first} onClose={close} />;
}
