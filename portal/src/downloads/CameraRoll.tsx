import { common } from '#words/common';
import { downloads } from '#words/downloads';
import { isApiError } from '@glassine/core/api/errors';
import { MAX_BLOB_BYTES } from '@glassine/core/downloads/browser/browserDownloads';
import type { JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { Button } from '../kit/Button';
import { Dialog } from '../kit/Dialog';
import { useLink } from '../link/useLink';
import { Picture } from '../pictures/Picture';
import { BatchButton } from './BatchButton';
import { createBatch, type PhotoBatch, type SizedFile } from './photoBatch';
import { readProgress, writeProgress, type Choices } from './savedToPhotos';
import { inBatches, type SheetLimits } from './shareSheet';
import { isFinal } from './transfer';
import { TransferRow } from './TransferRow';

const text = downloads.roll;
const SHOWN_PHOTOS = 5;

export interface Roll {
  limits: SheetLimits;
  choices: Choices;
  /** Those that are still to save. */
  photos: SizedFile[];
  /** Counts those saved before too. */
  total: number;
}

function Strip({ photos }: { photos: SizedFile[] }): JSX.Element {
  return (
    <div class="roll-strip">
      {photos.slice(0, SHOWN_PHOTOS).map(({ shared }) => (
        <span key={shared.id}>
          <Picture file={shared} />
        </span>
      ))}
    </div>
  );
}

function useBatches({ limits, choices, photos, total }: Roll): PhotoBatch[] {
  const link = useLink();
  const [batches] = useState(() => {
    let before = total - photos.length;
    return inBatches(limits, photos).map((some) =>
      createBatch(
        link,
        text.range(before + 1, (before += some.length), total),
        some,
        choices.quality,
      ),
    );
  });
  useEffect(() => () => batches.forEach(({ transfer }) => transfer.cancel()), [batches]);
  return batches;
}

/** The next batch comes while the sheet is open, if there is memory for both. */
function fetchAhead(open: PhotoBatch, next: PhotoBatch | undefined): void {
  if (next?.transfer.stage.peek().name !== 'waiting') return;
  if (open.transfer.download.size + next.transfer.download.size <= MAX_BLOB_BYTES)
    void next.transfer.run();
}

/** The sender has removed one of its files, or withdrawn this size. */
function isOutOfDate({ transfer }: PhotoBatch): boolean {
  const stage = transfer.stage.value;
  return isFinal(stage) || (stage.name === 'failed' && isApiError(stage.error, 'not_found'));
}

interface Props {
  roll: Roll;
  onChooseAgain: () => void;
  onClose: () => void;
}

/** Takes many photos through the share sheet, with one tap for each batch. */
export function CameraRoll({ roll, onChooseAgain, onClose }: Props): JSX.Element {
  const link = useLink();
  const batches = useBatches(roll);
  const [index, setIndex] = useState(0);
  const [batch, next] = batches.slice(index, index + 2);

  function advance(shared: SizedFile[]): void {
    const { quality } = roll.choices;
    const ids = [...(readProgress(link)[quality] ?? []), ...shared.map((one) => one.shared.id)];
    writeProgress(link, { [quality]: ids, unfinished: next && roll.choices });
    setIndex(index + 1);
  }

  if (!batch) {
    const done = (
      <Button wide onClick={onClose}>
        {common.done}
      </Button>
    );
    return (
      <Dialog
        title={text.finished(roll.total)}
        description={text.whereTheyAre}
        onClose={onClose}
        footer={done}
      >
        <Strip photos={roll.photos} />
      </Dialog>
    );
  }

  const footer = isOutOfDate(batch) ? (
    <Button wide onClick={onChooseAgain}>
      {common.back}
    </Button>
  ) : (
    <BatchButton
      batch={batch}
      label={text.saveThese(batch.photos.length)}
      onOpen={() => fetchAhead(batch, next)}
      onShared={() => advance(batch.photos)}
    />
  );
  return (
    <Dialog
      guarded
      title={downloads.photos.save}
      description={text.how}
      onClose={onClose}
      footer={footer}
    >
      <Strip photos={batch.photos} />
      <TransferRow transfer={batch.transfer} isForSheet />
      {batches.length > 1 && (
        <p class="detail" role="status">
          {text.step(index + 1, batches.length)}
        </p>
      )}
    </Dialog>
  );
}
