import { downloads } from '#words/downloads';
import type { SharedFile } from '@glassine/core/visitors/sharedItems';
import type { JSX } from 'preact';
import { useMemo, useState } from 'preact/hooks';
import { Button } from '../kit/Button';
import { Choice } from '../kit/Choice';
import { Dialog } from '../kit/Dialog';
import { useLinkAccess } from '../link/useLink';
import { BatchButton } from './BatchButton';
import { atSize, createBatch } from './photoBatch';
import type { Quality } from './sharedFiles';
import { TransferRow } from './TransferRow';

const text = downloads.photos;

interface Props {
  file: SharedFile;
  /** The first is the one that it starts on. */
  qualities: [Quality, ...Quality[]];
  onDownload: (quality: Quality) => void;
  onClose: () => void;
}

/** One photo or video, by way of the share sheet. */
export function SaveToPhotos({ qualities, onDownload, onClose, ...props }: Props): JSX.Element {
  const link = useLinkAccess();
  const [file] = useState(props.file);
  const [quality, setQuality] = useState(qualities[0]);
  const batch = useMemo(() => {
    const photo = atSize(link, file, quality);
    return createBatch(link, photo.name, [photo], quality);
  }, [link, file, quality]);

  const footer = (
    <>
      <BatchButton batch={batch} label={text.save} onShared={onClose} />
      <Button variant="plain" onClick={() => onDownload(quality)}>
        {text.asFile}
      </Button>
    </>
  );
  return (
    <Dialog title={text.title} description={text.body} onClose={onClose} footer={footer}>
      {qualities.length > 1 && (
        <div
          class="download-choices download-pairs"
          role="radiogroup"
          aria-label={downloads.quality}
        >
          {qualities.map((one) => (
            <Choice
              key={one}
              name="quality"
              checked={quality === one}
              onChange={() => setQuality(one)}
            >
              {downloads[one].label}
            </Choice>
          ))}
        </div>
      )}
      <TransferRow transfer={batch.transfer} isForSheet />
    </Dialog>
  );
}
